import { listVehicles } from '../api/vehicleApi';
import { QUERY_KEY } from '../constants/queryKeys';
import usePagedQuery from './usePagedQuery';

/** params are the query parameters of GET /vehicles. */
export default function useVehicleList(params) {
  return usePagedQuery({ queryKey: [QUERY_KEY.VEHICLES, 'list'], listPage: listVehicles, params });
}
