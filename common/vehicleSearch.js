/**
 * Removes case, separators and the prefix of formatVehicleName: "Trailer T-18" becomes "t18". The
 * search columns of the vehicles table omit the same separators.
 */
export function normalizeVehicleSearch(text) {
  return text
    .toLowerCase()
    .replace(/^(unit|trailer)[ #]/, '')
    .replace(/[ #.-]/g, '');
}
