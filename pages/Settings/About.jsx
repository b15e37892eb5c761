import {memo} from 'react';
import {View} from 'react-native';
import {Card} from '../../components/layout/Card.jsx';
import {GlyphRow} from '../../components/text/GlyphRow.jsx';
import {Typeset} from '../../components/text/Typeset.jsx';
import {useEdition, usePhrases, useRuntime} from '../../data/hooks.js';
import {LANGUAGE_CODES} from '../../logic/language/languages.js';
import {QuarterCredits} from '../lesson/QuarterCredits.jsx';

const SmallPrint = props => (
  <Typeset variant="detail" tone="softInk" {...props} />
);

const Credit = ({title, children}) => (
  <View>
    <Typeset>{title}</Typeset>
    {children}
  </View>
);

/** The privacy promise, the credits and the version. */
export const About = memo(() => {
  const {t} = usePhrases();
  const {version, editionFor} = useRuntime();
  const {quarters} = useEdition();
  const editions = [...new Set(LANGUAGE_CODES.map(editionFor))];
  return (
    <>
      <Card>
        <GlyphRow icon="information-outline" label={t('settings.version')}>
          <Typeset variant="label" tone="softInk">
            {version}
          </Typeset>
        </GlyphRow>
      </Card>
      <Card>
        <GlyphRow
          icon="shield-lock-outline"
          label={t('settings.privacy')}
          role="heading"
        />
        <SmallPrint>{t('settings.privacyPromise')}</SmallPrint>
      </Card>
      <Card testID="settings.credits">
        <GlyphRow
          icon="book-open-page-variant-outline"
          label={t('settings.credits')}
          role="heading"
        />
        {quarters.map(quarter => (
          <Credit key={quarter.id} title={quarter.title}>
            <QuarterCredits quarter={quarter} />
          </Credit>
        ))}
        {editions.map(({language, bible}) => (
          <Credit key={language} title={bible.name}>
            <SmallPrint>{bible.credit}</SmallPrint>
          </Credit>
        ))}
        <Credit title={t('settings.fonts')}>
          <SmallPrint>{t('settings.fontCredit')}</SmallPrint>
        </Credit>
      </Card>
    </>
  );
});
