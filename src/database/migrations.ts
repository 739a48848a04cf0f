import type { SqlConnection } from './sql';

/** `MIGRATIONS[n]` upgrades `user_version` n to n + 1. Never edit a released entry: append one. */
export const MIGRATIONS = [
  `
  CREATE TABLE athletes (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    team TEXT,
    bibNumber TEXT,
    createdAt TEXT NOT NULL,
    archived INTEGER NOT NULL
  );

  CREATE TABLE templates (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    eventName TEXT NOT NULL,
    mode TEXT NOT NULL CHECK (mode IN ('xc', 'indoor', 'outdoor')),
    lapLengthM REAL,
    totalLaps INTEGER,
    cumulativeDistancesM TEXT,
    voiceOn INTEGER NOT NULL,
    coachMode INTEGER NOT NULL,
    archived INTEGER NOT NULL,
    updatedAt TEXT NOT NULL
  );

  CREATE TABLE template_runners (
    templateId TEXT NOT NULL REFERENCES templates ON DELETE CASCADE,
    lane INTEGER NOT NULL,
    athleteId TEXT REFERENCES athletes ON DELETE CASCADE,
    displayName TEXT NOT NULL,
    goalMs INTEGER,
    PRIMARY KEY (templateId, lane)
  );

  CREATE TABLE races (
    id TEXT PRIMARY KEY NOT NULL,
    eventName TEXT NOT NULL,
    mode TEXT NOT NULL CHECK (mode IN ('xc', 'indoor', 'outdoor')),
    lapLengthM REAL,
    totalLaps INTEGER,
    cumulativeDistancesM TEXT,
    voiceOn INTEGER NOT NULL,
    coachMode INTEGER NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('ready', 'running', 'finished', 'stopped')),
    startEpochMs INTEGER,
    endEpochMs INTEGER,
    archived INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    searchKey TEXT NOT NULL
  );
  CREATE INDEX races_by_start ON races (archived, startEpochMs, id);
  CREATE INDEX races_active ON races (createdAt) WHERE endEpochMs IS NULL;

  CREATE TABLE race_runners (
    id TEXT PRIMARY KEY NOT NULL,
    raceId TEXT NOT NULL REFERENCES races ON DELETE CASCADE,
    athleteId TEXT REFERENCES athletes ON DELETE SET NULL,
    displayName TEXT NOT NULL,
    lane INTEGER NOT NULL CHECK (lane BETWEEN 1 AND 10),
    status TEXT NOT NULL CHECK (status IN ('waiting', 'running', 'finished', 'dnf')),
    finishMs INTEGER,
    classification TEXT CHECK (classification IN ('negative', 'even', 'positive')),
    goalMs INTEGER,
    dnfMs INTEGER,
    hasOfficialTime INTEGER NOT NULL,
    shiftMs INTEGER NOT NULL,
    recordedTaps TEXT,
    mode TEXT NOT NULL,
    recordDistanceM REAL,
    historyEpochMs INTEGER,
    UNIQUE (raceId, lane)
  );
  CREATE INDEX race_runners_by_athlete
    ON race_runners (athleteId, recordDistanceM, mode, finishMs, historyEpochMs, raceId);

  CREATE TABLE splits (
    raceRunnerId TEXT NOT NULL REFERENCES race_runners ON DELETE CASCADE,
    "index" INTEGER NOT NULL,
    id TEXT GENERATED ALWAYS AS (raceRunnerId || ':' || "index"),
    elapsedMs INTEGER NOT NULL,
    splitMs INTEGER NOT NULL,
    isFinal INTEGER NOT NULL,
    isEdited INTEGER NOT NULL,
    PRIMARY KEY (raceRunnerId, "index")
  ) WITHOUT ROWID;

  CREATE TABLE video_clips (
    id TEXT PRIMARY KEY NOT NULL,
    raceRunnerId TEXT NOT NULL REFERENCES race_runners ON DELETE CASCADE,
    filePath TEXT NOT NULL,
    exportedPath TEXT,
    clipStartOffsetMs INTEGER NOT NULL,
    durationMs INTEGER NOT NULL
  );
  CREATE INDEX video_clips_by_runner ON video_clips (raceRunnerId);

  CREATE TABLE pending_recordings (
    clipId TEXT PRIMARY KEY NOT NULL,
    raceId TEXT NOT NULL REFERENCES races ON DELETE CASCADE,
    runnerId TEXT NOT NULL,
    filePath TEXT NOT NULL,
    startEpochMs INTEGER NOT NULL
  );

  CREATE TABLE settings (
    key TEXT PRIMARY KEY NOT NULL,
    value TEXT NOT NULL
  );
  `,
  `
  CREATE INDEX races_by_mode ON races (archived, mode, startEpochMs, id);

  CREATE TABLE search_periods (
    periodEpochMs INTEGER PRIMARY KEY,
    names TEXT NOT NULL
  );

  -- Rounds down to a multiple of 30 days, also before 1970. Repeated names are harmless.
  INSERT INTO search_periods
    SELECT startEpochMs - (startEpochMs % 2592000000 + 2592000000) % 2592000000,
      group_concat(searchKey, char(10))
    FROM races WHERE endEpochMs IS NOT NULL GROUP BY 1;
  `,
];

export class NewerDatabaseError extends Error {
  override name = 'NewerDatabaseError';
}

/** Applies each pending entry of `migrations` in its own transaction. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: string[] = MIGRATIONS,
): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(
      `user_version must be at most ${migrations.length}, received ${storedVersion}`,
    );
  }

  for (const [index, sql] of migrations.slice(storedVersion).entries()) {
    await connection.withTransactionAsync(async () => {
      await connection.execAsync(sql);
      await connection.execAsync(`PRAGMA user_version = ${storedVersion + index + 1}`);
    });
  }
}
