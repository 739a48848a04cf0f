import * as fc from 'fast-check';

import { InputError } from '@/domain/InputError';
import {
  alignOtherRunners,
  correctToDnf,
  deleteSplit,
  editSplit,
  insertSplit,
  moveSplit,
  setOfficialTime,
} from '@/domain/race/corrections';
import type { Race, Runner } from '@/domain/race/types';
import { buildCourse, buildEndedRace, buildEvent, buildLaps } from '@dev/sampleData/builders';

export const OPEN_COURSE = buildCourse('xc', {
  presetDistanceM: null,
  lapLengthText: '',
  totalLapsText: '',
});

export const courseArbitrary = fc.constantFrom(
  buildLaps(1),
  buildLaps(4),
  buildLaps(25),
  buildEvent('outdoor', 1500),
  buildEvent('outdoor', 5000),
  buildEvent('xc', 5000),
  OPEN_COURSE,
);

const runnerArbitrary = fc
  .record({
    lapsMs: fc.array(fc.integer({ min: 400, max: 600_000 }), { maxLength: 25, size: 'max' }),
    isFinishTapped: fc.boolean(),
  })
  .map(({ lapsMs, isFinishTapped }) => {
    let elapsedMs = 0;
    const tapsMs = lapsMs.map((lapMs) => (elapsedMs += lapMs));
    return { tapsMs, finishMs: isFinishTapped ? elapsedMs + 61_237 : undefined };
  });

/** Finished and stopped races, with missed taps, DNFs and times past an hour. */
export const endedRaceArbitrary = fc
  .record({
    id: fc.uuid(),
    course: courseArbitrary,
    runners: fc.array(runnerArbitrary, { minLength: 1, maxLength: 10 }),
  })
  .map(buildEndedRace);

const correctionArbitrary = fc.record({
  kind: fc.constantFrom('edit', 'delete', 'insert', 'move', 'dnf', 'official', 'align'),
  runnerIndex: fc.nat(),
  otherIndex: fc.nat(),
  timeMs: fc.integer({ min: 1, max: 400_000 }).map((hundredths) => hundredths * 10),
});
export const correctionsArbitrary = fc.array(correctionArbitrary, { maxLength: 20 });

type Correction = typeof correctionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Applies `correction` as the screen would. A refused correction changes nothing. */
export function applyCorrection(
  race: Race,
  { kind, runnerIndex, otherIndex, timeMs }: Correction,
): Race {
  const { id, splits } = race.runners[runnerIndex % race.runners.length];
  const otherId = race.runners[otherIndex % race.runners.length].id;
  const splitIndex = (otherIndex % splits.length) + 1;
  if (splits.length === 0 && ['edit', 'delete', 'move'].includes(kind)) return race;
  const corrections = {
    edit: () => editSplit(race, id, splitIndex, timeMs),
    delete: () => deleteSplit(race, id, splitIndex),
    insert: () => insertSplit(race, id, timeMs),
    move: () => moveSplit(race, id, splitIndex, otherId),
    dnf: () => correctToDnf(race, id),
    official: () => setOfficialTime(race, id, timeMs),
    align: () => alignOtherRunners(race, id),
  };
  try {
    return corrections[kind]();
  } catch (error) {
    if (error instanceof InputError) return race;
    throw error;
  }
}

/** Asserts that the runner's splits are in order and add up to each elapsed time and the finish. */
export function expectConsistentSplits({ splits, status, finishMs }: Runner) {
  let totalMs = 0;
  for (const [index, split] of splits.entries()) {
    totalMs += split.splitMs;
    expect(split.splitMs).toBeGreaterThan(0);
    expect(split).toMatchObject({ index: index + 1, elapsedMs: totalMs });
  }
  expect(totalMs % 10).toBe(0);
  expect(finishMs).toBe(status === 'finished' ? totalMs : null);
}
