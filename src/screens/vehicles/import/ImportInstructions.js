import { formatInteger, MAX_IMPORT_ROW_COUNT } from '@rigwalk/common';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import IconCircle from '../../../components/IconCircle';
import ScreenScrollView from '../../../components/ScreenScrollView';
import { SPACING_TOKENS } from '../../../constants/theme';
import { usePlatform } from '../../../context/PlatformContext';
import useAsyncAction from '../../../hooks/useAsyncAction';
import { SAMPLE_FILE_NAME, SAMPLE_FILE_TEXT } from './sampleFile';

const STEPS = [
  {
    icon: 'table-chart',
    title: 'List your vehicles',
    text: 'One row each, under a Unit Number heading. Type, Make, Model, Year, VIN, Plate and Odometer are optional.',
  },
  {
    icon: 'save-alt',
    title: 'Save it as CSV or TSV',
    text: `In your spreadsheet, choose CSV UTF-8. A file can have up to ${formatInteger(MAX_IMPORT_ROW_COUNT)} rows.`,
  },
  {
    icon: 'fact-check',
    title: 'Check the preview',
    text: 'Nothing is added until you confirm. Vehicles that you already have stay as they are.',
  },
];

export default function ImportInstructions() {
  const { fileStore, shareSheet } = usePlatform();
  const [shareSampleFile, isSharing] = useAsyncAction(async () => {
    const uri = await fileStore.writeTemporaryFile(SAMPLE_FILE_NAME, SAMPLE_FILE_TEXT);
    await shareSheet.shareFile({ uri, mimeType: 'text/csv' });
  });

  return (
    <ScreenScrollView>
      <Card style={styles.steps}>
        {STEPS.map(({ icon, title, text }) => (
          <View key={title} style={styles.step}>
            <IconCircle icon={icon} />
            <View style={styles.stepText}>
              <AppText variant="label">{title}</AppText>
              <AppText variant="detail">{text}</AppText>
            </View>
          </View>
        ))}
      </Card>
      <Button
        label="Share a sample file"
        icon="share"
        variant="outline"
        isLoading={isSharing}
        onPress={shareSampleFile}
      />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  steps: { gap: SPACING_TOKENS.lg },
  step: { flexDirection: 'row', gap: SPACING_TOKENS.md },
  stepText: { flex: 1, gap: 2 },
});
