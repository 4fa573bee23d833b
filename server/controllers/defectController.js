import { DEFECT_STATUS, ITEM_RESULT, MEMBER_ROLE } from '@rigwalk/common';
import ApiError, { createValidationError } from '../ApiError.js';
import { findDefectPage, markDefectResolved, updateResolutionNote } from '../models/defectModel.js';
import { loadInspectionRecord } from '../services/inspectionAccess.js';
import { publishInspectionUpdated } from '../services/inspectionEvents.js';

const UNACKNOWLEDGED_STATUSES = [DEFECT_STATUS.OPEN, DEFECT_STATUS.RESOLVED];

function getListedStatuses(role, requestedStatus) {
  if (role === MEMBER_ROLE.DRIVER && requestedStatus === DEFECT_STATUS.ACKNOWLEDGED) {
    return [];
  }
  return requestedStatus ? [requestedStatus] : UNACKNOWLEDGED_STATUSES;
}

function getDefectResult(record, itemResultId) {
  const itemResult = record.item_results.find(({ id }) => id === itemResultId);
  if (itemResult?.result !== ITEM_RESULT.DEFECT) {
    throw createValidationError([
      { path: 'item_result_id', message: 'Choose a defect on this report' },
    ]);
  }
  return itemResult;
}

export async function listDefects(request, response) {
  const { org_id: orgId, role } = request.member;
  const { status, ...query } = request.validated.query;

  const statuses = getListedStatuses(role, status);
  response.json(await findDefectPage(request.app.locals.pool, { ...query, orgId, role, statuses }));
}

export async function resolveDefect(request, response) {
  const { pool, feed } = request.app.locals;
  const { member } = request;
  const inspectionId = request.validated.params.id;
  const resolution = request.validated.body;

  const record = await loadInspectionRecord(pool, { member, inspectionId });
  const defectId = getDefectResult(record, resolution.item_result_id).defect_id;
  const isResolved = await markDefectResolved(pool, {
    defectId,
    vehicleId: record.vehicle_id,
    memberId: member.id,
    resolution,
  });
  if (!isResolved) {
    throw new ApiError(409, 'already_resolved', `Defect ${defectId} already has a resolution`);
  }

  await publishInspectionUpdated(feed, record);
  response.json(await loadInspectionRecord(pool, { member, inspectionId }));
}

export async function amendResolutionNote(request, response) {
  const { pool, feed } = request.app.locals;
  const { member } = request;
  const inspectionId = request.validated.params.id;
  const { item_result_id, resolution_note } = request.validated.body;

  const record = await loadInspectionRecord(pool, { member, inspectionId });
  const { defect_id, defect_status, resolved_by } = getDefectResult(record, item_result_id);
  if (defect_status === DEFECT_STATUS.OPEN) {
    throw new ApiError(409, 'not_resolved', `Defect ${defect_id} has no resolution to amend`);
  }
  if (resolved_by !== member.id) {
    throw new ApiError(
      403,
      'forbidden',
      `Another member signed the resolution of defect ${defect_id}`,
    );
  }

  await updateResolutionNote(pool, { defectId: defect_id, resolutionNote: resolution_note });
  await publishInspectionUpdated(feed, record);
  response.json(await loadInspectionRecord(pool, { member, inspectionId }));
}
