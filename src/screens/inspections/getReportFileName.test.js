import getReportFileName from './getReportFileName';

const inspection = {
  unit_number: '104',
  vehicle_type: 'tractor',
  type: 'pre_trip',
  submitted_at: new Date(2027, 0, 5, 6, 52).toISOString(),
};

test('names the vehicle, the inspection type and the local signing time', () => {
  expect(getReportFileName(inspection)).toBe('Unit-104_Pre-trip_2027-01-05_0652.pdf');
});

test('replaces the path and URI characters of unit_number', () => {
  expect(getReportFileName({ ...inspection, unit_number: '#12/B' })).toMatch(/^Unit-12-B_/);
});
