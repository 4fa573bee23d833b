import Button from '../../components/Button';
import FilterChip from '../../components/FilterChip';
import FilterChipRow from '../../components/FilterChipRow';
import { INSPECTION_STATUS_STYLES } from '../../constants/statusStyles';
import useCurrentDate from '../../hooks/useCurrentDate';
import { formatDateRange } from '../../utils/dateRanges';
import { hasActiveFilter } from './inspectionFilters';

const FILTER_LABELS = {
  status: 'Status',
  vehicle: 'Vehicle',
  driver: 'Driver',
  dateRange: 'Dates',
};

/** onOpenFilter receives the key of the pressed filter. */
export default function InspectionFilterChips({ filters, onOpenFilter, onClear }) {
  const currentDate = useCurrentDate();
  const valueTexts = {
    status: INSPECTION_STATUS_STYLES[filters.status]?.label,
    vehicle: filters.vehicle?.label,
    driver: filters.driver?.label,
    dateRange: filters.dateRange && formatDateRange(filters.dateRange, currentDate),
  };

  return (
    <FilterChipRow>
      {Object.entries(FILTER_LABELS).map(([filterName, label]) => (
        <FilterChip
          key={filterName}
          label={valueTexts[filterName] ?? label}
          accessibilityLabel={`${label} filter: ${valueTexts[filterName] ?? 'All'}`}
          isActive={Boolean(filters[filterName])}
          opensSheet
          onPress={() => onOpenFilter(filterName)}
        />
      ))}
      {hasActiveFilter(filters) && (
        <Button label="Clear filters" variant="text" onPress={onClear} />
      )}
    </FilterChipRow>
  );
}
