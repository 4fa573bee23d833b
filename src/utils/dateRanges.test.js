import { formatDateRange, getDateRangePresets, setDateRangeBound } from './dateRanges';

const JANUARY_RANGE = { from: '2020-01-10', to: '2020-01-20' };

test.each([
  ['lastMonth', '2024-03-31', { from: '2024-02-01', to: '2024-02-29' }],
  ['lastMonth', '2025-01-01', { from: '2024-12-01', to: '2024-12-31' }],
  ['lastThreeMonths', '2025-05-31', { from: '2025-02-28', to: '2025-05-31' }],
  ['lastSevenDays', '2025-01-03', { from: '2024-12-28', to: '2025-01-03' }],
])('the %s preset on %s is %j', (presetName, currentDate, expectedRange) => {
  expect(getDateRangePresets(currentDate)[presetName].range).toEqual(expectedRange);
});

test('setDateRangeBound keeps the other bound while the dates are in order', () => {
  expect(setDateRangeBound(JANUARY_RANGE, 'from', '2020-01-15')).toEqual({
    from: '2020-01-15',
    to: '2020-01-20',
  });
});

test.each([
  ['from', '2020-02-01'],
  ['to', '2020-01-01'],
])('setDateRangeBound moves the other bound when %s passes it', (boundName, date) => {
  expect(setDateRangeBound(JANUARY_RANGE, boundName, date)).toEqual({ from: date, to: date });
});

test.each([
  [{ from: '2020-02-01', to: '2020-02-29' }, 'Last month'],
  [{ from: '2020-01-10', to: '2020-01-10' }, 'Jan 10, 2020'],
  [JANUARY_RANGE, 'Jan 10, 2020 – Jan 20, 2020'],
])('formatDateRange formats %j as "%s"', (range, expectedText) => {
  expect(formatDateRange(range, '2020-03-15')).toBe(expectedText);
});
