import { MAX_TEMPLATE_ITEM_COUNT } from '@rigwalk/common';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import { SPACING_TOKENS } from '../../constants/theme';
import { SHEET_TYPE } from './sheetTypes';

export default function SectionFooter({ editor, sectionIndex }) {
  const section = editor.sections[sectionIndex];

  return (
    <View style={styles.footer}>
      {editor.itemCount < MAX_TEMPLATE_ITEM_COUNT ? (
        <Button
          label="Add item"
          accessibilityLabel={`Add item to ${section.name}`}
          icon="add"
          variant="text"
          onPress={() => editor.openSheet({ type: SHEET_TYPE.ADD_ITEM, section })}
        />
      ) : (
        <AppText variant="detail">
          A template can have up to {MAX_TEMPLATE_ITEM_COUNT} items. Remove one to add another.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'flex-start', paddingBottom: SPACING_TOKENS.sm },
});
