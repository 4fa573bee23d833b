// An inspection record is the full report: the inspection, its item results with their photos
// and defect histories, and the defects that it acknowledged.

import { DEFECT_STATUS, PHOTO_STATUS } from '@rigwalk/common';
import { INSPECTION_LIST_COLUMNS } from './inspectionModel.js';
import { selectJsonArray } from './sqlFragments.js';

export const INSPECTION_RECORD_COLUMNS = `
  ${INSPECTION_LIST_COLUMNS}, vin, signature_statement, reviewer_name,
  format_timestamp(reviewed_at) AS reviewed_at`;

export const PHOTO_COLUMNS = 'item_result_id, key, status';

export const DEFECT_HISTORY_COLUMNS = `
  defects.id AS defect_id, defects.status AS defect_status,
  format_timestamp(reported_at) AS reported_at,
  resolution_type, resolution_note, earlier_resolution_notes,
  format_timestamp(resolution_note_amended_at) AS resolution_note_amended_at,
  mechanic_name, format_timestamp(resolved_at) AS resolved_at,
  resolved_by, resolution_signature_name, resolution_statement,
  format_timestamp(acknowledged_at) AS acknowledged_at,
  acknowledged_by, acknowledgment_signature_name, acknowledgment_statement`;

/** defectRelation names a table or common table expression that has the columns of defects. */
export function selectAcknowledgedDefects(defectRelation) {
  return selectJsonArray(`
    SELECT defects.id, section, item_label, note, format_timestamp(reported_at) AS reported_at,
      resolution_type, resolution_note,
      format_timestamp(resolution_note_amended_at) AS resolution_note_amended_at,
      format_timestamp(resolved_at) AS resolved_at, acknowledgment_statement
    FROM ${defectRelation} AS defects JOIN item_results USING (inspection_id, position)
    WHERE acknowledging_inspection_id = inspection.id
    ORDER BY reported_at, defects.id`);
}

const SELECT_INSPECTION_RECORDS = `
  SELECT ${INSPECTION_RECORD_COLUMNS},
    ${selectJsonArray(`
      SELECT id, template_item_id, section, item_label, result, note
      FROM item_results WHERE inspection_id = inspection.id
      ORDER BY position`)} AS item_results,
    ${selectJsonArray(`
      SELECT ${PHOTO_COLUMNS} FROM photos WHERE inspection_id = inspection.id`)} AS photos,
    ${selectJsonArray(`
      SELECT item_result_id, ${DEFECT_HISTORY_COLUMNS}
      FROM defect_occurrences JOIN defects ON defects.id = defect_occurrences.defect_id
      WHERE defect_occurrences.inspection_id = inspection.id`)} AS defect_histories,
    ${selectAcknowledgedDefects('defects')} AS acknowledged_defects
  FROM inspections AS inspection`;

function indexByItemResultId(rows) {
  return new Map(rows.map(({ item_result_id, ...fields }) => [item_result_id, fields]));
}

/** Merges the photos and defect_histories of a query result into its item_results. */
export function createInspectionRecord({ item_results, photos, defect_histories, ...inspection }) {
  const photosByResultId = indexByItemResultId(photos);
  const historiesByResultId = indexByItemResultId(defect_histories);

  const createItemResult = ({ id, template_item_id, section, item_label, result, note }) => {
    const photo = photosByResultId.get(id);
    const defectHistory = historiesByResultId.get(id);
    return {
      id,
      inspection_id: inspection.id,
      template_item_id,
      section,
      item_label,
      result,
      note,
      photo_key: photo?.key ?? null,
      photo_status: photo?.status ?? PHOTO_STATUS.NONE,
      resolved: defectHistory !== undefined && defectHistory.defect_status !== DEFECT_STATUS.OPEN,
      resolution_note: null,
      ...defectHistory,
    };
  };
  return { ...inspection, item_results: item_results.map(createItemResult) };
}

/** Does not check access. Returns undefined for an unknown inspectionId. */
export async function findInspectionRecord(database, inspectionId) {
  const { rows } = await database.query(`${SELECT_INSPECTION_RECORDS} WHERE id = $1`, [
    inspectionId,
  ]);
  return rows[0] && createInspectionRecord(rows[0]);
}

/** Does not check access. The records are in the order of inspectionIds. */
export async function findInspectionRecords(database, inspectionIds) {
  const { rows } = await database.query(
    `${SELECT_INSPECTION_RECORDS} WHERE id = ANY ($1::uuid[]) ORDER BY array_position($1, id)`,
    [inspectionIds],
  );
  return rows.map(createInspectionRecord);
}
