import {matcherAt, matcherBefore, openBracket} from './surroundings.js';

const SPACE = '[^\\S\\n]';
const DASH = '[-‐‑‒–—−]';
// An em dash or a spaced dash may be the sentence's own.
const RANGE_DASH = /^[-‐‑‒–−]$/;
const END_OF_NUMBER =
  '(?![\\p{L}\\d°%]|:\\d|: \\d{4}|\\.[ºª°]|[.,]000|\\.\\d{3}|/\\d)';

/**
 * Reads the numbers of a citation, such as "8:1, 14, 28–30; 9", as items of
 * `{start, end, from, to, joint, toChapterEnd}`. `from` and `to` hold one number or two,
 * as written, and `joint` is the text that joins an item to the one before it.
 * The list stops where the sentence's own numbers begin.
 */
export function createListReader(words, books, prose) {
  const citedBook = `${books.numbered}\\.?\\s?\\d`;
  const pointWith = divider =>
    matcherAt(
      `(?!${citedBook})(\\d{1,3})(?:(?:${divider})(\\d{1,3}))?` +
        `(?:(\\s?${words.following})|[a-d]{1,2}|f)?${END_OF_NUMBER}`,
      '',
    );
  const colon = `${SPACE}?:(?:${SPACE}+(?!${citedBook}))?`;
  const colonPointAt = pointWith(colon);
  const dottedPointAt = pointWith(`${colon}|\\.`);
  const isDottedAt = matcherAt('\\d+\\.[1-9]');

  const rangeAt = matcherAt(`${SPACE}*${DASH}{1,2}\\s*|\\s+${words.range}\\s+`);
  const conjunction = `(?:${words.and}|${words.or})\\s+`;
  const separatorAt = matcherAt(
    `${SPACE}*[,;]\\s*(?:${conjunction})?|\\s+${conjunction}`,
  );
  const numberedBookAt = matcherAt(
    `${books.numbered}|[123]${SPACE}\\p{Lu}\\p{L}+\\.?\\s?\\d`,
    '',
  );
  const thousandsAt = matcherAt(
    '(?<=\\s)(?:\\d,\\d{3}|\\d{1,3}(?:,\\d00|\\s000))(?!\\d)',
  );
  const listMarkAt = matcherAt('(?:(\\))|\\.)\\s+\\S');
  const firstMarkBefore = matcherBefore(
    '(?:^|\\p{L}:\\s)1\\.\\s[^]*[;\\n]\\s?',
  );

  /** The "2" of "1) Gen. 1:1; 2) Gen. 2:2". */
  function isListMark(text, {start, end}) {
    const mark = listMarkAt(text, end);
    return (
      mark &&
      (mark[1] ? openBracket(text, end) < 0 : firstMarkBefore(text, start))
    );
  }

  function isProse(text, point, previous) {
    if (prose.endsAsTime(text, point.end)) {
      return true;
    }
    const isNextInLine = point.numbers[0] === previous.numbers.at(-1) + 1;
    return (
      point.numbers.length === 1 &&
      ((numberedBookAt(text, point.start) &&
        books.startingAt(text, point.start)) ||
        thousandsAt(text, point.start) ||
        isListMark(text, point) ||
        prose.measures(text, point.end) ||
        (!isNextInLine && prose.counts(text, point.end)))
    );
  }

  return function readList(text, offset) {
    const pointAt = isDottedAt(text, offset) ? dottedPointAt : colonPointAt;

    function readPoint(start, joint) {
      const match = pointAt(text, start);
      return (
        match && {
          start,
          end: start + match[0].length,
          numbers: match.slice(1, 3).filter(Boolean).map(Number),
          toChapterEnd: Boolean(match[3]),
          joint,
        }
      );
    }

    function readAfter(previous, jointAt) {
      const joint = jointAt(text, previous.end)?.[0];
      const point = joint && readPoint(previous.end + joint.length, joint);
      return point &&
        (RANGE_DASH.test(joint) || !isProse(text, point, previous))
        ? point
        : undefined;
    }

    const items = [];
    let from = readPoint(offset, '');
    while (from) {
      const to = readAfter(from, rangeAt) ?? from;
      items.push({
        start: from.start,
        end: to.end,
        from: from.numbers,
        to: to.numbers,
        joint: from.joint,
        toChapterEnd: to.toChapterEnd,
      });
      from = readAfter(to, separatorAt);
    }
    return items;
  };
}

export const startsWithVerse = items => items[0].from.length > 1;

export const isRange = item => item.to !== item.from;

/** The number of a list that holds nothing else. */
export const loneNumber = items =>
  items.length === 1 && !startsWithVerse(items) && !isRange(items[0])
    ? items[0].from[0]
    : undefined;
