import { Children, cloneElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING_TOKENS } from '../constants/theme';

/** Lays buttons out side by side, and on separate lines when their labels do not fit. */
export default function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((button) => cloneElement(button, { style: styles.button }))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING_TOKENS.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
