import { createValidationError } from '../ApiError.js';
import { isTimeZoneSupported } from '../models/organizationModel.js';

/** Date filters run in PostgreSQL, whose time zone data can lack a name that Node's has. */
export async function requireSupportedTimeZone(pool, timeZone) {
  if (!(await isTimeZoneSupported(pool, { timeZone }))) {
    throw createValidationError([
      { path: 'time_zone', message: 'This time zone is not available. Choose a nearby city' },
    ]);
  }
}
