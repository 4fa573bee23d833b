import { DEFECT_STATUS, ITEM_RESULT, parseTypedInteger, PHOTO_STATUS } from '@rigwalk/common';
import { listAnsweredItems } from '../utils/formItems';

function getReportFields(record) {
  const { values } = record;
  return {
    id: record.id,
    driver_member_id: record.member.id,
    vehicle_id: record.vehicle.id,
    template_id: record.template.id,
    template_version: record.template.version,
    type: record.type,
    odometer: parseTypedInteger(values.odometer),
    fuel_level: values.fuel_level,
    remarks: values.remarks.trim() || null,
    signature_name: values.signature_name,
    started_at: record.started_at,
    submitted_at: record.submitted_at,
  };
}

function getResultFields({ id, template_item_id, item_label, result, note }) {
  return { id, template_item_id, item_label, result, note: note.trim() || null };
}

/** Returns the body of POST /inspections for a signed record. */
export function convertToSubmission(record) {
  return {
    ...getReportFields(record),
    signature_confirmed: record.values.signature_confirmed,
    acknowledged_defect_ids: record.values.acknowledged_defect_ids,
    item_results: listAnsweredItems(record.values).map((item) => ({
      ...getResultFields(item),
      has_photo: item.id in record.photos,
      duplicate_of_defect_id: item.duplicate_of_defect_id,
    })),
  };
}

function convertToItemResult(record, item) {
  const itemResult = {
    ...getResultFields(item),
    inspection_id: record.id,
    section: item.section,
    photo_key: null,
    photo_status: item.id in record.photos ? PHOTO_STATUS.PENDING : PHOTO_STATUS.NONE,
  };
  if (item.result !== ITEM_RESULT.DEFECT) {
    return itemResult;
  }
  return {
    ...itemResult,
    defect_id: item.duplicate_of_defect_id ?? item.id,
    defect_status: DEFECT_STATUS.OPEN,
    reported_at: record.submitted_at,
  };
}

/**
 * Returns a signed record in the shape of the API's inspection, so that screens show both alike.
 * Its status is a RECORD_STATUS, and its acknowledged_defects have only an id.
 */
export function convertToInspection(record) {
  const itemResults = listAnsweredItems(record.values).map((item) =>
    convertToItemResult(record, item),
  );
  return {
    ...getReportFields(record),
    status: record.status,
    unit_number: record.vehicle.unit_number,
    vehicle_type: record.vehicle.vehicle_type,
    driver_name: record.member.display_name,
    defect_count: itemResults.filter(({ result }) => result === ITEM_RESULT.DEFECT).length,
    photo_key: null,
    item_results: itemResults,
    acknowledged_defects: record.values.acknowledged_defect_ids.map((id) => ({ id })),
  };
}
