import { screen } from '@testing-library/react-native';

import { buildAthlete, buildEndedRace, buildLaps, SAMPLE_EPOCH_MS } from '@dev/sampleData/builders';
import { launchApp } from '@test/support/app';
import { getButton, pressButtons, selectOption } from '@test/support/user';

const athlete = buildAthlete('Maya Okafor');
const races = [
  buildEndedRace({
    id: 'opener',
    eventName: 'Opener',
    course: buildLaps(1),
    runners: [{ athlete, finishMs: 64_000 }],
    startEpochMs: SAMPLE_EPOCH_MS - 9e8,
  }),
  buildEndedRace({
    id: 'final',
    eventName: 'Final',
    course: buildLaps(1),
    runners: [{ athlete, finishMs: 61_500 }],
  }),
  buildEndedRace({
    id: 'half',
    course: buildLaps(2),
    runners: [{ athlete, tapsMs: [66_000, 136_080] }],
  }),
];

function launchAthlete() {
  return launchApp(`/athlete/${athlete.id}`, { athletes: [athlete], races });
}

it('charts the progression of the most raced event', async () => {
  await launchAthlete();

  expect(screen.getByLabelText('400 m progression: 1:04.00, 1:01.50')).toBeOnTheScreen();
  expect(screen.getByText('2.5 s faster')).toBeOnTheScreen();
});

it('selects another event by its record', async () => {
  await launchAthlete();

  await selectOption('Outdoor 800 m, 2:16.08');

  expect(screen.getByText('800 m progression')).toBeOnTheScreen();
});

it('opens a race whose result is marked as a record', async () => {
  await launchAthlete();

  await pressButtons('Final');

  expect(getButton('Maya Okafor, 1:01.50, personal record')).toBeOnTheScreen();
});

it('follows a correction', async () => {
  await launchAthlete();

  await pressButtons('Final', /^Maya Okafor/, 'Mark DNF', 'Back');

  expect(screen.getByRole('radio', { name: 'Outdoor 400 m, 1:04.00' })).toBeOnTheScreen();
});

it('has an empty state', async () => {
  await launchApp(`/athlete/${athlete.id}`, { athletes: [athlete] });

  expect(screen.getByText('No races yet')).toBeOnTheScreen();
});
