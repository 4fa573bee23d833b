// Registers module mocks before any test code loads. The libraries ship all but the last two.

import './reduceRenderCost';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('react-native/Libraries/Network/RCTNetworking', () => require('./fakes/networking'));

// setUpEnvironment.js unmounts the app itself, and its timers advance without the library's help.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';
