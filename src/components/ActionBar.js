import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLOR_TOKENS, RADIUS_TOKENS, SHADOW_TOKENS, SPACING_TOKENS } from '../constants/theme';

/** The fixed bar at the bottom of a screen. It stays above the keyboard. */
export default function ActionBar({ onLayout, children }) {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        onLayout={onLayout}
        style={[styles.bar, { paddingBottom: SPACING_TOKENS.md + insets.bottom }]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: SPACING_TOKENS.sm,
    paddingTop: SPACING_TOKENS.md,
    paddingHorizontal: SPACING_TOKENS.lg,
    borderTopLeftRadius: RADIUS_TOKENS.panel,
    borderTopRightRadius: RADIUS_TOKENS.panel,
    backgroundColor: COLOR_TOKENS.card,
    boxShadow: SHADOW_TOKENS.actionBar,
  },
});
