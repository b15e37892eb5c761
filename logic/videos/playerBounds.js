import {APP_ADDRESS, isVideoFile} from './playerSource.js';

// Not URL: React Native's takes whatever follows an "@" for the host, even in a path.
const HTTPS_SITE =
  /^https:\/\/(?:www\.)?([a-z\d.-]+(?::\d+)??)(?::443)?(?:[/?#]|$)/i;
const EMPTY_PAGES = ['about:blank', 'about:srcdoc'];

const siteOf = url => HTTPS_SITE.exec(url)?.[1].toLowerCase();

/** The player stays on its video's site. Frames inside that page may be of any HTTPS site. */
export function mayLoad(embedUrl, {url, isTopFrame}) {
  if (EMPTY_PAGES.includes(url)) {
    return true;
  }
  if (isVideoFile(embedUrl)) {
    return url === APP_ADDRESS;
  }
  const site = siteOf(url);
  return site !== undefined && (!isTopFrame || site === siteOf(embedUrl));
}

/**
 * Whether a provider's page has left its site all the same: Android goes ahead with a load when
 * the app takes over 250 ms to refuse it. The app's own page has no way out.
 */
export const hasStrayed = (embedUrl, url) =>
  !isVideoFile(embedUrl) && !mayLoad(embedUrl, {url, isTopFrame: true});
