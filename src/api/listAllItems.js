import { MAX_PAGE_SIZE } from '@rigwalk/common';
import { ConnectionError } from './errors';

/** Throws for JSON from something other than the API, which must not count as an empty list. */
export function getPageItems({ items, next_cursor }) {
  if (!Array.isArray(items) || next_cursor === undefined) {
    throw new ConnectionError('A list request returned a body without items and next_cursor');
  }
  return items;
}

/** Follows next_cursor through listPage(httpClient, params) and returns the items of all pages. */
export default async function listAllItems(httpClient, listPage, params = {}) {
  const items = [];
  let cursor = null;
  do {
    const page = await listPage(httpClient, { ...params, limit: MAX_PAGE_SIZE, cursor });
    items.push(...getPageItems(page));
    cursor = page.next_cursor;
  } while (cursor);
  return items;
}
