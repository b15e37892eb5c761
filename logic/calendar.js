import {addDays} from 'date-fns/addDays';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';

// A date here is an ISO string such as "2027-01-07": a calendar day, with no time or zone.

const DAYS_IN_WEEK = 7;
export const FRIDAY = 6;

/** The calendar day of a moment, in the device's zone. */
export const dateOf = moment => formatISO(moment, {representation: 'date'});

export const shiftDate = (date, days) => dateOf(addDays(parseISO(date), days));

export const isInQuarter = (quarter, date) =>
  quarter.startDate <= date && date <= quarter.endDate;

/** Where a date falls in a quarter: its week from 1, and its weekday from 0 for Saturday. */
export function positionInQuarter(quarter, date) {
  const days = differenceInCalendarDays(
    parseISO(date),
    parseISO(quarter.startDate),
  );
  return {
    weekIndex: Math.floor(days / DAYS_IN_WEEK) + 1,
    weekday: days % DAYS_IN_WEEK,
  };
}

/** Of quarters in date order, the last one that has begun, else the first to come. */
export const pickQuarter = (quarters, date) =>
  quarters.findLast(quarter => quarter.startDate <= date) ?? quarters[0];
