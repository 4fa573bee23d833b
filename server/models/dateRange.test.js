import { getCurrentDay, getSubmittedAtBounds } from './dateRange.js';

describe('getSubmittedAtBounds', () => {
  test.each([
    ['UTC', '2026-01-31', '2026-01-31T00:00Z', '2026-02-01T00:00Z'],
    ['Asia/Kolkata', '2026-01-31', '2026-01-30T18:30Z', '2026-01-31T18:30Z'],
    // Days of 23 and 25 hours.
    ['America/Los_Angeles', '2026-03-08', '2026-03-08T08:00Z', '2026-03-09T07:00Z'],
    ['America/Los_Angeles', '2026-11-01', '2026-11-01T07:00Z', '2026-11-02T08:00Z'],
    // A day that has no midnight, and a day that has two.
    ['America/Havana', '2025-03-09', '2025-03-09T05:00Z', '2025-03-10T04:00Z'],
    ['America/Havana', '2025-11-02', '2025-11-02T04:00Z', '2025-11-03T05:00Z'],
  ])('in %s, %s lasts from %s to %s', (timeZone, date, expectedStart, expectedEnd) => {
    expect(getSubmittedAtBounds({ from: date, to: date, timeZone })).toEqual({
      startTime: new Date(expectedStart),
      endTime: new Date(expectedEnd),
    });
  });

  test('returns no bounds for omitted dates', () => {
    expect(getSubmittedAtBounds({ timeZone: 'UTC' })).toEqual({});
  });
});

describe('getCurrentDay', () => {
  afterEach(() => jest.useRealTimers());

  test('returns the local date when it differs from the UTC date', () => {
    jest.useFakeTimers({ now: new Date('2026-02-01T07:30Z') });

    expect(getCurrentDay('America/Los_Angeles')).toEqual({
      date: '2026-01-31',
      startTime: new Date('2026-01-31T08:00Z'),
    });
  });
});
