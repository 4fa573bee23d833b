import { StyleSheet, View } from 'react-native';
import { SPACING_TOKENS } from '../constants/theme';
import AppText from './AppText';
import FieldError from './FieldError';

/** The label, hint and error around a form control. labelDetail appears at the label's right. */
export default function Field({ label, labelDetail, hint, errorMessage, children }) {
  return (
    <View style={styles.field}>
      {label && (
        <View style={styles.labelRow}>
          <AppText variant="label">{label}</AppText>
          {labelDetail && <AppText variant="detail">{labelDetail}</AppText>}
        </View>
      )}
      {children}
      <FieldError message={errorMessage} />
      {hint && !errorMessage && <AppText variant="detail">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING_TOKENS.sm },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING_TOKENS.sm,
  },
});
