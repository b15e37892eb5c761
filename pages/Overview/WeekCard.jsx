import {useContext, useRef, useState} from 'react';
import {View} from 'react-native';
import {BaseButton} from '../../components/buttons/BaseButton.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {ScrollerContext} from '../../components/layout/ScrollPage.jsx';
import {Glyph} from '../../components/text/Glyph.jsx';
import {Typeset} from '../../components/text/Typeset.jsx';
import {usePhrases} from '../../data/hooks.js';
import {GUTTER, SPACE} from '../../styles/metrics.js';
import {themedStyles} from '../../styles/theme.js';
import {WeekDays} from './WeekDays.jsx';

/** A week that opens to show its days, and scrolls into view when it does. */
export function WeekCard({week, isCurrent}) {
  const styles = useStyles();
  const {t, dateRange} = usePhrases();
  const scroller = useContext(ScrollerContext);
  const [isOpen, setOpen] = useState(isCurrent);
  const justOpened = useRef(isCurrent);
  const dates = dateRange(week.startDate, week.endDate);

  function toggle() {
    justOpened.current = !isOpen;
    setOpen(!isOpen);
  }
  function onLayout({nativeEvent: {layout}}) {
    if (justOpened.current) {
      justOpened.current = false;
      scroller.reveal(
        layout.y - SPACE.sm,
        layout.y + layout.height + SPACE.xxl,
      );
    }
  }

  return (
    <Card onLayout={onLayout} style={styles.card}>
      <BaseButton
        testID={`overview.week.${week.index}`}
        aria-label={`${t('common.week', {index: week.index})}, ${week.title}, ${dates}`}
        aria-expanded={isOpen}
        onPress={toggle}
        style={styles.summary}>
        <View style={[styles.badge, isCurrent && styles.currentBadge]}>
          <Typeset
            variant="label"
            tone={isCurrent ? 'onAccent' : 'link'}
            maxFontSizeMultiplier={1.4}>
            {week.index}
          </Typeset>
        </View>
        <View style={styles.words}>
          <Typeset variant="title">{week.title}</Typeset>
          <Typeset variant="detail" tone="softInk">
            {dates}
          </Typeset>
        </View>
        <Glyph name={isOpen ? 'chevron-up' : 'chevron-down'} />
      </BaseButton>
      {isOpen && <WeekDays week={week} />}
    </Card>
  );
}

const useStyles = themedStyles(palette => ({
  card: {gap: 0, padding: 0},
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: GUTTER,
  },
  badge: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
    backgroundColor: palette.well,
  },
  currentBadge: {backgroundColor: palette.accent},
  words: {flex: 1},
}));
