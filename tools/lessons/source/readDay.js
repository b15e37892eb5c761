import path from 'node:path';
import {readBlocks} from '../markdown/readBlocks.js';
import {calendarDate, checkDate} from './dates.js';
import {parseFields, requiredText} from './fields.js';
import {cleanText, readText} from './text.js';

const FRONT_MATTER = /^(\s*)---+[ \t]*(\n(?:.*\n)*?)[ \t]*---+[ \t]*(?=\n|$)/;
const DAY_FIELDS = {title: requiredText, date: calendarDate};

const lineEndsOf = text => text.replace(/[^\n]/g, '');

/** One day's file as {file, date, title, blocks}, checked against the date of its position. */
export function readDay({source, problems}, file, date) {
  const report = problems.in(file);
  const unread = {file, date, blocks: []};
  const raw = readText(path.join(source, file), report);
  if (raw === null) {
    return unread;
  }

  const text = cleanText(raw);
  const [frontMatter, blankLines, yaml] = FRONT_MATTER.exec(text) ?? [];
  if (!frontMatter) {
    report.error(
      'A day is UTF-8 text that starts with its title and date between two lines of "---".',
      1,
    );
    return unread;
  }

  // Both parts keep the line ends above them, so that messages give the file's own line numbers.
  const header = parseFields(lineEndsOf(blankLines) + yaml, DAY_FIELDS, report);
  checkDate(header, 'date', date, report);
  const body = lineEndsOf(frontMatter) + text.slice(frontMatter.length);
  const blocks = readBlocks(body, report.warn);
  if (body.trim() === '') {
    report.error('This day has no text.');
  }
  return {file, date, title: header.fields.title, blocks};
}
