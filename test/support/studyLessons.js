import {createHash} from 'node:crypto';
import {shiftDate} from '../../logic/calendar.js';
import {makeDayId, makeWeekId} from '../../logic/lessonIds.js';

/** A block as the lesson build writes it. A text that ends in "?" is a question. */
export const blockOf = text => ({
  id: createHash('sha1').update(text).digest('hex').slice(0, 8),
  type: text.endsWith('?') ? 'question' : 'paragraph',
  text,
});

export const DAY_TEXTS = [
  'Rest was a gift before it was a command. The gift came first.',
  'What changes when you see the Sabbath as made for you?',
  'He stood in the field with them, and the grain was ripe.',
  'For the family: what would you do on a day of rest?',
];

function quarterOf({
  id = '2027-Q1',
  title = 'Mark',
  startDate = '2026-12-26',
  length = 13,
  weekTitle = 'A New Authority',
  texts = DAY_TEXTS,
}) {
  const weeks = Array.from({length}, (_, i) => ({
    id: makeWeekId(id, i + 1),
    index: i + 1,
    title: weekTitle,
    startDate: shiftDate(startDate, i * 7),
    days: Array.from({length: 7}, (__, weekday) => ({
      id: makeDayId(makeWeekId(id, i + 1), weekday),
      date: shiftDate(startDate, i * 7 + weekday),
      weekday,
      title: `Day ${weekday}`,
    })),
  }));
  const body = JSON.stringify({
    days: Array(7).fill(texts.map(blockOf)),
    refs: {},
  });
  const outline = JSON.stringify({credits: [], weeks});
  return {
    summary: {
      id,
      title,
      startDate,
      endDate: shiftDate(startDate, length * 7 - 1),
      outline,
    },
    bodies: weeks.map(week => [week.id, body]),
  };
}

/** One language's built lessons, with a quarter for each set of options. Every day has the same `texts`. */
export function editionOf(...options) {
  const quarters = options.map(quarterOf);
  return {
    bible: {name: 'Test Bible'},
    quarters: quarters.map(quarter => quarter.summary),
    weeks: Object.fromEntries(quarters.flatMap(quarter => quarter.bodies)),
    chapters: {},
  };
}
