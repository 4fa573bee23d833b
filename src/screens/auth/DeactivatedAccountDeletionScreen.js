import { zodResolver } from '@hookform/resolvers/zod';
import { deactivatedAccountDeletionSchema } from '@rigwalk/common';
import { useForm } from 'react-hook-form';
import DeletionConfirmationField from '../../components/DeletionConfirmationField';
import DeletionEffects from '../../components/DeletionEffects';
import PasswordField from '../../components/PasswordField';
import SubmitButton from '../../components/SubmitButton';
import { useDeactivatedAccountDeletion } from '../../hooks/useAccountDeletion';
import useFormSubmission from '../../hooks/useFormSubmission';
import { createNextKeyProps } from '../../utils/enterKeyProps';
import { showSuccessToast } from '../../utils/toasts';
import EmailField from './EmailField';
import FormHeading from './FormHeading';
import SignedOutScreen from './SignedOutScreen';

const MESSAGES_BY_CODE = {
  member_active: 'This account is active. Sign in, then delete it in Settings.',
};

export default function DeactivatedAccountDeletionScreen({ navigation, route }) {
  const deleteAccount = useDeactivatedAccountDeletion();
  const form = useForm({
    resolver: zodResolver(deactivatedAccountDeletionSchema),
    defaultValues: { email: route.params.email, password: '', confirmation_text: '' },
  });

  async function submitDeletion(fields) {
    if (await deleteAccount(fields)) {
      showSuccessToast('Account deleted');
      navigation.reset({ routes: [{ name: 'SignIn' }] });
    }
  }
  const submission = useFormSubmission(form, submitDeletion, MESSAGES_BY_CODE);

  return (
    <SignedOutScreen>
      <FormHeading title="Delete account" />
      <DeletionEffects />
      <EmailField control={form.control} {...createNextKeyProps(form, 'password')} />
      <PasswordField control={form.control} {...createNextKeyProps(form, 'confirmation_text')} />
      <DeletionConfirmationField control={form.control} />
      <SubmitButton
        label="Delete account"
        submission={submission}
        offlineMessage="You're offline. Reconnect to continue."
      />
    </SignedOutScreen>
  );
}
