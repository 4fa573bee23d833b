import { Modal, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLOR_TOKENS, RADIUS_TOKENS, SPACING_TOKENS } from '../constants/theme';
import AppText from './AppText';
import IconButton from './IconButton';
import Touchable from './Touchable';

/** A modal sheet that is open while it is mounted. Its content provides padding and scrolling. */
export default function BottomSheet({ title, isFullHeight = false, onClose, children }) {
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Touchable
          aria-hidden
          onPress={onClose}
          style={[styles.dismissArea, { marginTop: insets.top }]}
        />
        <View aria-modal style={[styles.sheet, isFullHeight && styles.fullHeight]}>
          <View style={styles.header}>
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            <IconButton icon="close" accessibilityLabel="Close" onPress={onClose} />
          </View>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: COLOR_TOKENS.scrim },
  dismissArea: { flexGrow: 1, minHeight: SPACING_TOKENS.xxxl },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS_TOKENS.pill,
    borderTopRightRadius: RADIUS_TOKENS.pill,
    backgroundColor: COLOR_TOKENS.card,
  },
  fullHeight: { height: '88%' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACING_TOKENS.xs,
    paddingLeft: SPACING_TOKENS.lg,
    borderBottomWidth: 1,
    borderBottomColor: COLOR_TOKENS.divider,
  },
});
