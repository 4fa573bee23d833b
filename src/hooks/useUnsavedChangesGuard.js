import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { usePlatform } from '../context/PlatformContext';

/** Asks before a screen with unsaved changes closes. Call the returned function after a save. */
export default function useUnsavedChangesGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const { confirmationDialog } = usePlatform();
  const isGuardDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canLeave =
      isGuardDisabledRef.current ||
      (await confirmationDialog.requestConfirmation({
        title: 'Discard changes?',
        message: 'What you entered has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return function disableGuard() {
    isGuardDisabledRef.current = true;
  };
}
