import { formatVehicleName } from '@rigwalk/common';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import DefectSectionRow from '../../components/DefectSectionRow';
import IconRow from '../../components/IconRow';
import PhotoButton from '../../components/PhotoButton';
import { COLOR_TOKENS, SPACING_TOKENS } from '../../constants/theme';
import { formatAge } from '../../utils/dateFormats';

export default function DefectSummaryCard({ defect }) {
  return (
    <Card stripeColor={COLOR_TOKENS.brand}>
      <View style={styles.header}>
        <View style={styles.details}>
          <AppText variant="title">{defect.item_label}</AppText>
          <IconRow
            icon="local-shipping"
            text={formatVehicleName(defect)}
            color={COLOR_TOKENS.text}
          />
          <DefectSectionRow defect={defect} />
          <IconRow icon="schedule" text={`Reported ${formatAge(defect.reported_at)}`} />
        </View>
        {defect.photo_key && (
          <PhotoButton photoKey={defect.photo_key} itemLabel={defect.item_label} isThumbnail />
        )}
      </View>
      <AppText>{defect.note}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING_TOKENS.sm },
  details: { flex: 1, gap: SPACING_TOKENS.xs },
});
