import { useQueryClient } from '@tanstack/react-query';
import {
  correctMileage,
  createVehicle,
  importVehicles,
  previewVehicleImport,
  updateVehicle,
} from '../api/vehicleApi';
import { QUERY_KEY } from '../constants/queryKeys';
import useApiMutation from './useApiMutation';
import { getVehicleQueryKey } from './useVehicle';

const FLEET_KEYS = [QUERY_KEY.VEHICLES, QUERY_KEY.DASHBOARD, QUERY_KEY.OFFLINE_CACHE];

/** Caches the returned vehicle, so its screen shows the change before the refetch finishes. */
function useVehicleMutation(sendRequest, resourceKeys) {
  const queryClient = useQueryClient();

  return useApiMutation(async (httpClient, variables) => {
    const vehicle = await sendRequest(httpClient, variables);
    queryClient.setQueryData(getVehicleQueryKey(vehicle.id), vehicle);
    return vehicle;
  }, resourceKeys);
}

export function useCreateVehicle() {
  return useVehicleMutation(createVehicle, FLEET_KEYS);
}

export function useUpdateVehicle() {
  // A defect has its vehicle's current unit_number and vehicle_type.
  return useVehicleMutation(updateVehicle, [...FLEET_KEYS, QUERY_KEY.DEFECTS]);
}

export function useCorrectMileage() {
  return useVehicleMutation(correctMileage, FLEET_KEYS);
}

export function usePreviewVehicleImport() {
  return useApiMutation(previewVehicleImport);
}

export function useImportVehicles() {
  return useApiMutation(importVehicles, FLEET_KEYS);
}
