import { MAX_RUNNERS, type Race, type RaceSetup, type Runner, type RunnerEntry } from './types';

function createRunner(entry: RunnerEntry, lane: number, id: string): Runner {
  return {
    id,
    lane,
    athleteId: entry.athleteId,
    displayName: entry.displayName,
    goalMs: entry.goalMs,
    status: 'waiting',
    splits: [],
    finishMs: null,
    classification: null,
    dnfMs: null,
    hasOfficialTime: false,
    shiftMs: 0,
    recordedTaps: null,
    clips: [],
  };
}

/** Returns only the setup fields of a race or template. */
export function extractSetup(source: RaceSetup): RaceSetup {
  return {
    eventName: source.eventName,
    mode: source.mode,
    lapLengthM: source.lapLengthM,
    totalLaps: source.totalLaps,
    cumulativeDistancesM: source.cumulativeDistancesM,
    voiceOn: source.voiceOn,
    coachMode: source.coachMode,
    runners: source.runners.map(({ athleteId, displayName, goalMs }) => ({
      athleteId,
      displayName,
      goalMs,
    })),
  };
}

export function createRace(setup: RaceSetup, epochMs: number, createId: () => string): Race {
  const runnerCount = setup.runners.length;
  if (runnerCount < 1 || runnerCount > MAX_RUNNERS) {
    throw new RangeError(
      `runnerCount must be between 1 and ${MAX_RUNNERS}, received ${runnerCount}`,
    );
  }
  return {
    ...extractSetup(setup),
    id: createId(),
    state: 'ready',
    startEpochMs: null,
    endEpochMs: null,
    archived: false,
    createdAt: new Date(epochMs).toISOString(),
    runners: setup.runners.map((entry, index) => createRunner(entry, index + 1, createId())),
  };
}

export function hasEnded(race: Pick<Race, 'state'>): boolean {
  return race.state === 'finished' || race.state === 'stopped';
}

/** Returns the wall clock time from which the race clock counts: START, or creation until then. */
export function getRaceEpochMs(race: Race): number {
  return race.startEpochMs ?? Date.parse(race.createdAt);
}

/** Returns the start of a race that History lists, or null for an archived or unfinished one. */
export function getHistoryEpochMs(race: Race): number | null {
  return hasEnded(race) && !race.archived ? race.startEpochMs : null;
}

export function getRunner(race: Race, runnerId: string): Runner {
  const runner = race.runners.find(({ id }) => id === runnerId);
  if (!runner) throw new RangeError(`runnerId ${runnerId} is not in race ${race.id}`);
  return runner;
}

/** Replaces the runner with the same id. Other runners keep their object identity. */
export function replaceRunner(race: Race, runner: Runner): Race {
  return {
    ...race,
    runners: race.runners.map((other) => (other.id === runner.id ? runner : other)),
  };
}

/** Returns the elapsed time of the runner's last split, or 0 before the first. */
export function getLastElapsedMs(runner: Runner): number {
  return runner.splits.at(-1)?.elapsedMs ?? 0;
}

export function getRunnerNames(race: RaceSetup): string[] {
  return race.runners.map((runner) => runner.displayName);
}
