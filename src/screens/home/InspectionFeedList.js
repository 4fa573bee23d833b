import { useState } from 'react';
import EmptyState from '../../components/EmptyState';
import InspectionListItem from '../../components/InspectionListItem';
import PagedList from '../../components/PagedList';
import InspectionFilterChips from './InspectionFilterChips';
import { EMPTY_FILTERS, hasActiveFilter, isEmptyHistory } from './inspectionFilters';
import InspectionFilterSheet from './InspectionFilterSheet';

// A prepended row leaves the visible rows where they are, unless the list is at its top.
const SCROLL_ANCHOR_OPTIONS = { minIndexForVisible: 0, autoscrollToTopThreshold: 48 };

const NO_MATCH_STATE = (
  <EmptyState
    icon="search-off"
    title="No inspections match"
    hint="Change or clear the filters to see more."
  />
);

const NO_INSPECTIONS_STATE = (
  <EmptyState
    icon="fact-check"
    title="No inspections yet"
    hint="Reports appear here as they are submitted."
  />
);

function renderInspection({ item }) {
  return <InspectionListItem inspection={item} />;
}

/** An administrator's PagedList of the inspections that match filters, with the filter controls. */
export default function InspectionFeedList({
  query,
  filters,
  header,
  onFiltersChange,
  ...pagedListProps
}) {
  const [openFilterName, setOpenFilterName] = useState(null);

  const listHeader = (
    <>
      {header}
      {!isEmptyHistory(query.data, filters) && (
        <InspectionFilterChips
          filters={filters}
          onOpenFilter={setOpenFilterName}
          onClear={() => onFiltersChange(EMPTY_FILTERS)}
        />
      )}
    </>
  );

  return (
    <>
      <PagedList
        // New filters replace the row that anchors the scroll position, so the list starts again.
        key={JSON.stringify(filters)}
        query={query}
        header={listHeader}
        renderItem={renderInspection}
        emptyState={hasActiveFilter(filters) ? NO_MATCH_STATE : NO_INSPECTIONS_STATE}
        maintainVisibleContentPosition={SCROLL_ANCHOR_OPTIONS}
        {...pagedListProps}
      />
      <InspectionFilterSheet
        filterName={openFilterName}
        filters={filters}
        onChange={onFiltersChange}
        onClose={() => setOpenFilterName(null)}
      />
    </>
  );
}
