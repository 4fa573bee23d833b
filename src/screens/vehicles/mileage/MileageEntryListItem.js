import { useNavigation } from '@react-navigation/native';
import { formatInteger, INSPECTION_TYPE_LABELS } from '@rigwalk/common';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import IconCircle from '../../../components/IconCircle';
import { COLOR_TOKENS, SPACING_TOKENS } from '../../../constants/theme';
import { formatDateTime } from '../../../utils/dateFormats';
import formatMileage from '../formatMileage';
import { isCorrection } from './mileageChartData';

function EntryText({ entry, action, children }) {
  return (
    <View style={styles.text}>
      <AppText variant="label">{formatMileage(entry.mileage)}</AppText>
      <AppText variant="detail">{`${action} by ${entry.member_name}`}</AppText>
      {children}
      <AppText variant="detail">{formatDateTime(entry.recorded_at)}</AppText>
    </View>
  );
}

function CorrectionCard({ entry }) {
  const action =
    entry.previous_mileage > 0
      ? `Corrected from ${formatInteger(entry.previous_mileage)}`
      : 'Corrected';

  return (
    <Card accessible stripeColor={COLOR_TOKENS.brand} style={styles.card}>
      <IconCircle icon="edit" />
      <EntryText entry={entry} action={action}>
        <AppText variant="detail" color={COLOR_TOKENS.text}>
          {entry.reason}
        </AppText>
      </EntryText>
    </Card>
  );
}

function ReadingCard({ entry }) {
  const navigation = useNavigation();

  return (
    <Card
      stripeColor={COLOR_TOKENS.charcoal}
      onPress={() => navigation.navigate('InspectionDetail', { inspectionId: entry.id })}
      style={styles.card}
    >
      <IconCircle
        icon="speed"
        color={COLOR_TOKENS.charcoal}
        backgroundColor={COLOR_TOKENS.disabledSurface}
      />
      <EntryText entry={entry} action={INSPECTION_TYPE_LABELS[entry.inspection_type]} />
    </Card>
  );
}

function MileageEntryListItem({ entry }) {
  return isCorrection(entry) ? <CorrectionCard entry={entry} /> : <ReadingCard entry={entry} />;
}

export default memo(MileageEntryListItem);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING_TOKENS.md, padding: SPACING_TOKENS.md },
  text: { flex: 1, gap: 2 },
});
