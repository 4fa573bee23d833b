import { zodResolver } from '@hookform/resolvers/zod';
import { joinSchema } from '@rigwalk/common';
import { useForm } from 'react-hook-form';
import DisplayNameField from '../../components/DisplayNameField';
import NewPasswordField from '../../components/NewPasswordField';
import SubmitButton from '../../components/SubmitButton';
import useAuthentication from '../../hooks/useAuthentication';
import useFormSubmission from '../../hooks/useFormSubmission';
import useUnsavedChangesGuard from '../../hooks/useUnsavedChangesGuard';
import { createNextKeyProps, createSubmitKeyProps } from '../../utils/enterKeyProps';
import AccessCodeField from './AccessCodeField';
import EmailField from './EmailField';
import FormHeading from './FormHeading';
import SignedOutScreen from './SignedOutScreen';

export default function JoinOrganizationScreen({ route }) {
  const { joinOrganization } = useAuthentication();
  const form = useForm({
    resolver: zodResolver(joinSchema),
    defaultValues: { invite_code: '', display_name: '', email: route.params.email, password: '' },
  });
  const submission = useFormSubmission(form, joinOrganization);
  useUnsavedChangesGuard(form.formState.isDirty);

  return (
    <SignedOutScreen>
      <FormHeading
        title="Join with invite code"
        description="Enter the code from your fleet's administrator to set up your account."
      />
      <AccessCodeField
        control={form.control}
        name="invite_code"
        label="Invite code"
        {...createNextKeyProps(form, 'display_name')}
      />
      <DisplayNameField control={form.control} {...createNextKeyProps(form, 'email')} />
      <EmailField control={form.control} {...createNextKeyProps(form, 'password')} />
      <NewPasswordField control={form.control} {...createSubmitKeyProps(submission)} />
      <SubmitButton
        label="Join"
        submission={submission}
        offlineMessage="You're offline. Reconnect to join."
      />
    </SignedOutScreen>
  );
}
