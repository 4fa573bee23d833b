import { MIN_PASSWORD_LENGTH } from '@rigwalk/common';
import PasswordField from './PasswordField';

export default function NewPasswordField(fieldProps) {
  return (
    <PasswordField
      hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
      autoComplete="new-password"
      {...fieldProps}
    />
  );
}
