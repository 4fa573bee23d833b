// Keyset pagination. A cursor is the sort key of a page's last row, as base64url JSON.

import { createValidationError } from '../ApiError.js';

/** Returns the sort key in cursor as an array, or an empty array for the first page. */
export function decodeCursor(cursor, sortKeySchema) {
  if (!cursor) {
    return [];
  }
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createValidationError([{ path: 'cursor', message: 'Not a valid page cursor' }]);
  }
}

/** rows is the result of a query with `LIMIT limit + 1`: the extra row shows that a page follows. */
export function createPage(rows, limit, getSortKey) {
  if (rows.length <= limit) {
    return { items: rows, next_cursor: null };
  }
  const items = rows.slice(0, limit);
  const sortKeyJson = JSON.stringify(getSortKey(items.at(-1)));
  return { items, next_cursor: Buffer.from(sortKeyJson).toString('base64url') };
}
