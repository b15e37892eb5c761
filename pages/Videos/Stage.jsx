import {StyleSheet, View} from 'react-native';
import {Waiting} from '../../components/layout/StateMessage.jsx';
import {usePhrases, useRuntime} from '../../data/hooks.js';
import {SchemeContext} from '../../styles/theme.js';
import {usePlayerFrame} from './usePlayerFrame.js';

/** Plays a video for as long as it is mounted, under a spinner until there is something to see. */
export function Stage({video, startSec, onFailure}) {
  const {t} = usePhrases();
  const {WebFrame} = useRuntime().videos;
  const {isLoading, frameProps} = usePlayerFrame({
    embedUrl: video.embedUrl,
    startSec,
    onFailure,
  });
  return (
    <>
      <WebFrame label={video.title} {...frameProps} />
      {isLoading && (
        <View style={styles.cover}>
          <SchemeContext value="dark">
            <Waiting
              testID="videoPlayer.loading"
              label={t('videos.loadingVideo')}
            />
          </SchemeContext>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cover: {position: 'absolute', inset: 0, backgroundColor: 'black'},
});
