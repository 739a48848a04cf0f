import type { Backup } from '@/domain/backup/backup';
import { MILE_M, type RaceMode } from '@/domain/course/course';
import type { Race, Template } from '@/domain/race/types';
import { HOUR_MS } from '@/domain/time/formatTime';

import {
  buildAthlete,
  buildData,
  buildEndedRace,
  buildEvent,
  buildTemplate,
  SAMPLE_NAMES,
} from './builders';
import { getNoise, simulateTaps } from './simulateTaps';

const DAY_MS = 24 * HOUR_MS;

const ATHLETES = [...SAMPLE_NAMES, 'Zoë O’Neil', 'Lucía Núñez', 'Hana Sato', 'Grace Whitfield'].map(
  (name, index) => buildAthlete(name, { team: 'Ridgeview', bibNumber: String(204 + index) }),
);

type Meet = [
  eventName: string,
  mode: RaceMode,
  distanceM: number,
  runnerCount: number,
  daysAgo: number,
];

const MEETS: Meet[] = [
  ['County Final 1600', 'outdoor', 1600, 3, 2],
  ['County Final 800', 'outdoor', 800, 5, 3],
  ['Valley Invitational', 'outdoor', 1600, 6, 9],
  ['Distance Night 3200', 'outdoor', 3200, 10, 16],
  ['Dual Meet', 'outdoor', 1600, 4, 23],
  ['Spring Relays', 'outdoor', 1600, 5, 37],
  ['Season Opener', 'outdoor', 1600, 8, 51],
  ['Winter Classic 3000', 'indoor', 3000, 4, 79],
  ['Winter Classic Mile', 'indoor', MILE_M, 8, 80],
  ['Ridge Park 5K', 'xc', 5000, 7, 150],
  ['Lakeside 5K', 'xc', 5000, 7, 171],
];

function buildMeet(
  [eventName, mode, distanceM, runnerCount, daysAgo]: Meet,
  meetIndex: number,
  nowEpochMs: number,
): Race {
  const course = buildEvent(mode, distanceM);
  const basePaceMs = 73_800 * (distanceM / 1600) ** 0.1 + Math.min(daysAgo, 60) * 80;
  const runners = ATHLETES.slice(0, runnerCount).map((athlete, index) => {
    const seed = meetIndex * 10 + index + 3;
    return {
      athlete,
      tapsMs: simulateTaps(course, basePaceMs + index * 1300 + getNoise(seed + 0.5) * 500, seed),
    };
  });
  return buildEndedRace({
    id: `meet-${meetIndex}`,
    eventName,
    course,
    runners,
    startEpochMs: nowEpochMs - daysAgo * DAY_MS,
  });
}

function buildMeetTemplate(
  name: string,
  mode: RaceMode,
  distanceM: number,
  runnerCount: number,
): Template {
  const runners = ATHLETES.slice(0, runnerCount).map((athlete) => ({ athlete }));
  return buildTemplate(name, {
    id: `template-${mode}`,
    course: buildEvent(mode, distanceM),
    runners,
  });
}

/** One invented team's season, ending two days before `nowEpochMs`. */
export function createSeason(nowEpochMs: number): Backup {
  return buildData({
    athletes: ATHLETES,
    races: MEETS.map((meet, index) => buildMeet(meet, index, nowEpochMs)),
    templates: [
      buildMeetTemplate('Varsity 1600', 'outdoor', 1600, 6),
      buildMeetTemplate('Ridge Park 5K', 'xc', 5000, 7),
      buildMeetTemplate('Indoor 3000', 'indoor', 3000, 4),
    ],
  });
}
