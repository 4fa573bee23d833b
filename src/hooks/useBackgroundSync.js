import { focusManager, onlineManager, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getAccount } from '../api/sessionApi';
import { ACCOUNT_POLL_INTERVAL_MS } from '../config/timeouts';
import { QUERY_KEY } from '../constants/queryKeys';
import { useSession } from '../context/SessionContext';
import { useSyncServices } from '../context/SyncContext';
import { useFleetDownload, useRecentInspectionDownload } from './useOfflineCache';
import { useInterruptedPhotoRecovery } from './usePhotoPicker';

/** A promotion causes no failed request, so only polling can detect it. */
function useAccountPolling() {
  const { httpClient, updateAccount } = useSession();
  useQuery({
    queryKey: [QUERY_KEY.ACCOUNT],
    queryFn: async () => {
      const account = await getAccount(httpClient);
      await updateAccount(account);
      return account;
    },
    refetchInterval: ACCOUNT_POLL_INTERVAL_MS,
  });
}

/** Runs the queue at launch, in the foreground and on reconnect, until the session ends. */
function useSubmissionQueueTriggers() {
  const { submissionQueue } = useSyncServices();

  useEffect(() => {
    submissionQueue.start();
    return submissionQueue.stop;
  }, [submissionQueue]);

  useEffect(
    () => focusManager.subscribe((isFocused) => isFocused && submissionQueue.run()),
    [submissionQueue],
  );

  useEffect(
    () => onlineManager.subscribe((isOnline) => isOnline && submissionQueue.run()),
    [submissionQueue],
  );
}

/** The work that continues on every screen of a session. */
export default function useBackgroundSync() {
  useSubmissionQueueTriggers();
  useAccountPolling();
  useRecentInspectionDownload();
  useFleetDownload();
  useInterruptedPhotoRecovery();
}
