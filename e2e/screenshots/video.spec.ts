import { defineScenario } from './scenario';
import { getButton, openLiveRace, pressButtons } from '../support/preview';
import { buildHeat } from '../support/sampleRaces';

defineScenario('video of one runner', async ({ page, settings, saveScreenshot }) => {
  const race = buildHeat({ runnerCount: 1, lapCount: 4, tapCount: 3, hasGoals: true });
  await openLiveRace(page, race, {
    settings,
    path: '/live?fault=render-failed',
    sinceLastTapMs: 68_000,
  });
  await pressButtons(page, 'Record video');
  await saveScreenshot('video-recording');
  await pressButtons(page, 'Finish Maya Okafor');
  await saveScreenshot('video-race-over');
  await pressButtons(page, 'End clip', 'Export video');
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await saveScreenshot('video-export');
  await pressButtons(page, 'Play');
  await getButton(page, 'Pause').waitFor();
  await getButton(page, 'Play').waitFor();
  await pressButtons(page, 'Export');
  await saveScreenshot('video-rendering');
  await page.getByRole('alert').waitFor();
  await saveScreenshot('video-render-failed');
  // The preview keeps clips in memory, so a reload loses the file.
  await page.reload();
  await getButton(page, 'Remove clip').waitFor();
  await saveScreenshot('video-missing');
});

for (const runnerCount of [2, 10]) {
  defineScenario(
    `video among ${runnerCount} runners`,
    async ({ page, settings, saveScreenshot }) => {
      await openLiveRace(page, buildHeat({ runnerCount, lapCount: 8, tapCount: 4 }), { settings });
      await pressButtons(page, 'Record video', 'Maya Okafor');
      await saveScreenshot(`video-recording-${runnerCount}`);
    },
  );
}
