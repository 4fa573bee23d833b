import * as z from 'zod';
import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH, MAX_TEMPLATE_ITEM_COUNT } from '../limits.js';
import {
  booleanSchema,
  createRequiredTextSchema,
  pageQuerySchema,
  queryBooleanSchema,
} from './fieldSchemas.js';
import { vehicleTypeSchema } from './vehicleSchemas.js';

export const templateVersionSchema = z.int32('Not a valid template version').min(1);

export const templateItemSchema = z.object({
  section: createRequiredTextSchema(MAX_LABEL_LENGTH, 'Name this section'),
  label: createRequiredTextSchema(MAX_LABEL_LENGTH, 'Name this item'),
  required: booleanSchema,
});

export const templateCreationSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter a template name'),
  vehicle_type: vehicleTypeSchema.nullish(),
  is_default: booleanSchema.optional(),
  items: z
    .array(templateItemSchema, 'Add at least one item')
    .min(1)
    .max(MAX_TEMPLATE_ITEM_COUNT, `A template can have up to ${MAX_TEMPLATE_ITEM_COUNT} items`),
});

export const templateUpdateSchema = templateCreationSchema
  .partial()
  .extend({ archived: booleanSchema.optional(), version: templateVersionSchema });

export const templateListQuerySchema = pageQuerySchema.extend({
  archived: queryBooleanSchema.default(false),
});
