import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING_TOKENS } from '../constants/theme';
import { usePlatform } from '../context/PlatformContext';
import useCurrentDate from '../hooks/useCurrentDate';
import {
  findDateRangePreset,
  formatCalendarDate,
  getDateRangePresets,
  setDateRangeBound,
} from '../utils/dateRanges';
import FieldError from './FieldError';
import FilterChip from './FilterChip';
import FilterChipRow from './FilterChipRow';
import SelectField from './SelectField';

const BOUND_LABELS = { from: 'From', to: 'To' };

/** Edits a `{ from, to }` range. presetNames are keys of the result of getDateRangePresets. */
export default function DateRangeFields({ range, presetNames, errorMessage, onChange }) {
  const { DatePicker } = usePlatform();
  const currentDate = useCurrentDate();
  const [openBoundName, setOpenBoundName] = useState(null);
  // Selections apply to this copy, so a wheel that passes the other bound and returns restores it.
  const [rangeAtOpen, setRangeAtOpen] = useState(null);
  const presets = presetNames.map((presetName) => getDateRangePresets(currentDate)[presetName]);
  const activePreset = findDateRangePreset(range, currentDate);
  const closePicker = () => setOpenBoundName(null);

  function openPicker(boundName) {
    setOpenBoundName(boundName);
    setRangeAtOpen(range);
  }

  function selectPreset(preset) {
    closePicker();
    onChange(preset.range);
  }

  function selectDate(date) {
    onChange(setDateRangeBound(rangeAtOpen, openBoundName, formatCalendarDate(date)));
  }

  return (
    <View style={styles.container}>
      <FilterChipRow>
        {presets.map((preset) => (
          <FilterChip
            key={preset.label}
            label={preset.label}
            isActive={preset.label === activePreset?.label}
            onPress={() => selectPreset(preset)}
          />
        ))}
      </FilterChipRow>
      <View style={styles.bounds}>
        {Object.entries(BOUND_LABELS).map(([boundName, label]) => (
          <View key={boundName} style={styles.bound}>
            <SelectField
              label={label}
              valueText={format(parseISO(range[boundName]), 'MMM d, yyyy')}
              icon={boundName === openBoundName ? 'edit-calendar' : 'event'}
              onPress={() => openPicker(boundName)}
            />
          </View>
        ))}
      </View>
      <FieldError message={errorMessage} />
      {openBoundName && (
        <DatePicker
          key={openBoundName}
          value={parseISO(range[openBoundName])}
          maximumDate={parseISO(currentDate)}
          accessibilityLabel={`${BOUND_LABELS[openBoundName]} date`}
          onSelect={selectDate}
          onClose={closePicker}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING_TOKENS.sm },
  bounds: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING_TOKENS.md },
  bound: { flexGrow: 1, flexBasis: 156 },
});
