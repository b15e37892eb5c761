import {spaceAddedWords} from './addedWords.js';
import {withoutHeadings} from './headings.js';
import {verseText} from './markup.js';
import {lowerOpeningCapitals} from './openingCapitals.js';
import {renumber} from './renumber.js';
import {SEAMS} from './seams.js';

function cleanEnglish(entries) {
  return entries.map(({key, markup}) => ({key, text: verseText(markup)}));
}

function cleanSpanish(entries) {
  const verses = entries.map(({key, markup}) => ({
    key,
    text: withoutHeadings(key, verseText(markup, spaceAddedWords)),
  }));
  return renumber(lowerOpeningCapitals(verses), SEAMS);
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
