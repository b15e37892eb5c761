import {isSlip, wordsOf} from '../wording.js';
import {overlaps} from './paint.js';

// A phrase this long is recognised with no neighbouring word, and through one corrected typo.
const DISTINCTIVE_WORDS = 3;

const pairsOf = words =>
  new Set(words.map((word, at) => `${word.key} ${words[at + 1]?.key}`));

/** Whether most of the shorter paragraph stands in the longer: edited, split or joined. */
function isSameParagraph(before, after) {
  const [shorter, longer] = [pairsOf(before), pairsOf(after)].sort(
    (a, b) => a.size - b.size,
  );
  return (
    [...shorter].filter(pair => longer.has(pair)).length * 2 >= shorter.size
  );
}

/** Each position in `words` where the phrase stands. */
function findPhrase(phrase, words) {
  const slipsAllowed = phrase.length >= DISTINCTIVE_WORDS ? 1 : 0;
  return [...words.keys()].filter(at => {
    const changed = phrase
      .map((word, i) => [word.key, words[at + i]?.key])
      .filter(([was, is]) => was !== is);
    return (
      changed.length <= slipsAllowed && changed.every(pair => isSlip(...pair))
    );
  });
}

/** How many words agree, walking both texts by `step`. Ending together counts as one. */
function countAgreeing(before, i, after, j, step) {
  let count = 0;
  while (before[i] && before[i].key === after[j]?.key) {
    [i, j, count] = [i + step, j + step, count + 1];
  }
  return !before[i] && !after[j] ? count + 1 : count;
}

/**
 * Where a highlight made in the paragraph `oldText` stands among a corrected day's blocks, as
 * `{blockId, start, end}`, or null where that is not certain.
 */
export function relocate(highlight, oldText, blocks) {
  const before = wordsOf(oldText);
  const phrase = before.filter(word => overlaps(word, highlight));
  if (phrase.length === 0) {
    return null;
  }
  const origin = before.indexOf(phrase[0]);
  const twins = findPhrase(phrase, before).filter(at => at !== origin);

  const candidates = blocks.flatMap(block => {
    const after = wordsOf(block.text);
    const fit = (from, to) =>
      countAgreeing(before, from - 1, after, to - 1, -1) +
      countAgreeing(before, from + phrase.length, after, to + phrase.length, 1);
    return (isSameParagraph(before, after) ? findPhrase(phrase, after) : [])
      .filter(at => twins.every(twin => fit(twin, at) < fit(origin, at)))
      .map(at => ({
        block,
        start: after[at].start,
        end: after[at + phrase.length - 1].end,
        score: fit(origin, at),
      }))
      .filter(({score}) => score > 0 || phrase.length >= DISTINCTIVE_WORDS);
  });

  const [best, second] = candidates.sort((a, b) => b.score - a.score);
  if (!best || best.score === second?.score) {
    return null;
  }
  const {block, start, end} = best;
  const opening = oldText.slice(highlight.start, phrase[0].start);
  const closing = oldText.slice(phrase.at(-1).end, highlight.end);
  return {
    blockId: block.id,
    start: block.text.endsWith(opening, start) ? start - opening.length : start,
    end: block.text.startsWith(closing, end) ? end + closing.length : end,
  };
}
