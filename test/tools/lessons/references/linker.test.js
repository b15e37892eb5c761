import {BOOKS} from '../../../../tools/lessons/books.js';
import {createLinker} from '../../../../tools/lessons/references/linker.js';
import {versesInChapter} from '../../../../tools/lessons/references/versification.js';
import {LINKERS} from './linking.js';

test('a link lists its passages, with adjacent verses merged and chapters filled in', () => {
  expect(LINKERS.en('Sing Ps. 95:6, 7; 100.').links).toEqual([
    {
      start: 5,
      end: 21,
      osis: 'Ps.95.6-Ps.95.7,Ps.100',
      passages: [
        {
          book: 'Ps',
          from: {chapter: 95, verse: 6},
          to: {chapter: 95, verse: 7},
          wholeChapters: false,
        },
        {
          book: 'Ps',
          from: {chapter: 100, verse: 1},
          to: {chapter: 100, verse: 5},
          wholeChapters: true,
        },
      ],
    },
  ]);
});

test('an unknown language is named in the error', () => {
  expect(() => createLinker('fr')).toThrow('"fr"');
});

test('the books have the chapters and verses of the King James', () => {
  const lengths = BOOKS.flatMap(({osis}) =>
    Array.from({length: 152}, (_, chapter) => versesInChapter(osis, chapter)),
  ).filter(Boolean);
  expect(lengths).toHaveLength(1189);
  expect(lengths.reduce((sum, length) => sum + length)).toBe(31102);
});
