// The schemas in common/ omit this check, because the app runs them too, and Hermes rejects valid
// zone names on some OS versions.

// Intl also accepts offsets and abbreviations, which would put reports on the wrong day: "-05:00"
// and "EST" have no daylight saving time, and "AST" is Alaska, not the Atlantic zone.
const TIME_ZONE_NAME_PATTERN = /^(UTC|GMT|[A-Z].{3,})$/i;

export function isTimeZoneName(timeZone) {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return TIME_ZONE_NAME_PATTERN.test(timeZone);
  } catch {
    return false;
  }
}

/** A zod refinement for a request body that can have time_zone. */
export default function validateTimeZone({ time_zone }, context) {
  if (time_zone && !isTimeZoneName(time_zone)) {
    context.addIssue({
      code: 'custom',
      path: ['time_zone'],
      message: 'Choose a time zone such as America/Chicago',
    });
  }
}
