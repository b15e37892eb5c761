import {numberedName} from '../lessons/source/fileNames.js';

function unpackWeek(language, quarter, week, packed) {
  const {days, refs} = JSON.parse(packed);
  const quarterFolder = quarter.id.replace('Q', '0');
  const place = `${language}/${quarterFolder}/${numberedName(week.index)}`;
  return {
    place,
    videoListPath: week.videoListPath,
    days: week.days.map(({id, title, weekday}) => ({
      place: `${place}/${numberedName(weekday + 1)}`,
      language,
      id,
      title,
      blocks: days[weekday],
      refs,
    })),
  };
}

/**
 * Every week of the built lessons, in every language, with its days and their text. A `place` says
 * where the source keeps a week or a day: `en/2027-01/02`, `en/2027-01/02/06`.
 */
export const listWeeks = lessons =>
  Object.entries(lessons).flatMap(([language, {quarters, weeks}]) =>
    quarters.flatMap(quarter =>
      JSON.parse(quarter.outline).weeks.map(week =>
        unpackWeek(language, quarter, week, weeks[week.id]),
      ),
    ),
  );
