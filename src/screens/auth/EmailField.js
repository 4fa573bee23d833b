import { MAX_EMAIL_LENGTH } from '@rigwalk/common';
import FormTextField from '../../components/FormTextField';

export default function EmailField(fieldProps) {
  return (
    <FormTextField
      name="email"
      label="E-mail"
      inputMode="email"
      maxLength={MAX_EMAIL_LENGTH}
      autoCapitalize="none"
      autoComplete="email"
      // iOS saves and fills a password only with a field of this type.
      textContentType="username"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
