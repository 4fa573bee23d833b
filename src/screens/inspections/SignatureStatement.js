import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import { COLOR_TOKENS } from '../../constants/theme';

/** The wording that a signer agreed to. */
export default function SignatureStatement({ statement }) {
  return (
    <AppText variant="caption" color={COLOR_TOKENS.textSecondary} style={styles.statement}>
      {statement}
    </AppText>
  );
}

const styles = StyleSheet.create({
  statement: { fontWeight: '400', lineHeight: 17 },
});
