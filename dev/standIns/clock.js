import {addDays} from 'date-fns/addDays';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {parseISO} from 'date-fns/parseISO';

let daysAhead = 0;

/** The browser's clock, moved to the date set in the panel, if any. */
export const clock = {
  now: () => addDays(new Date(), daysAhead),
  setDate(date) {
    daysAhead = date ? differenceInCalendarDays(parseISO(date), new Date()) : 0;
  },
};
