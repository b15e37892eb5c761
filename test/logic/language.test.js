import en from '../../logic/language/en.json';
import es from '../../logic/language/es.json';
import {pickLanguage} from '../../logic/language/languages.js';
import {phrasebookFor} from '../../logic/language/phrasebook.js';
import pt from '../../logic/language/pt.json';

/** Each phrase's key, with the values that it takes. */
const outline = (phrases, path = '') =>
  Object.entries(phrases).flatMap(([key, value]) =>
    typeof value === 'string'
      ? `${path}${key} ${value.match(/%\{\w+\}/g)?.sort()} ${value === ''}`
      : outline(value ?? {}, `${path}${key}.`),
  );

test('every phrase exists in all three languages, with the same values', () => {
  expect(outline(es)).toEqual(outline(en));
  expect(outline(pt)).toEqual(outline(en));
});

test.each([
  [['pt-BR'], 'pt'],
  [['es-419', 'en-US'], 'es'],
  [['fr-FR', 'pt-PT', 'en'], 'pt'],
  [['est', 'de'], 'en'],
  [[], 'en'],
])('a device that prefers %j gets %s', (tags, language) => {
  expect(pickLanguage(tags)).toBe(language);
});

test.each([
  ['en', 'Thursday · January 7', 'Jan 2 – 8', 'Dec 26 – Jan 1'],
  ['es', 'Jueves · 7 de enero', '2 – 8 ene', '26 dic – 1 ene'],
  ['pt', 'Quinta · 7 de janeiro', '2 – 8 jan', '26 dez – 1 jan'],
])('dates in %s', (language, ...expected) => {
  const {dateLabel, dateRange} = phrasebookFor(language);
  expect([
    dateLabel('2027-01-07', 'full'),
    dateRange('2027-01-02', '2027-01-08'),
    dateRange('2026-12-26', '2027-01-01'),
  ]).toEqual(expected);
});
