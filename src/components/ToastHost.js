import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { COLOR_TOKENS, RADIUS_TOKENS, SHADOW_TOKENS, SPACING_TOKENS } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';

const VISIBILITY_DURATION_MS = 3500;
const ACTION_BAR_CLEARANCE = 96;

function ToastMessage({ icon, backgroundColor, message }) {
  return (
    <View style={[styles.toast, { backgroundColor }]}>
      <Icon name={icon} color={COLOR_TOKENS.textInverse} />
      <AppText variant="label" color={COLOR_TOKENS.textInverse}>
        {message}
      </AppText>
    </View>
  );
}

// A hidden toast stays mounted off screen, where a screen reader would still find its text.
const TOAST_RENDERERS = {
  success: ({ isVisible, text1 }) =>
    isVisible && (
      <ToastMessage icon="check-circle" backgroundColor={COLOR_TOKENS.success} message={text1} />
    ),
  error: ({ isVisible, text1 }) =>
    isVisible && (
      <ToastMessage icon="error" backgroundColor={COLOR_TOKENS.danger} message={text1} />
    ),
};

export default function ToastHost() {
  const insets = useSafeAreaInsets();

  return (
    <Toast
      config={TOAST_RENDERERS}
      position="bottom"
      bottomOffset={insets.bottom + ACTION_BAR_CLEARANCE}
      visibilityTime={VISIBILITY_DURATION_MS}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_TOKENS.sm,
    maxWidth: '90%',
    paddingHorizontal: SPACING_TOKENS.lg,
    paddingVertical: SPACING_TOKENS.md,
    borderRadius: RADIUS_TOKENS.card,
    boxShadow: SHADOW_TOKENS.card,
    pointerEvents: 'none',
  },
});
