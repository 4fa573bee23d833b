import { useMemo } from 'react';
import { convertToInspection } from '../sync/recordConversions';
import { useUnsentRecords } from './useLocalRecords';

/** Returns this member's queued and failed records as rows for InspectionListItem, newest first. */
export default function useUnsentInspections() {
  const unsentRecords = useUnsentRecords();
  return useMemo(() => unsentRecords.map(convertToInspection), [unsentRecords]);
}
