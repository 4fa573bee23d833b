import * as z from 'zod';
import { FUEL_LEVEL, INSPECTION_STATUS, INSPECTION_TYPE, ITEM_RESULT } from '../enums.js';
import {
  MAX_ACKNOWLEDGED_DEFECT_COUNT,
  MAX_ADDITIONAL_DEFECT_COUNT,
  MAX_INSPECTION_ID_FILTER_COUNT,
  MAX_LABEL_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_REMARKS_LENGTH,
  MAX_TEMPLATE_ITEM_COUNT,
  MIN_NOTE_LENGTH,
} from '../limits.js';
import {
  booleanSchema,
  calendarDateSchema,
  createOptionalTextSchema,
  idSchema,
  mileageSchema,
  pageQuerySchema,
  signatureFields,
} from './fieldSchemas.js';
import { templateVersionSchema } from './templateSchemas.js';

const timestampSchema = z.iso.datetime({ offset: true, error: 'Not a valid date and time' });

function hasDuplicates(values) {
  return new Set(values).size !== values.length;
}

function validateItemResult({ template_item_id, item_label, result, note }, context) {
  const addFieldIssue = (fieldName, message) =>
    context.addIssue({ code: 'custom', path: [fieldName], message });

  if (template_item_id === null && !item_label) {
    addFieldIssue('item_label', 'Name the part that has the defect');
  }
  if (template_item_id === null && result !== ITEM_RESULT.DEFECT) {
    addFieldIssue('result', 'An item that is not on the checklist must be a defect');
  }
  if (result === ITEM_RESULT.DEFECT && !note) {
    addFieldIssue('note', 'Add a note about this defect');
  } else if (result === ITEM_RESULT.DEFECT && note.length < MIN_NOTE_LENGTH) {
    addFieldIssue('note', `Describe the defect in at least ${MIN_NOTE_LENGTH} characters`);
  }
}

function validateItemResultList(itemResults, context) {
  const templateItemIds = itemResults.map((item) => item.template_item_id).filter(Boolean);

  if (hasDuplicates(itemResults.map((item) => item.id)) || hasDuplicates(templateItemIds)) {
    context.addIssue('Answer each item only once');
  }
  if (itemResults.length - templateItemIds.length > MAX_ADDITIONAL_DEFECT_COUNT) {
    context.addIssue(`Add no more than ${MAX_ADDITIONAL_DEFECT_COUNT} other defects`);
  }
}

export const itemResultSchema = z
  .object({
    id: idSchema,
    template_item_id: idSchema.nullable(),
    item_label: createOptionalTextSchema(MAX_LABEL_LENGTH),
    result: z.enum(ITEM_RESULT, 'Choose Pass or Defect'),
    note: createOptionalTextSchema(MAX_NOTE_LENGTH),
    has_photo: booleanSchema.optional(),
    duplicate_of_defect_id: idSchema.nullish(),
  })
  .superRefine(validateItemResult);

export const inspectionSubmissionSchema = z.object({
  id: idSchema,
  driver_member_id: idSchema,
  vehicle_id: idSchema,
  template_id: idSchema,
  template_version: templateVersionSchema,
  type: z.enum(INSPECTION_TYPE, 'Choose Pre-trip or Post-trip'),
  odometer: mileageSchema,
  fuel_level: z.enum(FUEL_LEVEL, 'Choose the fuel level'),
  item_results: z
    .array(itemResultSchema, 'Answer at least one item')
    .min(1)
    .max(MAX_TEMPLATE_ITEM_COUNT + MAX_ADDITIONAL_DEFECT_COUNT, 'This report has too many items')
    .superRefine(validateItemResultList),
  acknowledged_defect_ids: z
    .array(idSchema, 'Not a valid list of defects')
    .max(MAX_ACKNOWLEDGED_DEFECT_COUNT, 'This report signs off too many defects')
    .optional(),
  remarks: createOptionalTextSchema(MAX_REMARKS_LENGTH),
  ...signatureFields,
  started_at: timestampSchema,
  submitted_at: timestampSchema,
});

const idListSchema = z
  .string('Separate the IDs with commas')
  .transform((text) => text.split(','))
  .pipe(
    z
      .array(idSchema)
      .max(MAX_INSPECTION_ID_FILTER_COUNT, `Use ${MAX_INSPECTION_ID_FILTER_COUNT} IDs or fewer`),
  );

export const inspectionListQuerySchema = pageQuerySchema
  .extend({
    ids: idListSchema.optional(),
    status: z.enum(INSPECTION_STATUS, 'Choose Submitted or Reviewed').optional(),
    vehicle: idSchema.optional(),
    driver: idSchema.optional(),
    from: calendarDateSchema.optional(),
    to: calendarDateSchema.optional(),
  })
  .superRefine(validateDateOrder);

export function validateDateOrder({ from, to }, context) {
  if (from && to && to < from) {
    context.addIssue({
      code: 'custom',
      path: ['to'],
      message: 'Choose an end date on or after the start date',
    });
  }
}

export const photoUploadSchema = z.object({ item_result_id: idSchema });

export const pendingPhotoParamsSchema = z.object({ id: idSchema, item_result_id: idSchema });

export const photoParamsSchema = z.object({ key: idSchema });

export const photoQuerySchema = z.object({
  size: z.literal('thumbnail', 'Use thumbnail, or leave the size out').optional(),
});
