import { formatVehicleName, INSPECTION_TYPE_LABELS } from '@rigwalk/common';
import { format } from 'date-fns/format';

/** Returns "Unit-104_Pre-trip_2027-01-05_0652.pdf". A unit_number can contain path characters. */
export default function getReportFileName(inspection) {
  const vehicleName = formatVehicleName(inspection).replace(/[^a-z0-9]+/gi, '-');
  const signingTime = format(inspection.submitted_at, 'yyyy-MM-dd_HHmm');
  return `${vehicleName}_${INSPECTION_TYPE_LABELS[inspection.type]}_${signingTime}.pdf`;
}
