import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { COLOR_TOKENS, SIZE_TOKENS, SPACING_TOKENS, TYPOGRAPHY_TOKENS } from '../constants/theme';
import useScrollContentStyle from '../hooks/useScrollContentStyle';
import BottomSheet from './BottomSheet';
import Button from './Button';
import Field from './Field';
import inputStyles from './inputStyles';
import SelectField from './SelectField';

function OptionPicker({ label, options, value, placeholder, onChange, ...pickerProps }) {
  return (
    <Picker
      accessibilityLabel={label}
      selectedValue={value}
      onValueChange={(selectedValue) => onChange(selectedValue)}
      {...pickerProps}
    >
      {placeholder && <Picker.Item label={placeholder} value="" />}
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );
}

function WheelField({ labelDetail, errorMessage, ...pickerProps }) {
  const { label, options, value, placeholder } = pickerProps;
  const [isOpen, setIsOpen] = useState(false);
  const contentStyle = useScrollContentStyle();
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <SelectField
        label={label}
        labelDetail={labelDetail}
        valueText={options.find((option) => option.value === value)?.label}
        placeholder={placeholder}
        errorMessage={errorMessage}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={label} onClose={closeSheet}>
          <View style={contentStyle}>
            <OptionPicker itemStyle={styles.wheelItem} {...pickerProps} />
            <Button label="Done" onPress={closeSheet} />
          </View>
        </BottomSheet>
      )}
    </>
  );
}

function DropdownField({ labelDetail, errorMessage, ...pickerProps }) {
  return (
    <Field label={pickerProps.label} labelDetail={labelDetail} errorMessage={errorMessage}>
      <View style={[inputStyles.box, errorMessage && inputStyles.invalid]}>
        <OptionPicker
          mode="dropdown"
          dropdownIconColor={COLOR_TOKENS.textSecondary}
          onFocus={() => Keyboard.dismiss()}
          style={[styles.dropdown, pickerProps.value === '' && styles.placeholder]}
          {...pickerProps}
        />
      </View>
    </Field>
  );
}

/**
 * Takes label, labelDetail, options, value, placeholder, errorMessage and onChange. options is
 * [{ value, label }] with string values. placeholder adds a first option whose value is "".
 */
export default function PickerField(fieldProps) {
  // The iOS picker is a tall wheel with no closed state, so a field opens it in a sheet.
  return Platform.OS === 'ios' ? <WheelField {...fieldProps} /> : <DropdownField {...fieldProps} />;
}

const styles = StyleSheet.create({
  wheelItem: { color: COLOR_TOKENS.text },
  dropdown: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE_TOKENS.input,
    marginRight: SPACING_TOKENS.sm,
    paddingLeft: SPACING_TOKENS.sm,
    borderWidth: 0,
    fontSize: TYPOGRAPHY_TOKENS.body.fontSize,
    color: COLOR_TOKENS.text,
    backgroundColor: 'transparent',
  },
  placeholder: { color: COLOR_TOKENS.textPlaceholder },
});
