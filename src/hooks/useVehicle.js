import { useQuery, useQueryClient } from '@tanstack/react-query';
import { getVehicle } from '../api/vehicleApi';
import { QUERY_KEY } from '../constants/queryKeys';
import { useHttpClient } from '../context/SessionContext';
import { VEHICLE_LIST_QUERY_KEY } from './useVehicleList';

export function getVehicleQueryKey(vehicleId) {
  return [QUERY_KEY.VEHICLES, 'detail', vehicleId];
}

function findListedVehicle(queryClient, vehicleId) {
  return queryClient
    .getQueriesData({ queryKey: VEHICLE_LIST_QUERY_KEY, type: 'active' })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((vehicle) => vehicle.id === vehicleId);
}

/** Starts with the vehicle's row in a mounted list, so the data is there at once, also offline. */
export default function useVehicle(vehicleId) {
  const httpClient = useHttpClient();
  const queryClient = useQueryClient();

  return useQuery({
    queryKey: getVehicleQueryKey(vehicleId),
    queryFn: () => getVehicle(httpClient, vehicleId),
    initialData: () => findListedVehicle(queryClient, vehicleId),
  });
}
