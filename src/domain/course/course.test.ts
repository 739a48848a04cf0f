import * as fc from 'fast-check';

import { buildCourse, buildEvent, buildLaps } from '@dev/sampleData/builders';

import { MILE_M, RACE_MODES } from './course';
import { changeDraftMode, createDefaultDraft, createDraftFromCourse } from './courseDraft';
import { describeSplitPlan, getDefaultEventName } from './describeCourse';
import { getCheckpointsM, getTrackDistancesM } from './distances';
import { EVENT_PRESETS } from './presets';
import { resolveCourse } from './resolveCourse';

it.each([
  [1500, 400, 'first', [300, 700, 1100, 1500]],
  [1500, 400, 'last', [400, 800, 1200, 1500]],
  [MILE_M, 400, 'first', [409.344, 809.344, 1209.344, 1609.344]],
  [1000, 300, 'first', [100, 400, 700, 1000]],
  [400, 10_000, 'first', [400]],
] as const)(
  'divides %d m on a %i m track with the partial lap %s',
  (distanceM, lapLengthM, partialLap, expected) => {
    expect(getTrackDistancesM(distanceM, lapLengthM, partialLap)).toEqual(expected);
  },
);

it('joins a short cross country remainder to the last split', () => {
  expect(getCheckpointsM(5000, MILE_M)).toEqual([1609.344, 3218.688]);
});

it('keeps the checkpoint before a long cross country remainder', () => {
  expect(getCheckpointsM(6000, MILE_M)).toEqual([1609.344, 3218.688, 4828.032]);
});

it('omits a checkpoint that is switched off', () => {
  expect(buildCourse('xc', { disabledCheckpointsM: [MILE_M] }).cumulativeDistancesM).toEqual([
    3218.688, 5000,
  ]);
});

it('appends the finish to typed checkpoints', () => {
  const course = buildCourse('xc', { lapLengthText: '', typedCheckpointsText: '1200, 3000' });

  expect(course.cumulativeDistancesM).toEqual([1200, 3000, 5000]);
});

it.each(['3000 1200', '5000', 'gate', '1,200'])(
  'refuses the typed checkpoints %j',
  (typedCheckpointsText) => {
    const { errors } = resolveCourse({
      ...createDefaultDraft('xc'),
      lapLengthText: '',
      typedCheckpointsText,
    });

    expect(errors.checkpoints).toMatch(/in order/);
  },
);

it.each(['49', '10001', '', 'abc'])('refuses the track lap length %j', (lapLengthText) => {
  expect(resolveCourse({ ...createDefaultDraft('outdoor'), lapLengthText }).errors.lapLength).toBe(
    'Use 50 to 10,000 m.',
  );
});

it.each(['0', '101', '2.5', ''])('refuses the track lap count %j', (totalLapsText) => {
  const draft = { ...createDefaultDraft('outdoor'), presetDistanceM: null, totalLapsText };

  expect(resolveCourse(draft).errors.totalLaps).toBe('Use 1 to 100 laps.');
});

it('refuses a lap length that gives a preset over 100 laps', () => {
  const draft = { ...createDefaultDraft('outdoor'), presetDistanceM: 10_000, lapLengthText: '50' };

  expect(resolveCourse(draft).errors.lapLength).toMatch(/200 laps/);
});

it('keeps the event when the mode changes between tracks', () => {
  const draft = changeDraftMode(
    { ...createDefaultDraft('outdoor'), presetDistanceM: 800 },
    'indoor',
  );

  expect(resolveCourse(draft).course?.cumulativeDistancesM).toEqual([200, 400, 600, 800]);
});

it('describes where the splits of a 1500 m fall', () => {
  expect(describeSplitPlan(buildEvent('outdoor', 1500))).toBe(
    '1500 m: first split at 300 m, then 3 × 400 m',
  );
});

it('names equal laps by their total', () => {
  expect(getDefaultEventName(buildLaps(5))).toBe('2000 m');
});

it('loads any saved course back into Setup unchanged', () => {
  const draftArbitrary = fc.constantFrom(...RACE_MODES).chain((mode) =>
    fc.record({
      mode: fc.constant(mode),
      presetDistanceM: fc.option(
        fc.constantFrom(...EVENT_PRESETS[mode].map((preset) => preset.distanceM)),
        { freq: 3 },
      ),
      lapLengthText: fc.constantFrom('', '146.3', '200', '300', '400', '1000', '1609.344', '2500'),
      totalLapsText: fc.constantFrom('', '1', '2', '3', '4', '25'),
      partialLap: fc.constantFrom('first', 'last'),
      disabledCheckpointsM: fc.subarray([1000, 2000, MILE_M]),
      typedCheckpointsText: fc.constantFrom('', '800 2100.5'),
    }),
  );

  fc.assert(
    fc.property(draftArbitrary, (draft) => {
      const { course } = resolveCourse(draft);
      fc.pre(course !== null);
      expect(resolveCourse(createDraftFromCourse(course)).course).toEqual(course);
    }),
    { numRuns: 2000 },
  );
});
