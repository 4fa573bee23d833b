import { MAX_PAGE_SIZE } from '@rigwalk/common';
import { FLEET_REFRESH_INTERVAL_MS } from '../config/timeouts';

// The interval grows with the fleet, so a phone's data use per hour has a limit.
const VEHICLE_COUNT_PER_INTERVAL = 1000;

/** Returns the React Query options that schedule the downloads of the cached fleet. */
export default function getFleetRefreshOptions({ vehicles, updated_at }) {
  if (vehicles.length <= MAX_PAGE_SIZE) {
    return { refetchInterval: FLEET_REFRESH_INTERVAL_MS };
  }
  const intervalMs =
    Math.ceil(vehicles.length / VEHICLE_COUNT_PER_INTERVAL) * FLEET_REFRESH_INTERVAL_MS;
  const updatedAtMs = Date.parse(updated_at);
  return {
    refetchInterval: intervalMs,
    staleTime: intervalMs,
    // A launch counts the stored download as the latest one, unless the clock has been set back.
    initialData: true,
    initialDataUpdatedAt: updatedAtMs > Date.now() ? 0 : updatedAtMs,
  };
}
