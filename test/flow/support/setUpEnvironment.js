import { format } from 'node:util';
import { configure } from '@testing-library/react-native';
import { startClock, stopClock } from './clock';
import { installFakes, switchToNewPhone } from './phone';

// With an empty cache, a query also waits for Babel to compile the libraries of a new screen.
const ASYNC_QUERY_TIMEOUT_MS = 30_000;
// react-native-draggable-flatlist 4.0.3 calls InteractionManager whenever its rows change.
const EXPECTED_WARNING_PATTERN = /^InteractionManager has been deprecated/;

// Real responses update the app at any moment, so no act() scope can contain every update.
global.IS_REACT_ACT_ENVIRONMENT = false;

configure({ asyncUtilTimeout: ASYNC_QUERY_TIMEOUT_MS });
installFakes();

// Collected instead of thrown, because the app could catch an exception.
const consoleMessages = [];
for (const level of ['error', 'warn']) {
  console[level] = (...values) => {
    const message = format(...values);
    if (!EXPECTED_WARNING_PATTERN.test(message)) {
      consoleMessages.push(`console.${level}: ${message}`);
    }
  };
}

beforeEach(startClock);

afterEach(async () => {
  await switchToNewPhone();
  stopClock();
  if (consoleMessages.length > 0) {
    throw new Error(consoleMessages.splice(0).join('\n\n'));
  }
});
