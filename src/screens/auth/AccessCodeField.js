import { ACCESS_CODE_LENGTH, MAX_ACCESS_CODE_INPUT_LENGTH } from '@rigwalk/common';
import FormTextField from '../../components/FormTextField';

/** A field for an invite code or a reset code. */
export default function AccessCodeField(fieldProps) {
  return (
    <FormTextField
      placeholder={`${ACCESS_CODE_LENGTH} letters and digits`}
      maxLength={MAX_ACCESS_CODE_INPUT_LENGTH}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
