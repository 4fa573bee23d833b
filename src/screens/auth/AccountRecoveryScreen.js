import { zodResolver } from '@hookform/resolvers/zod';
import { passwordResetSchema } from '@rigwalk/common';
import { useForm } from 'react-hook-form';
import AppText from '../../components/AppText';
import NewPasswordField from '../../components/NewPasswordField';
import SubmitButton from '../../components/SubmitButton';
import useAuthentication from '../../hooks/useAuthentication';
import useFormSubmission from '../../hooks/useFormSubmission';
import useUnsavedChangesGuard from '../../hooks/useUnsavedChangesGuard';
import { createNextKeyProps, createSubmitKeyProps } from '../../utils/enterKeyProps';
import { showSuccessToast } from '../../utils/toasts';
import AccessCodeField from './AccessCodeField';
import EmailField from './EmailField';
import FormHeading from './FormHeading';
import SignedOutScreen from './SignedOutScreen';

export default function AccountRecoveryScreen({ navigation, route }) {
  const { resetPassword } = useAuthentication();
  const form = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: { email: route.params.email, reset_code: '', password: '' },
  });
  const disableGuard = useUnsavedChangesGuard(form.formState.isDirty);
  const submission = useFormSubmission(form, async (fields) => {
    await resetPassword(fields);
    showSuccessToast('Password changed. Sign in with it.');
    disableGuard();
    navigation.reset({ routes: [{ name: 'SignIn', params: { email: fields.email } }] });
  });

  return (
    <SignedOutScreen>
      <FormHeading
        title="Forgot password"
        description="Ask your administrator for a reset code. They create it on the Drivers screen."
      />
      <EmailField control={form.control} {...createNextKeyProps(form, 'reset_code')} />
      <AccessCodeField
        control={form.control}
        name="reset_code"
        label="Reset code"
        {...createNextKeyProps(form, 'password')}
      />
      <NewPasswordField
        control={form.control}
        label="New password"
        {...createSubmitKeyProps(submission)}
      />
      <SubmitButton
        label="Set new password"
        submission={submission}
        offlineMessage="You're offline. Reconnect to continue."
      />
      <AppText variant="detail" isCentered>
        If you are the only administrator, ask whoever runs your Rigwalk server for a code.
      </AppText>
    </SignedOutScreen>
  );
}
