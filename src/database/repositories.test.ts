import { setOfficialTime } from '@/domain/race/corrections';
import { stopRace } from '@/domain/race/lifecycle';
import type { Race } from '@/domain/race/types';
import {
  buildAthlete,
  buildEndedRace,
  buildEvent,
  buildStartedRace,
  buildTemplate,
  SAMPLE_EPOCH_MS,
  type RaceOptions,
} from '@dev/sampleData/builders';
import { createConnection, createTestDatabase, openSqlite } from '@test/support/testDatabase';

import { deleteItem, setArchived } from './archiveRepository';
import { ALL_RACES, listRaceIds } from './historyRepository';
import { migrateDatabase, MIGRATIONS } from './migrations';
import { getRace, saveRace, updateRace } from './raceRepository';
import { encodeRace } from './raceRows';
import { listPersonalRecords, listRecordRunnerIds } from './recordRepository';
import { PERIOD_MS } from './searchPeriods';
import { insertRows, type SqlConnection } from './sql';
import { listTemplates } from './templateRepository';

const athlete = buildAthlete('Maya Okafor');

describe('deletion', () => {
  it('removes the splits of a deleted race', async () => {
    const { connection } = await createTestDatabase({
      races: [buildEndedRace({ runners: [{ tapsMs: [60_000] }] })],
    });

    await deleteItem(connection, 'race', 'race');

    expect(await connection.getAllAsync('SELECT * FROM splits', [])).toEqual([]);
  });

  it('keeps a deleted athlete’s results under their name', async () => {
    const { connection } = await createTestDatabase({
      athletes: [athlete],
      races: [buildEndedRace({ runners: [{ athlete }] })],
    });

    await deleteItem(connection, 'athlete', athlete.id);

    expect((await getRace(connection, 'race'))?.runners).toMatchObject([
      { athleteId: null, displayName: 'Maya Okafor' },
    ]);
  });

  it('removes a deleted athlete from templates', async () => {
    const templates = [buildTemplate('Varsity', { runners: [{ athlete }, { name: 'Guest' }] })];
    const { connection } = await createTestDatabase({ athletes: [athlete], templates });

    await deleteItem(connection, 'athlete', athlete.id);

    expect(await listTemplates(connection)).toMatchObject([
      { runners: [{ displayName: 'Guest' }] },
    ]);
  });

  it('still saves a running race whose athlete was deleted', async () => {
    const { connection } = await createTestDatabase();

    await saveRace(
      connection,
      buildStartedRace({ runners: [{ athlete, tapsMs: [60_000] }] }),
      null,
    );

    expect((await getRace(connection, 'race'))?.runners[0].splits).toHaveLength(1);
  });
});

describe('history search', () => {
  const races = [
    buildEndedRace({ id: 'percent', eventName: '100% effort' }),
    buildEndedRace({ id: 'underscore', eventName: 'heat_2' }),
    buildEndedRace({ id: 'quote', eventName: 'The "Big" Mile' }),
    buildEndedRace({ id: 'accent', runners: [{ name: 'Zoë O’Neil' }] }),
  ];

  it.each([
    ['%', ['percent']],
    ['_', ['underscore']],
    ['"', ['quote']],
    ["ZOE o'neil", ['accent']],
    ["' OR 1=1 --", []],
  ])('reads %j as plain text', async (searchText, expected) => {
    const { connection } = await createTestDatabase({ races });

    expect(await listRaceIds(connection, { ...ALL_RACES, searchText })).toEqual(expected);
  });
});

describe('search periods', () => {
  /** Races on both sides of period boundaries, newest first. Ivy runs in every second one. */
  const races = [3 * PERIOD_MS, PERIOD_MS, PERIOD_MS - 1, 0, -1].map((startEpochMs, index) =>
    buildEndedRace({
      id: `race${index}`,
      startEpochMs,
      runners: [{ name: index % 2 === 0 ? 'Ivy' : 'Wren' }],
    }),
  );

  function searchRaces(connection: SqlConnection, searchText: string) {
    return listRaceIds(connection, { ...ALL_RACES, searchText });
  }

  it('give the matches of every period, newest first', async () => {
    const { connection } = await createTestDatabase({ races });

    expect(await searchRaces(connection, 'ivy')).toEqual(['race0', 'race2', 'race4']);
  });

  it('are filled by the migration from version 1', async () => {
    const connection = createConnection(await openSqlite());
    await migrateDatabase(connection, MIGRATIONS.slice(0, 1));
    await insertRows(connection, 'races', races.map(encodeRace));

    await migrateDatabase(connection);

    expect(await searchRaces(connection, 'ivy')).toEqual(['race0', 'race2', 'race4']);
  });

  it('include a race when it ends', async () => {
    const running = buildStartedRace();
    const { connection } = await createTestDatabase();
    await saveRace(connection, running, null);

    await saveRace(connection, stopRace(running, 70_000), running);

    expect(await searchRaces(connection, 'maya')).toEqual(['race']);
  });

  it('follow a renamed event', async () => {
    const { connection } = await createTestDatabase({ races });

    await updateRace(connection, 'race1', (race) => ({ ...race, eventName: 'State' }));

    expect(await searchRaces(connection, 'state')).toEqual(['race1']);
  });

  it('keep no name of a deleted race', async () => {
    const { connection } = await createTestDatabase({ races: [buildEndedRace()] });

    await deleteItem(connection, 'race', 'race');

    expect(await connection.getAllAsync('SELECT names FROM search_periods', [])).toEqual([
      { names: '' },
    ]);
  });
});

describe('personal records', () => {
  /** A 1600 m on day `day`, with four equal laps. */
  function buildResult(day: number, lapMs: number, options: RaceOptions = {}) {
    const runners = [{ athlete, tapsMs: [1, 2, 3, 4].map((lap) => lap * lapMs) }];
    return buildEndedRace({
      id: `day${day}`,
      startEpochMs: SAMPLE_EPOCH_MS + day * 86_400_000,
      runners,
      ...options,
    });
  }

  async function listRecordTimesMs(races: Race[]) {
    const { connection } = await createTestDatabase({ athletes: [athlete], races });
    return (await listPersonalRecords(connection, athlete.id)).map((record) => record.finishMs);
  }

  const finishOnly = buildResult(2, 0, { runners: [{ athlete, finishMs: 200_000 }] });

  it.each([
    ['an archived race', { ...buildResult(2, 60_000), archived: true }],
    ['a DNF', buildResult(2, 0, { runners: [{ athlete, tapsMs: [60_000] }] })],
    ['a finish with missing splits', finishOnly],
  ])('ignores %s', async (_title, race) => {
    expect(await listRecordTimesMs([buildResult(1, 75_000), race])).toEqual([300_000]);
  });

  it('counts a finish with missing splits once it has an official time', async () => {
    expect(
      await listRecordTimesMs([
        buildResult(1, 75_000),
        setOfficialTime(finishOnly, 'day2-1', 290_000),
      ]),
    ).toEqual([290_000]);
  });

  it('drops a record when its race is archived', async () => {
    const { connection } = await createTestDatabase({
      athletes: [athlete],
      races: [buildResult(1, 75_000)],
    });

    await setArchived(connection, 'race', 'day1', true);

    expect(await listPersonalRecords(connection, athlete.id)).toEqual([]);
  });

  it('counts an early finisher once the race has ended', async () => {
    const running = buildStartedRace({
      course: buildEvent('outdoor', 400),
      runners: [{ athlete, finishMs: 60_000 }, {}],
    });
    const { connection } = await createTestDatabase({ athletes: [athlete], races: [running] });

    await saveRace(connection, stopRace(running, 70_000), running);

    expect(await listPersonalRecords(connection, athlete.id)).toMatchObject([{ finishMs: 60_000 }]);
  });

  it('keeps modes apart', async () => {
    const indoor = buildResult(2, 80_000, {
      course: { ...buildEvent('outdoor', 1600), mode: 'indoor' },
    });

    expect(await listRecordTimesMs([buildResult(1, 75_000), indoor])).toEqual([320_000, 300_000]);
  });

  it.each([
    ['a first result', 'day1', []],
    ['a time that beat the earlier best, although beaten since', 'day2', ['day2-1']],
    ['a tie', 'day3', []],
  ])('decides the mark for %s', async (_title, raceId, expected) => {
    const races = [
      buildResult(1, 75_000),
      buildResult(2, 74_000),
      buildResult(3, 74_000),
      buildResult(4, 70_000),
    ];
    const { connection } = await createTestDatabase({ athletes: [athlete], races });

    expect(await listRecordRunnerIds(connection, raceId)).toEqual(expected);
  });
});
