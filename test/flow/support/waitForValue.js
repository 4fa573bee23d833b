import { waitFor } from '@testing-library/react-native';

const POLL_INTERVAL_MS = 15;

/** Resolves to the first truthy result of getValue. description names it in the timeout error. */
export default function waitForValue(description, getValue) {
  return waitFor(
    () => {
      const value = getValue();
      if (!value) {
        throw new Error(`Timed out waiting for ${description}`);
      }
      return value;
    },
    { interval: POLL_INTERVAL_MS },
  );
}
