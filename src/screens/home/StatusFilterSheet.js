import { INSPECTION_STATUS } from '@rigwalk/common';
import SelectionSheet from '../../components/SelectionSheet';
import { INSPECTION_STATUS_STYLES } from '../../constants/statusStyles';

const STATUS_OPTIONS = [
  { value: null, label: 'All statuses' },
  {
    value: INSPECTION_STATUS.SUBMITTED,
    label: INSPECTION_STATUS_STYLES.submitted.label,
    description: 'Not reviewed yet',
  },
  {
    value: INSPECTION_STATUS.REVIEWED,
    label: INSPECTION_STATUS_STYLES.reviewed.label,
    description: 'Marked reviewed by an administrator',
  },
];

/** selectedStatus and the argument of onSelect are null for all statuses. */
export default function StatusFilterSheet({ selectedStatus, onSelect, onClose }) {
  return (
    <SelectionSheet
      title="Status"
      options={STATUS_OPTIONS}
      selectedValue={selectedStatus}
      onSelect={(option) => onSelect(option.value)}
      onClose={onClose}
    />
  );
}
