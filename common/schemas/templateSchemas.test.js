import { templateCreationSchema, templateUpdateSchema } from './templateSchemas.js';

const ITEM = { section: 'Cab', label: 'Horn', required: true };

function parseItems(items) {
  return templateCreationSchema.safeParse({ name: 'Van checklist', items });
}

test('accepts 200 items', () => {
  expect(parseItems(Array(200).fill(ITEM)).success).toBe(true);
});

test.each([
  [0, 'Add at least one item'],
  [201, 'A template can have up to 200 items'],
])('rejects %i items', (itemCount, message) => {
  expect(parseItems(Array(itemCount).fill(ITEM)).error.issues).toMatchObject([{ message }]);
});

test('reports the index of an item without a label', () => {
  expect(parseItems([ITEM, { ...ITEM, label: ' ' }]).error.issues).toMatchObject([
    { path: ['items', 1, 'label'], message: 'Name this item' },
  ]);
});

test('requires version in an update', () => {
  expect(templateUpdateSchema.safeParse({ archived: true }).error.issues).toMatchObject([
    { path: ['version'] },
  ]);
});
