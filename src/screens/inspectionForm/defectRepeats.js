// One repair certification covers a defect and all of its repeats, and its signer reads one note.
// An item therefore keeps duplicate_of_defect_id only while it has the text of that defect.

/** Returns -1 when the defect's checklist item is absent or already describes something else. */
export function findRepeatItemIndex(checklistItems, defect) {
  return checklistItems.findIndex(
    (item) =>
      item.section === defect.section &&
      item.item_label === defect.item_label &&
      item.duplicate_of_defect_id === null &&
      ['', defect.note].includes(item.note.trim()),
  );
}

/** textFields has a note or an item_label. */
export function changeItemText(item, textFields) {
  return { ...item, ...textFields, duplicate_of_defect_id: null };
}

/** Keeps a note that the driver typed, and removes one that was copied from a previous defect. */
export function changeItemResult(item, result) {
  const note = item.duplicate_of_defect_id ? '' : item.note;
  return { ...item, result, note, duplicate_of_defect_id: null };
}
