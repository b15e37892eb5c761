import {readFileSync} from 'node:fs';
import {
  correctMisprints,
  ENGLISH_MISPRINTS,
  SPANISH_MISPRINTS,
} from '../../../tools/bibles/misprints.js';

test('a misprint is corrected only in its own verse', () => {
  const verses = [
    {key: 'JOH 6:37', text: 'no le hecho fuera.'},
    {key: 'JOH 6:38', text: 'habiéndole hecho bien'},
  ];
  expect(correctMisprints(verses, SPANISH_MISPRINTS)).toEqual([
    {key: 'JOH 6:37', text: 'no le echo fuera.'},
    verses[1],
  ]);
});

test.each([
  ['en', ENGLISH_MISPRINTS],
  ['es', SPANISH_MISPRINTS],
])('the committed %s Bible has every correction', (language, misprints) => {
  const bible = readFileSync(`content/bibles/${language}.txt`, 'utf8');
  const uncorrected = misprints.filter(({key, wrong, right}) => {
    const [verse] = bible.match(new RegExp(`^${key} .*`, 'm'));
    return verse.includes(wrong) || !verse.includes(right);
  });
  expect(uncorrected).toEqual([]);
});
