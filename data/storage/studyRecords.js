import {
  array,
  enums,
  integer,
  literal,
  record,
  refine,
  string,
  type,
  union,
} from 'superstruct';
import {HIGHLIGHT_COLORS} from '../../logic/highlights/paint.js';
import {LANGUAGE_CODES} from '../../logic/language/languages.js';
import {weekIdOf} from '../../logic/lessonIds.js';
import {DAMAGED} from './recordStore.js';

// What a reader has written and marked, as docs/storage.md describes it.

const ENTRY_KINDS = ['answer', 'note'];
const KINDS = [...ENTRY_KINDS, 'highlights'];

const entryFields = {
  id: string(),
  language: enums(LANGUAGE_CODES),
  weekId: string(),
  quarterTitle: string(),
  weekTitle: string(),
  text: string(),
  updatedAt: string(),
};

const Entry = union([
  type({
    ...entryFields,
    kind: literal('answer'),
    dayId: string(),
    date: refine(string(), 'date', date => !Number.isNaN(Date.parse(date))),
    blockId: string(),
    question: string(),
    questionIds: array(string()),
  }),
  type({...entryFields, kind: literal('note')}),
]);

const Markings = refine(
  type({
    highlights: array(
      type({
        id: string(),
        blockId: string(),
        dayId: string(),
        start: integer(),
        end: integer(),
        color: enums(HIGHLIGHT_COLORS),
      }),
    ),
    paragraphs: record(string(), string()),
  }),
  'markings',
  ({highlights, paragraphs}) =>
    highlights.length > 0 &&
    highlights.every(({blockId}) => blockId in paragraphs),
);

export const entryKey = ({kind, language, dayId, weekId, id}) =>
  `${kind}/${language}/${dayId ?? weekId}/${id}`;

export const markingsKey = day => `highlights/${day.language}/${day.id}`;

export const isStudyKey = key => KINDS.includes(key.split('/')[0]);

const keysUnder = (records, kinds, path) =>
  records.keys(...kinds.map(kind => `${kind}/${path}`));

/** A week's entries, and its markings by day id. */
export async function readWeek(records, {language, id}) {
  const path = `${language}/${id}`;
  const [entries, days] = await Promise.all([
    records.readAll(keysUnder(records, ENTRY_KINDS, path), Entry),
    records.readAll(keysUnder(records, ['highlights'], path), Markings),
  ]);
  return {
    entries,
    markings: Object.fromEntries(
      days.map(day => [day.highlights[0].dayId, day]),
    ),
  };
}

/** The ids of the weeks that have entries in a language, latest first. Reads no record. */
export function listWrittenWeeks(records, language) {
  const ids = keysUnder(records, ENTRY_KINDS, `${language}/`).map(key =>
    weekIdOf(key.split('/')[2]),
  );
  return [...new Set(ids)].sort().reverse();
}

async function countLanguage(records, language) {
  const keysOf = kind => keysUnder(records, [kind], `${language}/`);
  const days = await records.readAll(keysOf('highlights'), Markings);
  const counts = Object.entries({
    answers: keysOf('answer').length,
    highlights: days.reduce((sum, day) => sum + day.highlights.length, 0),
    notes: keysOf('note').length,
  });
  return {language, counts: counts.filter(([, count]) => count > 0)};
}

/** For each language that has any study, `{language, counts}` with `[kind, count]` pairs. */
export async function countStudy(records) {
  const tally = await Promise.all(
    LANGUAGE_CODES.map(language => countLanguage(records, language)),
  );
  return tally.filter(({counts}) => counts.length > 0);
}

/** Removes every entry and highlight, with any damaged ones that were set aside. */
export const removeStudy = records =>
  records.remove(
    keysUnder(records, [...KINDS, ...KINDS.map(kind => DAMAGED + kind)], ''),
  );
