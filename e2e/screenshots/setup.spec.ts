import { createSeason } from '@dev/sampleData/season';

import { defineScenario } from './scenario';
import { fillField, getButton, openPreview, pressButtons, selectOption } from '../support/preview';
import { LONG_NAMES } from '../support/sampleRaces';

defineScenario('setup from nothing', async ({ page, settings, saveScreenshot }) => {
  await openPreview(page, '/', { settings });
  await pressButtons(page, 'New race');
  await saveScreenshot('setup-empty');
  await pressButtons(page, 'Add runners');
  await saveScreenshot('setup-roster-empty');
  await pressButtons(page, 'Done');
  await fillField(page, 'Lap length', '20');
  await pressButtons(page, 'Start');
  await saveScreenshot('setup-errors');
  await selectOption(page, 'Cross Country');
  await saveScreenshot('setup-cross-country');
  await selectOption(page, 'Typed');
  await fillField(page, 'Meters from the start', '1200, 3000');
  await saveScreenshot('setup-typed-checkpoints');
  for (const name of LONG_NAMES) {
    await fillField(page, 'Runner name', name);
    await pressButtons(page, 'Add runner');
  }
  await getButton(page, /^Remove Jo/).scrollIntoViewIfNeeded();
  await saveScreenshot('setup-extreme');
  await pressButtons(page, 'Back');
  await saveScreenshot('setup-discard');
});

defineScenario('setup from a template', async ({ page, settings, saveScreenshot }) => {
  await openPreview(page, '/', { ...createSeason(Date.now()), settings });
  await pressButtons(page, 'Varsity 1600', 'Set goal for Maya Okafor');
  await saveScreenshot('setup-goal');
  await pressButtons(page, /^Use personal record/);
  await saveScreenshot('setup');
  await pressButtons(page, 'Add runners');
  await saveScreenshot('setup-roster');
  await pressButtons(page, 'Done', 'Reorder');
  await selectOption(page, '1500 m');
  await saveScreenshot('setup-reorder');
  await pressButtons(page, 'Save as template');
  await saveScreenshot('setup-save-template');
  await pressButtons(page, 'Close', 'Start', 'Start clock', 'Back');
  await saveScreenshot('home-running');
  await pressButtons(page, 'Indoor 3000', 'Start');
  await saveScreenshot('toast-race-running');
});
