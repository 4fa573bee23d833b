import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ScreenScrollView from '../../components/ScreenScrollView';
import { COLOR_TOKENS, RADIUS_TOKENS, SPACING_TOKENS } from '../../constants/theme';
import useScrollContentStyle from '../../hooks/useScrollContentStyle';

// The space between the caret and the keyboard, for the field's error and the submit button.
const KEYBOARD_BOTTOM_OFFSET = 130;

/** The frame of every signed-out screen: a centered card on a dark backdrop. */
export default function SignedOutScreen({ children }) {
  const insets = useSafeAreaInsets();
  const contentStyle = useScrollContentStyle();

  return (
    <View style={[styles.backdrop, { paddingTop: insets.top }]}>
      <ScreenScrollView
        bottomOffset={KEYBOARD_BOTTOM_OFFSET}
        contentContainerStyle={[contentStyle, styles.content]}
      >
        <View style={styles.card}>{children}</View>
      </ScreenScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: COLOR_TOKENS.backdrop },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  card: {
    width: '100%',
    maxWidth: 420,
    gap: SPACING_TOKENS.md,
    padding: SPACING_TOKENS.xxl,
    borderRadius: RADIUS_TOKENS.panel,
    backgroundColor: COLOR_TOKENS.card,
  },
});
