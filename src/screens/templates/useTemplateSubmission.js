import { useState } from 'react';
import { Keyboard } from 'react-native';
import useAsyncAction from '../../hooks/useAsyncAction';
import useFormSubmission from '../../hooks/useFormSubmission';
import { useCreateTemplate, useFetchTemplate, useUpdateTemplate } from '../../hooks/useTemplates';
import { copyTemplate } from './templateFormValues';

/**
 * Saves form as the next version of baseTemplate, or as a new template when it has no id. Returns
 * the submission for SubmitButton and, after a version_conflict, the props of VersionConflictSheet.
 */
export default function useTemplateSubmission(form, baseTemplate, onSaved) {
  const createTemplate = useCreateTemplate();
  const updateTemplate = useUpdateTemplate();
  const fetchTemplate = useFetchTemplate();
  const [conflict, setConflict] = useState(null);

  async function saveNewTemplate(fields) {
    await createTemplate(fields);
    onSaved();
  }

  async function saveNextVersion({ id, version }, fields) {
    try {
      await updateTemplate({ ...fields, id, version, archived: false });
      onSaved();
    } catch (error) {
      if (error.code !== 'version_conflict') {
        throw error;
      }
      Keyboard.dismiss();
      setConflict({ fields, latestTemplate: await fetchTemplate(id) });
    }
  }

  const submission = useFormSubmission(form, (fields) =>
    baseTemplate.id ? saveNextVersion(baseTemplate, fields) : saveNewTemplate(fields),
  );

  const [resolveConflict, isResolvingConflict] = useAsyncAction((saveChanges) => {
    setConflict(null);
    return saveChanges();
  });

  return {
    submission: { ...submission, isSubmitting: submission.isSubmitting || isResolvingConflict },
    conflictSheetProps: conflict && {
      latestTemplate: conflict.latestTemplate,
      onSaveCopy: () => resolveConflict(() => saveNewTemplate(copyTemplate(conflict.fields))),
      onReplace: () =>
        resolveConflict(() => saveNextVersion(conflict.latestTemplate, conflict.fields)),
      onClose: () => setConflict(null),
    },
  };
}
