import { MILE_M, roundToMillimeters, type RaceMode } from './course';

export interface EventPreset {
  name: string;
  distanceM: number;
}

function createTrackPreset(distanceM: number): EventPreset {
  if (distanceM === MILE_M) return { name: 'Mile', distanceM };
  return { name: distanceM === 10_000 ? '10,000 m' : `${distanceM} m`, distanceM };
}

export const EVENT_PRESETS: Record<RaceMode, EventPreset[]> = {
  outdoor: [400, 800, 1500, 1600, MILE_M, 3000, 3200, 5000, 10_000].map(createTrackPreset),
  indoor: [400, 600, 800, 1000, 1500, 1600, MILE_M, 3000, 3200, 5000].map(createTrackPreset),
  xc: [
    { name: '2 Mile', distanceM: roundToMillimeters(2 * MILE_M) },
    { name: '3K', distanceM: 3000 },
    { name: '4K', distanceM: 4000 },
    { name: '3 Mile', distanceM: roundToMillimeters(3 * MILE_M) },
    { name: '5K', distanceM: 5000 },
    { name: '6K', distanceM: 6000 },
    { name: '8K', distanceM: 8000 },
    { name: '10K', distanceM: 10_000 },
  ],
};

export function findPreset(mode: RaceMode, distanceM: number | null): EventPreset | undefined {
  return EVENT_PRESETS[mode].find((preset) => preset.distanceM === distanceM);
}
