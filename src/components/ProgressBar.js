import { StyleSheet, View } from 'react-native';
import { COLOR_TOKENS } from '../constants/theme';

/** fraction is from 0 to 1. */
export default function ProgressBar({
  fraction,
  accessibilityLabel,
  color = COLOR_TOKENS.success,
}) {
  const percent = Math.round(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: COLOR_TOKENS.divider },
  fill: { height: '100%' },
});
