import { screen } from '@testing-library/react-native';

import { getActiveRace } from '@/database/raceRepository';
import { listTemplates } from '@/database/templateRepository';
import { extractSetup } from '@/domain/race/race';
import { buildAthlete, buildCourse, buildTemplate } from '@dev/sampleData/builders';
import { launchApp } from '@test/support/app';
import {
  addTypedRunners,
  fillField,
  getButton,
  pressButtons,
  toggleSwitch,
} from '@test/support/user';

const athlete = buildAthlete('Maya Okafor');
const template = buildTemplate('Varsity', {
  course: buildCourse('outdoor', { presetDistanceM: 1500, partialLap: 'last' }),
  coachMode: true,
  runners: [{ name: 'Guest' }, { athlete, goalMs: 275_000 }],
});

function launchWithTemplate() {
  return launchApp('/', { athletes: [athlete], templates: [template] });
}

it('says that there are no templates', async () => {
  await launchApp();

  expect(screen.getByText('No templates yet.')).toBeOnTheScreen();
});

it('reaches START in two taps, with every setting and runner', async () => {
  const { database } = await launchWithTemplate();

  await pressButtons('Varsity', 'Start');

  expect(getButton('Start clock')).toBeOnTheScreen();
  expect(await database.runQuery(getActiveRace)).toMatchObject(extractSetup(template));
});

it('loads without an archived athlete', async () => {
  await launchApp('/', { athletes: [{ ...athlete, archived: true }], templates: [template] });

  await pressButtons('Varsity');

  expect(screen.getByText('Runners · 1 of 10')).toBeOnTheScreen();
});

it('saves typed runners in order, with the settings', async () => {
  const { database } = await launchApp('/setup');
  await addTypedRunners('Wren', 'Ann');
  await toggleSwitch('Coach mode');

  await pressButtons('Save as template', 'Save template');

  expect(await database.runQuery(listTemplates)).toMatchObject([
    { name: '1600 m', coachMode: true, runners: [{ displayName: 'Wren' }, { displayName: 'Ann' }] },
  ]);
});

it.each([
  ['Update template', [1]],
  ['Save as new', [1, 2]],
])('handles "%s" for a loaded template', async (buttonName, expectedRunnerCounts) => {
  const { database } = await launchWithTemplate();

  await pressButtons('Varsity', 'Remove Guest', 'Save as template', buttonName);

  expect((await database.runQuery(listTemplates)).map(({ runners }) => runners.length)).toEqual(
    expectedRunnerCounts,
  );
});

it('keeps the typed name when saving fails', async () => {
  const { faults } = await launchApp('/setup');
  await pressButtons('Save as template');
  await fillField('Template name', 'Tuesday');
  faults.areWritesFailing = true;

  await pressButtons('Save template');

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Template name')).toHaveDisplayValue('Tuesday');
});

it('renames a template', async () => {
  await launchWithTemplate();
  await pressButtons('Options for Varsity', 'Rename');

  await fillField('Template name', 'Junior');
  await pressButtons('Save');

  expect(getButton('Junior')).toBeOnTheScreen();
});

it('deletes a template after confirmation', async () => {
  const { database } = await launchWithTemplate();

  await pressButtons('Options for Varsity', 'Delete', 'Delete template');

  expect(await database.runQuery(listTemplates)).toEqual([]);
});
