import ActionRow from '../../components/ActionRow';
import { usePlatform } from '../../context/PlatformContext';
import useAsyncAction from '../../hooks/useAsyncAction';
import { useUpdateMember } from '../../hooks/useMemberMutations';
import { showSuccessToast } from '../../utils/toasts';

/** Asks for confirmation and then applies change, an entry of accessChanges.js, to member. */
export default function AccessChangeRow({ member, change, disabled, onChanged, onError }) {
  const { confirmationDialog } = usePlatform();
  const updateMember = useUpdateMember();
  const { fields, consequence, successMessage, ...rowProps } = change;

  const [applyChange, isApplying] = useAsyncAction(async () => {
    const isConfirmed = await confirmationDialog.requestConfirmation({
      title: `${change.label}?`,
      message: `${member.display_name} ${consequence}`,
      confirmLabel: change.label,
      isDestructive: change.isDestructive,
    });
    if (isConfirmed) {
      await updateMember({ memberId: member.id, ...fields });
      onChanged();
      showSuccessToast(successMessage);
    }
  }, onError);

  return (
    <ActionRow {...rowProps} isLoading={isApplying} disabled={disabled} onPress={applyChange} />
  );
}
