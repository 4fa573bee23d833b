import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import FieldError from '../../components/FieldError';
import Notice from '../../components/Notice';
import SectionTitle from '../../components/SectionTitle';
import { SPACING_TOKENS } from '../../constants/theme';
import { formatCount } from '../../utils/textFormats';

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
      <AppText variant="detail">
        {editor.itemCount === 0
          ? 'Start with brakes, tires, lights and the other standard items for the vehicle type, or add your own.'
          : 'Drag to reorder. Tap an item to edit it.'}
      </AppText>
      <FieldError message={editor.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING_TOKENS.md, paddingVertical: SPACING_TOKENS.md },
});
