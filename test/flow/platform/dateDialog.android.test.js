import { render } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import DatePicker from '../../../src/platform/DatePicker';
import { dismissDatePicker, selectDate } from '../support/fakes/datePicker';

test('calls onClose when the user cancels the dialog', async () => {
  const onClose = jest.fn();
  render(<DatePicker value={new Date()} onClose={onClose} />);

  await dismissDatePicker();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('calls onClose when the user confirms a date', async () => {
  const onClose = jest.fn();
  render(<DatePicker value={new Date()} onSelect={jest.fn()} onClose={onClose} />);

  await selectDate(new Date());

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('does not reopen the dialog on a later render', () => {
  const openSpy = jest.spyOn(NativeModules.RNCDatePicker, 'open');
  const { rerender } = render(<DatePicker value={new Date()} onSelect={jest.fn()} />);

  rerender(<DatePicker value={new Date()} onSelect={jest.fn()} />);

  expect(openSpy).toHaveBeenCalledTimes(1);
});
