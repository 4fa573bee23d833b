import { formatInteger, FUEL_LEVEL_LABELS, MAX_MILEAGE, ODOMETER_LABELS } from '@rigwalk/common';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import Notice from '../../components/Notice';
import TextField from '../../components/TextField';
import { TYPOGRAPHY_TOKENS } from '../../constants/theme';
import createOptions from '../../utils/createOptions';
import ChoiceGroup from './ChoiceGroup';
import FormCard from './FormCard';
import getOdometerWarning from './getOdometerWarning';

const FUEL_OPTIONS = createOptions(FUEL_LEVEL_LABELS).map((option) => ({
  ...option,
  accessibilityLabel: `Fuel ${option.label}`,
}));

export default function ReadingsCard({ control, createViewRef, type, knownMileage }) {
  const odometer = useController({ control, name: 'odometer' });
  const fuelLevel = useController({ control, name: 'fuel_level' });
  // Every reading is too low until its last digit has been typed.
  const [isTyping, setIsTyping] = useState(false);
  const warning = !isTyping && getOdometerWarning(odometer.field.value, knownMileage);

  function selectFuelLevel(value) {
    // The iOS number pad has no key that closes it.
    Keyboard.dismiss();
    fuelLevel.field.onChange(value);
  }

  return (
    <FormCard
      ref={createViewRef('odometer', 'fuel_level')}
      isInvalid={odometer.fieldState.invalid || fuelLevel.fieldState.invalid}
    >
      <TextField
        label={ODOMETER_LABELS[type]}
        labelDetail={knownMileage > 0 && `Last known ${formatInteger(knownMileage)}`}
        placeholder="Odometer"
        value={odometer.field.value}
        errorMessage={odometer.fieldState.error?.message}
        onChangeText={odometer.field.onChange}
        onFocus={() => setIsTyping(true)}
        onBlur={() => setIsTyping(false)}
        inputMode="numeric"
        maxLength={formatInteger(MAX_MILEAGE).length}
        autoComplete="off"
        style={styles.odometer}
      />
      <ChoiceGroup
        label="Fuel level"
        options={FUEL_OPTIONS}
        value={fuelLevel.field.value}
        errorMessage={fuelLevel.fieldState.error?.message}
        onChange={selectFuelLevel}
      />
      {warning && <Notice severity="warning" {...warning} />}
    </FormCard>
  );
}

const styles = StyleSheet.create({
  odometer: { fontSize: TYPOGRAPHY_TOKENS.heading.fontSize },
});
