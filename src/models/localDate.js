import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Converts a Date or epoch milliseconds to the calendar date in the device's time zone, as YYYY-MM-DD. */
export const toLocalDate = (instant) => format(instant, 'yyyy-MM-dd');

/** Converts YYYY-MM-DD to local midnight. `new Date(text)` would give UTC midnight, a day early in the Americas. */
export const parseLocalDate = (localDate) => parseISO(localDate);

export const formatLongDate = (localDate) => format(parseLocalDate(localDate), 'MMM d, yyyy');

export const getYear = (localDate) => localDate.slice(0, 4);

/** "Today", "Apr 10" within the year of `today`, otherwise "Apr 10, 2026". */
export function formatShortDate(localDate, today) {
  if (localDate === today) return 'Today';
  return getYear(localDate) === getYear(today) ? format(parseLocalDate(localDate), 'MMM d') : formatLongDate(localDate);
}
