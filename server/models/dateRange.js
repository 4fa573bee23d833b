// Calendar dates (YYYY-MM-DD) in an organization's time zone. The conversion uses Intl, which also
// validates time_zone: PostgreSQL lacks some of its zone names and reads others as abbreviations.

import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

/**
 * Converts the inclusive dates from and to into Date bounds for
 * `submitted_at >= startTime AND submitted_at < endTime`. An omitted date gives an undefined bound.
 */
export function getSubmittedAtBounds({ from, to, timeZone }) {
  const parseDate = (date) => parseISO(date, { in: tz(timeZone) });
  return {
    startTime: from && new Date(parseDate(from)),
    endTime: to && new Date(startOfDay(addDays(parseDate(to), 1))),
  };
}

/** Returns today's date in timeZone, and the time at which it began. */
export function getCurrentDay(timeZone) {
  const date = formatISO(Date.now(), { representation: 'date', in: tz(timeZone) });
  const { startTime } = getSubmittedAtBounds({ from: date, timeZone });
  return { date, startTime };
}
