import * as ImagePicker from 'expo-image-picker';
import { useEffect, useState } from 'react';
import { useSyncServices } from '../context/SyncContext';
import { showFailureToast, showSuccessToast } from '../utils/toasts';
import useAsyncAction from './useAsyncAction';

const PICKER_OPTIONS = { mediaTypes: ['images'] };

function showPhotoFailure() {
  showFailureToast("Couldn't add the photo. Try again.");
}

/** Attaches a camera or gallery photo to one item of a local record, and then calls onAttached. */
export function usePhotoPicker({ inspectionId, itemId, onAttached }) {
  const { draftEditor } = useSyncServices();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  // The gallery closes before it has downloaded a cloud photo, so Submit can come first.
  async function attachPickedPhoto(sourceUri) {
    if (await draftEditor.attachPhoto(inspectionId, itemId, sourceUri)) {
      onAttached();
    } else {
      showFailureToast("The photo was still loading, so it isn't in the report.");
    }
  }

  async function pickPhoto(launchPicker) {
    await draftEditor.setPhotoPickerItem(inspectionId, itemId);
    try {
      const { assets } = await launchPicker(PICKER_OPTIONS);
      if (assets) {
        await attachPickedPhoto(assets[0].uri);
      }
    } finally {
      await draftEditor.setPhotoPickerItem(inspectionId, null);
    }
  }

  const [openCamera, isCameraBusy] = useAsyncAction(async () => {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    setIsCameraDenied(!granted);
    if (granted) {
      await pickPhoto(ImagePicker.launchCameraAsync);
    }
  }, showPhotoFailure);

  const [openGallery, isGalleryBusy] = useAsyncAction(
    () => pickPhoto(ImagePicker.launchImageLibraryAsync),
    showPhotoFailure,
  );

  return { openCamera, openGallery, isCameraBusy, isGalleryBusy, isCameraDenied };
}

async function recoverInterruptedPhoto({ recordStorage, draftEditor, submissionQueue }) {
  const record = recordStorage
    .listRecords()
    .find(({ photo_picker_item_id }) => photo_picker_item_id);
  if (!record) {
    return;
  }
  await draftEditor.setPhotoPickerItem(record.id, null);
  const pendingResult = await ImagePicker.getPendingResultAsync();
  if (!pendingResult?.assets) {
    showFailureToast('Rigwalk closed before your photo was added. Add it again.');
    return;
  }
  await draftEditor.attachPhoto(
    record.id,
    record.photo_picker_item_id,
    pendingResult.assets[0].uri,
  );
  showSuccessToast('Your photo was added');
  submissionQueue.run();
}

/**
 * Android can end the app while the camera is open. The picker keeps the photo for the next launch
 * when the system destroyed the activity, but not when it killed the process without doing so.
 */
export function useInterruptedPhotoRecovery() {
  const syncServices = useSyncServices();
  useEffect(() => {
    recoverInterruptedPhoto(syncServices).catch(showPhotoFailure);
  }, [syncServices]);
}
