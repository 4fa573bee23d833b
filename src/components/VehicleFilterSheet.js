import { formatVehicleName } from '@rigwalk/common';
import { ARCHIVED_STATUS_STYLE } from '../constants/statusStyles';
import useSearch from '../hooks/useSearch';
import useVehicleListWithArchived from '../hooks/useVehicleListWithArchived';
import { formatVehicleDescription } from '../utils/textFormats';
import FilterSheet from './FilterSheet';

function createOption(vehicle) {
  return {
    value: vehicle.id,
    label: formatVehicleName(vehicle),
    description: formatVehicleDescription(vehicle),
    statusStyle: vehicle.archived ? ARCHIVED_STATUS_STYLE : null,
  };
}

/** Takes selectedOption, onSelect and onClose, as FilterSheet describes them. */
export default function VehicleFilterSheet(sheetProps) {
  const { search, searchProps } = useSearch('Search vehicles');
  const query = useVehicleListWithArchived({ search });

  return (
    <FilterSheet
      title="Vehicle"
      allLabel="All vehicles"
      search={search}
      searchProps={searchProps}
      query={query}
      createOption={createOption}
      {...sheetProps}
    />
  );
}
