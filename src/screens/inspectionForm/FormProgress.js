import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import IconRow from '../../components/IconRow';
import Notice from '../../components/Notice';
import ProgressBar from '../../components/ProgressBar';
import { SPACING_TOKENS } from '../../constants/theme';
import { STORAGE_FAILURE_MESSAGE } from '../../utils/errorMessages';
import { getChecklistProgress } from '../../utils/formItems';

/** autosave is the result of useAutosave. */
export default function FormProgress({ control, autosave }) {
  const progress = useWatch({ control, name: 'checklist_items', compute: getChecklistProgress });

  if (autosave.hasSaveFailed) {
    return (
      <Notice severity="error" message={STORAGE_FAILURE_MESSAGE}>
        <Button label="Save again" variant="outline" onPress={autosave.saveDraft} />
      </Notice>
    );
  }
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <AppText variant="detailStrong">{progress.text}</AppText>
        <IconRow icon="check" text="Saved on this phone" />
      </View>
      <ProgressBar fraction={progress.fraction} accessibilityLabel="Checklist progress" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING_TOKENS.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
