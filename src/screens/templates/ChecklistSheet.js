import { MAX_TEMPLATE_ITEM_COUNT } from '@rigwalk/common';
import { randomUUID } from 'expo-crypto';
import { addItem, addSection, removeSection, renameSection, updateItem } from './checklistEdits';
import { moveElement } from './checklistOrder';
import NameSheet from './NameSheet';
import SectionOrderSheet from './SectionOrderSheet';
import { SHEET_TYPE } from './sheetTypes';
import { createSectionNameSchema, itemLabelSchema } from './templateFormSchema';

/** Shows the sheet that editor.openSheet requested. */
export default function ChecklistSheet({ editor }) {
  const { sections, setSections, sheet, closeSheet } = editor;

  switch (sheet?.type) {
    case SHEET_TYPE.ADD_SECTION:
      return (
        <NameSheet
          title="New section"
          label="Section name"
          placeholder="Engine compartment"
          submitLabel="Add"
          nameSchema={createSectionNameSchema(sections)}
          onSubmit={(name) => setSections(addSection(sections, { id: randomUUID(), name }))}
          onClose={closeSheet}
        />
      );
    case SHEET_TYPE.RENAME_SECTION:
      return (
        <NameSheet
          title="Rename section"
          label="Section name"
          submitLabel="Done"
          initialName={sheet.section.name}
          nameSchema={createSectionNameSchema(removeSection(sections, sheet.section.id))}
          onSubmit={(name) => setSections(renameSection(sections, sheet.section.id, name))}
          onClose={closeSheet}
        />
      );
    case SHEET_TYPE.REORDER_SECTIONS:
      return (
        <SectionOrderSheet
          sections={sections}
          onMove={(fromIndex, toIndex) => setSections(moveElement(sections, fromIndex, toIndex))}
          onClose={closeSheet}
        />
      );
    case SHEET_TYPE.ADD_ITEM:
      return (
        <NameSheet
          title="New item"
          label="Item name"
          placeholder="Oil level"
          submitLabel="Add"
          nameSchema={itemLabelSchema}
          canAddAnother={editor.itemCount + 1 < MAX_TEMPLATE_ITEM_COUNT}
          onSubmit={(label) =>
            setSections(addItem(sections, sheet.section.id, { id: randomUUID(), label }))
          }
          onClose={closeSheet}
        />
      );
    case SHEET_TYPE.RENAME_ITEM:
      return (
        <NameSheet
          title="Rename item"
          label="Item name"
          submitLabel="Done"
          initialName={sheet.item.label}
          nameSchema={itemLabelSchema}
          onSubmit={(label) => setSections(updateItem(sections, sheet.item.id, { label }))}
          onClose={closeSheet}
        />
      );
    default:
      return null;
  }
}
