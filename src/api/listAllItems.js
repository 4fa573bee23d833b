import { MAX_PAGE_SIZE } from '@rigwalk/common';

/** Follows next_cursor through listPage(httpClient, params) and returns the items of all pages. */
export default async function listAllItems(httpClient, listPage, params = {}) {
  const items = [];
  let cursor = null;
  do {
    const page = await listPage(httpClient, { ...params, limit: MAX_PAGE_SIZE, cursor });
    items.push(...page.items);
    cursor = page.next_cursor;
  } while (cursor);
  return items;
}
