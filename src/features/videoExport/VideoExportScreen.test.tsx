import { act, fireEvent, screen } from '@testing-library/react-native';

import { addClip, listClips } from '@/domain/race/clips';
import { FAKE_RENDER_MS } from '@dev/fakes/videoRenderer';
import { buildEndedRace, buildLaps } from '@dev/sampleData/builders';
import { launchApp, runTimers } from '@test/support/app';
import type { FakeDevice } from '@test/support/fakeDevice';
import { readStoredRace } from '@test/support/liveRace';
import { getButton, pressButtons, queryButton, selectOption } from '@test/support/user';

const RACE = buildEndedRace({ course: buildLaps(2), runners: [{ tapsMs: [66_000, 136_080] }] });
const CLIPS = [
  {
    id: 'a',
    filePath: 'videos/race/a/clip.mp4',
    exportedPath: null,
    clipStartOffsetMs: -2000,
    durationMs: 143_000,
  },
  {
    id: 'b',
    filePath: 'videos/race/b/clip.mp4',
    exportedPath: null,
    clipStartOffsetMs: 30_000,
    durationMs: 5000,
  },
];
const CLIP_URIS = CLIPS.map((clip) => `documents/${clip.filePath}`);
const EXPORT_URI = 'documents/videos/race/a/Maya-Okafor-County-Final-2027-05-01.mp4';

async function launchVideoExport({ hasFiles = true } = {}) {
  const device = await launchApp('/results/race', {
    races: [CLIPS.reduce((race, clip) => addClip(race, 'race-1', clip), RACE)],
  });
  for (const [index, { durationMs }] of hasFiles ? CLIPS.entries() : []) {
    device.fileStorage.files.set(CLIP_URIS[index], {
      content: 'video',
      videoInfo: { width: 1080, height: 1920, durationMs },
    });
  }
  await pressButtons('Export video');
  return device;
}

/** Presses Export and waits until the overlay's images are drawn and the renderer has begun. */
async function startRendering({ videoRenderer }: FakeDevice) {
  await pressButtons('Export');
  while (videoRenderer.lastRequest === null) await runTimers();
}

function getOverlay() {
  return screen.getByTestId('overlay', { includeHiddenElements: true });
}

it('is not offered for a race without clips', async () => {
  await launchApp('/results/race', { races: [RACE] });

  expect(queryButton('Export video')).toBeNull();
});

it('plays and pauses', async () => {
  await launchVideoExport();

  await pressButtons('Play', 'Pause');

  expect(getButton('Play')).toBeOnTheScreen();
});

it('moves the picture and the overlay with the scrubber', async () => {
  const { player } = await launchVideoExport();

  fireEvent(screen.getByLabelText('Position'), 'valueChange', 72_500);

  expect(player.seekTo).toHaveBeenCalledWith(72_500);
  expect(getOverlay()).toHaveTextContent(/^MAYA OKAFOR.*1:10\.5400 m1:06\.00$/);
});

it('switches to another clip', async () => {
  await launchVideoExport();

  await selectOption('Clip 2 · Maya Okafor');

  expect(getOverlay()).toHaveTextContent(/0:30\.0Final2:16\.08/);
});

it('adjusts sync in steps of 0.1 s', async () => {
  const device = await launchVideoExport();

  await pressButtons('Set the clock ahead 0.1 s', 'Set the clock ahead 0.1 s');

  expect(listClips(await readStoredRace(device))[0].clipStartOffsetMs).toBe(-1800);
});

it('shows progress while it renders', async () => {
  await startRendering(await launchVideoExport());

  await runTimers(FAKE_RENDER_MS / 2);

  expect(screen.getByRole('progressbar', { name: 'Rendering video' })).toHaveTextContent(/[56]\d%/);
});

it('shares the rendered file', async () => {
  const device = await launchVideoExport();

  await startRendering(device);
  await runTimers(FAKE_RENDER_MS);

  expect(device.shareSheet.shareFile).toHaveBeenCalledWith(EXPORT_URI, 'mp4');
});

it('deletes the overlay’s images after the render', async () => {
  const device = await launchVideoExport();

  await startRendering(device);
  await runTimers(FAKE_RENDER_MS);

  expect([...device.fileStorage.files.keys()]).toEqual([...CLIP_URIS, EXPORT_URI]);
});

it.each(['Cancel', 'Back'])(
  'stops the render and removes the partial file on %s',
  async (buttonName) => {
    const device = await launchVideoExport();
    await startRendering(device);

    await pressButtons(buttonName);
    await runTimers(FAKE_RENDER_MS);

    expect(device.shareSheet.shareFile).not.toHaveBeenCalled();
    expect([...device.fileStorage.files.keys()]).toEqual(CLIP_URIS);
  },
);

it('offers Export again after a failed render', async () => {
  const device = await launchVideoExport();
  device.videoRenderer.isFailing = true;

  await startRendering(device);
  await runTimers(FAKE_RENDER_MS);

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be made/);
  expect(getButton('Export')).toBeEnabled();
});

it('shares a rendered video although its path cannot be stored', async () => {
  const device = await launchVideoExport();
  await startRendering(device);
  device.faults.areWritesFailing = true;

  await runTimers(FAKE_RENDER_MS);

  expect(device.shareSheet.shareFile).toHaveBeenCalledWith(EXPORT_URI, 'mp4');
});

it('reports a failed share as such, and not as a failed render', async () => {
  const device = await launchVideoExport();
  device.shareSheet.shareFile.mockRejectedValue(new Error('No activity found'));

  await startRendering(device);
  await runTimers(FAKE_RENDER_MS);

  expect(screen.getByText(/Couldn’t share that/)).toBeOnTheScreen();
});

it('labels the native slider, which does not read aria-label', async () => {
  await launchVideoExport();

  expect(screen.getByLabelText('Position')).toHaveProp('accessibilityLabel', 'Position');
});

it('says how much storage is missing', async () => {
  const { fileStorage } = await launchVideoExport();
  fileStorage.availableBytes = 300e6;

  await pressButtons('Export');

  expect(screen.getByRole('alert')).toHaveTextContent(/Free up 36 MB/);
});

it('has a state for a missing file', async () => {
  await launchVideoExport({ hasFiles: false });

  expect(screen.getByText('This clip is missing')).toBeOnTheScreen();
});

it('has a state for a file that fails to play', async () => {
  const { player } = await launchVideoExport();

  act(() => player.reportError());

  expect(screen.getByText(/can’t be played/)).toBeOnTheScreen();
});

it('deletes one clip with its file', async () => {
  const device = await launchVideoExport();

  await pressButtons('Delete clip', 'Delete');

  expect(listClips(await readStoredRace(device))).toEqual([CLIPS[1]]);
  expect([...device.fileStorage.files.keys()]).toEqual([CLIP_URIS[1]]);
});

it('restores the silent switch when it closes', async () => {
  const { audioSession } = await launchVideoExport();

  await pressButtons('Back');

  expect(audioSession.restoreSilentSwitch).toHaveBeenCalled();
});
