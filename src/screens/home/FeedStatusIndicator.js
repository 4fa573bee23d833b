import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { COLOR_TOKENS, SPACING_TOKENS } from '../../constants/theme';
import { FEED_STATUS } from '../../hooks/useLiveFeed';

const FEED_STATUS_STYLES = {
  [FEED_STATUS.CONNECTING]: { label: 'Connecting…', color: COLOR_TOKENS.neutral },
  [FEED_STATUS.LIVE]: { label: 'Live', color: COLOR_TOKENS.success },
  [FEED_STATUS.RECONNECTING]: { label: 'Reconnecting…', color: COLOR_TOKENS.warning },
  [FEED_STATUS.OFFLINE]: { label: 'Paused', color: COLOR_TOKENS.neutral },
};

export default function FeedStatusIndicator({ status }) {
  const { label, color } = FEED_STATUS_STYLES[status];

  return (
    <View accessible aria-label={`Updates: ${label}`} style={styles.indicator}>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <AppText variant="detail" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: SPACING_TOKENS.xs },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
