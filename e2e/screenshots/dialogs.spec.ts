import { buildAthlete, buildReadyRace } from '@dev/sampleData/builders';

import { defineScenario } from './scenario';
import {
  fillField,
  getButton,
  openLiveRace,
  openPreview,
  pickFile,
  pressButtons,
  setFaults,
} from '../support/preview';
import { buildIrregularRace } from '../support/sampleRaces';

defineScenario('import without a file', async ({ page, settings, saveScreenshot }) => {
  await openPreview(page, '/settings', { settings });
  const chooser = page.waitForEvent('filechooser');
  await pressButtons(page, 'Import backup');
  await saveScreenshot('import-opening');
  await (await chooser).element().dispatchEvent('cancel');
  await saveScreenshot('import-cancelled');
  await pickFile(page, 'Choose file', 'backup.json', '{"format":"bell-lap-backup","version":2}');
  await saveScreenshot('backup-refused');
});

defineScenario('results dialogs', async ({ page, settings, saveScreenshot }) => {
  const races = [{ ...buildIrregularRace(), endEpochMs: Date.now() }];
  await openPreview(page, '/results/race', {
    races,
    athletes: [buildAthlete('Ivy Chen')],
    settings,
  });
  await pressButtons(page, 'Share text');
  await saveScreenshot('results-resumable-copied');
  await pressButtons(page, /^Maya/, 'Link to an athlete');
  await saveScreenshot('correction-link');
  await pressButtons(
    page,
    'Close',
    /^Maya/,
    'Edit, move or delete a split',
    /^Edit split 2/,
    'Move to another runner',
  );
  await saveScreenshot('correction-move');
  await pressButtons(page, 'Elena Ruiz', 'Resume race');
  await saveScreenshot('results-resume-dialog');
  await pressButtons(page, 'Cancel', 'Race options', 'Revert to recorded times');
  await saveScreenshot('correction-revert');
  await pressButtons(page, 'Cancel', 'Race options', 'Rename event');
  await fillField(page, 'Event name', 'State Final');
  await setFaults(page, { areWritesFailing: true });
  await pressButtons(page, 'Save');
  await saveScreenshot('rename-write-failed');
  await page.goto('/results/deleted');
  await page.getByText('No results').waitFor();
  await saveScreenshot('results-missing');
});

defineScenario('video dialogs', async ({ page, settings, saveScreenshot }) => {
  await openLiveRace(page, buildReadyRace(), { settings });
  await pressButtons(page, 'Record video', 'Back');
  await saveScreenshot('video-discard-dialog');
  await pressButtons(
    page,
    'Cancel',
    'Start clock',
    'End clip',
    'Record video',
    'Zoom: Wide',
    'Finish Maya Okafor',
    'Export video',
  );
  await getButton(page, 'Export').waitFor();
  await saveScreenshot('video-two-clips');
  await pressButtons(page, 'Delete clip');
  await saveScreenshot('video-delete-dialog');
  await pressButtons(page, 'Delete');
  await page.getByRole('radiogroup', { name: 'Clip' }).waitFor({ state: 'hidden' });
  await pressButtons(page, 'Delete clip', 'Delete');
  await saveScreenshot('video-no-clips');
});
