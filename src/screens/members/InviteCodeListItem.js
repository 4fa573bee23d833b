import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import CardHeader from '../../components/CardHeader';
import IconRow from '../../components/IconRow';
import { MEMBER_ROLE_STYLES } from '../../constants/statusStyles';
import { usePlatform } from '../../context/PlatformContext';
import { useSession } from '../../context/SessionContext';
import useAsyncAction from '../../hooks/useAsyncAction';
import { useRevokeInviteCode } from '../../hooks/useInviteCodes';
import { getErrorMessage } from '../../utils/errorMessages';
import { showFailureToast, showSuccessToast } from '../../utils/toasts';
import { createInviteMessage, formatAccessCode, formatExpiry } from './accessCodeTexts';
import ShareButton from './ShareButton';

function showRevocationError(error) {
  showFailureToast(getErrorMessage(error, { not_found: 'This code was already used or revoked.' }));
}

export default function InviteCodeListItem({ inviteCode }) {
  const { organization } = useSession();
  const { confirmationDialog } = usePlatform();
  const revokeInviteCode = useRevokeInviteCode();
  const codeText = formatAccessCode(inviteCode.code);

  const [confirmAndRevoke, isRevoking] = useAsyncAction(async () => {
    const isConfirmed = await confirmationDialog.requestConfirmation({
      title: `Revoke ${codeText}?`,
      message: 'No one will be able to join with this code.',
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (isConfirmed) {
      await revokeInviteCode(inviteCode.code);
      showSuccessToast('Invite code revoked');
    }
  }, showRevocationError);

  return (
    <Card>
      <CardHeader title={codeText} statusStyle={MEMBER_ROLE_STYLES[inviteCode.role]} />
      <IconRow icon="schedule" text={formatExpiry(inviteCode.expires_at)} />
      <ButtonRow>
        <ShareButton
          label="Share"
          accessibilityLabel={`Share ${codeText}`}
          variant="outline"
          message={createInviteMessage(inviteCode, organization)}
        />
        <Button
          label="Revoke"
          accessibilityLabel={`Revoke ${codeText}`}
          icon="block"
          variant="text"
          isLoading={isRevoking}
          onPress={confirmAndRevoke}
        />
      </ButtonRow>
    </Card>
  );
}
