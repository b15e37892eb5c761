// What runs inside the player's page, and how the app reads what it reports.

const REPORT = /^(ready|playing|failed) (\d{1,6})$/;

// Media events don't bubble, so they are caught on their way down.
const reportOn = (mediaEvent, report) => `
  document.addEventListener('${mediaEvent}', function (event) {
    window.ReactNativeWebView.postMessage('${report} ' + Math.floor(event.target.currentTime));
  }, true);`;

/** For a provider's page, which shows and mends its own media errors. */
export const EMBED_SCRIPT = reportOn('play', 'playing');

/** For the app's own page: a web view reports nothing about a video element. */
export const FILE_SCRIPT =
  EMBED_SCRIPT +
  reportOn('loadedmetadata', 'ready') +
  reportOn('error', 'failed');

export const PAUSE_SCRIPT = `
  document.querySelectorAll('video, audio').forEach(function (media) {
    media.pause();
  });`;

/** `{event, positionSec}`, or null for anything else that a page may post. */
export function readReport(message) {
  const match = REPORT.exec(message);
  return match && {event: match[1], positionSec: Number(match[2])};
}
