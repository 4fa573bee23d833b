import { Keyboard, StyleSheet } from 'react-native';
import { COLOR_TOKENS, SPACING_TOKENS } from '../constants/theme';
import AppText from './AppText';
import Field from './Field';
import Icon from './Icon';
import inputStyles from './inputStyles';
import Touchable from './Touchable';

/** A field that shows a chosen value. onPress opens the sheet or picker that changes it. */
export default function SelectField({
  label,
  valueText,
  placeholder,
  icon = 'arrow-drop-down',
  onPress,
  ...fieldProps
}) {
  const displayedText = valueText ?? placeholder;

  return (
    <Field label={label} {...fieldProps}>
      <Touchable
        aria-label={`${label}: ${displayedText}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[inputStyles.box, styles.box, fieldProps.errorMessage && inputStyles.invalid]}
      >
        <AppText color={valueText ? COLOR_TOKENS.text : COLOR_TOKENS.textPlaceholder}>
          {displayedText}
        </AppText>
        <Icon name={icon} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'space-between', gap: SPACING_TOKENS.sm, padding: SPACING_TOKENS.md },
});
