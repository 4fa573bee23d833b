import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { COLOR_TOKENS, SIZE_TOKENS } from '../../constants/theme';
import { SHEET_TYPE } from './sheetTypes';

/** The actions on the selected item. They stay in one position while the item moves. */
export default function ItemToolbar({ editor, scrollToRow }) {
  const { rows, selectedItemId } = editor;
  const rowIndex = rows.findIndex((row) => row.id === selectedItemId);
  if (rowIndex === -1) {
    return null;
  }
  const { item } = rows[rowIndex];

  function moveSelectedItem(targetIndex) {
    scrollToRow(targetIndex);
    editor.moveRow(rowIndex, targetIndex);
  }

  const actions = [
    {
      label: 'Move up',
      icon: 'arrow-upward',
      allowsDoubleTap: true,
      disabled: rowIndex === 0,
      onPress: () => moveSelectedItem(rowIndex - 1),
    },
    {
      label: 'Move down',
      icon: 'arrow-downward',
      allowsDoubleTap: true,
      disabled: rowIndex === rows.length - 1,
      onPress: () => moveSelectedItem(rowIndex + 1),
    },
    {
      label: 'Rename',
      icon: 'edit',
      onPress: () => editor.openSheet({ type: SHEET_TYPE.RENAME_ITEM, item }),
    },
    { label: 'Remove', icon: 'delete-outline', onPress: () => editor.requestItemRemoval(item) },
  ];

  return (
    <>
      <AppText variant="detailStrong" numberOfLines={1} isCentered>
        {item.label}
      </AppText>
      <View role="toolbar" style={styles.toolbar}>
        {actions.map(({ label, icon, ...touchableProps }) => (
          <Touchable
            key={label}
            aria-label={`${label} ${item.label}`}
            style={styles.action}
            {...touchableProps}
          >
            <Icon name={icon} color={COLOR_TOKENS.charcoal} />
            <AppText
              variant="caption"
              color={COLOR_TOKENS.charcoal}
              maxFontSizeMultiplier={1.3}
              isCentered
            >
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', gap: 2, minHeight: SIZE_TOKENS.touchTarget },
});
