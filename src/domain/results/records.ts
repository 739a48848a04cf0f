import { getTotalDistanceM, type Course, type RaceMode } from '../course/course';
import { hasMissingSplits } from '../pace/segments';
import type { Classification, Runner } from '../race/types';

/** Records are kept apart by mode and distance. */
export interface RecordEvent {
  mode: RaceMode;
  distanceM: number;
}

/** A finish that is eligible for a personal record. */
export interface RecordResult extends RecordEvent {
  raceId: string;
  startEpochMs: number;
  finishMs: number;
}

/** A personal record, with the latest results of its event, oldest first. */
export interface RecordProgression extends RecordResult {
  results: RecordResult[];
}

/** One row of an athlete's race list. */
export interface AthleteRace {
  raceId: string;
  eventName: string;
  mode: RaceMode;
  startEpochMs: number;
  finishMs: number | null;
  classification: Classification | null;
}

/** Returns the distance over which the runner's finish can set a record, or null when it cannot. */
export function getRecordDistanceM(course: Course, runner: Runner): number | null {
  const isComplete = runner.hasOfficialTime || !hasMissingSplits(course, runner);
  return runner.status === 'finished' && isComplete ? getTotalDistanceM(course) : null;
}
