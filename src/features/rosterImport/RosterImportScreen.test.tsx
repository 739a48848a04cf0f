import { screen } from '@testing-library/react-native';

import { listAthletes } from '@/database/athleteRepository';
import { createRange } from '@/domain/collections';
import type { PickedFile } from '@/services/files';
import { launchApp } from '@test/support/app';
import { createPickedFile } from '@test/support/fakeDevice';
import { getButton, pressButtons } from '@test/support/user';

async function pickRosterFile(file: PickedFile | null) {
  const device = await launchApp('/roster');
  device.filePicker.pickFile.mockResolvedValue(file);
  await pressButtons('Import CSV');
  return device;
}

function createRosterFile(rowCount: number) {
  return createPickedFile(
    ['name', ...createRange(rowCount).map((index) => `Athlete ${index}`)].join('\n'),
  );
}

it('gives the row number and reason of a rejected row', async () => {
  await pickRosterFile(createPickedFile('name,bib\nIvy,1\n,2'));

  expect(screen.getByTestId('screen-list')).toHaveTextContent(/Row 3The name is empty\./);
});

it('decodes a Windows-1252 file with the phone’s decoder', async () => {
  const bytes = Uint8Array.from(Buffer.from('name\r\nZo\xEB O\x92Neil', 'latin1'));

  await pickRosterFile(createPickedFile('', { readBytes: async () => bytes }));

  expect(screen.getByText('Zoë O’Neil')).toBeOnTheScreen();
});

it('imports 500 rows', async () => {
  await pickRosterFile(createRosterFile(500));

  await pressButtons('Import 500 athletes');

  expect(screen.getByText('500 athletes')).toBeOnTheScreen();
});

it('refuses 501 rows and leaves the roster unchanged', async () => {
  const { database } = await pickRosterFile(createRosterFile(501));

  expect(screen.getByText(/the limit is 500/)).toBeOnTheScreen();
  expect(await database.runQuery(listAthletes)).toEqual([]);
});

it('refuses a 50 MB file without reading it', async () => {
  const readBytes = jest.fn();

  await pickRosterFile(createPickedFile('', { sizeBytes: 50e6, readBytes }));

  expect(screen.getByText(/over 2 MB/)).toBeOnTheScreen();
  expect(readBytes).not.toHaveBeenCalled();
});

it.each([
  ['a cancelled picker', null, 'No file chosen'],
  [
    'an unreadable file',
    createPickedFile('', { readBytes: () => Promise.reject(new Error('EACCES')) }),
    /couldn’t be read/,
  ],
  ['a file with only a header', createPickedFile('name,team'), 'Nothing to import'],
])('has a state for %s', async (_title, file, expected) => {
  await pickRosterFile(file);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('keeps the preview when changing the file is cancelled', async () => {
  const { filePicker } = await pickRosterFile(createRosterFile(3));
  filePicker.pickFile.mockResolvedValue(null);

  await pressButtons(/^Change file/);

  expect(getButton('Import 3 athletes')).toBeOnTheScreen();
});

it('imports no row when the write fails', async () => {
  const { database, faults } = await pickRosterFile(createRosterFile(3));
  faults.areWritesFailing = true;

  await pressButtons('Import 3 athletes');

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(await database.runQuery(listAthletes)).toEqual([]);
});
