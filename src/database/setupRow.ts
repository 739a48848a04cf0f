import type { RaceSetup } from '@/domain/race/types';

import { decodeJson, encodeJson, type Row } from './sql';

type SetupFields = Omit<RaceSetup, 'runners'>;

/** Returns the columns that the `races` and `templates` tables have in common. */
export function encodeSetup(setup: SetupFields): Row<SetupFields> {
  return {
    eventName: setup.eventName,
    mode: setup.mode,
    lapLengthM: setup.lapLengthM,
    totalLaps: setup.totalLaps,
    cumulativeDistancesM: encodeJson(setup.cumulativeDistancesM),
    voiceOn: Number(setup.voiceOn),
    coachMode: Number(setup.coachMode),
  };
}

export function decodeSetup(row: Row<SetupFields>): SetupFields {
  return {
    eventName: row.eventName,
    mode: row.mode,
    lapLengthM: row.lapLengthM,
    totalLaps: row.totalLaps,
    cumulativeDistancesM: decodeJson(row.cumulativeDistancesM),
    voiceOn: Boolean(row.voiceOn),
    coachMode: Boolean(row.coachMode),
  };
}
