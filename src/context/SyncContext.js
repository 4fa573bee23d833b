import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createContext, useState } from 'react';
import useInitialLoad from '../hooks/useInitialLoad';
import createDraftEditor from '../sync/createDraftEditor';
import createOfflineCache from '../sync/createOfflineCache';
import createRecordSender from '../sync/createRecordSender';
import createRecordStorage from '../sync/createRecordStorage';
import createSubmissionQueue from '../sync/createSubmissionQueue';
import { cacheSettledPhoto, cacheStoredReport } from '../sync/inspectionQueries';
import resizePhoto from '../sync/resizePhoto';
import { usePlatform } from './PlatformContext';
import { useSession } from './SessionContext';
import useRequiredContext from './useRequiredContext';

const SyncContext = createContext(null);

function createSyncServices({ memberId, httpClient, fileStore, queryClient }) {
  const offlineCache = createOfflineCache({ memberId, httpClient, fileStore });
  const recordStorage = createRecordStorage({ memberId, storage: AsyncStorage, fileStore });
  const recordSender = createRecordSender({
    httpClient,
    recordStorage,
    fileStore,
    onReportStored: async (inspection) => {
      await offlineCache.addInspection(inspection);
      cacheStoredReport(queryClient, inspection);
    },
    onPhotoSettled: (photo) => cacheSettledPhoto(queryClient, photo),
  });

  return {
    offlineCache,
    recordStorage,
    draftEditor: createDraftEditor({ recordStorage, fileStore, resizePhoto, createId: randomUUID }),
    submissionQueue: createSubmissionQueue({ recordStorage, recordSender }),
    loadStoredData: () => Promise.all([recordStorage.loadRecords(), offlineCache.loadData()]),
  };
}

/** Mounted once per session. Its services belong to the member who was signed in at that time. */
export function SyncProvider({ children }) {
  const { member, httpClient } = useSession();
  const { fileStore } = usePlatform();
  const queryClient = useQueryClient();
  const [services] = useState(() =>
    createSyncServices({ memberId: member.id, httpClient, fileStore, queryClient }),
  );
  const isLoaded = useInitialLoad(services.loadStoredData);

  return isLoaded ? <SyncContext value={services}>{children}</SyncContext> : null;
}

/** Returns offlineCache, recordStorage, draftEditor and submissionQueue. */
export function useSyncServices() {
  return useRequiredContext(SyncContext, 'SyncProvider');
}
