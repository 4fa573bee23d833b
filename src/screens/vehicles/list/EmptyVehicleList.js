import EmptyState from '../../../components/EmptyState';

function describeEmptyFilter({ archived, inspected_today, service_status }) {
  if (archived) {
    return {
      icon: 'archive',
      title: 'No archived vehicles',
      hint: 'To archive a vehicle, open it and tap the pencil.',
    };
  }
  if (inspected_today === false) {
    return {
      icon: 'task-alt',
      title: 'Nothing left to inspect',
      hint: 'No active vehicle is missing an inspection today.',
    };
  }
  if (service_status) {
    return {
      icon: 'filter-list',
      title: 'No vehicles with this status',
      hint: 'Choose another status above.',
    };
  }
  return null;
}

export default function EmptyVehicleList({ filter, isSearching, onClearFilter }) {
  const filterDescription = describeEmptyFilter(filter);
  const actionProps = filterDescription && { actionLabel: 'Clear filter', onAction: onClearFilter };

  if (isSearching) {
    return (
      <EmptyState
        icon="search-off"
        title="No matching vehicles"
        hint="Search by unit number, make, model, plate or VIN."
        {...actionProps}
      />
    );
  }
  if (filterDescription) {
    return <EmptyState {...filterDescription} {...actionProps} />;
  }
  return (
    <EmptyState
      icon="local-shipping"
      title="Add your first vehicle"
      hint="Add vehicles one at a time, or import your whole fleet from a spreadsheet."
    />
  );
}
