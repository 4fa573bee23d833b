import {
  addItem,
  addSection,
  removeItem,
  removeSection,
  renameSection,
  updateItem,
} from './checklistEdits';

const horn = { id: 'horn', label: 'Horn', required: true };
const mirrors = { id: 'mirrors', label: 'Mirrors', required: true };
const doors = { id: 'doors', label: 'Doors', required: false };
const cab = { id: 'cab', name: 'Cab', items: [horn, mirrors] };
const body = { id: 'body', name: 'Body', items: [doors] };

test('addSection appends an empty section', () => {
  expect(addSection([cab], { id: 'body', name: 'Body' })).toEqual([cab, { ...body, items: [] }]);
});

test('renameSection changes only the name of that section', () => {
  expect(renameSection([cab, body], 'cab', 'Interior')).toEqual([
    { ...cab, name: 'Interior' },
    body,
  ]);
});

test('removeSection removes only that section', () => {
  expect(removeSection([cab, body], 'cab')).toEqual([body]);
});

test('addItem appends a required item to that section', () => {
  expect(addItem([cab, body], 'body', { id: 'roof', label: 'Roof' })).toEqual([
    cab,
    { ...body, items: [doors, { id: 'roof', label: 'Roof', required: true }] },
  ]);
});

test('updateItem changes only that item', () => {
  expect(updateItem([cab, body], 'horn', { required: false })).toEqual([
    { ...cab, items: [{ ...horn, required: false }, mirrors] },
    body,
  ]);
});

test('removeItem keeps a section that becomes empty', () => {
  expect(removeItem([cab, body], 'doors')).toEqual([cab, { ...body, items: [] }]);
});
