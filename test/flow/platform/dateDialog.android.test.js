import { render } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import DatePicker from '../../../src/platform/DatePicker';
import { dismissDatePicker } from '../support/fakes/datePicker';

test('calls onDismiss when the user cancels the dialog', async () => {
  const onDismiss = jest.fn();
  render(<DatePicker value={new Date()} onDismiss={onDismiss} />);

  await dismissDatePicker();

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('does not reopen the dialog on a later render', () => {
  const openSpy = jest.spyOn(NativeModules.RNCDatePicker, 'open');
  const { rerender } = render(<DatePicker value={new Date()} onSelect={jest.fn()} />);

  rerender(<DatePicker value={new Date()} onSelect={jest.fn()} />);

  expect(openSpy).toHaveBeenCalledTimes(1);
});
