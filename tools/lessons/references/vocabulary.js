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
 * - `ordinals`, `afterOrdinal`: "First" and "letter of" in "First letter of John"
 * - `firstly`: an ordinal that is also an adverb, as in "read first John 3:16"
 * - `ordinalEnding`: the "th" of "the 13th chapter"
 * - `chapter`, `verse`, `range`, `and`, `or`, `following`: the words among the numbers
 * - `alsoOtherThanVerse`: verse words that also mean "volume" or "versus"
 * - `of`, `within`, `bookOf`: what leads from a chapter or verse to its book
 * - `preposition`: what shows a name to be an ordinary word: "Numbers 4 on the list"
 * - `article`: what shows a name to be a people: "the Romans"
 * - `thisChapter`, `sameChapter`: what ties a bare verse to the last citation
 * - `otherText`: whatever else a bare verse could belong to
 * - `citing`: what introduces a citation
 * - `aside`, `quoting`: what introduces one that is not the passage under study
 * - `connecting`: what may stand between two citations of one book
 * - `page`, `beforeTime`, `afterTime`: what marks a page or a clock time
 * - `people`, `ordinaryWords`, `otherTitles`: book names that have another meaning
 * - `onlyInCitations`: those whose other meaning is by far the likelier
 * - `beforePerson`, `measures`: the "paid" and "dollars" of "paid Mark 3 dollars"
 * - `notSurname`: capitalised words that leave "chapter 5 of Luke" a book
 * - `otherPlurals`, `notPlural`: exceptions to "a word in -s is a thing counted"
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
