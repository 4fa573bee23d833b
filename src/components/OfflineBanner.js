import { StyleSheet, View } from 'react-native';
import { COLOR_TOKENS, SPACING_TOKENS } from '../constants/theme';
import useIsOnline from '../hooks/useIsOnline';
import { useQueuedRecordCount } from '../hooks/useLocalRecords';
import { formatCount } from '../utils/textFormats';
import IconRow from './IconRow';

export default function OfflineBanner() {
  const isOnline = useIsOnline();
  const queuedCount = useQueuedRecordCount();

  if (isOnline) {
    return null;
  }

  const message =
    queuedCount > 0
      ? `Offline. ${formatCount(queuedCount, 'inspection')} will send when you reconnect.`
      : 'Offline. You can still do inspections.';

  return (
    <View aria-live="polite" style={styles.banner}>
      <IconRow icon="cloud-off" text={message} color={COLOR_TOKENS.textInverse} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: SPACING_TOKENS.lg,
    paddingVertical: SPACING_TOKENS.sm,
    backgroundColor: COLOR_TOKENS.charcoal,
  },
});
