// Matches the item results of a submission to the template version that the driver saw.

import { ADDITIONAL_DEFECT_SECTION } from '@rigwalk/common';

/** Returns the field errors of itemResults. templateItemsById is undefined for an unknown version. */
export function validateChecklistResults(itemResults, templateItemsById) {
  if (!templateItemsById) {
    return [
      { path: 'template_id', message: 'This checklist was not found. Start a new inspection' },
    ];
  }

  const fieldErrors = [];
  for (const [index, { template_item_id }] of itemResults.entries()) {
    if (template_item_id && !templateItemsById.has(template_item_id)) {
      fieldErrors.push({
        path: `item_results.${index}.template_item_id`,
        message: 'This item is not on the checklist',
      });
    }
  }

  const answeredItemIds = new Set(itemResults.map((itemResult) => itemResult.template_item_id));
  for (const { id, label, required } of templateItemsById.values()) {
    if (required && !answeredItemIds.has(id)) {
      fieldErrors.push({ path: 'item_results', message: `Choose Pass or Defect for "${label}"` });
    }
  }
  return fieldErrors;
}

/** Adds position, section and item_label, and sorts into checklist order, additional defects last. */
export function labelChecklistResults(itemResults, templateItemsById) {
  return itemResults
    .map((itemResult, index) => {
      const { position, section, label } = templateItemsById.get(itemResult.template_item_id) ?? {
        position: templateItemsById.size + index,
        section: ADDITIONAL_DEFECT_SECTION,
        label: itemResult.item_label,
      };
      return { position, section, note: null, ...itemResult, item_label: label };
    })
    .sort((first, second) => first.position - second.position);
}
