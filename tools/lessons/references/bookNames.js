import {BOOKS} from '../books.js';
import {createParser} from './parser.js';
import {matcherAt, matcherBefore} from './surroundings.js';

const ROMAN = ['I', 'II', 'III'];
const IDS = new Set(BOOKS.map(book => book.osis));

const withoutNumber = name => name.replace(/^\d ?/, '');
const keyOf = name => name.toLowerCase().replace(/\s/g, ' ');
const byKey = pairs => new Map(pairs.map(([name, id]) => [keyOf(name), id]));
const fullNamesIn = language =>
  BOOKS.map(({osis, names}) => [names[language], osis].map(withoutNumber));
const anyOf = pairs =>
  pairs
    .flatMap(([name]) => [
      name,
      name.toUpperCase(),
      name[0] + name.slice(1).toLowerCase(),
    ])
    .join('|')
    .replaceAll(' ', '\\s');

// Translated lessons leave a name in English now and then.
const ENGLISH_IDS = byKey(fullNamesIn('en'));

/**
 * Recognises a language's book names, from "Rom." to "Primera carta de Juan", as
 * `{book, name, start, end, isFullName, needsVerse}`. `book` is missing where its number
 * is, as in "Kings". `needsVerse` marks a spelling too doubtful for a bare chapter.
 */
export function createBookNames(words) {
  const parser = createParser(words.language);
  const fullNames = fullNamesIn(words.language);
  const spellings = Object.entries(words.spellings)
    .flatMap(([id, names]) => names.split('|').map(name => [name, id]))
    .concat(fullNames);
  const ids = byKey(spellings);
  const fullIds = byKey(fullNames);

  const ordinals = words.ordinals.map((spelled, index) => {
    const digit = `(?<!\\d)${index + 1}`;
    const marked = `${spelled}|${digit}(?:\\.?[ªº°]|[ao])?|(?<!\\p{L})${ROMAN[index]}`;
    return `(?:${marked})\\s+(?:${words.afterOrdinal}\\s)?(?:S(?:an|ão|t?\\.)\\s)?|${digit}[ªº-]?`;
  });
  const ordinalsAt = ordinals.map(ordinal => matcherAt(`(?:${ordinal})$`, ''));
  const longNames = spellings.filter(([name]) => name.includes(' '));
  const label = `(${ordinals.join('|')})?(?<![^\\P{L}ªº])(${anyOf(longNames)}|[\\p{Lu}\\p{Ll}]+)(?!\\p{L})`;
  const labelAt = matcherAt(label, '');
  const labelBefore = matcherBefore(label, '');
  const firstlyAt = matcherAt(`${words.firstly}\\s+$`, '');
  const otherTitleAt = matcherAt(words.otherTitles);

  /** Rarer abbreviations and misspellings, where the parser sees just one book. */
  function askParser(name) {
    const [found] = parser.parse(`${name} 1:1`).parsed_entities();
    const passage = found?.entities[0].entities[0];
    return found?.indices[0] === 0 && !passage.alternates
      ? withoutNumber(passage.start.b)
      : undefined;
  }

  function lookUp(ordinal, name) {
    const number =
      ordinal && ordinalsAt.findIndex(matcher => matcher(ordinal, 0)) + 1;
    const key = keyOf(name);
    const isCapitalised = /^\p{Lu}\p{Ll}/u.test(name);
    const id =
      ids.get(key) ??
      (isCapitalised &&
        (ENGLISH_IDS.get(key) ?? askParser(`${number}${name}`)));
    if (!id || (number && !IDS.has(`1${id}`))) {
      return undefined;
    }
    const isCertain =
      IDS.has(`${number}${id}`) && !(IDS.has(id) && firstlyAt(ordinal, 0));
    const isFullName = fullIds.has(key) || fullIds.has(`${key}s`);
    return {
      book: isCertain ? `${number}${id}` : undefined,
      name: ordinal + name,
      isFullName,
      needsVerse:
        !ids.has(key) ||
        Boolean(otherTitleAt(name, 0)) ||
        !(number || isCapitalised || isFullName),
    };
  }

  const known = new Map();
  function identify(ordinal, name, start) {
    const written = ordinal + name;
    if (!known.has(written)) {
      known.set(written, lookUp(ordinal, name));
    }
    const named = known.get(written);
    return named && {...named, start, end: start + written.length};
  }

  return {
    /** A pattern for "2 Peter" and the like. */
    numbered: `[123][^\\S\\n]*(?:${anyOf(spellings.filter(([, id]) => IDS.has(`1${id}`)))})(?!\\p{L})`,

    startingAt(text, offset) {
      const [, ordinal = '', name] = labelAt(text, offset) ?? [];
      return name && identify(ordinal, name, offset);
    },

    /** Text before `floor` belongs to another citation. */
    endingAt(text, offset, floor) {
      const [, ordinal = '', name] = labelBefore(text, offset) ?? [];
      const read = prefix => {
        const start = offset - name.length - prefix.length;
        return start >= floor ? identify(prefix, name, start) : undefined;
      };
      return name && (read(ordinal) ?? read(''));
    },
  };
}
