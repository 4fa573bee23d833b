import { DEFAULT_PAGE_SIZE } from '@rigwalk/common';

// GET /inspections sorts by these two fields, and both have a fixed width.
function getSortKey({ received_at, id }) {
  return received_at + id;
}

function compareNewestFirst(first, second) {
  return getSortKey(first) < getSortKey(second) ? 1 : -1;
}

/**
 * React Query refetches as many pages as it holds, so full-size pages keep the list's length
 * through a refetch. It reads only the first page parameter and the last next_cursor.
 */
function createPagedData(rows, cursorFields) {
  const pageCount = Math.max(1, Math.ceil(rows.length / DEFAULT_PAGE_SIZE));
  const pages = Array.from({ length: pageCount }, (_, index) => ({
    items: rows.slice(index * DEFAULT_PAGE_SIZE, (index + 1) * DEFAULT_PAGE_SIZE),
    ...cursorFields,
  }));
  return { pages, pageParams: pages.map(() => null) };
}

/**
 * Returns the pagedData of an inspection list after a change to the inspections changedIds.
 * matchingRows is the current state of those among them that match the list's filters.
 */
export default function mergeInspectionRows(pagedData, { changedIds, matchingRows }) {
  const loadedRows = pagedData.pages.flatMap((page) => page.items);
  // cursorRow is the row at next_cursor. It is kept separately, because a merge can remove it.
  const { next_cursor, cursorRow = loadedRows.at(-1) } = pagedData.pages.at(-1);
  const isOnLaterPage = (row) => next_cursor && getSortKey(row) < getSortKey(cursorRow);

  const rows = [
    ...loadedRows.filter((row) => !changedIds.includes(row.id)),
    ...matchingRows.filter((row) => !isOnLaterPage(row)),
  ];
  return createPagedData(rows.sort(compareNewestFirst), { next_cursor, cursorRow });
}
