import { useNavigation } from '@react-navigation/native';
import SubmitButton from '../../../components/SubmitButton';
import { useImportVehicles } from '../../../hooks/useVehicleMutations';
import { formatCount } from '../../../utils/textFormats';
import { showSuccessToast } from '../../../utils/toasts';
import useImportSubmission from './useImportSubmission';

// created_count is 0 when the request repeats an import whose response was lost.
function describeImport({ created_count }) {
  return created_count === 0
    ? 'These vehicles were already added'
    : `${formatCount(created_count, 'vehicle')} added`;
}

export default function ConfirmImportButton({ preview }) {
  const navigation = useNavigation();
  const importVehicles = useImportVehicles();

  const submission = useImportSubmission(async () => {
    const result = await importVehicles(preview.fileBytes);
    showSuccessToast(describeImport(result));
    // The user can leave this screen during a long upload.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return (
    <SubmitButton
      label={`Add ${formatCount(preview.result.created_count, 'vehicle')}`}
      submission={submission}
      offlineMessage="Reconnect to import."
    />
  );
}
