import { formatInteger } from '@rigwalk/common';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { COLOR_TOKENS, RADIUS_TOKENS, SHADOW_TOKENS, SPACING_TOKENS } from '../../constants/theme';

/** count is undefined until it has loaded. */
export default function MetricTile({ label, count, color = COLOR_TOKENS.brand, onPress }) {
  const countText = count === undefined ? null : formatInteger(count);

  return (
    <Touchable
      aria-label={`${label}: ${countText ?? 'not loaded'}`}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: color }]}
    >
      <AppText
        variant="display"
        color={COLOR_TOKENS.textInverse}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {countText ?? '–'}
      </AppText>
      <AppText variant="detailStrong" color={COLOR_TOKENS.textInverse} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: SPACING_TOKENS.xs,
    paddingTop: SPACING_TOKENS.sm,
    paddingBottom: SPACING_TOKENS.md,
    borderRadius: RADIUS_TOKENS.card,
    boxShadow: SHADOW_TOKENS.card,
  },
});
