import { isTimeZoneName } from './validateTimeZone.js';

test.each(['UTC', 'America/Indiana/Knox', 'Asia/Calcutta'])('accepts %s', (timeZone) => {
  expect(isTimeZoneName(timeZone)).toBe(true);
});

test.each(['EST', '-05:00', 'America/Springfield'])('rejects %s', (timeZone) => {
  expect(isTimeZoneName(timeZone)).toBe(false);
});
