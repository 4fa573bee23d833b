import { exportQuerySchema } from './exportSchemas.js';

test.each([
  ['2026-03-01', '2026-03-01'],
  ['2026-01-01', '2026-12-31'],
  ['2025-03-15', '2026-03-14'],
  ['2023-03-01', '2024-02-29'],
  ['2024-02-29', '2025-02-28'],
])('accepts the range %s to %s', (from, to) => {
  expect(exportQuerySchema.safeParse({ from, to }).success).toBe(true);
});

test.each([
  ['2026-01-01', '2027-01-01', 'Choose a range of 12 months or less'],
  ['2023-02-28', '2024-02-28', 'Choose a range of 12 months or less'],
  ['2024-02-29', '2025-03-01', 'Choose a range of 12 months or less'],
  ['2026-03-02', '2026-03-01', 'Choose an end date on or after the start date'],
  ['2026-02-01', '2026-02-30', 'Enter a real date as YYYY-MM-DD'],
  ['2026-02-01', undefined, 'Enter a real date as YYYY-MM-DD'],
])('rejects the range %s to %s', (from, to, message) => {
  expect(exportQuerySchema.safeParse({ from, to }).error.issues).toMatchObject([
    { path: ['to'], message },
  ]);
});
