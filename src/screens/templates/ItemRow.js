import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { COLOR_TOKENS, SPACING_TOKENS } from '../../constants/theme';
import DragHandle from './DragHandle';
import rowStyles from './rowStyles';

function ItemRow({
  id,
  label,
  required,
  isSelected,
  isDragging,
  onDragStart,
  onToggleSelection,
  onChangeRequired,
}) {
  return (
    <View style={[rowStyles.row, (isSelected || isDragging) && rowStyles.highlighted]}>
      <DragHandle name={label} isDragging={isDragging} onDragStart={onDragStart} />
      <Touchable
        aria-label={`Edit ${label}`}
        aria-expanded={isSelected}
        accessibilityHint="Shows move, rename and remove at the bottom of the screen"
        onPress={() => onToggleSelection(id)}
        style={rowStyles.text}
      >
        <AppText>{label}</AppText>
      </Touchable>
      <Touchable
        role="switch"
        aria-label={`${label} required`}
        aria-checked={required}
        onPress={() => onChangeRequired(id, !required)}
        style={styles.toggle}
      >
        <Icon
          name={required ? 'toggle-on' : 'toggle-off'}
          size={44}
          color={required ? COLOR_TOKENS.brand : COLOR_TOKENS.textPlaceholder}
          style={styles.toggleIcon}
        />
        <AppText variant="caption" color={COLOR_TOKENS.textSecondary} maxFontSizeMultiplier={1.3}>
          {required ? 'Required' : 'Optional'}
        </AppText>
      </Touchable>
    </View>
  );
}

// The form clones its values on every change, so the row takes an item's fields, not the item.
export default memo(ItemRow);

const styles = StyleSheet.create({
  toggle: {
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'stretch',
    minWidth: 72,
    paddingHorizontal: SPACING_TOKENS.sm,
  },
  toggleIcon: { marginVertical: -SPACING_TOKENS.sm },
});
