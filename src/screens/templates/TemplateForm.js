import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import Screen from '../../components/Screen';
import SubmitButton from '../../components/SubmitButton';
import useUnsavedChangesGuard from '../../hooks/useUnsavedChangesGuard';
import { showSuccessToast } from '../../utils/toasts';
import ChecklistEditor from './ChecklistEditor';
import ChecklistSheet from './ChecklistSheet';
import ItemToolbar from './ItemToolbar';
import TemplateFields from './TemplateFields';
import { templateFormSchema } from './templateFormSchema';
import { createFormValues } from './templateFormValues';
import useChecklistEditor from './useChecklistEditor';
import useChecklistScroll from './useChecklistScroll';
import useTemplateSubmission from './useTemplateSubmission';
import VersionConflictSheet from './VersionConflictSheet';

/** A template without an id is saved as a new one. */
export default function TemplateForm({ title, template }) {
  const navigation = useNavigation();
  // Saving against a refetched version would overwrite its changes without a version_conflict.
  const [baseTemplate] = useState(template);
  const form = useForm({
    resolver: zodResolver(templateFormSchema),
    defaultValues: createFormValues(baseTemplate),
  });
  const editor = useChecklistEditor(form);
  const scroll = useChecklistScroll();
  const disableGuard = useUnsavedChangesGuard(form.formState.isDirty);

  const { submission, conflictSheetProps } = useTemplateSubmission(form, baseTemplate, () => {
    disableGuard();
    showSuccessToast('Template saved');
    navigation.goBack();
  });

  function scrollToFirstError() {
    const isInvalid = (path) => form.getFieldState(path).invalid;
    const invalidSection = editor.sections.find((_, index) => isInvalid(`sections.${index}`));
    const invalidRow = editor.rows.find((row) => row.id === invalidSection?.id);

    if (isInvalid('name')) {
      scroll.scrollToTop();
    } else if (invalidRow) {
      scroll.scrollToRow(invalidRow);
    } else if (isInvalid('sections')) {
      scroll.scrollToFirstSection();
    }
  }

  async function submitForm() {
    editor.clearSelection();
    await submission.submitForm();
    scrollToFirstError();
  }

  const actionBar = (
    <>
      <ItemToolbar editor={editor} scroll={scroll} />
      <SubmitButton label="Save" submission={submission} onPress={submitForm} />
    </>
  );

  return (
    <Screen title={title} actionBar={actionBar}>
      <ChecklistEditor
        editor={editor}
        scroll={scroll}
        header={
          <TemplateFields
            control={form.control}
            templateId={template.id}
            onNameFocus={editor.clearSelection}
          />
        }
      />
      <ChecklistSheet editor={editor} />
      {conflictSheetProps && <VersionConflictSheet {...conflictSheetProps} />}
    </Screen>
  );
}
