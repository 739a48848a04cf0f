import { screen } from '@testing-library/react-native';

import { buildEndedRace } from '@dev/sampleData/builders';
import { launchApp, relaunchApp } from '@test/support/app';
import { advanceClock, launchRunningRace } from '@test/support/liveRace';
import { getButton, pressButtons } from '@test/support/user';

describe('an unreadable database', () => {
  async function launchWithFailingReads() {
    const device = await launchApp('/', { races: [buildEndedRace()] });
    device.faults.areReadsFailing = true;
    await relaunchApp(device);
    return device;
  }

  it('gets an error screen', async () => {
    await launchWithFailingReads();

    expect(screen.getByText('Couldn’t open your races')).toBeOnTheScreen();
  });

  it('opens with the same data on a retry', async () => {
    const { faults } = await launchWithFailingReads();
    faults.areReadsFailing = false;

    await pressButtons('Try again');

    expect(getButton('County Final')).toBeOnTheScreen();
  });
});

it('asks for an update when the database is newer', async () => {
  const device = await launchApp();
  device.sqlite.exec('PRAGMA user_version = 99');

  await relaunchApp(device);

  expect(screen.getByText('Update Bell Lap')).toBeOnTheScreen();
});

it('returns to the running race after a render error', async () => {
  const device = await launchRunningRace({ voiceOn: true });
  const errorSpy = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  device.speech.startEngine.mockImplementationOnce(() => {
    throw new Error('Effect failed');
  });
  await pressButtons('Back', 'Return to race');
  errorSpy.mockClear();

  await advanceClock(device, 9000);
  await pressButtons('Try again');

  expect(screen.getByRole('timer')).toHaveTextContent('0:09.00');
});
