import { useState } from 'react';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import DateRangeFields from '../../components/DateRangeFields';
import SheetScrollView from '../../components/SheetScrollView';
import useCurrentDate from '../../hooks/useCurrentDate';
import { getDateRangePresets } from '../../utils/dateRanges';

const PRESET_NAMES = ['today', 'lastSevenDays', 'lastMonth'];

/** selectedRange and the argument of onSelect are `{ from, to }`, or null for all dates. */
export default function DateFilterSheet({ selectedRange, onSelect, onClose }) {
  const presets = getDateRangePresets(useCurrentDate());
  const [range, setRange] = useState(selectedRange ?? presets.today.range);

  function applyRange(appliedRange) {
    onClose();
    onSelect(appliedRange);
  }

  return (
    <BottomSheet title="Dates" onClose={onClose}>
      <SheetScrollView>
        <DateRangeFields range={range} presetNames={PRESET_NAMES} onChange={setRange} />
        <ButtonRow>
          <Button label="All dates" variant="outline" onPress={() => applyRange(null)} />
          <Button label="Apply" onPress={() => applyRange(range)} />
        </ButtonRow>
      </SheetScrollView>
    </BottomSheet>
  );
}
