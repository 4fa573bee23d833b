export const SHEET_TYPE = Object.freeze({
  ADD_SECTION: 'addSection',
  RENAME_SECTION: 'renameSection',
  REORDER_SECTIONS: 'reorderSections',
  ADD_ITEM: 'addItem',
  RENAME_ITEM: 'renameItem',
});
