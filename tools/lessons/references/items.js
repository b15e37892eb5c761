import {isRange} from './numberLists.js';
import {findPassage} from './passages.js';
import {REASONS} from './reasons.js';
import {hasOneChapter, versesInChapter} from './versification.js';

/** Reads an item's bare numbers as verses of `chapter`, or as chapters if there is none. */
function readItem(book, {from, to, toChapterEnd}, chapter) {
  const firstChapter = from.length > 1 ? from[0] : chapter;
  const lastChapter = to.length > 1 ? to[0] : firstChapter;
  const wholeChapters = lastChapter === undefined;
  const endOf = number => [number, versesInChapter(book, number)];
  const first =
    firstChapter === undefined ? [from[0], 1] : [firstChapter, from.at(-1)];
  const last =
    wholeChapters || toChapterEnd
      ? endOf(lastChapter ?? to[0])
      : [lastChapter, to.at(-1)];
  return {
    passage: findPassage(book, first, last, wholeChapters),
    chapter: lastChapter,
  };
}

/**
 * A semicolon starts a new chapter ("119:1, 2; 128"), but writers also slip one in
 * between verses ("24:15-20; 31-33"), so a rising run of numbers can be either.
 */
function readAfterSemicolon(book, item, previous, next) {
  const asChapters = readItem(book, item);
  const asVerses = readItem(book, item, previous.chapter);
  const mayBeVerses =
    asVerses.passage && item.from[0] > previous.passage?.to.verse;
  if (!mayBeVerses) {
    return asChapters;
  }
  if (!asChapters.passage) {
    return asVerses;
  }
  const isRun =
    isRange(item) || (next?.from.length === 1 && !next.joint.includes(';'));
  return isRun && item.from[0] !== previous.chapter + 1
    ? {reason: REASONS.chaptersOrVerses}
    : asChapters;
}

/** Gives each item of a citation its `passage`, or the `reason` why it has none. */
export function resolveItems({book, chapter, items, namesChapters}) {
  const givenChapter =
    chapter ?? (hasOneChapter(book) && !namesChapters ? 1 : undefined);
  let previous = {chapter: givenChapter};

  function read(item, next) {
    const isBare = item.from.length === 1;
    if (isBare && previous.reason) {
      return previous;
    }
    return isBare &&
      item.joint.includes(';') &&
      !givenChapter &&
      previous.chapter
      ? readAfterSemicolon(book, item, previous, next)
      : readItem(book, item, previous.chapter);
  }

  return items.map((item, index) => {
    previous = read(item, items[index + 1]);
    const {passage, reason = REASONS.missing} = previous;
    return {
      start: item.start,
      end: item.end,
      ...(passage ? {passage} : {reason}),
    };
  });
}
