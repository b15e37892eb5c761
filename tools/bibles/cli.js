import {writeFileSync} from 'node:fs';
import {EDITIONS} from './editions.js';
import {dumpModule, readEntries} from './swordModule.js';

const ROOT = new URL('../../', import.meta.url);

try {
  // Both are made before either is written, so a failure changes no file.
  const bibles = EDITIONS.map(edition => ({
    file: `content/bibles/${edition.language}.txt`,
    verses: edition.clean(readEntries(dumpModule(edition))),
  }));
  for (const {file, verses} of bibles) {
    const lines = verses.map(({key, text}) => `${key} ${text}\n`);
    writeFileSync(new URL(file, ROOT), lines.join(''));
    console.log(`${file}: ${verses.length} verses`);
  }
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
