import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import { SPACING_TOKENS } from '../../constants/theme';
import ChecklistIntroduction from './ChecklistIntroduction';
import DraggableList from './DraggableList';
import ItemRow from './ItemRow';
import SectionFooter from './SectionFooter';
import SectionHeader from './SectionHeader';
import { SHEET_TYPE } from './sheetTypes';

const INITIAL_ROW_COUNT = 15;
// In screen heights. A drag re-renders every mounted cell, and the default of 21 mounts them all.
const RENDER_WINDOW_SIZE = 5;

function ListFooter({ editor }) {
  const sectionCount = editor.sections.length;

  return (
    <>
      {sectionCount > 0 && <SectionFooter editor={editor} sectionIndex={sectionCount - 1} />}
      <Button
        label="Add section"
        icon="add"
        variant="outline"
        onPress={() => editor.openSheet({ type: SHEET_TYPE.ADD_SECTION })}
      />
    </>
  );
}

/** editor is the result of useChecklistEditor. header scrolls with the list. */
export default function ChecklistEditor({ editor, listRef, header }) {
  function renderRow({ item: row, drag, isActive }) {
    if (row.item) {
      return (
        <ItemRow
          {...row.item}
          isSelected={row.id === editor.selectedItemId}
          isDragging={isActive}
          onDragStart={drag}
          onToggleSelection={editor.toggleSelection}
          onChangeRequired={editor.setItemRequired}
        />
      );
    }
    return (
      <>
        <SectionFooter editor={editor} sectionIndex={row.sectionIndex - 1} />
        <SectionHeader editor={editor} sectionIndex={row.sectionIndex} />
      </>
    );
  }

  return (
    <DraggableList
      ref={listRef}
      data={editor.rows}
      renderItem={renderRow}
      onMove={editor.moveRow}
      // Without a handler, scrollToIndex throws for a row that has not been measured yet.
      onScrollToIndexFailed={() => {}}
      ListHeaderComponent={
        <View>
          {header}
          <ChecklistIntroduction editor={editor} />
          {editor.sections.length > 0 && <SectionHeader editor={editor} sectionIndex={0} />}
        </View>
      }
      ListFooterComponent={<ListFooter editor={editor} />}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDER_WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      containerStyle={styles.container}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { padding: SPACING_TOKENS.lg },
});
