import fc from 'fast-check';
import {countVisibleItems} from '../../logic/visibleItems.js';

const PHONE_VIEWPORT = {width: 350, height: 700, fontSize: 17};

const countVisibleSections = (sections, viewport) =>
  countVisibleItems(sections, viewport, blocks => blocks[0]);

const createSections = (lengths, type = 'paragraph') =>
  lengths.map(length => [{type, text: 'x'.repeat(length)}]);

test('counts every section of a day shorter than the viewport', () => {
  const sections = createSections([100, 100]);
  expect(countVisibleSections(sections, PHONE_VIEWPORT)).toBe(2);
});

test('stops at the section that crosses the bottom of the viewport', () => {
  const sections = createSections([100, 5000, 100]);
  expect(countVisibleSections(sections, PHONE_VIEWPORT)).toBe(2);
});

test('includes the answer box in the height of a question', () => {
  const sections = createSections(Array(20).fill(10), 'question');
  expect(countVisibleSections(sections, PHONE_VIEWPORT)).toBe(5);
});

test('a larger viewport never has fewer visible sections', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(900)),
      fc.nat(400),
      fc.nat(700),
      (lengths, extraWidth, extraHeight) => {
        const sections = createSections(lengths);
        const largerViewport = {
          ...PHONE_VIEWPORT,
          width: PHONE_VIEWPORT.width + extraWidth,
          height: PHONE_VIEWPORT.height + extraHeight,
        };
        expect(
          countVisibleSections(sections, largerViewport),
        ).toBeGreaterThanOrEqual(
          countVisibleSections(sections, PHONE_VIEWPORT),
        );
      },
    ),
  );
});
