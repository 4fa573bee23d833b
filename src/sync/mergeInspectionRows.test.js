import mergeInspectionRows from './mergeInspectionRows';

/** A row with a larger sequenceNumber is newer. */
function createRow(sequenceNumber, fields) {
  return {
    id: `row-${sequenceNumber}`,
    received_at: new Date(sequenceNumber).toISOString(),
    ...fields,
  };
}

function createPagedData(sequenceNumbers, next_cursor = null) {
  const items = sequenceNumbers.map((sequenceNumber) => createRow(sequenceNumber));
  return { pages: [{ items, next_cursor }], pageParams: [null] };
}

function mergeRows(pagedData, matchingRows) {
  const changedIds = matchingRows.map((row) => row.id);
  return mergeInspectionRows(pagedData, { changedIds, matchingRows });
}

function removeRow(pagedData, id) {
  return mergeInspectionRows(pagedData, { changedIds: [id], matchingRows: [] });
}

function listIds({ pages }) {
  return pages.flatMap((page) => page.items).map((row) => row.id);
}

test('inserts rows in the order of received_at', () => {
  const mergedData = mergeRows(createPagedData([3, 1]), [createRow(2), createRow(4)]);

  expect(listIds(mergedData)).toEqual(['row-4', 'row-3', 'row-2', 'row-1']);
});

test('orders rows with equal received_at by descending id', () => {
  const mergedData = mergeRows(createPagedData([1]), [createRow(1, { id: 'row-9' })]);

  expect(listIds(mergedData)).toEqual(['row-9', 'row-1']);
});

test('replaces a row that is already loaded', () => {
  const reviewedRow = createRow(1, { status: 'reviewed' });

  const mergedData = mergeRows(createPagedData([2, 1]), [reviewedRow]);

  expect(mergedData.pages[0].items).toEqual([createRow(2), reviewedRow]);
});

test('removes a changed row that no longer matches', () => {
  expect(listIds(removeRow(createPagedData([2, 1]), 'row-2'))).toEqual(['row-1']);
});

test('omits a row that belongs to a page that is not loaded', () => {
  const mergedData = mergeRows(createPagedData([3, 2], 'cursor'), [createRow(1)]);

  expect(listIds(mergedData)).toEqual(['row-3', 'row-2']);
});

test('inserts a row before the cursor after the last loaded row was removed', () => {
  const pagedData = removeRow(createPagedData([3, 1], 'cursor'), 'row-1');

  expect(listIds(mergeRows(pagedData, [createRow(2)]))).toEqual(['row-3', 'row-2']);
});

test('splits the rows into full pages that end with the previous cursor', () => {
  const newRows = Array.from({ length: 100 }, (_, index) => createRow(index + 2));

  const { pages } = mergeRows(createPagedData([1], 'cursor'), newRows);

  expect(pages.map((page) => page.items.length)).toEqual([50, 50, 1]);
  expect(pages.at(-1).next_cursor).toBe('cursor');
});
