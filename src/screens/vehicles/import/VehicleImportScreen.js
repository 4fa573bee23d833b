import Screen from '../../../components/Screen';
import SubmitButton from '../../../components/SubmitButton';
import ConfirmImportButton from './ConfirmImportButton';
import ImportInstructions from './ImportInstructions';
import ImportPreview from './ImportPreview';
import useImportPreview from './useImportPreview';

export default function VehicleImportScreen() {
  const { preview, fileSubmission } = useImportPreview();
  const hasNewVehicles = preview !== null && preview.result.created_count > 0;
  const fileButtonProps = {
    label: preview ? 'Choose another file' : 'Choose file',
    icon: 'upload-file',
    submission: fileSubmission,
    offlineMessage: 'Reconnect to choose a file.',
  };

  return (
    <Screen
      title="Import vehicles"
      actionBar={
        hasNewVehicles ? (
          <ConfirmImportButton preview={preview} />
        ) : (
          <SubmitButton {...fileButtonProps} />
        )
      }
    >
      {preview ? (
        <ImportPreview preview={preview}>
          {hasNewVehicles && <SubmitButton variant="outline" {...fileButtonProps} />}
        </ImportPreview>
      ) : (
        <ImportInstructions />
      )}
    </Screen>
  );
}
