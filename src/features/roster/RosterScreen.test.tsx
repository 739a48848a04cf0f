import { screen } from '@testing-library/react-native';

import { listAthletes } from '@/database/athleteRepository';
import { buildAthlete } from '@dev/sampleData/builders';
import { launchApp } from '@test/support/app';
import {
  fillField,
  getButton,
  pressButtons,
  queryButton,
  runAccessibilityAction,
} from '@test/support/user';

function launchRoster() {
  return launchApp('/roster', {
    athletes: [buildAthlete('Maya Okafor'), buildAthlete('José Núñez')],
  });
}

it('adds an athlete with a normalized name and a bib that stays text', async () => {
  const { database } = await launchApp('/roster');
  await pressButtons('Add athlete');

  await fillField('Name', '  Ivy   Chen ');
  await fillField('Bib number', '007');
  await pressButtons('Save');

  expect(await database.runQuery(listAthletes)).toMatchObject([
    { name: 'Ivy Chen', team: null, bibNumber: '007' },
  ]);
});

it.each([
  ['', 'The name is empty.'],
  ['maya okafor', 'Already on your roster.'],
])('refuses the name %j', async (name, expected) => {
  await launchRoster();
  await pressButtons('Add athlete');

  await fillField('Name', name);
  await pressButtons('Save');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('keeps what was typed when saving fails', async () => {
  const { faults } = await launchRoster();
  await pressButtons('Add athlete');
  await fillField('Name', 'Ivy Chen');
  faults.areWritesFailing = true;

  await pressButtons('Save');

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ivy Chen');
});

describe('closing a form', () => {
  async function closeAfterTyping() {
    await launchRoster();
    await pressButtons('Add athlete');
    await fillField('Name', 'Ivy Chen');
    await pressButtons('Close');
  }

  it('keeps the typed text on Keep editing', async () => {
    await closeAfterTyping();

    await pressButtons('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ivy Chen');
  });

  it('drops the typed text on Discard', async () => {
    await closeAfterTyping();

    await pressButtons('Discard');

    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  it('asks nothing when an athlete is unchanged', async () => {
    await launchRoster();

    await pressButtons('Maya Okafor', 'Edit', 'Close');

    expect(screen.queryByLabelText('Name')).toBeNull();
  });
});

it('searches without regard to accents', async () => {
  await launchRoster();

  await fillField('Search athletes', 'nunez');

  expect(getButton('José Núñez')).toBeOnTheScreen();
  expect(queryButton('Maya Okafor')).toBeNull();
});

it('shows an edit in the list', async () => {
  await launchRoster();
  await pressButtons('Maya Okafor', 'Edit');

  await fillField('Team', 'Lakeside');
  await pressButtons('Save', 'Back');

  expect(getButton('Maya Okafor')).toHaveTextContent(/Lakeside/);
});

it('hides an archived athlete', async () => {
  await launchRoster();

  await runAccessibilityAction('Maya Okafor', 'Archive');

  expect(queryButton('Maya Okafor')).toBeNull();
});

it('deletes an athlete from their screen', async () => {
  await launchRoster();

  await pressButtons('Maya Okafor', 'Athlete options', 'Delete', 'Delete athlete');

  expect(screen.getByText('1 athlete')).toBeOnTheScreen();
});
