import * as fc from 'fast-check';

import { getRace } from '@/database/raceRepository';
import type { Race } from '@/domain/race/types';
import { HOUR_MS } from '@/domain/time/formatTime';
import { RETRY_DELAY_MS } from '@/stores/raceStore';
import { createRuntime } from '@/stores/runtime';
import { buildSetup } from '@dev/sampleData/builders';

import { courseArbitrary, expectConsistentSplits } from './support/arbitraries';
import { createFakeDevice } from './support/fakeDevice';

const TAP_KINDS = ['split', 'split', 'split', 'split', 'finish', 'undo'] as const;
const FAULT_KINDS = ['none', 'kill', 'sleep', 'clockChange', 'failWrites', 'repairWrites'] as const;

const setupArbitrary = fc
  .record({
    course: courseArbitrary,
    runners: fc.array(fc.constant({}), { minLength: 1, maxLength: 10 }),
  })
  .map(buildSetup);

const tapArbitrary = fc.record({
  kind: fc.constantFrom(...TAP_KINDS),
  runnerIndex: fc.nat(),
  delayMs: fc.oneof(fc.nat({ max: 400 }), fc.nat({ max: 90_000 })),
});
const faultArbitrary = fc.record({
  kind: fc.constantFrom(...FAULT_KINDS),
  sizeMs: fc.integer({ min: 10, max: 2 * HOUR_MS }),
});

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Runs a race on the real stores and SQLite, beside an independent count of the true race time. */
async function startSimulation(setup: ValueOf<typeof setupArbitrary>) {
  const device = await createFakeDevice();
  const { clock, faults } = device;
  let runtime = await createRuntime(device);
  let trueElapsedMs = 0;
  const getStore = () => runtime.raceStore.getState();
  const getMemoryRace = () => getStore().race as Race;

  getStore().openRace(setup);
  getStore().startRace(clock.getMonotonicMs());
  await jest.advanceTimersByTimeAsync(0);

  async function applyTap({ kind, runnerIndex, delayMs }: ValueOf<typeof tapArbitrary>) {
    clock.advanceTime(delayMs);
    trueElapsedMs += delayMs;
    const { id } = getMemoryRace().runners[runnerIndex % setup.runners.length];
    if (kind === 'undo') getStore().undoLastTap(id);
    else getStore().recordTap(id, { kind, elapsedMs: getStore().getElapsedMs() });
    await jest.advanceTimersByTimeAsync(0);
  }

  async function sleepInBackground(durationMs: number) {
    runtime.handleAppStateChange('background');
    await jest.advanceTimersByTimeAsync(0);
    clock.shiftWallClock(durationMs);
    trueElapsedMs += durationMs;
  }

  return {
    faults,
    applyTap,
    getMemoryRace,
    getClockErrorMs: () => getStore().getElapsedMs() - trueElapsedMs,
    readStoredRace: () => getRace(device.connection, getMemoryRace().id),
    changeClock: clock.shiftWallClock,
    /** True when the race is running in memory and on disk, so that a relaunch resumes it. */
    async isRaceRunning() {
      const storedRace = await getRace(device.connection, getMemoryRace().id);
      return getMemoryRace().state === 'running' && storedRace?.state === 'running';
    },
    async sleepDevice(durationMs: number) {
      await sleepInBackground(durationMs);
      runtime.handleAppStateChange('active');
    },
    async killAndRelaunch(downtimeMs: number) {
      await sleepInBackground(downtimeMs);
      jest.clearAllTimers();
      runtime = await createRuntime(device);
    },
    async repairWrites() {
      faults.areWritesFailing = false;
      await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
    },
  };
}

beforeAll(async () => {
  // sql.js loads its WebAssembly with real timers.
  await createFakeDevice();
  jest.useFakeTimers();
});

it('stores the race in memory, with splits that add up, after any taps and undos', async () => {
  await fc.assert(
    fc.asyncProperty(
      setupArbitrary,
      fc.array(tapArbitrary, { maxLength: 60, size: 'max' }),
      async (setup, taps) => {
        const simulation = await startSimulation(setup);
        for (const tap of taps) await simulation.applyTap(tap);

        simulation.getMemoryRace().runners.forEach(expectConsistentSplits);
        expect(await simulation.readStoredRace()).toEqual(simulation.getMemoryRace());
      },
    ),
  );
});

it('loses no committed tap and no time in 200 races with kills, sleeps, clock changes and failed writes', async () => {
  const stepsArbitrary = fc.array(fc.tuple(faultArbitrary, tapArbitrary), {
    minLength: 10,
    maxLength: 50,
  });

  await fc.assert(
    fc.asyncProperty(setupArbitrary, stepsArbitrary, async (setup, steps) => {
      const simulation = await startSimulation(setup);
      const { faults, getMemoryRace } = simulation;
      let committedRunners = getMemoryRace().runners;
      let hasClockChanged = false;

      for (const [{ kind, sizeMs }, tap] of steps) {
        if (kind === 'sleep') await simulation.sleepDevice(sizeMs);
        if (kind === 'failWrites') faults.areWritesFailing = true;
        if (kind === 'repairWrites') await simulation.repairWrites();
        if (kind === 'clockChange') {
          simulation.changeClock(sizeMs - HOUR_MS);
          hasClockChanged = true;
        }
        // No relaunch can detect a clock change whose write failed.
        const isClockChangeUnsaved = hasClockChanged && faults.areWritesFailing;
        if (kind === 'kill' && !isClockChangeUnsaved && (await simulation.isRaceRunning())) {
          await simulation.killAndRelaunch(sizeMs);
          hasClockChanged = false;
          expect(getMemoryRace().runners).toEqual(committedRunners);
        }

        await simulation.applyTap(tap);
        expect(simulation.getClockErrorMs()).toBe(0);
        if (!faults.areWritesFailing) committedRunners = getMemoryRace().runners;
      }

      await simulation.repairWrites();
      expect(await simulation.readStoredRace()).toEqual(getMemoryRace());
    }),
    { numRuns: 200 },
  );
});
