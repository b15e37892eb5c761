import {spaceAddedWords} from './addedWords.js';
import {withoutHeadings} from './headings.js';
import {verseText} from './markup.js';
import {
  correctMisprints,
  ENGLISH_MISPRINTS,
  SPANISH_MISPRINTS,
} from './misprints.js';
import {lowerOpeningCapitals} from './openingCapitals.js';
import {moveVerseStarts, renumber} from './renumber.js';
import {SEAMS, VERSE_STARTS} from './seams.js';

function cleanEnglish(entries) {
  const verses = entries.map(({key, markup}) => ({
    key,
    text: verseText(markup),
  }));
  return correctMisprints(verses, ENGLISH_MISPRINTS);
}

function cleanSpanish(entries) {
  const verses = entries.map(({key, markup}) => ({
    key,
    text: withoutHeadings(key, verseText(markup, spaceAddedWords)),
  }));
  const renumbered = renumber(lowerOpeningCapitals(verses), SEAMS);
  const aligned = moveVerseStarts(renumbered, VERSE_STARTS);
  return correctMisprints(aligned, SPANISH_MISPRINTS);
}

/** Each Bible's source, and how its entries become {key, text} verses. */
export const EDITIONS = [
  {
    language: 'en',
    module: 'engKJV2006eb',
    debianPackage: 'sword-text-kjv',
    clean: cleanEnglish,
  },
  {
    language: 'es',
    module: 'spaRV1909eb',
    debianPackage: 'sword-text-sparv',
    clean: cleanSpanish,
  },
];
