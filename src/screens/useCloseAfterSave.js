import { useNavigation } from '@react-navigation/native';
import useUnsavedChangesGuard from '../hooks/useUnsavedChangesGuard';
import { showSuccessToast } from '../utils/toasts';

/** Guards a form screen's unsaved changes. The returned function confirms a save and goes back. */
export default function useCloseAfterSave(hasUnsavedChanges) {
  const navigation = useNavigation();
  const disableGuard = useUnsavedChangesGuard(hasUnsavedChanges);

  return function closeScreen(successMessage) {
    showSuccessToast(successMessage);
    disableGuard();
    // The member can leave during a slow request, and goBack would then close another screen.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
