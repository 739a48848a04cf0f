import { ensureString } from 'ensure-string';

import { InputError } from '../InputError';
import { rebuildSplits } from '../race/splits';
import type { Race, Runner, Template } from '../race/types';
import type { Athlete } from '../roster/athlete';
import type { Settings } from '../settings';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupSchema,
  envelopeSchema,
  type BackupRace,
} from './backupSchema';

export interface Backup {
  athletes: Athlete[];
  templates: Template[];
  /** Ended races only. */
  races: Race[];
  /** The settings that the user has changed. */
  settings: Partial<Settings>;
}

const MAX_BACKUP_BYTES = 100 * 1024 * 1024;
const FOREIGN_MESSAGE = 'This is not a Bell Lap backup. Choose a file made with Export backup.';
const DAMAGED_MESSAGE =
  'This backup is damaged or incomplete. Export it again from the phone that made it.';

/** Omits the clips, and every value that `restoreRace` derives. */
function serializeRunner(runner: Runner): object {
  return {
    id: runner.id,
    athleteId: runner.athleteId,
    displayName: runner.displayName,
    goalMs: runner.goalMs,
    status: runner.status,
    splits: runner.splits.map(({ elapsedMs, isEdited }) => ({ elapsedMs, isEdited })),
    dnfMs: runner.dnfMs,
    hasOfficialTime: runner.hasOfficialTime,
    shiftMs: runner.shiftMs,
    recordedTaps: runner.recordedTaps,
  };
}

export function serializeBackup(backup: Backup): string {
  const races = backup.races.map((race) => ({
    ...race,
    runners: race.runners.map(serializeRunner),
  }));
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...backup, races });
}

function restoreRace(race: BackupRace): Race {
  const runners = race.runners.map((stored, index) => {
    const runner = {
      ...stored,
      lane: index + 1,
      splits: [],
      finishMs: null,
      classification: null,
      clips: [],
    };
    return rebuildSplits(race, runner, stored.splits, stored.status);
  });
  return { ...race, runners };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new InputError(text.includes(BACKUP_FORMAT) ? DAMAGED_MESSAGE : FOREIGN_MESSAGE);
  }
}

export function assertBackupSize(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_BYTES) {
    throw new InputError(
      'This file is over 100 MB, which is too large for a backup. Choose another file.',
    );
  }
}

/** Returns the validated content of a backup file, or throws an InputError that refuses it. */
export function parseBackup(bytes: Uint8Array): Backup {
  assertBackupSize(bytes.length);
  const json = parseJson(ensureString(bytes));

  const envelope = envelopeSchema.safeParse(json);
  if (!envelope.success) throw new InputError(FOREIGN_MESSAGE);
  if (envelope.data.version > BACKUP_VERSION) {
    throw new InputError(
      'This backup comes from a newer version of Bell Lap. Update the app, then try again.',
    );
  }

  const content = backupSchema.safeParse(json);
  if (!content.success) throw new InputError(DAMAGED_MESSAGE);
  const { athletes, templates, races, settings } = content.data;
  return { athletes, templates, races: races.map(restoreRace), settings };
}
