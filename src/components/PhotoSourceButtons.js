import { usePlatform } from '../context/PlatformContext';
import { usePhotoPicker } from '../hooks/usePhotoPicker';
import Button from './Button';
import ButtonRow from './ButtonRow';
import Notice from './Notice';

/** Inline buttons instead of a sheet, because iOS cannot open the camera while a modal is closing. */
export default function PhotoSourceButtons({ inspectionId, itemId, onAttached }) {
  const { systemSettings } = usePlatform();
  const picker = usePhotoPicker({ inspectionId, itemId, onAttached });

  return (
    <>
      {picker.isCameraDenied && (
        <Notice
          severity="warning"
          icon="no-photography"
          title="Camera access is off"
          message="Allow the camera for Rigwalk in your phone's settings, or choose a photo from your gallery."
        >
          <Button
            label="Open phone settings"
            variant="outline"
            onPress={systemSettings.openSettings}
          />
        </Notice>
      )}
      <ButtonRow>
        <Button
          label="Camera"
          icon="photo-camera"
          variant="outline"
          isLoading={picker.isCameraBusy}
          disabled={picker.isGalleryBusy}
          onPress={picker.openCamera}
        />
        <Button
          label="Gallery"
          icon="photo-library"
          variant="outline"
          isLoading={picker.isGalleryBusy}
          disabled={picker.isCameraBusy}
          onPress={picker.openGallery}
        />
      </ButtonRow>
    </>
  );
}
