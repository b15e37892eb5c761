import {matcherAt, matcherBefore, openBracket} from './surroundings.js';

const SENTENCE_END = /(?<!\bcf)[.?!]["”’»)]*\s+(?=["“«¿¡]*\p{Lu})|\n/gu;
const CAPITALISED_WORD =
  /(?<![\p{L}\d])(?:[123]\s?|I{1,3}\s)?\p{Lu}\p{Ll}{2}/gu;

function sentenceStart(text, offset) {
  const last = [...text.slice(0, offset + 1).matchAll(SENTENCE_END)].at(-1);
  return last ? last.index + last[0].length : 0;
}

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

  return function placeOf(text, {start, end, lacks}, {links, unlinked}) {
    const last = links.at(-1);
    if (!last || unlinked.at(-1)?.start > last.start) {
      return undefined;
    }
    const between = text.slice(last.end, start);
    if (sameChapter.test(between) || sameChapterAt(text, end)) {
      return sharedPlace([last], lacks);
    }
    if (otherText.test(between) || otherTextAt(text, end)) {
      return undefined;
    }
    const bracket = openBracket(text, start);
    const sharesBracket = bracket >= 0 && bracket < last.start;
    // An earlier unplaced verse shows that the passage under study is named outside the block.
    if (
      !sharesBracket &&
      (unlinked.length > 0 ||
        isQuoted(text, last.start) ||
        isAside(text, last.start))
    ) {
      return undefined;
    }
    const sentence = sentenceStart(text, start);
    const scope = [sharesBracket ? bracket : sentence, 0].find(
      offset => offset <= last.start,
    );
    const place = sharedPlace(
      links.filter(link => link.start >= scope),
      lacks,
    );
    return place && !namesOtherBook(between, place.book, lacks)
      ? place
      : undefined;
  };
}
