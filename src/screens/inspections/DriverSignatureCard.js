import { ACKNOWLEDGMENT_STATEMENT, DRIVER_STATEMENT } from '@rigwalk/common';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconRow from '../../components/IconRow';
import { COLOR_TOKENS, SPACING_TOKENS } from '../../constants/theme';
import { formatDateTime } from '../../utils/dateFormats';
import SignatureStatement from './SignatureStatement';

/** An unsent inspection has no stored statements, so the card shows those of this app's form. */
export default function DriverSignatureCard({ inspection }) {
  const [acknowledgedDefect] = inspection.acknowledged_defects;

  return (
    <Card>
      <View style={styles.signatureLine}>
        <AppText variant="heading" style={styles.signatureName}>
          {inspection.signature_name}
        </AppText>
      </View>
      <IconRow icon="draw" text={`Signed · ${formatDateTime(inspection.submitted_at)}`} />
      <SignatureStatement statement={inspection.signature_statement ?? DRIVER_STATEMENT} />
      {acknowledgedDefect && (
        <SignatureStatement
          statement={acknowledgedDefect.acknowledgment_statement ?? ACKNOWLEDGMENT_STATEMENT}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  signatureLine: {
    paddingBottom: SPACING_TOKENS.sm,
    borderBottomWidth: 1,
    borderBottomColor: COLOR_TOKENS.inputBorder,
  },
  signatureName: { fontStyle: 'italic', fontWeight: '500' },
});
