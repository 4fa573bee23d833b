import { MEMBER_ROLE } from '@rigwalk/common';
import ApiError from '../ApiError.js';
import { findInspectionPage, markInspectionReviewed } from '../models/inspectionModel.js';
import { loadInspectionRecord } from '../services/inspectionAccess.js';
import {
  publishInspectionSubmitted,
  publishInspectionUpdated,
} from '../services/inspectionEvents.js';
import storeSubmission from '../services/storeSubmission.js';

export async function submitInspection(request, response) {
  const { pool, feed } = request.app.locals;
  const driver = request.member;
  const submission = request.validated.body;

  if (submission.driver_member_id !== driver.id) {
    throw new ApiError(
      409,
      'driver_mismatch',
      `driver_member_id must be ${driver.id}, received ${submission.driver_member_id}`,
    );
  }

  const { record, isCreated } = await storeSubmission(pool, { driver, submission });
  if (isCreated) {
    await publishInspectionSubmitted(feed, record);
    response.status(201).json(record);
  } else {
    await publishInspectionUpdated(feed, record);
    response.json(record);
  }
}

export async function listInspections(request, response) {
  const { member, organization } = request;
  const { query } = request.validated;

  const page = await findInspectionPage(request.app.locals.pool, {
    ...query,
    driver: member.role === MEMBER_ROLE.ADMIN ? query.driver : member.id,
    orgId: organization.id,
    timeZone: organization.time_zone,
  });
  response.json(page);
}

export async function getInspection(request, response) {
  const { pool } = request.app.locals;
  const inspectionId = request.validated.params.id;

  response.json(await loadInspectionRecord(pool, { member: request.member, inspectionId }));
}

export async function reviewInspection(request, response) {
  const { pool, feed } = request.app.locals;
  const { member } = request;
  const inspectionId = request.validated.params.id;

  const record = await loadInspectionRecord(pool, { member, inspectionId });
  await markInspectionReviewed(pool, {
    inspectionId,
    vehicleId: record.vehicle_id,
    reviewer: member,
  });
  await publishInspectionUpdated(feed, record);
  response.json(await loadInspectionRecord(pool, { member, inspectionId }));
}
