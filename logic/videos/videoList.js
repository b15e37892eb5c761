import {is} from 'superstruct';
import {Video} from './video.js';

export const MAX_LIST_BYTES = 1000000;
const FRESH_MS = 24 * 60 * 60 * 1000;

/**
 * The videos of a fetched list, without its bad entries and repeated ids.
 * Throws on what is not a list of videos, so that it is never taken for a week that has none.
 */
export function usableVideos(list) {
  if (!Array.isArray(list)) {
    throw new Error('The video list is not a list');
  }
  const videos = new Map();
  for (const entry of list) {
    if (is(entry, Video) && !videos.has(entry.id)) {
      const {id, title, durationSec, thumbnailUrl, embedUrl} = entry;
      videos.set(id, {id, title, durationSec, thumbnailUrl, embedUrl});
    }
  }
  if (list.length > 0 && videos.size === 0) {
    throw new Error('No entry of the video list is a video');
  }
  return [...videos.values()];
}

/** Whether a list is under a day old. One from the future, after a clock change, is not. */
export const isFresh = (fetchedAt, now) =>
  fetchedAt <= now && now - fetchedAt < FRESH_MS;
