import {startsWithVerse} from './numberLists.js';
import {REASONS} from './reasons.js';
import {matcherAt, matcherBefore, skip} from './surroundings.js';
import {hasOneChapter} from './versification.js';

/** Reads citations whose numbers follow the book's name: "Rom. 8:1", "Daniel 2 and 7", "Acts (2:38)". */
export function createNamedReader({words, books, prose}) {
  const gapBefore = matcherBefore('\\p{L}(\\.?\\]?\\s*[(\\[]?)');
  const followsArticle = matcherBefore(`${words.article}\\s`);
  const garbledAt = matcherAt('\\d+: ?\\d(?:[-–:]?\\w)*');

  function withVerse(text, named, citation) {
    const {book, name, gap, isFullName} = named;
    const numbers = text.slice(named.end, citation.end);
    if (/: ?0\d/.test(numbers) || prose.endsAsTime(text, citation.end)) {
      return undefined;
    }
    // Other works are cited by initials, volume and page: "MR 6:12".
    if (
      /^\p{Lu}+$/u.test(name) &&
      !isFullName &&
      !gap.includes('.') &&
      /\p{Ll}/u.test(text)
    ) {
      return book && {...citation, problem: REASONS.book};
    }
    if (
      /^\p{Ll}+$/u.test(name) &&
      (!isFullName || prose.isOrdinaryWord(name))
    ) {
      const span = {start: citation.items[0].start, end: citation.end};
      return prose.isTime(text, span)
        ? undefined
        : {...citation, problem: REASONS.book};
    }
    return book ? citation : {...citation, problem: REASONS.bookNumber};
  }

  function withoutVerse(text, named, citation) {
    const {book, name, gap, isFullName, needsVerse} = named;
    const isName = /\p{Lu}/u.test(name) || (book === 'Ps' && isFullName);
    if (!book || !isName || needsVerse || (isFullName && gap.includes('.'))) {
      return undefined;
    }
    const verdict = prose.judgeChapter(text, {name, ...citation});
    if (verdict === 'prose') {
      return undefined;
    }
    if (verdict === 'unclear' || gap.includes('\n')) {
      return {...citation, problem: REASONS.count};
    }
    // "Jo 3,16" is a verse in some Bibles' style, and "John 3;16" a slip of the finger.
    const second = citation.items[1];
    const isSqueezed =
      second?.joint.length === 1 &&
      second.from.length === 1 &&
      !hasOneChapter(book);
    return isSqueezed
      ? {...citation, problem: REASONS.chaptersOrVerses}
      : citation;
  }

  return {
    /** The book that the numbers at `offset` belong to, with the `gap` between them. */
    bookBefore(text, offset, floor) {
      const gap = gapBefore(text, offset)?.[1];
      const named =
        gap !== undefined && books.endingAt(text, offset - gap.length, floor);
      // "John (1:17)" and "the Romans (11:48)" may be people in another book.
      const isPeople =
        named &&
        /[([]/.test(gap) &&
        (prose.isPerson(named.name) ||
          named.needsVerse ||
          /^\p{Ll}/u.test(named.name) ||
          followsArticle(text, named.start));
      return named && !isPeople ? {...named, gap} : undefined;
    },

    read(text, named, numbers) {
      const citation = {book: named.book, start: named.start, ...numbers};
      if (startsWithVerse(numbers.items) || numbers.chapter) {
        return withVerse(text, named, citation);
      }
      return /[([\]]/.test(named.gap)
        ? undefined
        : withoutVerse(text, named, citation);
    },

    /** "Acts 18:1821" */
    readGarbled(text, named, offset) {
      const end =
        /\p{Lu}/u.test(named.name) &&
        named.book &&
        skip(garbledAt, text, offset);
      return end
        ? {start: named.start, end, problem: REASONS.unreadable}
        : undefined;
    },
  };
}
