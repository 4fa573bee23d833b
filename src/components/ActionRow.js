import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { COLOR_TOKENS, SPACING_TOKENS } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import IconCircle from './IconCircle';
import Touchable from './Touchable';

/** A row of a settings list or an action sheet. iconColors is { color, backgroundColor }. */
export default function ActionRow({
  icon,
  iconColors,
  label,
  description,
  isDestructive = false,
  isLoading = false,
  disabled = false,
  onPress,
}) {
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={styles.row}
    >
      <IconCircle icon={icon} diameter={44} {...iconColors} />
      <View style={styles.text}>
        <AppText variant="label" color={isDestructive ? COLOR_TOKENS.danger : COLOR_TOKENS.text}>
          {label}
        </AppText>
        {description && <AppText variant="detail">{description}</AppText>}
      </View>
      {isLoading ? <ActivityIndicator color={COLOR_TOKENS.brand} /> : <Icon name="chevron-right" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_TOKENS.md,
    paddingVertical: SPACING_TOKENS.xs,
  },
  text: { flex: 1 },
});
