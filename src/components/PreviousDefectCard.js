import { RESOLUTION_TYPE_LABELS } from '@rigwalk/common';
import { DEFECT_STATUS_STYLES } from '../constants/statusStyles';
import { COLOR_TOKENS } from '../constants/theme';
import { formatDateTime } from '../utils/dateFormats';
import AppText from './AppText';
import Card from './Card';
import CardHeader from './CardHeader';
import DefectSectionRow from './DefectSectionRow';
import IconRow from './IconRow';

/** A defect of an earlier report, as a driver reviews it in the form and on the signed report. */
export default function PreviousDefectCard({ defect, status, style, children }) {
  const statusStyle = DEFECT_STATUS_STYLES[status];

  return (
    <Card stripeColor={statusStyle.color} style={style}>
      <CardHeader title={defect.item_label} titleVariant="label" statusStyle={statusStyle} />
      <AppText>{defect.note}</AppText>
      <DefectSectionRow defect={defect} />
      <IconRow icon="schedule" text={`Reported · ${formatDateTime(defect.reported_at)}`} />
      {defect.resolved_at && (
        <>
          <IconRow
            icon="build"
            text={`${RESOLUTION_TYPE_LABELS[defect.resolution_type]} · ${formatDateTime(defect.resolved_at)}`}
            color={COLOR_TOKENS.success}
          />
          <IconRow icon="notes" text={defect.resolution_note} />
        </>
      )}
      {defect.resolution_note_amended_at && (
        <IconRow
          icon="edit"
          text={`Note amended · ${formatDateTime(defect.resolution_note_amended_at)}`}
        />
      )}
      {children}
    </Card>
  );
}
