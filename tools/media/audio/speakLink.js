import {LANGUAGES} from '../../../logic/language/languages.js';
import {BOOKS} from '../../lessons/books.js';
import {hasOneChapter} from '../../lessons/references/versification.js';
import {vocabularyOf} from '../../lessons/references/vocabulary.js';
import {VOICES} from './voices.js';

const bookIndex = book => BOOKS.findIndex(({osis}) => osis === book);

function speakBook(book, language) {
  const {books, letters} = VOICES[language];
  const ordinals = bookIndex(book) < bookIndex('Matt') ? books : letters;
  return BOOKS[bookIndex(book)].names[language].replace(
    /^\d/,
    number => ordinals[number - 1],
  );
}

/** "verse 4", or "verses 2, 3, and 6 to 9", from a noun's two forms and [first, last] pairs. */
function speakNumbers([one, many], ranges, language) {
  const items = ranges.flatMap(([first, last]) =>
    last > first + 1
      ? `${first} ${VOICES[language].to} ${last}`
      : [...new Set([`${first}`, `${last}`])],
  );
  const list = new Intl.ListFormat(LANGUAGES[language].locale).format(items);
  return `${new Set(ranges.flat()).size === 1 ? one : many} ${list}`;
}

/** A reference's passages as {book, chapters, verses?}, with the verses of one chapter together. */
function groupPassages(passages) {
  const groups = [];
  for (const {label, spans} of passages) {
    const {book, chapter, verseStart} = spans[0];
    const {chapter: lastChapter, verseEnd} = spans.at(-1);
    const citesVerses = (hasOneChapter(book) ? /\d$/ : /:/).test(label);
    const key = citesVerses && chapter === lastChapter && `${book}.${chapter}`;
    if (key && groups.at(-1)?.key === key) {
      groups.at(-1).verses.push([verseStart, verseEnd]);
    } else {
      const verses = citesVerses && [[verseStart, verseEnd]];
      groups.push({key, book, chapters: [chapter, lastChapter], verses});
    }
  }
  return groups;
}

/** A group's words as [book, chapter, verses]. A part that is not said is false. */
function speakGroup({book, chapters: [first, last], verses}, language) {
  const voice = VOICES[language];
  const isPsalm = book === 'Ps';
  const name = !isPsalm && speakBook(book, language);
  const sayChapters = (from, to = from) =>
    speakNumbers(isPsalm ? voice.psalm : voice.chapter, [[from, to]], language);
  if (verses && first !== last) {
    const [start, end] = verses[0].map(verse => `${voice.verse[0]} ${verse}`);
    const onward = `${voice.toChapter} ${sayChapters(last)}`;
    return [name, sayChapters(first), `${start}, ${onward}, ${end}`];
  }
  return [
    name,
    !hasOneChapter(book) && sayChapters(first, last),
    verses && speakNumbers(voice.verse, verses, language),
  ];
}

function speakPassages(passages, language) {
  const phrases = groupPassages(passages).map((group, index, groups) =>
    speakGroup(group, language)
      .slice(group.book === groups[index - 1]?.book ? 1 : 0)
      .filter(Boolean)
      .join(', '),
  );
  return phrases.join('; ');
}

/** The link's own words in their own order, with its abbreviations and signs written out. */
function spellOut(written, book, words) {
  const {language} = words;
  const voice = VOICES[language];
  const before = sign =>
    new RegExp(
      `${sign}\\.?\\s*(?=\\d+(\\s*(?:[-–,]|${words.and}|${words.range})\\s*\\d)?)`,
      'giu',
    );
  const say = (forms, more) => `${forms[more ? 1 : 0]} `;
  return written
    .replace(BOOKS[bookIndex(book)].names[language], speakBook(book, language))
    .replace(before(words.chapter), (_, more) => say(voice.chapter, more))
    .replace(before(words.verse), (_, more) => say(voice.verse, more))
    .replace(before(':'), (_, more) => `, ${say(voice.verse, more)}`)
    .replace(/(?<=\d)\s*[-–]\s*(?=\d)/g, ` ${voice.to} `);
}

/** A link as it is read aloud: "First Corinthians, chapter 10, verses 5 to 22". */
export function speakLink(written, {passages}, language) {
  const words = vocabularyOf(language);
  // Putting the book first would break a sentence such as "read the 12th chapter of Romans".
  const isPartOfSentence = new RegExp(
    `^(\\d\\S* )?(${words.chapter}|${words.verse})`,
    'iu',
  ).test(written);
  return isPartOfSentence
    ? spellOut(written, passages[0].spans[0].book, words)
    : speakPassages(passages, language);
}
