import {en} from './words/en.js';
import {es} from './words/es.js';
import {pt} from './words/pt.js';

const TABLES = {en, es, pt};

function wholeWords(alternatives) {
  const source = alternatives
    .trim()
    .replace(/\n\s*/g, '|')
    .replaceAll(' ', '\\s');
  return `(?:(?<!\\p{L})(?:${source})(?!\\p{L}))`;
}

/**
 * A language's table, with each list of words as a pattern to build regular
 * expressions from. In the tables, `|` or a new line separates alternatives.
 *
 * - `spellings`: each book's names besides the one in books.js, without its number
 * - `ordinals`, `afterOrdinal`: "First", and "letter of" in "First letter of John"
 * - `chapter`, `verse`, `range`, `and`, `following`: the words among the numbers
 * - `alsoOtherThanVerse`: verse words that also mean "volume" or "versus"
 * - `of`, `bookOf`, `thisChapter`: "of", "the book of", "the same chapter"
 * - `otherText`: whatever else a bare verse could belong to
 * - `citing`, `aside`: what introduces a citation, and one made in passing
 * - `page`, `beforeTime`, `afterTime`: what marks a page or a clock time
 * - `people`, `ordinaryWords`: book names that have another meaning
 * - `onlyInCitations`: those whose other meaning is by far the likelier
 * - `giving`, `measures`: what surrounds a quantity, as in "paid Mark 3 dollars"
 * - `notPlural`: words that end in s and are not something counted
 */
export function vocabularyOf(language) {
  if (!Object.hasOwn(TABLES, language)) {
    throw new Error(
      `Bible references cannot be read in the language "${language}"`,
    );
  }
  const {spellings, ordinals, ...lists} = TABLES[language];
  const patterns = Object.entries(lists).map(([key, list]) => [
    key,
    wholeWords(list),
  ]);
  return {
    language,
    spellings,
    ordinals: ordinals.map(wholeWords),
    ...Object.fromEntries(patterns),
  };
}
