/** vehicle and driver are `{ value, label }` and dateRange is `{ from, to }` when they are set. */
export const EMPTY_FILTERS = { status: null, vehicle: null, driver: null, dateRange: null };

export function hasActiveFilter(filters) {
  return Object.values(filters).some(Boolean);
}

/** Returns whether rows, the result of filters, shows that the organization has no inspections. */
export function isEmptyHistory(rows, filters) {
  return rows?.length === 0 && !hasActiveFilter(filters);
}

/** Returns the query parameters of GET /inspections. */
export function createListParams({ status, vehicle, driver, dateRange }) {
  return { status, vehicle: vehicle?.value, driver: driver?.value, ...dateRange };
}
