import { useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import useSearch from '../hooks/useSearch';
import { getTimeZoneOption, listTimeZoneOptions } from '../utils/timeZoneOptions';
import SelectField from './SelectField';
import SelectionSheet from './SelectionSheet';

function TimeZoneSheet(sheetProps) {
  const { search, searchProps } = useSearch('Search by city or country');
  const options = useMemo(() => listTimeZoneOptions(search), [search]);

  return (
    <SelectionSheet title="Time zone" options={options} searchProps={searchProps} {...sheetProps} />
  );
}

export default function TimeZoneField({ control, hint }) {
  const { field, fieldState } = useController({ control, name: 'time_zone' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = getTimeZoneOption(field.value);

  return (
    <>
      <SelectField
        label="Time zone"
        valueText={selectedOption.label}
        hint={hint}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <TimeZoneSheet
          selectedValue={selectedOption.value}
          onSelect={(option) => field.onChange(option.value)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
