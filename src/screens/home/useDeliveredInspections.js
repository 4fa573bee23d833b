import { useMemo } from 'react';
import { useUnsentRecords } from '../../hooks/useLocalRecords';

/** Omits the inspections that LocalRecordSections lists, so that Home shows each report once. */
export default function useDeliveredInspections(inspections) {
  const unsentRecords = useUnsentRecords();

  return useMemo(
    () => inspections?.filter(({ id }) => !unsentRecords.some((record) => record.id === id)),
    [inspections, unsentRecords],
  );
}
