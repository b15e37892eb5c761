import {hasReached} from '../../../logic/narration/position.js';

const STALE_REPORTS = 3;

/**
 * Keeps the player in step with the latest wish. Commands go one at a time, and those for a track
 * since replaced are dropped, as are that track's late events.
 *
 * `on` handles the player's ready, buffering, progress, ended and failed, and `refused` for a
 * command that it rejects.
 */
export function createDeck(player, on) {
  let queue = Promise.resolve();
  let loads = 0;
  let trackId = null;
  let seek = null;

  function send(command) {
    const sentFor = trackId;
    queue = queue
      .then(() => sentFor === trackId && command())
      .catch(() => trackId && sentFor === trackId && on.refused());
    return queue;
  }

  function letGo(command) {
    trackId = null;
    if (loads > 0) {
      send(command);
    }
  }

  function expectPosition(targetSec) {
    seek = {targetSec, reportsLeft: STALE_REPORTS};
  }

  // Reports that were on their way when a seek began would pull the position back.
  function isStale(positionSec) {
    if (
      seek &&
      (hasReached(seek.targetSec, positionSec) || !seek.reportsLeft--)
    ) {
      seek = null;
    }
    return seek !== null;
  }

  player.onEvent(event => {
    if (trackId && event.trackId === trackId) {
      on[event.type](
        event.type === 'progress' && isStale(event.positionSec)
          ? {...event, positionSec: seek.targetSec}
          : event,
      );
    }
  });

  return {
    load(track) {
      const id = (trackId = ++loads);
      expectPosition(track.startSec);
      send(() => player.load({...track, id}));
    },
    play: () => send(player.play),
    pause: () => send(player.pause),
    seekTo(positionSec) {
      expectPosition(positionSec);
      send(() => trackId && player.seekTo(positionSec));
    },
    /** Silences the track for good, but leaves the notification and its Play. */
    release: () => letGo(player.pause),
    stop: () => letGo(player.stop),
  };
}
