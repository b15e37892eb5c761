import {
  FRIDAY,
  isInQuarter,
  pickQuarter,
  positionInQuarter,
  shiftDate,
} from '../../logic/calendar.js';
import {quarterIdOf, weekIdOf} from '../../logic/lessonIds.js';

function lazily(compute) {
  let value;
  return () => (value ??= compute());
}

function openWeek(outline, quarter, encodedBody) {
  const body = lazily(() => JSON.parse(encodedBody));
  const {language} = quarter;
  const week = {
    ...outline,
    language,
    quarter,
    endDate: outline.days[FRIDAY].date,
    reference: refId => body().refs[refId],
  };
  week.days = outline.days.map(day =>
    Object.defineProperty({...day, language, week}, 'blocks', {
      get: () => body().days[day.weekday],
    }),
  );
  return week;
}

function openQuarter({outline: encodedOutline, ...summary}, language, bodies) {
  const outline = lazily(() => JSON.parse(encodedOutline));
  const quarter = {...summary, language};
  return Object.defineProperties(quarter, {
    credits: {get: () => outline().credits},
    weeks: {
      get: lazily(() =>
        outline().weeks.map(week => openWeek(week, quarter, bodies[week.id])),
      ),
    },
  });
}

function openEdition(language, {bible, chapters, quarters: summaries, weeks}) {
  const quarters = summaries.map(summary =>
    openQuarter(summary, language, weeks),
  );
  const decodedChapters = {};

  const edition = {
    language,
    bible,
    quarters,
    /** The quarter to show on a date; it may be over, or yet to begin. */
    quarterFor: date => pickQuarter(quarters, date),
    week: id =>
      quarters
        .find(quarter => quarter.id === quarterIdOf(id))
        ?.weeks.find(week => week.id === id),
    day: id => edition.week(weekIdOf(id))?.days.find(day => day.id === id),
    dayOn(date, quarter = edition.quarterFor(date)) {
      if (!isInQuarter(quarter, date)) {
        return undefined;
      }
      const {weekIndex, weekday} = positionInQuarter(quarter, date);
      return quarter.weeks[weekIndex - 1].days[weekday];
    },
    /** On a Saturday, the week that has just ended and that the class discusses. */
    classWeekOn(date) {
      const yesterday = edition.dayOn(shiftDate(date, -1));
      return yesterday?.weekday === FRIDAY ? yesterday.week : undefined;
    },
    verseText({book, chapter, verse}) {
      const key = `${book}.${chapter}`;
      decodedChapters[key] ??= JSON.parse(chapters[key]);
      return decodedChapters[key][verse];
    },
  };
  return edition;
}

/**
 * Opens the output of `npm run lessons`, and returns a function from a language to its edition.
 * Outlines, weeks and chapters are nested JSON strings, each decoded when it is first used.
 * A language that the build has no lessons in gets the first one that it has.
 */
export function openCatalog(lessons) {
  const editions = {};
  return wanted => {
    const language = wanted in lessons ? wanted : Object.keys(lessons)[0];
    return (editions[language] ??= openEdition(language, lessons[language]));
  };
}
