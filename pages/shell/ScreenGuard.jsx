import {ErrorBoundary} from 'react-error-boundary';
import {StateMessage} from '../../components/layout/StateMessage.jsx';
import {usePhrases, useRuntime} from '../../data/hooks.js';
import {useMoves} from './moves.js';
import {Screen} from './Screen.jsx';

function WayBack({title, detail}) {
  const {t} = usePhrases();
  const {switchTo} = useMoves();
  return (
    <Screen title={t('common.appName')} testID="wayBack">
      <StateMessage
        icon="book-open-page-variant"
        title={t(title)}
        detail={detail && t(detail)}
        action={{
          label: t('trouble.action'),
          onPress: () => switchTo('overview'),
        }}
      />
    </Screen>
  );
}

/** Stands in for a day or week that the language just chosen does not have. */
export const MissingLesson = () => <WayBack title="trouble.missingLesson" />;

/** When a screen throws, saves what was being typed and offers a way back. */
export function ScreenGuard({children}) {
  return (
    <ErrorBoundary
      onError={useRuntime().pendingEdits.flushAll}
      fallback={<WayBack title="trouble.title" detail="trouble.detail" />}>
      {children}
    </ErrorBoundary>
  );
}
