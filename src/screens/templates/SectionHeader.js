import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import { COLOR_TOKENS, SPACING_TOKENS } from '../../constants/theme';
import { SHEET_TYPE } from './sheetTypes';

export default function SectionHeader({ editor, sectionIndex }) {
  const section = editor.sections[sectionIndex];

  return (
    <View style={styles.header}>
      <AppText variant="sectionTitle" role="heading" numberOfLines={3} style={styles.title}>
        {section.name}
      </AppText>
      {editor.sections.length > 1 && (
        <IconButton
          icon="swap-vert"
          accessibilityLabel={`Move section ${section.name}`}
          onPress={() => editor.openSheet({ type: SHEET_TYPE.REORDER_SECTIONS })}
        />
      )}
      <IconButton
        icon="edit"
        accessibilityLabel={`Rename section ${section.name}`}
        onPress={() => editor.openSheet({ type: SHEET_TYPE.RENAME_SECTION, section })}
      />
      <IconButton
        icon="delete-outline"
        accessibilityLabel={`Remove section ${section.name}`}
        onPress={() => editor.requestSectionRemoval(section)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING_TOKENS.md,
    borderBottomWidth: 2,
    borderBottomColor: COLOR_TOKENS.brand,
  },
  title: { flex: 1, marginVertical: SPACING_TOKENS.xs },
});
