import { useState } from 'react';
import ActionRow from '../../components/ActionRow';
import Notice from '../../components/Notice';
import { useSession } from '../../context/SessionContext';
import useAsyncAction from '../../hooks/useAsyncAction';
import useIsOnline from '../../hooks/useIsOnline';
import { useCreateResetCode } from '../../hooks/useMemberMutations';
import { getErrorMessage } from '../../utils/errorMessages';
import { showErrorToast } from '../../utils/toasts';
import AccessChangeRow from './AccessChangeRow';
import { getActivationChange, getRoleChange } from './accessChanges';

export default function MemberActions({ member, onChanged, onResetCodeCreated }) {
  const isOtherMember = useSession().member.id !== member.id;
  const isOnline = useIsOnline();
  const createResetCode = useCreateResetCode();
  const [errorMessage, setErrorMessage] = useState(null);

  function showError(error) {
    setErrorMessage(getErrorMessage(error));
    // The sheet covers the toast, which reports a request that fails after the sheet has closed.
    showErrorToast(error);
  }

  const [requestResetCode, isCreatingResetCode] = useAsyncAction(
    () => createResetCode(member.id).then(onResetCodeCreated),
    showError,
  );
  const changeProps = { member, disabled: !isOnline, onChanged, onError: showError };

  return (
    <>
      {!isOnline && <Notice icon="cloud-off" message="Reconnect to make changes." />}
      {errorMessage && <Notice severity="error" message={errorMessage} />}
      <AccessChangeRow change={getRoleChange(member)} {...changeProps} />
      {isOtherMember && (
        <>
          <ActionRow
            icon="lock-reset"
            label="Create reset code"
            description="For a forgotten password."
            isLoading={isCreatingResetCode}
            disabled={!isOnline}
            onPress={requestResetCode}
          />
          <AccessChangeRow change={getActivationChange(member)} {...changeProps} />
        </>
      )}
    </>
  );
}
