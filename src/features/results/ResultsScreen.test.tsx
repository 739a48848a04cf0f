import { screen } from '@testing-library/react-native';
import { LineChart } from 'react-native-gifted-charts';

import { RESUME_WINDOW_MS } from '@/domain/race/lifecycle';
import { LANE_COLORS, THEMES } from '@/themes/colors';
import { buildEndedRace, SAMPLE_EPOCH_MS } from '@dev/sampleData/builders';
import { launchApp, runTimers } from '@test/support/app';
import {
  advanceClock,
  launchRunningRace,
  readStoredTimes,
  touchTarget,
  waitForResults,
} from '@test/support/liveRace';
import { fillField, getButton, pressButtons, queryButton, selectOption } from '@test/support/user';

const RACE = buildEndedRace({
  runners: [
    { tapsMs: [60_000, 121_000, 182_000, 240_000], goalMs: 245_000 },
    { tapsMs: [70_000, 140_000] },
  ],
});

function launchResults() {
  return launchApp('/results/race', { races: [RACE] });
}

it('shows the average, the pace and the goal difference', async () => {
  await launchResults();

  expect(screen.getByTestId('result-1')).toHaveTextContent(
    /Avg 1:00\.00 · 4:01 \/mi5\.0 s ahead of 4:05/,
  );
});

it('switches to cumulative times', async () => {
  await launchResults();

  await selectOption('Cumulative');

  expect(screen.getByLabelText('1200 m, 3:02.00')).toBeOnTheScreen();
});

it('shows no distances or pace for a finish with missing splits', async () => {
  await launchApp('/results/race', {
    races: [buildEndedRace({ runners: [{ tapsMs: [60_000, 180_000], finishMs: 240_000 }] })],
  });

  expect(screen.getByText('3 of 4 splits recorded')).toBeOnTheScreen();
  expect(screen.getByTestId('result-1')).not.toHaveTextContent(/400 m|\/mi/);
});

it('highlights the selected runner’s line', async () => {
  await launchResults();

  await selectOption('Maya');

  expect(screen.UNSAFE_getByType(LineChart).props.dataSet).toMatchObject([
    { color: THEMES.dark.colors.track },
    { color: LANE_COLORS[0] },
  ]);
});

it('goes to History on Done', async () => {
  await launchResults();

  await pressButtons('Done');

  expect(screen.getByRole('tab', { name: 'History' })).toBeSelected();
});

it('opens Setup with the same settings on Race again', async () => {
  await launchResults();

  await pressButtons('Race again');

  expect(screen.getByLabelText('Event name')).toHaveDisplayValue('County Final');
  expect(getButton('Goal 4:05 for Maya Okafor')).toBeOnTheScreen();
});

it('renames the event', async () => {
  await launchResults();
  await pressButtons('Race options', 'Rename event');

  await fillField('Event name', 'State Final');
  await pressButtons('Save');

  expect(screen.getByRole('heading', { name: 'State Final' })).toBeOnTheScreen();
});

describe('Resume race', () => {
  async function finishTooEarly() {
    const device = await launchRunningRace();
    await touchTarget(device, 'Finish Maya Okafor', 60_000);
    await waitForResults();
    return device;
  }

  it('takes back the last FINISH and keeps the original start', async () => {
    const device = await finishTooEarly();
    await advanceClock(device, 8000);

    await pressButtons('Resume race');

    expect(screen.getByRole('timer')).toHaveTextContent('1:08.00');
    expect(await readStoredTimes(device)).toEqual([[]]);
  });

  it('disappears after 30 minutes', async () => {
    const device = await finishTooEarly();

    device.clock.advanceTime(RESUME_WINDOW_MS + 1);
    await runTimers(1000);

    expect(queryButton('Resume race')).toBeNull();
  });

  it('is not offered once a later race exists', async () => {
    await launchApp('/results/race', {
      races: [RACE, buildEndedRace({ id: 'later', startEpochMs: SAMPLE_EPOCH_MS + 1 })],
    });

    expect(queryButton('Resume race')).toBeNull();
  });
});
