import Button from '../../components/Button';
import InspectionListItem from '../../components/InspectionListItem';
import SectionTitle from '../../components/SectionTitle';
import { useSyncServices } from '../../context/SyncContext';
import useAsyncAction from '../../hooks/useAsyncAction';
import { useDraftIds, useQueuedRecordCount } from '../../hooks/useLocalRecords';
import useUnsentInspections from '../../hooks/useUnsentInspections';
import { formatCount } from '../../utils/textFormats';
import DraftListItem from './DraftListItem';

/** This member's drafts and unsent inspections, as rows for a parent with a gap. */
export default function LocalRecordSections() {
  const { submissionQueue } = useSyncServices();
  const draftIds = useDraftIds();
  const unsentInspections = useUnsentInspections();
  const queuedCount = useQueuedRecordCount();
  const [runQueue, isQueueRunning] = useAsyncAction(submissionQueue.run);

  return (
    <>
      {draftIds.length > 0 && <SectionTitle title="Drafts" />}
      {draftIds.map((draftId) => (
        <DraftListItem key={draftId} inspectionId={draftId} />
      ))}
      {unsentInspections.length > 0 && (
        <SectionTitle title={`${formatCount(unsentInspections.length, 'inspection')} not sent`}>
          {queuedCount > 0 && (
            <Button
              label="Retry"
              icon="refresh"
              variant="text"
              isLoading={isQueueRunning}
              onPress={runQueue}
            />
          )}
        </SectionTitle>
      )}
      {unsentInspections.map((inspection) => (
        <InspectionListItem key={inspection.id} inspection={inspection} />
      ))}
    </>
  );
}
