import fc from 'fast-check';
import {
  erase,
  HIGHLIGHT_COLORS,
  paint,
} from '../../../logic/highlights/paint.js';
import {cutRuns} from '../../../logic/textRuns.js';

const LENGTH = 30;

const stroke = fc
  .tuple(
    fc.nat(LENGTH - 1),
    fc.nat(LENGTH - 1),
    fc.constantFrom(...HIGHLIGHT_COLORS, 'remove'),
  )
  .map(([a, b, color]) => ({
    start: Math.min(a, b),
    end: Math.max(a, b) + 1,
    color,
  }));

/** In the model each character knows the stroke that coloured it; a highlight is a run of one stroke. */
function applyToModel(characters, step) {
  let {start, end} = step;
  if (step.color !== 'remove') {
    return characters.fill(step, start, end);
  }
  while (characters[start] && characters[start - 1] === characters[start]) {
    start--;
  }
  while (characters[end - 1] && characters[end] === characters[end - 1]) {
    end++;
  }
  return characters.fill(undefined, start, end);
}

test('painting and removing agree with a colour-per-character model', () => {
  fc.assert(
    fc.property(fc.array(stroke, {maxLength: 25}), steps => {
      const model = Array(LENGTH).fill(undefined);
      let count = 0;
      const makeId = () => count++;
      let highlights = [];
      for (const step of steps) {
        applyToModel(model, step);
        highlights =
          step.color === 'remove'
            ? erase(highlights, step)
            : paint(highlights, {...step, id: makeId()}, makeId);
      }

      const drawn = cutRuns({text: 'x'.repeat(LENGTH)}, highlights).flatMap(
        run => Array(run.text.length).fill(run.color),
      );
      expect(drawn).toEqual(model.map(step => step?.color));
      const covered = highlights.reduce(
        (sum, {start, end}) => sum + end - start,
        0,
      );
      expect(covered).toBe(model.filter(Boolean).length);
      expect(new Set(highlights.map(({id}) => id)).size).toBe(
        highlights.length,
      );
    }),
    {numRuns: 500},
  );
});
