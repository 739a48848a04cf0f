import * as fc from 'fast-check';

import { buildEndedRace, buildEvent, buildLaps } from '@dev/sampleData/builders';
import {
  applyCorrection,
  correctionsArbitrary,
  endedRaceArbitrary,
  expectConsistentSplits,
} from '@test/support/arbitraries';

import { addClip } from './clips';
import {
  alignOtherRunners,
  deleteSplit,
  editSplit,
  insertSplit,
  moveSplit,
  revertCorrections,
  setOfficialTime,
} from './corrections';
import { suggestMissedSplitMs } from './missedSplit';
import type { Race } from './types';

const EVEN_TAPS_MS = [60_000, 120_000, 180_000, 240_000];
const RACE = buildEndedRace({
  runners: [
    { tapsMs: EVEN_TAPS_MS },
    { tapsMs: [65_000, 195_000], finishMs: 260_000 },
    { tapsMs: [70_000] },
  ],
});
const CLIP = {
  id: 'clip',
  filePath: 'clip.mp4',
  exportedPath: null,
  clipStartOffsetMs: -2000,
  durationMs: 9000,
};

function getSplitsMs(race: Race, runnerIndex: number) {
  return race.runners[runnerIndex].splits.map((split) => split.splitMs);
}

describe('editSplit', () => {
  it('moves the difference into the next split', () => {
    expect(getSplitsMs(editSplit(RACE, 'race-1', 2, 123_000), 0)).toEqual([
      60_000, 63_000, 57_000, 60_000,
    ]);
  });

  it('classifies the corrected race again', () => {
    expect(editSplit(RACE, 'race-1', 2, 123_000).runners[0].classification).toBe('negative');
  });

  it.each([
    [60_000, 'It must come after the split before it, at 1:00.00.'],
    [180_000, 'It must come before the next split, at 3:00.00.'],
  ])('refuses %i ms as out of order', (elapsedMs, expected) => {
    expect(() => editSplit(RACE, 'race-1', 2, elapsedMs)).toThrow(expected);
  });

  it('withdraws an official time when the finish changes', () => {
    const race = editSplit(setOfficialTime(RACE, 'race-1', 240_500), 'race-1', 4, 239_000);

    expect(race.runners[0].hasOfficialTime).toBe(false);
  });
});

it('merges a deleted split into the next one', () => {
  expect(getSplitsMs(deleteSplit(RACE, 'race-1', 1), 0)).toEqual([120_000, 60_000, 60_000]);
});

describe('insertSplit', () => {
  it('refuses more splits than laps', () => {
    expect(() => insertSplit(RACE, 'race-1', 30_000)).toThrow(/already has 4 splits/);
  });

  it('refuses a split after the finish', () => {
    expect(() => insertSplit(RACE, 'race-2', 270_000)).toThrow(/before Elena Ruiz’s finish/);
  });

  it('finishes a DNF runner whose splits it completes', () => {
    const race = buildEndedRace({ runners: [{ tapsMs: [60_000, 180_000, 240_000] }] });

    expect(insertSplit(race, 'race-1', 120_000).runners[0].finishMs).toBe(240_000);
  });
});

describe('suggestMissedSplitMs', () => {
  it.each([
    ['halves a doubled lap', buildLaps(4), [65_000, 195_000], 130_000],
    [
      'divides a partial first lap by distance',
      buildEvent('outdoor', 1500),
      [119_000, 190_000],
      51_000,
    ],
    ['takes a third of a tripled lap', buildLaps(4), [65_000], 130_000],
  ])('%s', (_title, course, tapsMs, expected) => {
    const race = buildEndedRace({ course, runners: [{ tapsMs, finishMs: 260_000 }] });

    expect(suggestMissedSplitMs(race, race.runners[0])).toBe(expected);
  });
});

describe('moveSplit', () => {
  it('takes the tap from one runner and gives it to the other', () => {
    const race = moveSplit(RACE, 'race-1', 2, 'race-2');

    expect([getSplitsMs(race, 0), getSplitsMs(race, 1)]).toEqual([
      [60_000, 120_000, 60_000],
      [65_000, 55_000, 75_000, 65_000],
    ]);
  });

  it('leaves a runner who loses their finish without a final time', () => {
    expect(moveSplit(RACE, 'race-1', 4, 'race-3').runners[0].status).toBe('dnf');
  });
});

describe('setOfficialTime', () => {
  it('changes only the first split of a finished runner', () => {
    expect(getSplitsMs(setOfficialTime(RACE, 'race-1', 240_420), 0)).toEqual([
      60_420, 60_000, 60_000, 60_000,
    ]);
  });

  it('becomes the finish of a DNF runner', () => {
    expect(getSplitsMs(setOfficialTime(RACE, 'race-3', 290_000), 2)).toEqual([70_000, 220_000]);
  });

  it('refuses a shift past the start', () => {
    expect(() => setOfficialTime(RACE, 'race-1', 180_000)).toThrow(/first split before the start/);
  });

  it('moves the clips with the splits', () => {
    const race = setOfficialTime(addClip(RACE, 'race-1', CLIP), 'race-1', 240_420);

    expect(race.runners[0].clips[0].clipStartOffsetMs).toBe(-1580);
  });

  it('shifts only the other runners who have no official time', () => {
    const race = setOfficialTime(setOfficialTime(RACE, 'race-2', 260_000), 'race-1', 240_420);

    const firstSplitsMs = alignOtherRunners(race, 'race-1').runners.map(
      (runner) => runner.splits[0].splitMs,
    );

    expect(firstSplitsMs).toEqual([60_420, 65_000, 70_420]);
  });
});

describe('after any sequence of corrections', () => {
  it('keeps the splits ordered and adding up', () => {
    fc.assert(
      fc.property(endedRaceArbitrary, correctionsArbitrary, (race, corrections) => {
        corrections.reduce(applyCorrection, race).runners.forEach(expectConsistentSplits);
      }),
    );
  });

  it('reverts to the recorded race', () => {
    fc.assert(
      fc.property(endedRaceArbitrary, correctionsArbitrary, (race, corrections) => {
        const recorded = addClip(race, race.runners[0].id, CLIP);
        expect(revertCorrections(corrections.reduce(applyCorrection, recorded))).toEqual(recorded);
      }),
    );
  });
});
