/** Returns an SQL expression whose value is the rows of query as a JSON array of objects. */
export function selectJsonArray(query) {
  return `(SELECT coalesce(json_agg(element), '[]') FROM (${query}) AS element)`;
}
