import { useState } from 'react';
import Button from '../../components/Button';
import DriverFilterSheet from '../../components/DriverFilterSheet';
import FilterChip from '../../components/FilterChip';
import FilterChipRow from '../../components/FilterChipRow';
import VehicleFilterSheet from '../../components/VehicleFilterSheet';
import { INSPECTION_STATUS_STYLES } from '../../constants/statusStyles';
import useCurrentDate from '../../hooks/useCurrentDate';
import { formatDateRange } from '../../utils/dateRanges';
import DateFilterSheet from './DateFilterSheet';
import { EMPTY_FILTERS, hasActiveFilter } from './inspectionFilters';
import StatusFilterSheet from './StatusFilterSheet';

/** A chip that opens Sheet with sheetProps. It shows valueText while its filter is set. */
function SheetChip({ name, valueText, Sheet, ...sheetProps }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <FilterChip
        label={valueText ?? name}
        accessibilityLabel={`${name} filter: ${valueText ?? 'All'}`}
        isActive={Boolean(valueText)}
        opensSheet
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <Sheet {...sheetProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

export default function InspectionFilterChips({ filters, onChange }) {
  const currentDate = useCurrentDate();

  return (
    <FilterChipRow>
      <SheetChip
        name="Status"
        valueText={INSPECTION_STATUS_STYLES[filters.status]?.label}
        Sheet={StatusFilterSheet}
        selectedStatus={filters.status}
        onSelect={(status) => onChange({ ...filters, status })}
      />
      <SheetChip
        name="Vehicle"
        valueText={filters.vehicle?.label}
        Sheet={VehicleFilterSheet}
        selectedOption={filters.vehicle}
        onSelect={(vehicle) => onChange({ ...filters, vehicle })}
      />
      <SheetChip
        name="Driver"
        valueText={filters.driver?.label}
        Sheet={DriverFilterSheet}
        selectedOption={filters.driver}
        onSelect={(driver) => onChange({ ...filters, driver })}
      />
      <SheetChip
        name="Dates"
        valueText={filters.dateRange && formatDateRange(filters.dateRange, currentDate)}
        Sheet={DateFilterSheet}
        selectedRange={filters.dateRange}
        onSelect={(dateRange) => onChange({ ...filters, dateRange })}
      />
      {hasActiveFilter(filters) && (
        <Button label="Clear filters" variant="text" onPress={() => onChange(EMPTY_FILTERS)} />
      )}
    </FilterChipRow>
  );
}
