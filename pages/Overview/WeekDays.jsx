import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {BaseButton} from '../../components/buttons/BaseButton.jsx';
import {LabelButton} from '../../components/buttons/LabelButton.jsx';
import {Typeset} from '../../components/text/Typeset.jsx';
import {useLoadedWeek, usePhrases, useRuntime} from '../../data/hooks.js';
import {selectAnswers} from '../../data/state/studySelectors.js';
import {GUTTER, RADIUS, SPACE} from '../../styles/metrics.js';
import {themedStyles} from '../../styles/theme.js';
import {SaveWeek} from '../narration/SaveWeek.jsx';
import {useMoves} from '../shell/moves.js';

function DayRow({day}) {
  const styles = useStyles();
  const {t, dateLabel} = usePhrases();
  const {open} = useMoves();
  const isToday = day.date === useRuntime().today();
  const isAnswered = useSelector(
    state => Object.keys(selectAnswers(state, day)).length > 0,
  );
  const testID = `overview.day.${day.id}`;

  return (
    <BaseButton
      testID={testID}
      onPress={() => open('dayReader', {dayId: day.id})}
      style={[styles.day, isToday && styles.today]}>
      <Typeset
        variant="detail"
        tone={isToday ? 'ink' : 'softInk'}
        style={styles.date}>
        {dateLabel(day.date, 'compact')}
      </Typeset>
      <View style={styles.title}>
        <Typeset variant={isToday ? 'label' : 'plain'} style={styles.titleText}>
          {day.title}
        </Typeset>
        {isToday && (
          <Typeset variant="eyebrow" tone="link">
            {t('menu.today')}
          </Typeset>
        )}
      </View>
      {isAnswered ? (
        <View
          role="img"
          aria-label={t('overview.answered')}
          testID={`${testID}.answered`}
          style={[styles.dot, styles.answered]}
        />
      ) : (
        <View style={styles.dot} />
      )}
    </BaseButton>
  );
}

export function WeekDays({week}) {
  const styles = useStyles();
  const {t} = usePhrases();
  const {open} = useMoves();
  useLoadedWeek(week);
  return (
    <>
      {week.days.map(day => (
        <DayRow key={day.id} day={day} />
      ))}
      <View style={styles.actions}>
        <LabelButton
          icon="account-group-outline"
          label={t('review.title')}
          onPress={() => open('review', {weekId: week.id})}
        />
        <SaveWeek week={week} />
      </View>
    </>
  );
}

const useStyles = themedStyles(palette => ({
  day: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: SPACE.sm,
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS,
  },
  today: {backgroundColor: palette.well},
  date: {minWidth: 82, maxWidth: '40%'},
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  titleText: {maxWidth: '100%'},
  dot: {width: 10, height: 10, borderRadius: 5},
  answered: {backgroundColor: palette.accent},
  actions: {gap: SPACE.sm, padding: GUTTER, paddingTop: SPACE.sm},
}));
