import {clamp} from '../../../logic/clamp.js';
import {phrasebookFor} from '../../../logic/language/phrasebook.js';
import {isAtEnd, isSaveDue} from '../../../logic/narration/position.js';
import {
  isListening,
  selectIsCurrent,
  statusChanged,
} from '../../state/playbackSlice.js';
import {createDeck} from './deck.js';

export const LOAD_LIMIT_MS = 20_000;
export const STALL_LIMIT_MS = 10_000;

function captionOf({language, title, date}) {
  const {t, dateLabel} = phrasebookFor(language);
  return {title, subtitle: dateLabel(date, 'full'), album: t('common.appName')};
}

/** Plays one day at a time. `onStart` is called whenever the player has been given a track. */
export function createPlayback({store, audio}, {positions, shelf, onStart}) {
  let day = null;
  /** What the player holds of `day`. While it is null, Play loads afresh. */
  let source = null;
  let patience;

  const status = () => store.getState().playback.status;
  const isCurrent = other => selectIsCurrent(store.getState(), other);
  /** A stream whose file has come since, or a file that has been removed. */
  const hasBetterSource = () => source.isFile !== shelf.has(day);

  function show(next, cause) {
    clearTimeout(patience);
    if (next === 'loading' || cause === 'buffering') {
      patience = setTimeout(recover, cause ? STALL_LIMIT_MS : LOAD_LIMIT_MS);
    }
    const track = {language: day.language, id: day.id};
    store.dispatch(statusChanged({track, status: next, cause}));
  }

  function unload(silence, next, cause) {
    source = null;
    silence();
    positions.save(day);
    show(next, cause);
  }

  const fail = cause => unload(deck.stop, 'error', cause);

  async function load() {
    unload(deck.release, 'loading');
    const attempt = (source = {isFile: shelf.has(day)});
    await Promise.all([positions.recall(day), shelf.open()]);
    attempt.isFile = shelf.has(day);
    const url = await shelf.urlOf(day).catch(() => null);
    if (source !== attempt) {
      return;
    }
    if (!url) {
      events.failed();
      return;
    }
    if (isAtEnd(positions.of(day))) {
      positions.set(day, {positionSec: 0});
    }
    const startSec = positions.of(day).positionSec;
    deck.load({url, startSec, ...captionOf(day)});
    deck.play().then(() => source === attempt && onStart());
  }

  function recover() {
    if (!isListening(status())) {
      unload(deck.release, status());
    } else if (hasBetterSource()) {
      load();
    } else if (source.isFile) {
      fail('unplayable');
    } else if (status() === 'playing') {
      unload(deck.release, 'paused', 'dropped');
    } else {
      fail('unreachable');
    }
  }

  const events = {
    ready() {
      if (!source.hasPlayed) {
        shelf.keep(day);
      }
      Object.assign(source, {isReady: true, hasPlayed: true});
      if (isListening(status())) {
        show('playing');
      }
    },
    buffering() {
      const hasRunDry = source.isReady && status() === 'playing';
      source.isReady = false;
      if (hasRunDry && hasBetterSource()) {
        load();
      } else if (hasRunDry) {
        show('playing', 'buffering');
      }
    },
    progress({positionSec, durationSec}) {
      const before = positions.of(day);
      const now = {
        positionSec: status() === 'playing' ? positionSec : before.positionSec,
        durationSec: durationSec > 0 ? durationSec : before.durationSec,
      };
      positions.set(day, now);
      if (!source.hasPlayed && now.positionSec > 0 && isAtEnd(now)) {
        seekTo(day, 0);
      } else if (isSaveDue(before.positionSec, now.positionSec)) {
        positions.save(day);
      }
    },
    ended() {
      if (!source.isFile) {
        shelf.keep(day);
      }
      deck.pause();
      seekTo(day, 0);
      show('idle');
    },
    failed() {
      // A file that will not even open is damaged, and the stream takes its place.
      if (source.isFile && !source.hasPlayed) {
        shelf.remove([day]);
      }
      recover();
    },
    refused: () => fail('unplayable'),
  };
  const deck = createDeck(audio.player, events);

  function play(wanted) {
    if (!isCurrent(wanted)) {
      pause();
      day = wanted;
      load();
    } else if (status() === 'paused' && source?.isReady) {
      deck.play();
      show('playing');
    } else if (!isListening(status())) {
      load();
    }
  }

  function pause() {
    if (status() === 'playing') {
      deck.pause();
      positions.save(day);
      show('paused');
    } else if (status() === 'loading') {
      unload(deck.release, 'paused');
    }
  }

  function seekTo(target, seconds) {
    const {durationSec} = positions.of(target);
    const positionSec = clamp(seconds, 0, durationSec || Infinity);
    positions.set(target, {positionSec});
    positions.save(target);
    if (isCurrent(target)) {
      deck.seekTo(positionSec);
    }
  }

  return {
    currentDay: () => day,
    play,
    pause,
    seekTo,
    skip: (target, seconds) =>
      seekTo(target, positions.of(target).positionSec + seconds),
    stop: () => day && unload(deck.stop, 'idle'),
  };
}
