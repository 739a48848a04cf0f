import { render, screen } from '@testing-library/react-native';
import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';
import type { ReactTestInstance } from 'react-test-renderer';

import { splitIntoChunks, sumValues } from '@/domain/collections';
import { sortByResult } from '@/domain/results/runnerResult';
import { getCondensedGroupSize } from '@/domain/results/splitGroups';
import { parseTime } from '@/domain/time/parseTime';
import { buildEndedRace } from '@dev/sampleData/builders';
import { launchApp, runTimers } from '@test/support/app';
import {
  applyCorrection,
  correctionsArbitrary,
  endedRaceArbitrary,
} from '@test/support/arbitraries';
import { getSharedFile, type FakeDevice } from '@test/support/fakeDevice';
import { getButton, pressButtons } from '@test/support/user';

import { ShareCard } from './ShareCard';

const RACE = buildEndedRace({
  runners: [{ tapsMs: [60_000, 121_000, 182_000, 240_000] }, { tapsMs: [70_000] }],
});

function launchResults() {
  return launchApp('/results/race', { races: [RACE] });
}

function listTexts(node: ReactTestInstance | string): string[] {
  return typeof node === 'string' ? [node] : node.children.flatMap(listTexts);
}

function findTimesMs(text: string) {
  return (text.match(/(?<!Avg |[\d:])[\d:]+:\d\d\.\d\d/g) ?? []).map(parseTime);
}

/** Presses `buttonNames`, and returns the text of the view at the moment that it is captured. */
async function captureCardText(
  { viewCapture, fileStorage }: FakeDevice,
  ...buttonNames: (string | RegExp)[]
) {
  let cardText = '';
  viewCapture.capturePng.mockImplementation(async () => {
    cardText = listTexts(screen.getByTestId('capture-view', { includeHiddenElements: true })).join(
      ' ',
    );
    return fileStorage.addTemporaryFile({ content: 'png' });
  });
  await pressButtons(...buttonNames);
  await runTimers();
  return cardText;
}

it('captures the card at 1080 × 1350', async () => {
  const { viewCapture } = await launchResults();

  await pressButtons('Share card');

  expect(viewCapture.capturePng).toHaveBeenCalledWith(expect.anything(), {
    width: 1080,
    height: 1350,
  });
});

it('names the card after the event and date', async () => {
  const device = await launchResults();

  await pressButtons('Share card');

  expect(getSharedFile(device).name).toBe('County-Final-2027-05-01.png');
});

it('shares one runner’s card from their row', async () => {
  const cardText = await captureCardText(
    await launchResults(),
    /^Elena Ruiz/,
    'Share runner’s card',
  );

  expect(cardText).toMatch(/Elena Ruiz DNF.*Hand timed/);
  expect(cardText).not.toContain('Maya');
});

it('marks a personal record on the card', () => {
  render(<ShareCard race={RACE} recordRunnerIds={['race-1']} paceUnit="km" />);

  expect(screen.getByText('PR')).toBeOnTheScreen();
});

it('keeps only the latest shared file', async () => {
  const { fileStorage } = await launchResults();

  await pressButtons('Share card', 'Export CSV');

  expect([...fileStorage.files.keys()]).toEqual(['share/County-Final-2027-05-01.csv']);
});

it('shares text with a mail subject', async () => {
  const { shareSheet } = await launchResults();

  await pressButtons('Share text');

  expect(shareSheet.shareText).toHaveBeenCalledWith(
    expect.stringContaining('Maya Okafor: 4:00.00'),
    'County Final results, May 1, 2027',
  );
});

it('copies the text when the share sheet is unavailable', async () => {
  const { shareSheet } = await launchResults();
  shareSheet.shareText.mockRejectedValue(new Error('No activity found'));

  await pressButtons('Share text');

  expect(shareSheet.copyText).toHaveBeenCalledWith(expect.stringContaining('Maya Okafor: 4:00.00'));
  expect(screen.getByText(/the results were copied/)).toBeOnTheScreen();
});

it('ignores further taps while a share is busy', async () => {
  const { shareSheet } = await launchResults();
  shareSheet.shareFile.mockReturnValue(new Promise(() => {}));

  await pressButtons('Export CSV', 'Export CSV', 'Share card');

  expect(getButton('Export CSV')).toBeBusy();
  expect(shareSheet.shareFile).toHaveBeenCalledTimes(1);
});

it('says so when the card cannot be drawn', async () => {
  const { viewCapture } = await launchResults();
  viewCapture.capturePng.mockRejectedValue(new Error('Failed to capture view snapshot'));

  await pressButtons('Share card');

  expect(screen.getByText(/Couldn’t share that/)).toBeOnTheScreen();
});

it('shows the same times on Results, the card, the text and the CSV', async () => {
  await fc.assert(
    fc.asyncProperty(endedRaceArbitrary, correctionsArbitrary, async (recorded, corrections) => {
      const race = corrections.reduce(applyCorrection, recorded);
      const runners = sortByResult(race);
      const getExpectedTimesMs = (groupSize: number) =>
        runners.map(({ finishMs, splits }) => [
          ...(finishMs === null ? [] : [finishMs]),
          ...splitIntoChunks(
            splits.map((split) => split.splitMs),
            groupSize,
          ).map(sumValues),
        ]);
      const device = await launchApp(`/results/${race.id}`, { races: [race] });

      const cardText = await captureCardText(device, 'Share card');
      await pressButtons('Share text', 'Export CSV');
      const csvRows: Record<string, string>[] = parse(getSharedFile(device).text, {
        bom: true,
        columns: true,
      });
      const csvTimesMs = runners
        .map(({ displayName }) => csvRows.filter((row) => row.runner === displayName))
        .map((rows) => findTimesMs([rows[0].final, ...rows.map((row) => row.split)].join(' ')));
      // Without scrolling, the list renders only its first runners.
      const screenTimesMs = screen
        .getAllByTestId(/^result-/)
        .map((card) => findTimesMs(listTexts(card).join(' ')));
      screen.unmount();

      expect(screenTimesMs).toEqual(getExpectedTimesMs(1).slice(0, screenTimesMs.length));
      expect(csvTimesMs).toEqual(getExpectedTimesMs(1));
      expect(findTimesMs(device.shareSheet.shareText.mock.lastCall[0])).toEqual(
        getExpectedTimesMs(1).flat(),
      );
      expect(findTimesMs(cardText)).toEqual(getExpectedTimesMs(getCondensedGroupSize(race)).flat());
    }),
    { numRuns: 20 },
  );
});
