import { MAX_TEMPLATE_ITEM_COUNT } from '@rigwalk/common';
import { screen, waitFor } from '@testing-library/react-native';
import ItemCard from '../../src/screens/inspectionForm/ItemCard';
import { createTestTemplate } from '../support/testRecords';
import { pressButton, readAsyncStorage, typeText } from './support';
import { markDefect } from './support/inspectionActions';
import setUpDriverFleet from './support/setUpDriverFleet';

// Records each render, and lets a test make one throw.
jest.mock('../../src/screens/inspectionForm/ItemCard', () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual('../../src/screens/inspectionForm/ItemCard').default),
}));

const fleet = setUpDriverFleet();

function waitForAutosave(text) {
  return waitFor(() => expect(JSON.stringify(readAsyncStorage())).toContain(text));
}

test('a tap and a keystroke in a 200-item form render no other item', async () => {
  const items = Array.from({ length: MAX_TEMPLATE_ITEM_COUNT }, (_, index) => ({
    section: 'Parts',
    label: `Part ${index + 1}`,
    required: true,
  }));
  await createTestTemplate(fleet.adminClient, { is_default: true, items });
  await fleet.openForm();
  await screen.findByText('Part 200');
  ItemCard.mockClear();

  await pressButton('Defect: Part 2');
  await typeText('Note for Part 2', 'Cracked');
  await screen.findByText('1 of 200 answered');
  await waitForAutosave('Cracked');

  const renderedTitles = new Set(ItemCard.mock.calls.map(([props]) => props.title));
  expect([...renderedTitles]).toEqual(['Part 2']);
});

test('a render error shows a recovery screen and loses no draft', async () => {
  await fleet.openForm();
  await markDefect('Horn', 'No sound');
  await waitForAutosave('No sound');
  const renderItemCard = ItemCard.getMockImplementation();
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  ItemCard.mockImplementation(() => {
    throw new Error('Injected render error');
  });

  await pressButton('Pass: Tires');
  await screen.findByText('Something went wrong');
  ItemCard.mockImplementation(renderItemCard);
  consoleError.mockRestore();
  await pressButton('Reload Rigwalk');
  await pressButton('Draft');

  expect(await screen.findByLabelText('Note for Horn')).toHaveDisplayValue('No sound');
});
