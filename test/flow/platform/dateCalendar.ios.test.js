import { render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import DateRangeFields from '../../../src/components/DateRangeFields';
import { PlatformProvider } from '../../../src/context/PlatformContext';
import DatePicker from '../../../src/platform/DatePicker';
import { selectDate } from '../support/fakes/datePicker';
import { pressButton } from '../support/input';

jest.mock('../../../src/hooks/useCurrentDate', () => () => '2026-06-01');

function MarchRangeFields() {
  const [range, setRange] = useState({ from: '2026-03-01', to: '2026-03-31' });

  return (
    <PlatformProvider adapters={{ DatePicker }}>
      <DateRangeFields range={range} presetNames={[]} onChange={setRange} />
    </PlatformProvider>
  );
}

test('keeps To when the month wheel of From passes it and returns', async () => {
  render(<MarchRangeFields />);
  await pressButton(/^From: /);

  await selectDate(new Date(2026, 3, 1));
  await selectDate(new Date(2026, 1, 1));

  expect(screen.getByLabelText('From: Feb 1, 2026')).toBeOnTheScreen();
  expect(screen.getByLabelText('To: Mar 31, 2026')).toBeOnTheScreen();
});
