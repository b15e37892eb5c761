import {loneNumber, startsWithVerse} from './numberLists.js';
import {REASONS} from './reasons.js';
import {matcherAt, matcherBefore, skip} from './surroundings.js';
import {hasOneChapter} from './versification.js';

/** Reads citations that spell out "chapter" or "verse". */
export function createWordedReader({words, books, prose, readList}) {
  const verseWordAt = matcherAt(`,?\\s${words.verse}\\.?\\s*(?=\\d)`);
  const chapterWordAt = matcherAt(`,?\\s?${words.chapter}\\.?\\s*(?=\\d)`);
  const spaceAt = matcherAt('\\.?\\s(?=\\d)');
  const gapBefore = matcherBefore('\\p{L}(\\.?,?\\s)');
  const toPlaceAt = matcherAt(
    `\\s(?:${words.of}|${words.within})\\s(?:${words.bookOf}\\s)?`,
  );
  const otherOwnerAt = matcherAt(`\\s${words.of}\\s(?!${words.thisChapter})`);
  const surnameAt = matcherAt(
    `[ \\u00a0](?!${words.notSurname})\\p{Lu}\\p{Ll}|['’]s\\s(?![Gg]ospel)`,
    '',
  );
  const otherThanVerseAt = matcherAt(words.alsoOtherThanVerse);
  const followsNumber = matcherBefore('\\d\\s');
  const followsTitle = matcherBefore('\\D,\\s');
  const pageAt = matcherAt(`[,:]?\\s\\(?${words.page}\\.?\\s?\\d`);
  const pageSoonAt = matcherAt(`[^()]{0,150}${words.page}\\.\\s?\\d`);
  const ordinalAt = matcherAt(
    `(\\d{1,3})${words.ordinalEnding}\\s(${words.chapter})?`,
  );

  const isName = named =>
    named?.book &&
    !named.needsVerse &&
    (/\p{Lu}/u.test(named.name) || named.book === 'Ps');

  /** " of Mark", " del libro de Daniel", but not " of John Bunyan" */
  function bookAfter(text, offset) {
    const start = skip(toPlaceAt, text, offset);
    const named = start && books.startingAt(text, start);
    if (!isName(named)) {
      return undefined;
    }
    const {book, name, end} = named;
    return prose.isPerson(name) && surnameAt(text, end)
      ? {end, problem: REASONS.book}
      : {book, end};
  }

  /** " of Romans 8", " of chapter 8 of Romans", " of chapter 8", " of Jude" */
  function chapterAfter(text, offset) {
    const named = bookAfter(text, offset);
    const lead = named?.end ?? skip(toPlaceAt, text, offset);
    const numberAt =
      lead &&
      (skip(chapterWordAt, text, lead) ?? (named && skip(spaceAt, text, lead)));
    const items = numberAt ? readList(text, numberAt) : [];
    const chapter = loneNumber(items);
    if (!chapter) {
      return items.length === 0 && hasOneChapter(named?.book)
        ? {...named, chapter: 1}
        : undefined;
    }
    const {end} = items[0];
    const place = named
      ? {...named, end}
      : (bookAfter(text, end) ?? {end, lacks: 'book'});
    return {chapter, ...place};
  }

  /** "8:1, 14" as it is, or "8, verses 1 and 14" as the verses of a `chapter`. */
  function withVerses(text, items) {
    const chapter = loneNumber(items);
    const offset = chapter && skip(verseWordAt, text, items[0].end);
    const verses = offset ? readList(text, offset) : [];
    return verses.length > 0 && !pageAt(text, verses.at(-1).end)
      ? {items: verses, chapter, end: verses.at(-1).end}
      : {items, end: items.at(-1).end};
  }

  return {
    withVerses,

    /** "Mark, chapter 3", "chapters 14–16 of Mark", "chapter 3, verse 5" */
    readChapters(text, start, items, floor) {
      const citation = {start, namesChapters: true, ...withVerses(text, items)};
      const after = bookAfter(text, citation.end);
      if (after) {
        return {...citation, ...after};
      }
      const gap = gapBefore(text, start)?.[1];
      const before = gap && books.endingAt(text, start - gap.length, floor);
      if (
        isName(before) &&
        !(before.isFullName && gap.includes('.')) &&
        !otherOwnerAt(text, citation.end)
      ) {
        return {...citation, book: before.book, start: before.start};
      }
      return startsWithVerse(items) || citation.chapter
        ? {...citation, lacks: 'book'}
        : undefined;
    },

    /** "verse 38", "verses 3 and 4 of Romans 8" */
    readVerses(text, start, items) {
      const {end} = items.at(-1);
      const place = chapterAfter(text, end);
      if (place) {
        return {start, items, ...place};
      }
      const isShortWord = otherThanVerseAt(text, start);
      const mayBeVolume = isShortWord && followsTitle(text, start);
      if (
        mayBeVolume
          ? pageSoonAt(text, end)
          : isShortWord && (pageAt(text, end) || followsNumber(text, start))
      ) {
        return undefined;
      }
      return mayBeVolume || otherOwnerAt(text, end)
        ? {start, end, problem: REASONS.chapter}
        : {
            start,
            end,
            items,
            lacks: startsWithVerse(items) ? 'book' : 'chapter',
          };
    },

    /** "13th chapter of Acts", "23rd Psalm" */
    readOrdinal(text, start) {
      const [written, number, chapterWord] = ordinalAt(text, start) ?? [];
      if (!written) {
        return undefined;
      }
      const offset = start + written.length;
      const place = chapterWord
        ? bookAfter(text, offset)
        : books.startingAt(text, offset);
      if (
        !place ||
        !(
          chapterWord ||
          (place.book === 'Ps' && place.isFullName && !spaceAt(text, place.end))
        )
      ) {
        return undefined;
      }
      const {book, end, problem} = place;
      const from = [Number(number)];
      return {
        book,
        start,
        end,
        problem,
        namesChapters: true,
        items: [{start, end, from, to: from, joint: ''}],
      };
    },
  };
}
