import { listVehicles } from '../api/vehicleApi';
import { QUERY_KEY } from '../constants/queryKeys';
import usePagedQuery from './usePagedQuery';

export const VEHICLE_LIST_QUERY_KEY = [QUERY_KEY.VEHICLES, 'list'];

/** params are the query parameters of GET /vehicles. */
export default function useVehicleList(params) {
  return usePagedQuery({ queryKey: VEHICLE_LIST_QUERY_KEY, listPage: listVehicles, params });
}
