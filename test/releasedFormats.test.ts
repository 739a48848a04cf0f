import { readdirSync, readFileSync } from 'node:fs';

import { mergeBackup, readBackup } from '@/database/backupRepository';
import { openDatabase } from '@/database/database';
import { ALL_RACES, listRaceIds } from '@/database/historyRepository';
import { parseBackup } from '@/domain/backup/backup';

import { createConnection, createTestDatabase, openSqlite } from './support/testDatabase';

const DIRECTORY = 'test/fixtures/released';

// Each directory holds files as that release wrote them. Never regenerate one: add a directory.
describe.each(readdirSync(DIRECTORY))('files of release %s', (release) => {
  const readFixture = (fileName: string) => readFileSync(`${DIRECTORY}/${release}/${fileName}`);

  it('opens the whole database', async () => {
    const database = await openDatabase(
      createConnection(await openSqlite(readFixture('database.sqlite'))),
    );

    expect(await readBackup(database)).toMatchObject(
      JSON.parse(String(readFixture('expected.json'))),
    );
  });

  it('finds a stored race by a runner’s name', async () => {
    const connection = createConnection(await openSqlite(readFixture('database.sqlite')));
    await openDatabase(connection);

    expect(await listRaceIds(connection, { ...ALL_RACES, searchText: 'Zoë' })).toEqual([
      'corrected',
    ]);
  });

  it('imports the whole backup', async () => {
    const { database } = await createTestDatabase();
    const expected = JSON.parse(String(readFixture('expected.json')), (key, value) =>
      key === 'clips' ? [] : value,
    );

    await database.runTransaction((connection) =>
      mergeBackup(connection, parseBackup(readFixture('backup.json'))),
    );

    expect(await readBackup(database)).toMatchObject(expected);
  });
});
