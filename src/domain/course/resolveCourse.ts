import {
  getLapLengthsM,
  MAX_LAP_LENGTH_M,
  MAX_LAPS,
  MIN_LAP_LENGTH_M,
  roundToMillimeters,
  type Course,
  type RaceMode,
} from './course';
import type { CourseDraft } from './courseDraft';
import { getCheckpointsM, getEqualDistancesM, getTrackDistancesM } from './distances';

export interface CourseErrors {
  lapLength?: string;
  totalLaps?: string;
  checkpoints?: string;
}

export interface CourseResolution {
  /** Null when `errors` has a message. */
  course: Course | null;
  errors: CourseErrors;
}

const LAP_LENGTH_MESSAGE = 'Use 50 to 10,000 m.';
const TOTAL_LAPS_MESSAGE = `Use 1 to ${MAX_LAPS} laps.`;

function parseLapLengthM(text: string): number | null {
  const lapLengthM = roundToMillimeters(Number(text.replace(',', '.')));
  return lapLengthM >= MIN_LAP_LENGTH_M && lapLengthM <= MAX_LAP_LENGTH_M ? lapLengthM : null;
}

function parseTotalLaps(text: string): number | null {
  const totalLaps = Number(text);
  return Number.isInteger(totalLaps) && totalLaps >= 1 && totalLaps <= MAX_LAPS ? totalLaps : null;
}

function acceptDistances(
  mode: RaceMode,
  lapLengthM: number | null,
  cumulativeDistancesM: number[],
): CourseResolution {
  const totalLaps = cumulativeDistancesM.length;
  return { course: { mode, lapLengthM, totalLaps, cumulativeDistancesM }, errors: {} };
}

function resolveEqualLaps({ mode, lapLengthText, totalLapsText }: CourseDraft): CourseResolution {
  const lapLengthM = parseLapLengthM(lapLengthText);
  const totalLaps = parseTotalLaps(totalLapsText);
  const isOmitted = (text: string): boolean => mode === 'xc' && text.trim() === '';

  const errors: CourseErrors = {};
  if (lapLengthM === null && !isOmitted(lapLengthText)) errors.lapLength = LAP_LENGTH_MESSAGE;
  if (totalLaps === null && !isOmitted(totalLapsText)) errors.totalLaps = TOTAL_LAPS_MESSAGE;
  if (errors.lapLength || errors.totalLaps) return { course: null, errors };

  const cumulativeDistancesM =
    lapLengthM !== null && totalLaps !== null ? getEqualDistancesM(lapLengthM, totalLaps) : null;
  return { course: { mode, lapLengthM, totalLaps, cumulativeDistancesM }, errors };
}

function getPresetDistancesM(draft: CourseDraft, distanceM: number, lapLengthM: number): number[] {
  if (draft.mode !== 'xc') return getTrackDistancesM(distanceM, lapLengthM, draft.partialLap);
  const checkpointsM = getCheckpointsM(distanceM, lapLengthM).filter(
    (checkpointM) => !draft.disabledCheckpointsM.includes(checkpointM),
  );
  return [...checkpointsM, distanceM];
}

function resolvePreset(draft: CourseDraft, distanceM: number): CourseResolution {
  const lapLengthM = parseLapLengthM(draft.lapLengthText);
  if (lapLengthM === null) return { course: null, errors: { lapLength: LAP_LENGTH_MESSAGE } };

  const distancesM = getPresetDistancesM(draft, distanceM, lapLengthM);
  if (distancesM.length > MAX_LAPS) {
    const lapLength = `That makes ${distancesM.length} laps. The most is ${MAX_LAPS}.`;
    return { course: null, errors: { lapLength } };
  }
  return acceptDistances(draft.mode, lapLengthM, distancesM);
}

function resolveTypedCheckpoints(text: string, distanceM: number): CourseResolution {
  const checkpointsM = text
    .split(/[\s,;]+/)
    .filter(Boolean)
    .map(Number);
  const distancesM = [...checkpointsM.map(roundToMillimeters), distanceM];
  if (distancesM.length > MAX_LAPS) {
    return { course: null, errors: { checkpoints: `Enter at most ${MAX_LAPS - 1} checkpoints.` } };
  }
  if (!getLapLengthsM(distancesM).every((lengthM) => lengthM >= MIN_LAP_LENGTH_M)) {
    const checkpoints = `Enter meters from the start, in order, at least 50 m apart and short of ${Math.round(distanceM)}.`;
    return { course: null, errors: { checkpoints } };
  }
  return acceptDistances('xc', null, distancesM);
}

export function resolveCourse(draft: CourseDraft): CourseResolution {
  const { mode, presetDistanceM, lapLengthText, typedCheckpointsText } = draft;
  if (presetDistanceM === null) return resolveEqualLaps(draft);
  if (mode === 'xc' && lapLengthText === '') {
    return resolveTypedCheckpoints(typedCheckpointsText, presetDistanceM);
  }
  return resolvePreset(draft, presetDistanceM);
}
