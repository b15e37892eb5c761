/* global Response */
import {mediaUrl} from '../../../logic/mediaHost.js';
import {MAX_LIST_BYTES} from '../../../logic/videos/videoList.js';

const TIMEOUT_MS = 15000;

async function fetchJson(url, signal) {
  const response = await fetch(url, {
    signal,
    credentials: 'omit',
    // The system's HTTP cache would add its own lifetime to the app's 24 hours.
    headers: {'Cache-Control': 'no-cache'},
  });
  if (response.status !== 200) {
    throw new Error(`The media host answered ${response.status}`);
  }
  // React Native's fetch has no stream, but a blob is measured before it enters JavaScript.
  const body = await response.blob();
  if (body.size > MAX_LIST_BYTES) {
    throw new Error('The video list is over 1 MB');
  }
  // Trimming drops a byte order mark.
  return JSON.parse((await new Response(body).text()).trim());
}

/** The `getVideoList` of a media host: resolves to a week's JSON, or rejects when that is out of reach. */
export function createListClient(host, {timeoutMs = TIMEOUT_MS} = {}) {
  return async function getVideoList(_weekId, {path}) {
    const request = new AbortController();
    const timer = setTimeout(() => request.abort(), timeoutMs);
    try {
      return await fetchJson(mediaUrl(host, path), request.signal);
    } finally {
      clearTimeout(timer);
    }
  };
}
