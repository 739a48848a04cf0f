import * as fc from 'fast-check';

import { assertBackupSize, parseBackup, serializeBackup } from '@/domain/backup/backup';
import { buildAthlete, buildData, buildEndedRace, SAMPLE_EPOCH_MS } from '@dev/sampleData/builders';
import { createSeason } from '@dev/sampleData/season';
import {
  applyCorrection,
  correctionsArbitrary,
  endedRaceArbitrary,
} from '@test/support/arbitraries';
import { createTestDatabase } from '@test/support/testDatabase';

import { mergeBackup, readBackup } from './backupRepository';
import type { Database } from './database';

const SEASON = createSeason(SAMPLE_EPOCH_MS);
const SEASON_TEXT = serializeBackup(SEASON);

function importText(database: Database, text: string) {
  return database.runTransaction((connection) =>
    mergeBackup(connection, parseBackup(Buffer.from(text))),
  );
}

const dataArbitrary = fc
  .uniqueArray(fc.tuple(endedRaceArbitrary, correctionsArbitrary, fc.boolean()), {
    selector: ([race]) => race.id,
    maxLength: 4,
  })
  .map((entries) =>
    entries.map(([race, corrections, archived]) => ({
      ...corrections.reduce(applyCorrection, race),
      archived,
    })),
  )
  .map((races) => ({
    ...SEASON,
    races: [SEASON.races[0], ...races],
    settings: { paceUnit: 'km' as const },
  }));

it('gives an empty database equal data', async () => {
  await fc.assert(
    fc.asyncProperty(dataArbitrary, async (data) => {
      const expected = await readBackup((await createTestDatabase(data)).database);
      const { database } = await createTestDatabase();
      await importText(database, serializeBackup(expected));
      expect(await readBackup(database)).toEqual(expected);
    }),
    { numRuns: 40 },
  );
});

it('changes nothing on a second import', async () => {
  await fc.assert(
    fc.asyncProperty(dataArbitrary, async (data) => {
      const { database } = await createTestDatabase();
      await importText(database, serializeBackup(data));
      const expected = await readBackup(database);
      await importText(database, serializeBackup(data));
      expect(await readBackup(database)).toEqual(expected);
    }),
    { numRuns: 20 },
  );
});

it('overwrites no stored item or setting', async () => {
  const stored = buildData({
    athletes: [buildAthlete('Maya', { team: 'New team' })],
    settings: { paceUnit: 'km' },
  });
  const { database } = await createTestDatabase(stored);

  await importText(
    database,
    serializeBackup(
      buildData({ athletes: [buildAthlete('Maya')], settings: { paceUnit: 'mile' } }),
    ),
  );

  expect(await readBackup(database)).toEqual(stored);
});

it('imports nothing when a new race reuses a stored runner id', async () => {
  const stored = buildData({ races: [buildEndedRace()] });
  const { database } = await createTestDatabase(stored);
  const text = serializeBackup({ ...SEASON, races: [{ ...buildEndedRace(), id: 'other' }] });

  await expect(importText(database, text)).rejects.toThrow();

  expect(await readBackup(database)).toEqual(stored);
});

it('reads a backup that an editor saved with a byte order mark', () => {
  expect(parseBackup(Buffer.from(`\uFEFF${SEASON_TEXT}`))).toEqual(SEASON);
});

it.each([
  ['a roster file', 'name,team', 'not a Bell Lap backup'],
  ['other JSON', '{"version":1}', 'not a Bell Lap backup'],
  ['a newer version', '{"format":"bell-lap-backup","version":2}', 'newer version'],
  ['a truncated file', SEASON_TEXT.slice(0, 900), 'damaged'],
  [
    'splits out of order',
    SEASON_TEXT.replace(/"elapsedMs":\d+/, '"elapsedMs":99999990'),
    'damaged',
  ],
  ['a path in a race id', SEASON_TEXT.replace('"id":"meet-0"', '"id":"../SQLite"'), 'damaged'],
  ['a repeated race id', SEASON_TEXT.replace('"id":"meet-0"', '"id":"meet-1"'), 'damaged'],
  [
    'an unknown athlete',
    SEASON_TEXT.replace('"athleteId":"athlete-', '"athleteId":"missing-'),
    'damaged',
  ],
])('refuses %s', (_title, text, expected) => {
  expect(() => parseBackup(Buffer.from(text))).toThrow(expected);
});

it('refuses a file over 100 MB', () => {
  expect(() => assertBackupSize(101 * 1024 * 1024)).toThrow('over 100 MB');
});
