import getOdometerWarning from './getOdometerWarning';

test.each([
  ['199,104', 'Mileage is lower than last time'],
  ['202106', 'Mileage is much higher than last time'],
  ['1999105', 'Mileage is much higher than last time'],
])('warns about %s when the known mileage is 199,105', (odometerText, expectedTitle) => {
  expect(getOdometerWarning(odometerText, 199105).title).toBe(expectedTitle);
});

test.each(['199105', '202,105', '', 'abc'])(
  'does not warn about %j when the known mileage is 199,105',
  (odometerText) => {
    expect(getOdometerWarning(odometerText, 199105)).toBeNull();
  },
);

test('does not warn about a high reading when the mileage is unknown', () => {
  expect(getOdometerWarning('450000', 0)).toBeNull();
});
