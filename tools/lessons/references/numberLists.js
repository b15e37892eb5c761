import {matcherAt, matcherBefore, openBracket} from './surroundings.js';

const DASH = '[-‐‑‒–—−]';
const SPACE = '[^\\S\\n]';

/**
 * Reads the numbers of a citation, such as "8:1, 14, 28–30; 9", as items of
 * `{start, end, from, to, afterSemicolon, toChapterEnd}`. `from` and `to` hold one
 * number or two, as written. The list stops where the sentence's own numbers begin.
 */
export function createListReader(words, books, prose) {
  const pointAt = matcherAt(
    `(\\d{1,3})(?:(?:${SPACE}?:${SPACE}*|\\.(?!\\d\\d0))(\\d{1,3}))?` +
      `(?:(\\s?${words.following})|[a-d]|f)?(?![\\p{L}\\d°%]|:\\d|\\.[ºª°]|[.,]000|\\.\\d{3}|/\\d)`,
    '',
  );
  const rangeAt = matcherAt(`${SPACE}*${DASH}{1,2}\\s*|\\s+${words.range}\\s+`);
  const separatorAt = matcherAt(
    `${SPACE}*[,;]\\s*(?:${words.and}\\s+)?|\\s+${words.and}\\s+`,
  );
  const numberedBookAt = matcherAt(books.bookNumber, '');
  const thousandsAt = matcherAt('(?<=\\s)\\d{1,3}(?:,\\d{3}|\\s000)(?!\\d)');
  const listMarkAt = matcherAt(
    '(?:(\\))|\\.)\\s+(?:\\d\\s?)?\\p{L}+\\.?\\s\\d',
  );
  const firstMarkBefore = matcherBefore('(?:^|\\p{L}:\\s)1\\.\\s[^]*;\\s');
  const tightDash = new RegExp('^[-‐‑‒–−]$');

  function readPoint(text, start) {
    const match = pointAt(text, start);
    return (
      match && {
        start,
        end: start + match[0].length,
        numbers: match.slice(1, 3).filter(Boolean).map(Number),
        toChapterEnd: Boolean(match[3]),
      }
    );
  }

  /** The "2" of "1) Gen. 1:1; 2) Gen. 2:2". */
  function isListMark(text, {start, end}) {
    const mark = listMarkAt(text, end);
    return (
      mark &&
      (mark[1] ? openBracket(text, end) < 0 : firstMarkBefore(text, start))
    );
  }

  function readAfter(text, previous, jointAt) {
    const joint = jointAt(text, previous.end)?.[0];
    const point = joint && readPoint(text, previous.end + joint.length);
    if (!point || tightDash.test(joint)) {
      return point;
    }
    if (point.numbers.length > 1) {
      return prose.endsAsTime(text, point.end) ? undefined : {...point, joint};
    }
    const isNextInLine = point.numbers[0] === previous.numbers.at(-1) + 1;
    const isProse =
      numberedBookAt(text, point.start) ||
      thousandsAt(text, point.start) ||
      isListMark(text, point) ||
      prose.measures(text, point.end) ||
      (!isNextInLine && prose.counts(text, point.end));
    return isProse ? undefined : {...point, joint};
  }

  return function readList(text, offset) {
    const items = [];
    let from = readPoint(text, offset);
    while (from) {
      const to = readAfter(text, from, rangeAt) || from;
      items.push({
        start: from.start,
        end: to.end,
        from: from.numbers,
        to: to.numbers,
        afterSemicolon: Boolean(from.joint?.includes(';')),
        toChapterEnd: to.toChapterEnd,
      });
      from = readAfter(text, to, separatorAt);
    }
    return items;
  };
}
