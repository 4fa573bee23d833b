import { zodResolver } from '@hookform/resolvers/zod';
import { passwordUpdateSchema } from '@rigwalk/common';
import { useForm } from 'react-hook-form';
import NewPasswordField from '../../components/NewPasswordField';
import Notice from '../../components/Notice';
import PasswordField from '../../components/PasswordField';
import { useUpdatePassword } from '../../hooks/useAccountMutations';
import { createNextKeyProps } from '../../utils/enterKeyProps';
import SettingsFormScreen from './SettingsFormScreen';

export default function PasswordEditScreen() {
  const updatePassword = useUpdatePassword();
  const form = useForm({
    resolver: zodResolver(passwordUpdateSchema),
    defaultValues: { current_password: '', new_password: '' },
  });

  return (
    <SettingsFormScreen
      title="Change password"
      form={form}
      successMessage="Password changed"
      onSave={updatePassword}
    >
      <PasswordField
        control={form.control}
        name="current_password"
        label="Current password"
        {...createNextKeyProps(form, 'new_password')}
      />
      <NewPasswordField control={form.control} name="new_password" label="New password" />
      <Notice message="You stay signed in on this phone. Your other phones are signed out." />
    </SettingsFormScreen>
  );
}
