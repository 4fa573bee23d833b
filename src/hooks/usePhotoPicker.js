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

  async function pickPhoto(launchPicker) {
    await draftEditor.setPhotoPickerItem(inspectionId, itemId);
    try {
      const { assets } = await launchPicker(PICKER_OPTIONS);
      if (assets) {
        await draftEditor.attachPhoto(inspectionId, itemId, assets[0].uri);
        onAttached();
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

async function recoverInterruptedPhoto({ recordStorage, draftEditor }) {
  const record = recordStorage
    .listRecords()
    .find(({ photo_picker_item_id }) => photo_picker_item_id);
  if (!record) {
    return;
  }
  const pendingResult = await ImagePicker.getPendingResultAsync();
  await draftEditor.setPhotoPickerItem(record.id, null);
  if (pendingResult?.assets) {
    await draftEditor.attachPhoto(
      record.id,
      record.photo_picker_item_id,
      pendingResult.assets[0].uri,
    );
    showSuccessToast('Your photo was added to your draft');
  }
}

/** Android can kill the app while the camera is open, and then delivers the photo at the next launch. */
export function useInterruptedPhotoRecovery() {
  const syncServices = useSyncServices();
  useEffect(() => {
    recoverInterruptedPhoto(syncServices).catch(showPhotoFailure);
  }, [syncServices]);
}
