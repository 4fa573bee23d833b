import { useNavigation } from '@react-navigation/native';
import { formatVehicleName, INSPECTION_TYPE_LABELS } from '@rigwalk/common';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { UPLOAD_STATUS } from '../constants/localStatuses';
import { INSPECTION_STATUS_STYLES } from '../constants/statusStyles';
import { COLOR_TOKENS, SPACING_TOKENS } from '../constants/theme';
import { useSession } from '../context/SessionContext';
import { useLocalRecord } from '../hooks/useLocalRecords';
import { formatDateTime } from '../utils/dateFormats';
import describeDelivery from '../utils/describeDelivery';
import listReportPhotos from '../utils/listReportPhotos';
import { formatCount } from '../utils/textFormats';
import Card from './Card';
import CardHeader from './CardHeader';
import IconRow from './IconRow';
import Photo from './Photo';

const VIEWABLE_UPLOAD_STATUSES = [UPLOAD_STATUS.PENDING, UPLOAD_STATUS.STORED];

function findFirstPhotoFileName(record) {
  return listReportPhotos(record).find(({ status }) => VIEWABLE_UPLOAD_STATUSES.includes(status))
    ?.file_name;
}

function DefectCountRow({ defectCount }) {
  if (defectCount === 0) {
    return <IconRow icon="check-circle" text="No defects" color={COLOR_TOKENS.success} />;
  }
  return (
    <IconRow icon="warning" text={formatCount(defectCount, 'defect')} color={COLOR_TOKENS.danger} />
  );
}

/** While any part of inspection is unsent on this phone, the row shows that status instead. */
function InspectionListItem({ inspection }) {
  const navigation = useNavigation();
  const { isAdmin } = useSession();
  const localRecord = useLocalRecord(inspection.id);
  const fileName = localRecord && findFirstPhotoFileName(localRecord);

  return (
    <Card onPress={() => navigation.navigate('InspectionDetail', { inspectionId: inspection.id })}>
      <CardHeader
        title={formatVehicleName(inspection)}
        statusStyle={INSPECTION_STATUS_STYLES[(localRecord ?? inspection).status]}
      />
      <View style={styles.body}>
        <View style={styles.details}>
          <IconRow
            icon="schedule"
            text={`${INSPECTION_TYPE_LABELS[inspection.type]} · ${formatDateTime(inspection.submitted_at)}`}
          />
          {isAdmin && <IconRow icon="person" text={inspection.driver_name} />}
          <DefectCountRow defectCount={inspection.defect_count} />
          {localRecord && (
            <IconRow
              icon="cloud-upload"
              text={describeDelivery(localRecord).title}
              color={COLOR_TOKENS.warning}
            />
          )}
        </View>
        {(fileName || inspection.photo_key) && (
          <Photo
            fileName={fileName}
            photoKey={inspection.photo_key}
            accessibilityLabel="Inspection photo"
            isThumbnail
          />
        )}
      </View>
    </Card>
  );
}

export default memo(InspectionListItem);

const styles = StyleSheet.create({
  body: { flexDirection: 'row', alignItems: 'center', gap: SPACING_TOKENS.sm },
  details: { flex: 1, gap: 2 },
});
