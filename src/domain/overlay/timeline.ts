import { getItem } from '../collections';
import type { Size } from '../geometry';
import { createClockLayers, getClockWidth } from './clockLayers';
import { createLayer, type Layer } from './layer';
import { getLastElapsedMs, getRaceEpochMs } from '../race/race';
import type { Race, Runner, VideoClip } from '../race/types';
import { formatFinalTime, getSplitLabels } from '../results/runnerResult';
import { formatDate } from '../time/formatDate';
import { formatTime } from '../time/formatTime';

// Layers are built in race time and design units, and converted to the clip at the end.
const DESIGN_SHORT_SIDE = 540;
const MARGIN = 22;
const PLATE_HEIGHT = 92;
const MAX_PLATE_WIDTH = 600;
const SPLIT_SIZE = { width: 204, height: 44 };
const SPLIT_GAP = 8;
const VISIBLE_SPLIT_COUNT = 4;

/** Returns the race time at which the runner's clock stops. */
function getClockStopMs(runner: Runner): number {
  const dnfMs = runner.dnfMs === null ? 0 : runner.dnfMs + runner.shiftMs;
  return runner.finishMs ?? Math.max(dnfMs, getLastElapsedMs(runner));
}

function createPlateLayers(race: Race, runner: Runner, clip: VideoClip, frame: Size): Layer[] {
  const stopMs = getClockStopMs(runner);
  const clockWidth = getClockWidth(stopMs);
  const width = Math.min(frame.width - 2 * MARGIN, MAX_PLATE_WIDTH);
  const plate = { x: MARGIN, y: frame.height - MARGIN - PLATE_HEIGHT, width, height: PLATE_HEIGHT };
  const panel = { ...plate, x: MARGIN + width - clockWidth, width: clockWidth };
  const caption = `${race.eventName} · ${formatDate(getRaceEpochMs(race), 'full')}`;
  const finalTime = formatFinalTime(runner.finishMs);
  const wholeClip = { startMs: -Infinity, endMs: Infinity };

  const layers = [
    createLayer({ kind: 'plate', name: runner.displayName, caption, clockWidth }, plate, wholeClip),
    ...createClockLayers(panel, stopMs),
  ];
  if (stopMs < clip.clipStartOffsetMs + clip.durationMs) {
    const timing = { startMs: stopMs, endMs: Infinity };
    return [...layers, createLayer({ kind: 'clock', text: finalTime }, panel, timing)];
  }
  // The clip ends before the finish, so the final time sits above the running clock.
  const tag = {
    ...SPLIT_SIZE,
    x: MARGIN + width - SPLIT_SIZE.width,
    y: plate.y - SPLIT_GAP - SPLIT_SIZE.height,
  };
  return [
    ...layers,
    createLayer({ kind: 'split', label: 'Final', time: finalTime, isFinal: true }, tag, wholeClip),
  ];
}

function createSplitLayers(race: Race, runner: Runner, frame: Size): Layer[] {
  const { splits } = runner;
  const labels = getSplitLabels(race, runner);
  const x = frame.width - MARGIN - SPLIT_SIZE.width;

  return splits.flatMap((newest) => {
    const timing = {
      startMs: newest.elapsedMs,
      endMs: splits[newest.index]?.elapsedMs ?? Infinity,
    };
    const visibleSplits = splits.slice(0, newest.index).slice(-VISIBLE_SPLIT_COUNT);
    return visibleSplits.map(({ index, splitMs, isFinal }, rowIndex) =>
      createLayer(
        { kind: 'split', label: getItem(labels, index - 1), time: formatTime(splitMs), isFinal },
        { ...SPLIT_SIZE, x, y: MARGIN + rowIndex * (SPLIT_SIZE.height + SPLIT_GAP) },
        timing,
      ),
    );
  });
}

function convertToClip(layer: Layer, clip: VideoClip, scale: number): Layer {
  const startMs = layer.startMs - clip.clipStartOffsetMs;
  return {
    ...layer,
    x: Math.round(layer.x * scale),
    y: Math.round(layer.y * scale),
    width: Math.round(layer.width * scale),
    height: Math.round(layer.height * scale),
    // A repeating layer keeps a negative start, which sets its phase.
    startMs: layer.periodMs === undefined ? Math.max(startMs, 0) : startMs,
    endMs: Math.min(layer.endMs - clip.clipStartOffsetMs, clip.durationMs),
  };
}

/** Returns the overlay of `clip` in drawing order, for an upright frame of size `frame`. */
export function createOverlayTimeline(
  race: Race,
  runner: Runner,
  clip: VideoClip,
  frame: Size,
): Layer[] {
  const scale = Math.min(frame.width, frame.height) / DESIGN_SHORT_SIDE;
  const designFrame = { width: frame.width / scale, height: frame.height / scale };
  return [
    ...createPlateLayers(race, runner, clip, designFrame),
    ...createSplitLayers(race, runner, designFrame),
  ]
    .map((layer) => convertToClip(layer, clip, scale))
    .filter((layer) => Math.max(layer.startMs, 0) < layer.endMs);
}
