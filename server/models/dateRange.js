// Calendar dates (YYYY-MM-DD) in an organization's time zone. The conversion uses Intl, which also
// validates time_zone: PostgreSQL lacks some of its zone names and reads others as abbreviations.

import { tz, tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';

/**
 * Returns the first instant in timeZone of the date that begins at utcMidnightMs in UTC. When the
 * offset changes at midnight, the result of date-fns's startOfDay depends on the server's own zone.
 */
function getDayStartTime(utcMidnightMs, timeZone) {
  const getOffsetMs = (timeMs) =>
    Math.round(tzOffset(timeZone, new Date(timeMs)) * millisecondsInMinute);
  const hasDateBegun = (timeMs) => timeMs + getOffsetMs(timeMs) >= utcMidnightMs;

  const candidateTimesMs = [
    utcMidnightMs - getOffsetMs(utcMidnightMs - millisecondsInDay),
    utcMidnightMs - getOffsetMs(utcMidnightMs + millisecondsInDay),
  ];
  return new Date(Math.min(...candidateTimesMs.filter(hasDateBegun)));
}

/**
 * Converts the inclusive dates from and to into Date bounds for
 * `submitted_at >= startTime AND submitted_at < endTime`. An omitted date gives an undefined bound.
 */
export function getSubmittedAtBounds({ from, to, timeZone }) {
  return {
    startTime: from && getDayStartTime(Date.parse(from), timeZone),
    endTime: to && getDayStartTime(Date.parse(to) + millisecondsInDay, timeZone),
  };
}

/** Returns today's date in timeZone, and the time at which it began. */
export function getCurrentDay(timeZone) {
  const date = formatISO(Date.now(), { representation: 'date', in: tz(timeZone) });
  const { startTime } = getSubmittedAtBounds({ from: date, timeZone });
  return { date, startTime };
}
