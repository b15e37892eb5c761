import {matchAnswers, matchNote, questionsOf} from './entries.js';
import {quarterIdOf, weekIndexOf} from './lessonIds.js';

/** The entries that belong to the week as it is bundled today, in reading order. */
function placeEntries(entries, week) {
  const answers = week.days.flatMap(day => {
    const matched = matchAnswers(entries, day);
    return questionsOf(day)
      .filter(block => matched[block.id])
      .map(block => ({entry: matched[block.id], week, block}));
  });
  const note = matchNote(entries, week);
  return note ? [...answers, {entry: note, week}] : answers;
}

/** One group for each lesson that the entries were written for; quarters may have shared these dates. */
function groupByLesson(entries, week) {
  const placed = week ? placeEntries(entries, week) : [];
  const groups = week
    ? [
        {
          week,
          quarterTitle: week.quarter.title,
          weekTitle: week.title,
          items: [...placed],
        },
      ]
    : [];
  const leftOver = entries
    .filter(entry => !placed.some(item => item.entry === entry))
    .sort((a, b) => ((a.date ?? 'last') < (b.date ?? 'last') ? -1 : 1));

  for (const entry of leftOver) {
    const {quarterTitle, weekTitle} = entry;
    const group = groups.find(
      other =>
        other.quarterTitle === quarterTitle && other.weekTitle === weekTitle,
    );
    if (group) {
      group.items.push({entry});
    } else {
      groups.push({quarterTitle, weekTitle, items: [{entry}]});
    }
  }
  return groups.filter(group => group.items.length > 0);
}

/**
 * The rows of My Answers for one week's entries: a 'week' heading and then its 'entry' rows.
 * A heading names its quarter unless that is `currentQuarter`. Where the lesson is gone, a row
 * has no `week`.
 */
export const writtenRows = (weekId, entries, bundledWeek, currentQuarter) =>
  groupByLesson(entries, bundledWeek).flatMap(
    ({week, quarterTitle, weekTitle, items}) => [
      {
        type: 'week',
        key: `${weekId} ${quarterTitle} ${weekTitle}`,
        week,
        index: weekIndexOf(weekId),
        title: weekTitle,
        quarter:
          week?.quarter === currentQuarter
            ? null
            : `${quarterTitle} · ${quarterIdOf(weekId).slice(0, 4)}`,
      },
      ...items.map(item => ({type: 'entry', key: item.entry.id, ...item})),
    ],
  );
