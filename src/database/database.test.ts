import { buildAthlete } from '@dev/sampleData/builders';
import { createConnection, createTestDatabase, openSqlite } from '@test/support/testDatabase';

import { listAthletes, saveAthletes } from './athleteRepository';
import { openDatabase } from './database';
import { migrateDatabase, MIGRATIONS, NewerDatabaseError } from './migrations';

const MAYA = buildAthlete('Maya');

it('rolls back a failed write without disturbing an overlapping one', async () => {
  const { database } = await createTestDatabase();

  await Promise.allSettled([
    database.runTransaction(async (connection) => {
      await saveAthletes(connection, [buildAthlete('Elena')]);
      throw new Error('task failed');
    }),
    database.runTransaction((connection) => saveAthletes(connection, [MAYA])),
  ]);

  expect(await database.runQuery(listAthletes)).toEqual([MAYA]);
});

it('stores SQL syntax in a name as text', async () => {
  const athlete = buildAthlete(`Robert'); DROP TABLE athletes; --`);
  const { database } = await createTestDatabase({ athletes: [athlete] });

  expect(await database.runQuery(listAthletes)).toEqual([athlete]);
});

it('keeps the data through a later migration', async () => {
  const { connection } = await createTestDatabase({ athletes: [MAYA] });

  await migrateDatabase(connection, [
    ...MIGRATIONS,
    'ALTER TABLE athletes ADD COLUMN grade INTEGER',
  ]);

  expect(await listAthletes(connection)).toEqual([{ ...MAYA, grade: null }]);
});

it('rolls back a migration that fails halfway', async () => {
  const { connection } = await createTestDatabase({ athletes: [MAYA] });

  await expect(
    migrateDatabase(connection, [...MIGRATIONS, 'DELETE FROM athletes; INVALID']),
  ).rejects.toThrow();

  expect(await listAthletes(connection)).toEqual([MAYA]);
});

it('refuses a newer database and leaves its bytes unchanged', async () => {
  const { sqlite, connection } = await createTestDatabase({ athletes: [MAYA] });
  sqlite.exec('PRAGMA user_version = 99');
  const bytes = sqlite.export();

  await expect(openDatabase(connection)).rejects.toThrow(NewerDatabaseError);

  expect(Buffer.compare(sqlite.export(), bytes)).toBe(0);
});

it('refuses a corrupt database without writing to it', async () => {
  const sqlite = await openSqlite(Buffer.alloc(4096, 'corrupt'));
  const execSpy = jest.spyOn(sqlite, 'exec');

  await expect(openDatabase(createConnection(sqlite))).rejects.toThrow('not a database');

  expect(execSpy).not.toHaveBeenCalled();
});
