import { ITEM_RESULT, MAX_NOTE_LENGTH } from '@rigwalk/common';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import IconRow from '../../components/IconRow';
import PhotoSourceButtons from '../../components/PhotoSourceButtons';
import TextField from '../../components/TextField';
import { SPACING_TOKENS } from '../../constants/theme';
import { changeItemText } from './defectRepeats';
import FormCard from './FormCard';
import ItemPhoto from './ItemPhoto';

/**
 * The title, note and photo of an item. controller is the item's useController result. headerButton
 * appears beside the camera button, and children appear above the note. noteProps go to its field.
 */
export default function ItemCard({
  ref,
  inspectionId,
  controller,
  title,
  isNoteRequested = false,
  noteProps,
  headerButton,
  children,
}) {
  const { value: item, onChange } = controller.field;
  const { error } = controller.fieldState;
  const [isPhotoSourceVisible, setIsPhotoSourceVisible] = useState(false);
  const isDefect = item.result === ITEM_RESULT.DEFECT;

  function togglePhotoSource() {
    Keyboard.dismiss();
    setIsPhotoSourceVisible(!isPhotoSourceVisible);
  }

  return (
    <FormCard
      ref={ref}
      role="group"
      aria-label={title}
      isInvalid={Boolean(error)}
      style={styles.card}
    >
      <View style={styles.header}>
        <View style={styles.title}>
          <AppText variant="label">{title}</AppText>
          {!item.required && <AppText variant="detail">Optional</AppText>}
        </View>
        {headerButton}
        <IconButton
          icon="photo-camera"
          accessibilityLabel={`Add photo of ${title}`}
          aria-expanded={isPhotoSourceVisible}
          onPress={togglePhotoSource}
        />
      </View>
      {isPhotoSourceVisible && (
        <PhotoSourceButtons
          inspectionId={inspectionId}
          itemId={item.id}
          onAttached={() => setIsPhotoSourceVisible(false)}
        />
      )}
      {children}
      {(isDefect || isNoteRequested || item.note !== '') && (
        <TextField
          accessibilityLabel={`Note for ${title}`}
          placeholder={isDefect ? 'What is wrong?' : 'Note (optional)'}
          value={item.note}
          errorMessage={error?.note?.message}
          onChangeText={(note) => onChange(changeItemText(item, { note }))}
          maxLength={MAX_NOTE_LENGTH}
          autoFocus={isNoteRequested}
          multiline
          {...noteProps}
        />
      )}
      {item.duplicate_of_defect_id && (
        <IconRow
          icon="history"
          text="Still not fixed. If you change the note, it becomes a new defect."
        />
      )}
      <ItemPhoto
        inspectionId={inspectionId}
        itemId={item.id}
        itemLabel={title}
        onReplace={togglePhotoSource}
      />
    </FormCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING_TOKENS.sm, paddingTop: SPACING_TOKENS.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING_TOKENS.md,
    marginBottom: -SPACING_TOKENS.xs,
  },
  title: { flex: 1, paddingVertical: SPACING_TOKENS.xs },
});
