import { fireEvent, screen } from '@testing-library/react-native';

import { buildLaps, buildReadyRace } from '@dev/sampleData/builders';
import { launchApp, pressHardwareBack, relaunchApp, runTimers } from '@test/support/app';
import { OPEN_COURSE } from '@test/support/arbitraries';
import {
  advanceClock,
  launchRunningRace,
  readStoredRace,
  readStoredTimes,
  START_TARGET,
  tapLaps,
  touchTarget,
  waitForResults,
} from '@test/support/liveRace';
import { getButton, pressButtons, queryButton, runAccessibilityAction } from '@test/support/user';

describe('a card', () => {
  it('shows "--" before the first split', async () => {
    await launchRunningRace();

    expect(screen.getByTestId('card-1')).toHaveTextContent(/Projected--/);
  });

  it('shows no projection with an open checkpoint count', async () => {
    await launchRunningRace({ course: OPEN_COURSE, runners: [{ tapsMs: [300_000] }] });

    expect(screen.queryByText('Projected')).toBeNull();
  });

  it('shows the average in place of the projection after the finish', async () => {
    await launchRunningRace({ course: buildLaps(2), runners: [{ tapsMs: [60_000, 122_000] }, {}] });

    expect(screen.getByTestId('card-1')).toHaveTextContent(/Average1:01\.00/);
  });

  it.each([
    ['Faster', [62_000, 122_000]],
    ['Bell lap', [62_000, 122_000, 183_000]],
    ['2.0 s behind 4:00', [62_000]],
  ])('says "%s" after taps at %j', async (expected, tapsMs) => {
    await launchRunningRace({ runners: [{ tapsMs, goalMs: 240_000 }] });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

it('vibrates for each accepted tap and not for a double tap', async () => {
  const device = await launchRunningRace({ course: buildLaps(2) });

  await tapLaps(device, 'Maya Okafor', [60_000, 200, 60_000]);

  expect(device.haptics.playPattern.mock.calls).toEqual([['split'], ['finish']]);
});

it('says nothing with voice calling off', async () => {
  const device = await launchRunningRace();

  await tapLaps(device, 'Maya Okafor', [60_000]);

  expect(device.speech.speakText).not.toHaveBeenCalled();
});

describe('Stop', () => {
  it('keeps the race running until it is confirmed', async () => {
    const device = await launchRunningRace();

    await pressButtons('Stop', 'Keep timing');

    expect((await readStoredRace(device)).state).toBe('running');
  });

  it('opens Results with the running runners DNF', async () => {
    await launchRunningRace();

    await pressButtons('Stop', 'Stop race');
    await waitForResults();

    expect(getButton('Maya Okafor, DNF')).toBeOnTheScreen();
  });

  it('marks one runner DNF while the other goes on', async () => {
    const device = await launchRunningRace({ runners: [{}, {}] });

    await pressButtons('Stop', 'Mark Elena Ruiz DNF');

    expect((await readStoredRace(device)).runners).toMatchObject([
      { status: 'running' },
      { status: 'dnf' },
    ]);
  });

  it('times from the second START after a false start', async () => {
    const device = await launchRunningRace();
    await advanceClock(device, 4000);

    await pressButtons('Stop', 'False start');
    await touchTarget(device, START_TARGET, 30_000);
    await tapLaps(device, 'Maya Okafor', [60_000]);

    expect(await readStoredTimes(device)).toEqual([[60_000]]);
  });

  it('offers no false start after the first split', async () => {
    await launchRunningRace({ runners: [{ tapsMs: [60_000] }] });

    await pressButtons('Stop');

    expect(queryButton('False start')).toBeNull();
  });
});

describe('Back', () => {
  it('leaves a running race on the Race tab, with its clock', async () => {
    const device = await launchRunningRace();

    await pressHardwareBack();
    await advanceClock(device, 12_000);

    expect(screen.getByRole('timer')).toHaveTextContent('0:12.00');
    expect(getButton('Return to race')).toBeOnTheScreen();
  });

  it('returns from Ready to Setup with its runners', async () => {
    await launchApp('/', { races: [buildReadyRace({ runners: [{}, {}] })] });

    await pressButtons('Back');

    expect(getButton('Remove Elena Ruiz')).toBeOnTheScreen();
  });

  it('asks before a second Back loses those runners', async () => {
    await launchApp('/', { races: [buildReadyRace()] });

    await pressButtons('Back', 'Back');

    expect(screen.getByText('Discard this setup?')).toBeOnTheScreen();
  });

  it('leaves no race behind from Ready', async () => {
    const device = await launchApp('/', { races: [buildReadyRace()] });

    await pressButtons('Back');
    await relaunchApp(device);

    expect(getButton('New race')).toBeOnTheScreen();
    expect(screen.queryByText('Last race')).toBeNull();
  });
});

describe('a screen reader', () => {
  it.each([false, true])(
    'times a whole race through actions, with coachMode %s',
    async (coachMode) => {
      const device = await launchApp('/', { races: [buildReadyRace({ coachMode })] });

      for (const label of ['Start clock', 'Split Maya Okafor', 'Finish Maya Okafor']) {
        await runAccessibilityAction(label, 'activate');
        device.clock.advanceTime(60_000);
      }

      expect(await readStoredTimes(device)).toEqual([[60_000, 120_000]]);
    },
  );

  it('records a split with a VoiceOver tap', async () => {
    const device = await launchRunningRace();
    device.clock.advanceTime(60_000);

    fireEvent(getButton('Split Maya Okafor'), 'accessibilityTap');
    await runTimers();

    expect(await readStoredTimes(device)).toEqual([[60_000]]);
  });

  it('undoes a tap through an action', async () => {
    const device = await launchRunningRace({ runners: [{ tapsMs: [60_000] }] });

    await runAccessibilityAction(/^Maya Okafor, lap 1 of 4/, 'undo');

    expect(await readStoredTimes(device)).toEqual([[]]);
  });
});
