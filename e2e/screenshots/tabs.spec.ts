import { serializeBackup } from '@/domain/backup/backup';
import { buildAthlete, buildTemplate } from '@dev/sampleData/builders';
import { createSeason } from '@dev/sampleData/season';

import { defineScenario } from './scenario';
import {
  fillField,
  getButton,
  openPreview,
  openTab,
  pickFile,
  pressButtons,
  setFaults,
} from '../support/preview';
import { buildHeat, buildIrregularRace, LONG_EVENT_NAME, LONG_NAMES } from '../support/sampleRaces';
import { swipeLeft } from '../support/touch';

const DATA_SETS = {
  empty: {},
  season: createSeason(Date.now()),
  extreme: {
    athletes: LONG_NAMES.map((name) =>
      buildAthlete(name, { team: LONG_EVENT_NAME, bibNumber: '0012345678' }),
    ),
    templates: [buildTemplate(LONG_EVENT_NAME)],
    races: [
      buildHeat({ id: 'long', runnerCount: 10, lapCount: 100, isExtreme: true }),
      buildIrregularRace(),
    ],
  },
};

for (const [dataName, data] of Object.entries(DATA_SETS)) {
  defineScenario(`tabs ${dataName}`, async ({ page, settings, saveScreenshot }) => {
    await openPreview(page, '/', { ...data, settings });
    for (const tabName of ['Race', 'History', 'Roster']) {
      await openTab(page, tabName);
      await saveScreenshot(`tab-${tabName.toLowerCase()}-${dataName}`);
    }
    if (dataName === 'empty') return;
    await fillField(page, 'Search athletes', 'Maya');
    await pressButtons(page, /^Maya/);
    await saveScreenshot(`athlete-${dataName}`);
  });
}

defineScenario('archive and settings', async ({ page, settings, saveScreenshot }) => {
  await openPreview(page, '/', { ...DATA_SETS.season, settings });
  await pressButtons(page, 'Options for Indoor 3000');
  await saveScreenshot('template-menu');
  await pressButtons(page, 'Archive');
  await openTab(page, 'History');
  await swipeLeft(page, getButton(page, 'County Final 800'));
  await saveScreenshot('history-swiped');
  await pressButtons(page, 'Archive');
  await fillField(page, 'Search events or runners', 'steeplechase');
  await saveScreenshot('history-no-matches');
  await getButton(page, 'Undo').waitFor({ state: 'hidden' });
  await openTab(page, 'Settings');
  await saveScreenshot('settings');
  await page.getByText(/^Version/).scrollIntoViewIfNeeded();
  await saveScreenshot('settings-end');
  await pressButtons(page, 'Restore Center');
  await saveScreenshot('restore-center');
  await pressButtons(page, 'Delete permanently County Final 800');
  await saveScreenshot('delete-dialog');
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
});

defineScenario('backup and errors', async ({ page, settings, saveScreenshot }) => {
  await openPreview(page, '/settings', { settings });
  await pickFile(page, 'Import backup', 'Bell-Lap-backup.json', serializeBackup(DATA_SETS.season));
  await saveScreenshot('backup-preview');
  await pressButtons(page, 'Back', 'Restore Center');
  await saveScreenshot('restore-center-empty');
  await setFaults(page, { areReadsFailing: true });
  await pressButtons(page, 'Back', 'Restore Center');
  await saveScreenshot('read-failed');
  await page.goto('/?fault=database-unreadable');
  await getButton(page, 'Try again').waitFor();
  await saveScreenshot('startup-failed');
});
