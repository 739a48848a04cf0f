import { screen } from '@testing-library/react-native';
import { parse } from 'csv-parse/sync';

import {
  buildAthlete,
  buildEndedRace,
  buildLaps,
  buildReadyRace,
  SAMPLE_NAMES,
} from '@dev/sampleData/builders';

import { launchApp, relaunchApp } from './support/app';
import { createPickedFile, getSharedFile } from './support/fakeDevice';
import {
  advanceClock,
  launchRunningRace,
  readStoredRace,
  readStoredTimes,
  START_TARGET,
  tapLaps,
  touchTarget,
  waitForResults,
} from './support/liveRace';
import {
  addTypedRunners,
  fillField,
  getButton,
  openTab,
  pressButtons,
  queryButton,
  runAccessibilityAction,
  toggleCheckbox,
} from './support/user';

async function timeFourLapRace() {
  const device = await launchApp();
  await pressButtons('New race');
  await fillField('Runner name', 'Maya');
  await pressButtons('Start');
  await touchTarget(device, START_TARGET);
  await tapLaps(device, 'Maya', [60_000, 61_000, 61_000]);
  await touchTarget(device, 'Finish Maya', 58_000);
  await waitForResults();
}

test('1. START is ignored once the race is running', async () => {
  const device = await launchApp('/', { races: [buildReadyRace({ runners: [{}, {}] })] });
  await touchTarget(device, START_TARGET);

  await touchTarget(device, START_TARGET, 45_000);

  expect(screen.getByRole('timer')).toHaveTextContent('0:45.00');
});

test('2. an eleventh runner cannot be typed', async () => {
  await launchApp('/setup');

  await addTypedRunners(...SAMPLE_NAMES);

  expect(getButton('Add runner')).toBeDisabled();
  expect(screen.getByText('Maximum 10 runners')).toBeOnTheScreen();
});

test('2. an eleventh runner cannot be picked from the roster', async () => {
  await launchApp('/setup', {
    athletes: [...SAMPLE_NAMES, 'Zoe Hart'].map((name) => buildAthlete(name)),
  });
  await pressButtons('Add runners');

  for (const name of SAMPLE_NAMES) await toggleCheckbox(name);
  await fillField('Search athletes', 'Zoe');

  expect(screen.getByRole('checkbox', { name: 'Zoe Hart' })).toBeDisabled();
  expect(screen.getAllByText('Maximum 10 runners')[0]).toBeOnTheScreen();
});

test('3. FINISH records the closing split', async () => {
  await timeFourLapRace();

  expect(getButton('Maya, 4:00.00')).toBeOnTheScreen();
  expect(screen.getByTestId('result-1')).toHaveTextContent(
    /1:00\.00.*1:01\.00.*1:01\.00.*0:58\.00/,
  );
});

test('4. a faster second half is a negative split', async () => {
  await timeFourLapRace();

  expect(screen.getByText('Negative')).toBeOnTheScreen();
});

test('5. two splits project the final time', async () => {
  const device = await launchRunningRace({ course: buildLaps(8) });

  await tapLaps(device, 'Maya Okafor', [70_000, 72_000]);

  expect(screen.getByText('9:28.00')).toBeOnTheScreen();
});

test('6. the race finishes and opens Results after the last runner', async () => {
  const device = await launchRunningRace({ runners: [{}, {}, {}] });

  for (const name of SAMPLE_NAMES.slice(0, 3)) await touchTarget(device, `Finish ${name}`, 60_000);
  await waitForResults();

  expect((await readStoredRace(device)).state).toBe('finished');
  expect(screen.getByRole('heading', { name: 'Results' })).toBeOnTheScreen();
});

test('7. a split is spoken', async () => {
  const device = await launchRunningRace({ voiceOn: true });

  await tapLaps(device, 'Maya Okafor', [72_400]);

  expect(device.speech.speakText).toHaveBeenCalledWith('Maya, seventy-two point four', 1);
});

test('7. the next tap registers while speech plays', async () => {
  const device = await launchRunningRace({ voiceOn: true, runners: [{}, {}] });
  device.speech.speakText.mockReturnValue(new Promise(() => {}));
  await tapLaps(device, 'Maya Okafor', [72_400]);

  await tapLaps(device, 'Elena Ruiz', [200]);

  expect(await readStoredTimes(device)).toEqual([[72_400], [72_600]]);
});

describe('8. a roster file with an empty name and a duplicate', () => {
  beforeEach(async () => {
    const device = await launchApp('/roster', { athletes: [buildAthlete('Maya Okafor')] });
    device.filePicker.pickFile.mockResolvedValue(
      createPickedFile('name,bib\nIvy,1\n,2\nNoor,3\nMAYA OKAFOR,4\nWren,5'),
    );
    await pressButtons('Import CSV');
  });

  test.each(['3 valid', '1 rejected', '1 skipped'])('is previewed with %s', (label) => {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test('adds its valid rows on Import', async () => {
    await pressButtons('Import 3 athletes');

    expect(screen.getByText('4 athletes')).toBeOnTheScreen();
  });
});

test('9. the CSV export has one row per split', async () => {
  const race = buildEndedRace({ course: buildLaps(2), runners: [{ tapsMs: [61_000, 120_500] }] });
  const device = await launchApp('/results/race', { races: [race] });

  await pressButtons('Export CSV');

  const common = {
    race: 'County Final',
    date: '2027-05-01',
    mode: 'outdoor',
    runner: 'Maya Okafor',
    final: '2:00.50',
    classification: 'negative',
  };
  expect(parse(getSharedFile(device).text, { bom: true, columns: true })).toEqual([
    { ...common, lap: '1', split: '1:01.00', elapsed: '1:01.00' },
    { ...common, lap: '2', split: '0:59.50', elapsed: '2:00.50' },
  ]);
});

describe.each(['camera', 'microphone'] as const)('10. a denied %s', (permission) => {
  async function requestRecording() {
    const device = await launchRunningRace();
    device.camera.permission = `${permission}-denied`;
    await pressButtons('Record video');
    return device;
  }

  test('is named in a toast', async () => {
    await requestRecording();

    expect(screen.getByText(`Allow ${permission} access to record video.`)).toBeOnTheScreen();
  });

  test('links to the system settings', async () => {
    const device = await requestRecording();

    await pressButtons('Open Settings');

    expect(device.openSystemSettings).toHaveBeenCalled();
  });

  test('leaves the clock running', async () => {
    const device = await requestRecording();

    await advanceClock(device, 30_000);

    expect(screen.getByRole('timer')).toHaveTextContent('0:30.00');
  });
});

describe('11. an archived race', () => {
  beforeEach(async () => {
    await launchApp('/history', { races: [buildEndedRace()] });
    await runAccessibilityAction('County Final', 'Archive');
  });

  test('is gone from History', () => {
    expect(queryButton('County Final')).toBeNull();
  });

  test('returns to History through Restore Center', async () => {
    await openTab('Settings');

    await pressButtons('Restore Center', 'Restore County Final', 'Back');
    await openTab('History');

    expect(getButton('County Final')).toBeOnTheScreen();
  });
});

test('12. a relaunch resumes the running race', async () => {
  const device = await launchRunningRace();
  await tapLaps(device, 'Maya Okafor', [60_000]);

  await relaunchApp(device, 25_000);

  expect(screen.getByRole('timer')).toHaveTextContent('1:25.00');
  expect(screen.getByText('1/4')).toBeOnTheScreen();
});
