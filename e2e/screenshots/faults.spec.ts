import { createSeason } from '@dev/sampleData/season';

import { defineScenario } from './scenario';
import {
  getButton,
  openLiveRace,
  openPreview,
  openTab,
  pressButtons,
  setFaults,
} from '../support/preview';
import { buildHeat } from '../support/sampleRaces';

defineScenario('loading', async ({ page, settings, saveScreenshot }) => {
  await openPreview(page, '/history', { ...createSeason(Date.now()), settings });
  await getButton(page, 'Dual Meet').waitFor();
  await setFaults(page, { areReadsBlocked: true });
  await pressButtons(page, 'Export CSV');
  await saveScreenshot('history-exporting');
  await pressButtons(page, 'County Final 800');
  await saveScreenshot('results-loading');
  await pressButtons(page, 'Back');
  await openTab(page, 'Roster');
  await saveScreenshot('roster-loading');
  await openTab(page, 'Settings');
  await pressButtons(page, 'Export backup');
  await saveScreenshot('backup-exporting');
  await setFaults(page, { areReadsBlocked: false, areReadsFailing: true });
  await saveScreenshot('toast-export-failed');
  await setFaults(page, { areWritesFailing: true });
  await page.getByRole('switch', { name: 'Coach mode' }).click();
  await saveScreenshot('toast-write-failed');
});

defineScenario('error screens', async ({ page, settings, saveScreenshot }) => {
  await openPreview(page, '/?fault=database-newer', { ...createSeason(Date.now()), settings });
  await getButton(page, 'Try again').waitFor();
  await saveScreenshot('startup-newer');
  await page.goto('/athlete/deleted');
  await getButton(page, 'Go to Roster').waitFor();
  await saveScreenshot('athlete-missing');

  await pressButtons(page, 'Go to Roster');
  // History formats dates as it renders. React logs the error that the boundary catches.
  await page.evaluate(() => {
    console.error = () => {};
    // eslint-disable-next-line no-extend-native
    Date.prototype.getMonth = () => {
      throw new Error('getMonth failed');
    };
  });
  await openTab(page, 'History');
  await saveScreenshot('render-failed');
});

for (const fault of ['microphone-denied', 'camera-failed', 'low-storage']) {
  defineScenario(`camera with ${fault}`, async ({ page, settings, saveScreenshot }) => {
    const race = buildHeat({ runnerCount: 1, lapCount: 4, tapCount: 1 });
    await openLiveRace(page, race, { settings, path: `/live?fault=${fault}` });
    await pressButtons(page, 'Record video');
    await saveScreenshot(`toast-${fault}`);
  });
}

defineScenario('stopped recordings', async ({ page, settings, saveScreenshot }) => {
  async function startRecording() {
    await page.getByRole('alert').waitFor({ state: 'hidden' });
    await pressButtons(page, 'Record video');
    await page.getByText(/^Maya · 0:0[1-9]/).waitFor();
  }
  const race = buildHeat({
    runnerCount: 1,
    lapCount: 4,
    tapCount: 3,
    coachMode: true,
    isExtreme: true,
  });
  await openLiveRace(page, race, { settings });

  await startRecording();
  await saveScreenshot('video-recording-coach');
  // The preview keeps a recording in memory, so a reload loses it.
  await page.reload();
  await page.getByRole('alert').waitFor();
  await saveScreenshot('toast-clip-lost');

  await startRecording();
  await pressButtons(page, 'Back');
  await saveScreenshot('toast-left-race');

  await pressButtons(page, 'Return to race');
  await startRecording();
  await setFaults(page, { isStorageFull: true });
  await page.getByRole('alert').waitFor();
  await saveScreenshot('toast-storage-full');

  await pressButtons(page, /^Finish Maya/, 'Export video', 'Export');
  await page.getByText(/^Storage is almost full/).waitFor({ state: 'hidden' });
  await saveScreenshot('video-export-no-storage');
});
