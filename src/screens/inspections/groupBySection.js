/** Returns [{ section, itemResults }]. Only adjacent results are grouped, which keeps their order. */
export default function groupBySection(itemResults) {
  const groups = [];
  for (const itemResult of itemResults) {
    if (groups.at(-1)?.section !== itemResult.section) {
      groups.push({ section: itemResult.section, itemResults: [] });
    }
    groups.at(-1).itemResults.push(itemResult);
  }
  return groups;
}
