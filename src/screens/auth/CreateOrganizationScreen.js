import { zodResolver } from '@hookform/resolvers/zod';
import { registrationSchema } from '@rigwalk/common';
import { useForm } from 'react-hook-form';
import DisplayNameField from '../../components/DisplayNameField';
import NewPasswordField from '../../components/NewPasswordField';
import OrganizationNameField from '../../components/OrganizationNameField';
import SubmitButton from '../../components/SubmitButton';
import TimeZoneField from '../../components/TimeZoneField';
import useAuthentication from '../../hooks/useAuthentication';
import useFormSubmission from '../../hooks/useFormSubmission';
import useUnsavedChangesGuard from '../../hooks/useUnsavedChangesGuard';
import { createNextKeyProps, createSubmitKeyProps } from '../../utils/enterKeyProps';
import EmailField from './EmailField';
import FormHeading from './FormHeading';
import SignedOutScreen from './SignedOutScreen';

export default function CreateOrganizationScreen({ route }) {
  const { registerOrganization } = useAuthentication();
  const form = useForm({
    resolver: zodResolver(registrationSchema),
    defaultValues: {
      org_name: '',
      time_zone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
      display_name: '',
      email: route.params.email,
      password: '',
    },
  });
  const submission = useFormSubmission(form, registerOrganization);
  useUnsavedChangesGuard(form.formState.isDirty);

  return (
    <SignedOutScreen>
      <FormHeading
        title="Create organization"
        description="Getting started is free. You will be the administrator, and you can do inspections too."
      />
      <OrganizationNameField
        control={form.control}
        name="org_name"
        {...createNextKeyProps(form, 'display_name')}
      />
      <TimeZoneField control={form.control} />
      <DisplayNameField control={form.control} {...createNextKeyProps(form, 'email')} />
      <EmailField control={form.control} {...createNextKeyProps(form, 'password')} />
      <NewPasswordField control={form.control} {...createSubmitKeyProps(submission)} />
      <SubmitButton
        label="Create organization"
        submission={submission}
        offlineMessage="You're offline. Reconnect to continue."
      />
    </SignedOutScreen>
  );
}
