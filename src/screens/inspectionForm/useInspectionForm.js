import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { usePlatform } from '../../context/PlatformContext';
import { useSyncServices } from '../../context/SyncContext';
import useAsyncAction from '../../hooks/useAsyncAction';
import useUnsavedChangesGuard from '../../hooks/useUnsavedChangesGuard';
import { showStorageFailureToast, showSuccessToast } from '../../utils/toasts';
import createFormSchema from './createFormSchema';
import getOdometerWarning from './getOdometerWarning';
import useAutosave from './useAutosave';
import { findFirstErrorPath } from './useFieldScrolling';

const DISCARD_CONFIRMATION = {
  title: 'Discard this draft?',
  message: 'Its answers and photos will be deleted from this phone.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep draft',
  isDestructive: true,
};

/** scrollToPath receives the path of the first field that stops a submission. */
export default function useInspectionForm({ draft, knownMileage, signOffDefectIds, scrollToPath }) {
  const navigation = useNavigation();
  const { confirmationDialog } = usePlatform();
  const { draftEditor, recordStorage, submissionQueue } = useSyncServices();

  function validateValues(...resolverArguments) {
    const photoItemIds = Object.keys(recordStorage.getRecord(draft.id)?.photos ?? {});
    const resolver = zodResolver(createFormSchema({ signOffDefectIds, photoItemIds }));
    return resolver(...resolverArguments);
  }

  const form = useForm({
    defaultValues: draft.values,
    resolver: validateValues,
    shouldFocusError: false,
  });
  const autosave = useAutosave(form, draft.id);
  const disableGuard = useUnsavedChangesGuard(autosave.hasSaveFailed);

  async function confirmOdometer() {
    const warning = getOdometerWarning(form.getValues('odometer'), knownMileage);
    return (
      !warning ||
      confirmationDialog.requestConfirmation({
        ...warning,
        confirmLabel: "It's correct",
        cancelLabel: 'Fix mileage',
      })
    );
  }

  async function signDraft() {
    if (!(await confirmOdometer())) {
      scrollToPath('odometer');
      return;
    }
    await draftEditor.signDraft(draft.id, form.getValues());
    submissionQueue.run();
    disableGuard();
    navigation.replace('InspectionDetail', { inspectionId: draft.id, isReceipt: true });
  }

  function showFirstError(errors) {
    scrollToPath(findFirstErrorPath(errors));
  }

  const [submitForm, isSubmitting] = useAsyncAction(
    form.handleSubmit(signDraft, showFirstError),
    showStorageFailureToast,
  );

  const [discardDraft] = useAsyncAction(async () => {
    if (await confirmationDialog.requestConfirmation(DISCARD_CONFIRMATION)) {
      await draftEditor.discardDraft(draft.id);
      disableGuard();
      navigation.goBack();
      showSuccessToast('Draft discarded');
    }
  });

  return { form, autosave, submitForm, isSubmitting, discardDraft };
}
