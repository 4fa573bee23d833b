import {
  DEFECT_STATUS,
  normalizeVehicleSearch,
  SERVICE_STATUS,
  VEHICLE_TYPE_LABELS,
} from '@rigwalk/common';

/** Matches on the unit number come first, because a short number also occurs in many VINs. */
export function searchVehicles(vehicles, searchText) {
  const search = normalizeVehicleSearch(searchText);
  if (search === '') {
    return vehicles;
  }

  const containsSearch = (text) => normalizeVehicleSearch(text ?? '').includes(search);
  const exactMatches = vehicles.filter(
    (vehicle) => normalizeVehicleSearch(vehicle.unit_number) === search,
  );
  const partialMatches = vehicles.filter((vehicle) => containsSearch(vehicle.unit_number));
  const otherMatches = vehicles.filter(({ make, model, plate, vin, vehicle_type }) =>
    [make + (model ?? ''), plate, vin, VEHICLE_TYPE_LABELS[vehicle_type]].some(containsSearch),
  );
  return [...new Set([...exactMatches, ...partialMatches, ...otherMatches])];
}

/** recentInspections is newest first. The other vehicles keep their order. */
export function sortRecentVehiclesFirst(vehicles, recentInspections) {
  const vehiclesById = new Map(vehicles.map((vehicle) => [vehicle.id, vehicle]));
  const recentVehicles = recentInspections
    .map(({ vehicle_id }) => vehiclesById.get(vehicle_id))
    .filter(Boolean);
  return [...new Set([...recentVehicles, ...vehicles])];
}

/** Derived on the phone, so that it includes the defects of queued reports. */
export function getServiceStatus(vehicle, defects) {
  const vehicleDefects = defects.filter((defect) => defect.vehicle_id === vehicle.id);
  if (vehicleDefects.some((defect) => defect.status === DEFECT_STATUS.OPEN)) {
    return SERVICE_STATUS.CERTIFICATION_REQUIRED;
  }
  return vehicleDefects.length > 0 ? SERVICE_STATUS.ACKNOWLEDGMENT_REQUIRED : SERVICE_STATUS.READY;
}

/** Returns undefined when every template is for another vehicle type. */
export function findDefaultTemplate(templates, vehicle) {
  const candidates = [
    ...templates.filter((template) => template.vehicle_type === vehicle.vehicle_type),
    ...templates.filter((template) => template.vehicle_type === null),
  ];
  return candidates.find((template) => template.is_default) ?? candidates[0];
}
