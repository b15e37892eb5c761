import {RoundButton} from '../../components/buttons/RoundButton.jsx';
import {Banner} from '../../components/layout/Banner.jsx';
import {StateMessage, Waiting} from '../../components/layout/StateMessage.jsx';
import {useEdition, usePhrases} from '../../data/hooks.js';
import {useMoves} from '../shell/moves.js';
import {Screen} from '../shell/Screen.jsx';
import {MissingLesson} from '../shell/ScreenGuard.jsx';
import {useIsLowWindow} from './useIsLowWindow.js';
import {useWeekVideos} from './useWeekVideos.js';
import {VideoList} from './VideoList.jsx';

function WeekVideos({week}) {
  const {t} = usePhrases();
  const {open, back} = useMoves();
  const isLowWindow = useIsLowWindow();
  const {videos, isUnreachable, isLoading, retry} = useWeekVideos(week);
  const retryButton = {
    icon: 'refresh',
    label: t('common.retry'),
    onPress: retry,
  };

  if (!videos) {
    return isLoading ? (
      <Waiting testID="videos.loading" label={t('common.loading')} />
    ) : (
      <StateMessage
        testID="videos.offline"
        icon="wifi-off"
        title={t('videos.offline')}
        action={retryButton}
      />
    );
  }
  if (videos.length === 0) {
    return (
      <StateMessage
        testID="videos.empty"
        icon="play-box-multiple-outline"
        title={t('videos.empty')}
        action={{label: t('videos.backToReading'), onPress: back}}
      />
    );
  }
  return (
    <VideoList
      // Once the host is back, pictures that failed are tried again.
      key={isUnreachable}
      testID="videos.list"
      eyebrow={t('common.week', {index: week.index})}
      title={week.title}
      videos={videos}
      hasLargeFirst={!isLowWindow}
      onChoose={({id}) =>
        open('videoPlayer', {weekId: week.id, videos, videoId: id})
      }>
      {isUnreachable && (
        <Banner
          testID="videos.savedList"
          aria-live="polite"
          icon="wifi-off"
          title={t('videos.offline')}
          detail={t(isLoading ? 'common.loading' : 'videos.savedList')}>
          <RoundButton {...retryButton} disabled={isLoading} />
        </Banner>
      )}
    </VideoList>
  );
}

/** A week's videos. Its param is `weekId`. */
export function Videos({route}) {
  const {t} = usePhrases();
  const week = useEdition().week(route.params.weekId);
  return week ? (
    <Screen testID="videos" title={t('videos.title')} isInner>
      <WeekVideos key={week.videoListPath} week={week} />
    </Screen>
  ) : (
    <MissingLesson />
  );
}
