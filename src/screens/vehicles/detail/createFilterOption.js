import { formatVehicleName } from '@rigwalk/common';

/** Returns the `vehicle` route parameter of DefectList and InspectionList. */
export default function createFilterOption(vehicle) {
  return { value: vehicle.id, label: formatVehicleName(vehicle) };
}
