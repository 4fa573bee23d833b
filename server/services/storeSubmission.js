import ApiError, { createValidationError } from '../ApiError.js';
import { findInspectionRecord } from '../models/inspectionRecordModel.js';
import { insertSubmission } from '../models/submissionModel.js';
import { findTemplateVersionItems } from '../models/templateModel.js';
import { labelChecklistResults, validateChecklistResults } from './checklistResults.js';
import { isInspectionDriver } from './inspectionAccess.js';

const UNKNOWN_VEHICLE_ERROR = {
  path: 'vehicle_id',
  message: 'This vehicle was not found. Start a new inspection',
};

/**
 * Stores a signed report exactly once and returns `{ record, isCreated }`. A repeat of a stored id
 * returns the stored record, whatever the rest of submission holds.
 */
export default async function storeSubmission(pool, { driver, submission }) {
  const templateItemsById = await findTemplateVersionItems(pool, {
    orgId: driver.org_id,
    templateId: submission.template_id,
    version: submission.template_version,
  });
  const fieldErrors = validateChecklistResults(submission.item_results, templateItemsById);

  if (fieldErrors.length === 0) {
    const itemResults = labelChecklistResults(submission.item_results, templateItemsById);
    const createdRecord = await insertSubmission(pool, { driver, submission, itemResults });
    if (createdRecord) {
      return { record: createdRecord, isCreated: true };
    }
  }

  const storedRecord = await findInspectionRecord(pool, submission.id);
  if (!storedRecord) {
    throw createValidationError(fieldErrors.length > 0 ? fieldErrors : [UNKNOWN_VEHICLE_ERROR]);
  }
  if (!isInspectionDriver(driver, storedRecord)) {
    throw new ApiError(
      409,
      'inspection_id_in_use',
      `Another member's inspection has id ${submission.id}`,
    );
  }
  return { record: storedRecord, isCreated: false };
}
