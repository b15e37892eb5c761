import fc from 'fast-check';
import {offsetOf, sectionsOf, spotAt} from '../../logic/sections.js';

test('a table row is one section', () => {
  const cell = column => ({type: 'cell', column});
  const blocks = [
    {type: 'paragraph'},
    cell(0),
    cell(1),
    cell(0),
    cell(1),
    {type: 'question'},
  ];
  expect(sectionsOf(blocks).map(section => section.length)).toEqual([
    1, 2, 2, 1,
  ]);
});

test('a spot follows its words when the page is scaled', () => {
  const heights = fc.array(fc.integer({min: 10, max: 900}), {minLength: 1});
  fc.assert(
    fc.property(heights, fc.nat(5000), (before, y) => {
      expect(
        offsetOf(
          before.map(height => height * 1.5),
          spotAt(before, y),
        ),
      ).toBeCloseTo(y * 1.5);
    }),
  );
});
