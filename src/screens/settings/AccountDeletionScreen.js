import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { accountDeletionSchema } from '@rigwalk/common';
import { useForm, useWatch } from 'react-hook-form';
import Button from '../../components/Button';
import Card from '../../components/Card';
import CardHeader from '../../components/CardHeader';
import DeletionConfirmationField from '../../components/DeletionConfirmationField';
import DeletionEffects from '../../components/DeletionEffects';
import Notice from '../../components/Notice';
import QueryStatus from '../../components/QueryStatus';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import SubmitButton from '../../components/SubmitButton';
import { COLOR_TOKENS } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';
import { useAccountDeletion } from '../../hooks/useAccountDeletion';
import useFormSubmission from '../../hooks/useFormSubmission';
import useSoleAdminQuery from '../../hooks/useSoleAdminQuery';
import { showFailureToast, showSuccessToast } from '../../utils/toasts';
import OrganizationChoiceField from './OrganizationChoiceField';
import soleAdminDeletionSchema from './soleAdminDeletionSchema';

const MESSAGES_BY_CODE = {
  last_admin: 'You are now the only administrator. Choose what happens to the organization.',
  not_sole_admin: 'There is now another administrator, so you can delete only your own account.',
};

export default function AccountDeletionScreen({ navigation }) {
  const { isAdmin } = useSession();
  const deleteAccount = useAccountDeletion();
  const soleAdminQuery = useSoleAdminQuery();
  const isSoleAdmin = isAdmin && soleAdminQuery.data;
  const isAdminCountUnknown = isAdmin && soleAdminQuery.data === undefined;

  const form = useForm({
    resolver: zodResolver(isSoleAdmin ? soleAdminDeletionSchema : accountDeletionSchema),
    defaultValues: { organization_choice: null, confirmation_text: '' },
  });
  const organizationChoice = useWatch({ control: form.control, name: 'organization_choice' });
  const includesOrganization = isSoleAdmin && organizationChoice?.delete_organization;

  async function submitDeletion(fields) {
    if (await deleteAccount(fields)) {
      showSuccessToast(fields.delete_organization ? 'Organization deleted' : 'Account deleted');
    }
  }
  const submission = useFormSubmission(form, submitDeletion, MESSAGES_BY_CODE);
  // Leaving would look like a cancellation while the deletion continues.
  usePreventRemove(submission.isSubmitting, () =>
    showFailureToast('Wait for the deletion to finish'),
  );

  return (
    <Screen
      title="Delete account"
      actionBar={
        <SubmitButton
          label={includesOrganization ? 'Delete organization' : 'Delete account'}
          icon="delete-forever"
          submission={submission}
          disabled={isAdminCountUnknown}
          offlineMessage="Reconnect to delete your account."
        />
      }
    >
      <ScreenScrollView>
        <Card stripeColor={COLOR_TOKENS.danger}>
          <CardHeader title="What is erased" />
          <DeletionEffects includesOrganization={includesOrganization} />
        </Card>
        <Notice
          severity="warning"
          message="Carriers must keep defect reports for three months (49 CFR 396.11)."
        >
          {isAdmin && (
            <Button
              label="Export reports first"
              icon="ios-share"
              variant="outline"
              onPress={() => navigation.navigate('Export')}
            />
          )}
        </Notice>
        {isAdminCountUnknown && <QueryStatus query={soleAdminQuery} />}
        {isSoleAdmin && (
          <Card>
            <OrganizationChoiceField control={form.control} />
          </Card>
        )}
        <Card>
          <DeletionConfirmationField control={form.control} />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
