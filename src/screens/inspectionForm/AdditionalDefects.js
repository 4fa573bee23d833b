import { ADDITIONAL_DEFECT_SECTION, MAX_LABEL_LENGTH } from '@rigwalk/common';
import { useController } from 'react-hook-form';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import SectionTitle from '../../components/SectionTitle';
import TextField from '../../components/TextField';
import { changeItemText } from './defectRepeats';
import ItemCard from './ItemCard';

function AdditionalItem({ control, index, inspectionId, createViewRef, onRemove }) {
  const path = `additional_items.${index}`;
  const controller = useController({ control, name: path });
  const { value: item, onChange } = controller.field;
  const title = `Other defect ${index + 1}`;

  return (
    <ItemCard
      ref={createViewRef(path)}
      inspectionId={inspectionId}
      controller={controller}
      title={title}
      headerButton={
        <IconButton
          icon="delete-outline"
          accessibilityLabel={`Remove ${title}`}
          onPress={() => onRemove(index)}
        />
      }
    >
      <TextField
        accessibilityLabel={`Part for ${title}`}
        placeholder="Which part?"
        value={item.item_label}
        errorMessage={controller.fieldState.error?.item_label?.message}
        onChangeText={(item_label) => onChange(changeItemText(item, { item_label }))}
        maxLength={MAX_LABEL_LENGTH}
      />
    </ItemCard>
  );
}

export default function AdditionalDefects({ itemIds, onAdd, ...itemProps }) {
  return (
    <>
      <SectionTitle title={ADDITIONAL_DEFECT_SECTION} hasRule />
      {itemIds.map((itemId, index) => (
        <AdditionalItem key={itemId} index={index} {...itemProps} />
      ))}
      <Button label="Add another defect" icon="add" variant="outline" onPress={onAdd} />
    </>
  );
}
