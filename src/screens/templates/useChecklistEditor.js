import { createStandardItems } from '@rigwalk/common';
import { useCallback, useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { usePlatform } from '../../context/PlatformContext';
import { formatCount } from '../../utils/textFormats';
import { listItems, removeItem, removeSection, updateItem } from './checklistEdits';
import { listRows, moveItem } from './checklistOrder';
import { createSections } from './templateFormValues';

/** Returns the sections of form, the selected item and the open sheet, with the actions on them. */
export default function useChecklistEditor({ control, getValues }) {
  const { confirmationDialog } = usePlatform();
  const [selectedItemId, setSelectedItemId] = useState(null);
  const [sheet, setSheet] = useState(null);
  const {
    field: { value: sections, onChange: setSections },
    fieldState: { error },
  } = useController({ control, name: 'sections' });
  const rows = useMemo(() => listRows(sections), [sections]);

  const toggleSelection = useCallback((itemId) => {
    Keyboard.dismiss();
    setSelectedItemId((previousId) => (previousId === itemId ? null : itemId));
  }, []);

  const setItemRequired = useCallback(
    (itemId, required) => setSections(updateItem(getValues('sections'), itemId, { required })),
    [getValues, setSections],
  );

  // A drop arrives from the UI thread, possibly before the latest edit has rendered.
  function moveRow(fromIndex, toIndex) {
    setSections(moveItem(getValues('sections'), fromIndex, toIndex));
  }

  function openSheet(nextSheet) {
    setSelectedItemId(null);
    setSheet(nextSheet);
  }

  function confirmLoss(dialogText) {
    return confirmationDialog.requestConfirmation({ ...dialogText, isDestructive: true });
  }

  async function requestItemRemoval({ id, label }) {
    if (await confirmLoss({ title: 'Remove this item?', message: label, confirmLabel: 'Remove' })) {
      setSections(removeItem(sections, id));
    }
  }

  async function requestSectionRemoval({ id, name, items }) {
    const canRemove =
      items.length === 0 ||
      (await confirmLoss({
        title: 'Remove this section?',
        message: `“${name}” and its ${formatCount(items.length, 'item')} will be removed.`,
        confirmLabel: 'Remove',
      }));
    if (canRemove) {
      setSections(removeSection(sections, id));
    }
  }

  async function requestStandardItems() {
    const canReplace =
      sections.length === 0 ||
      (await confirmLoss({
        title: 'Replace this checklist?',
        message: 'The standard DVIR items will replace all of its sections and items.',
        confirmLabel: 'Replace',
      }));
    if (canReplace) {
      Keyboard.dismiss();
      setSelectedItemId(null);
      setSections(createSections(createStandardItems(getValues('vehicle_type'))));
    }
  }

  return {
    sections,
    setSections,
    rows,
    errorMessage: error?.message,
    itemCount: listItems(sections).length,
    selectedItemId,
    toggleSelection,
    clearSelection: () => setSelectedItemId(null),
    sheet,
    openSheet,
    closeSheet: () => setSheet(null),
    moveRow,
    setItemRequired,
    requestItemRemoval,
    requestSectionRemoval,
    requestStandardItems,
  };
}
