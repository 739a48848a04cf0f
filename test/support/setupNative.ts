import { TextDecoder } from 'node:util';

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

// expo-router gives the safe area an empty frame in tests. This is the size of an iPhone.
jest
  .requireMock('react-native-safe-area-context')
  .useSafeAreaFrame.mockReturnValue({ x: 0, y: 0, width: 390, height: 844 });

// A test fails when the app logs an error or a warning.
const logSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
beforeEach(() => logSpies.forEach((spy) => spy.mockClear()));
afterEach(() =>
  expect(logSpies.flatMap((spy) => spy.mock.calls.map(([message]) => String(message)))).toEqual([]),
);
