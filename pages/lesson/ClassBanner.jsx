import {Banner} from '../../components/layout/Banner.jsx';
import {useEdition, usePhrases, useRuntime} from '../../data/hooks.js';
import {useMoves} from '../shell/moves.js';

/** On Sabbath, one tap to the review of the week that the class discusses. */
export function ClassBanner({style}) {
  const {t} = usePhrases();
  const {open} = useMoves();
  const week = useEdition().classWeekOn(useRuntime().today());
  return week ? (
    <Banner
      testID="classBanner"
      icon="account-group-outline"
      title={t('classBanner.title', {index: week.index})}
      detail={t('classBanner.detail')}
      onPress={() => open('review', {weekId: week.id})}
      style={style}
    />
  ) : null;
}
