import {useIsFocused} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {StateMessage} from '../../components/layout/StateMessage.jsx';
import {Typeset} from '../../components/text/Typeset.jsx';
import {useEdition, usePhrases} from '../../data/hooks.js';
import {COLUMN, SPACE} from '../../styles/metrics.js';
import {KeepAwake} from '../shell/KeepAwake.jsx';
import {Screen} from '../shell/Screen.jsx';
import {MissingLesson} from '../shell/ScreenGuard.jsx';
import {Stage} from './Stage.jsx';
import {useIsLowWindow} from './useIsLowWindow.js';
import {VideoList} from './VideoList.jsx';

// The least that YouTube allows its player.
const MIN_STAGE_HEIGHT = 200;

function useStageHeight() {
  const width = Math.min(useWindowDimensions().width, COLUMN.maxWidth);
  return Math.max(MIN_STAGE_HEIGHT, Math.ceil((width * 9) / 16));
}

function Watching({week, video, others, onChoose}) {
  const {t} = usePhrases();
  const isFocused = useIsFocused();
  const isSideBySide = useIsLowWindow();
  const height = useStageHeight();
  const insets = useSafeAreaInsets();
  const [hasFailed, setFailed] = useState(false);
  const [startSec, setStartSec] = useState(0);
  const fail = useCallback(reachedSec => {
    setFailed(true);
    setStartSec(earlier => reachedSec || earlier);
  }, []);

  if (hasFailed) {
    return (
      <StateMessage
        testID="videoPlayer.failed"
        icon="wifi-off"
        title={t('videos.offline')}
        detail={t('videos.maybeGone')}
        action={{
          icon: 'refresh',
          label: t('common.retry'),
          onPress: () => setFailed(false),
        }}
      />
    );
  }
  // Only styles differ between the two layouts, so turning the phone does not restart the video.
  return (
    <View style={[styles.fill, isSideBySide && styles.sideBySide]}>
      <View
        style={[
          styles.backdrop,
          {paddingLeft: insets.left},
          isSideBySide
            ? [styles.leftPart, {paddingBottom: insets.bottom}]
            : {paddingRight: insets.right},
        ]}>
        <View
          testID="videoPlayer.stage"
          style={isSideBySide ? styles.fill : [COLUMN, {height}]}>
          {isFocused && (
            <Stage video={video} startSec={startSec} onFailure={fail} />
          )}
        </View>
      </View>
      <SafeAreaInsetsContext
        value={isSideBySide ? {...insets, left: 0} : insets}>
        <VideoList
          testID="videoPlayer.list"
          eyebrow={`${t('common.week', {index: week.index})} · ${week.title}`}
          title={video.title}
          titleVariant="headline"
          videos={others}
          onChoose={onChoose}>
          {others.length > 0 && (
            <Typeset
              variant="label"
              tone="softInk"
              role="heading"
              style={styles.more}>
              {t('videos.more')}
            </Typeset>
          )}
        </VideoList>
      </SafeAreaInsetsContext>
    </View>
  );
}

/** Plays one of a week's videos and offers the rest. Its params are `weekId`, `videos` and `videoId`. */
export function VideoPlayer({route, navigation}) {
  const {t} = usePhrases();
  const {weekId, videos, videoId} = route.params;
  const week = useEdition().week(weekId);
  return week ? (
    <Screen testID="videoPlayer" title={t('videos.title')} isInner>
      <KeepAwake />
      <Watching
        key={videoId}
        week={week}
        video={videos.find(({id}) => id === videoId)}
        others={videos.filter(({id}) => id !== videoId)}
        onChoose={({id}) => navigation.setParams({videoId: id})}
      />
    </Screen>
  ) : (
    <MissingLesson />
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  sideBySide: {flexDirection: 'row'},
  backdrop: {backgroundColor: 'black'},
  leftPart: {width: '58%'},
  more: {paddingHorizontal: SPACE.xs, paddingTop: SPACE.sm},
});
