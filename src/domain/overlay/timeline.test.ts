import * as fc from 'fast-check';

import { buildEndedRace, buildLaps } from '@dev/sampleData/builders';
import { endedRaceArbitrary } from '@test/support/arbitraries';

import { createRange } from '../collections';
import type { Size } from '../geometry';
import { getImageKey, isLayerVisible, type Layer } from './layer';
import { createOverlayTimeline } from './timeline';
import type { Race } from '../race/types';
import { formatFinalTime } from '../results/runnerResult';
import { formatTime } from '../time/formatTime';

const PORTRAIT = { width: 1080, height: 1920 };

function createTimeline(
  race: Race,
  clipStartOffsetMs: number,
  durationMs: number,
  frame: Size = PORTRAIT,
) {
  const clip = {
    id: 'clip',
    filePath: 'clip.mp4',
    exportedPath: null,
    clipStartOffsetMs,
    durationMs,
  };
  return createOverlayTimeline(race, race.runners[0], clip, frame);
}

function getVisibleImages(layers: Layer[], clipMs: number) {
  return layers
    .filter((layer) => isLayerVisible(layer, clipMs))
    .sort((first, second) => first.y - second.y || first.x - second.x)
    .map((layer) => layer.image);
}

/** A race, a clip that may begin before START or mid-race, and a moment within that clip. */
const sampleArbitrary = fc
  .record({
    race: endedRaceArbitrary,
    racePermille: fc.integer({ min: -100, max: 1200 }),
    clipMs: fc.nat({ max: 5_000_000 }),
    remainingMs: fc.integer({ min: 1, max: 600_000 }),
    frame: fc.constantFrom(PORTRAIT, { width: 1280, height: 720 }),
  })
  .map(({ race, racePermille, clipMs, remainingMs, frame }) => {
    const [runner] = race.runners;
    const stopMs = Number(runner.finishMs ?? runner.dnfMs);
    const raceMs = Math.round((stopMs * racePermille) / 1000);
    const layers = createTimeline(race, raceMs - clipMs, clipMs + remainingMs, frame);
    return { runner, stopMs, raceMs, frame, layers, images: getVisibleImages(layers, clipMs) };
  });

it('spells the race clock at any moment, and stops at the result', () => {
  fc.assert(
    fc.property(sampleArbitrary, ({ runner, stopMs, raceMs, images }) => {
      const tenths = formatTime(Math.floor(Math.max(raceMs, 0) / 100) * 100).slice(0, -1);
      const actual = images.flatMap((image) => (image.kind === 'clock' ? image.text : [])).join('');
      expect(actual).toBe(raceMs < stopMs ? tenths : formatFinalTime(runner.finishMs));
    }),
    { numRuns: 2000 },
  );
});

it('shows the latest four splits at any moment', () => {
  fc.assert(
    fc.property(sampleArbitrary, ({ runner, raceMs, images }) => {
      const expected = runner.splits.filter((split) => split.elapsedMs <= raceMs).slice(-4);
      const actual = images.flatMap((image) =>
        image.kind === 'split' && image.label !== 'Final' ? image.time : [],
      );
      expect(actual).toEqual(expected.map((split) => formatTime(split.splitMs)));
    }),
    { numRuns: 500 },
  );
});

it('keeps every layer inside a portrait or landscape frame', () => {
  fc.assert(
    fc.property(sampleArbitrary, ({ frame, layers }) => {
      const outside = layers.filter(
        ({ x, y, width, height }) =>
          x < 0 || y < 0 || x + width > frame.width || y + height > frame.height,
      );
      expect(outside).toEqual([]);
    }),
  );
});

it('shows the final time in a clip that ends before the finish', () => {
  const layers = createTimeline(buildEndedRace({ runners: [{ finishMs: 295_310 }] }), 0, 20_000);

  expect(getVisibleImages(layers, 19_999)).toContainEqual(
    expect.objectContaining({ label: 'Final', time: '4:55.31' }),
  );
});

it('needs fewer than 150 images for 100 laps in 40 minutes', () => {
  const tapsMs = createRange(100).map((index) => (index + 1) * 23_900);
  const layers = createTimeline(
    buildEndedRace({ course: buildLaps(100), runners: [{ tapsMs }] }),
    -5000,
    2_400_000,
  );

  expect(new Set(layers.map((layer) => getImageKey(layer.image))).size).toBeLessThan(150);
});
