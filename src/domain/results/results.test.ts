import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';

import { buildEndedRace, buildEvent, buildLaps } from '@dev/sampleData/builders';
import { endedRaceArbitrary } from '@test/support/arbitraries';

import { sumValues } from '../collections';
import { createRaceFileName } from './fileName';
import { createPaceSeries } from './paceSeries';
import { createResultsCsv } from './resultsCsv';
import { formatPace, getAverageSplitMs, sortByResult } from './runnerResult';
import { condenseRace } from './splitGroups';
import { createTextSummary } from './textSummary';
import { createTimeTicks } from './timeAxis';
import { getLastElapsedMs } from '../race/race';
import type { Race } from '../race/types';

const EVEN_1500 = buildEndedRace({
  course: buildEvent('outdoor', 1500),
  runners: [{ tapsMs: [45_000, 105_000, 165_000, 225_000] }],
});

function readCsv(race: Race): Record<string, string>[] {
  return parse(createResultsCsv(race), { bom: true, columns: true });
}

it('orders results by final time, with DNF last', () => {
  const race = buildEndedRace({
    runners: [{ tapsMs: [10_000] }, { finishMs: 70_000 }, { finishMs: 60_000 }],
  });

  expect(sortByResult(race).map((runner) => runner.lane)).toEqual([3, 2, 1]);
});

it('averages unequal laps per full lap', () => {
  expect(getAverageSplitMs(EVEN_1500, EVEN_1500.runners[0])).toBe(60_000);
});

it('never shows 60 seconds in a pace', () => {
  const race = buildEndedRace({ course: buildLaps(1), runners: [{ finishMs: 89_420 }] });

  expect(formatPace(race, race.runners[0], 'mile')).toBe('6:00 /mi');
});

it('charts an even 1500 m as a level line', () => {
  expect(createPaceSeries(EVEN_1500, 'km')?.lines[0].timesMs).toEqual([
    60_000, 60_000, 60_000, 60_000,
  ]);
});

it('chooses round chart ticks around the times', () => {
  expect(createTimeTicks([70_930, 78_740])).toEqual([70_000, 75_000, 80_000]);
});

it('condenses any race into at most 10 groups that add up', () => {
  fc.assert(
    fc.property(endedRaceArbitrary, (race) => {
      for (const { runner, groups } of condenseRace(race)) {
        expect(groups.length).toBeLessThanOrEqual(10);
        expect(sumValues(groups.map((group) => group.timeMs))).toBe(getLastElapsedMs(runner));
      }
    }),
  );
});

it('writes the text summary', () => {
  const race = buildEndedRace({
    course: buildLaps(2),
    runners: [{}, { tapsMs: [66_000, 136_080] }],
  });

  expect(createTextSummary(race).split('\n')).toEqual([
    'County Final',
    'May 1, 2027 · Outdoor Track · 2 × 400 m',
    '',
    'Elena Ruiz: 2:16.08',
    'Splits: 1:06.00, 1:10.08',
    'Positive split',
    '',
    'Maya Okafor: DNF',
    '',
    'Hand timed with Bell Lap',
  ]);
});

describe('CSV', () => {
  it('has a byte order mark, CRLF, and one row for a runner without splits', () => {
    expect(createResultsCsv(buildEndedRace())).toBe(
      '\uFEFFrace,date,mode,runner,lap,split,elapsed,final,classification\r\nCounty Final,2027-05-01,outdoor,Maya Okafor,,,,DNF,\r\n',
    );
  });

  it.each(['Park, Wren', 'Noor "Jet" Haddad', 'Zoë Núñez', 'a;b'])('keeps the name %s', (name) => {
    expect(readCsv(buildEndedRace({ runners: [{ name }] }))[0].runner).toBe(name);
  });

  it.each(['=1+1', '+Maya', '-Maya', '@SUM(A1)'])('keeps %s from running as a formula', (name) => {
    const [row] = readCsv(buildEndedRace({ eventName: name, runners: [{ name }] }));

    expect(row).toMatchObject({ race: `'${name}`, runner: `'${name}` });
  });
});

describe('file name', () => {
  it.each([
    ['../4x400 / Final', '4x400-Final-2027-05-01.csv'],
    ['Zoë’s 5K?', 'Zoë-s-5K-2027-05-01.csv'],
    ['🏃 ***', 'Race-2027-05-01.csv'],
  ])('for the event %j is %s', (eventName, expected) => {
    expect(createRaceFileName(buildEndedRace({ eventName }), 'csv')).toBe(expected);
  });

  it('stays within 255 bytes', () => {
    expect(
      Buffer.byteLength(createRaceFileName(buildEndedRace({ eventName: '𠮷'.repeat(60) }), 'json')),
    ).toBeLessThanOrEqual(255);
  });
});
