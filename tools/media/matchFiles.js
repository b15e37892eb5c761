import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {LANGUAGE_CODES} from '../../logic/language/languages.js';
import {
  IGNORED_FILE_PATTERN,
  scanSource,
} from '../lessons/source/scanSource.js';

// The lessons' scan passes over whatever is outside the language folders. Here that is a mistake.
const listFolder = folder => [
  ...readdirSync(folder).filter(
    name => !LANGUAGE_CODES.includes(name) && !IGNORED_FILE_PATTERN.test(name),
  ),
  ...scanSource(folder).flatMap(({files}) => files),
];

/**
 * The files of a folder that is laid out like the lessons, by the `place` of the day or week that
 * each is named for. A file that matches none of `owners`, or shares one, is an error.
 */
export function matchFiles(folder, {owners, noun, extension}, problems) {
  const places = new Set(owners.map(({place}) => place));
  const matched = new Map();
  for (const name of existsSync(folder) ? listFolder(folder) : []) {
    const file = path.join(folder, name);
    const place = name.replace(/\.\w+$/, '');
    const report = problems.in(file);
    if (!places.has(place)) {
      report.error(
        `This matches no ${noun} of the lessons. Name it as they do, such as ${owners[0].place}${extension}, or move it out of the folder.`,
      );
    } else if (matched.has(place)) {
      report.error(
        `This ${noun} also has ${path.basename(matched.get(place))}. Keep one of them.`,
      );
    } else {
      matched.set(place, file);
    }
  }
  return matched;
}
