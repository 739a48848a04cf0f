import type { Backup } from '@/domain/backup/backup';
import { getItem } from '@/domain/collections';
import type { Course, RaceMode } from '@/domain/course/course';
import { createDefaultDraft, type CourseDraft } from '@/domain/course/courseDraft';
import { resolveCourse } from '@/domain/course/resolveCourse';
import { getLatestEventMs, startRace, stopRace } from '@/domain/race/lifecycle';
import { createRace } from '@/domain/race/race';
import { createAthleteEntry } from '@/domain/race/runnerEntries';
import { recordTap } from '@/domain/race/taps';
import type { Race, RaceSetup, RunnerEntry, Template } from '@/domain/race/types';
import { createAthlete, type Athlete } from '@/domain/roster/athlete';

/** May 1, 2027 at noon in the local time zone. */
export const SAMPLE_EPOCH_MS = new Date(2027, 4, 1, 12).getTime();

export const SAMPLE_NAMES = [
  'Maya Okafor',
  'Elena Ruiz',
  'Priya Nair',
  'Jo Lindqvist',
  'Tess Carver',
  'Amara Diallo',
  'Wren Park',
  'Sofia Marin',
  'Noor Haddad',
  'Ivy Chen',
];

export function buildData(data: Partial<Backup> = {}): Backup {
  return { athletes: [], templates: [], races: [], settings: {}, ...data };
}

export function buildAthlete(name: string, details: Partial<Athlete> = {}): Athlete {
  const id = `athlete-${name.toLowerCase().replace(/\W+/g, '-')}`.slice(0, 64);
  return {
    ...createAthlete({ name, team: null, bibNumber: null }, SAMPLE_EPOCH_MS, id),
    ...details,
  };
}

/** Returns the course that Race Setup gives for `mode` after `changes`. */
export function buildCourse(mode: RaceMode, changes: Partial<CourseDraft> = {}): Course {
  const { course, errors } = resolveCourse({ ...createDefaultDraft(mode), ...changes });
  if (course === null) throw new RangeError(`changes give no course: ${JSON.stringify(errors)}`);
  return course;
}

export function buildEvent(mode: RaceMode, presetDistanceM: number): Course {
  return buildCourse(mode, { presetDistanceM });
}

/** Returns `totalLaps` laps of an outdoor 400 m track. */
export function buildLaps(totalLaps: number): Course {
  return buildCourse('outdoor', { presetDistanceM: null, totalLapsText: String(totalLaps) });
}

export interface RunnerOptions {
  /** Defaults to the lane's entry in `SAMPLE_NAMES`. */
  name?: string;
  athlete?: Athlete;
  goalMs?: number;
  /** The race clock at each SPLIT tap. */
  tapsMs?: number[];
  /** The race clock at a FINISH tap. */
  finishMs?: number;
}

export interface RaceOptions {
  id?: string;
  eventName?: string;
  /** Defaults to 4 × 400 m. */
  course?: Course;
  startEpochMs?: number;
  voiceOn?: boolean;
  coachMode?: boolean;
  runners?: RunnerOptions[];
}

function buildEntry({ name, athlete, goalMs }: RunnerOptions, index: number): RunnerEntry {
  const identity = athlete
    ? createAthleteEntry(athlete)
    : { athleteId: null, displayName: name ?? getItem(SAMPLE_NAMES, index) };
  return { ...identity, goalMs: goalMs ?? null };
}

export function buildSetup(options: RaceOptions = {}): RaceSetup {
  const {
    eventName = 'County Final',
    course = buildLaps(4),
    voiceOn = false,
    coachMode = false,
    runners = [{}],
  } = options;
  return { ...course, eventName, voiceOn, coachMode, runners: runners.map(buildEntry) };
}

export function buildTemplate(name: string, options: RaceOptions = {}): Template {
  const updatedAt = new Date(SAMPLE_EPOCH_MS).toISOString();
  return {
    ...buildSetup({ eventName: name, ...options }),
    id: options.id ?? 'template',
    name,
    archived: false,
    updatedAt,
  };
}

/** The race's id defaults to `race`. A runner's id is the race's id and their lane: `race-1`. */
export function buildReadyRace(options: RaceOptions = {}): Race {
  const { id = 'race', startEpochMs = SAMPLE_EPOCH_MS } = options;
  const race = createRace(buildSetup(options), startEpochMs, () => id);
  return {
    ...race,
    runners: race.runners.map((runner) => ({ ...runner, id: `${id}-${runner.lane}` })),
  };
}

/** Starts the race and records the taps of `options`. It is finished if they finish every runner. */
export function buildStartedRace(options: RaceOptions = {}): Race {
  let race = startRace(buildReadyRace(options), options.startEpochMs ?? SAMPLE_EPOCH_MS, 0);
  for (const [index, { tapsMs = [], finishMs }] of (options.runners ?? []).entries()) {
    const runnerId = getItem(race.runners, index).id;
    for (const elapsedMs of tapsMs) race = recordTap(race, runnerId, { kind: 'split', elapsedMs });
    if (finishMs !== undefined) {
      race = recordTap(race, runnerId, { kind: 'finish', elapsedMs: finishMs });
    }
  }
  return race;
}

/** As `buildStartedRace`, and stopped a second after the last tap if anyone is still running. */
export function buildEndedRace(options: RaceOptions = {}): Race {
  const race = buildStartedRace(options);
  return stopRace(race, getLatestEventMs(race) + 1000);
}
