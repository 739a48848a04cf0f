import { screen } from '@testing-library/react-native';

import { buildAthlete, buildEndedRace, buildTemplate } from '@dev/sampleData/builders';
import { launchApp } from '@test/support/app';
import { getButton, openTab, pressButtons, queryButton } from '@test/support/user';

function launchRestoreCenter() {
  return launchApp('/restore', {
    races: [{ ...buildEndedRace(), archived: true }],
    templates: [{ ...buildTemplate('Varsity'), archived: true }],
    athletes: [buildAthlete('Ivy Chen', { archived: true })],
  });
}

it('lists races, then templates, then athletes', async () => {
  await launchRestoreCenter();

  expect(screen.getByTestId('screen-list')).toHaveTextContent(/County Final.*Varsity.*Ivy Chen/);
});

it.each([
  ['Varsity', 'Race'],
  ['Ivy Chen', 'Roster'],
])('restores %s to the %s tab', async (name, tabName) => {
  await launchRestoreCenter();

  await pressButtons(`Restore ${name}`, 'Back');
  await openTab(tabName);

  expect(getButton(name)).toBeOnTheScreen();
});

it('deletes a race permanently, with its videos', async () => {
  const { fileStorage } = await launchRestoreCenter();
  fileStorage.writeText('documents/videos/race/a/clip.mp4', '');

  await pressButtons('Delete permanently County Final', 'Delete race');

  expect(queryButton('Restore County Final')).toBeNull();
  expect(fileStorage.files.size).toBe(0);
});
