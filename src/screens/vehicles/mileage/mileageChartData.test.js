import { MAX_MILEAGE } from '@rigwalk/common';
import fc from 'fast-check';
import { calculateAxis, describeChartEntries, selectChartEntries } from './mileageChartData';

function selectMileages(mileages) {
  const history = mileages.map((mileage) => ({ mileage }));
  return selectChartEntries(history).map((entry) => entry.mileage);
}

describe('selectChartEntries', () => {
  test('returns the oldest entry first', () => {
    expect(selectMileages([300, 200, 100])).toEqual([100, 200, 300]);
  });

  test('omits an entry whose mileage is unknown', () => {
    expect(selectMileages([300, 0])).toEqual([300]);
  });

  test('keeps the latest 30 entries', () => {
    const latestMileages = Array(30).fill(200);

    expect(selectMileages([...latestMileages, 100])).toEqual(latestMileages);
  });
});

describe('calculateAxis', () => {
  test('starts at a round number below the lowest mileage', () => {
    expect(calculateAxis([120050, 120450])).toEqual({
      minValue: 120000,
      stepValue: 200,
      stepCount: 3,
    });
  });

  test('has one step when all mileages are equal', () => {
    expect(calculateAxis([500, 500])).toEqual({ minValue: 500, stepValue: 1, stepCount: 1 });
  });

  test('contains every mileage', () => {
    const mileagesArbitrary = fc.array(fc.integer({ min: 1, max: MAX_MILEAGE }), { minLength: 2 });

    fc.assert(
      fc.property(mileagesArbitrary, (mileages) => {
        const { minValue, stepValue, stepCount } = calculateAxis(mileages);

        expect(minValue).toBeLessThanOrEqual(Math.min(...mileages));
        expect(minValue + stepValue * stepCount).toBeGreaterThanOrEqual(Math.max(...mileages));
      }),
      { seed: 1 },
    );
  });
});

describe('describeChartEntries', () => {
  test('states the first and last mileage with their dates', () => {
    const entries = [
      { mileage: 120000, recorded_at: '2020-03-01T12:00:00' },
      { mileage: 120450, recorded_at: '2020-03-09T12:00:00' },
    ];

    expect(describeChartEntries(entries)).toBe(
      'From 120,000 on Mar 1, 2020 to 120,450 miles on Mar 9, 2020',
    );
  });
});
