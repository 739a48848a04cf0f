import {
  buildEndedRace,
  buildEvent,
  buildLaps,
  buildStartedRace,
  type RunnerOptions,
} from '@dev/sampleData/builders';
import publishedRaces from '@test/fixtures/publishedRaces.json';
import { OPEN_COURSE } from '@test/support/arbitraries';

import {
  describeGoalDifference,
  getGoalDifferenceMs,
  getTrend,
  isOnBellLap,
  projectFinishMs,
} from './projection';
import type { Course, RaceMode } from '../course/course';
import { formatTime } from '../time/formatTime';

const FOUR_LAPS = buildLaps(4);
const METRIC_MILE = buildEvent('outdoor', 1500);

function buildRunner(course: Course, options: RunnerOptions) {
  return buildStartedRace({ course, runners: [options] }).runners[0];
}

describe.each(publishedRaces)(
  '$event',
  ({ mode, cumulativeDistancesM, elapsedMs, ...published }) => {
    const course = {
      mode: mode as RaceMode,
      lapLengthM: null,
      totalLaps: elapsedMs.length,
      cumulativeDistancesM,
    };

    it('gives the expected projections', () => {
      const projectionsMs = published.expectedProjectionsMs.map((_, index) =>
        Number(
          projectFinishMs(course, buildRunner(course, { tapsMs: elapsedMs.slice(0, index + 1) })),
        ),
      );

      expect(projectionsMs.map(formatTime)).toEqual(
        published.expectedProjectionsMs.map(formatTime),
      );
    });

    it('gives the expected classification', () => {
      expect(buildRunner(course, { tapsMs: elapsedMs }).classification).toBe(
        published.expectedClassification,
      );
    });
  },
);

describe('classification', () => {
  it.each([
    [98_990, 'negative'],
    [99_000, 'even'],
    [101_000, 'even'],
    [101_010, 'positive'],
  ])('calls 100,000 ms then %i ms %s', (secondLapMs, expected) => {
    expect(
      buildRunner(buildLaps(2), { tapsMs: [100_000, 100_000 + secondLapMs] }).classification,
    ).toBe(expected);
  });

  it('excludes the middle split of an odd count', () => {
    expect(buildRunner(buildLaps(3), { tapsMs: [60_000, 200_000, 260_000] }).classification).toBe(
      'even',
    );
  });

  it('is null for a single split', () => {
    expect(buildRunner(FOUR_LAPS, { finishMs: 240_000 }).classification).toBeNull();
  });

  it('is null for a DNF', () => {
    expect(
      buildEndedRace({ runners: [{ tapsMs: [60_000, 130_000] }] }).runners[0].classification,
    ).toBeNull();
  });

  it('treats too few splits as equal ones', () => {
    expect(buildRunner(METRIC_MILE, { tapsMs: [120_000], finishMs: 240_000 }).classification).toBe(
      'even',
    );
  });

  it('is null when too few splits include a doubled one', () => {
    expect(
      buildRunner(FOUR_LAPS, { tapsMs: [60_000, 180_000], finishMs: 240_000 }).classification,
    ).toBeNull();
  });
});

describe('projection', () => {
  it('is null before the first split', () => {
    expect(projectFinishMs(FOUR_LAPS, buildRunner(FOUR_LAPS, {}))).toBeNull();
  });

  it('is null with an open checkpoint count', () => {
    expect(
      projectFinishMs(OPEN_COURSE, buildRunner(OPEN_COURSE, { tapsMs: [300_000] })),
    ).toBeNull();
  });
});

describe('trend', () => {
  it.each([
    [[60_000], null],
    [[60_000, 119_000], 'faster'],
    [[60_000, 120_600], 'steady'],
    [[60_000, 121_000], 'slower'],
  ])('after taps at %j is %s', (tapsMs, expected) => {
    expect(getTrend(FOUR_LAPS, buildRunner(FOUR_LAPS, { tapsMs }))).toBe(expected);
  });

  it('compares pace after a partial lap', () => {
    expect(getTrend(METRIC_MILE, buildRunner(METRIC_MILE, { tapsMs: [45_000, 105_000] }))).toBe(
      'steady',
    );
  });

  it('has no bell lap in cross country', () => {
    const course = buildEvent('xc', 5000);

    expect(isOnBellLap(course, buildRunner(course, { tapsMs: [300_000, 600_000] }))).toBe(false);
  });
});

describe('goal difference', () => {
  it('measures by distance', () => {
    expect(
      getGoalDifferenceMs(
        METRIC_MILE,
        buildRunner(METRIC_MILE, { goalMs: 250_000, tapsMs: [48_000] }),
      ),
    ).toBe(-2000);
  });

  it('uses the final time of a runner with missing splits', () => {
    expect(
      getGoalDifferenceMs(
        FOUR_LAPS,
        buildRunner(FOUR_LAPS, { goalMs: 250_000, finishMs: 253_000 }),
      ),
    ).toBe(3000);
  });

  it.each([
    [-3300, '3.3 s ahead of 4:10'],
    [1200, '1.2 s behind 4:10'],
    [40, 'Level with 4:10'],
  ])('describes %i ms as %s', (differenceMs, expected) => {
    expect(describeGoalDifference(differenceMs, '4:10')).toBe(expected);
  });
});
