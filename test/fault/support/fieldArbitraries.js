// fast-check arbitraries for one field of a request, which is `{ partName, path, validValue }`.

import fc from 'fast-check';

// These are only hashed, so any character is valid.
const HASHED_FIELD_PATTERN = /password|refresh_token/;
const ID_PATTERN = /^[\da-f]{8}-[\da-f-]{27}$/;
const DATE_PATTERN = /^\d{4}-\d\d-\d\d/;

const textWithNul = fc.tuple(fc.string(), fc.string()).map((texts) => texts.join('\0'));
const hugeNumber = fc.constantFrom(2 ** 31, -(2 ** 31) - 1, 2 ** 53, 1e308, -1e308);
const malformedId = fc.oneof(
  fc.uuid().map((id) => id.slice(1)),
  fc.uuid().map((id) => `g${id.slice(1)}`),
  fc.uuid().map((id) => `${id}'`),
);
const impossibleDate = fc.constantFrom('2025-02-29', '2026-04-31', '2026-13-01', '2026-01-00');
const extremeDate = fc.constantFrom('0000-01-01', '0001-01-01', '1582-10-10', '9999-12-31');

function encodeCursor(sortKey) {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

function createCursorArbitrary(sortValue) {
  return fc.oneof(fc.tuple(sortValue), fc.tuple(sortValue, fc.uuid())).map(encodeCursor);
}

function getJsonType(value) {
  return Array.isArray(value) ? 'array' : typeof value;
}

function createWrongTypeArbitrary({ partName, validValue }) {
  if (partName === 'query') {
    // A repeated parameter is parsed as an array.
    return fc.constant([validValue, validValue]);
  }
  const values = ['text', 7, true, [[]], { length: 1 }];
  return fc.constantFrom(
    ...values.filter((value) => getJsonType(value) !== getJsonType(validValue)),
  );
}

function createDateArbitrary(validValue, dateArbitrary) {
  return dateArbitrary.map((date) => validValue.replace(DATE_PATTERN, date));
}

/** Returns one arbitrary for each class of value that the API must reject in field. */
export function listInvalidArbitraries(field) {
  const { partName, path, validValue } = field;
  return [
    ['body', 'query'].includes(partName) && createWrongTypeArbitrary(field),
    !HASHED_FIELD_PATTERN.test(path) && textWithNul,
    typeof validValue === 'number' && hugeNumber,
    typeof validValue === 'string' && ID_PATTERN.test(validValue) && malformedId,
    DATE_PATTERN.test(validValue) && createDateArbitrary(validValue, impossibleDate),
    path === 'cursor' && fc.stringMatching(/^\w{1,30}$/),
    path === 'cursor' && createCursorArbitrary(fc.oneof(textWithNul, hugeNumber)),
  ].filter(Boolean);
}

/** Returns an arbitrary of unusual values of the field's type, which the API may accept. */
export function createUnusualArbitrary({ path, validValue }) {
  if (typeof validValue === 'number') {
    return fc.constantFrom(0, -1, 0.5, 2 ** 31 - 1, null);
  }
  if (typeof validValue !== 'string') {
    return fc.constantFrom(null, undefined, []);
  }
  if (path === 'cursor') {
    return createCursorArbitrary(extremeDate.map((date) => `${date}T00:00:00.000Z`));
  }
  if (ID_PATTERN.test(validValue)) {
    return fc.uuid();
  }
  if (DATE_PATTERN.test(validValue)) {
    return createDateArbitrary(validValue, extremeDate);
  }
  return fc.oneof(
    fc.string({ unit: 'binary', minLength: 1 }),
    fc.constantFrom("O'Brien; --", '\\u0000', '100%_\\', '$1', '__proto__'),
  );
}
