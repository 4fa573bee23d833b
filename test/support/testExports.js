import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { submitInspection } from './testRecords.js';

/** Returns an export range that contains the current time in every time zone. */
export function getCurrentRange() {
  const formatDate = (dayOffset) =>
    formatISO(addDays(Date.now(), dayOffset), { representation: 'date' });
  return { from: formatDate(-2), to: formatDate(2) };
}

/** Sets submitted_at by SQL, because the API replaces a fixed time once it is two years old. */
export async function submitInspectionAt(client, submittedAt, fields) {
  const inspection = await submitInspection(client, fields);
  await client.api.pool.query('UPDATE inspections SET submitted_at = $2 WHERE id = $1', [
    inspection.id,
    submittedAt,
  ]);
  return inspection;
}

/** Stores copyCount copies of an inspection that has no defects, without their item results. */
export async function copyInspection(api, inspection, copyCount) {
  await api.pool.query(
    `INSERT INTO inspections
     SELECT copy.*
     FROM inspections,
       (SELECT gen_random_uuid() AS copy_id FROM generate_series(1, $2)) AS copy_ids,
       jsonb_populate_record(inspections, jsonb_build_object('id', copy_id)) AS copy
     WHERE inspections.id = $1`,
    [inspection.id, copyCount],
  );
}
