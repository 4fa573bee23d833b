import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import PhotoButton from '../../components/PhotoButton';
import { useSyncServices } from '../../context/SyncContext';
import useAsyncAction from '../../hooks/useAsyncAction';
import { useLocalPhoto } from '../../hooks/useLocalRecords';
import { showStorageFailureToast } from '../../utils/toasts';

export default function ItemPhoto({ inspectionId, itemId, itemLabel, onReplace }) {
  const { draftEditor } = useSyncServices();
  const photo = useLocalPhoto(inspectionId, itemId);
  const [removePhoto] = useAsyncAction(
    () => draftEditor.removePhoto(inspectionId, itemId),
    showStorageFailureToast,
  );

  if (!photo) {
    return null;
  }
  return (
    <View style={styles.row}>
      <PhotoButton fileName={photo.file_name} itemLabel={itemLabel} isThumbnail />
      <Button
        label="Replace"
        accessibilityLabel={`Replace photo of ${itemLabel}`}
        variant="text"
        onPress={onReplace}
        style={styles.button}
      />
      <Button
        label="Remove"
        accessibilityLabel={`Remove photo of ${itemLabel}`}
        variant="text"
        onPress={removePhoto}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  button: { flexGrow: 1 },
});
