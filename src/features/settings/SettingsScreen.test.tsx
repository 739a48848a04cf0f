import { screen } from '@testing-library/react-native';

import { THEMES } from '@/themes/colors';
import { buildEndedRace, buildLaps, buildStartedRace } from '@dev/sampleData/builders';
import { launchApp, relaunchApp } from '@test/support/app';
import { tapLaps } from '@test/support/liveRace';
import { pressButtons, selectOption, toggleSwitch } from '@test/support/user';

it.each(['Coach mode', 'Voice calling'])(
  'makes %s the default of new races after a relaunch',
  async (name) => {
    const device = await launchApp('/settings', { settings: { coachMode: false, voiceOn: false } });
    await toggleSwitch(name);

    await relaunchApp(device);
    await pressButtons('New race');

    expect(screen.getByRole('switch', { name })).toBeChecked();
  },
);

it('applies the pace unit to Results after a relaunch', async () => {
  const device = await launchApp('/settings', {
    races: [buildEndedRace({ course: buildLaps(1), runners: [{ finishMs: 80_000 }] })],
  });
  await selectOption('Per km');

  await relaunchApp(device);
  await pressButtons('County Final');

  expect(screen.getByText(/3:20 \/km/)).toBeOnTheScreen();
});

it('applies the theme after a relaunch', async () => {
  const device = await launchApp('/settings');
  await selectOption('Daylight');

  await relaunchApp(device);

  expect(screen.getByText('On your marks')).toHaveStyle({
    color: THEMES.daylight.colors.textPrimary,
  });
});

it('gives the system’s sheets and keyboard the chosen theme', async () => {
  const { setColorScheme } = await launchApp('/settings');

  await selectOption('Daylight');

  expect(setColorScheme.mock.calls).toEqual([['dark'], ['light']]);
});

it('speaks a sample at the chosen rate', async () => {
  const { speech } = await launchApp('/settings');

  await selectOption('Slow');

  expect(speech.speakText).toHaveBeenCalledWith('Maya, seventy-two point four', 0.8);
});

it('calls splits at the stored rate', async () => {
  const device = await launchApp('/', {
    races: [buildStartedRace({ voiceOn: true })],
    settings: { speechRate: 1.3 },
  });

  await tapLaps(device, 'Maya Okafor', [60_000]);

  expect(device.speech.speakText).toHaveBeenCalledWith(expect.any(String), 1.3);
});

it('keeps the old value and says so when saving fails', async () => {
  const { faults } = await launchApp('/settings');
  faults.areWritesFailing = true;

  await toggleSwitch('Coach mode');

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Coach mode' })).not.toBeChecked();
});
