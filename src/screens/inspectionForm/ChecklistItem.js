import { ITEM_RESULT, ITEM_RESULT_LABELS } from '@rigwalk/common';
import { memo, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import IconButton from '../../components/IconButton';
import { COLOR_TOKENS } from '../../constants/theme';
import createOptions from '../../utils/createOptions';
import ChoiceGroup from './ChoiceGroup';
import { changeItemResult } from './defectRepeats';
import ItemCard from './ItemCard';

const SELECTED_RESULT_STYLES = {
  [ITEM_RESULT.PASS]: { selectedIcon: 'check', selectedColor: COLOR_TOKENS.success },
  [ITEM_RESULT.DEFECT]: { selectedIcon: 'warning', selectedColor: COLOR_TOKENS.danger },
};

function createResultOptions({ item_label, required }) {
  return createOptions(ITEM_RESULT_LABELS).map((option) => ({
    ...option,
    ...SELECTED_RESULT_STYLES[option.value],
    accessibilityLabel: `${option.label}: ${item_label}`,
    // A scroll can put the next item at this position. On an optional item, a second tap clears.
    allowsDoubleTap: required,
  }));
}

function ChecklistItem({ control, path, inspectionId, createViewRef }) {
  const controller = useController({ control, name: path });
  const { value: item, onChange } = controller.field;
  const [isNoteRequested, setIsNoteRequested] = useState(false);
  const noteRef = useRef(null);

  // A note field that is not mounted yet gets the focus through autoFocus.
  function focusNote() {
    setIsNoteRequested(true);
    noteRef.current?.focus();
  }

  function setResult(result) {
    if (result === ITEM_RESULT.DEFECT) {
      focusNote();
    } else {
      setIsNoteRequested(false);
      Keyboard.dismiss();
    }
    onChange(changeItemResult(item, result));
  }

  // A second tap clears the answer of an optional item.
  function selectResult(result) {
    if (result !== item.result) {
      setResult(result);
    } else if (!item.required) {
      setResult(null);
    }
  }

  return (
    <ItemCard
      ref={createViewRef(path)}
      inspectionId={inspectionId}
      controller={controller}
      title={item.item_label}
      isNoteRequested={isNoteRequested}
      // onFocus keeps an optional note mounted when the driver deletes all of its text.
      noteProps={{ ref: noteRef, onFocus: () => setIsNoteRequested(true) }}
      headerButton={
        <IconButton
          icon="edit-note"
          accessibilityLabel={`Add note for ${item.item_label}`}
          onPress={focusNote}
        />
      }
    >
      <ChoiceGroup
        options={createResultOptions(item)}
        value={item.result}
        errorMessage={controller.fieldState.error?.result?.message}
        onChange={selectResult}
      />
    </ItemCard>
  );
}

export default memo(ChecklistItem);
