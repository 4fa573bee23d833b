import { formatInteger } from '@rigwalk/common';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { COLOR_TOKENS, RADIUS_TOKENS, SIZE_TOKENS, SPACING_TOKENS } from '../../../constants/theme';
import { formatCount } from '../../../utils/textFormats';

export default function LegendButton({ label, color, count, isSelected, onPress }) {
  const textColor = isSelected ? COLOR_TOKENS.textInverse : undefined;

  return (
    <Touchable
      aria-label={`${label}: ${formatCount(count, 'vehicle')}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.button, isSelected && { backgroundColor: color }]}
    >
      <Icon
        name={isSelected ? 'check' : 'circle'}
        size={SIZE_TOKENS.smallIcon}
        color={textColor ?? color}
      />
      <View style={styles.text}>
        <AppText variant="label" color={textColor}>
          {formatInteger(count)}
        </AppText>
        <AppText variant="detail" color={textColor}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_TOKENS.sm,
    minHeight: SIZE_TOKENS.touchTarget,
    padding: SPACING_TOKENS.xs,
    paddingLeft: SPACING_TOKENS.sm,
    borderRadius: RADIUS_TOKENS.control,
  },
  text: { flex: 1 },
});
