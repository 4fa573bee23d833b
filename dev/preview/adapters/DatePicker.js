import { formatISO, parseISO } from 'date-fns';
import { useState } from 'react';
import SystemDialog from './SystemDialog';

function formatInputDate(date) {
  return formatISO(date, { representation: 'date' });
}

export default function DatePicker({ value, maximumDate, accessibilityLabel, onSelect, onClose }) {
  const [dateText, setDateText] = useState(formatInputDate(value));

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
        max={maximumDate && formatInputDate(maximumDate)}
        onChange={(event) => setDateText(event.target.value)}
      />
    </SystemDialog>
  );
}
