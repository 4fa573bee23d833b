import { zodResolver } from '@hookform/resolvers/zod';
import {
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  RESOLUTION_STATEMENTS,
  RESOLUTION_TYPE,
  RESOLUTION_TYPE_LABELS,
  resolutionSchema,
} from '@rigwalk/common';
import { useEffect, useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import Card from '../../components/Card';
import FormTextField from '../../components/FormTextField';
import OptionRow from '../../components/OptionRow';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import SectionTitle from '../../components/SectionTitle';
import SignatureFields from '../../components/SignatureFields';
import SubmitButton from '../../components/SubmitButton';
import useFormSubmission from '../../hooks/useFormSubmission';
import { useResolveDefect } from '../../hooks/useInspectionMutations';
import createOptions from '../../utils/createOptions';
import useCloseAfterSave from '../useCloseAfterSave';
import DefectSummaryCard from './DefectSummaryCard';

const RESOLUTION_TYPE_OPTIONS = createOptions(RESOLUTION_TYPE_LABELS);

const NOTE_PLACEHOLDERS = {
  [RESOLUTION_TYPE.REPAIRED]: 'What was repaired?',
  [RESOLUTION_TYPE.REPAIR_UNNECESSARY]: 'Why is the vehicle safe without a repair?',
};

// The earlier resolution can be this member's own, when its response was lost.
const MESSAGES_BY_CODE = {
  already_resolved: 'This defect has already been resolved. Its inspection shows who signed.',
};

/**
 * route.params.defect has an item result's id, inspection_id, section, item_label, note, photo_key
 * and reported_at, and its vehicle's unit_number and vehicle_type.
 */
export default function DefectResolutionScreen({ route }) {
  const { defect } = route.params;
  const resolveDefect = useResolveDefect();
  const form = useForm({
    resolver: zodResolver(resolutionSchema),
    defaultValues: {
      item_result_id: defect.id,
      resolution_type: RESOLUTION_TYPE.REPAIRED,
      resolution_note: '',
      mechanic_name: '',
      signature_name: '',
      signature_confirmed: false,
    },
  });
  const { control, getFieldState } = form;
  const { field: typeField } = useController({ control, name: 'resolution_type' });
  const closeScreen = useCloseAfterSave(form.formState.isDirty);

  async function saveResolution(resolution) {
    await resolveDefect({ inspectionId: defect.inspection_id, resolution });
    closeScreen('Defect resolved');
  }
  const submission = useFormSubmission(form, saveResolution, MESSAGES_BY_CODE);

  // An invalid note gets the focus. Any other error is in the signature, which can be off screen.
  const { submitCount } = form.formState;
  const scrollViewRef = useRef(null);
  useEffect(() => {
    if (submitCount > 0 && !getFieldState('resolution_note').invalid) {
      scrollViewRef.current.scrollToEnd();
    }
  }, [submitCount, getFieldState]);

  function changeResolutionType(resolutionType) {
    if (resolutionType !== typeField.value) {
      typeField.onChange(resolutionType);
      // A confirmation applies only to the statement that was displayed with it.
      form.setValue('signature_confirmed', false);
    }
  }

  return (
    <Screen
      title="Resolve defect"
      actionBar={<SubmitButton label="Sign and resolve" submission={submission} />}
    >
      <ScreenScrollView ref={scrollViewRef}>
        <DefectSummaryCard defect={defect} />
        <SectionTitle title="Resolution" hasRule />
        {RESOLUTION_TYPE_OPTIONS.map(({ value, label }) => (
          <OptionRow
            key={value}
            label={label}
            isSelected={value === typeField.value}
            onPress={() => changeResolutionType(value)}
          />
        ))}
        <FormTextField
          control={control}
          name="resolution_note"
          label="Note"
          placeholder={NOTE_PLACEHOLDERS[typeField.value]}
          maxLength={MAX_NOTE_LENGTH}
          multiline
        />
        <FormTextField
          control={control}
          name="mechanic_name"
          label="Mechanic"
          labelDetail="Optional"
          placeholder="Person or shop"
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
        <SectionTitle title="Signature" hasRule />
        <Card>
          <SignatureFields control={control} statement={RESOLUTION_STATEMENTS[typeField.value]} />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
