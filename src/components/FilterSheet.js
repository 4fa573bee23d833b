import SelectionSheet from './SelectionSheet';

/**
 * Chooses one record of a paged query as a filter. selectedOption and the argument of onSelect are
 * `{ value, label }` with the record's id as value, or null for allLabel.
 */
export default function FilterSheet({
  allLabel,
  search,
  query,
  createOption,
  selectedOption,
  onSelect,
  ...sheetProps
}) {
  const leadingOptions = search ? [] : [{ value: null, label: allLabel }];

  return (
    <SelectionSheet
      query={query}
      options={query.data && [...leadingOptions, ...query.data.map(createOption)]}
      selectedValue={selectedOption?.value ?? null}
      onSelect={({ value, label }) => onSelect(value && { value, label })}
      {...sheetProps}
    />
  );
}
