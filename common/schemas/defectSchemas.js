import * as z from 'zod';
import { DEFECT_STATUS, RESOLUTION_TYPE } from '../enums.js';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../limits.js';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
  pageQuerySchema,
  signatureFields,
} from './fieldSchemas.js';

export const resolutionAmendmentSchema = z.object({
  item_result_id: idSchema,
  resolution_note: createRequiredTextSchema(MAX_NOTE_LENGTH, 'Add a note about what was done'),
});

export const resolutionSchema = resolutionAmendmentSchema.extend({
  resolution_type: z.enum(RESOLUTION_TYPE, 'Choose Repaired or Repair not needed'),
  mechanic_name: createOptionalTextSchema(MAX_NAME_LENGTH),
  ...signatureFields,
});

export const defectListQuerySchema = pageQuerySchema.extend({
  vehicle: idSchema.optional(),
  status: z.enum(DEFECT_STATUS, 'Choose a defect status').optional(),
});
