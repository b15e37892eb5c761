import {keyOf} from '../../../logic/narration/tracks.js';

/** The narrated day that a key names, if this version of the app still has it. */
export function bundledDay(editionFor, key) {
  const [language, id = ''] = key.split('/');
  const day = editionFor(language).day(id);
  return day?.audioPath && keyOf(day) === key ? day : undefined;
}
