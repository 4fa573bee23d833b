import { zodResolver } from '@hookform/resolvers/zod';
import { profileUpdateSchema } from '@rigwalk/common';
import { useForm } from 'react-hook-form';
import AppText from '../../components/AppText';
import DisplayNameField from '../../components/DisplayNameField';
import Field from '../../components/Field';
import { useSession } from '../../context/SessionContext';
import { useUpdateProfile } from '../../hooks/useAccountMutations';
import SettingsFormScreen from './SettingsFormScreen';

export default function ProfileEditScreen() {
  const { member } = useSession();
  const updateProfile = useUpdateProfile();
  const form = useForm({
    resolver: zodResolver(profileUpdateSchema),
    defaultValues: { display_name: member.display_name },
  });

  return (
    <SettingsFormScreen
      title="Profile"
      form={form}
      successMessage="Profile saved"
      onSave={updateProfile}
    >
      <DisplayNameField
        control={form.control}
        hint="Reports you have already signed keep their signature."
      />
      <Field label="E-mail" hint="You sign in with this address.">
        <AppText>{member.email}</AppText>
      </Field>
    </SettingsFormScreen>
  );
}
