import { screen } from '@testing-library/react-native';

import { listClips } from '@/domain/race/clips';
import { MINUTE_MS } from '@/domain/time/formatTime';
import { MIN_FREE_BYTES, STOP_TIMEOUT_MS } from '@/stores/recordingStore';
import { buildReadyRace } from '@dev/sampleData/builders';
import { changeAppState, launchApp, relaunchApp, runTimers } from '@test/support/app';
import { CAMERA_DELAY_MS } from '@test/support/fakeCamera';
import type { FakeDevice } from '@test/support/fakeDevice';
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
import { getButton, pressButtons, queryButton } from '@test/support/user';

import { HOLD_MS } from './touch/tapTracker';
import { RECORDING_STOP_DELAY_MS } from './useRaceEnd';

async function readClips(device: FakeDevice) {
  return listClips(await readStoredRace(device));
}

/** Calls `recordClip` at 0:10 on the race clock, and returns at 0:30. */
async function launchRecording() {
  const device = await launchRunningRace();
  await advanceClock(device, 10_000);
  await pressButtons('Record video');
  await advanceClock(device, 20_000);
  return device;
}

async function launchRecordingInReady() {
  const device = await launchApp('/', { races: [buildReadyRace()] });
  await advanceClock(device, 90_000);
  await pressButtons('Record video');
  await advanceClock(device, 3000 + CAMERA_DELAY_MS);
  return device;
}

describe('the clip’s offset', () => {
  it('is measured from the end, to cover the camera’s delay', async () => {
    const device = await launchRecording();

    await pressButtons('End clip');

    expect(await readClips(device)).toMatchObject([
      { clipStartOffsetMs: 10_000 + CAMERA_DELAY_MS },
    ]);
  });

  it('is negative for a recording that began in Ready', async () => {
    const device = await launchRecordingInReady();

    await touchTarget(device, START_TARGET);
    await advanceClock(device, 8000);
    await pressButtons('End clip');

    expect(await readClips(device)).toMatchObject([{ clipStartOffsetMs: -3000 }]);
  });

  it('follows a false start', async () => {
    const device = await launchRecordingInReady();
    await pressButtons('End clip');
    await touchTarget(device, START_TARGET);

    await pressButtons('Stop', 'False start');
    await touchTarget(device, START_TARGET, 40_000);

    expect(await readClips(device)).toMatchObject([{ clipStartOffsetMs: -43_000 }]);
  });
});

it('gives several clips to the chosen runner', async () => {
  const device = await launchRunningRace({ runners: [{}, {}] });

  for (const durationMs of [5000, 6000]) {
    await pressButtons('Record video', 'Elena Ruiz');
    await advanceClock(device, durationMs);
    await pressButtons('End clip');
  }

  expect((await readStoredRace(device)).runners.map((runner) => runner.clips.length)).toEqual([
    0, 2,
  ]);
});

it('records one clip at a time', async () => {
  await launchRecording();

  expect(getButton('Record video')).toBeDisabled();
});

it('restores the silent switch when the camera closes', async () => {
  const device = await launchRecording();

  await pressButtons('End clip');

  expect(device.audioSession.restoreSilentSwitch).toHaveBeenCalled();
});

it('zooms', async () => {
  const device = await launchRecording();

  await pressButtons('Zoom: Wide');

  expect(device.camera.setZoom).toHaveBeenLastCalledWith(0.2);
});

describe('when the race ends', () => {
  async function finishWhileRecording() {
    const device = await launchRecording();
    await touchTarget(device, 'Finish Maya Okafor');
    return device;
  }

  it('is still recording just under five seconds later', async () => {
    await finishWhileRecording();

    await runTimers(RECORDING_STOP_DELAY_MS - 500);

    expect(getButton('End clip')).toBeOnTheScreen();
  });

  it('opens Results with the clip after five seconds', async () => {
    await finishWhileRecording();

    await runTimers(RECORDING_STOP_DELAY_MS);
    await waitForResults();

    expect(getButton('Export video')).toBeOnTheScreen();
  });

  it('skips the wait on End clip', async () => {
    await finishWhileRecording();

    await pressButtons('End clip');
    await waitForResults();

    expect(getButton('Export video')).toBeOnTheScreen();
  });

  it('keeps recording after an undo', async () => {
    const device = await finishWhileRecording();

    await touchTarget(device, 'card-1', 1000, HOLD_MS);
    await runTimers(RECORDING_STOP_DELAY_MS);

    expect(getButton('End clip')).toBeOnTheScreen();
  });
});

describe('an interruption keeps the clip', () => {
  it('on low storage', async () => {
    const device = await launchRecording();

    device.fileStorage.availableBytes = MIN_FREE_BYTES - 1;
    await runTimers(2000);

    expect(screen.getByText(/Storage is almost full/)).toBeOnTheScreen();
    expect(await readClips(device)).toHaveLength(1);
  });

  it('in the background, and says so on return', async () => {
    const device = await launchRecording();

    await changeAppState('background');
    device.clock.shiftWallClock(MINUTE_MS);
    await runTimers(7000);
    await changeAppState('active');

    expect(screen.getByText(/Recording stopped when you left the app/)).toBeOnTheScreen();
    expect(await readClips(device)).toMatchObject([{ clipStartOffsetMs: 10_000 }]);
  });

  it('on leaving the screen', async () => {
    const device = await launchRecording();

    await pressButtons('Back');

    expect(screen.getByText(/Recording stopped when you left the race/)).toBeOnTheScreen();
    expect(await readClips(device)).toHaveLength(1);
  });

  it('when the camera rejects and leaves a playable file', async () => {
    const device = await launchRecording();

    device.camera.createOrphanedFile({ isPlayable: true });
    device.camera.rejectRecording();
    await runTimers();

    expect(await readClips(device)).toMatchObject([{ clipStartOffsetMs: 10_000 }]);
  });

  it('after a kill', async () => {
    const device = await launchRecording();

    device.camera.createOrphanedFile({ isPlayable: true });
    await relaunchApp(device, 5000);

    expect(screen.getByText(/has been recovered/)).toBeOnTheScreen();
    expect(await readClips(device)).toMatchObject([{ clipStartOffsetMs: 10_000 }]);
  });
});

it('deletes an unplayable file after a kill', async () => {
  const device = await launchRecording();

  device.camera.createOrphanedFile({ isPlayable: false });
  await relaunchApp(device);

  expect(device.fileStorage.files.size).toBe(0);
});

it('does not open the camera without storage', async () => {
  const device = await launchRunningRace();
  device.fileStorage.availableBytes = 0;

  await pressButtons('Record video');

  expect(screen.getByText('There isn’t enough storage to record video.')).toBeOnTheScreen();
});

it('keeps timing when the camera cannot start', async () => {
  const device = await launchRunningRace();
  device.camera.canMount = false;

  await pressButtons('Record video');
  await tapLaps(device, 'Maya Okafor', [60_000]);

  expect(screen.getByText(/The camera couldn’t start/)).toBeOnTheScreen();
  expect(await readStoredTimes(device)).toEqual([[60_000]]);
});

it('closes a camera that never answers', async () => {
  const device = await launchRecording();
  device.camera.isResponsive = false;

  await pressButtons('End clip');
  await runTimers(STOP_TIMEOUT_MS);

  expect(queryButton('End clip')).toBeNull();
});

it('deletes the video of a race that is discarded in Ready', async () => {
  const device = await launchRecordingInReady();

  await pressButtons('Back', 'Delete video');

  expect(device.fileStorage.files.size).toBe(0);
  expect(getButton('Start')).toBeOnTheScreen();
});
