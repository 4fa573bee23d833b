// An item of the inspection form. Its id becomes the id of the submitted item result.

import { ADDITIONAL_DEFECT_SECTION, ITEM_RESULT } from '@rigwalk/common';

export function createChecklistItem(id, templateItem) {
  return {
    id,
    template_item_id: templateItem.id,
    section: templateItem.section,
    item_label: templateItem.label,
    required: templateItem.required,
    result: null,
    note: '',
    duplicate_of_defect_id: null,
  };
}

export function createAdditionalItem(id) {
  const templateItem = { id: null, section: ADDITIONAL_DEFECT_SECTION, label: '', required: true };
  return { ...createChecklistItem(id, templateItem), result: ITEM_RESULT.DEFECT };
}

export function listAnsweredItems({ checklist_items, additional_items }) {
  return [...checklist_items, ...additional_items].filter((item) => item.result !== null);
}

export function getChecklistProgress(checklistItems) {
  const answeredCount = checklistItems.filter((item) => item.result !== null).length;
  return {
    fraction: answeredCount / checklistItems.length,
    text: `${answeredCount} of ${checklistItems.length} answered`,
  };
}
