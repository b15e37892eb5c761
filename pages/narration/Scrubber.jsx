import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {RangeSlider} from '../../components/inputs/RangeSlider.jsx';
import {Typeset} from '../../components/text/Typeset.jsx';
import {usePhrases, useRuntime} from '../../data/hooks.js';
import {selectPosition} from '../../data/state/playbackSlice.js';
import {clockTime} from '../../logic/clockTime.js';
import {SPACE} from '../../styles/metrics.js';

const useWholeSeconds = (day, field) =>
  useSelector(state => Math.floor(selectPosition(state, day)[field]));

const Caption = props => (
  <Typeset variant="detail" tone="softInk" style={styles.time} {...props} />
);

/** The only part of a screen that is drawn again as narration moves on. `note` goes between the times. */
export function Scrubber({day, note}) {
  const {t} = usePhrases();
  const {narrator} = useRuntime();
  const [dragged, setDragged] = useState(null);
  const position = useWholeSeconds(day, 'positionSec');
  const duration = useWholeSeconds(day, 'durationSec');
  const value = Math.min(position, duration);
  const elapsed = clockTime(dragged ?? position);
  const total = duration > 0 ? clockTime(duration) : '–:––';

  return (
    <View style={styles.scrubber}>
      <RangeSlider
        testID="narration.bar.scrubber"
        label={t('narration.position')}
        disabled={duration === 0}
        min={0}
        max={Math.max(1, duration)}
        value={dragged ?? value}
        valueText={t('narration.elapsedOf', {elapsed, total})}
        onDrag={setDragged}
        // The slider also reports the values that it is given.
        onChange={seconds => seconds !== value && narrator.seekTo(day, seconds)}
      />
      <View style={styles.captions}>
        <Caption testID="narration.bar.elapsed">{elapsed}</Caption>
        {note && (
          <Caption numberOfLines={1} style={styles.note}>
            {note}
          </Caption>
        )}
        <Caption testID="narration.bar.duration">{total}</Caption>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrubber: {flex: 1, marginLeft: SPACE.sm},
  captions: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACE.xs,
    marginTop: -14,
    marginBottom: SPACE.xs,
    pointerEvents: 'none',
  },
  time: {fontVariant: ['tabular-nums']},
  note: {flexShrink: 1},
});
