import { ACKNOWLEDGMENT_STATEMENT, DRIVER_STATEMENT } from '@rigwalk/common';
import {
  createInspectionRecord,
  DEFECT_HISTORY_COLUMNS,
  INSPECTION_RECORD_COLUMNS,
  PHOTO_COLUMNS,
  selectAcknowledgedDefects,
} from './inspectionRecordModel.js';
import { selectJsonArray } from './sqlFragments.js';

// A time outside this range comes from a wrong phone clock.
const PLAUSIBLE_TIME_RANGE = `BETWEEN now() - interval '2 years' AND now()`;

// One statement, so a submission is atomic and takes one round trip. Every write reads from
// `inspection`, which is empty when the id exists or the vehicle is unknown: neither has an effect.
const INSERT_SUBMISSION = `
  WITH submission AS (
    SELECT * FROM json_populate_record(NULL::inspections, $1)
  ),
  results AS (
    SELECT * FROM json_to_recordset($2) AS (
      id uuid, position integer, template_item_id uuid, section text, item_label text,
      result text, note text, has_photo boolean, duplicate_of_defect_id uuid
    )
  ),
  signing AS (
    SELECT CASE WHEN $4::timestamptz ${PLAUSIBLE_TIME_RANGE} THEN $4 ELSE now() END AS signed_at
  ),
  vehicle AS (
    SELECT id, unit_number, vin, vehicle_type FROM vehicles
    WHERE (id, org_id) = (SELECT vehicle_id, org_id FROM submission)
    FOR NO KEY UPDATE
  ),
  inspection AS (
    INSERT INTO inspections (
      id, org_id, template_id, template_version, driver_member_id, driver_name, type, odometer,
      fuel_level, remarks, signature_name, signature_statement,
      vehicle_id, unit_number, vin, vehicle_type, defect_count, started_at, submitted_at
    )
    SELECT submission.id, org_id, template_id, template_version, driver_member_id, driver_name,
      type, odometer, fuel_level, remarks, signature_name, signature_statement,
      vehicle.id, vehicle.unit_number, vehicle.vin, vehicle.vehicle_type,
      (SELECT count(*) FROM results WHERE result = 'defect'),
      CASE WHEN $3::timestamptz ${PLAUSIBLE_TIME_RANGE} THEN $3 ELSE signed_at END,
      signed_at
    FROM submission, signing, vehicle
    ON CONFLICT (id) DO NOTHING
    RETURNING *
  ),
  new_item_results AS (
    INSERT INTO item_results
      (inspection_id, position, id, template_item_id, section, item_label, result, note)
    SELECT inspection.id, position, results.id, template_item_id, section, item_label, result, note
    FROM inspection, results
  ),
  new_photos AS (
    INSERT INTO photos (inspection_id, item_result_id, position)
    SELECT inspection.id, results.id, position FROM inspection, results WHERE has_photo
    RETURNING ${PHOTO_COLUMNS}
  ),
  -- FOR SHARE reads the latest status, not the one in this statement's snapshot. A defect that
  -- was resolved during the wait for the vehicle lock is thus reported as a new defect.
  repeated_defects AS (
    SELECT results.id AS item_result_id, open_defect.*
    FROM inspection, results, LATERAL (
      SELECT ${DEFECT_HISTORY_COLUMNS}
      FROM defects
      WHERE defects.id =
          (SELECT defect_id FROM defect_occurrences WHERE item_result_id = duplicate_of_defect_id)
        AND defects.vehicle_id = inspection.vehicle_id AND defects.status = 'open'
      FOR SHARE
    ) AS open_defect
    WHERE result = 'defect' AND duplicate_of_defect_id IS NOT NULL
  ),
  new_defects AS (
    INSERT INTO defects (id, org_id, vehicle_id, inspection_id, position, reported_at)
    SELECT results.id, org_id, vehicle_id, inspection.id, position, submitted_at
    FROM inspection, results
    WHERE result = 'defect' AND results.id NOT IN (SELECT item_result_id FROM repeated_defects)
    RETURNING id AS item_result_id, ${DEFECT_HISTORY_COLUMNS}
  ),
  reported_defects AS (
    SELECT * FROM new_defects UNION ALL SELECT * FROM repeated_defects
  ),
  new_occurrences AS (
    INSERT INTO defect_occurrences (item_result_id, defect_id, inspection_id)
    SELECT item_result_id, defect_id, inspection.id FROM inspection, reported_defects
  ),
  -- greatest: a slow phone clock must not date an acknowledgment before its resolution.
  acknowledged_defects AS (
    UPDATE defects
    SET status = 'acknowledged', acknowledging_inspection_id = inspection.id,
      acknowledged_by = driver_member_id, acknowledged_at = greatest(submitted_at, resolved_at),
      acknowledgment_signature_name = signature_name, acknowledgment_statement = $6
    FROM inspection
    WHERE defects.id = ANY (ARRAY(
        SELECT (SELECT defect_id FROM defect_occurrences WHERE item_result_id = listed_id::uuid)
        FROM json_array_elements_text($5) AS listed_id
      ))
      AND defects.vehicle_id = inspection.vehicle_id AND defects.status = 'resolved'
    RETURNING defects.*
  ),
  updated_vehicle AS (
    UPDATE vehicles
    SET current_mileage = CASE
        WHEN submitted_at <= mileage_corrected_at THEN current_mileage
        ELSE greatest(current_mileage, odometer)
      END,
      last_inspected_at = greatest(last_inspected_at, submitted_at),
      unreviewed_count = unreviewed_count + 1,
      open_defect_count = open_defect_count + (SELECT count(*) FROM new_defects),
      resolved_defect_count = resolved_defect_count - (SELECT count(*) FROM acknowledged_defects),
      updated_at = now()
    FROM inspection
    WHERE vehicles.id = inspection.vehicle_id
  ),
  stored_record AS (
    SELECT ${INSPECTION_RECORD_COLUMNS},
      ${selectJsonArray('SELECT * FROM new_photos')} AS photos,
      ${selectJsonArray('SELECT * FROM reported_defects')} AS defect_histories,
      ${selectAcknowledgedDefects('acknowledged_defects')} AS acknowledged_defects
    FROM inspection
  )
  -- pg parses one JSON value faster than this many columns.
  SELECT to_json(stored_record) AS record FROM stored_record`;

/**
 * Stores a signed report and returns its record. itemResults are the submission's item_results
 * with their position, section and item_label. Returns undefined, and stores nothing, when
 * submission.id exists or the driver's organization has no such vehicle.
 */
export async function insertSubmission(database, { driver, submission, itemResults }) {
  const {
    item_results,
    acknowledged_defect_ids = [],
    started_at,
    submitted_at,
    ...fields
  } = submission;
  const { rows } = await database.query({
    name: 'insert-submission',
    text: INSERT_SUBMISSION,
    values: [
      JSON.stringify({
        ...fields,
        org_id: driver.org_id,
        driver_name: driver.display_name,
        signature_statement: DRIVER_STATEMENT,
      }),
      JSON.stringify(itemResults),
      // PostgreSQL rejects some valid ISO 8601 text, such as the year 0000 or the offset +23:00.
      new Date(started_at),
      new Date(submitted_at),
      JSON.stringify(acknowledged_defect_ids),
      ACKNOWLEDGMENT_STATEMENT,
    ],
  });
  return rows[0] && createInspectionRecord({ ...rows[0].record, item_results: itemResults });
}
