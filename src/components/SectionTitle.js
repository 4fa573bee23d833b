import { StyleSheet, View } from 'react-native';
import { COLOR_TOKENS, SPACING_TOKENS } from '../constants/theme';
import AppText from './AppText';

/** Forms and reports use hasRule, lists do not. children appear at the right. */
export default function SectionTitle({ title, hasRule = false, children }) {
  return (
    <View style={[styles.row, hasRule && styles.rule]}>
      <AppText variant="sectionTitle" role="heading">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING_TOKENS.sm,
    marginTop: SPACING_TOKENS.xs,
  },
  rule: {
    paddingBottom: SPACING_TOKENS.xs,
    borderBottomWidth: 2,
    borderBottomColor: COLOR_TOKENS.brand,
  },
});
