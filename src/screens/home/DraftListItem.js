import { useNavigation } from '@react-navigation/native';
import { formatVehicleName, INSPECTION_TYPE_LABELS } from '@rigwalk/common';
import Card from '../../components/Card';
import CardHeader from '../../components/CardHeader';
import IconRow from '../../components/IconRow';
import ProgressBar from '../../components/ProgressBar';
import { INSPECTION_STATUS_STYLES } from '../../constants/statusStyles';
import { useLocalRecord } from '../../hooks/useLocalRecords';
import { formatDateTime } from '../../utils/dateFormats';
import { getChecklistProgress } from '../../utils/formItems';

export default function DraftListItem({ inspectionId }) {
  const navigation = useNavigation();
  const draft = useLocalRecord(inspectionId);
  const progress = getChecklistProgress(draft.values.checklist_items);

  return (
    <Card onPress={() => navigation.navigate('InspectionForm', { inspectionId })}>
      <CardHeader
        title={formatVehicleName(draft.vehicle)}
        statusStyle={INSPECTION_STATUS_STYLES.draft}
      />
      <IconRow
        icon="schedule"
        text={`${INSPECTION_TYPE_LABELS[draft.type]} · ${formatDateTime(draft.started_at)}`}
      />
      <IconRow icon="checklist" text={progress.text} />
      <ProgressBar fraction={progress.fraction} accessibilityLabel="Draft progress" />
    </Card>
  );
}
