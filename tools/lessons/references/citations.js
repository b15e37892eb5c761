import {createNamedReader} from './namedCitations.js';
import {createListReader, isRange, startsWithVerse} from './numberLists.js';
import {REASONS} from './reasons.js';
import {matcherAt, matcherBefore, skip} from './surroundings.js';
import {createWordedReader} from './wordedCitations.js';

const NUMBER_START = /(?<!\d[:.]?)\d/g;

/** Makes one range of "Gen. 1:1–Gen. 2:3". */
function joinRange(text, first, second) {
  if (
    !first?.book ||
    first.book !== second.book ||
    first.problem ||
    second.problem
  ) {
    return undefined;
  }
  const from = first.items.at(-1);
  const [to, ...rest] = second.items;
  const isOneRange =
    /^[-–—]$/.test(text.slice(first.end, second.start)) &&
    !isRange(from) &&
    !isRange(to) &&
    startsWithVerse(first.items) === startsWithVerse(second.items);
  const items = [
    ...first.items.slice(0, -1),
    {...from, to: to.from, end: to.end},
    ...rest,
  ];
  return isOneRange ? {...first, end: second.end, items} : undefined;
}

/**
 * Finds what is worded as a citation: `{start, end, items, book, chapter}`, where
 * `chapter` is given if the items are its verses. `lacks` names what has to come
 * from the text around it ('book' or 'chapter'), and `problem` why it cannot be linked.
 */
export function createCitationFinder({words, books, prose}) {
  const readList = createListReader(words, books, prose);
  const named = createNamedReader({words, books, prose});
  const worded = createWordedReader({words, books, prose, readList});

  const chapterWordBefore = matcherBefore(`(${words.chapter}\\.?\\s*)`);
  const verseWordBefore = matcherBefore(`(${words.verse}\\.?\\s*)`);
  const followsOtherWork = matcherBefore(
    `\\p{Lu}{2}\\s+|${words.page}\\.\\s|\\d{4}\\),\\s`,
    '',
  );
  const connectionAt = matcherAt(
    `(?:[\\s,;()]|${words.connecting}\\.?|\\p{Lu}\\p{L}?[\\p{Lu}\\d]+|\\p{Lu}\\.)+`,
    '',
  );
  const strayRangeAt = matcherAt(
    '(?:[-–]\\d+(?::\\d+)?)+(?![\\d\\s]*\\p{Lu})',
    '',
  );

  /** "(3:16)", or the "16:13" of "John 14:17, NASB; see also 16:13" */
  function readBookless(text, items, previous) {
    const span = {start: items[0].start, end: items.at(-1).end};
    if (
      !startsWithVerse(items) ||
      !text.slice(span.start, span.end).includes(':') ||
      followsOtherWork(text, span.start)
    ) {
      return undefined;
    }
    const isConnected =
      previous?.book &&
      !previous.problem &&
      skip(connectionAt, text, previous.end) === span.start;
    if (
      isConnected &&
      text[span.start - 1] !== '(' &&
      !prose.endsAsTime(text, span.end)
    ) {
      return {...span, items, book: previous.book};
    }
    if (prose.isTime(text, span)) {
      // Among citations, "(20:25)" could as well be one more.
      const isBracketed =
        text[span.start - 1] === '(' && /[);]/.test(text[span.end]);
      return previous && isBracketed
        ? {...span, problem: REASONS.book}
        : undefined;
    }
    return prose.isCited(text, span.start)
      ? {...span, items, lacks: 'book'}
      : {...span, problem: REASONS.book};
  }

  function readCitation(text, offset, previous) {
    const floor = previous?.end ?? 0;
    const items = readList(text, offset);
    if (items.length === 0) {
      const book = named.bookBefore(text, offset, floor);
      return (
        worded.readOrdinal(text, offset) ??
        (book && named.readGarbled(text, book, offset))
      );
    }
    const verseWord = verseWordBefore(text, offset)?.[1];
    if (verseWord) {
      return worded.readVerses(text, offset - verseWord.length, items);
    }
    const chapterWord = chapterWordBefore(text, offset)?.[1];
    if (chapterWord) {
      return worded.readChapters(
        text,
        offset - chapterWord.length,
        items,
        floor,
      );
    }
    const book = named.bookBefore(text, offset, floor);
    return book
      ? named.read(text, book, worded.withVerses(text, items))
      : readBookless(text, items, previous);
  }

  return function findCitations(text) {
    const citations = [];
    for (const {index} of text.matchAll(NUMBER_START)) {
      const previous = citations.at(-1);
      const citation =
        index >= (previous?.end ?? 0) && readCitation(text, index, previous);
      if (!citation) {
        continue;
      }
      const strayEnd = skip(strayRangeAt, text, citation.end);
      const range = joinRange(text, previous, citation);
      if (strayEnd) {
        citations.push({
          start: citation.start,
          end: strayEnd,
          problem: REASONS.unreadable,
        });
      } else if (range) {
        citations.splice(-1, 1, range);
      } else {
        citations.push(citation);
      }
    }
    return citations;
  };
}
