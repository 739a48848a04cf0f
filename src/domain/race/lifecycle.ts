import { shiftClips } from './clips';
import { getLastElapsedMs, getRaceEpochMs, getRunner, replaceRunner } from './race';
import { rebuildSplits } from './splits';
import type { Race, Runner } from './types';
import { MINUTE_MS, roundToHundredths } from '../time/formatTime';

export const RESUME_WINDOW_MS = 30 * MINUTE_MS;

/**
 * Starts a ready race, and ignores START in any other state.
 * `readyElapsedMs` is the value that the race clock had reached in Ready; clips move back by it.
 */
export function startRace(race: Race, startEpochMs: number, readyElapsedMs: number): Race {
  if (race.state !== 'ready') return race;
  const runners = race.runners.map((runner) =>
    shiftClips({ ...runner, status: 'running' }, -readyElapsedMs),
  );
  return { ...race, state: 'running', startEpochMs, runners };
}

export function canDeclareFalseStart(race: Race): boolean {
  return race.state === 'running' && race.runners.every((runner) => runner.splits.length === 0);
}

/** Returns the race to Ready, where the race clock and the clips count from `createdAt` again. */
export function declareFalseStart(race: Race): Race {
  if (!canDeclareFalseStart(race)) return race;
  const shiftMs = getRaceEpochMs(race) - Date.parse(race.createdAt);
  const runners = race.runners.map((runner) =>
    shiftClips({ ...runner, status: 'waiting', dnfMs: null }, shiftMs),
  );
  return { ...race, state: 'ready', startEpochMs: null, runners };
}

function getLastEventMs(runner: Runner): number {
  return Math.max(runner.dnfMs ?? 0, getLastElapsedMs(runner));
}

/** Returns the race clock at the latest split, finish or DNF of any runner. */
export function getLatestEventMs(race: Race): number {
  return Math.max(...race.runners.map(getLastEventMs));
}

/** Finishes the race when no runner is running. */
export function applyAutoStop(race: Race): Race {
  if (race.runners.some((runner) => runner.status === 'running')) return race;
  return { ...race, state: 'finished', endEpochMs: getRaceEpochMs(race) + getLatestEventMs(race) };
}

export function markDnf(race: Race, runnerId: string, elapsedMs: number): Race {
  const runner = getRunner(race, runnerId);
  if (runner.status !== 'running') return race;
  const dnfMs = roundToHundredths(elapsedMs);
  return applyAutoStop(replaceRunner(race, { ...runner, status: 'dnf', dnfMs }));
}

/** Ends the race and marks every running runner DNF. */
export function stopRace(race: Race, elapsedMs: number): Race {
  if (race.state !== 'running') return race;
  const ended = race.runners.reduce((current, { id }) => markDnf(current, id, elapsedMs), race);
  return { ...ended, state: 'stopped' };
}

/** Removes the runner's DNF, or else their last split, and sets them and the race running. */
export function reopenRunner(race: Race, runner: Runner): Race {
  const times = runner.status === 'dnf' ? runner.splits : runner.splits.slice(0, -1);
  const reopened = rebuildSplits(race, { ...runner, dnfMs: null }, times, 'running');
  return { ...replaceRunner(race, reopened), state: 'running', endEpochMs: null };
}

export function isResumable(race: Race, epochMs: number): boolean {
  return race.endEpochMs !== null && Math.abs(epochMs - race.endEpochMs) <= RESUME_WINDOW_MS;
}

/** Undoes what ended the race: the Stop, or else the last FINISH or DNF. */
export function resumeRace(race: Race): Race {
  const latestEventMs = getLatestEventMs(race);
  const lastRunners = race.runners.filter((runner) => getLastEventMs(runner) === latestEventMs);
  const reopenedRunners =
    race.state === 'stopped'
      ? lastRunners.filter((runner) => runner.status === 'dnf')
      : lastRunners.slice(-1);
  return reopenedRunners.reduce(reopenRunner, race);
}
