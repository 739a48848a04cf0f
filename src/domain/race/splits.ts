import type { Runner, RunnerStatus, SplitTime } from './types';
import type { Course } from '../course/course';
import { classifyRunner } from '../pace/classification';

/** Returns `runner` with `times` as its splits, and every value that derives from them. */
export function rebuildSplits(
  course: Course,
  runner: Runner,
  times: SplitTime[],
  status: RunnerStatus,
): Runner {
  const isFinished = status === 'finished';
  const splits = times.map(({ elapsedMs, isEdited }, index) => ({
    index: index + 1,
    elapsedMs,
    splitMs: elapsedMs - (times[index - 1]?.elapsedMs ?? 0),
    isFinal: isFinished && index === times.length - 1,
    isEdited,
  }));
  return {
    ...runner,
    status,
    splits,
    finishMs: splits.find((split) => split.isFinal)?.elapsedMs ?? null,
    classification: classifyRunner(course, { status, splits }),
  };
}

/** Returns `times` with `time` at its chronological index. */
export function insertTime(times: SplitTime[], time: SplitTime): SplitTime[] {
  return [...times, time].sort((first, second) => first.elapsedMs - second.elapsedMs);
}
