import { buildReadyRace, buildStartedRace, SAMPLE_EPOCH_MS } from '@dev/sampleData/builders';

import { declareFalseStart, markDnf, resumeRace, startRace, stopRace } from './lifecycle';
import type { Race } from './types';

function getStatuses(race: Race) {
  return race.runners.map((runner) => runner.status);
}

it('ignores START in a running race', () => {
  const race = buildStartedRace();

  expect(startRace(race, SAMPLE_EPOCH_MS + 45_000, 0)).toBe(race);
});

it('finishes when every runner is finished or DNF', () => {
  const race = markDnf(buildStartedRace({ runners: [{ finishMs: 60_000 }, {}] }), 'race-2', 70_000);

  expect(race).toMatchObject({ state: 'finished', endEpochMs: SAMPLE_EPOCH_MS + 70_000 });
});

it('marks only running runners DNF on Stop', () => {
  const race = stopRace(buildStartedRace({ runners: [{ finishMs: 60_000 }, {}] }), 70_000);

  expect([race.state, ...getStatuses(race)]).toEqual(['stopped', 'finished', 'dnf']);
});

it('resumes a finished race by undoing the latest finish', () => {
  const race = buildStartedRace({ runners: [{ finishMs: 70_000 }, { finishMs: 60_000 }] });

  expect(getStatuses(resumeRace(race))).toEqual(['running', 'finished']);
});

it('resumes a stopped race without reviving an earlier DNF', () => {
  const race = markDnf(buildStartedRace({ runners: [{}, {}, {}] }), 'race-1', 30_000);

  expect(resumeRace(stopRace(race, 70_000))).toEqual(race);
});

it('returns to Ready on a false start', () => {
  expect(declareFalseStart(buildStartedRace())).toEqual(buildReadyRace());
});

it('refuses a false start after the first split', () => {
  const race = buildStartedRace({ runners: [{}, { tapsMs: [60_000] }] });

  expect(declareFalseStart(race)).toBe(race);
});
