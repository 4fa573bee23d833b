import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { COLOR_TOKENS, SPACING_TOKENS, TYPOGRAPHY_TOKENS } from '../constants/theme';
import Field from './Field';
import inputStyles from './inputStyles';

/** leading and trailing are elements inside the box. Other props go to the TextInput. */
export default function TextField({
  label,
  accessibilityLabel = label,
  labelDetail,
  hint,
  errorMessage,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} labelDetail={labelDetail} hint={hint} errorMessage={errorMessage}>
      <View
        style={[
          inputStyles.box,
          isFocused && inputStyles.focused,
          errorMessage && inputStyles.invalid,
          inputProps.readOnly && inputStyles.readOnly,
        ]}
      >
        {leading}
        <TextInput
          aria-label={accessibilityLabel}
          placeholderTextColor={COLOR_TOKENS.textPlaceholder}
          onFocus={() => {
            setIsFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: SPACING_TOKENS.md,
    fontSize: TYPOGRAPHY_TOKENS.body.fontSize,
    color: COLOR_TOKENS.text,
  },
  multiline: { minHeight: 76, maxHeight: 160, textAlignVertical: 'top' },
});
