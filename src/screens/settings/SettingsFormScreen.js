import { useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import SubmitButton from '../../components/SubmitButton';
import { SPACING_TOKENS } from '../../constants/theme';
import useFormSubmission from '../../hooks/useFormSubmission';
import useCloseAfterSave from '../useCloseAfterSave';

/** A screen whose Save button passes the values of form to onSave and then goes back. */
export default function SettingsFormScreen({ title, form, successMessage, onSave, children }) {
  const { isDirty } = useFormState({ control: form.control });
  const closeScreen = useCloseAfterSave(isDirty);
  const submission = useFormSubmission(form, async (values) => {
    await onSave(values);
    closeScreen(successMessage);
  });

  return (
    <Screen title={title} actionBar={<SubmitButton label="Save" submission={submission} />}>
      <ScreenScrollView>
        <Card style={styles.fields}>{children}</Card>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING_TOKENS.lg },
});
