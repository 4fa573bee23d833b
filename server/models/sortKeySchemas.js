// The sort keys that the cursors of several lists hold.

import { createRequiredTextSchema, idSchema, MAX_NAME_LENGTH } from '@rigwalk/common';
import * as z from 'zod';

// The text becomes a Date because PostgreSQL rejects some valid ISO 8601, such as the year 0000.
export const cursorTimestampSchema = z.iso.datetime().pipe(z.coerce.date());

export const timestampSortKeySchema = z.tuple([cursorTimestampSchema, idSchema]);

export const nameSortKeySchema = z.tuple([createRequiredTextSchema(MAX_NAME_LENGTH), idSchema]);
