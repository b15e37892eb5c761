import path from 'node:path';
import {array, coerce, defaulted, literal, object} from 'superstruct';
import {
  calendarDate,
  checkDate,
  dateOn,
  daysAfter,
  daysBetween,
  spellDate,
} from './dates.js';
import {optionalText, readFields, requiredText} from './fields.js';
import {QUARTER_FOLDER, WEEK_FOLDER, numberedName} from './fileNames.js';
import {readDay} from './readDay.js';
import {foldersIn} from './scanSource.js';

const WEEK_FIELDS = {
  title: requiredText,
  start_date: calendarDate,
  end_date: calendarDate,
};
const credits = array(object({name: requiredText, value: optionalText}));
const QUARTER_FIELDS = {
  ...WEEK_FIELDS,
  description: optionalText,
  human_date: optionalText,
  credits: defaulted(
    coerce(credits, literal(''), () => []),
    [],
  ),
};
// Past this, a mistyped year would be reported as dozens of missing weeks.
const MOST_WEEKS = 20;

function readWeek(context, folder, expectedStart) {
  const file = `${folder}/info.yml`;
  const report = context.problems.in(file);
  const info = readFields(path.join(context.source, file), WEEK_FIELDS, report);
  checkDate(info, 'start_date', expectedStart, report);
  // Where the quarter's start is unusable, the days are still checked against their week's.
  const start = expectedStart ?? dateOn('Saturday', info, 'start_date', report);
  checkDate(info, 'end_date', daysAfter(start, 6), report);
  const days = Array.from({length: 7}, (_, weekday) =>
    readDay(
      context,
      `${folder}/${numberedName(weekday + 1)}.md`,
      daysAfter(start, weekday),
    ),
  );
  return {title: info.fields.title, start, days};
}

function countWeeks(start, end, info, report) {
  if (!start || !end) {
    return undefined;
  }
  const weeks = (daysBetween(start, end) + 1) / 7;
  if (weeks < 1 || weeks > MOST_WEEKS) {
    report.error(
      `"end_date" is ${spellDate(end)}, but a quarter ends 1 to ${MOST_WEEKS} weeks after its start, ${spellDate(start)}.`,
      info.getFieldLine('end_date'),
    );
    return undefined;
  }
  return weeks;
}

function readWeeks(context, folder, start, length) {
  const present = foldersIn(folder, context.files)
    .filter(name => WEEK_FOLDER.test(name))
    .map(Number);
  const weeks = [];
  for (let index = 1; index <= Math.max(length ?? 1, ...present); index++) {
    const weekFolder = `${folder}/${numberedName(index)}`;
    const report = context.problems.in(weekFolder);
    const isPastEnd = index > length;
    if (present.includes(index)) {
      if (isPastEnd) {
        report.error(`This week comes after "end_date" in ${folder}/info.yml.`);
      }
      const weekStart = daysAfter(start, (index - 1) * 7);
      weeks.push({index, ...readWeek(context, weekFolder, weekStart)});
    } else if (!isPastEnd) {
      report.error(
        `Week ${index} is missing, though the dates in ${folder}/info.yml include it.`,
      );
    }
  }
  return weeks;
}

function readQuarter(context, name) {
  const folder = `${context.language}/${name}`;
  const file = `${folder}/info.yml`;
  const report = context.problems.in(file);
  const info = readFields(
    path.join(context.source, file),
    QUARTER_FIELDS,
    report,
  );
  const start = dateOn('Saturday', info, 'start_date', report);
  const end = dateOn('Friday', info, 'end_date', report);
  const length = countWeeks(start, end, info, report);
  return {
    id: name.replace(QUARTER_FOLDER, '$1-Q$2'),
    file,
    title: info.fields.title,
    description: info.fields.description,
    humanDate: info.fields.human_date,
    credits: info.fields.credits,
    start,
    end,
    weeks: readWeeks(context, folder, start, length),
  };
}

// The app picks a quarter by date and sorts by id, so the two orders must agree.
function checkOrder(quarters, problems) {
  quarters.slice(1).forEach(({file, start}, index) => {
    const earlier = quarters[index];
    if (start <= earlier.end) {
      problems
        .in(file)
        .error(
          `This quarter starts on ${spellDate(start)}, before the one in ${earlier.file} has ended.`,
        );
    }
  });
}

/**
 * A language's quarters, oldest first. `context` is {source, language, files, problems}.
 * What it returns is whole only if it reported no error.
 */
export function readQuarters(context) {
  const {language, files, problems} = context;
  const quarters = foldersIn(language, files).flatMap(name => {
    if (QUARTER_FOLDER.test(name)) {
      return readQuarter(context, name);
    }
    problems
      .in(`${language}/${name}`)
      .warn('Left out: a quarter’s folder is named YYYY-0Q, such as 2027-01.');
    return [];
  });
  checkOrder(quarters, problems);
  return quarters;
}
