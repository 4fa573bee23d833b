import { usePlatform } from '../../context/PlatformContext';
import useAsyncAction from '../../hooks/useAsyncAction';
import { useUpdateTemplate } from '../../hooks/useTemplates';
import { getErrorMessage } from '../../utils/errorMessages';
import { showFailureToast, showSuccessToast } from '../../utils/toasts';

const MESSAGES_BY_CODE = {
  version_conflict: 'This template has just changed. Check it and try again.',
};

function showError(error) {
  showFailureToast(getErrorMessage(error, MESSAGES_BY_CODE));
}

export default function useTemplateArchiving({ id, name, version, is_default }) {
  const { confirmationDialog } = usePlatform();
  const updateTemplate = useUpdateTemplate();

  const [archiveTemplate, isArchiving] = useAsyncAction(async () => {
    await updateTemplate({ id, version, archived: true });
    showSuccessToast('Template archived');
  }, showError);

  const [restoreTemplate, isRestoring] = useAsyncAction(async () => {
    await updateTemplate({ id, version, archived: false });
    showSuccessToast('Template restored');
  }, showError);

  async function requestArchiving() {
    const consequence = is_default
      ? `“${name}” will stop being a default, and drivers will no longer see it.`
      : `Drivers will no longer see “${name}”.`;
    const isConfirmed = await confirmationDialog.requestConfirmation({
      title: 'Archive this template?',
      message: `${consequence} Past inspections stay as they are.`,
      confirmLabel: 'Archive',
      isDestructive: true,
    });
    if (isConfirmed) {
      await archiveTemplate();
    }
  }

  return { requestArchiving, isArchiving, restoreTemplate, isRestoring };
}
