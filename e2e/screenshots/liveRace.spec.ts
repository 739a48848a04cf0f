import { buildCourse, buildReadyRace, buildStartedRace } from '@dev/sampleData/builders';

import { defineScenario } from './scenario';
import { getButton, openLiveRace, pressButtons, setFaults } from '../support/preview';
import { buildHeat, createHeatOptions } from '../support/sampleRaces';

for (const layout of ['standard', 'coach']) {
  const coachMode = layout === 'coach';

  for (const runnerCount of [1, 2, 3, 4, 5, 6, 7, 8, 9, 10]) {
    defineScenario(`live ${layout} ${runnerCount}`, async ({ page, settings, saveScreenshot }) => {
      const race = buildHeat({
        runnerCount,
        lapCount: 8,
        tapCount: 4,
        coachMode,
        hasGoals: runnerCount < 5,
      });
      await openLiveRace(page, race, { settings });
      await saveScreenshot(`live-${layout}-${runnerCount}`);
    });
  }

  defineScenario(`live ${layout} extreme`, async ({ page, settings, saveScreenshot }) => {
    const race = buildHeat({
      runnerCount: 10,
      lapCount: 100,
      tapCount: 98,
      coachMode,
      hasGoals: true,
      isExtreme: true,
    });
    await openLiveRace(page, race, { settings });
    await pressButtons(page, /^Finish Maya/, 'Stop', /^Mark Elena/, /^Split Ivy/);
    await saveScreenshot(`live-${layout}-extreme`);
    await page.getByTestId('card-4').click({ position: { x: 80, y: 14 }, delay: 900 });
    await saveScreenshot(`live-${layout}-undo`);
  });

  defineScenario(`live ${layout} ready`, async ({ page, settings, saveScreenshot }) => {
    await openLiveRace(
      page,
      buildReadyRace(createHeatOptions({ runnerCount: 4, lapCount: 4, coachMode })),
      { settings },
    );
    await saveScreenshot(`live-${layout}-ready`);
  });
}

defineScenario('live dialogs', async ({ page, settings, saveScreenshot }) => {
  const race = buildHeat({ runnerCount: 7, lapCount: 4, tapCount: 0 });
  await openLiveRace(page, race, { settings, path: '/live?fault=camera-denied' });
  await pressButtons(page, 'Stop');
  await saveScreenshot('live-stop');
  await pressButtons(page, 'Keep timing', 'Record video');
  await saveScreenshot('live-camera-choice');
  await pressButtons(page, 'Maya Okafor');
  await saveScreenshot('live-camera-denied');
  await setFaults(page, { areWritesFailing: true });
  await pressButtons(page, 'Split Priya Nair');
  await saveScreenshot('live-write-failed');
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await saveScreenshot('live-unsaved');
  await pressButtons(page, 'Stop', 'Stop race');
  await getButton(page, 'Share card').waitFor();
  await saveScreenshot('results-unsaved');
  await setFaults(page, { areWritesFailing: false });
  await page.getByText('The race is saved.').waitFor();
  await saveScreenshot('toast-race-saved');
});

defineScenario('live cross country', async ({ page, settings, saveScreenshot }) => {
  const race = buildStartedRace({
    eventName: 'Ridge Park',
    course: buildCourse('xc', { presetDistanceM: null, lapLengthText: '', totalLapsText: '' }),
    runners: [{ tapsMs: [351_200], finishMs: 702_400 }, { tapsMs: [363_950] }, {}],
  });
  await openLiveRace(page, race, { settings });
  await saveScreenshot('live-open-checkpoints');
  await page.getByTestId('card-3').click({ position: { x: 80, y: 14 }, delay: 900 });
  await saveScreenshot('toast-nothing-to-undo');
});
