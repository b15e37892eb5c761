import {BOOKS} from '../books.js';
import {hasOneChapter, versesInChapter} from '../references/versification.js';

const NAMES = new Map(BOOKS.map(({osis, names}) => [osis, names]));
const ONE_PSALM = {en: 'Psalm', es: 'Salmo', pt: 'Salmo'};

const citesChapters = ({book, wholeChapters}) =>
  wholeChapters && !hasOneChapter(book);

function bookName(book, passages, language) {
  const chapters = passages
    .filter(passage => passage.book === book)
    .flatMap(({from, to}) => [from.chapter, to.chapter]);
  const isOnePsalm = book === 'Ps' && new Set(chapters).size === 1;
  return (isOnePsalm ? ONE_PSALM : NAMES.get(book))[language];
}

function verseNumbers({from, to}) {
  if (from.chapter !== to.chapter) {
    return `${from.verse}–${to.chapter}:${to.verse}`;
  }
  if (from.verse === to.verse) {
    return `${from.verse}`;
  }
  return `${from.verse}${to.verse === from.verse + 1 ? ', ' : '–'}${to.verse}`;
}

function numbers(passage) {
  const {book, from, to} = passage;
  if (citesChapters(passage)) {
    return [...new Set([from.chapter, to.chapter])].join('–');
  }
  return `${hasOneChapter(book) ? '' : `${from.chapter}:`}${verseNumbers(passage)}`;
}

const staysInChapter = (previous, passage) =>
  previous.to.chapter === passage.from.chapter &&
  passage.from.chapter === passage.to.chapter &&
  !citesChapters(previous) &&
  !citesChapters(passage);

/** Passages as a reader would cite them, naming each book and chapter once. */
export function labelPassages(passages, language) {
  const parts = passages.map((passage, index) => {
    const previous = passages[index - 1];
    if (previous?.book !== passage.book) {
      const name = bookName(passage.book, passages, language);
      return `${previous ? '; ' : ''}${name} ${numbers(passage)}`;
    }
    return staysInChapter(previous, passage)
      ? `, ${verseNumbers(passage)}`
      : `; ${numbers(passage)}`;
  });
  return parts.join('');
}

function spansOf({book, from, to}) {
  return Array.from({length: to.chapter - from.chapter + 1}, (_, index) => {
    const chapter = from.chapter + index;
    return {
      book,
      chapter,
      verseStart: chapter === from.chapter ? from.verse : 1,
      verseEnd:
        chapter === to.chapter ? to.verse : versesInChapter(book, chapter),
    };
  });
}

/** What the Verse Sheet shows for a link: its title, and each passage's caption and verses. */
export const describeReference = (passages, language) => ({
  label: labelPassages(passages, language),
  passages: passages.map(passage => ({
    label: labelPassages([passage], language),
    spans: spansOf(passage),
  })),
});
