import { listMileageHistory } from '../api/vehicleApi';
import { QUERY_KEY } from '../constants/queryKeys';
import usePagedQuery from './usePagedQuery';

/** Lists the odometer readings and mileage corrections of one vehicle, newest first. */
export default function useMileageHistory(vehicleId) {
  return usePagedQuery({
    queryKey: [QUERY_KEY.VEHICLES, 'mileageHistory'],
    listPage: listMileageHistory,
    params: { vehicleId },
  });
}
