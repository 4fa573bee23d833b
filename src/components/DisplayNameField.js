import { MAX_NAME_LENGTH } from '@rigwalk/common';
import FormTextField from './FormTextField';

export default function DisplayNameField(fieldProps) {
  return (
    <FormTextField
      name="display_name"
      label="Your name"
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
