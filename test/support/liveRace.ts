import { fireEvent, screen } from '@testing-library/react-native';

import { getRace } from '@/database/raceRepository';
import { RESULTS_DELAY_MS } from '@/features/liveRace/useRaceEnd';
import { buildStartedRace, type RaceOptions } from '@dev/sampleData/builders';

import { launchApp, runTimers } from './app';
import type { FakeDevice } from './fakeDevice';
import { getTargetRectangle } from './fakeLayout';

export const START_TARGET = 'start-target';

/** Launches into Live Race with the race clock at zero. The race's id is `race`. */
export function launchRunningRace(options: RaceOptions = {}) {
  return launchApp('/', { races: [buildStartedRace(options)] });
}

/** Returns a native touch on the target with the label or test id `targetName`. */
export function createTouch(targetName: string, timestamp: number, identifier = 0) {
  const { x, y } = getTargetRectangle(targetName);
  return { identifier, pageX: x + 1, pageY: y + 1, timestamp };
}

export function fireTouches(
  eventName: 'touchStart' | 'touchEnd' | 'touchCancel',
  changedTouches: object[],
) {
  fireEvent(screen.getByTestId('touch-surface'), eventName, { nativeEvent: { changedTouches } });
}

/** Lets `delayMs` pass, then touches the target for `durationMs`. */
export async function touchTarget(
  device: FakeDevice,
  targetName: string,
  delayMs = 0,
  durationMs = 0,
) {
  device.clock.advanceTime(delayMs);
  fireTouches('touchStart', [createTouch(targetName, device.clock.getMonotonicMs())]);
  device.clock.advanceTime(durationMs);
  if (durationMs > 0) await runTimers(durationMs);
  fireTouches('touchEnd', [createTouch(targetName, device.clock.getMonotonicMs())]);
  await runTimers();
}

/** Taps the runner's SPLIT button after each of `lapTimesMs`. */
export async function tapLaps(device: FakeDevice, runnerName: string, lapTimesMs: number[]) {
  for (const lapMs of lapTimesMs) await touchTarget(device, `Split ${runnerName}`, lapMs);
}

export async function advanceClock(device: FakeDevice, durationMs: number) {
  device.clock.advanceTime(durationMs);
  await runTimers();
}

export function waitForResults() {
  return runTimers(RESULTS_DELAY_MS);
}

export async function readStoredRace({ database }: FakeDevice, raceId = 'race') {
  const race = await database.runQuery((connection) => getRace(connection, raceId));
  if (race === null) throw new Error(`raceId ${raceId} is not stored`);
  return race;
}

/** Returns each runner's stored elapsed times, in lane order. */
export async function readStoredTimes(device: FakeDevice) {
  const { runners } = await readStoredRace(device);
  return runners.map((runner) => runner.splits.map((split) => split.elapsedMs));
}
