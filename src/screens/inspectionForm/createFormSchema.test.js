import { randomUUID } from 'node:crypto';
import { createChecklistItem } from '../../utils/formItems';
import createFormSchema from './createFormSchema';

function createItem({ required = false, ...fields } = {}) {
  const templateItem = { id: randomUUID(), section: 'Cab', label: 'Horn', required };
  return { ...createChecklistItem(randomUUID(), templateItem), ...fields };
}

function listMessages(values, photoItemIds = []) {
  const result = createFormSchema({ signOffDefectIds: [], photoItemIds }).safeParse({
    acknowledged_defect_ids: [],
    odometer: '120,450',
    fuel_level: 'F',
    checklist_items: [createItem({ result: 'pass' })],
    additional_items: [],
    remarks: '',
    signature_name: 'Dana Driver',
    signature_confirmed: true,
    ...values,
  });
  return result.error?.issues.map((issue) => issue.message) ?? [];
}

function listItemMessages(item, photoItemIds) {
  return listMessages({ checklist_items: [createItem({ result: 'pass' }), item] }, photoItemIds);
}

test('accepts an unanswered optional item', () => {
  expect(listItemMessages(createItem())).toEqual([]);
});

test('requires an answer for a required item', () => {
  expect(listItemMessages(createItem({ required: true }))).toEqual(['Choose Pass or Defect']);
});

test('requires an answer for an optional item that has a note', () => {
  expect(listItemMessages(createItem({ note: 'Loose' }))).toEqual(['Choose Pass or Defect']);
});

test('requires an answer for an optional item that has a photo', () => {
  const item = createItem();

  expect(listItemMessages(item, [item.id])).toEqual(['Choose Pass or Defect']);
});

test('requires one answer when every item is optional', () => {
  expect(listMessages({ checklist_items: [createItem()] })).toEqual(['Answer at least one item']);
});

test.each(['', '120450.5', '-1', '2,000,001'])('rejects the odometer %j', (odometer) => {
  expect(listMessages({ odometer })).toEqual([
    'Enter the mileage as a whole number from 0 to 2,000,000',
  ]);
});

test('requires the signature name and its confirmation', () => {
  expect(listMessages({ signature_name: ' ', signature_confirmed: false })).toEqual([
    'Type your name to sign',
    'Check the box to confirm your signature',
  ]);
});
