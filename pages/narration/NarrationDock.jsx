import {memo} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {Rule} from '../../components/layout/Rule.jsx';
import {useRuntime} from '../../data/hooks.js';
import {selectIsCurrent} from '../../data/state/playbackSlice.js';
import {COLUMN} from '../../styles/metrics.js';
import {themedStyles} from '../../styles/theme.js';
import {AudioBar} from './AudioBar.jsx';
import {NowPlaying} from './NowPlaying.jsx';

/** The foot of every screen: the audio bar of `day`, and a row for any other day that is playing. */
export const NarrationDock = memo(({day}) => {
  const styles = useStyles();
  const {narrator} = useRuntime();
  const {bottom, left, right} = useSafeAreaInsets();
  const hasBar = Boolean(narrator && day?.audioPath);
  const hasOther = useSelector(
    state => state.playback.status !== 'idle' && !selectIsCurrent(state, day),
  );
  if (!hasBar && !hasOther) {
    return null;
  }
  return (
    <View
      testID="narration"
      style={[
        styles.dock,
        {paddingBottom: bottom, paddingLeft: left, paddingRight: right},
      ]}>
      {hasOther && <NowPlaying style={styles.column} />}
      {hasOther && hasBar && <Rule />}
      {hasBar && <AudioBar day={day} style={styles.column} />}
    </View>
  );
});

const useStyles = themedStyles(palette => ({
  dock: {
    borderTopWidth: 1,
    borderTopColor: palette.line,
    backgroundColor: palette.well,
  },
  column: COLUMN,
}));
