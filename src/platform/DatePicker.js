import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Button from '../components/Button';
import { COLOR_TOKENS } from '../constants/theme';

function AndroidDateDialog({ value, maximumDate, onSelect, onClose }) {
  const handleSelect = useEffectEvent(onSelect);
  const handleClose = useEffectEvent(onClose);
  const getInitialDates = useEffectEvent(() => ({ value, maximumDate }));

  // Runs once per mount, because a second open() would reset the user's selection.
  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getInitialDates(),
      mode: 'date',
      onValueChange: (_event, date) => {
        handleSelect(date);
        handleClose();
      },
      onDismiss: () => handleClose(),
      onError: () => handleClose(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}

function IosInlineCalendar({ value, maximumDate, accessibilityLabel, onSelect, onClose }) {
  return (
    <>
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
      <Button label="Close calendar" variant="text" onPress={onClose} />
    </>
  );
}

/**
 * Is open while it is mounted, and calls onClose when the user has finished. On iOS, onSelect is
 * called for every change, which includes each turn of the month and year wheels.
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
