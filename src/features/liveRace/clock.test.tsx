import { screen } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '@/domain/time/formatTime';
import { RETRY_DELAY_MS } from '@/stores/raceStore';
import { changeAppState, launchApp, relaunchApp, runTimers } from '@test/support/app';
import {
  advanceClock,
  launchRunningRace,
  readStoredRace,
  readStoredTimes,
  tapLaps,
  touchTarget,
  waitForResults,
} from '@test/support/liveRace';
import { getButton, pressButtons } from '@test/support/user';

describe('the race clock', () => {
  it('counts 10 minutes of device sleep', async () => {
    const device = await launchRunningRace();
    await advanceClock(device, 20_000);

    await changeAppState('background');
    device.clock.shiftWallClock(10 * MINUTE_MS);
    await changeAppState('active');

    expect(screen.getByRole('timer')).toHaveTextContent('10:20.00');
  });

  it('never subtracts a backward change made in the background', async () => {
    const device = await launchRunningRace();

    await changeAppState('background');
    device.clock.advanceTime(20_000);
    device.clock.shiftWallClock(-HOUR_MS);
    await changeAppState('active');

    expect(screen.getByRole('timer')).toHaveTextContent('0:20.00');
  });

  it.each([HOUR_MS, -HOUR_MS])(
    'ignores a wall clock jump of %i ms in the foreground',
    async (shiftMs) => {
      const device = await launchRunningRace();

      device.clock.shiftWallClock(shiftMs);
      await advanceClock(device, 20_000);

      expect(screen.getByRole('timer')).toHaveTextContent('0:20.00');
    },
  );

  it.each([HOUR_MS, -HOUR_MS])('survives a jump of %i ms, a tap and a kill', async (shiftMs) => {
    const device = await launchRunningRace();
    device.clock.shiftWallClock(shiftMs);
    await tapLaps(device, 'Maya Okafor', [60_000]);

    await relaunchApp(device, 5000);

    expect(screen.getByRole('timer')).toHaveTextContent('1:05.00');
  });

  it('never resumes before the last split', async () => {
    const device = await launchRunningRace();
    await tapLaps(device, 'Maya Okafor', [60_000]);
    device.clock.shiftWallClock(-HOUR_MS);

    await relaunchApp(device);

    expect(screen.getByRole('timer')).toHaveTextContent('1:00.00');
  });
});

describe('a failed write', () => {
  async function launchWithFailingWrites() {
    const device = await launchRunningRace();
    device.faults.areWritesFailing = true;
    return device;
  }

  it.each([
    ['shows a toast', /Couldn’t save the race/],
    ['keeps the tap on the card', '1/4'],
  ])('%s', async (_title, expected) => {
    const device = await launchWithFailingWrites();

    await tapLaps(device, 'Maya Okafor', [60_000]);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('is repaired by the next tap', async () => {
    const device = await launchWithFailingWrites();
    await tapLaps(device, 'Maya Okafor', [60_000]);

    device.faults.areWritesFailing = false;
    await tapLaps(device, 'Maya Okafor', [61_000]);

    expect(await readStoredTimes(device)).toEqual([[60_000, 121_000]]);
  });

  it('is retried without another tap', async () => {
    const device = await launchWithFailingWrites();
    await touchTarget(device, 'Finish Maya Okafor', 60_000);

    device.faults.areWritesFailing = false;
    await runTimers(RETRY_DELAY_MS);

    expect((await readStoredRace(device)).state).toBe('finished');
  });

  it('is not reported when there was nothing to write', async () => {
    const { faults } = await launchApp();
    faults.areWritesFailing = true;

    await changeAppState('active');

    expect(screen.queryByText(/Couldn’t save the race/)).toBeNull();
  });

  it('stays visible on Results', async () => {
    const device = await launchWithFailingWrites();

    await touchTarget(device, 'Finish Maya Okafor', 60_000);
    await waitForResults();

    expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
  });

  it('still lets the race be resumed', async () => {
    const device = await launchWithFailingWrites();
    await touchTarget(device, 'Finish Maya Okafor', 60_000);
    await waitForResults();

    await pressButtons('Resume race');

    expect(screen.getByRole('timer')).toHaveTextContent('1:00.00');
  });

  it('still opens complete results', async () => {
    const device = await launchWithFailingWrites();

    await touchTarget(device, 'Finish Maya Okafor', 60_000);
    await waitForResults();

    expect(getButton('Maya Okafor, 1:00.00')).toBeOnTheScreen();
  });
});
