import { Alert } from 'react-native';

/** Resolves to true when the user presses confirmLabel, and to false otherwise. */
export function requestConfirmation({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
}) {
  return new Promise((resolve) => {
    const cancelButton = { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) };
    const confirmButton = {
      text: confirmLabel,
      style: isDestructive ? 'destructive' : 'default',
      onPress: () => resolve(true),
    };
    // On Android, the back button and a tap outside the dialog call onDismiss.
    const options = { cancelable: true, onDismiss: () => resolve(false) };
    Alert.alert(title, message, [cancelButton, confirmButton], options);
  });
}
