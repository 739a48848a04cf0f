import * as z from 'zod/mini';

import { getDifferences } from '../collections';
import {
  getSplitLimit,
  MAX_LAP_LENGTH_M,
  MAX_LAPS,
  MIN_LAP_LENGTH_M,
  RACE_MODES,
  type Course,
} from '../course/course';
import { validateName } from '../names';
import { MAX_RUNNERS } from '../race/types';

export const BACKUP_FORMAT = 'bell-lap-backup';
export const BACKUP_VERSION = 1;

function isAscending(values: number[]): boolean {
  return getDifferences(values).every((difference) => difference > 0);
}

function hasUniqueIds(items: { id: string }[]): boolean {
  return new Set(items.map((item) => item.id)).size === items.length;
}

function hasDistancePerLap({ cumulativeDistancesM, totalLaps }: Course): boolean {
  return cumulativeDistancesM === null || cumulativeDistancesM.length === totalLaps;
}

/** A race id names its video directory, so an id may hold no path characters. */
const id = z.string().check(z.regex(/^[\w-]{1,64}$/));
const name = z.string().check(z.refine((text) => validateName(text) === null));
const timeMs = z.int().check(z.positive());
const epochMs = z.int().check(z.refine((value) => !Number.isNaN(new Date(value).getTime())));
const endedStatus = z.enum(['finished', 'dnf']);

const setupFields = {
  mode: z.enum(RACE_MODES),
  lapLengthM: z.nullable(z.number().check(z.gte(MIN_LAP_LENGTH_M), z.lte(MAX_LAP_LENGTH_M))),
  totalLaps: z.nullable(z.int().check(z.gte(1), z.lte(MAX_LAPS))),
  cumulativeDistancesM: z.nullable(z.array(z.number()).check(z.refine(isAscending))),
  voiceOn: z.boolean(),
  coachMode: z.boolean(),
};

const runnerEntryFields = {
  athleteId: z.nullable(id),
  displayName: name,
  goalMs: z.nullable(timeMs),
};

const runnerSchema = z
  .object({
    id,
    ...runnerEntryFields,
    status: endedStatus,
    splits: z.array(z.object({ elapsedMs: timeMs, isEdited: z.boolean() })),
    dnfMs: z.nullable(z.int()),
    hasOfficialTime: z.boolean(),
    shiftMs: z.int(),
    recordedTaps: z.nullable(
      z.object({
        status: endedStatus,
        elapsedTimesMs: z.array(timeMs).check(z.refine(isAscending)),
      }),
    ),
  })
  .check(
    z.refine(({ splits }) => isAscending(splits.map((split) => split.elapsedMs))),
    z.refine(({ status, splits }) => status === 'dnf' || splits.length > 0),
  );

type BackupRunner = z.infer<typeof runnerSchema>;

function fitsSplitLimit(course: Course, { splits, recordedTaps }: BackupRunner): boolean {
  return Math.max(splits.length, recordedTaps?.elapsedTimesMs.length ?? 0) <= getSplitLimit(course);
}

const raceSchema = z
  .object({
    id,
    eventName: name,
    ...setupFields,
    state: z.enum(['finished', 'stopped']),
    startEpochMs: epochMs,
    endEpochMs: epochMs,
    archived: z.boolean(),
    createdAt: z.iso.datetime(),
    runners: z.array(runnerSchema).check(z.minLength(1), z.maxLength(MAX_RUNNERS)),
  })
  .check(
    z.refine(hasDistancePerLap),
    z.refine((race) => race.runners.every((runner) => fitsSplitLimit(race, runner))),
  );

const templateSchema = z
  .object({
    id,
    name,
    eventName: z.union([z.literal(''), name]),
    ...setupFields,
    archived: z.boolean(),
    updatedAt: z.iso.datetime(),
    runners: z.array(z.object(runnerEntryFields)).check(z.maxLength(MAX_RUNNERS)),
  })
  .check(z.refine(hasDistancePerLap));

const athleteSchema = z.object({
  id,
  name,
  team: z.nullable(z.string()),
  bibNumber: z.nullable(z.string()),
  createdAt: z.iso.datetime(),
  archived: z.boolean(),
});

const settingsSchema = z.partial(
  z.object({
    coachMode: z.boolean(),
    voiceOn: z.boolean(),
    speechRate: z.number().check(z.gte(0.5), z.lte(2)),
    paceUnit: z.enum(['km', 'mile']),
    themeName: z.enum(['dark', 'daylight']),
  }),
);

export const envelopeSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int() });

export const backupSchema = z
  .object({
    version: z.literal(BACKUP_VERSION),
    athletes: z.array(athleteSchema).check(z.refine(hasUniqueIds)),
    templates: z.array(templateSchema).check(z.refine(hasUniqueIds)),
    races: z.array(raceSchema).check(
      z.refine(hasUniqueIds),
      z.refine((races) => hasUniqueIds(races.flatMap((race) => race.runners))),
    ),
    settings: settingsSchema,
  })
  .check(
    z.refine(({ athletes, templates, races }) => {
      const athleteIds = new Set(athletes.map((athlete) => athlete.id));
      return [...templates, ...races].every(({ runners }) =>
        runners.every(({ athleteId }) => athleteId === null || athleteIds.has(athleteId)),
      );
    }),
  );

export type BackupRace = z.infer<typeof raceSchema>;
