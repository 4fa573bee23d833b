// The form holds every value as text. Its schemas parse that text into the API's fields.

import { typedMileageSchema, vehicleFields } from '@rigwalk/common';
import * as z from 'zod';

export const existingVehicleFormSchema = z.object({
  ...vehicleFields,
  year: z.preprocess((text) => (text === '' ? null : Number(text)), vehicleFields.year),
});

export const newVehicleFormSchema = existingVehicleFormSchema.extend({
  current_mileage: z.preprocess((text) => text.trim() || null, typedMileageSchema.nullable()),
});

export function convertToFormValues(vehicle) {
  return Object.fromEntries(
    Object.keys(vehicleFields).map((name) => [name, String(vehicle[name] ?? '')]),
  );
}

export const NEW_VEHICLE_FORM_VALUES = { ...convertToFormValues({}), current_mileage: '' };
