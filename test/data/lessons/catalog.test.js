import {openCatalog} from '../../../data/lessons/catalog.js';
import {editionOf} from '../../support/studyLessons.js';

const FIRST = {length: 12};
const SECOND = {id: '2027-Q2', startDate: '2027-03-20', length: 14};
const lessons = {en: editionOf(FIRST, SECOND), es: editionOf(FIRST)};

test.each([
  ['2026-12-25', undefined],
  ['2027-03-19', '2027-Q1-w12-d6'],
  ['2027-03-20', '2027-Q2-w01-d0'],
  ['2027-06-25', '2027-Q2-w14-d6'],
  ['2027-06-26', undefined],
])('%s is the day %s', (date, id) => {
  expect(openCatalog(lessons)('en').dayOn(date)?.id).toBe(id);
});

test('a language without the current quarter has its latest, and no day', () => {
  const spanish = openCatalog(lessons)('es');
  expect(spanish.quarterFor('2027-04-01').id).toBe('2027-Q1');
  expect(spanish.dayOn('2027-04-01')).toBeUndefined();
});

test.each([
  ['2026-12-26', undefined],
  ['2027-01-08', undefined],
  ['2027-01-09', '2027-Q1-w02'],
  ['2027-03-20', '2027-Q1-w12'],
  ['2027-06-26', '2027-Q2-w14'],
  ['2027-07-03', undefined],
])('on %s the class is on %s', (date, id) => {
  expect(openCatalog(lessons)('en').classWeekOn(date)?.id).toBe(id);
});

test("opening a day decodes only its quarter's outline and its week", () => {
  const parse = jest.spyOn(JSON, 'parse');
  const {blocks} = openCatalog(lessons)('en').dayOn('2027-01-07');
  const decoded = parse.mock.calls.map(([text]) => text);
  parse.mockRestore();
  expect(blocks).toHaveLength(4);
  expect(decoded).toEqual([
    lessons.en.quarters[0].outline,
    lessons.en.weeks['2027-Q1-w02'],
  ]);
});
