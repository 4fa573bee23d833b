import { render } from '@testing-library/react-native';
import { requestConfirmation } from '../../../src/platform/confirmationDialog';
import DatePicker from '../../../src/platform/DatePicker';
import { answerAlert } from '../support/fakes/alerts';
import { selectDate } from '../support/fakes/datePicker';

const INITIAL_DATE = new Date(2026, 2, 1);
const SELECTED_DATE = new Date(2026, 2, 15);

describe('requestConfirmation', () => {
  test.each([
    ['Discard', true],
    ['Cancel', false],
  ])('resolves the button "%s" to %s', async (buttonLabel, expectedResult) => {
    const resultPromise = requestConfirmation({ title: 'Discard draft?', confirmLabel: 'Discard' });

    await answerAlert(buttonLabel);

    expect(await resultPromise).toBe(expectedResult);
  });
});

describe('DatePicker', () => {
  test('passes the selected date to onSelect', async () => {
    const onSelect = jest.fn();
    render(<DatePicker value={INITIAL_DATE} onSelect={onSelect} onClose={jest.fn()} />);

    await selectDate(SELECTED_DATE);

    expect(onSelect.mock.calls).toEqual([[SELECTED_DATE]]);
  });

  test('calls the onSelect of the latest render', async () => {
    const latestOnSelect = jest.fn();
    const { rerender } = render(
      <DatePicker value={INITIAL_DATE} onSelect={jest.fn()} onClose={jest.fn()} />,
    );
    rerender(<DatePicker value={INITIAL_DATE} onSelect={latestOnSelect} onClose={jest.fn()} />);

    await selectDate(SELECTED_DATE);

    expect(latestOnSelect).toHaveBeenCalledTimes(1);
  });

  test('limits the selection to maximumDate', async () => {
    const maximumDate = new Date(2026, 2, 10);
    const onSelect = jest.fn();
    render(
      <DatePicker
        value={INITIAL_DATE}
        maximumDate={maximumDate}
        onSelect={onSelect}
        onClose={jest.fn()}
      />,
    );

    await selectDate(SELECTED_DATE);

    expect(onSelect).toHaveBeenCalledWith(maximumDate);
  });
});
