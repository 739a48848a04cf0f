import { fireEvent, screen } from '@testing-library/react-native';
import { parse } from 'csv-parse/sync';

import { buildEndedRace, SAMPLE_EPOCH_MS } from '@dev/sampleData/builders';
import { createLargeHistory } from '@dev/sampleData/largeHistory';
import { createSeason } from '@dev/sampleData/season';
import { launchApp, runTimers } from '@test/support/app';
import { getSharedFile } from '@test/support/fakeDevice';
import {
  fillField,
  getButton,
  openTab,
  pressButtons,
  queryButton,
  runAccessibilityAction,
  selectOption,
} from '@test/support/user';

const SEASON = createSeason(SAMPLE_EPOCH_MS);

function listEventNames(): string[] {
  return screen
    .getByTestId('screen-list')
    .props.data.map((race: { eventName: string }) => race.eventName);
}

it('says where races will appear', async () => {
  await launchApp('/history');

  expect(screen.getByText('Races you time appear here.')).toBeOnTheScreen();
});

it('groups races by month, newest first', async () => {
  await launchApp('/history', SEASON);

  expect(screen.getByTestId('screen-list')).toHaveTextContent(
    /^April 2027.*County Final 1600.*Dual Meet.*March 2027.*Spring Relays/,
  );
});

it('marks a stopped race', async () => {
  await launchApp('/history', { races: [buildEndedRace()] });

  expect(screen.getByText('Stopped')).toBeOnTheScreen();
});

it('searches by runner', async () => {
  await launchApp('/history', SEASON);

  await fillField('Search events or runners', 'ivy');

  expect(listEventNames()).toEqual(['Distance Night 3200']);
});

it('filters by mode', async () => {
  await launchApp('/history', SEASON);

  await selectOption('Cross Country');

  expect(listEventNames()).toEqual(['Ridge Park 5K', 'Lakeside 5K']);
});

it('loads the next page at the end of the list', async () => {
  await launchApp('/history', createLargeHistory(45, SAMPLE_EPOCH_MS));

  fireEvent(screen.getByTestId('screen-list'), 'endReached');
  await runTimers();

  expect(listEventNames()).toHaveLength(40);
});

it('exports every race of the filter, beyond the loaded page', async () => {
  const device = await launchApp('/history', createLargeHistory(48, SAMPLE_EPOCH_MS));
  await selectOption('Outdoor');

  await pressButtons('Export CSV');

  const rows: Record<string, string>[] = parse(getSharedFile(device).text, {
    bom: true,
    columns: true,
  });
  expect(new Set(rows.map((row) => row.race)).size).toBe(32);
});

it('undoes an archive', async () => {
  await launchApp('/history', { races: [buildEndedRace()] });
  await runAccessibilityAction('County Final', 'Archive');

  await pressButtons('Undo');

  expect(getButton('County Final')).toBeOnTheScreen();
});

it('keeps a race when its deletion is cancelled', async () => {
  await launchApp('/history', { races: [buildEndedRace()] });
  await runAccessibilityAction('County Final', 'Delete');

  await pressButtons('Cancel');

  expect(getButton('County Final')).toBeOnTheScreen();
});

it('deletes a race with only its own video files', async () => {
  const { fileStorage } = await launchApp('/history', { races: [buildEndedRace()] });
  for (const path of ['race/a/clip.mp4', 'race/a/export.mp4', 'race2/b/clip.mp4']) {
    fileStorage.writeText(`documents/videos/${path}`, '');
  }
  await runAccessibilityAction('County Final', 'Delete');

  await pressButtons('Delete race');

  expect(queryButton('County Final')).toBeNull();
  expect([...fileStorage.files.keys()]).toEqual(['documents/videos/race2/b/clip.mp4']);
});

it('says so when an archive cannot be saved', async () => {
  const { faults } = await launchApp('/history', { races: [buildEndedRace()] });
  faults.areWritesFailing = true;

  await runAccessibilityAction('County Final', 'Archive');

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
});

it('retries a failed read', async () => {
  const { faults } = await launchApp('/', SEASON);
  faults.areReadsFailing = true;
  await openTab('History');

  faults.areReadsFailing = false;
  await pressButtons('Try again');

  expect(getButton('Dual Meet')).toBeOnTheScreen();
});
