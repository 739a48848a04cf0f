import { screen } from '@testing-library/react-native';

import { readBackup } from '@/database/backupRepository';
import { serializeBackup } from '@/domain/backup/backup';
import { SAMPLE_EPOCH_MS } from '@dev/sampleData/builders';
import { createSeason } from '@dev/sampleData/season';
import { launchApp } from '@test/support/app';
import { createPickedFile, getSharedFile, type FakeDevice } from '@test/support/fakeDevice';
import { pressButtons } from '@test/support/user';

const SEASON = createSeason(SAMPLE_EPOCH_MS);

async function pickBackup(device: FakeDevice, text: string) {
  device.filePicker.pickFile.mockResolvedValue(createPickedFile(text));
  await pressButtons('Import backup');
}

it('moves a season to a new phone', async () => {
  const oldDevice = await launchApp('/settings', SEASON);
  await pressButtons('Export backup');
  screen.unmount();

  const newDevice = await launchApp('/settings');
  await pickBackup(newDevice, getSharedFile(oldDevice).text);
  await pressButtons('Import');

  expect(await readBackup(newDevice.database)).toEqual(await readBackup(oldDevice.database));
});

it('previews only what is new', async () => {
  const device = await launchApp('/settings', { ...SEASON, races: SEASON.races.slice(2) });

  await pickBackup(device, serializeBackup(SEASON));

  expect(screen.getByLabelText('2 races')).toBeOnTheScreen();
  expect(screen.getByLabelText('0 athletes')).toBeOnTheScreen();
});

it('applies imported settings at once', async () => {
  await pickBackup(
    await launchApp('/settings'),
    serializeBackup({ ...SEASON, settings: { paceUnit: 'km' } }),
  );

  await pressButtons('Import');

  expect(screen.getByRole('radio', { name: 'Per km' })).toBeChecked();
});

it('names the cause of a refusal', async () => {
  await pickBackup(await launchApp('/settings'), serializeBackup(SEASON).slice(0, 500));

  expect(screen.getByText(/damaged or incomplete/)).toBeOnTheScreen();
});
