import { ITEM_RESULT, ITEM_RESULT_LABELS } from '@rigwalk/common';
import { memo, useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import ChoiceGroup from '../../components/ChoiceGroup';
import IconButton from '../../components/IconButton';
import { COLOR_TOKENS } from '../../constants/theme';
import createOptions from '../../utils/createOptions';
import ItemCard from './ItemCard';

const SELECTED_RESULT_STYLES = {
  [ITEM_RESULT.PASS]: { selectedIcon: 'check', selectedColor: COLOR_TOKENS.success },
  [ITEM_RESULT.DEFECT]: { selectedIcon: 'warning', selectedColor: COLOR_TOKENS.danger },
};

function createResultOptions(itemLabel) {
  return createOptions(ITEM_RESULT_LABELS).map((option) => ({
    ...option,
    ...SELECTED_RESULT_STYLES[option.value],
    accessibilityLabel: `${option.label}: ${itemLabel}`,
  }));
}

function ChecklistItem({ control, path, inspectionId, createViewRef }) {
  const controller = useController({ control, name: path });
  const { value: item, onChange } = controller.field;
  const [isNoteRequested, setIsNoteRequested] = useState(false);

  function setResult(result) {
    if (result !== ITEM_RESULT.DEFECT) {
      Keyboard.dismiss();
    }
    setIsNoteRequested(result === ITEM_RESULT.DEFECT);
    onChange({ ...item, result, duplicate_of_defect_id: null });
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
      headerButton={
        <IconButton
          icon="edit-note"
          accessibilityLabel={`Add note for ${item.item_label}`}
          onPress={() => setIsNoteRequested(true)}
        />
      }
    >
      <ChoiceGroup
        options={createResultOptions(item.item_label)}
        value={item.result}
        errorMessage={controller.fieldState.error?.result?.message}
        onChange={selectResult}
      />
    </ItemCard>
  );
}

export default memo(ChecklistItem);
