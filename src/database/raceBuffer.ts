import { hasEnded } from '@/domain/race/race';
import type { Race } from '@/domain/race/types';

import type { Database } from './database';
import { deleteRace, getRace, saveRace } from './raceRepository';

/** Holds the changes of Live Race until a write succeeds, so any success repairs earlier failures. */
export interface RaceBuffer {
  stageRace(race: Race): void;
  stageDeletion(raceId: string): void;
  /** Writes every staged change in one transaction. On rejection they stay staged. */
  writeStagedChanges(): Promise<void>;
  /** Returns the staged race when there is one, and otherwise the stored race. */
  readRace(raceId: string): Promise<Race | null>;
}

export function createRaceBuffer(database: Database): RaceBuffer {
  /** A null value is a staged deletion. */
  const stagedRaces = new Map<string, Race | null>();
  let lastWrittenRace: Race | null = null;

  async function writeStagedChanges(): Promise<void> {
    // A change stays staged until its write commits, so an empty buffer has no write to wait for.
    if (stagedRaces.size === 0) return;

    let changes: [string, Race | null][] = [];
    await database.runTransaction(async (connection) => {
      changes = [...stagedRaces];
      for (const [raceId, race] of changes) {
        if (race) await saveRace(connection, race, lastWrittenRace);
        else await deleteRace(connection, raceId);
      }
    });
    for (const [raceId, race] of changes) {
      if (stagedRaces.get(raceId) === race) stagedRaces.delete(raceId);
      // Other screens edit an ended race, so it is no baseline for a later write.
      lastWrittenRace = race && !hasEnded(race) ? race : null;
    }
  }

  return {
    stageRace: (race) => stagedRaces.set(race.id, race),
    stageDeletion: (raceId) => stagedRaces.set(raceId, null),
    writeStagedChanges,
    readRace: async (raceId) =>
      stagedRaces.get(raceId) ?? database.runQuery((connection) => getRace(connection, raceId)),
  };
}
