import {selectStatus} from '../../state/playbackSlice.js';
import {createPlayback} from './playback.js';
import {createPositions} from './positions.js';
import {createShelf} from './shelf.js';
import {createWeekSaver} from './weekSaver.js';

const ASKED_KEY = 'narration/askedToNotify';

/** Tidying waits until the launch is well over. */
export const TIDY_AFTER_MS = 10_000;

/** All of narration, above `runtime.audio`. It needs no screen, so it works with the phone locked. */
export function createNarrator(runtime) {
  const {store, records, audio} = runtime;
  const positions = createPositions(runtime);
  const shelf = createShelf(runtime);
  const {currentDay, ...controls} = createPlayback(runtime, {
    positions,
    shelf,
    // Not sooner: Android's dialog pauses the app, and the player can only be set up in front.
    onStart() {
      if (records.keys(ASKED_KEY).length === 0) {
        records.write(ASKED_KEY, true);
        // Whatever comes of it, the sound goes on.
        audio.askToNotify().catch(() => {});
      }
    },
  });

  const remote = {
    play: controls.play,
    pause: controls.pause,
    skip: controls.skip,
    seek: controls.seekTo,
    stop: controls.stop,
  };
  audio.onRemote(
    ({type, seconds}) => currentDay() && remote[type](currentDay(), seconds),
  );

  setTimeout(() => {
    shelf.open();
    positions.forgetUnbundled();
  }, TIDY_AFTER_MS);

  return {
    ...controls,
    recall: positions.recall,
    dismissError: day =>
      selectStatus(store.getState(), day) === 'error' && controls.stop(),
    weeks: createWeekSaver(runtime, shelf),
  };
}
