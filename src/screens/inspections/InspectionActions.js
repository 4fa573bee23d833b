import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import DownloadStatus from '../../components/DownloadStatus';
import { useSession } from '../../context/SessionContext';
import useAsyncAction from '../../hooks/useAsyncAction';
import useFileDownload from '../../hooks/useFileDownload';
import { useReviewInspection } from '../../hooks/useInspectionMutations';
import { showSuccessToast } from '../../utils/toasts';
import getReportFileName from './getReportFileName';

export default function InspectionActions({ inspection, isOnServer, isReceipt }) {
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

  // Until delivery, buttons are disabled and not hidden, so that none moves just before a tap.
  return (
    <>
      <DownloadStatus download={download} />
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
      </ButtonRow>
    </>
  );
}
