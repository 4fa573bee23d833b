import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING_TOKENS } from '../constants/theme';

/** The contentContainerStyle of a screen's list or scroll view, clear of the home indicator. */
export default function useScrollContentStyle() {
  const insets = useSafeAreaInsets();

  return {
    gap: SPACING_TOKENS.md,
    padding: SPACING_TOKENS.lg,
    paddingBottom: SPACING_TOKENS.lg + insets.bottom,
  };
}
