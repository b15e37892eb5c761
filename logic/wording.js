import {distance} from 'fastest-levenshtein';

const WORD = /[^\s.,;:!?¿¡"“”‘’'«»()[\]—–…/*-]+/g;
const DIGIT = /\d/;

// Short words that are a letter apart, or easy to take for filler, and yet change the meaning.
const PIVOTS = new Set(
  `who why what when where how not no nor t he she we me his her him our your you they them if all
  que quien cual cuando cuanto como donde por ni sin si tu su mi nos los
  quem qual quando quanto onde nao nem sem com ele ela seu meu`.split(/\s+/),
);

const fold = word =>
  word
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** The words of a text with their offsets; `key` ignores case and accents. */
export const wordsOf = text =>
  Array.from(text.matchAll(WORD), ({0: word, index}) => ({
    key: fold(word),
    start: index,
    end: index + word.length,
  }));

const sortedLetters = word => [...word].sort().join('');

/** Whether two different words look like one word and its misspelling. */
export function isSlip(a, b) {
  if (!a || !b || (PIVOTS.has(a) && PIVOTS.has(b))) {
    return false;
  }
  const edits = distance(a, b);
  const swapped = edits === 2 && sortedLetters(a) === sortedLetters(b);
  if (swapped || DIGIT.test(a + b)) {
    return swapped;
  }
  const isLong = Math.min(a.length, b.length) >= 7 && a[0] === b[0];
  return edits <= (isLong ? 2 : 1);
}

const isStray = (words, at) =>
  at < words.length &&
  (words[at] === words[at - 1] ||
    (words[at].length <= 3 &&
      !PIVOTS.has(words[at]) &&
      !DIGIT.test(words[at])));

/** Whether two texts say the same, but for case, punctuation and a few typing mistakes. */
export function isSameWording(first, second) {
  if (first === second) {
    return true;
  }
  const [a, b] = [first, second].map(text =>
    wordsOf(text).map(word => word.key),
  );

  function agrees(i, j, slipsLeft) {
    while (i < a.length && a[i] === b[j]) {
      [i, j] = [i + 1, j + 1];
    }
    if (i >= a.length && j >= b.length) {
      return true;
    }
    const after = (skipA, skipB) => agrees(i + skipA, j + skipB, slipsLeft - 1);
    return (
      slipsLeft > 0 &&
      ((isSlip(a[i], b[j]) && after(1, 1)) ||
        (a[i] + a[i + 1] === b[j] && after(2, 1)) ||
        (a[i] === b[j] + b[j + 1] && after(1, 2)) ||
        (isStray(a, i) && after(1, 0)) ||
        (isStray(b, j) && after(0, 1)))
    );
  }
  return agrees(0, 0, Math.min(3, 1 + Math.floor(a.length / 8)));
}
