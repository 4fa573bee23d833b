// filter is `{ orgId, timeZone, from, to, vehicle?, driver? }`.

import { getUnixTime } from 'date-fns/getUnixTime';
import pg from 'pg';
import copyStreams from 'pg-copy-streams';
import { getSubmittedAtBounds } from './dateRange.js';

// A spreadsheet evaluates a cell that begins with one of these characters.
const FORMULA_CHARACTER_CODES = [...'=+-@\t\r'].map((character) => character.codePointAt(0));

/** COPY takes no bind parameters, so each value becomes an escaped literal. */
function buildFilterCondition(filter) {
  const { startTime, endTime } = getSubmittedAtBounds(filter);
  const conditions = [
    `org_id = ${pg.escapeLiteral(filter.orgId)}`,
    `submitted_at >= to_timestamp(${getUnixTime(startTime)})`,
    `submitted_at < to_timestamp(${getUnixTime(endTime)})`,
    filter.vehicle && `vehicle_id = ${pg.escapeLiteral(filter.vehicle)}`,
    filter.driver && `driver_member_id = ${pg.escapeLiteral(filter.driver)}`,
  ];
  return conditions.filter(Boolean).join(' AND ');
}

function escapeFormula(column) {
  return `CASE WHEN ascii(${column}) IN (${FORMULA_CHARACTER_CODES.join(', ')})
    THEN '''' || ${column} ELSE ${column} END`;
}

// The subquery formats the cells of an inspection and finds its photos and open defects once, not
// once for each of its results. A long history has far fewer open defects than resolved ones.
function buildCsvQuery(filter) {
  return `
    SELECT id_text AS inspection_id, submitted_at_text AS submitted_at, type, vehicle_unit, vin,
      driver, odometer, fuel,
      ${escapeFormula('section')} AS section,
      ${escapeFormula('item_label')} AS item,
      result,
      ${escapeFormula('note')} AS note,
      CASE WHEN result = 'pass' OR item_results.id = ANY (open_result_ids)
        THEN 'false' ELSE 'true' END AS resolved,
      CASE WHEN photo_keys IS NOT NULL THEN photo_keys ->> position::text END AS photo_reference
    FROM (
      SELECT id, submitted_at, id::text AS id_text,
        format_timestamp(submitted_at) AS submitted_at_text, type,
        ${escapeFormula('unit_number')} AS vehicle_unit, vin,
        ${escapeFormula('driver_name')} AS driver, odometer::text, fuel_level AS fuel,
        CASE WHEN photo_key IS NOT NULL THEN (
          SELECT jsonb_object_agg(position, key) FROM photos WHERE inspection_id = inspections.id
        ) END AS photo_keys,
        array_agg(item_result_id) FILTER (WHERE item_result_id IS NOT NULL) AS open_result_ids
      FROM inspections
        LEFT JOIN (
          SELECT item_result_id, defect_occurrences.inspection_id
          FROM defect_occurrences JOIN defects ON defects.id = defect_id
          WHERE status = 'open'
        ) AS open_results ON open_results.inspection_id = inspections.id
      WHERE ${buildFilterCondition(filter)}
      GROUP BY id
      ORDER BY submitted_at, id
    ) AS inspection
      JOIN item_results ON item_results.inspection_id = inspection.id
    ORDER BY inspection.submitted_at, inspection.id, position`;
}

export async function countInspections(database, filter) {
  const { rows } = await database.query(
    `SELECT count(*)::integer FROM inspections WHERE ${buildFilterCondition(filter)}`,
  );
  return rows[0].count;
}

export async function findInspectionIds(database, filter) {
  const { rows } = await database.query(
    `SELECT id FROM inspections WHERE ${buildFilterCondition(filter)} ORDER BY submitted_at, id`,
  );
  return rows.map((row) => row.id);
}

/** Returns a readable stream of CSV bytes, header included. It occupies client until it ends. */
export function createCsvStream(client, filter) {
  return client.query(
    copyStreams.to(`COPY (${buildCsvQuery(filter)}) TO STDOUT (FORMAT csv, HEADER)`),
  );
}
