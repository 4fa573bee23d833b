import { useCallback, useEffect, useState } from 'react';
import { useSyncServices } from '../../context/SyncContext';

/** Saves the draft after every change of form. hasSaveFailed describes the latest attempt. */
export default function useAutosave({ getValues, subscribe }, inspectionId) {
  const { draftEditor } = useSyncServices();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  const saveDraft = useCallback(async () => {
    try {
      await draftEditor.saveDraft(inspectionId, getValues());
      setHasSaveFailed(false);
    } catch {
      setHasSaveFailed(true);
    }
  }, [draftEditor, inspectionId, getValues]);

  useEffect(
    () => subscribe({ formState: { values: true }, callback: saveDraft }),
    [subscribe, saveDraft],
  );

  return { hasSaveFailed, saveDraft };
}
