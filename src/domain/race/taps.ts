import { applyAutoStop, markDnf, reopenRunner } from './lifecycle';
import { getLastElapsedMs, getRunner, replaceRunner } from './race';
import { insertTime, rebuildSplits } from './splits';
import type { Race, Runner } from './types';
import { getSplitLimit } from '../course/course';
import { roundToHundredths } from '../time/formatTime';

const DOUBLE_TAP_MS = 300;

export interface Tap {
  kind: 'split' | 'finish' | 'dnf';
  elapsedMs: number;
}

/** START counts as a tap at 0 ms, so no split has zero length. */
function isDoubleTap(runner: Runner, elapsedMs: number): boolean {
  const tapTimesMs = [0, ...runner.splits.map((split) => split.elapsedMs)];
  return tapTimesMs.some((tapMs) => Math.abs(elapsedMs - tapMs) <= DOUBLE_TAP_MS);
}

/**
 * Records `tap` for a running runner, and returns `race` itself when the tap is ignored.
 * A tap that is older than the last split, such as a restored one, is inserted as a plain split.
 */
export function recordTap(race: Race, runnerId: string, tap: Tap): Race {
  if (tap.kind === 'dnf') return markDnf(race, runnerId, tap.elapsedMs);

  const runner = getRunner(race, runnerId);
  const elapsedMs = roundToHundredths(tap.elapsedMs);
  if (runner.status !== 'running' || elapsedMs < 0 || isDoubleTap(runner, elapsedMs)) return race;

  const times = insertTime(runner.splits, { elapsedMs, isEdited: false });
  const isFinishTap = tap.kind === 'finish' && elapsedMs > getLastElapsedMs(runner);
  const isFinished = isFinishTap || times.length === getSplitLimit(race);
  const updated = rebuildSplits(race, runner, times, isFinished ? 'finished' : 'running');
  return applyAutoStop(replaceRunner(race, updated));
}

/** Returns the tap that `undoLastTap` removes, or null when there is none. */
export function getLastTap(runner: Runner): Tap | null {
  if (runner.dnfMs !== null) return { kind: 'dnf', elapsedMs: runner.dnfMs };
  const split = runner.splits.at(-1);
  return split ? { kind: split.isFinal ? 'finish' : 'split', elapsedMs: split.elapsedMs } : null;
}

/** Records an undone `tap` again, also when the runner has finished or dropped out since the undo. */
export function restoreTap(race: Race, runnerId: string, tap: Tap): Race {
  const runner = getRunner(race, runnerId);
  const closingTap = runner.status === 'running' ? null : getLastTap(runner);
  if (closingTap === null) return recordTap(race, runnerId, tap);

  const restored = recordTap(reopenRunner(race, runner), runnerId, tap);
  return recordTap(restored, runnerId, closingTap);
}

/** Removes the runner's last split, finish or DNF. An ended race runs again. */
export function undoLastTap(race: Race, runnerId: string): Race {
  const runner = getRunner(race, runnerId);
  return getLastTap(runner) ? reopenRunner(race, runner) : race;
}
