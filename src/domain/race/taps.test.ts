import { buildReadyRace, buildStartedRace } from '@dev/sampleData/builders';
import { OPEN_COURSE } from '@test/support/arbitraries';

import { recordTap, restoreTap, undoLastTap } from './taps';
import { createRange } from '../collections';

const RUNNER_ID = 'race-1';
const AFTER_ONE_LAP = buildStartedRace({ runners: [{ tapsMs: [60_000] }, {}] });

describe('recordTap', () => {
  it('rounds to the nearest 10 ms', () => {
    const race = recordTap(AFTER_ONE_LAP, RUNNER_ID, { kind: 'split', elapsedMs: 121_236.4 });

    expect(race.runners[0].splits[1]).toMatchObject({ elapsedMs: 121_240, splitMs: 61_240 });
  });

  it.each(['split', 'finish'] as const)(
    'ignores a %s within 300 ms of the previous tap',
    (kind) => {
      expect(recordTap(AFTER_ONE_LAP, RUNNER_ID, { kind, elapsedMs: 60_300 })).toBe(AFTER_ONE_LAP);
    },
  );

  it('accepts a tap 310 ms after the previous one', () => {
    expect(
      recordTap(AFTER_ONE_LAP, RUNNER_ID, { kind: 'split', elapsedMs: 60_310 }).runners[0].splits,
    ).toHaveLength(2);
  });

  it('accepts another runner at the same instant', () => {
    expect(
      recordTap(AFTER_ONE_LAP, 'race-2', { kind: 'split', elapsedMs: 60_000 }).runners[1].splits,
    ).toHaveLength(1);
  });

  it('ignores a tap before START', () => {
    const race = buildReadyRace();

    expect(recordTap(race, RUNNER_ID, { kind: 'split', elapsedMs: 5000 })).toBe(race);
  });

  it('treats the SPLIT of the last lap as FINISH', () => {
    const race = buildStartedRace({ runners: [{ tapsMs: [60_000, 120_000, 180_000, 240_000] }] });

    expect(race.runners[0]).toMatchObject({ status: 'finished', finishMs: 240_000 });
  });

  it('finishes an open race at the hundredth split', () => {
    const tapsMs = createRange(101).map((index) => (index + 1) * 1000);

    expect(
      buildStartedRace({ course: OPEN_COURSE, runners: [{ tapsMs }] }).runners[0].finishMs,
    ).toBe(100_000);
  });

  it('inserts a restored finish before a newer tap as a plain split', () => {
    const [runner] = recordTap(AFTER_ONE_LAP, RUNNER_ID, {
      kind: 'finish',
      elapsedMs: 40_000,
    }).runners;

    expect(runner).toMatchObject({
      status: 'running',
      splits: [{ splitMs: 40_000 }, { splitMs: 20_000 }],
    });
  });
});

describe('restoreTap', () => {
  const REMOVED_SPLIT = { kind: 'split', elapsedMs: 120_000 } as const;

  it.each(['finish', 'dnf'] as const)('inserts a split before a %s recorded since', (kind) => {
    const closingTap = { kind, elapsedMs: 180_000 };
    const expected = recordTap(
      recordTap(AFTER_ONE_LAP, RUNNER_ID, REMOVED_SPLIT),
      RUNNER_ID,
      closingTap,
    );

    const actual = restoreTap(
      recordTap(AFTER_ONE_LAP, RUNNER_ID, closingTap),
      RUNNER_ID,
      REMOVED_SPLIT,
    );

    expect(actual).toEqual(expected);
  });

  it('replaces a finish that was tapped again after the undo', () => {
    const race = recordTap(AFTER_ONE_LAP, RUNNER_ID, { kind: 'finish', elapsedMs: 123_000 });

    const [runner] = restoreTap(race, RUNNER_ID, { kind: 'finish', elapsedMs: 120_000 }).runners;

    expect(runner.splits.map((split) => split.elapsedMs)).toEqual([60_000, 120_000]);
  });
});

describe('undoLastTap', () => {
  it.each(['split', 'finish', 'dnf'] as const)('takes back a %s', (kind) => {
    const race = recordTap(AFTER_ONE_LAP, RUNNER_ID, { kind, elapsedMs: 120_000 });

    expect(undoLastTap(race, RUNNER_ID)).toEqual(AFTER_ONE_LAP);
  });

  it('sets a finished race running again', () => {
    const race = buildStartedRace({ runners: [{ finishMs: 60_000 }] });

    expect(undoLastTap(race, RUNNER_ID)).toMatchObject({ state: 'running', endEpochMs: null });
  });

  it('changes nothing without a tap', () => {
    expect(undoLastTap(AFTER_ONE_LAP, 'race-2')).toBe(AFTER_ONE_LAP);
  });
});
