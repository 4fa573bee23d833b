import { RESOLUTION_TYPE_LABELS } from '@rigwalk/common';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import CardHeader from '../../components/CardHeader';
import IconRow from '../../components/IconRow';
import { DEFECT_STATUS_STYLES } from '../../constants/statusStyles';
import { formatDateTime } from '../../utils/dateFormats';

/** defect is an entry of an inspection's acknowledged_defects. */
export default function AcknowledgedDefectCard({ defect, style }) {
  return (
    <Card style={style}>
      <CardHeader
        title={defect.item_label}
        titleVariant="label"
        statusStyle={DEFECT_STATUS_STYLES.acknowledged}
      />
      <AppText>{defect.note}</AppText>
      <IconRow
        icon="build"
        text={`${RESOLUTION_TYPE_LABELS[defect.resolution_type]} · ${formatDateTime(defect.resolved_at)}`}
      />
      <IconRow icon="notes" text={defect.resolution_note} />
      {defect.resolution_note_amended_at && (
        <IconRow
          icon="edit"
          text={`Note amended · ${formatDateTime(defect.resolution_note_amended_at)}`}
        />
      )}
    </Card>
  );
}
