// Who can read an inspection. An inaccessible one is reported as missing, so a response never
// reveals that an id exists.

import { MEMBER_ROLE } from '@rigwalk/common';
import { createNotFoundError } from '../ApiError.js';
import { findInspectionRecord } from '../models/inspectionRecordModel.js';

export function isInspectionDriver(member, inspection) {
  return inspection.driver_member_id === member.id;
}

export function canReadInspection(member, inspection) {
  const isOrganizationAdmin =
    member.role === MEMBER_ROLE.ADMIN && inspection.org_id === member.org_id;
  return isOrganizationAdmin || isInspectionDriver(member, inspection);
}

/** Returns the inspection record, or throws a 404 error when member cannot read it. */
export async function loadInspectionRecord(database, { member, inspectionId }) {
  const record = await findInspectionRecord(database, inspectionId);
  if (!record || !canReadInspection(member, record)) {
    throw createNotFoundError('inspection', inspectionId);
  }
  return record;
}
