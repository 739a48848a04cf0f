import { serializeBackup } from '@/domain/backup/backup';
import { HOUR_MS } from '@/domain/time/formatTime';
import {
  buildAthlete,
  buildEndedRace,
  buildLaps,
  buildTemplate,
  SAMPLE_EPOCH_MS,
} from '@dev/sampleData/builders';
import { createSeason } from '@dev/sampleData/season';
import { simulateTaps } from '@dev/sampleData/simulateTaps';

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
import { buildIrregularRace, LONG_EVENT_NAME, LONG_NAMES } from '../support/sampleRaces';
import { swipeLeft } from '../support/touch';

const LONG_ATHLETES = LONG_NAMES.map((name) =>
  buildAthlete(name, { team: LONG_EVENT_NAME, bibNumber: '0012345678' }),
);

const DATA_SETS = {
  empty: {},
  season: createSeason(Date.now()),
  extreme: {
    athletes: LONG_ATHLETES,
    templates: [buildTemplate(LONG_EVENT_NAME)],
    races: [
      ...[0, 1].map((index) =>
        buildEndedRace({
          id: `long-${index}`,
          eventName: LONG_EVENT_NAME,
          course: buildLaps(100),
          startEpochMs: SAMPLE_EPOCH_MS - index * 100 * HOUR_MS,
          runners: LONG_ATHLETES.map((athlete) => ({
            athlete,
            tapsMs: simulateTaps(buildLaps(100), 76_000 + index * 900, 3),
          })),
        }),
      ),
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
  await pressButtons(page, 'Rename');
  await saveScreenshot('template-rename');
  await pressButtons(page, 'Close', 'Options for Indoor 3000', 'Archive');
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
  await pressButtons(page, 'Cancel', 'Restore County Final 800');
  await saveScreenshot('toast-restored');
});

defineScenario('backup and errors', async ({ page, settings, saveScreenshot }) => {
  await openPreview(page, '/settings', { settings });
  await pickFile(page, 'Import backup', 'Bell-Lap-backup.json', serializeBackup(DATA_SETS.season));
  await saveScreenshot('backup-preview');
  await pressButtons(page, 'Import');
  await saveScreenshot('toast-backup-imported');
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await pickFile(page, 'Import backup', 'Bell-Lap-backup.json', serializeBackup(DATA_SETS.season));
  await saveScreenshot('backup-nothing-new');
  await pressButtons(page, 'Done', 'Restore Center');
  await saveScreenshot('restore-center-empty');
  await setFaults(page, { areReadsFailing: true });
  await pressButtons(page, 'Back', 'Restore Center');
  await saveScreenshot('read-failed');
  await page.goto('/?fault=database-unreadable');
  await getButton(page, 'Try again').waitFor();
  await saveScreenshot('startup-failed');
});
