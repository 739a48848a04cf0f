import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildAthlete,
  buildEndedRace,
  buildEvent,
  type RaceOptions,
} from '@dev/sampleData/builders';
import { launchApp, runTimers } from '@test/support/app';
import {
  launchRunningRace,
  readStoredRace,
  readStoredTimes,
  tapLaps,
  waitForResults,
} from '@test/support/liveRace';
import { fillField, getButton, pressButtons, toggleSwitch } from '@test/support/user';

const TWO_RUNNERS = {
  runners: [
    { tapsMs: [60_000, 121_000, 182_000, 240_000] },
    { tapsMs: [61_000], finishMs: 250_000 },
  ],
};

function launchResults(options: RaceOptions = TWO_RUNNERS) {
  return launchApp('/results/race', {
    races: [buildEndedRace(options)],
    athletes: [buildAthlete('Ivy Chen')],
  });
}

async function openSecondSplit() {
  const device = await launchResults();
  await pressButtons(/^Maya Okafor/, 'Edit, move or delete a split', /^Edit split 2/);
  return device;
}

async function enterOfficialTime(text: string) {
  await pressButtons(/^Maya Okafor/, 'Enter official time');
  await fillField('Official time', text);
  await pressButtons('Save');
}

it('repairs a missed lap of a 3200 in three taps', async () => {
  const tapsMs = [80_000, 160_000, 240_000, 400_000, 480_000, 560_000];
  await launchResults({
    course: buildEvent('outdoor', 3200),
    runners: [{ tapsMs, finishMs: 640_000 }],
  });

  await pressButtons(/^Maya Okafor/, 'Insert a missed split', 'Insert split');

  expect(screen.getByLabelText('1600 m, 1:20.00, edited')).toBeOnTheScreen();
});

it('gives a 5K timed at two mile marks its official finish', async () => {
  const device = await launchRunningRace({ course: buildEvent('xc', 5000) });
  await tapLaps(device, 'Maya Okafor', [350_000, 360_000]);
  await pressButtons('Stop', 'Stop race');
  await waitForResults();

  await enterOfficialTime('18:21,4');

  expect(getButton('Maya Okafor, 18:21.40')).toBeOnTheScreen();
  expect(screen.getByLabelText('5K, 6:31.40, edited')).toBeOnTheScreen();
});

it('keeps a FINISH tapped at a checkpoint as a split', async () => {
  const device = await launchResults({
    course: buildEvent('xc', 5000),
    runners: [{ tapsMs: [350_000], finishMs: 710_000 }],
  });
  await pressButtons(/^Maya Okafor/, 'Enter official time');

  await toggleSwitch('I didn’t see the finish');
  await fillField('Official time', '18:21.4');
  await pressButtons('Save');

  expect(await readStoredTimes(device)).toEqual([[350_000, 710_000, 1_101_400]]);
});

it.each([
  ['Shift 1 runner', 'Elena Ruiz, 4:10.40'],
  ['Leave them', 'Elena Ruiz, 4:10.00'],
])('answers "%s" after an official time', async (buttonName, expected) => {
  await launchResults();
  await enterOfficialTime('4:00.4');

  await pressButtons(buttonName);

  expect(getButton(expected)).toBeOnTheScreen();
});

it('edits a split and marks it', async () => {
  await openSecondSplit();

  await fillField('Time on the race clock', '122.5');
  await pressButtons('Save');

  expect(screen.getByLabelText('800 m, 1:02.50, edited')).toBeOnTheScreen();
});

it.each([
  ['3:10', 'It must come before the next split, at 3:02.00.'],
  ['3:75', 'Enter a time like 4:55.31, 4:55 or 295.3.'],
])('refuses %s with the reason', async (text, expected) => {
  await openSecondSplit();

  await fillField('Time on the race clock', text);
  await pressButtons('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
});

it('keeps the typed time when the write fails', async () => {
  const { faults } = await openSecondSplit();
  await fillField('Time on the race clock', '122.5');
  faults.areWritesFailing = true;

  await pressButtons('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
  expect(screen.getByLabelText('Time on the race clock')).toHaveDisplayValue('122.5');
});

it('deletes a split', async () => {
  const device = await openSecondSplit();

  await pressButtons('Delete split');

  expect((await readStoredTimes(device))[0]).toEqual([60_000, 182_000, 240_000]);
});

it('moves a split to another runner', async () => {
  const device = await openSecondSplit();

  await pressButtons('Move to another runner');
  fireEvent.press(screen.getByLabelText('Elena Ruiz'));
  await runTimers();

  expect((await readStoredTimes(device))[1]).toEqual([61_000, 121_000, 250_000]);
});

it('renames a typed runner', async () => {
  await launchResults();
  await pressButtons(/^Maya Okafor/, 'Rename runner');

  await fillField('Runner name', 'Mia');
  await pressButtons('Save');

  expect(getButton('Mia, 4:00.00')).toBeOnTheScreen();
});

it('links a typed runner to an athlete', async () => {
  const device = await launchResults();

  await pressButtons(/^Maya Okafor/, 'Link to an athlete', 'Ivy Chen');

  expect((await readStoredRace(device)).runners[0]).toMatchObject({
    athleteId: 'athlete-ivy-chen',
    displayName: 'Ivy Chen',
  });
});

it('reverts the whole race to its recorded times', async () => {
  const device = await launchResults();
  await enterOfficialTime('4:00.4');
  await pressButtons('Shift 1 runner');

  await pressButtons('Race options', 'Revert to recorded times', 'Revert');

  expect(await readStoredRace(device)).toEqual(buildEndedRace(TWO_RUNNERS));
});
