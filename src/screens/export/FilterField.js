import { useState } from 'react';
import SelectField from '../../components/SelectField';

/** A field that opens Sheet, which is VehicleFilterSheet or DriverFilterSheet. */
export default function FilterField({ label, allLabel, Sheet, selectedOption, onSelect }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <SelectField
        label={label}
        valueText={selectedOption?.label ?? allLabel}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          selectedOption={selectedOption}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
