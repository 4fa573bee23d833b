import { DEFECT_STATUS } from '@rigwalk/common';

export const RECENT_INSPECTION_COUNT = 20;

function raiseMileage(vehicles, { vehicle_id, odometer }) {
  return vehicles.map((vehicle) =>
    vehicle.id === vehicle_id && odometer > vehicle.current_mileage
      ? { ...vehicle, current_mileage: odometer }
      : vehicle,
  );
}

/** A result that repeats a defect which is no longer open is a new defect, as on the server. */
function isNewDefect(itemResult, defects) {
  return (
    itemResult.defect_status === DEFECT_STATUS.OPEN &&
    !defects.some(({ id }) => id === itemResult.id) &&
    !defects.some(({ id, status }) => id === itemResult.defect_id && status === DEFECT_STATUS.OPEN)
  );
}

function updateDefects(defects, { vehicle_id, item_results, acknowledged_defects }) {
  const acknowledgedIds = acknowledged_defects.map((defect) => defect.id);
  const newDefects = item_results
    .filter((itemResult) => isNewDefect(itemResult, defects))
    .map(({ id, section, item_label, note, reported_at }) => ({
      id,
      vehicle_id,
      section,
      item_label,
      note,
      reported_at,
      status: DEFECT_STATUS.OPEN,
    }));
  return [...defects.filter((defect) => !acknowledgedIds.includes(defect.id)), ...newDefects];
}

function addRecentInspection(recentInspections, { item_results, acknowledged_defects, ...row }) {
  if (recentInspections.some(({ id }) => id === row.id)) {
    return recentInspections;
  }
  return [row, ...recentInspections].slice(0, RECENT_INSPECTION_COUNT);
}

/** Returns the cached data as it is after inspection. Applying one twice changes nothing more. */
export default function applyInspection(cachedData, inspection) {
  return {
    ...cachedData,
    vehicles: raiseMileage(cachedData.vehicles, inspection),
    defects: updateDefects(cachedData.defects, inspection),
    recent_inspections: addRecentInspection(cachedData.recent_inspections, inspection),
  };
}
