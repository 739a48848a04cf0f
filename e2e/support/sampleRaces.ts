import { createRange } from '@/domain/collections';
import {
  buildEndedRace,
  buildLaps,
  buildStartedRace,
  SAMPLE_NAMES,
  type RaceOptions,
} from '@dev/sampleData/builders';
import { simulateTaps } from '@dev/sampleData/simulateTaps';

/** 60 characters each. */
export const LONG_NAMES = SAMPLE_NAMES.map((name) =>
  `${name} Alexandria Featherstonehaugh-Wolfeschlegelsteinhausen`.slice(0, 60),
);
export const LONG_EVENT_NAME = 'Northwest Regional Junior Championships Girls Varsity Heat 2';

interface HeatOptions extends RaceOptions {
  runnerCount: number;
  lapCount: number;
  /** Defaults to every lap. */
  tapCount?: number;
  /** Gives 60-character names. */
  isExtreme?: boolean;
  hasGoals?: boolean;
}

export function createHeatOptions({
  runnerCount,
  lapCount,
  tapCount = lapCount,
  isExtreme,
  hasGoals,
  ...options
}: HeatOptions) {
  const course = buildLaps(lapCount);
  const runners = createRange(runnerCount).map((index) => ({
    name: (isExtreme ? LONG_NAMES : SAMPLE_NAMES)[index],
    goalMs: hasGoals ? (78_000 + index * 500) * lapCount : undefined,
    tapsMs: simulateTaps(course, 76_000 + index * 1100, index + 3).slice(0, tapCount),
  }));
  return {
    eventName: isExtreme ? LONG_EVENT_NAME : `Girls ${lapCount * 400} m`,
    course,
    runners,
    ...options,
  };
}

export function buildHeat(options: HeatOptions) {
  return buildStartedRace(createHeatOptions(options));
}

/** A stopped race with a finisher, a missed tap, a DNF and a runner without splits. */
export function buildIrregularRace() {
  return buildEndedRace({
    runners: [
      { tapsMs: [74_120, 149_520, 224_380, 295_310], goalMs: 300_000 },
      { tapsMs: [74_500, 226_130], finishMs: 300_500 },
      { tapsMs: [72_880, 149_030] },
      {},
    ],
  });
}
