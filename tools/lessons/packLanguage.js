import {createHash} from 'node:crypto';
import {LANGUAGES} from '../../logic/language/languages.js';
import {makeDayId, makeWeekId} from '../../logic/lessonIds.js';
import {isoDate} from './source/dates.js';

const ID_LENGTH = 8;

/**
 * JSON nested as a string, so that the app decodes only what it shows. It is ASCII because Hermes
 * stores any other string at two bytes a character.
 */
const nestedJson = value =>
  JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    unit => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

// Saved answers and highlights point at these ids, so changing this hash would orphan them.
const hashBlock = ({type, text}) =>
  createHash('sha256')
    .update(`${type}\n${text}`)
    .digest()
    .readUIntBE(0, 5)
    .toString(36)
    .padStart(ID_LENGTH, '0');

function packBlocks(blocks) {
  const seen = new Map();
  return blocks.map(block => {
    const {type, text, caption, memory, marker, depth, column, header} = block;
    const hash = hashBlock(block);
    const repeat = (seen.get(hash) ?? 0) + 1;
    seen.set(hash, repeat);
    // JSON leaves out whatever is undefined.
    return {
      id: repeat > 1 ? `${hash}-${repeat}` : hash,
      type,
      text,
      caption,
      memory,
      marker,
      depth,
      column,
      header,
      refs: block.refs.length > 0 ? block.refs : undefined,
      marks: block.marks.length > 0 ? block.marks : undefined,
    };
  });
}

function packWeek({days}, refs) {
  const cited = days
    .flatMap(day => day.blocks)
    .flatMap(block => block.refs)
    .map(({refId}) => [refId, refs[refId]]);
  return nestedJson({
    days: days.map(day => packBlocks(day.blocks)),
    refs: Object.fromEntries(cited),
  });
}

function outlineDay({title, date}, id, weekday, recordings) {
  // Another quarter on the same dates has the same ids, and must not get this one's audio.
  const recording = recordings[id]?.title === title ? recordings[id] : null;
  return {
    id,
    date: isoDate(date),
    weekday,
    title,
    audioPath: recording?.path ?? null,
    audioDurationSec: recording?.durationSec ?? null,
  };
}

function packQuarter(quarter, language, recordings) {
  const {id, title, description, credits, start, end} = quarter;
  const weeks = quarter.weeks.map(week => {
    const weekId = makeWeekId(id, week.index);
    return {
      id: weekId,
      index: week.index,
      title: week.title,
      startDate: isoDate(week.start),
      videoListPath: `videos/${language}/${weekId}.json`,
      days: week.days.map((day, weekday) =>
        outlineDay(day, makeDayId(weekId, weekday), weekday, recordings),
      ),
    };
  });
  const humanDate =
    quarter.humanDate ||
    new Intl.DateTimeFormat(LANGUAGES[language].locale, {
      dateStyle: 'long',
    }).formatRange(start, end);
  return {
    id,
    title,
    humanDate,
    startDate: isoDate(start),
    endDate: isoDate(end),
    outline: nestedJson({description, credits, weeks}),
  };
}

/** One language's entry in lessons.json. docs/lessons.md gives its shape. */
export function packLanguage(
  {language, quarters, bible, citations},
  recordings = {},
) {
  return {
    bible: bible.info,
    quarters: quarters.map(each => packQuarter(each, language, recordings)),
    weeks: Object.fromEntries(
      quarters.flatMap(({id, weeks}) =>
        weeks.map(week => [
          makeWeekId(id, week.index),
          packWeek(week, citations.refs),
        ]),
      ),
    ),
    chapters: Object.fromEntries(
      Object.entries(citations.chapters).map(([key, verses]) => [
        key,
        nestedJson(verses),
      ]),
    ),
  };
}
