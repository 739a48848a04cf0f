import { TextDecoder } from 'node:util';

import { Dimensions } from 'react-native';

// @exodus/bytes inspects the global decoder as it loads, and jest-expo has replaced Node's.
Object.assign(globalThis, { TextDecoder });

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The size of an iPhone.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

// A test fails when the app logs an error or a warning.
const logSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
beforeEach(() => logSpies.forEach((spy) => spy.mockClear()));
afterEach(() =>
  expect(logSpies.flatMap((spy) => spy.mock.calls.map(([message]) => String(message)))).toEqual([]),
);
