import { DRIVER_STATEMENT, MAX_REMARKS_LENGTH } from '@rigwalk/common';
import { useFormState } from 'react-hook-form';
import FormTextField from '../../components/FormTextField';
import SectionTitle from '../../components/SectionTitle';
import SignatureFields from '../../components/SignatureFields';
import FormCard from './FormCard';

const FIELD_NAMES = ['signature_name', 'signature_confirmed'];

export default function SignatureSection({ control, createViewRef }) {
  const { errors } = useFormState({ control, name: FIELD_NAMES });

  return (
    <>
      <SectionTitle title="Remarks and signature" hasRule />
      <FormCard ref={createViewRef('remarks')}>
        <FormTextField
          control={control}
          name="remarks"
          label="Remarks"
          labelDetail="Optional"
          maxLength={MAX_REMARKS_LENGTH}
          multiline
        />
      </FormCard>
      <FormCard
        ref={createViewRef(...FIELD_NAMES)}
        isInvalid={FIELD_NAMES.some((name) => errors[name])}
      >
        <SignatureFields control={control} statement={DRIVER_STATEMENT} />
      </FormCard>
    </>
  );
}
