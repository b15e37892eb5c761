import fc from 'fast-check';
import {
  boxAt,
  groupLines,
  rectanglesOf,
} from '../../logic/selection/geometry.js';
import {toolbarTop} from '../../logic/selection/toolbarTop.js';
import {planRows, splitBoxes} from '../../logic/selection/wordBoxes.js';

const wordsIn = (text, boxes) =>
  boxes.map(({start, end}) => text.slice(start, end));

test('boxes end where a line may break', () => {
  const text = 'A well-known day—see 2:3–5.\nAmen';
  expect(wordsIn(text, splitBoxes(text))).toEqual([
    'A',
    'well-',
    'known',
    'day',
    '—',
    'see',
    '2:3–',
    '5.',
    'Amen',
  ]);
});

test('boxes and their gaps make up the whole text', () => {
  fc.assert(
    fc.property(fc.string({unit: fc.constantFrom(...'ab é-–—\n.')}), raw => {
      const text = raw.trim();
      const rebuilt = splitBoxes(text).map(
        ({start, end, gap}) => text.slice(start, end) + gap,
      );
      expect(rebuilt.join('')).toBe(text);
    }),
  );
});

test('the lines that a phone reports become rows, also through a broken word', () => {
  const text = 'Go to Capernaum now';
  const lines = [
    {text: 'Go to ', y: 0},
    {text: 'Caperna', y: 27},
    {text: 'um now', y: 54},
  ];
  expect(
    planRows(text, lines).map(row => [
      row.top,
      row.wraps,
      ...wordsIn(text, row.boxes),
    ]),
  ).toEqual([
    [0, false, 'Go', 'to'],
    [27, false, 'Caperna'],
    [54, false, 'um', 'now'],
  ]);
  expect(planRows('Another text', lines)).toMatchObject([{wraps: true}]);
});

describe('with measured boxes of uneven heights', () => {
  const box = (start, left, top) => ({
    start,
    end: start + 3,
    left,
    right: left + 30,
    top,
    bottom: top + 27,
  });
  const boxes = [
    box(0, 0, 0),
    box(4, 35, 0.4),
    box(8, 0, 26.7),
    box(12, 35, 27.2),
  ];
  const lines = groupLines(boxes);

  test('a point picks the nearest word of the nearest line', () => {
    expect(boxAt(lines, {x: 300, y: 5})).toBe(boxes[1]);
    expect(boxAt(lines, {x: -9, y: 400})).toBe(boxes[2]);
  });

  test('a range is one rectangle a line', () => {
    expect(rectanglesOf(lines, {start: 4, end: 15})).toMatchObject([
      {left: 35, right: 65},
      {left: 0, right: 65},
    ]);
  });
});

test('the toolbar never covers the selection or leaves the screen', () => {
  const height = 54;
  fc.assert(
    fc.property(
      fc.integer({min: -900, max: 1200}),
      fc.integer({min: 20, max: 1200}),
      fc.integer({min: 150, max: 900}),
      (top, span, viewport) => {
        const y = toolbarTop({top, bottom: top + span}, viewport, height);
        expect(y + height <= Math.max(0, top) || y >= top + span).toBe(true);
        expect(y >= -height && y + height <= viewport).toBe(true);
      },
    ),
    {numRuns: 1000},
  );
});
