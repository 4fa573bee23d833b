import { ActivityIndicator, StyleSheet } from 'react-native';
import { COLOR_TOKENS, RADIUS_TOKENS, SIZE_TOKENS, SPACING_TOKENS } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** variant is "primary", "outline" or "text". */
export default function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  isLoading = false,
  disabled = false,
  onPress,
  style,
}) {
  const contentColor = variant === 'primary' ? COLOR_TOKENS.textInverse : COLOR_TOKENS.brandDark;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}
    >
      {isLoading && <ActivityIndicator color={contentColor} />}
      {!isLoading && icon && (
        <Icon name={icon} size={SIZE_TOKENS.mediumIcon} color={contentColor} />
      )}
      <AppText variant="label" color={contentColor} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING_TOKENS.sm,
    minHeight: SIZE_TOKENS.touchTarget,
    paddingHorizontal: SPACING_TOKENS.md,
    paddingVertical: SPACING_TOKENS.xs,
    borderRadius: RADIUS_TOKENS.card,
  },
  primary: { minHeight: SIZE_TOKENS.glovedTouchTarget, backgroundColor: COLOR_TOKENS.brand },
  outline: { borderWidth: 1, borderColor: COLOR_TOKENS.brand, backgroundColor: COLOR_TOKENS.card },
  text: { paddingHorizontal: SPACING_TOKENS.sm },
});
