import { ITEM_RESULT, MAX_ADDITIONAL_DEFECT_COUNT } from '@rigwalk/common';
import { randomUUID } from 'expo-crypto';
import { useFieldArray } from 'react-hook-form';
import { usePlatform } from '../../context/PlatformContext';
import { createAdditionalItem } from '../../utils/formItems';
import { showFailureToast } from '../../utils/toasts';
import { findRepeatItemIndex } from './defectRepeats';

const REMOVAL_CONFIRMATION = {
  title: 'Remove this defect?',
  message: 'Its note and photo will be left out of the report.',
  confirmLabel: 'Remove',
  cancelLabel: 'Keep',
  isDestructive: true,
};

/** Adds and removes the defects that the driver does not enter on a checklist item. */
export default function useDefectItems(form) {
  const { confirmationDialog } = usePlatform();
  // The default keyName, "id", would hide each item's own id.
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'additional_items',
    keyName: 'fieldKey',
  });

  function addItem(itemFields) {
    if (fields.length >= MAX_ADDITIONAL_DEFECT_COUNT) {
      showFailureToast(
        `A report holds ${MAX_ADDITIONAL_DEFECT_COUNT} other defects. Put the rest in a second report.`,
      );
      return;
    }
    append({ ...createAdditionalItem(randomUUID()), ...itemFields }, { shouldFocus: false });
  }

  async function removeItem(index) {
    if (await confirmationDialog.requestConfirmation(REMOVAL_CONFIRMATION)) {
      remove(index);
    }
  }

  function repeatDefect(defect) {
    const { id, item_label, note } = defect;
    const answer = { result: ITEM_RESULT.DEFECT, note, duplicate_of_defect_id: id };
    const items = form.getValues('checklist_items');
    const index = findRepeatItemIndex(items, defect);
    if (index === -1) {
      addItem({ ...answer, item_label });
    } else {
      form.setValue(
        `checklist_items.${index}`,
        { ...items[index], ...answer },
        { shouldValidate: true },
      );
    }
  }

  return { additionalItemIds: fields.map((item) => item.id), addItem, removeItem, repeatDefect };
}
