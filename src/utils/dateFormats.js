import { format } from 'date-fns/format';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { parseISO } from 'date-fns/parseISO';

const MINUTE_MS = 60_000;

/** Returns "Jan 5", with the year when it is not the current one. isoText can omit the time. */
export function formatDate(isoText) {
  const date = parseISO(isoText);
  return format(date, isThisYear(date) ? 'MMM d' : 'MMM d, yyyy');
}

/** Returns "Today, 4:52 PM", "Yesterday, 4:52 PM" or "Jan 5, 4:52 PM" in the phone's time zone. */
export function formatDateTime(timestamp) {
  const time = format(timestamp, 'h:mm a');
  if (isToday(timestamp)) {
    return `Today, ${time}`;
  }
  if (isYesterday(timestamp)) {
    return `Yesterday, ${time}`;
  }
  return `${formatDate(timestamp)}, ${time}`;
}

/** Returns "just now", "5 minutes ago" or "3 days ago". */
export function formatAge(timestamp) {
  if (Date.now() - Date.parse(timestamp) < MINUTE_MS) {
    return 'just now';
  }
  return formatDistanceToNowStrict(timestamp, { addSuffix: true, roundingMethod: 'floor' });
}
