import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { COLOR_TOKENS, RADIUS_TOKENS, SPACING_TOKENS } from '../../constants/theme';

const ACTIVE_STRIPE_WIDTH = 4;

export default function MenuRow({ icon, label, isActive = false, onPress, style }) {
  return (
    <Touchable
      aria-label={label}
      aria-selected={isActive}
      onPress={onPress}
      style={[styles.row, isActive && styles.activeRow, style]}
    >
      <Icon name={icon} color={COLOR_TOKENS.textInverse} />
      <AppText variant="label" color={COLOR_TOKENS.textInverse}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_TOKENS.lg,
    minHeight: 52,
    paddingHorizontal: SPACING_TOKENS.lg,
    borderRadius: RADIUS_TOKENS.control,
  },
  activeRow: {
    paddingLeft: SPACING_TOKENS.lg - ACTIVE_STRIPE_WIDTH,
    borderLeftWidth: ACTIVE_STRIPE_WIDTH,
    borderLeftColor: COLOR_TOKENS.textInverse,
    backgroundColor: COLOR_TOKENS.brandDark,
  },
});
