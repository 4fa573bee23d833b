import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_LABEL_LENGTH } from '@rigwalk/common';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import FormTextField from '../../components/FormTextField';
import SheetScrollView from '../../components/SheetScrollView';
import { usePlatform } from '../../context/PlatformContext';

/**
 * Asks for the name of an item or a section and passes it, parsed by nameSchema, to onSubmit.
 *
 * Names are typed in a sheet because DraggableFlatList accepts no keyboard-aware scroll view, so
 * the keyboard would cover a field in one of its rows.
 */
export default function NameSheet({
  title,
  label,
  placeholder,
  submitLabel,
  initialName = '',
  nameSchema,
  canAddAnother = false,
  onSubmit,
  onClose,
}) {
  const { confirmationDialog } = usePlatform();
  const [lastAddedName, setLastAddedName] = useState(null);
  const { control, getValues, handleSubmit, setValue } = useForm({
    resolver: zodResolver(z.object({ name: nameSchema })),
    defaultValues: { name: initialName },
  });

  const submitAndClose = handleSubmit(({ name }) => {
    onSubmit(name);
    onClose();
  });

  const submitAndClear = handleSubmit(({ name }) => {
    onSubmit(name);
    setLastAddedName(name);
    setValue('name', '');
  });

  async function requestClose() {
    const canClose =
      getValues('name').trim() === initialName ||
      (await confirmationDialog.requestConfirmation({
        title: 'Discard this name?',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canClose) {
      onClose();
    }
  }

  return (
    <BottomSheet title={title} onClose={requestClose}>
      <SheetScrollView>
        <FormTextField
          control={control}
          name="name"
          label={label}
          placeholder={placeholder}
          hint={lastAddedName && `Added “${lastAddedName}”.`}
          maxLength={MAX_LABEL_LENGTH}
          autoFocus
          enterKeyHint="done"
          submitBehavior="submit"
          onSubmitEditing={submitAndClose}
        />
        <ButtonRow>
          {canAddAnother && (
            <Button label="Add another" variant="outline" onPress={submitAndClear} />
          )}
          <Button label={submitLabel} onPress={submitAndClose} />
        </ButtonRow>
      </SheetScrollView>
    </BottomSheet>
  );
}
