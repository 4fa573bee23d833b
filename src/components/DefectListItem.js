import { useNavigation } from '@react-navigation/native';
import { DEFECT_STATUS, formatVehicleName, RESOLUTION_TYPE_LABELS } from '@rigwalk/common';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DEFECT_STATUS_STYLES } from '../constants/statusStyles';
import { COLOR_TOKENS, SPACING_TOKENS } from '../constants/theme';
import { formatAge, formatDate } from '../utils/dateFormats';
import { formatCount } from '../utils/textFormats';
import AppText from './AppText';
import Card from './Card';
import CardHeader from './CardHeader';
import DefectSectionRow from './DefectSectionRow';
import IconRow from './IconRow';
import Photo from './Photo';
import ResolveDefectButton from './ResolveDefectButton';
import Touchable from './Touchable';

/** defect is an administrator's row of GET /defects. A tap opens the report that first listed it. */
function DefectListItem({ defect }) {
  const navigation = useNavigation();
  const statusStyle = DEFECT_STATUS_STYLES[defect.status];
  const openInspection = () =>
    navigation.navigate('InspectionDetail', { inspectionId: defect.inspection_id });

  // Resolve is outside the Touchable, because VoiceOver cannot reach a button inside another.
  return (
    <Card stripeColor={statusStyle.color}>
      <Touchable onPress={openInspection} style={styles.summary}>
        <CardHeader title={defect.item_label} statusStyle={statusStyle} />
        <AppText numberOfLines={3}>{defect.note}</AppText>
        <View style={styles.body}>
          <View style={styles.details}>
            <IconRow
              icon="local-shipping"
              text={formatVehicleName(defect)}
              color={COLOR_TOKENS.text}
            />
            <DefectSectionRow defect={defect} />
            <IconRow icon="schedule" text={`Reported ${formatAge(defect.reported_at)}`} />
            {defect.occurrence_count > 1 && (
              <IconRow icon="assignment" text={formatCount(defect.occurrence_count, 'report')} />
            )}
            {defect.resolved_at && (
              <IconRow
                icon="build"
                text={`${RESOLUTION_TYPE_LABELS[defect.resolution_type]} · ${formatDate(defect.resolved_at)}`}
              />
            )}
            {defect.acknowledged_at && (
              <IconRow
                icon="draw"
                text={`Signed off by ${defect.acknowledgment_signature_name} · ${formatDate(defect.acknowledged_at)}`}
              />
            )}
          </View>
          {defect.photo_key && (
            <Photo photoKey={defect.photo_key} accessibilityLabel="Defect photo" isThumbnail />
          )}
        </View>
      </Touchable>
      {defect.status === DEFECT_STATUS.OPEN && <ResolveDefectButton defect={defect} />}
    </Card>
  );
}

export default memo(DefectListItem);

const styles = StyleSheet.create({
  summary: { gap: SPACING_TOKENS.sm },
  body: { flexDirection: 'row', alignItems: 'center', gap: SPACING_TOKENS.sm },
  details: { flex: 1, gap: 2 },
});
