import {FILE_SCRIPT} from './playerScripts.js';

/** YouTube refuses an embed with no referrer (error 153), and asks an app to send its id as one. */
export const APP_ADDRESS = 'https://com.bereaguide/';

const VIDEO_FILE = /^https:\/\/[^/?#]+\/[^?#]*\.(mp4|m4v|mov|webm)([?#]|$)/i;
const KNOWN_PLAYER =
  /^https:\/\/((www\.)?youtube(-nocookie)?\.com\/embed|player\.vimeo\.com\/video)\//i;

export const isVideoFile = embedUrl => VIDEO_FILE.test(embedUrl);

const asAttribute = text =>
  text.replace(/[&"<>]/g, mark => `&#${mark.charCodeAt(0)};`);

const filePage = address => `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>
  body { background: #000 }
  video { position: fixed; top: 0; left: 0; width: 100%; height: 100%; outline: none }
</style>
<script>${FILE_SCRIPT}</script>
<video src="${asAttribute(address)}" autoplay controls playsinline controlslist="nodownload"></video>`;

// Other providers' addresses may be signed, so they are left as they are.
function withAutoplay(embedUrl) {
  if (!KNOWN_PLAYER.test(embedUrl) || /[?&]autoplay=/.test(embedUrl)) {
    return embedUrl;
  }
  return embedUrl.replace(
    /^[^#]*/,
    page => `${page}${page.includes('?') ? '&' : '?'}autoplay=1&playsinline=1`,
  );
}

/**
 * What the web view loads. A file gets a page of the app's own, and can begin at `startSec`.
 * A provider's page is loaded itself, since a web view reports no failure of an iframe.
 */
export function playerSource(embedUrl, startSec = 0) {
  if (!isVideoFile(embedUrl)) {
    return {uri: withAutoplay(embedUrl), headers: {Referer: APP_ADDRESS}};
  }
  const address =
    startSec > 0 ? `${embedUrl.split('#')[0]}#t=${startSec}` : embedUrl;
  return {html: filePage(address), baseUrl: APP_ADDRESS};
}
