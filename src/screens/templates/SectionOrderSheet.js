import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import AppText from '../../components/AppText';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import { SPACING_TOKENS } from '../../constants/theme';
import useScrollContentStyle from '../../hooks/useScrollContentStyle';
import { formatCount } from '../../utils/textFormats';
import DraggableList from './DraggableList';
import DragHandle from './DragHandle';
import rowStyles from './rowStyles';

/** Lists the sections without their items, so a section moves as one row. */
export default function SectionOrderSheet({ sections, onMove, onClose }) {
  const contentStyle = useScrollContentStyle();

  function renderSection({ item: section, drag, isActive }) {
    const index = sections.indexOf(section);
    return (
      <View style={[rowStyles.row, isActive && rowStyles.highlighted]}>
        <DragHandle name={`section ${section.name}`} isDragging={isActive} onDragStart={drag} />
        <View style={rowStyles.text}>
          <AppText variant="label" numberOfLines={3}>
            {section.name}
          </AppText>
          <AppText variant="detail">{formatCount(section.items.length, 'item')}</AppText>
        </View>
        <IconButton
          icon="arrow-upward"
          accessibilityLabel={`Move up ${section.name}`}
          disabled={index === 0}
          onPress={() => onMove(index, index - 1)}
        />
        <IconButton
          icon="arrow-downward"
          accessibilityLabel={`Move down ${section.name}`}
          disabled={index === sections.length - 1}
          onPress={() => onMove(index, index + 1)}
        />
      </View>
    );
  }

  return (
    <BottomSheet title="Reorder sections" onClose={onClose}>
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.shrinkable}>
        <DraggableList
          data={sections}
          renderItem={renderSection}
          onMove={onMove}
          containerStyle={styles.shrinkable}
          contentContainerStyle={styles.listContent}
        />
      </GestureHandlerRootView>
      <View style={[contentStyle, styles.footer]}>
        <AppText variant="detail">Drag a section by its handle. Its items move with it.</AppText>
        <Button label="Done" onPress={onClose} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
  listContent: { paddingTop: SPACING_TOKENS.lg, paddingHorizontal: SPACING_TOKENS.lg },
  footer: { paddingTop: SPACING_TOKENS.sm },
});
