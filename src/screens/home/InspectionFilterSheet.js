import DriverFilterSheet from '../../components/DriverFilterSheet';
import VehicleFilterSheet from '../../components/VehicleFilterSheet';
import DateFilterSheet from './DateFilterSheet';
import StatusFilterSheet from './StatusFilterSheet';

/** The sheet that edits filters[filterName]. Renders nothing when filterName is null. */
export default function InspectionFilterSheet({ filterName, filters, onChange, onClose }) {
  const sheetProps = {
    onSelect: (value) => onChange({ ...filters, [filterName]: value }),
    onClose,
  };

  switch (filterName) {
    case 'status':
      return <StatusFilterSheet selectedStatus={filters.status} {...sheetProps} />;
    case 'vehicle':
      return <VehicleFilterSheet selectedOption={filters.vehicle} {...sheetProps} />;
    case 'driver':
      return <DriverFilterSheet selectedOption={filters.driver} {...sheetProps} />;
    case 'dateRange':
      return <DateFilterSheet selectedRange={filters.dateRange} {...sheetProps} />;
    default:
      return null;
  }
}
