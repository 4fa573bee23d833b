import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Field from '../../components/Field';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { COLOR_TOKENS, RADIUS_TOKENS, SIZE_TOKENS, SPACING_TOKENS } from '../../constants/theme';

function Choice({
  label,
  accessibilityLabel = label,
  selectedIcon,
  selectedColor = COLOR_TOKENS.charcoal,
  allowsDoubleTap,
  isSelected,
  onPress,
}) {
  const contentColor = isSelected ? COLOR_TOKENS.textInverse : COLOR_TOKENS.charcoal;

  return (
    <Touchable
      role="radio"
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      allowsDoubleTap={allowsDoubleTap}
      onPress={onPress}
      style={[
        styles.choice,
        isSelected && { borderColor: selectedColor, backgroundColor: selectedColor },
      ]}
    >
      {isSelected && selectedIcon && (
        <Icon name={selectedIcon} size={SIZE_TOKENS.mediumIcon} color={contentColor} />
      )}
      <AppText variant="label" color={contentColor} maxFontSizeMultiplier={1.4} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

/** A row of large radio buttons. Each of options has a value and the props of its Choice. */
export default function ChoiceGroup({ options, value, onChange, ...fieldProps }) {
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" style={[styles.row, options.length > 2 && styles.denseRow]}>
        {options.map((option) => (
          <Choice
            key={option.value}
            {...option}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING_TOKENS.sm },
  // Keeps five choices 48 dp wide on a 320 dp screen.
  denseRow: { gap: SPACING_TOKENS.xs },
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING_TOKENS.xs,
    minHeight: SIZE_TOKENS.glovedTouchTarget,
    paddingHorizontal: 2,
    borderWidth: 1.5,
    borderColor: COLOR_TOKENS.inputBorder,
    borderRadius: RADIUS_TOKENS.control,
    backgroundColor: COLOR_TOKENS.card,
  },
});
