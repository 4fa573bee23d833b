import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import SectionTitle from '../../components/SectionTitle';
import { SPACING_TOKENS } from '../../constants/theme';
import { formatCount } from '../../utils/textFormats';
import { SHEET_TYPE } from './sheetTypes';

export default function ChecklistIntroduction({ editor }) {
  return (
    <View style={styles.introduction}>
      <SectionTitle title="Checklist">
        <AppText variant="detail">{formatCount(editor.itemCount, 'item')}</AppText>
      </SectionTitle>
      <Notice title="Included automatically" message="Odometer/Mileage and Fuel level" />
      <Button
        label="Start from standard DVIR"
        icon="playlist-add-check"
        variant="outline"
        onPress={editor.requestStandardItems}
      />
      {editor.sections.length > 1 && (
        <Button
          label="Reorder sections"
          icon="swap-vert"
          variant="outline"
          onPress={() => editor.openSheet({ type: SHEET_TYPE.REORDER_SECTIONS })}
        />
      )}
      <AppText variant="detail">
        {editor.itemCount === 0
          ? 'Start with brakes, tires, lights and the other standard items for the vehicle type, or add your own.'
          : 'Drag an item by its handle, or tap it to edit it.'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING_TOKENS.md, paddingVertical: SPACING_TOKENS.md },
});
