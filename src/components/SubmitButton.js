import { StyleSheet, View } from 'react-native';
import { SPACING_TOKENS } from '../constants/theme';
import useIsOnline from '../hooks/useIsOnline';
import AppText from './AppText';
import Button from './Button';
import Notice from './Notice';

/** Submits a form that needs the API. submission is the result of useFormSubmission. */
export default function SubmitButton({
  submission,
  offlineMessage = 'Reconnect to save.',
  disabled,
  ...buttonProps
}) {
  const isOnline = useIsOnline();

  return (
    <View style={styles.container}>
      {submission.errorMessage && <Notice severity="error" message={submission.errorMessage} />}
      {!isOnline && (
        <AppText variant="detail" isCentered>
          {offlineMessage}
        </AppText>
      )}
      <Button
        isLoading={submission.isSubmitting}
        disabled={disabled || !isOnline}
        onPress={submission.submitForm}
        {...buttonProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING_TOKENS.sm },
});
