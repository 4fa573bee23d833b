import listVehiclesWithArchived from '../api/listVehiclesWithArchived';
import { QUERY_KEY } from '../constants/queryKeys';
import usePagedQuery from './usePagedQuery';

export default function useVehicleListWithArchived(params) {
  return usePagedQuery({
    queryKey: [QUERY_KEY.VEHICLES, 'listWithArchived'],
    listPage: listVehiclesWithArchived,
    params,
  });
}
