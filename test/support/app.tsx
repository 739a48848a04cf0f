import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, BackHandler, type AppStateStatus } from 'react-native';

import { AppRoot } from '@/bootstrap/AppRoot';
import type { Backup } from '@/domain/backup/backup';

import { createFakeDevice, type FakeDevice } from './fakeDevice';

const SETTLE_ROUND_COUNT = 4;

const appStateListeners = new Set<(state: AppStateStatus) => void>();
jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

const backListeners = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();
jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_type, listener) => {
  backListeners.add(listener);
  return { remove: () => backListeners.delete(listener) };
});

/** Runs timers for `durationMs`, then lets queries, writes, navigation and sheets finish. */
export async function runTimers(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(17));
  }
}

async function launchOnDevice(device: FakeDevice, initialUrl = '/') {
  renderRouter('app', {
    initialUrl,
    wrapper: ({ children }) => <AppRoot services={device}>{children}</AppRoot>,
  });
  await runTimers();
}

/** Renders the real routes at `initialUrl`, on a fake device whose database holds `data`. */
export async function launchApp(initialUrl = '/', data: Partial<Backup> = {}) {
  jest.useRealTimers();
  const device = await createFakeDevice(data);
  await launchOnDevice(device, initialUrl);
  return device;
}

/** Kills the app, lets `downtimeMs` pass, and launches it again. */
export async function relaunchApp(device: FakeDevice, downtimeMs = 0) {
  screen.unmount();
  jest.clearAllTimers();
  device.clock.advanceTime(downtimeMs);
  await launchOnDevice(device);
}

export async function changeAppState(state: AppStateStatus) {
  AppState.currentState = state;
  act(() => [...appStateListeners].forEach((listener) => listener(state)));
  await runTimers();
}

export async function pressHardwareBack() {
  act(() =>
    [...backListeners]
      .reverse()
      .some((listener) => listener({ type: 'hardwareBackPress', timeStamp: 0 })),
  );
  await runTimers();
}
