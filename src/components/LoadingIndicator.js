import { ActivityIndicator, StyleSheet } from 'react-native';
import { COLOR_TOKENS, SPACING_TOKENS } from '../constants/theme';

export default function LoadingIndicator() {
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={COLOR_TOKENS.brand}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { padding: SPACING_TOKENS.xxxl },
});
