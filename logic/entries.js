import {isSameWording} from './wording.js';

// An entry is something that a reader wrote: an answer to a question, or a week's notes for class.

export const ENTRY_LIMIT = 5000;
export const COUNTER_FROM = 4500;

export const isBlank = text => text.trim() === '';

export const questionsOf = day =>
  day.blocks.filter(block => block.type === 'question');

const describeWeek = week => ({
  language: week.language,
  weekId: week.id,
  quarterTitle: week.quarter.title,
  weekTitle: week.title,
});

/** What a week's notes remember of their lesson, so that they stay readable without it. */
export const describeNote = week => ({kind: 'note', ...describeWeek(week)});

/** What an answer remembers of its question, to find it again or to stay readable without it. */
export const describeAnswer = (day, block) => ({
  kind: 'answer',
  ...describeWeek(day.week),
  dayId: day.id,
  date: day.date,
  blockId: block.id,
  question: block.text,
  questionIds: questionsOf(day).map(question => question.id),
});

const newestFirst = entries =>
  [...entries].sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1));

const withoutNumber = question => question.replace(/^\d+[.)]\s+/, '');

/** Whether `block` is new since the answer was written, and is its question, corrected. */
const isCorrection = (answer, block) =>
  !answer.questionIds.includes(block.id) &&
  isSameWording(withoutNumber(answer.question), withoutNumber(block.text));

/**
 * A day's answers by the id of their question as it reads today. An answer whose question is gone
 * or reworded, or that was written for another lesson on the same date, is left out.
 */
export function matchAnswers(entries, day) {
  const {week} = day;
  const unplaced = new Set(
    newestFirst(entries).filter(
      entry =>
        entry.dayId === day.id &&
        (isSameWording(entry.quarterTitle, week.quarter.title) ||
          isSameWording(entry.weekTitle, week.title)),
    ),
  );
  const matched = {};
  for (const fits of [
    (answer, block) => answer.blockId === block.id,
    isCorrection,
  ]) {
    for (const answer of unplaced) {
      const open = questionsOf(day).filter(
        block => !matched[block.id] && fits(answer, block),
      );
      if (open.length === 1) {
        matched[open[0].id] = answer;
        unplaced.delete(answer);
      }
    }
  }
  return matched;
}

/** The notes written for this week's lesson, and not for another on the same dates. */
export const matchNote = (entries, week) =>
  newestFirst(entries).find(
    entry =>
      entry.kind === 'note' && isSameWording(entry.weekTitle, week.title),
  );
