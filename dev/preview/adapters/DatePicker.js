import { parseISO } from 'date-fns';
import { useState } from 'react';
import { formatCalendarDate } from '../../../src/utils/dateRanges';
import SystemDialog from './SystemDialog';

export default function DatePicker({ value, maximumDate, accessibilityLabel, onSelect, onClose }) {
  const [dateText, setDateText] = useState(formatCalendarDate(value));

  return (
    <SystemDialog
      title="Choose a date"
      confirmLabel="OK"
      cancelLabel="Cancel"
      onConfirm={() => {
        onSelect(parseISO(dateText));
        onClose();
      }}
      onCancel={onClose}
    >
      <input
        type="date"
        required
        aria-label={accessibilityLabel}
        value={dateText}
        max={maximumDate && formatCalendarDate(maximumDate)}
        onChange={(event) => setDateText(event.target.value)}
      />
    </SystemDialog>
  );
}
