import { useNavigation } from '@react-navigation/native';
import { VEHICLE_TYPE } from '@rigwalk/common';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import DownloadStatus from '../../components/DownloadStatus';
import { useSession } from '../../context/SessionContext';
import useAsyncAction from '../../hooks/useAsyncAction';
import useFileDownload from '../../hooks/useFileDownload';
import { useReviewInspection } from '../../hooks/useInspectionMutations';
import { showSuccessToast } from '../../utils/toasts';
import getReportFileName from './getReportFileName';

/** The content of the action bar. */
export default function InspectionActions({ inspection, isOnServer, isReceipt }) {
  const navigation = useNavigation();
  const { isAdmin } = useSession();
  const download = useFileDownload();
  const reviewInspection = useReviewInspection();
  const [markReviewed, isMarkingReviewed] = useAsyncAction(async () => {
    await reviewInspection(inspection.id);
    showSuccessToast('Marked as reviewed');
  });

  function sharePdf() {
    download.downloadAndShare({
      path: `/inspections/${inspection.id}/report.pdf`,
      fileName: getReportFileName(inspection),
      mimeType: 'application/pdf',
    });
  }

  function inspectTrailer() {
    navigation.replace('StartInspection', { vehicleType: VEHICLE_TYPE.TRAILER });
  }

  // Until delivery, buttons are disabled and not hidden, so that none moves just before a tap.
  return (
    <>
      <DownloadStatus download={download} />
      {isReceipt && inspection.vehicle_type === VEHICLE_TYPE.TRACTOR && (
        <Button
          label="Inspect trailer next"
          icon="rv-hookup"
          variant="outline"
          onPress={inspectTrailer}
        />
      )}
      <ButtonRow>
        <Button
          label="Share PDF"
          variant="outline"
          isLoading={download.isDownloading}
          disabled={!isOnServer}
          onPress={sharePdf}
        />
        {isAdmin && !inspection.reviewed_at && (
          <Button
            label="Mark reviewed"
            variant={isReceipt ? 'outline' : 'primary'}
            isLoading={isMarkingReviewed}
            disabled={!isOnServer}
            onPress={markReviewed}
          />
        )}
        {isReceipt && <Button label="Done" onPress={navigation.popToTop} />}
      </ButtonRow>
    </>
  );
}
