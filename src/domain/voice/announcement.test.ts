import { buildLaps, buildStartedRace, type RunnerOptions } from '@dev/sampleData/builders';

import { createAnnouncement } from './announcement';
import { spellTime } from './spellTime';

function announceFirstRunner(...runners: RunnerOptions[]) {
  const race = buildStartedRace({ course: buildLaps(2), runners });
  return createAnnouncement(race, race.runners[0]);
}

it.each([
  [60_000, 'sixty point zero'],
  [99_940, 'ninety-nine point nine'],
  [99_960, 'one minute forty point zero'],
  [179_960, 'three minutes zero point zero'],
])('spells %i ms as "%s"', (timeMs, expected) => {
  expect(spellTime(timeMs)).toBe(expected);
});

it('adds the final time to a finish', () => {
  expect(announceFirstRunner({ tapsMs: [66_000, 136_100] })).toBe(
    'Maya, seventy point one, final time two minutes sixteen point one',
  );
});

it('uses the full name when runners share a first name', () => {
  expect(announceFirstRunner({ tapsMs: [72_400] }, { name: 'maya Chen' })).toBe(
    'Maya Okafor, seventy-two point four',
  );
});

it('adds the goal difference with two runners', () => {
  expect(announceFirstRunner({ tapsMs: [68_500], goalMs: 140_000 }, {})).toMatch(
    /, one point five ahead$/,
  );
});

it('omits the goal difference with three runners', () => {
  expect(announceFirstRunner({ tapsMs: [68_500], goalMs: 140_000 }, {}, {})).toBe(
    'Maya, sixty-eight point five',
  );
});
