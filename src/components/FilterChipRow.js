import { StyleSheet, View } from 'react-native';
import { SPACING_TOKENS } from '../constants/theme';

export default function FilterChipRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING_TOKENS.sm },
});
