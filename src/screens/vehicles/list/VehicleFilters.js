import FilterChip from '../../../components/FilterChip';
import FilterChipRow from '../../../components/FilterChipRow';
import useDashboard from '../../../hooks/useDashboard';
import ServiceStatusChart from './ServiceStatusChart';

/** filter has at most one of the query parameters service_status, inspected_today and archived. */
export default function VehicleFilters({ filter, isSearching, onChange }) {
  const dashboard = useDashboard().data;
  const isUninspectedSelected = filter.inspected_today === false;
  const isArchivedSelected = filter.archived === true;
  // The chart counts all active vehicles, so it is hidden above a subset that it did not select.
  const isChartVisible =
    filter.service_status !== undefined ||
    !(isSearching || isUninspectedSelected || isArchivedSelected);

  return (
    <>
      <FilterChipRow>
        <FilterChip
          label="Not inspected today"
          isActive={isUninspectedSelected}
          onPress={() => onChange(isUninspectedSelected ? {} : { inspected_today: false })}
        />
        <FilterChip
          label="Archived"
          isActive={isArchivedSelected}
          onPress={() => onChange(isArchivedSelected ? {} : { archived: true })}
        />
      </FilterChipRow>
      {dashboard && isChartVisible && (
        <ServiceStatusChart
          countsByStatus={dashboard.service_status_counts}
          selectedStatus={filter.service_status}
          onSelect={(service_status) => onChange({ service_status })}
        />
      )}
    </>
  );
}
