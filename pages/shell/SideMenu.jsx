import {createContext, useCallback, useState} from 'react';
import {Keyboard, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BaseButton} from '../../components/buttons/BaseButton.jsx';
import {RoundButton} from '../../components/buttons/RoundButton.jsx';
import {Banner} from '../../components/layout/Banner.jsx';
import {SidePanel} from '../../components/popups/SidePanel.jsx';
import {Glyph} from '../../components/text/Glyph.jsx';
import {GlyphRow} from '../../components/text/GlyphRow.jsx';
import {Typeset} from '../../components/text/Typeset.jsx';
import {useEdition, usePhrases, useRuntime} from '../../data/hooks.js';
import {RADIUS, SPACE} from '../../styles/metrics.js';
import {themedStyles} from '../../styles/theme.js';
import {useMoves} from './moves.js';

const ITEMS = [
  {screen: 'dayReader', icon: 'white-balance-sunny', phrase: 'menu.today'},
  {
    screen: 'overview',
    icon: 'calendar-month-outline',
    phrase: 'overview.title',
  },
  {screen: 'myAnswers', icon: 'pencil-outline', phrase: 'myAnswers.title'},
  {screen: 'settings', icon: 'cog-outline', phrase: 'settings.title'},
];

export const OpenMenuContext = createContext(null);

/** Leads back to a reading other than today's that was left for another screen. */
function ResumeReading({onClosed}) {
  const {t} = usePhrases();
  const {today} = useRuntime();
  const edition = useEdition();
  const {reading, current, resume} = useMoves();
  const day = reading() && edition.day(reading().params.dayId);
  if (!day || day.date === today() || current().name === 'dayReader') {
    return null;
  }
  return (
    <Banner
      testID="sideMenu.resume"
      icon="bookmark-outline"
      title={t('menu.resume')}
      detail={day.title}
      onPress={() => {
        onClosed();
        resume();
      }}
    />
  );
}

function SideMenu({onClosed}) {
  const styles = useStyles();
  const {t} = usePhrases();
  const moves = useMoves();
  const quarter = useEdition().quarterFor(useRuntime().today());
  const {top, left, bottom} = useSafeAreaInsets();

  function choose(screen) {
    onClosed();
    if (screen === 'dayReader') {
      moves.home();
    } else {
      moves.switchTo(screen);
    }
  }

  return (
    <SidePanel label={t('menu.title')} onClosed={onClosed} testID="sideMenu">
      {close => (
        <>
          <View
            style={[
              styles.header,
              {paddingTop: top + SPACE.lg, paddingLeft: left + SPACE.xl},
            ]}>
            <View style={styles.brand}>
              <View style={styles.logo}>
                <Glyph name="book-open-page-variant" tone="onAccent" />
              </View>
              <View style={styles.name}>
                <Typeset variant="bar">{t('common.appName')}</Typeset>
                <Typeset variant="detail">{t('common.subtitle')}</Typeset>
              </View>
              <RoundButton
                icon="close"
                look="ink"
                label={t('common.close')}
                onPress={close}
              />
            </View>
            <Typeset variant="display" role="heading">
              {quarter.title}
            </Typeset>
            <Typeset>{quarter.humanDate}</Typeset>
          </View>
          <View
            style={[styles.items, {marginLeft: left, marginBottom: bottom}]}>
            {ITEMS.map(({screen, icon, phrase}) => (
              <BaseButton
                key={screen}
                testID={`sideMenu.${screen}`}
                onPress={() => choose(screen)}
                style={[
                  styles.item,
                  screen === moves.current().name && styles.current,
                ]}>
                <GlyphRow icon={icon} label={t(phrase)} />
              </BaseButton>
            ))}
            <ResumeReading onClosed={onClosed} />
          </View>
        </>
      )}
    </SidePanel>
  );
}

export function SideMenuHost({children}) {
  const [isOpen, setOpen] = useState(false);
  const open = useCallback(() => {
    Keyboard.dismiss();
    setOpen(true);
  }, []);
  return (
    <OpenMenuContext value={open}>
      {children}
      {isOpen && <SideMenu onClosed={() => setOpen(false)} />}
    </OpenMenuContext>
  );
}

const useStyles = themedStyles(palette => ({
  header: {
    gap: SPACE.xs,
    paddingRight: SPACE.sm,
    paddingBottom: SPACE.xl,
    backgroundColor: palette.topBar,
  },
  brand: {flexDirection: 'row', alignItems: 'center', marginBottom: SPACE.lg},
  logo: {padding: SPACE.md, borderRadius: 24, backgroundColor: palette.accent},
  name: {flex: 1, marginLeft: SPACE.md},
  items: {gap: SPACE.xs, padding: 10},
  item: {minHeight: 54, paddingHorizontal: SPACE.md, borderRadius: RADIUS},
  current: {backgroundColor: palette.well},
}));
