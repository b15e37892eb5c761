import {createBookNames} from './bookNames.js';
import {createListReader} from './numberLists.js';
import {createProse} from './prose.js';
import {matcherAt, matcherBefore} from './surroundings.js';
import {hasOneChapter} from './versification.js';

// The longest wording before a citation's first number fits in this many characters.
const LEAD = 60;

const hasVerse = items => items[0].from.length > 1;
const loneNumber = ([item, ...rest]) =>
  item?.from.length === 1 && item.to === item.from && rest.length === 0
    ? item.from[0]
    : undefined;

/**
 * Finds what is worded as a citation: `{start, end, items, book, chapter}`, where
 * `chapter` is given if the items are its verses. `lacks` names what has to come
 * from the text around it ('book' or 'chapter'), and `problem` why it cannot be linked.
 */
export function createCitationFinder(words) {
  const books = createBookNames(words);
  const prose = createProse(words);
  const readList = createListReader(words, books, prose);

  const bookAtEnd = new RegExp(`(${books.candidate})(\\.?)(,?)\\s*$`, 'u');
  const bookAt = matcherAt(books.candidate, '');
  const citedBookNumberAt = matcherAt(
    `${books.bookNumber}\\p{L}+\\.?\\s?\\d`,
    '',
  );
  const chapterWordBefore = matcherBefore(`(${words.chapter}\\.?\\s*)`);
  const verseWordBefore = matcherBefore(`(${words.verse}\\.?\\s*)`);
  const otherThanVerseAt = matcherAt(words.alsoOtherThanVerse);
  const verseWordAt = matcherAt(`,?\\s${words.verse}\\.?\\s*(?=\\d)`);
  const chapterWordAt = matcherAt(`,?\\s?${words.chapter}\\.?\\s*(?=\\d)`);
  const ofAt = matcherAt(`\\s${words.of}\\s(?:${words.bookOf}\\s)?`);
  const thisChapterAt = matcherAt(`${words.thisChapter}(?!\\s\\d)`);
  const gapAt = matcherAt('\\.?\\s(?=\\d)');

  const skip = (matcher, text, offset) => {
    const match = matcher(text, offset);
    return match ? offset + match[0].length : undefined;
  };

  function bookBefore(text, offset, floor) {
    const from = Math.max(floor, offset - LEAD);
    const match = bookAtEnd.exec(text.slice(from, offset));
    const named = match && books.identify(match[1]);
    return (
      named && {
        ...named,
        start: from + match.index,
        hasDot: Boolean(match[2]),
        hasComma: Boolean(match[3]),
      }
    );
  }

  /** " of Mark", " del libro de Daniel" */
  function bookAfter(text, offset) {
    const start = skip(ofAt, text, offset);
    const label = start && bookAt(text, start)?.[0];
    const named = label && books.identify(label);
    const isName =
      named?.book &&
      !named.needsVerse &&
      (/\p{Lu}/u.test(label) || named.book === 'Ps');
    return isName ? {book: named.book, end: start + label.length} : undefined;
  }

  /** "8:1, 14" or "8, verses 1 and 14" */
  function withVerses(text, items) {
    const chapter = loneNumber(items);
    const offset = chapter && skip(verseWordAt, text, items[0].end);
    const verses = offset ? readList(text, offset) : [];
    return verses.length > 0
      ? {items: verses, chapter, end: verses.at(-1).end}
      : {items, end: items.at(-1).end};
  }

  /** "Rom. 8:1", "Daniel 2 and 7" */
  function afterBook(text, named, items) {
    const {book, name, start, isFullName} = named;
    const citation = {book, start, ...withVerses(text, items)};
    const isLowerCase = !/\p{Lu}/u.test(name) && !(book === 'Ps' && isFullName);
    if (hasVerse(items) || citation.chapter) {
      if (
        (isLowerCase && (!isFullName || prose.isOrdinaryWord(name))) ||
        prose.endsAsTime(text, citation.end)
      ) {
        return undefined;
      }
      return book
        ? citation
        : {...citation, problem: 'the number of the book is missing'};
    }
    if (
      !book ||
      isLowerCase ||
      named.needsVerse ||
      (isFullName && named.hasDot)
    ) {
      return undefined;
    }
    const verdict = prose.judgeChapter(text, {name, ...citation});
    if (verdict === 'unclear') {
      return {
        ...citation,
        problem: 'the number may be a count and not a chapter',
      };
    }
    return verdict === 'chapter' ? citation : undefined;
  }

  /** "Mark, chapter 3", "chapters 14–16 of Mark", "chapter 3, verse 5" */
  function afterChapterWord(text, start, items, floor) {
    const citation = {start, ...withVerses(text, items)};
    const after = bookAfter(text, citation.end);
    if (after) {
      return {...citation, ...after};
    }
    const before = bookBefore(text, start, floor);
    if (
      before?.book &&
      /\p{Lu}/u.test(before.name) &&
      !before.needsVerse &&
      !(before.isFullName && before.hasDot)
    ) {
      const named = {...citation, book: before.book, start: before.start};
      return prose.judgeChapter(text, {...named, name: before.name}) ===
        'chapter'
        ? named
        : undefined;
    }
    return hasVerse(items) || citation.chapter
      ? {...citation, lacks: 'book'}
      : undefined;
  }

  /** " of Romans 8", " of chapter 8 of Romans", " of chapter 8", " of Jude" */
  function placeAfter(text, offset) {
    const named = bookAfter(text, offset);
    const lead = named?.end ?? skip(ofAt, text, offset);
    const numberAt =
      lead &&
      (skip(chapterWordAt, text, lead) ?? (named && skip(gapAt, text, lead)));
    const [item] = numberAt ? readList(text, numberAt) : [];
    const chapter = loneNumber([item]);
    if (!chapter) {
      return hasOneChapter(named?.book) ? {...named, chapter: 1} : undefined;
    }
    const place = named
      ? {book: named.book}
      : (bookAfter(text, item.end) ?? {lacks: 'book'});
    return {chapter, end: item.end, ...place};
  }

  /** "verse 38", "verses 3 and 4 of Romans 8" */
  function afterVerseWord(text, start, items) {
    const {end} = items.at(-1);
    const place = placeAfter(text, end);
    if (place) {
      return {start, items, ...place};
    }
    if (otherThanVerseAt(text, start) && prose.pageFollows(text, end)) {
      return undefined;
    }
    const owner = skip(ofAt, text, end);
    if (owner && !thisChapterAt(text, owner)) {
      return {start, end, problem: 'its chapter is not certain'};
    }
    return {start, end, items, lacks: hasVerse(items) ? 'book' : 'chapter'};
  }

  /** "(3:16)" */
  function alone(text, items) {
    const span = {start: items[0].start, end: items.at(-1).end};
    if (!hasVerse(items) || prose.isTime(text, span)) {
      return undefined;
    }
    return prose.isCited(text, span.start)
      ? {...span, items, lacks: 'book'}
      : {...span, problem: 'its book is not certain'};
  }

  function citationAt(text, offset, floor) {
    const items = citedBookNumberAt(text, offset) ? [] : readList(text, offset);
    if (items.length === 0) {
      return undefined;
    }
    const verseWord = verseWordBefore(text, offset)?.[1];
    if (verseWord) {
      return afterVerseWord(text, offset - verseWord.length, items);
    }
    const chapterWord = chapterWordBefore(text, offset)?.[1];
    if (chapterWord) {
      return afterChapterWord(text, offset - chapterWord.length, items, floor);
    }
    const named = bookBefore(text, offset, floor);
    return named && !named.hasComma
      ? afterBook(text, named, items)
      : alone(text, items);
  }

  return function findCitations(text) {
    const citations = [];
    let floor = 0;
    for (const {index} of text.matchAll(/\d+/g)) {
      const citation = index >= floor && citationAt(text, index, floor);
      if (citation) {
        citations.push(citation);
        floor = citation.end;
      }
    }
    return citations;
  };
}
