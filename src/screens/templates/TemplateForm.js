import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import SubmitButton from '../../components/SubmitButton';
import useCloseAfterSave from '../useCloseAfterSave';
import ChecklistEditor from './ChecklistEditor';
import ChecklistSheet from './ChecklistSheet';
import ItemToolbar from './ItemToolbar';
import TemplateFields from './TemplateFields';
import { templateFormSchema } from './templateFormSchema';
import { createFormValues } from './templateFormValues';
import useChecklistEditor from './useChecklistEditor';
import useTemplateSubmission from './useTemplateSubmission';
import VersionConflictSheet from './VersionConflictSheet';

/** A template without an id is saved as a new one. */
export default function TemplateForm({ title, template }) {
  // Saving against a refetched version would overwrite its changes without a version_conflict.
  const [baseTemplate] = useState(template);
  const form = useForm({
    resolver: zodResolver(templateFormSchema),
    defaultValues: createFormValues(baseTemplate),
  });
  const editor = useChecklistEditor(form);
  const listRef = useRef(null);
  const closeScreen = useCloseAfterSave(form.formState.isDirty);

  const { submission, conflictSheetProps } = useTemplateSubmission(form, baseTemplate, () => {
    closeScreen('Template saved');
  });

  function scrollToRow(index) {
    listRef.current.scrollToIndex({ index, viewPosition: 0.5 });
  }

  async function submitForm() {
    editor.clearSelection();
    await submission.submitForm();
    if (form.getFieldState('name').invalid) {
      listRef.current?.scrollToOffset({ offset: 0 });
    }
  }

  const actionBar = (
    <>
      <ItemToolbar editor={editor} scrollToRow={scrollToRow} />
      {editor.errorMessage && <Notice severity="error" message={editor.errorMessage} />}
      <SubmitButton label="Save" submission={submission} onPress={submitForm} />
    </>
  );

  return (
    <Screen title={title} actionBar={actionBar}>
      <ChecklistEditor
        editor={editor}
        listRef={listRef}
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
