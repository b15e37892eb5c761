import {integer, min, pattern, string, type} from 'superstruct';

// A plain host name only: "@" or "\" would let one site's address read as another's.
const HTTPS_ADDRESS = /^https:\/\/[a-z\d][a-z\d.-]*(:\d+)?([/?#]\S*)?$/i;

const Words = pattern(string(), /\S/);
const HttpsAddress = pattern(string(), HTTPS_ADDRESS);

/** One entry of a week's list. Other fields pass, so that a list can grow without an app update. */
export const Video = type({
  id: Words,
  title: Words,
  durationSec: min(integer(), 0),
  thumbnailUrl: HttpsAddress,
  embedUrl: HttpsAddress,
});
