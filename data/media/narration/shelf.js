import {mediaUrl} from '../../../logic/mediaHost.js';
import {fileNameOf, keyOf, keyOfFile} from '../../../logic/narration/tracks.js';
import {savedChanged, selectIsSaved} from '../../state/playbackSlice.js';
import {bundledDay} from './bundledDay.js';
import {downloadRecording} from './download.js';

/** The recordings kept on the device. */
export function createShelf({store, editionFor, audio: {host, files}}) {
  const downloads = new Map();
  let opening = null;

  const has = day => selectIsSaved(store.getState(), day);
  const mark = (keys, isSaved) => store.dispatch(savedChanged({keys, isSaved}));
  const removeFiles = names =>
    Promise.allSettled(names.map(name => files.remove(name)));

  function isBundled(name) {
    const day = bundledDay(editionFor, keyOfFile(name));
    return day && fileNameOf(day) === name;
  }

  async function takeStock() {
    const names = await files.list();
    const wanted = new Set(names.filter(isBundled));
    mark([...wanted].map(keyOfFile), true);
    await removeFiles(names.filter(name => !wanted.has(name)));
  }

  function startDownload(day) {
    const waiters = new Set();
    const {done, cancel} = downloadRecording(files, {
      url: mediaUrl(host, day.audioPath),
      name: fileNameOf(day),
      onShare: share => waiters.forEach(({onShare}) => onShare?.(share)),
    });
    const isKept = done
      .finally(() => waiters.clear())
      .then(() => mark([keyOf(day)], true))
      .then(
        () => true,
        () => false,
      );
    return {waiters, cancel, isKept};
  }

  return {
    has,
    /**
     * Finds what is saved, and deletes the rest: parts, replaced recordings and quarters no longer
     * bundled. If the folder cannot be read, nothing counts as saved and the next call tries again.
     */
    open: () => (opening ??= takeStock().catch(() => (opening = null))),

    urlOf: async day =>
      has(day) ? files.urlOf(fileNameOf(day)) : mediaUrl(host, day.audioPath),

    /** Saves a day, after `open`. Callers share one download, which stops when all have left it. */
    keep(day, onShare) {
      if (has(day)) {
        return {isKept: Promise.resolve(true), leave() {}};
      }
      if (!downloads.get(keyOf(day))?.waiters.size) {
        downloads.set(keyOf(day), startDownload(day));
      }
      const {waiters, cancel, isKept} = downloads.get(keyOf(day));
      const waiter = {onShare};
      waiters.add(waiter);
      return {
        isKept,
        leave: () => waiters.delete(waiter) && waiters.size === 0 && cancel(),
      };
    },

    remove(days) {
      mark(days.map(keyOf), false);
      return removeFiles(days.map(fileNameOf));
    },
  };
}
