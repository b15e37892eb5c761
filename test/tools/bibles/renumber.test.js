import fc from 'fast-check';
import {moveVerseStarts, renumber} from '../../../tools/bibles/renumber.js';

const numbered = texts =>
  texts.map((text, i) => ({key: `JON 1:${i + 1}`, text}));

test('a split gives an empty verse its text back', () => {
  const seams = {splits: {'JON 1:3': ['tres']}, joins: []};
  expect(renumber(numbered(['', 'Uno.', 'Dos, tres.']), seams)).toEqual(
    numbered(['Uno.', 'Dos,', 'Tres.']),
  );
});

test('the verses between a join and a split move up', () => {
  const seams = {splits: {'JON 1:4': ['Cinco']}, joins: ['JON 1:2']};
  expect(
    renumber(numbered(['Uno,', 'Dos.', 'Tres.', 'Cuatro. Cinco.']), seams),
  ).toEqual(numbered(['Uno, dos.', 'Tres.', 'Cuatro.', 'Cinco.']));
});

test('seams that do not fit the source are refused', () => {
  const verses = numbered(['', 'Uno. Dos.']);
  expect(() => renumber(verses, {splits: {}, joins: []})).toThrow(
    '1 texts for 2 verses',
  );
  expect(() =>
    renumber(verses, {splits: {'JON 1:2': ['Tres']}, joins: []}),
  ).toThrow('JON 1:2 cannot be split: it lacks "Tres"');
});

test('a verse start moves to any word, and every word keeps its order', () => {
  const words = [...'BCDFGHJKLM'].map(letter => `${letter}a`);
  const cutAt = cut =>
    numbered([words.slice(0, cut).join(' '), words.slice(cut).join(' ')]);
  const cuts = fc.integer({min: 1, max: words.length - 1});
  fc.assert(
    fc.property(cuts, cuts, (from, to) => {
      expect(moveVerseStarts(cutAt(from), {'JON 1:2': words[to]})).toEqual(
        cutAt(to),
      );
    }),
    {seed: 1909},
  );
});
