import AsyncStorage from '@react-native-async-storage/async-storage';
import { MEMBER_ROLE } from '@rigwalk/common';
import { Image } from 'expo-image';
import { createContext, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import createHttpClient from '../api/createHttpClient';
import useInitialLoad from '../hooks/useInitialLoad';
import { deleteOfflineCacheFiles } from '../sync/createOfflineCache';
import { deleteMemberRecords } from '../sync/createRecordStorage';
import createSessionManager from '../sync/createSessionManager';
import { usePlatform } from './PlatformContext';
import useRequiredContext from './useRequiredContext';

const SessionContext = createContext(null);

async function clearCachedData(fileStore) {
  await deleteOfflineCacheFiles(fileStore);
  await fileStore.clearTemporaryFiles();
  await Image.clearMemoryCache();
  await Image.clearDiskCache();
}

export function SessionProvider({ apiUrl, children }) {
  const { fileStore, tokenStore } = usePlatform();
  const [sessionManager] = useState(() =>
    createSessionManager({
      publicHttpClient: createHttpClient(apiUrl),
      storage: AsyncStorage,
      tokenStore,
      clearCachedData: () => clearCachedData(fileStore),
      deleteRecords: (memberId) =>
        deleteMemberRecords({ memberId, storage: AsyncStorage, fileStore }),
    }),
  );
  const isRestored = useInitialLoad(sessionManager.restoreSession);
  const sessionState = useStore(sessionManager.store);

  const session = useMemo(
    () => ({
      ...sessionManager,
      ...sessionState,
      isAdmin: sessionState.member?.role === MEMBER_ROLE.ADMIN,
    }),
    [sessionManager, sessionState],
  );

  return isRestored ? <SessionContext value={session}>{children}</SessionContext> : null;
}

/** Returns member, organization, isAdmin, rejectionError and the session manager's functions. */
export function useSession() {
  return useRequiredContext(SessionContext, 'SessionProvider');
}

/** Returns the signed-in member's HTTP client, the first argument of the functions in src/api. */
export function useHttpClient() {
  return useSession().httpClient;
}
