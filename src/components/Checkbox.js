import { StyleSheet } from 'react-native';
import { COLOR_TOKENS, SIZE_TOKENS, SPACING_TOKENS } from '../constants/theme';
import AppText from './AppText';
import Field from './Field';
import Icon from './Icon';
import Touchable from './Touchable';

export default function Checkbox({ label, isChecked, errorMessage, onChange }) {
  const uncheckedColor = errorMessage ? COLOR_TOKENS.danger : COLOR_TOKENS.textSecondary;

  return (
    <Field errorMessage={errorMessage}>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
        style={styles.row}
      >
        <Icon
          name={isChecked ? 'check-box' : 'check-box-outline-blank'}
          size={32}
          color={isChecked ? COLOR_TOKENS.brand : uncheckedColor}
        />
        <AppText variant="detail" color={COLOR_TOKENS.text}>
          {label}
        </AppText>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_TOKENS.md,
    minHeight: SIZE_TOKENS.touchTarget,
  },
});
