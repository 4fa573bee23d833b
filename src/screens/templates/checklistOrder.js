export function moveElement(elements, fromIndex, toIndex) {
  const movedElements = [...elements];
  const [element] = movedElements.splice(fromIndex, 1);
  movedElements.splice(toIndex, 0, element);
  return movedElements;
}

/**
 * Returns the rows of the draggable list: { id, item } for an item, and { id, sectionIndex } for
 * the boundary between that section and the one before it.
 *
 * The first section's header and the last section's footer are not rows, so every index is a valid
 * target for an item. DraggableFlatList leaves its cells displaced after a drop that is not applied.
 */
export function listRows(sections) {
  return sections
    .flatMap((section, sectionIndex) => [
      { id: section.id, sectionIndex },
      ...section.items.map((item) => ({ id: item.id, item })),
    ])
    .slice(1);
}

/** The indexes refer to listRows(sections). An item that crosses a boundary changes its section. */
export function moveItem(sections, fromRowIndex, toRowIndex) {
  const itemGroups = [[]];
  for (const row of moveElement(listRows(sections), fromRowIndex, toRowIndex)) {
    if (row.item) {
      itemGroups.at(-1).push(row.item);
    } else {
      itemGroups.push([]);
    }
  }
  return sections.map((section, index) => ({ ...section, items: itemGroups[index] }));
}
