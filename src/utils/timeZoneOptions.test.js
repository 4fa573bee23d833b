import { isTimeZoneName } from '../../server/validateTimeZone';
import { getTimeZoneOption, listTimeZoneOptions } from './timeZoneOptions';

describe('listTimeZoneOptions', () => {
  test.each([
    ['', 'America/New_York'],
    ['central', 'America/Chicago'],
    ['DALLAS', 'America/Chicago'],
    ['detroit', 'America/New_York'],
    ['America/Los_Angeles', 'America/Los_Angeles'],
    ['são paulo', 'America/Sao_Paulo'],
    ['Toronto, Canada', 'America/Toronto'],
  ])('starts the results for "%s" with %s', (search, expectedValue) => {
    expect(listTimeZoneOptions(search)[0].value).toBe(expectedValue);
  });

  test('returns no options for an unknown city', () => {
    expect(listTimeZoneOptions('xyzzy')).toEqual([]);
  });

  test('offers only zones that the server accepts', () => {
    const rejectedOptions = listTimeZoneOptions().filter(({ value }) => !isTimeZoneName(value));

    expect(rejectedOptions).toEqual([]);
  });
});

describe('getTimeZoneOption', () => {
  test('labels a zone with the listed zone that has the same rules', () => {
    expect(getTimeZoneOption('America/Detroit').label).toBe('Eastern Time (New York)');
  });

  test('labels an unlisted zone with its name', () => {
    expect(getTimeZoneOption('UTC').label).toBe('UTC');
  });
});
