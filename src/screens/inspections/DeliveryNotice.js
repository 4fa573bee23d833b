import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { RECORD_STATUS } from '../../constants/localStatuses';
import { useSyncServices } from '../../context/SyncContext';
import useAsyncAction from '../../hooks/useAsyncAction';
import { useLocalRecord } from '../../hooks/useLocalRecords';
import describeDelivery from '../../utils/describeDelivery';

/** Says what an unsent inspection is waiting for. A receipt also confirms a complete delivery. */
export default function DeliveryNotice({ inspectionId, isReceipt }) {
  const navigation = useNavigation();
  const { draftEditor, submissionQueue } = useSyncServices();
  const record = useLocalRecord(inspectionId);
  const [runQueue, isQueueRunning] = useAsyncAction(submissionQueue.run);
  const [reopenRecord, isReopening] = useAsyncAction(async () => {
    await draftEditor.reopenFailedRecord(inspectionId);
    navigation.replace('InspectionForm', { inspectionId });
  });

  if (!record) {
    return isReceipt && <Notice severity="success" title="Sent to the office" />;
  }
  return (
    <Notice {...describeDelivery(record)}>
      {record.status === RECORD_STATUS.FAILED ? (
        <Button label="Reopen and fix" icon="edit" isLoading={isReopening} onPress={reopenRecord} />
      ) : (
        <Button
          label="Retry"
          icon="refresh"
          variant="outline"
          isLoading={isQueueRunning}
          onPress={runQueue}
        />
      )}
    </Notice>
  );
}
