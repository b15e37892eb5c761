import {BOOKS} from '../books.js';
import {createParser} from './parser.js';

const ROMAN = ['I', 'II', 'III'];
const IDS = new Set(BOOKS.map(book => book.osis));

const withoutNumber = name => name.replace(/^\d ?/, '');
const keyOf = name => name.toLowerCase().replace(/\s+/g, ' ');

/** Recognises a language's book names, from "Rom." to "Primera carta de Juan". */
export function createBookNames(words) {
  const parser = createParser(words.language);
  const fullNames = BOOKS.map(({osis, names}) => [
    withoutNumber(names[words.language]),
    withoutNumber(osis),
  ]);
  const spellings = [
    ...fullNames,
    ...Object.entries(words.spellings).flatMap(([id, names]) =>
      names.split('|').map(name => [name, id]),
    ),
  ];
  const ids = new Map(spellings.map(([name, id]) => [keyOf(name), id]));
  const fullKeys = new Set(fullNames.map(([name]) => keyOf(name)));
  const namesWhere = test =>
    spellings
      .filter(test)
      .flatMap(([name]) => [name, name.toUpperCase()])
      .join('|')
      .replaceAll(' ', '\\s');

  const ordinals = words.ordinals.map((spelled, index) => {
    const digit = index + 1;
    const marked = `${spelled}|${digit}\\.?[ªº°]|${digit}[ao]|${ROMAN[index]}`;
    return `(?:${marked})\\s+(?:${words.afterOrdinal}\\s)?|${digit}\\s*`;
  });
  const numbered = ordinals.map(
    (ordinal, index) =>
      `(?:${ordinal})(?=(?:${namesWhere(([, id]) => IDS.has(`${index + 1}${id}`))})(?!\\p{L}))`,
  );
  const prefixes = ordinals.map(ordinal => new RegExp(`^(?:${ordinal})`, 'u'));
  const longNames = namesWhere(([name]) => name.includes(' '));

  /** Rarer abbreviations and misspellings, where the parser sees just one book. */
  function askParser(label) {
    const [found] = parser.parse(`${label} 1:1`).parsed_entities();
    const passage = found?.entities[0].entities[0];
    const isCertain =
      found?.indices[0] === 0 &&
      !passage.alternates &&
      !/^\d/.test(passage.start.b);
    return isCertain
      ? {book: passage.start.b, name: label, needsVerse: true}
      : undefined;
  }

  function lookUp(label) {
    const number = prefixes.findIndex(prefix => prefix.test(label)) + 1;
    const name = number ? label.replace(prefixes[number - 1], '') : label;
    const id = ids.get(keyOf(name));
    const isCapitalised = /^\p{Lu}\p{Ll}/u.test(name);
    if (!id) {
      return isCapitalised ? askParser(label) : undefined;
    }
    const book = `${number || ''}${id}`;
    const isFullName =
      fullKeys.has(keyOf(name)) || fullKeys.has(`${keyOf(name)}s`);
    return {
      book: IDS.has(book) ? book : undefined,
      name: label,
      isFullName,
      needsVerse: !number && !isCapitalised && !isFullName,
    };
  }

  const known = new Map();
  return {
    /** A pattern for whatever could be a book's name. */
    candidate: `(?<![\\p{L}\\d])(?:${numbered.join('|')})?(?:${longNames}|\\p{L}+)(?!\\p{L})`,
    /** A pattern for the "2 " of "2 Peter". */
    bookNumber: `(?:${numbered.join('|')})`,
    /** What a candidate names, if anything. `book` is missing where its number is, as in "Kings". */
    identify(label) {
      if (!known.has(label)) {
        known.set(label, lookUp(label));
      }
      return known.get(label);
    },
  };
}
