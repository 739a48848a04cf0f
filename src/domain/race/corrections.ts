import { getDifferences, getItem } from '../collections';
import { getSplitLimit } from '../course/course';
import { InputError } from '../InputError';
import { formatCount } from '../text';
import { shiftClips } from './clips';
import { getLastElapsedMs, getRunner, replaceRunner } from './race';
import { insertTime, rebuildSplits } from './splits';
import type { Race, Runner, RunnerStatus, SplitTime } from './types';
import { formatTime } from '../time/formatTime';

// Each function takes an ended race, and throws an InputError that states why it refuses.
// `splitIndex` is `Split.index`, which starts at 1.

function applyTimes(race: Race, runner: Runner, times: SplitTime[], status: RunnerStatus): Race {
  const recordedTaps = runner.recordedTaps ?? {
    status: runner.status,
    elapsedTimesMs: runner.splits.map((split) => split.elapsedMs),
  };
  const corrected = rebuildSplits(race, runner, times, status);
  const hasOfficialTime = runner.hasOfficialTime && corrected.finishMs === runner.finishMs;
  return replaceRunner(race, { ...corrected, recordedTaps, hasOfficialTime });
}

/** Sets the elapsed time of one split. The following split absorbs the difference. */
export function editSplit(
  race: Race,
  runnerId: string,
  splitIndex: number,
  elapsedMs: number,
): Race {
  const runner = getRunner(race, runnerId);
  const previous = runner.splits[splitIndex - 2];
  const edited = getItem(runner.splits, splitIndex - 1);
  const next = runner.splits[splitIndex];
  if (elapsedMs === edited.elapsedMs) return race;
  if (previous && elapsedMs <= previous.elapsedMs) {
    throw new InputError(
      `It must come after the split before it, at ${formatTime(previous.elapsedMs)}.`,
    );
  }
  if (next && elapsedMs >= next.elapsedMs) {
    throw new InputError(`It must come before the next split, at ${formatTime(next.elapsedMs)}.`);
  }
  const times = runner.splits.map((split) =>
    split === edited ? { elapsedMs, isEdited: true } : split,
  );
  return applyTimes(race, runner, times, runner.status);
}

/** Deleting the final split makes the one before it the finish, or the runner DNF without one. */
export function deleteSplit(race: Race, runnerId: string, splitIndex: number): Race {
  const runner = getRunner(race, runnerId);
  const times = runner.splits.filter((split) => split.index !== splitIndex);
  return applyTimes(race, runner, times, times.length === 0 ? 'dnf' : runner.status);
}

/** Inserts a split. A DNF runner whose every split is then recorded has finished. */
export function insertSplit(race: Race, runnerId: string, elapsedMs: number): Race {
  const runner = getRunner(race, runnerId);
  const { displayName, splits, finishMs } = runner;
  const splitLimit = getSplitLimit(race);
  if (splits.length >= splitLimit) {
    throw new InputError(
      `${displayName} already has ${formatCount(splitLimit, 'split')}. Delete one first.`,
    );
  }
  if (splits.some((split) => split.elapsedMs === elapsedMs)) {
    throw new InputError(`${displayName} already has a split at ${formatTime(elapsedMs)}.`);
  }
  if (finishMs !== null && elapsedMs > finishMs) {
    throw new InputError(
      `It must come before ${displayName}’s finish, at ${formatTime(finishMs)}.`,
    );
  }
  const times = insertTime(splits, { elapsedMs, isEdited: true });
  return applyTimes(race, runner, times, times.length === splitLimit ? 'finished' : runner.status);
}

/** Moves a split that was tapped on the wrong card. A runner who loses their finish is DNF. */
export function moveSplit(
  race: Race,
  sourceRunnerId: string,
  splitIndex: number,
  targetRunnerId: string,
): Race {
  const split = getItem(getRunner(race, sourceRunnerId).splits, splitIndex - 1);
  const inserted = insertSplit(race, targetRunnerId, split.elapsedMs);
  const moved = deleteSplit(inserted, sourceRunnerId, splitIndex);
  return split.isFinal ? correctToDnf(moved, sourceRunnerId) : moved;
}

/** Marks a finished runner DNF, and keeps their splits. */
export function correctToDnf(race: Race, runnerId: string): Race {
  const runner = getRunner(race, runnerId);
  return applyTimes(race, runner, runner.splits, 'dnf');
}

function shiftRunner(race: Race, runner: Runner, shiftMs: number): Race {
  const times = runner.splits.map((split) => ({
    elapsedMs: split.elapsedMs + shiftMs,
    isEdited: split.isEdited || (split.index === 1 && shiftMs !== 0),
  }));
  if (getDifferences(times.map((time) => time.elapsedMs)).some((splitMs) => splitMs <= 0)) {
    throw new InputError(`That would put ${runner.displayName}’s first split before the start.`);
  }
  const shifted = { ...shiftClips(runner, shiftMs), shiftMs: runner.shiftMs + shiftMs };
  return applyTimes(race, shifted, times, runner.status);
}

function appendFinish(race: Race, runner: Runner, finishMs: number): Race {
  const splits = runner.splits.slice(0, getSplitLimit(race) - 1);
  const lastElapsedMs = getLastElapsedMs({ ...runner, splits });
  if (finishMs <= lastElapsedMs) {
    throw new InputError(`It must come after the last split, at ${formatTime(lastElapsedMs)}.`);
  }
  return applyTimes(race, runner, [...splits, { elapsedMs: finishMs, isEdited: true }], 'finished');
}

/** Shifts every time of a finished runner to end at `officialMs`, or gives a DNF runner that finish. */
export function setOfficialTime(race: Race, runnerId: string, officialMs: number): Race {
  const runner = getRunner(race, runnerId);
  const corrected =
    runner.finishMs === null
      ? appendFinish(race, runner, officialMs)
      : shiftRunner(race, runner, officialMs - runner.finishMs);
  return replaceRunner(corrected, { ...getRunner(corrected, runnerId), hasOfficialTime: true });
}

/** Returns the timed runners without an official time whose shift differs from the reference's. */
export function listUnalignedRunners(race: Race, referenceRunnerId: string): Runner[] {
  const { shiftMs } = getRunner(race, referenceRunnerId);
  return race.runners.filter(
    (runner) => !runner.hasOfficialTime && runner.splits.length > 0 && runner.shiftMs !== shiftMs,
  );
}

/** Gives the runners without an official time the same START correction as the reference runner. */
export function alignOtherRunners(race: Race, referenceRunnerId: string): Race {
  const { shiftMs } = getRunner(race, referenceRunnerId);
  return listUnalignedRunners(race, referenceRunnerId).reduce(
    (current, runner) => shiftRunner(current, runner, shiftMs - runner.shiftMs),
    race,
  );
}

export function hasCorrections(race: Race): boolean {
  return race.runners.some((runner) => runner.recordedTaps !== null);
}

function revertRunner(race: Race, runner: Runner): Runner {
  if (runner.recordedTaps === null) return runner;
  const { elapsedTimesMs, status } = runner.recordedTaps;
  const times = elapsedTimesMs.map((elapsedMs) => ({ elapsedMs, isEdited: false }));
  const reverted = rebuildSplits(race, shiftClips(runner, -runner.shiftMs), times, status);
  return { ...reverted, shiftMs: 0, hasOfficialTime: false, recordedTaps: null };
}

/** Restores every runner's original taps. Names and athlete links stay. */
export function revertCorrections(race: Race): Race {
  return { ...race, runners: race.runners.map((runner) => revertRunner(race, runner)) };
}
