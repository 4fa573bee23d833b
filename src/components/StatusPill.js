import { StyleSheet, View } from 'react-native';
import { COLOR_TOKENS, RADIUS_TOKENS, SPACING_TOKENS } from '../constants/theme';
import AppText from './AppText';

export default function StatusPill({ label, color }) {
  return (
    <View style={[styles.pill, { backgroundColor: color }]}>
      <AppText variant="caption" color={COLOR_TOKENS.textInverse}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    justifyContent: 'center',
    minHeight: 26,
    paddingHorizontal: SPACING_TOKENS.md,
    borderRadius: RADIUS_TOKENS.pill,
  },
});
