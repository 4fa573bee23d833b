import { usePlatform } from '../context/PlatformContext';
import { useSession } from '../context/SessionContext';
import { formatCount } from '../utils/textFormats';
import useAsyncAction from './useAsyncAction';
import useIsOnline from './useIsOnline';
import { useUnsentRecords } from './useLocalRecords';

function listWarnings({ unsentCount, isOnline }) {
  return [
    unsentCount > 0 &&
      `${formatCount(unsentCount, 'inspection')} not sent yet. Unsent inspections stay on this phone and send after you sign in here again.`,
    !isOnline && "You're offline, and you need a connection to sign in again.",
  ].filter(Boolean);
}

/** Returns [signOut, isSigningOut]. It asks first when reports are unsent or the phone is offline. */
export default function useSignOut() {
  const { signOut } = useSession();
  const { confirmationDialog } = usePlatform();
  const warnings = listWarnings({
    unsentCount: useUnsentRecords().length,
    isOnline: useIsOnline(),
  });

  return useAsyncAction(async () => {
    const isConfirmed =
      warnings.length === 0 ||
      (await confirmationDialog.requestConfirmation({
        title: 'Sign out?',
        message: warnings.join('\n\n'),
        confirmLabel: 'Sign out',
        cancelLabel: 'Stay signed in',
        isDestructive: true,
      }));
    if (isConfirmed) {
      await signOut();
    }
  });
}
