import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_NOTE_LENGTH, resolutionAmendmentSchema } from '@rigwalk/common';
import { useForm } from 'react-hook-form';
import FormTextField from '../../components/FormTextField';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import SubmitButton from '../../components/SubmitButton';
import useFormSubmission from '../../hooks/useFormSubmission';
import { useAmendResolutionNote } from '../../hooks/useInspectionMutations';
import useCloseAfterSave from '../useCloseAfterSave';
import DefectSummaryCard from './DefectSummaryCard';

/** route.params.defect has resolution_note and the fields that DefectResolutionScreen describes. */
export default function ResolutionAmendmentScreen({ route }) {
  const { defect } = route.params;
  const amendResolutionNote = useAmendResolutionNote();
  const form = useForm({
    resolver: zodResolver(resolutionAmendmentSchema),
    defaultValues: { item_result_id: defect.id, resolution_note: defect.resolution_note },
  });
  const { isDirty } = form.formState;
  const closeScreen = useCloseAfterSave(isDirty);

  const submission = useFormSubmission(form, async (amendment) => {
    await amendResolutionNote({ inspectionId: defect.inspection_id, amendment });
    closeScreen('Note amended');
  });

  return (
    <Screen
      title="Amend note"
      actionBar={<SubmitButton label="Save note" submission={submission} disabled={!isDirty} />}
    >
      <ScreenScrollView>
        <DefectSummaryCard defect={defect} />
        <FormTextField
          control={form.control}
          name="resolution_note"
          label="Resolution note"
          hint="Your signature stays as it is. The report will keep the earlier note and show when you amended it."
          maxLength={MAX_NOTE_LENGTH}
          multiline
        />
      </ScreenScrollView>
    </Screen>
  );
}
