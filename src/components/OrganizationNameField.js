import { MAX_NAME_LENGTH } from '@rigwalk/common';
import FormTextField from './FormTextField';

export default function OrganizationNameField(fieldProps) {
  return (
    <FormTextField
      label="Organization name"
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="words"
      textContentType="organizationName"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
