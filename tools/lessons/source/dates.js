// One module each: loading the whole of date-fns would take longer than reading a quarter.
import {addDays} from 'date-fns/addDays';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {isExists} from 'date-fns/isExists';
import {lightFormat} from 'date-fns/lightFormat';
import {any, coerce, refine, string} from 'superstruct';

const DATE_FORMS = [
  /^(?<day>\d\d?)[/.-](?<month>\d\d?)[/.-](?<year>\d{4})$/,
  /^(?<year>\d{4})[/.-](?<month>\d\d?)[/.-](?<day>\d\d?)(?:[T ][\d:.]+Z?)?$/,
];

function parseDate(text) {
  const parts = DATE_FORMS.map(form => form.exec(text.trim())).find(Boolean);
  const {year, month, day} = parts?.groups ?? {};
  const numbers = [Number(year), Number(month) - 1, Number(day)];
  return isExists(...numbers) ? new Date(...numbers) : text;
}

/** A field that holds a date, written day first or year first. */
export const calendarDate = refine(
  coerce(any(), string(), parseDate),
  'date',
  value =>
    value instanceof Date ||
    `is ${JSON.stringify(value)}, which is not a date written as DD/MM/YYYY or YYYY-MM-DD`,
);

export const isoDate = date => lightFormat(date, 'yyyy-MM-dd');

/** A date for messages, in words, so that a month and day typed the wrong way round show. */
export const spellDate = date =>
  date.toLocaleDateString('en-GB', {dateStyle: 'full'});

export const daysAfter = (date, days) => date && addDays(date, days);

export const daysBetween = (start, end) => differenceInCalendarDays(end, start);

/** Reports a date field that differs from the date its position gives. Either may be unknown. */
export function checkDate({fields, getFieldLine}, name, expected, report) {
  const found = fields[name];
  if (found && expected && daysBetween(found, expected) !== 0) {
    report.error(
      `"${name}" is ${spellDate(found)}, but by its position it should be ${lightFormat(expected, 'dd/MM/yyyy')} (${spellDate(expected)}).`,
      getFieldLine(name),
    );
  }
}

const WEEKDAYS = {Friday: 5, Saturday: 6};

/** A date field's value if it falls on that weekday; otherwise it is reported. */
export function dateOn(weekday, {fields, getFieldLine}, name, report) {
  const found = fields[name];
  if (found && found.getDay() !== WEEKDAYS[weekday]) {
    report.error(
      `"${name}" is ${spellDate(found)}, which is not a ${weekday}.`,
      getFieldLine(name),
    );
    return undefined;
  }
  return found;
}
