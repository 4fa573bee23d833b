import { runTransaction } from './database.js';

/**
 * Returns `{ bytes, org_id, driver_member_id }`, or undefined for an unknown key. The two ids are
 * those of the photo's inspection, for the caller's access check.
 */
export async function findPhoto(database, { key, isThumbnail = false }) {
  const { rows } = await database.query(
    `SELECT CASE WHEN $2 THEN thumbnail_bytes ELSE image_bytes END AS bytes, org_id, driver_member_id
     FROM photos JOIN inspections ON inspections.id = photos.inspection_id
     WHERE key = $1`,
    [key, isThumbnail],
  );
  return rows[0];
}

/**
 * Stores the first upload for an item result and returns `{ key, isCreated }`, or undefined when
 * the inspection no longer exists.
 */
export function storePhotoBytes(pool, { inspectionId, itemResultId, imageBytes, thumbnailBytes }) {
  return runTransaction(pool, async (client) => {
    // Serializes the uploads of one inspection, so that each sees the keys of the earlier ones.
    await client.query('SELECT FROM inspections WHERE id = $1 FOR NO KEY UPDATE', [inspectionId]);

    const { rowCount } = await client.query(
      `UPDATE photos
       SET status = 'stored', key = gen_random_uuid(), image_bytes = $3, thumbnail_bytes = $4
       WHERE inspection_id = $1 AND item_result_id = $2 AND key IS NULL`,
      [inspectionId, itemResultId, imageBytes, thumbnailBytes],
    );
    const { rows } = await client.query(
      `UPDATE inspections
       SET photo_key = (
         SELECT key FROM photos WHERE inspection_id = $1 AND key IS NOT NULL
         ORDER BY position LIMIT 1
       )
       WHERE id = $1
       RETURNING (SELECT key FROM photos WHERE inspection_id = $1 AND item_result_id = $2)`,
      [inspectionId, itemResultId],
    );
    return rows[0] && { key: rows[0].key, isCreated: rowCount === 1 };
  });
}

/** Leaves a stored photo unchanged. */
export async function markPhotoUnavailable(database, { inspectionId, itemResultId }) {
  await database.query(
    `UPDATE photos SET status = 'unavailable'
     WHERE inspection_id = $1 AND item_result_id = $2 AND status = 'pending'`,
    [inspectionId, itemResultId],
  );
}
