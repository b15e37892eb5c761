import {keyOf, narratedDays} from '../../../logic/narration/tracks.js';
import {weekSaveChanged} from '../../state/playbackSlice.js';

const LOW_SPACE_BYTES = 20 * 1024 * 1024;

/** Saves a week's recordings ahead of time, one after another. */
export function createWeekSaver({store, audio: {files}}, shelf) {
  const runs = new Map();

  const show = (week, save) =>
    store.dispatch(weekSaveChanged({key: keyOf(week), save}));

  function end(week, failure) {
    runs.get(keyOf(week))?.download?.leave();
    runs.delete(keyOf(week));
    show(week, failure && {failure});
  }

  async function findFailure() {
    const freeBytes = await files.freeBytes().catch(() => Infinity);
    return freeBytes < LOW_SPACE_BYTES ? 'noSpace' : 'unreachable';
  }

  async function saveWeek(week) {
    if (runs.has(keyOf(week))) {
      return;
    }
    const run = {};
    runs.set(keyOf(week), run);
    const isCancelled = () => runs.get(keyOf(week)) !== run;
    const days = narratedDays(week);
    const report = share =>
      show(week, {
        share: (days.filter(shelf.has).length + share) / days.length,
      });

    report(0);
    await shelf.open();
    // One bad file should not cost the rest of the week; two in a row mean that no more will come.
    let missesInRow = 0;
    for (const day of days.filter(each => !shelf.has(each))) {
      if (isCancelled() || missesInRow === 2) {
        break;
      }
      report(0);
      run.download = shelf.keep(day, report);
      missesInRow = (await run.download.isKept) ? 0 : missesInRow + 1;
    }
    const failure = days.every(shelf.has) ? undefined : await findFailure();
    if (!isCancelled()) {
      end(week, failure);
    }
  }

  return {
    takeStock: shelf.open,
    save: saveWeek,
    /** The days already saved stay. */
    cancel: week => end(week),
    remove(week) {
      end(week);
      return shelf.remove(narratedDays(week));
    },
  };
}
