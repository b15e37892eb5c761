import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {LabelButton} from '../../components/buttons/LabelButton.jsx';
import {RoundButton} from '../../components/buttons/RoundButton.jsx';
import {Banner} from '../../components/layout/Banner.jsx';
import {usePhrases, useRuntime} from '../../data/hooks.js';
import {
  isListening,
  selectCause,
  selectStatus,
} from '../../data/state/playbackSlice.js';
import {SKIP_SEC} from '../../logic/narration/position.js';
import {SPACE} from '../../styles/metrics.js';
import {useFills, usePalette} from '../../styles/theme.js';
import {Scrubber} from './Scrubber.jsx';

function Trouble({day, cause}) {
  const {t} = usePhrases();
  const {narrator} = useRuntime();
  // An error that has been seen here does not follow the reader to another day or screen.
  useFocusEffect(
    useCallback(() => () => narrator.dismissError(day), [narrator, day]),
  );
  return (
    <Banner
      role="alert"
      aria-live="polite"
      testID="narration.bar.trouble"
      icon={cause === 'unplayable' ? 'alert-circle-outline' : 'wifi-off'}
      title={t(`narration.cause.${cause}`)}
      style={styles.trouble}>
      <LabelButton
        look="raised"
        label={t('common.retry')}
        onPress={() => narrator.play(day)}
        style={styles.retry}
      />
    </Banner>
  );
}

/** Covers the icon of the Pause button, which stays there to be pressed. */
function Spinner() {
  return (
    <ActivityIndicator
      aria-hidden
      color={usePalette().onAccent}
      style={[styles.spinner, useFills().accent]}
    />
  );
}

export function AudioBar({day, style}) {
  const {t} = usePhrases();
  const {narrator} = useRuntime();
  const status = useSelector(state => selectStatus(state, day));
  const cause = useSelector(state => selectCause(state, day));
  const isWaiting = status === 'loading' || cause === 'buffering';
  const toggle = isListening(status) ? 'pause' : 'play';
  const note = isWaiting ? 'loading' : status === 'paused' && status;

  useEffect(() => {
    narrator.recall(day);
  }, [narrator, day]);

  return (
    <View testID="narration.bar" style={style}>
      {cause && !isWaiting && <Trouble day={day} cause={cause} />}
      <View style={styles.controls}>
        <RoundButton
          icon="rewind-15"
          label={t('narration.back')}
          onPress={() => narrator.skip(day, -SKIP_SEC)}
        />
        <View>
          <RoundButton
            look="primary"
            size={28}
            icon={toggle}
            label={t(`narration.${toggle}`)}
            onPress={() => narrator[toggle](day)}
            style={styles.toggle}
          />
          {status === 'loading' && <Spinner />}
        </View>
        <RoundButton
          icon="fast-forward-15"
          label={t('narration.forward')}
          onPress={() => narrator.skip(day, SKIP_SEC)}
        />
        <Scrubber day={day} note={note && t(`narration.status.${note}`)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACE.xs,
    paddingLeft: SPACE.sm,
    paddingRight: SPACE.lg,
  },
  toggle: {width: 52, height: 52, borderRadius: 26, marginVertical: SPACE.xs},
  spinner: {
    position: 'absolute',
    insetBlock: SPACE.lg,
    insetInline: SPACE.md,
    pointerEvents: 'none',
  },
  trouble: {paddingLeft: SPACE.xl, paddingRight: SPACE.lg, paddingBottom: 0},
  retry: {maxWidth: '45%'},
});
