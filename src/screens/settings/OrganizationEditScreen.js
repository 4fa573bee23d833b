import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_USDOT_NUMBER_LENGTH, organizationUpdateSchema } from '@rigwalk/common';
import { useForm } from 'react-hook-form';
import FormTextField from '../../components/FormTextField';
import OrganizationNameField from '../../components/OrganizationNameField';
import TimeZoneField from '../../components/TimeZoneField';
import { useSession } from '../../context/SessionContext';
import { useUpdateOrganization } from '../../hooks/useAccountMutations';
import SettingsFormScreen from './SettingsFormScreen';

export default function OrganizationEditScreen() {
  const { name, time_zone, usdot_number } = useSession().organization;
  const updateOrganization = useUpdateOrganization();
  const form = useForm({
    resolver: zodResolver(organizationUpdateSchema),
    defaultValues: { name, time_zone, usdot_number: usdot_number ?? '' },
  });

  return (
    <SettingsFormScreen
      title="Organization"
      form={form}
      successMessage="Organization saved"
      onSave={updateOrganization}
    >
      <OrganizationNameField control={form.control} name="name" />
      <TimeZoneField
        control={form.control}
        hint="Decides which day a report belongs to on Home and in exports."
      />
      <FormTextField
        control={form.control}
        name="usdot_number"
        label="USDOT number"
        labelDetail="Optional"
        hint="Printed on PDF reports."
        inputMode="numeric"
        maxLength={MAX_USDOT_NUMBER_LENGTH}
      />
    </SettingsFormScreen>
  );
}
