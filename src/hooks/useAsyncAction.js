import { useRef, useState } from 'react';
import { showErrorToast } from '../utils/toasts';

/**
 * Returns [runAction, isRunning] for a button. A call while the action runs is ignored,
 * and an error goes to onError.
 */
export default function useAsyncAction(action, onError = showErrorToast) {
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the isRunning state has rendered.
  const isRunningRef = useRef(false);

  async function runAction(...actionArguments) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...actionArguments);
    } catch (error) {
      onError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
