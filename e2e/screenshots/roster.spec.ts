import { buildAthlete } from '@dev/sampleData/builders';
import { createSeason } from '@dev/sampleData/season';

import { defineScenario } from './scenario';
import { fillField, openPreview, pickFile, pressButtons } from '../support/preview';

defineScenario('roster changes', async ({ page, settings, saveScreenshot }) => {
  await openPreview(page, '/roster', { ...createSeason(Date.now()), settings });
  await fillField(page, 'Search athletes', 'Zara');
  await saveScreenshot('roster-no-matches');
  await pressButtons(page, 'Add athlete');
  await fillField(page, 'Name', 'Zara Quinn');
  await pressButtons(page, 'Save');
  await saveScreenshot('toast-athlete-added');
  await pressButtons(page, 'Zara Quinn');
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await saveScreenshot('athlete-empty');
  await pressButtons(page, 'Edit');
  await saveScreenshot('athlete-edit');
  await pressButtons(page, 'Close', 'Athlete options');
  await saveScreenshot('athlete-menu');
  await pressButtons(page, 'Delete', 'Delete athlete');
  await saveScreenshot('toast-athlete-deleted');
});

defineScenario('roster import', async ({ page, settings, saveScreenshot }) => {
  await openPreview(page, '/roster', { athletes: [buildAthlete('Maya Okafor')], settings });
  await pressButtons(page, 'Add athlete', 'Save');
  await saveScreenshot('athlete-form');
  await pressButtons(page, 'Close');
  await pickFile(page, 'Import CSV', 'teams.csv', 'team,bib\nRidgeview,1');
  await saveScreenshot('import-refused');
  await pickFile(page, 'Choose another file', 'old-roster.csv', 'name\nMaya Okafor');
  await saveScreenshot('import-nothing');
  const rows =
    'name,team,bib\nIvy Chen,Ridgeview,212\nNoor Haddad,Ridgeview,208\n,Ridgeview,9\nWren Park,Ridgeview,215\nmaya okafor';
  await pickFile(page, /^Change file/, 'spring-roster.csv', rows);
  await saveScreenshot('import-preview');
  await pressButtons(page, 'Import 3 athletes');
  await saveScreenshot('toast-roster-imported');
});
