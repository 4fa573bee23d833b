import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { COLOR_TOKENS } from '../constants/theme';

function AndroidDateDialog({ value, maximumDate, onSelect, onDismiss }) {
  const handleSelect = useEffectEvent(onSelect);
  const handleDismiss = useEffectEvent(onDismiss);
  const getInitialDates = useEffectEvent(() => ({ value, maximumDate }));

  // Runs once per mount, because a second open() would reset the user's selection.
  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getInitialDates(),
      mode: 'date',
      onValueChange: (_event, date) => handleSelect(date),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}

function IosInlineCalendar({ value, maximumDate, accessibilityLabel, onSelect }) {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={value}
      maximumDate={maximumDate}
      accentColor={COLOR_TOKENS.brand}
      themeVariant="light"
      accessibilityLabel={accessibilityLabel}
      onValueChange={(_event, date) => onSelect(date)}
      style={styles.calendar}
    />
  );
}

/**
 * Mount it only while it is open. The iOS calendar has no buttons, never calls onDismiss and does
 * not report a tap on `value`, so the caller provides a way to close it.
 */
export default function DatePicker(props) {
  return Platform.OS === 'android' ? (
    <AndroidDateDialog {...props} />
  ) : (
    <IosInlineCalendar {...props} />
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
