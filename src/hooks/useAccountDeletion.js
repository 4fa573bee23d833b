// Each exported hook returns deleteAccount(fields), which resolves to false when the member
// cancels. Records leave the phone only after the server has deleted the account.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteAccount, deleteDeactivatedAccount } from '../api/accountApi';
import { RECORD_STATUS } from '../constants/localStatuses';
import { QUERY_KEY } from '../constants/queryKeys';
import { usePlatform } from '../context/PlatformContext';
import { useSession } from '../context/SessionContext';
import { useSyncServices } from '../context/SyncContext';
import { deleteMemberRecords, readAllRecords } from '../sync/createRecordStorage';
import { formatCount } from '../utils/textFormats';
import useApiMutation from './useApiMutation';

async function confirmUnsentRecordLoss(confirmationDialog, records) {
  const unsentCount = records.filter(({ status }) => status !== RECORD_STATUS.DRAFT).length;
  if (unsentCount === 0) {
    return true;
  }
  return confirmationDialog.requestConfirmation({
    title: `Discard ${formatCount(unsentCount, 'unsent inspection')}?`,
    message:
      'If you delete your account now, the reports and photos that this phone could not send are lost.',
    confirmLabel: 'Discard and delete',
    cancelLabel: 'Keep account',
    isDestructive: true,
  });
}

export function useAccountDeletion() {
  const { endSession } = useSession();
  const { confirmationDialog } = usePlatform();
  const { recordStorage, submissionQueue } = useSyncServices();
  const requestDeletion = useApiMutation(deleteAccount, [QUERY_KEY.MEMBERS]);

  return async (fields) => {
    await submissionQueue.run();
    if (!(await confirmUnsentRecordLoss(confirmationDialog, recordStorage.listRecords()))) {
      return false;
    }
    await requestDeletion(fields);
    await recordStorage.deleteAllRecords();
    await endSession();
    return true;
  };
}

/** A deactivated member has no session, so their records are found by e-mail and cannot be sent. */
export function useDeactivatedAccountDeletion() {
  const { publicHttpClient, endSession } = useSession();
  const { confirmationDialog, fileStore } = usePlatform();

  return async (fields) => {
    const allRecords = await readAllRecords(AsyncStorage);
    const records = allRecords.filter((record) => record.member.email === fields.email);
    if (!(await confirmUnsentRecordLoss(confirmationDialog, records))) {
      return false;
    }
    await deleteDeactivatedAccount(publicHttpClient, fields);
    for (const memberId of new Set(records.map((record) => record.member.id))) {
      await deleteMemberRecords({ memberId, storage: AsyncStorage, fileStore });
    }
    // Clears rejectionError, which still reports the deactivation.
    await endSession();
    return true;
  };
}
