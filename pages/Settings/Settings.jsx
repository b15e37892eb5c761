import {useDispatch, useSelector} from 'react-redux';
import {SegmentedChoice} from '../../components/inputs/SegmentedChoice.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {useScroller} from '../../components/layout/scroller.js';
import {ScrollPage} from '../../components/layout/ScrollPage.jsx';
import {GlyphRow} from '../../components/text/GlyphRow.jsx';
import {useLanguage, usePhrases} from '../../data/hooks.js';
import {
  chooseSettings,
  selectTheme,
  THEMES,
} from '../../data/state/settingsSlice.js';
import {LANGUAGE_CODES, LANGUAGES} from '../../logic/language/languages.js';
import {Screen} from '../shell/Screen.jsx';
import {About} from './About.jsx';
import {ClearStudy} from './ClearStudy.jsx';
import {TextSizeCard} from './TextSizeCard.jsx';

function ChoiceCard({setting, icon, ...choice}) {
  const label = usePhrases().t(`settings.${setting}`);
  const dispatch = useDispatch();
  return (
    <Card>
      <GlyphRow icon={icon} label={label} role="heading" />
      <SegmentedChoice
        testID={`settings.${setting}`}
        label={label}
        onChange={value => dispatch(chooseSettings({[setting]: value}))}
        {...choice}
      />
    </Card>
  );
}

export function Settings() {
  const {t} = usePhrases();
  return (
    <Screen testID="settings" title={t('settings.title')}>
      <ScrollPage testID="settings.scroll" scroller={useScroller()}>
        <ChoiceCard
          setting="theme"
          icon="theme-light-dark"
          value={useSelector(selectTheme)}
          options={THEMES.map(value => ({
            value,
            label: t(`settings.themes.${value}`),
          }))}
        />
        <TextSizeCard />
        <ChoiceCard
          setting="language"
          icon="translate"
          value={useLanguage()}
          options={LANGUAGE_CODES.map(value => ({
            value,
            label: LANGUAGES[value].name,
          }))}
        />
        <ClearStudy />
        <About />
      </ScrollPage>
    </Screen>
  );
}
