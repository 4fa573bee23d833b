import { createChecklistItem } from '../../utils/formItems';
import { changeItemResult, changeItemText, findRepeatItemIndex } from './defectRepeats';

const defect = { id: 'defect-1', section: 'Rear axle', item_label: 'Tires', note: 'Low tread' };

function createItem(fields) {
  const templateItem = { id: 'template-item-1', section: 'Rear axle', label: 'Tires' };
  return { ...createChecklistItem('item-1', templateItem), ...fields };
}

const repeatItem = createItem({
  result: 'defect',
  note: defect.note,
  duplicate_of_defect_id: defect.id,
});

describe('findRepeatItemIndex', () => {
  test('selects the item in the section of the defect', () => {
    const items = [createItem({ section: 'Front axle' }), createItem()];

    expect(findRepeatItemIndex(items, defect)).toBe(1);
  });

  test.each([
    ['was renamed by a template edit', { item_label: 'Tires and rims' }],
    ['has another note', { note: 'Flat' }],
    ['repeats another defect', { note: defect.note, duplicate_of_defect_id: 'defect-2' }],
  ])('skips an item that %s', (description, fields) => {
    expect(findRepeatItemIndex([createItem(fields)], defect)).toBe(-1);
  });
});

test('a repeat with an edited note is a separate defect', () => {
  expect(changeItemText(repeatItem, { note: 'Flat' })).toEqual(
    createItem({ result: 'defect', note: 'Flat' }),
  );
});

test('a pass removes the link and the copied note of a repeat', () => {
  expect(changeItemResult(repeatItem, 'pass')).toEqual(createItem({ result: 'pass' }));
});

test('a pass keeps a typed note', () => {
  const item = createItem({ result: 'defect', note: 'Added air' });

  expect(changeItemResult(item, 'pass').note).toBe('Added air');
});
