import { formatVehicleName } from '@rigwalk/common';
import useSearch from '../hooks/useSearch';
import useVehicleList from '../hooks/useVehicleList';
import { formatVehicleDescription } from '../utils/textFormats';
import FilterSheet from './FilterSheet';

function createOption(vehicle) {
  return {
    value: vehicle.id,
    label: formatVehicleName(vehicle),
    description: formatVehicleDescription(vehicle),
  };
}

/** Takes selectedOption, onSelect and onClose, as FilterSheet describes them. */
export default function VehicleFilterSheet(sheetProps) {
  const { search, searchProps } = useSearch('Search vehicles');
  const query = useVehicleList({ search });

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
