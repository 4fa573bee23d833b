import { useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import useSearch from '../hooks/useSearch';
import { getTimeZoneOption, listTimeZoneOptions } from '../utils/timeZoneOptions';
import EmptyState from './EmptyState';
import SelectField from './SelectField';
import SelectionSheet from './SelectionSheet';

const NO_MATCH_STATE = (
  <EmptyState
    icon="search-off"
    title="No match"
    hint="Try a larger city, the country, or a zone such as Pacific."
  />
);

function TimeZoneSheet(sheetProps) {
  const { search, searchProps } = useSearch('Search by city or country');
  const options = useMemo(() => listTimeZoneOptions(search), [search]);

  return (
    <SelectionSheet
      title="Time zone"
      options={options}
      searchProps={searchProps}
      emptyState={NO_MATCH_STATE}
      {...sheetProps}
    />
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
