// Field schemas that several requests share. Forms display these messages unchanged.

import * as z from 'zod';
import { formatInteger } from '../labels.js';
import {
  DEFAULT_PAGE_SIZE,
  MAX_CURSOR_LENGTH,
  MAX_MILEAGE,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PAGE_SIZE,
  MAX_SEARCH_LENGTH,
  MIN_NOTE_LENGTH,
} from '../limits.js';

// PostgreSQL text cannot store NUL, and UTF-8 cannot encode an unpaired surrogate.
const STORABLE_TEXT_PATTERN = /^[^\0\uD800-\uDFFF]*$/u;

// Separators are accepted only between groups of three digits, so "1204,5" is not read as 12045.
const TYPED_INTEGER_PATTERN = /^(\d+|\d{1,3}([,\s]\d{3})+)$/;

// abort keeps oversized text from later checks, whose patterns can take quadratic time.
function createTextSchema(maxLength, typeMessage) {
  return z
    .string(typeMessage)
    .trim()
    .max(maxLength, { error: `Use ${formatInteger(maxLength)} characters or fewer`, abort: true })
    .refine((text) => STORABLE_TEXT_PATTERN.test(text), 'Remove the unsupported character');
}

export function createRequiredTextSchema(maxLength, missingMessage) {
  return createTextSchema(maxLength, missingMessage).min(1, { error: missingMessage, abort: true });
}

/** Parses blank text as null and leaves an omitted field undefined, so PATCH can clear a value. */
export function createOptionalTextSchema(maxLength) {
  return createTextSchema(maxLength, 'Enter text')
    .transform((text) => text || null)
    .nullish();
}

export function createRequiredNoteSchema(missingMessage) {
  return createRequiredTextSchema(MAX_NOTE_LENGTH, missingMessage).min(
    MIN_NOTE_LENGTH,
    `Use at least ${MIN_NOTE_LENGTH} characters`,
  );
}

/** Returns the integer in text such as "120450" or "120,450", or NaN for any other text. */
export function parseTypedInteger(text) {
  return TYPED_INTEGER_PATTERN.test(text.trim()) ? Number(text.replace(/\D/g, '')) : NaN;
}

export const idSchema = z.guid('Not a valid ID').toLowerCase();

export const mileageSchema = z
  .int(`Enter the mileage as a whole number from 0 to ${formatInteger(MAX_MILEAGE)}`)
  .min(0)
  .max(MAX_MILEAGE);

/** Parses the text of a mileage input into the integer that the API takes. */
export const typedMileageSchema = z.string().transform(parseTypedInteger).pipe(mileageSchema);

// ISO 8601 allows the year 0000, which PostgreSQL rejects.
export const calendarDateSchema = z.iso
  .date({ error: 'Enter a real date as YYYY-MM-DD', abort: true })
  .refine((date) => !date.startsWith('0000'), 'Enter a real date as YYYY-MM-DD');

export const booleanSchema = z.boolean('Use true or false');

export const queryBooleanSchema = z.stringbool('Use true or false');

export const searchSchema = createOptionalTextSchema(MAX_SEARCH_LENGTH);

export const signatureFields = {
  signature_name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Type your name to sign'),
  signature_confirmed: z.literal(true, 'Check the box to confirm your signature'),
};

export const idParamsSchema = z.object({ id: idSchema });

export const pageQuerySchema = z.object({
  limit: z.coerce
    .number(`Use a whole number from 1 to ${MAX_PAGE_SIZE}`)
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE)
    .default(DEFAULT_PAGE_SIZE),
  cursor: createOptionalTextSchema(MAX_CURSOR_LENGTH),
});
