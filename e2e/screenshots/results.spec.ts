import { createSeason } from '@dev/sampleData/season';

import { defineScenario } from './scenario';
import {
  downloadFile,
  fillField,
  getButton,
  openPreview,
  pressButtons,
  selectOption,
  test,
} from '../support/preview';
import { buildHeat, buildIrregularRace } from '../support/sampleRaces';

defineScenario('results', async ({ page, settings, saveScreenshot }) => {
  await openPreview(page, '/results/meet-0', { ...createSeason(Date.now()), settings });
  await getButton(page, 'Share card').waitFor();
  await saveScreenshot('results');
  await getButton(page, 'Race again').scrollIntoViewIfNeeded();
  await saveScreenshot('results-chart');
});

defineScenario('results extreme', async ({ page, settings, saveScreenshot }) => {
  await openPreview(page, '/results/race', {
    races: [buildHeat({ runnerCount: 10, lapCount: 100, isExtreme: true })],
    settings,
  });
  await selectOption(page, 'Cumulative');
  await saveScreenshot('results-extreme');
});

defineScenario('results large chart', async ({ page, settings, saveScreenshot }) => {
  await openPreview(page, '/results/race', {
    races: [buildHeat({ runnerCount: 10, lapCount: 25 })],
    settings,
  });
  // The list renders more runners each time that it reaches its end.
  while (!(await page.getByTestId('result-10').isVisible())) {
    await getButton(page, 'Race again').scrollIntoViewIfNeeded();
  }
  await getButton(page, 'Race again').scrollIntoViewIfNeeded();
  await saveScreenshot('results-chart-large');
  await selectOption(page, 'Tess');
  await saveScreenshot('results-chart-selected');
});

defineScenario('results corrections', async ({ page, settings, saveScreenshot }) => {
  await openPreview(page, '/results/race', { races: [buildIrregularRace()], settings });
  await getButton(page, 'Share card').waitFor();
  await saveScreenshot('results-stopped');
  await pressButtons(page, /^Elena/);
  await saveScreenshot('correction-menu');
  await pressButtons(page, 'Insert a missed split');
  await saveScreenshot('correction-insert');
  await pressButtons(page, 'Insert split', /^Elena/, 'Edit, move or delete a split');
  await saveScreenshot('correction-splits');
  await pressButtons(page, /^Edit split 2/);
  await fillField(page, 'Time on the race clock', '4:10');
  await pressButtons(page, 'Save');
  await saveScreenshot('correction-refused');
  await pressButtons(page, 'Close');
  await saveScreenshot('correction-discard');
  await pressButtons(page, 'Discard', /^Maya/, 'Enter official time');
  await fillField(page, 'Official time', '4:55.62');
  await saveScreenshot('correction-official');
  await pressButtons(page, 'Save');
  await saveScreenshot('correction-shift');
  await pressButtons(page, 'Shift 2 runners');
  await saveScreenshot('results-corrected');
  await pressButtons(page, 'Race options');
  await saveScreenshot('results-menu');
  await pressButtons(page, 'Close', /^Maya/, 'Rename runner');
  await saveScreenshot('correction-rename');
});

const CARD_SIZES = [
  [1, 1],
  [1, 4],
  [1, 25],
  [2, 4],
  [3, 4],
  [3, 8],
  [5, 10],
  [6, 4],
  [10, 10],
  [10, 100],
];
const CARD_RACES = {
  ...Object.fromEntries(
    CARD_SIZES.map(([runnerCount, lapCount]) => [
      `${runnerCount}x${lapCount}`,
      buildHeat({ runnerCount, lapCount }),
    ]),
  ),
  ...Object.fromEntries(
    [1, 2, 10].map((runnerCount) => [
      `long-names-${runnerCount}`,
      buildHeat({ runnerCount, lapCount: 100, isExtreme: true }),
    ]),
  ),
  dnf: buildIrregularRace(),
};

for (const [name, race] of Object.entries(CARD_RACES)) {
  test(`share card ${name}`, async ({ page }) => {
    await openPreview(page, '/results/race', { races: [race] });
    const download = await downloadFile(page, 'Share card');
    await download.saveAs(`screenshots/cards/${name}.png`);
  });
}
