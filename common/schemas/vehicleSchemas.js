import * as z from 'zod';
import { SERVICE_STATUS, VEHICLE_TYPE } from '../enums.js';
import {
  getMaxVehicleYear,
  MAX_NAME_LENGTH,
  MAX_PLATE_LENGTH,
  MAX_UNIT_NUMBER_LENGTH,
  MIN_VEHICLE_YEAR,
  VIN_LENGTH,
} from '../limits.js';
import {
  booleanSchema,
  createOptionalTextSchema,
  createRequiredNoteSchema,
  createRequiredTextSchema,
  mileageSchema,
  pageQuerySchema,
  queryBooleanSchema,
  searchSchema,
} from './fieldSchemas.js';

const VIN_PATTERN = new RegExp(`^[A-Z0-9]{${VIN_LENGTH}}$`);

export const vehicleTypeSchema = z.enum(VEHICLE_TYPE, 'Choose a vehicle type');

export const vehicleFields = {
  unit_number: createRequiredTextSchema(MAX_UNIT_NUMBER_LENGTH, 'Enter a unit number'),
  make: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter the make'),
  model: createOptionalTextSchema(MAX_NAME_LENGTH),
  year: z
    .int('Choose a year')
    .refine(
      (year) => year >= MIN_VEHICLE_YEAR && year <= getMaxVehicleYear(),
      `Choose a year from ${MIN_VEHICLE_YEAR} to next year`,
    )
    .nullish(),
  vin: z
    .string('Enter the VIN as text')
    .trim()
    .toUpperCase()
    .refine((vin) => !vin || VIN_PATTERN.test(vin), `A VIN has ${VIN_LENGTH} letters and digits`)
    .transform((vin) => vin || null)
    .nullish(),
  plate: createOptionalTextSchema(MAX_PLATE_LENGTH),
  vehicle_type: vehicleTypeSchema,
};

export const vehicleCreationSchema = z.object({
  ...vehicleFields,
  current_mileage: mileageSchema.nullish(),
});

export const vehicleUpdateSchema = z
  .object({
    ...vehicleFields,
    archived: booleanSchema,
    current_mileage: z.never('Use Correct mileage to change the mileage'),
  })
  .partial();

export const vehicleListQuerySchema = pageQuerySchema.extend({
  search: searchSchema,
  archived: queryBooleanSchema.default(false),
  service_status: z.enum(SERVICE_STATUS, 'Choose a vehicle status').optional(),
  inspected_today: queryBooleanSchema.optional(),
});

export const mileageCorrectionSchema = z.object({
  mileage: mileageSchema,
  reason: createRequiredNoteSchema('Say why the mileage is being corrected'),
});

export const vehicleImportQuerySchema = z.object({ dry_run: queryBooleanSchema.default(false) });
