import { configure } from '@testing-library/react-native';
import { format } from 'node:util';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: jest.requireActual('./ModalMock').ModalMock,
}));

// Jest has no layout pass. These sizes make FlashList draw the first 40 rows of a list.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 4000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 4000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

configure({ asyncUtilTimeout: 15_000 });

/** Deprecations that react-native-toast-notifications and react-native-modal cause, once each. */
const LIBRARY_DEPRECATION = /^(SafeAreaView|InteractionManager) has been deprecated/;

let warnings: string[] = [];

beforeEach(() => {
  // SQLite results and timers update the screens outside act(), as they do on a phone.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  for (const method of ['warn', 'error'] as const) {
    jest
      .spyOn(console, method)
      .mockImplementation((...args) => void warnings.push(format(...args)));
  }
});

afterEach(() => {
  const unexpectedWarnings = warnings.filter((warning) => !LIBRARY_DEPRECATION.test(warning));
  warnings = [];
  expect(unexpectedWarnings).toEqual([]);
});
