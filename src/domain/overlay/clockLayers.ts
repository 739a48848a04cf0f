import { createRange, sumValues } from '../collections';
import type { Rectangle } from '../geometry';
import { createLayer, type Layer } from './layer';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/formatTime';

/** One character position of the clock, which appears when the race clock reaches `firstMs`. */
type Column = { firstMs: number } & ({ unitMs: number; radix: number } | { separator: string });

const COLUMNS: Column[] = [
  { firstMs: 10 * HOUR_MS, unitMs: 10 * HOUR_MS, radix: 10 },
  { firstMs: HOUR_MS, unitMs: HOUR_MS, radix: 10 },
  { firstMs: HOUR_MS, separator: ':' },
  { firstMs: 10 * MINUTE_MS, unitMs: 10 * MINUTE_MS, radix: 6 },
  { firstMs: 0, unitMs: MINUTE_MS, radix: 10 },
  { firstMs: 0, separator: ':' },
  { firstMs: 0, unitMs: 10 * SECOND_MS, radix: 6 },
  { firstMs: 0, unitMs: SECOND_MS, radix: 10 },
  { firstMs: 0, separator: '.' },
  { firstMs: 0, unitMs: SECOND_MS / 10, radix: 10 },
];

const DIGIT_WIDTH = 28;
const SEPARATOR_WIDTH = 14;
/** Leaves room for the final time, which has one more digit than the running clock. */
const PANEL_MARGIN = DIGIT_WIDTH + 32;

function listColumns(stopMs: number): Column[] {
  return COLUMNS.filter((column) => column.firstMs <= stopMs);
}

function getColumnWidth(column: Column): number {
  return 'separator' in column ? SEPARATOR_WIDTH : DIGIT_WIDTH;
}

export function getClockWidth(stopMs: number): number {
  return sumValues(listColumns(stopMs).map(getColumnWidth)) + PANEL_MARGIN;
}

function createColumnLayers(column: Column, cell: Rectangle, stopMs: number): Layer[] {
  // The columns of "0:00.0" also show before START.
  const startMs = column.firstMs === 0 ? -Infinity : column.firstMs;
  if ('separator' in column) {
    return [
      createLayer({ kind: 'clock', text: column.separator }, cell, { startMs, endMs: stopMs }),
    ];
  }

  const periodMs = column.unitMs * column.radix;
  const digitLayers = createRange(column.radix).map((digit) => {
    const offsetMs = digit * column.unitMs;
    return createLayer({ kind: 'clock', text: String(digit) }, cell, {
      startMs: offsetMs < column.firstMs ? offsetMs + periodMs : offsetMs,
      endMs: stopMs,
      periodMs,
      visibleMs: column.unitMs,
    });
  });
  return [createLayer({ kind: 'clock', text: '0' }, cell, { startMs, endMs: 0 }), ...digitLayers];
}

/** Returns a tenths clock that runs until `stopMs`, in race time, made from 12 repeating glyphs. */
export function createClockLayers(panel: Rectangle, stopMs: number): Layer[] {
  const columns = listColumns(stopMs);
  return columns.flatMap((column, index) => {
    const x = panel.x + PANEL_MARGIN / 2 + sumValues(columns.slice(0, index).map(getColumnWidth));
    return createColumnLayers(column, { ...panel, x, width: getColumnWidth(column) }, stopMs);
  });
}
