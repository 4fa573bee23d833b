import fc from 'fast-check';
import { formatInteger } from '../labels.js';
import { MAX_MILEAGE } from '../limits.js';
import {
  calendarDateSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  pageQuerySchema,
  typedMileageSchema,
} from './fieldSchemas.js';

describe('required text', () => {
  const schema = createRequiredTextSchema(40, 'Enter a name');

  test('keeps any printable text, without its surrounding spaces', () => {
    const printableText = fc.string({ unit: 'grapheme', maxLength: 5 });

    const property = fc.property(printableText, (text) => {
      expect(schema.parse(` a${text}z\n`)).toBe(`a${text}z`);
    });

    fc.assert(property, { seed: 1 });
  });

  test.each([
    [undefined, 'Enter a name'],
    ['  ', 'Enter a name'],
    ['x'.repeat(41), 'Use 40 characters or fewer'],
    ['a\0b', 'Remove the unsupported character'],
    ['a\uD83D', 'Remove the unsupported character'],
  ])('rejects %j with the one message "%s"', (value, message) => {
    expect(schema.safeParse(value).error.issues).toMatchObject([{ message }]);
  });
});

test.each([
  [' ', null],
  [null, null],
  [undefined, undefined],
])('optional text parses %j as %j', (value, expectedValue) => {
  expect(createOptionalTextSchema(40).parse(value)).toBe(expectedValue);
});

describe('typedMileageSchema', () => {
  test.each([
    ['no separators', String],
    ['commas', formatInteger],
    ['spaces', (mileage) => ` ${formatInteger(mileage).replaceAll(',', ' ')} `],
  ])('parses every mileage typed with %s', (description, formatMileage) => {
    const property = fc.property(fc.nat(MAX_MILEAGE), (mileage) => {
      expect(typedMileageSchema.parse(formatMileage(mileage))).toBe(mileage);
    });

    fc.assert(property, { seed: 1, examples: [[0], [MAX_MILEAGE]] });
  });

  test.each(['', '-1', '2,000,001', '1204,5', '120.450', '1e5', '12 miles'])(
    'rejects %j and names the range',
    (text) => {
      expect(typedMileageSchema.safeParse(text).error.issues).toMatchObject([
        { message: 'Enter the mileage as a whole number from 0 to 2,000,000' },
      ]);
    },
  );
});

describe('calendarDateSchema', () => {
  test('accepts a leap day', () => {
    expect(calendarDateSchema.parse('2024-02-29')).toBe('2024-02-29');
  });

  test.each(['2025-02-29', '0000-01-01', '03/01/2026'])('rejects %s', (date) => {
    expect(calendarDateSchema.safeParse(date).success).toBe(false);
  });
});

describe('pageQuerySchema', () => {
  test.each([
    [undefined, 50],
    ['200', 200],
  ])('parses limit %j as %i', (limit, expectedLimit) => {
    expect(pageQuerySchema.parse({ limit }).limit).toBe(expectedLimit);
  });

  test.each(['0', '201', '1.5', 'all'])('rejects limit %j', (limit) => {
    expect(pageQuerySchema.safeParse({ limit }).success).toBe(false);
  });
});
