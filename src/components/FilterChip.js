import { StyleSheet, View } from 'react-native';
import { COLOR_TOKENS, RADIUS_TOKENS, SIZE_TOKENS, SPACING_TOKENS } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A chip that toggles a filter or, with opensSheet, opens a sheet of filter values. */
export default function FilterChip({
  label,
  accessibilityLabel = label,
  isActive,
  opensSheet = false,
  onPress,
}) {
  const contentColor = isActive ? COLOR_TOKENS.textInverse : COLOR_TOKENS.charcoal;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isActive}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View
        style={[styles.chip, opensSheet && styles.chipWithArrow, isActive && styles.activeChip]}
      >
        {isActive && (
          <Icon
            name="check"
            size={SIZE_TOKENS.smallIcon}
            color={contentColor}
            style={styles.checkIcon}
          />
        )}
        <AppText variant="detailStrong" color={contentColor} numberOfLines={1}>
          {label}
        </AppText>
        {opensSheet && (
          <Icon name="arrow-drop-down" size={SIZE_TOKENS.mediumIcon} color={contentColor} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { justifyContent: 'center', maxWidth: '100%', minHeight: SIZE_TOKENS.touchTarget },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 40,
    paddingHorizontal: SPACING_TOKENS.md,
    borderRadius: RADIUS_TOKENS.pill,
    backgroundColor: COLOR_TOKENS.divider,
  },
  chipWithArrow: { paddingRight: 2 },
  activeChip: { backgroundColor: COLOR_TOKENS.brand },
  checkIcon: { marginRight: SPACING_TOKENS.xs },
});
