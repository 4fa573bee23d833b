import { resolutionAmendmentSchema } from '@rigwalk/common';
import ApiError from '../ApiError.js';

const AMENDMENT_FIELD_NAMES = Object.keys(resolutionAmendmentSchema.shape);

/** Runs before validation, so an attempt to edit a signed report gets 409 and not 422. */
export default function rejectImmutableFields(request, response, next) {
  const fieldNames = Object.keys(request.body ?? {});
  if (fieldNames.some((fieldName) => !AMENDMENT_FIELD_NAMES.includes(fieldName))) {
    throw new ApiError(
      409,
      'inspection_immutable',
      `A submitted inspection is immutable; the body accepts only ${AMENDMENT_FIELD_NAMES.join(' and ')}`,
    );
  }
  next();
}
