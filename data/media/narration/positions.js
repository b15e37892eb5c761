import {min, number, string, type} from 'superstruct';
import {keyOf} from '../../../logic/narration/tracks.js';
import {positionChanged, selectPosition} from '../../state/playbackSlice.js';
import {bundledDay} from './bundledDay.js';

const PREFIX = 'narration/position/';

const Position = type({
  audioPath: string(),
  positionSec: min(number(), 0),
  durationSec: min(number(), 0),
});

/** How far the listener is in each day and language. */
export function createPositions({store, records, opened, editionFor}) {
  const of = day => selectPosition(store.getState(), day);
  const isKnown = day => keyOf(day) in store.getState().playback.positions;
  const set = (day, change) =>
    store.dispatch(positionChanged({...of(day), ...change, key: keyOf(day)}));

  return {
    of,
    set,
    /** Brings in the stored position, unless it was in a recording since replaced. */
    async recall(day) {
      await opened;
      const stored = await records
        .read(PREFIX + keyOf(day), Position)
        // Storage that cannot be read has a notice of its own, and is no reason for silence.
        .catch(() => undefined);
      if (stored?.audioPath === day.audioPath && !isKnown(day)) {
        set(day, stored);
      }
    },
    save(day) {
      if (isKnown(day)) {
        const {audioPath} = day;
        records.write(PREFIX + keyOf(day), {audioPath, ...of(day)});
      }
    },
    forgetUnbundled() {
      records.remove(
        records
          .keys(PREFIX)
          .filter(key => !bundledDay(editionFor, key.slice(PREFIX.length))),
      );
    },
  };
}
