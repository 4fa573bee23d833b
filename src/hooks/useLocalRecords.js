// Each hook selects as little as it can, because a draft changes with every keystroke.

import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { RECORD_STATUS } from '../constants/localStatuses';
import { useSyncServices } from '../context/SyncContext';

function useRecordSelector(selectValue) {
  const { recordStorage } = useSyncServices();
  return useStore(
    recordStorage.store,
    useShallow(({ recordsById }) => selectValue(recordsById)),
  );
}

function sortNewestFirst(records, timeFieldName) {
  return records.sort(
    (first, second) => Date.parse(second[timeFieldName]) - Date.parse(first[timeFieldName]),
  );
}

function listDrafts(recordsById) {
  const drafts = Object.values(recordsById).filter(({ status }) => status === RECORD_STATUS.DRAFT);
  return sortNewestFirst(drafts, 'started_at');
}

/** Returns undefined once the record has been delivered or discarded. */
export function useLocalRecord(recordId) {
  return useRecordSelector((recordsById) => recordsById[recordId]);
}

export function useLocalPhoto(recordId, itemId) {
  return useRecordSelector((recordsById) => recordsById[recordId]?.photos[itemId]);
}

export function useVehicleDraft(vehicleId) {
  return useRecordSelector((recordsById) =>
    listDrafts(recordsById).find((draft) => draft.vehicle.id === vehicleId),
  );
}

/** Newest first. */
export function useDraftIds() {
  return useRecordSelector((recordsById) => listDrafts(recordsById).map((draft) => draft.id));
}

/** Returns the queued and failed records, newest first. */
export function useUnsentRecords() {
  return useRecordSelector((recordsById) => {
    const records = Object.values(recordsById).filter(
      ({ status }) => status !== RECORD_STATUS.DRAFT,
    );
    return sortNewestFirst(records, 'submitted_at');
  });
}

export function useQueuedRecordCount() {
  return useRecordSelector(
    (recordsById) =>
      Object.values(recordsById).filter(({ status }) => status === RECORD_STATUS.QUEUED).length,
  );
}

/** Returns the fraction from 0 to 1 while the item's photo is uploading, and otherwise null. */
export function useUploadFraction(itemId) {
  const { submissionQueue } = useSyncServices();
  return useStore(submissionQueue.store, ({ uploadingItemId, uploadFraction }) =>
    uploadingItemId === itemId ? uploadFraction : null,
  );
}
