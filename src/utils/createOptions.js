/** Converts a label table such as FUEL_LEVEL_LABELS to [{ value, label }]. */
export default function createOptions(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}
