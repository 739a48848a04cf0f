import { getTotalDistanceM, hasEqualLaps, MILE_M, type Course, type RaceMode } from './course';
import { getCheckpointsM, type PartialLapPosition } from './distances';
import { findPreset } from './presets';

/** The course inputs of Race Setup, as the user left them. */
export interface CourseDraft {
  mode: RaceMode;
  /** The selected event. When null, the course is `totalLapsText` equal laps. */
  presetDistanceM: number | null;
  /** In a cross country event, the checkpoint interval. Empty selects `typedCheckpointsText`. */
  lapLengthText: string;
  totalLapsText: string;
  partialLap: PartialLapPosition;
  disabledCheckpointsM: number[];
  typedCheckpointsText: string;
}

const MODE_DEFAULTS = {
  outdoor: { presetDistanceM: 1600, lapLengthText: '400', totalLapsText: '4' },
  indoor: { presetDistanceM: 1600, lapLengthText: '200', totalLapsText: '8' },
  xc: { presetDistanceM: 5000, lapLengthText: String(MILE_M), totalLapsText: '3' },
};

export function createDefaultDraft(mode: RaceMode): CourseDraft {
  return {
    mode,
    ...MODE_DEFAULTS[mode],
    partialLap: 'first',
    disabledCheckpointsM: [],
    typedCheckpointsText: '',
  };
}

/** Returns the defaults of `mode`, keeping the selected event when `mode` has it too. */
export function changeDraftMode(draft: CourseDraft, mode: RaceMode): CourseDraft {
  if (mode === draft.mode) return draft;
  const preset = findPreset(mode, draft.presetDistanceM);
  const isTrackChange = mode !== 'xc' && draft.mode !== 'xc';
  const defaultDraft = createDefaultDraft(mode);
  return preset && isTrackChange
    ? { ...defaultDraft, presetDistanceM: preset.distanceM }
    : defaultDraft;
}

/** Returns the draft that `resolveCourse` turns back into `course`. */
export function createDraftFromCourse(course: Course): CourseDraft {
  const { mode, lapLengthM, totalLaps, cumulativeDistancesM: distancesM } = course;
  const equalLapsDraft: CourseDraft = {
    ...createDefaultDraft(mode),
    presetDistanceM: null,
    lapLengthText: String(lapLengthM ?? ''),
    totalLapsText: String(totalLaps ?? ''),
  };
  const preset = findPreset(mode, getTotalDistanceM(course));
  if (!preset || distancesM === null) return equalLapsDraft;

  const presetDraft = { ...equalLapsDraft, presetDistanceM: preset.distanceM };
  if (lapLengthM === null) {
    return { ...presetDraft, typedCheckpointsText: distancesM.slice(0, -1).join(', ') };
  }
  if (mode === 'xc') {
    const disabledCheckpointsM = getCheckpointsM(preset.distanceM, lapLengthM).filter(
      (checkpointM) => !distancesM.includes(checkpointM),
    );
    return { ...presetDraft, disabledCheckpointsM };
  }
  const isPartialLapLast = !hasEqualLaps(distancesM) && distancesM[0] === lapLengthM;
  return { ...presetDraft, partialLap: isPartialLapLast ? 'last' : 'first' };
}
