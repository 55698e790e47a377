import '@testing-library/react-native/dont-cleanup-after-each';
import 'react-native-gesture-handler/jestSetup';

import { cleanupAsync, configure } from '@testing-library/react-native';

jest.mock('react-native/Libraries/Modal/Modal', () => require('./MockModal'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

jest.setTimeout(60_000);
configure({ asyncUtilTimeout: 10_000 });

// The automatic cleanup yields to the event loop before it unmounts, so due timers would update state outside `act`.
afterEach(() => cleanupAsync());

// react-native-modal calls the deprecated InteractionManager, which warns once in every test file.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) {
    printWarning(message, ...details);
  }
};
