import { PHOTO_STATUS } from '@rigwalk/common';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import IconRow from '../../components/IconRow';
import Notice from '../../components/Notice';
import PhotoButton from '../../components/PhotoButton';
import PhotoSourceButtons from '../../components/PhotoSourceButtons';
import ProgressBar from '../../components/ProgressBar';
import {
  BLOCKED_UPLOAD_STATUSES,
  SKIPPED_UPLOAD_STATUSES,
  UPLOAD_STATUS,
} from '../../constants/localStatuses';
import { COLOR_TOKENS } from '../../constants/theme';
import { useSyncServices } from '../../context/SyncContext';
import useAsyncAction from '../../hooks/useAsyncAction';
import { useLocalPhoto, useUploadFraction } from '../../hooks/useLocalRecords';

const BLOCKED_PHOTO_TITLES = {
  [UPLOAD_STATUS.FILE_MISSING]: 'This photo is no longer on your phone',
  [UPLOAD_STATUS.REJECTED]: 'This photo is damaged or too large',
};

const PENDING_ROW = (
  <IconRow icon="cloud-upload" text="Photo pending" color={COLOR_TOKENS.warning} />
);
const UNAVAILABLE_ROW = <IconRow icon="hide-image" text="Photo unavailable" />;

function BlockedPhotoNotice({ inspectionId, itemId, status }) {
  const { draftEditor, submissionQueue } = useSyncServices();
  const [skipPhoto, isSkipping] = useAsyncAction(async () => {
    await draftEditor.skipBlockedPhoto(inspectionId, itemId);
    submissionQueue.run();
  });

  return (
    <Notice
      severity="error"
      title={BLOCKED_PHOTO_TITLES[status]}
      message="Replace it with a new one, or finish without it."
    >
      <PhotoSourceButtons
        inspectionId={inspectionId}
        itemId={itemId}
        onAttached={submissionQueue.run}
      />
      <Button label="Finish without it" variant="text" isLoading={isSkipping} onPress={skipPhoto} />
    </Notice>
  );
}

function LocalPhoto({ itemResult, photo }) {
  const uploadFraction = useUploadFraction(itemResult.id);

  if (BLOCKED_UPLOAD_STATUSES.includes(photo.status)) {
    return (
      <BlockedPhotoNotice
        inspectionId={itemResult.inspection_id}
        itemId={itemResult.id}
        status={photo.status}
      />
    );
  }
  if (SKIPPED_UPLOAD_STATUSES.includes(photo.status)) {
    return UNAVAILABLE_ROW;
  }
  return (
    <>
      <PhotoButton
        fileName={photo.file_name}
        itemLabel={itemResult.item_label}
        style={styles.photo}
      />
      {photo.status === UPLOAD_STATUS.PENDING && PENDING_ROW}
      {uploadFraction !== null && (
        <ProgressBar
          fraction={uploadFraction}
          accessibilityLabel="Photo upload"
          color={COLOR_TOKENS.warning}
        />
      )}
    </>
  );
}

/** The photo of one item result in any state, as rows for a parent with a gap. Can render nothing. */
export default function ItemResultPhoto({ itemResult }) {
  const localPhoto = useLocalPhoto(itemResult.inspection_id, itemResult.id);

  if (localPhoto) {
    return <LocalPhoto itemResult={itemResult} photo={localPhoto} />;
  }
  switch (itemResult.photo_status) {
    case PHOTO_STATUS.STORED:
      return (
        <PhotoButton
          photoKey={itemResult.photo_key}
          itemLabel={itemResult.item_label}
          style={styles.photo}
        />
      );
    case PHOTO_STATUS.PENDING:
      return PENDING_ROW;
    case PHOTO_STATUS.UNAVAILABLE:
      return UNAVAILABLE_ROW;
    default:
      return null;
  }
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 16 / 9 },
});
