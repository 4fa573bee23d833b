// A date range is `{ from, to }`: two inclusive calendar dates as YYYY-MM-DD.

import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';
import { formatDate } from './dateFormats';

export function formatCalendarDate(date) {
  return formatISO(date, { representation: 'date' });
}

function createPreset(label, startDate, endDate) {
  return { label, range: { from: formatCalendarDate(startDate), to: formatCalendarDate(endDate) } };
}

/** Returns `{ label, range }` by preset name. currentDate is a calendar date. */
export function getDateRangePresets(currentDate) {
  const today = parseISO(currentDate);
  const previousMonth = subMonths(today, 1);

  return {
    today: createPreset('Today', today, today),
    lastSevenDays: createPreset('Last 7 days', subDays(today, 6), today),
    lastMonth: createPreset('Last month', startOfMonth(previousMonth), endOfMonth(previousMonth)),
    // The retention period of 49 CFR 396.11, so it ends today instead of with the last full month.
    lastThreeMonths: createPreset('Last 3 months', subMonths(today, 3), today),
  };
}

export function findDateRangePreset({ from, to }, currentDate) {
  return Object.values(getDateRangePresets(currentDate)).find(
    ({ range }) => range.from === from && range.to === to,
  );
}

/** Sets boundName ("from" or "to") to date. The other bound moves too when date passes it. */
export function setDateRangeBound(range, boundName, date) {
  const changedRange = { ...range, [boundName]: date };
  return changedRange.from <= changedRange.to ? changedRange : { from: date, to: date };
}

/** Returns a preset's label, "Jan 5" or "Jan 5 – Jan 9". */
export function formatDateRange(range, currentDate) {
  const preset = findDateRangePreset(range, currentDate);
  if (preset) {
    return preset.label;
  }
  if (range.from === range.to) {
    return formatDate(range.from);
  }
  return `${formatDate(range.from)} – ${formatDate(range.to)}`;
}
