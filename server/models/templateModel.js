import { LRUCache } from 'lru-cache';
import { createPage, decodeCursor } from './pagination.js';
import { nameSortKeySchema } from './sortKeySchemas.js';
import { selectJsonArray } from './sqlFragments.js';

const MAX_CACHED_ITEM_COUNT = 50_000;

// The items of a template version never change, so an entry cannot become stale.
const versionItemCache = new LRUCache({
  maxSize: MAX_CACHED_ITEM_COUNT,
  sizeCalculation: (itemsById) => itemsById.size,
});

const SELECT_TEMPLATES = `
  SELECT id, org_id, name, vehicle_type, is_default, version, archived, updated_at,
    ${selectJsonArray(`
      SELECT id, template_id, section, label, position, required
      FROM template_items
      WHERE template_id = templates.id AND template_version = templates.version
      ORDER BY position`)} AS items
  FROM templates`;

export async function findTemplate(database, { orgId, templateId }) {
  const { rows } = await database.query(`${SELECT_TEMPLATES} WHERE org_id = $1 AND id = $2`, [
    orgId,
    templateId,
  ]);
  return rows[0];
}

export async function findTemplatePage(database, { orgId, archived, limit, cursor }) {
  const [cursorName, cursorId] = decodeCursor(cursor, nameSortKeySchema);
  const { rows } = await database.query(
    `${SELECT_TEMPLATES}
     WHERE org_id = $1 AND archived = $2 AND ($3::text IS NULL OR (name, id) > ($3, $4))
     ORDER BY name, id
     LIMIT $5`,
    [orgId, archived, cursorName, cursorId, limit + 1],
  );
  return createPage(rows, limit, (template) => [template.name, template.id]);
}

/** Returns a Map of a version's items by id, in order, or undefined for an unknown version. */
export async function findTemplateVersionItems(database, { orgId, templateId, version }) {
  const cacheKey = `${orgId}/${templateId}/${version}`;
  if (versionItemCache.has(cacheKey)) {
    return versionItemCache.get(cacheKey);
  }

  const { rows } = await database.query(
    `SELECT template_items.id, section, label, position, required
     FROM templates JOIN template_items ON template_items.template_id = templates.id
     WHERE templates.org_id = $1 AND templates.id = $2 AND template_version = $3
     ORDER BY position`,
    [orgId, templateId, version],
  );
  if (rows.length === 0) {
    return undefined;
  }
  const itemsById = new Map(rows.map((item) => [item.id, item]));
  versionItemCache.set(cacheKey, itemsById);
  return itemsById;
}

async function insertTemplateItems(database, { id, version }, items) {
  await database.query(
    `INSERT INTO template_items (template_id, template_version, position, section, label, required)
     SELECT $1, $2, position, section, label, required
     FROM json_populate_recordset(NULL::template_items, $3)`,
    [id, version, JSON.stringify(items.map((item, position) => ({ ...item, position })))],
  );
}

/** Inserts version 1 of a template and returns its id. database must be a transaction client. */
export async function insertTemplate(database, { orgId, name, vehicle_type, is_default, items }) {
  const { rows } = await database.query(
    `INSERT INTO templates (org_id, name, vehicle_type, is_default)
     VALUES ($1, $2, $3, coalesce($4, false))
     RETURNING id, version`,
    [orgId, name, vehicle_type, is_default],
  );
  await insertTemplateItems(database, rows[0], items);
  return rows[0].id;
}

/** Stores template as the next version of its id. database must be a transaction client. */
export async function insertTemplateVersion(database, template) {
  const { rows } = await database.query(
    `UPDATE templates
     SET name = $2, vehicle_type = $3, is_default = $4, archived = $5,
       version = version + 1, updated_at = now()
     WHERE id = $1
     RETURNING id, version`,
    [template.id, template.name, template.vehicle_type, template.is_default, template.archived],
  );
  await insertTemplateItems(database, rows[0], template.items);
}

export async function clearDefaultTemplate(database, { orgId, vehicleType }) {
  await database.query(
    `UPDATE templates SET is_default = false, updated_at = now()
     WHERE org_id = $1 AND is_default AND vehicle_type IS NOT DISTINCT FROM $2`,
    [orgId, vehicleType],
  );
}
