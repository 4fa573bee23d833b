import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';
import * as z from 'zod';
import { MAX_EXPORT_MONTH_COUNT } from '../limits.js';
import { calendarDateSchema, idSchema } from './fieldSchemas.js';
import { validateDateOrder } from './inspectionSchemas.js';

// Both dates are inclusive, so January 1 to the next January 1 is one day over 12 months.
function isWithinMonthLimit({ from, to }) {
  return subMonths(parseISO(to), MAX_EXPORT_MONTH_COUNT) < parseISO(from);
}

export const exportQuerySchema = z
  .object({
    from: calendarDateSchema,
    to: calendarDateSchema,
    vehicle: idSchema.optional(),
    driver: idSchema.optional(),
  })
  .superRefine(validateDateOrder)
  .refine(isWithinMonthLimit, {
    path: ['to'],
    error: `Choose a range of ${MAX_EXPORT_MONTH_COUNT} months or less`,
  });
