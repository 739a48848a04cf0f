import { screen } from '@testing-library/react-native';

import { getActiveRace } from '@/database/raceRepository';
import { buildAthlete, buildEndedRace } from '@dev/sampleData/builders';
import { launchApp } from '@test/support/app';
import type { FakeDevice } from '@test/support/fakeDevice';
import { launchRunningRace } from '@test/support/liveRace';
import {
  addTypedRunners,
  fillField,
  getButton,
  openTab,
  pressButtons,
  selectOption,
  toggleCheckbox,
} from '@test/support/user';

const athlete = buildAthlete('Maya Okafor');

async function startWithRunner(device: FakeDevice, name = 'Ivy') {
  await fillField('Runner name', name);
  await pressButtons('Start');
  return device.database.runQuery(getActiveRace);
}

it('starts an outdoor 1600 m from a name alone', async () => {
  const device = await launchApp('/setup');

  expect(await startWithRunner(device)).toMatchObject({
    state: 'ready',
    eventName: '1600 m',
    mode: 'outdoor',
    totalLaps: 4,
  });
});

it('recalculates the preset for a new lap length', async () => {
  await launchApp('/setup');

  await fillField('Lap length', '300');

  expect(screen.getByText('1600 m: first split at 100 m, then 5 × 300 m')).toBeOnTheScreen();
});

it('clears the preset for a new lap count', async () => {
  const device = await launchApp('/setup');
  await selectOption('1500 m');

  await pressButtons('More laps');

  expect(await startWithRunner(device)).toMatchObject({
    eventName: '2000 m',
    cumulativeDistancesM: [400, 800, 1200, 1600, 2000],
  });
});

it('switches a cross country checkpoint off', async () => {
  const device = await launchApp('/setup');
  await selectOption('Cross Country');

  await toggleCheckbox('1 mi');

  expect(await startWithRunner(device)).toMatchObject({
    eventName: '5K',
    cumulativeDistancesM: [3218.688, 5000],
  });
});

it('leaves the cross country checkpoint count open', async () => {
  const device = await launchApp('/setup');
  await selectOption('Cross Country');

  await selectOption('Open');

  expect(await startWithRunner(device)).toMatchObject({
    totalLaps: null,
    cumulativeDistancesM: null,
  });
});

it.each([
  ['Lap length', '20', 'Use 50 to 10,000 m.'],
  ['Total laps', '101', 'Use 1 to 100 laps.'],
  ['Event name', 'x'.repeat(61), 'The name is over 60 characters.'],
])('does not start with an invalid %s', async (label, text, expected) => {
  const device = await launchApp('/setup');

  await fillField(label, text);

  expect(await startWithRunner(device)).toBeNull();
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('does not start without a runner', async () => {
  await launchApp('/setup');

  await pressButtons('Start');

  expect(screen.getByText('Add at least one runner.')).toBeOnTheScreen();
});

describe('while another race runs', () => {
  async function openSetupDuringRace() {
    const device = await launchRunningRace();
    await pressButtons('Back');
    await openTab('History');
    await pressButtons('New race');
    return device;
  }

  it('does not start', async () => {
    const device = await openSetupDuringRace();

    expect(await startWithRunner(device)).toMatchObject({ id: 'race' });
    expect(screen.getByText('Another race is still running.')).toBeOnTheScreen();
  });

  it('asks before going to that race discards the setup', async () => {
    await startWithRunner(await openSetupDuringRace());

    await pressButtons('Go to race');

    expect(screen.getByText('Discard this setup?')).toBeOnTheScreen();
  });
});

it('refuses the same name twice', async () => {
  await launchApp('/setup');

  await addTypedRunners('Ivy', ' ivy ');

  expect(screen.getByText(/already in this race/)).toBeOnTheScreen();
});

it('links a typed name to the athlete on the roster', async () => {
  const device = await launchApp('/setup', { athletes: [athlete] });

  expect((await startWithRunner(device, 'maya okafor'))?.runners).toMatchObject([
    { athleteId: athlete.id },
  ]);
});

it('sets the lane order', async () => {
  const device = await launchApp('/setup');
  await addTypedRunners('Ann', 'Bea');

  await pressButtons('Reorder', 'Move Bea up');

  expect((await startWithRunner(device))?.runners.map((runner) => runner.displayName)).toEqual([
    'Bea',
    'Ann',
    'Ivy',
  ]);
});

it('keeps typed runners when Back is cancelled', async () => {
  await launchApp('/setup');
  await addTypedRunners('Ivy');

  await pressButtons('Back', 'Keep editing');

  expect(getButton('Remove Ivy')).toBeOnTheScreen();
});

it('leaves when discarding is confirmed', async () => {
  await launchApp('/setup');
  await addTypedRunners('Ivy');

  await pressButtons('Back', 'Discard');
  expect(getButton('New race')).toBeOnTheScreen();
});

describe('a goal', () => {
  async function openGoalSheet() {
    const races = [
      buildEndedRace({ runners: [{ athlete, tapsMs: [75_000, 150_000, 225_000, 295_310] }] }),
    ];
    await launchApp('/setup', { athletes: [athlete], races });
    await addTypedRunners('Maya Okafor');
    await pressButtons('Set goal for Maya Okafor');
  }

  it('is suggested from the personal record', async () => {
    await openGoalSheet();

    await pressButtons('Use personal record, 4:55.31');

    expect(screen.getByText('Goal 4:55.31')).toBeOnTheScreen();
  });

  it('gets its colon from a key beside the keypad', async () => {
    await openGoalSheet();
    await fillField('Goal time', '4');

    await pressButtons('Type a colon');

    expect(screen.getByLabelText('Goal time')).toHaveDisplayValue('4:');
  });

  it('is dropped when the distance changes', async () => {
    await openGoalSheet();
    await pressButtons(/^Use personal record/);

    await selectOption('3200 m');

    expect(getButton('Set goal for Maya Okafor')).toBeOnTheScreen();
  });
});
