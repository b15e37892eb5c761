import {network} from '../network.js';
import {notification} from './notification.js';

let listener;
let element = null;
let subscriptions;

async function stop() {
  if (element) {
    subscriptions.abort();
    element.removeAttribute('src');
    element.load();
    element.remove();
    element = null;
    notification.show(null);
  }
}

async function load({id, url, startSec, ...caption}) {
  stop();
  element = document.body.appendChild(new Audio());
  subscriptions = new AbortController();

  const emit = (type, details) => listener({type, trackId: id, ...details});
  const on = (names, handler) =>
    names.forEach(name =>
      element.addEventListener(name, handler, {signal: subscriptions.signal}),
    );
  const progress = () => ({
    positionSec: element.currentTime,
    durationSec: Number.isFinite(element.duration) ? element.duration : 0,
  });
  const notify = () =>
    notification.show({...caption, ...progress(), isPlaying: !element.paused});

  on(['play', 'pause', 'durationchange', 'timeupdate'], notify);
  on(['durationchange', 'timeupdate'], () => emit('progress', progress()));
  on(['canplay', 'playing'], () => emit('ready'));
  on(['waiting'], () => emit('buffering'));
  on(['ended'], () => emit('ended'));
  on(['error'], () => emit('failed'));
  notify();

  if (url.startsWith('blob:') || network.isOnline()) {
    element.src = url;
    element.currentTime = startSec;
  } else {
    emit('failed');
  }
}

/** The player interface over an audio element. */
export const previewPlayer = {
  onEvent(handler) {
    listener = handler;
  },
  load,
  async play() {
    // As on a phone, the command does not wait for sound, and a failure comes as an event.
    element.play().catch(() => {});
  },
  pause: async () => element?.pause(),
  async seekTo(seconds) {
    element.currentTime = seconds;
  },
  stop,
};
