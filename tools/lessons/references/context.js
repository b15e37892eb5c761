import {matcherAt, matcherBefore, openBracket} from './surroundings.js';

const SENTENCE_END = /(?<!\bcf)[.?!]["”’»)]*\s+(?=["“«¿¡]*\p{Lu})|\n/gu;
const CAPITALISED_WORD =
  /(?<![\p{L}\d])(?:[123]\s?|I{1,3}\s)?\p{Lu}\p{Ll}{2}/gu;

const sentenceStarts = (text, offset) =>
  [...text.slice(0, offset + 1).matchAll(SENTENCE_END)].map(
    match => match.index + match[0].length,
  );

/** The one book, or book and chapter, that all the links are in. */
function sharedPlace(links, lacks) {
  const [first, ...rest] = links
    .flatMap(link => link.passages)
    .flatMap(({book, from, to}) =>
      lacks === 'book'
        ? [{book}]
        : [from, to].map(({chapter}) => ({book, chapter})),
    );
  return rest.every(
    ({book, chapter}) => book === first.book && chapter === first.chapter,
  )
    ? first
    : undefined;
}

/** Whether a verse of this number is in an earlier citation and not in the last. */
function citedEarlier(links, verse) {
  const hasVerse = link =>
    link.passages.some(
      ({from, to}) => from.verse <= verse && verse <= to.verse,
    );
  const last = links.at(-1);
  return (
    !hasVerse(last) &&
    links.some(link => hasVerse(link) && !sharedPlace([link, last], 'chapter'))
  );
}

/**
 * Finds the book or chapter that a citation such as "verse 38" or "(3:16)" leaves out.
 * It is certain only if the links before it in its bracket, or else its sentence, or else
 * its block, all agree, and nothing on the way turns to another text.
 */
export function createContextReader({words, books, prose}) {
  const otherText = new RegExp(
    `${words.otherText}|${words.chapter}\\.?\\s\\d`,
    'iu',
  );
  const otherTextAt = matcherAt(
    `\\s${words.within}(?:\\s\\p{L}+){0,2}\\s${words.otherText}`,
  );
  const sameChapter = new RegExp(words.sameChapter, 'iu');
  const sameChapterAt = matcherAt(`(?:\\s\\p{L}+){1,2}\\s${words.sameChapter}`);
  const isQuoted = matcherBefore(`${words.quoting}[^.;?!]{1,50}`);
  const isAside = matcherBefore(`[(\\[;]\\s?${words.aside}[^()\\[\\]]*`);

  function namesOtherBook(between, book, lacks) {
    return [...between.matchAll(CAPITALISED_WORD)].some(({index}) => {
      const named = books.startingAt(between, index);
      // A bare verse can't be in a book that has no chapter beside it, so there "John" is a man.
      return (
        named?.book &&
        named.book !== book &&
        !named.needsVerse &&
        (lacks === 'book' || !prose.isPerson(named.name))
      );
    });
  }

  return function placeOf(text, {start, end, items, lacks}, {links, unlinked}) {
    const last = links.at(-1);
    if (!last || unlinked.at(-1)?.start > last.start) {
      return undefined;
    }
    const bracket = openBracket(text, start);
    const sharesBracket = bracket >= 0 && bracket < last.start;
    if (!sharesBracket && isAside(text, last.start)) {
      return undefined;
    }
    const between = text.slice(last.end, start);
    if (sameChapter.test(between) || sameChapterAt(text, end)) {
      return sharedPlace([last], lacks);
    }
    // An earlier unplaced verse shows that the passage under study is named outside the block.
    const isStudiedElsewhere =
      unlinked.length > 0 ||
      isQuoted(text, last.start) ||
      (lacks === 'chapter' && citedEarlier(links, items[0].from[0]));
    if (
      (isStudiedElsewhere && !sharesBracket) ||
      otherText.test(between) ||
      otherTextAt(text, end)
    ) {
      return undefined;
    }
    const sentences = sentenceStarts(text, start);
    // A citation in brackets carries over a whole sentence only to more brackets.
    const isInPassing = bracket < 0 && openBracket(text, last.start) >= 0;
    if (isInPassing && sentences.at(-2) > last.end) {
      return undefined;
    }
    const near = sharesBracket ? bracket : (sentences.at(-1) ?? 0);
    const nearLinks = links.filter(link => link.start >= near);
    const place = sharedPlace(nearLinks.length > 0 ? nearLinks : links, lacks);
    return place && !namesOtherBook(between, place.book, lacks)
      ? place
      : undefined;
  };
}
