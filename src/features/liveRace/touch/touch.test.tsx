import { screen } from '@testing-library/react-native';

import { buildReadyRace, SAMPLE_NAMES } from '@dev/sampleData/builders';
import { launchApp, runTimers } from '@test/support/app';
import {
  advanceClock,
  createTouch,
  fireTouches,
  launchRunningRace,
  readStoredTimes,
  START_TARGET,
  tapLaps,
  touchTarget,
  waitForResults,
} from '@test/support/liveRace';
import { getButton, pressButtons, queryButton } from '@test/support/user';

import { HOLD_MS } from './tapTracker';

const SPLIT_MAYA = 'Split Maya Okafor';

describe.each([2, 3])('%i overlapping fingers', (fingerCount) => {
  const names = SAMPLE_NAMES.slice(0, fingerCount);
  const expected = names.map((_, index) => [60_000 + index * 20]);

  async function launchWithTouches() {
    const device = await launchRunningRace({ runners: names.map((name) => ({ name })) });
    const firstTouchMs = device.clock.getMonotonicMs() + 60_000;
    device.clock.advanceTime(60_250);
    return {
      device,
      touches: names.map((name, index) =>
        createTouch(`Split ${name}`, firstTouchMs + index * 20, index),
      ),
    };
  }

  it('record their own runners and times from Android events, one for each finger', async () => {
    const { device, touches } = await launchWithTouches();

    touches.forEach((touch) => fireTouches('touchStart', [touch]));
    await runTimers();

    expect(await readStoredTimes(device)).toEqual(expected);
  });

  it('record their own runners and times from iOS events, repeated for each target', async () => {
    const { device, touches } = await launchWithTouches();

    touches.forEach(() => fireTouches('touchStart', touches));
    await runTimers();

    expect(await readStoredTimes(device)).toEqual(expected);
  });
});

describe('while JavaScript is busy', () => {
  it('starts the clock at the time of the touch', async () => {
    const device = await launchApp('/', { races: [buildReadyRace()] });

    fireTouches('touchStart', [createTouch(START_TARGET, device.clock.getMonotonicMs() - 200)]);
    await runTimers();

    expect(screen.getByRole('timer')).toHaveTextContent('0:00.20');
  });

  it('counts a short coach tap whose release arrives after the hold timer', async () => {
    const device = await launchRunningRace({ coachMode: true });
    await touchTarget(device, 'card-1', 60_000);
    const touchMs = device.clock.getMonotonicMs() + 61_000;

    fireTouches('touchStart', [createTouch('card-1', touchMs)]);
    await runTimers(HOLD_MS);
    fireTouches('touchEnd', [createTouch('card-1', touchMs + 90)]);
    await runTimers();

    expect(await readStoredTimes(device)).toEqual([[60_000, 121_000]]);
  });

  it('counts a hold whose two events arrive together', async () => {
    const device = await launchRunningRace({ runners: [{ tapsMs: [60_000] }] });
    const touchMs = device.clock.getMonotonicMs();

    fireTouches('touchStart', [createTouch('card-1', touchMs)]);
    fireTouches('touchEnd', [createTouch('card-1', touchMs + HOLD_MS)]);
    await runTimers();

    expect(await readStoredTimes(device)).toEqual([[]]);
  });
});

it('records a held SPLIT button once, at touch-down', async () => {
  const device = await launchRunningRace();

  await touchTarget(device, SPLIT_MAYA, 60_000, 2000);

  expect(await readStoredTimes(device)).toEqual([[60_000]]);
});

it('records a finger whose previous release was never delivered', async () => {
  const device = await launchRunningRace();
  const startMs = device.clock.getMonotonicMs();

  fireTouches('touchStart', [createTouch(SPLIT_MAYA, startMs + 60_000)]);
  fireTouches('touchStart', [createTouch(SPLIT_MAYA, startMs + 121_000)]);
  await runTimers();

  expect(await readStoredTimes(device)).toEqual([[60_000, 121_000]]);
});

describe('a short touch on a card’s body', () => {
  it('records nothing in the standard layout', async () => {
    const device = await launchRunningRace();

    await touchTarget(device, 'card-1', 60_000, 120);

    expect(await readStoredTimes(device)).toEqual([[]]);
  });

  it('records the touch-down time in coach mode', async () => {
    const device = await launchRunningRace({ coachMode: true });

    await touchTarget(device, 'card-1', 60_000, 120);

    expect(await readStoredTimes(device)).toEqual([[60_000]]);
  });

  it('stays with its card when the finger slides to another', async () => {
    const device = await launchRunningRace({ coachMode: true, runners: [{}, {}] });
    const touchMs = device.clock.getMonotonicMs() + 60_000;

    fireTouches('touchStart', [createTouch('card-1', touchMs)]);
    fireTouches('touchEnd', [createTouch('card-2', touchMs + 120)]);
    await runTimers();

    expect(await readStoredTimes(device)).toEqual([[60_000], []]);
  });
});

describe('a hold on a card', () => {
  async function holdAfterOneLap(coachMode: boolean) {
    const device = await launchRunningRace({ coachMode, runners: [{ tapsMs: [60_000] }] });
    await touchTarget(device, 'card-1', 61_000, HOLD_MS);
    return device;
  }

  it('removes the last tap', async () => {
    const device = await holdAfterOneLap(false);

    expect(await readStoredTimes(device)).toEqual([[]]);
  });

  it('names the removed tap', async () => {
    await holdAfterOneLap(false);

    expect(screen.getByText('Removed Maya’s split 1 at 1:00.00')).toBeOnTheScreen();
  });

  it('can be restored', async () => {
    const device = await holdAfterOneLap(false);

    await pressButtons('Restore');

    expect(await readStoredTimes(device)).toEqual([[60_000]]);
  });

  it('can be restored on Results after the runner has finished', async () => {
    const device = await holdAfterOneLap(false);
    await touchTarget(device, 'Finish Maya Okafor', 300);
    await waitForResults();

    await pressButtons('Restore');

    expect(screen.getByTestId('result-1')).toHaveTextContent(/Split 11:00\.00Split 21:02\.00/);
  });

  it('is no longer offered for restoring once the race is stopped', async () => {
    await holdAfterOneLap(false);

    await pressButtons('Stop', 'Stop race');

    expect(queryButton('Restore')).toBeNull();
  });

  it('keeps a sliding finger on Restore from the toast’s swipe gesture', async () => {
    await holdAfterOneLap(false);

    expect(getButton('Restore').props.onResponderTerminationRequest()).toBe(false);
  });

  it('can be recorded as a split in coach mode', async () => {
    const device = await holdAfterOneLap(true);

    await pressButtons('Record as split');

    expect(await readStoredTimes(device)).toEqual([[60_000, 121_000]]);
  });

  it('removes one tap when two fingers hold', async () => {
    const device = await launchRunningRace({ runners: [{ tapsMs: [60_000, 121_000] }] });

    fireTouches(
      'touchStart',
      [0, 1].map((identifier) => createTouch('card-1', device.clock.getMonotonicMs(), identifier)),
    );
    await runTimers(HOLD_MS);

    expect(await readStoredTimes(device)).toEqual([[60_000]]);
  });

  it('does nothing after the system cancels the touch', async () => {
    const device = await launchRunningRace({ runners: [{ tapsMs: [60_000] }] });
    const touch = createTouch('card-1', device.clock.getMonotonicMs());

    fireTouches('touchStart', [touch]);
    fireTouches('touchCancel', [touch]);
    await runTimers(HOLD_MS);

    expect(await readStoredTimes(device)).toEqual([[60_000]]);
  });
});

describe('rendering', () => {
  /** A render gives a card's root view a new props object. */
  async function listRenderedLanes(action: () => Promise<void>) {
    const lanes = [1, 2, 3];
    const propsBefore = lanes.map((lane) => screen.getByTestId(`card-${lane}`).props);
    await action();
    return lanes.filter(
      (lane, index) => screen.getByTestId(`card-${lane}`).props !== propsBefore[index],
    );
  }

  it('re-renders no card on a clock tick', async () => {
    const device = await launchRunningRace({ runners: [{}, {}, {}] });

    expect(await listRenderedLanes(() => advanceClock(device, 5000))).toEqual([]);
  });

  it('re-renders one card on a tap', async () => {
    const device = await launchRunningRace({ runners: [{}, {}, {}] });

    expect(await listRenderedLanes(() => tapLaps(device, 'Elena Ruiz', [60_000]))).toEqual([2]);
  });
});
