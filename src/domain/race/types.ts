import type { Course, RaceMode } from '../course/course';

export const MAX_RUNNERS = 10;

export type RaceState = 'ready' | 'running' | 'finished' | 'stopped';
export type RunnerStatus = 'waiting' | 'running' | 'finished' | 'dnf';
export type Classification = 'negative' | 'even' | 'positive';

export interface SplitTime {
  elapsedMs: number;
  /** True when a correction typed or moved this time. */
  isEdited: boolean;
}

export interface Split extends SplitTime {
  /** Starts at 1. */
  index: number;
  splitMs: number;
  isFinal: boolean;
}

export interface VideoClip {
  id: string;
  /** Relative to the document directory, because the iOS container path changes on update. */
  filePath: string;
  /** The latest export with an overlay, relative to the document directory. */
  exportedPath: string | null;
  /** The race clock at the first frame. Until START, that clock counts from `Race.createdAt`. */
  clipStartOffsetMs: number;
  durationMs: number;
}

/** A runner's taps as they were before the first correction. */
export interface RecordedTaps {
  status: RunnerStatus;
  elapsedTimesMs: number[];
}

export interface RunnerEntry {
  /** Null for a typed runner. */
  athleteId: string | null;
  displayName: string;
  goalMs: number | null;
}

export interface Runner extends RunnerEntry {
  id: string;
  lane: number;
  status: RunnerStatus;
  splits: Split[];
  finishMs: number | null;
  classification: Classification | null;
  /** The race clock when the runner was marked DNF during the race. */
  dnfMs: number | null;
  hasOfficialTime: boolean;
  /** The total by which official times have shifted this runner's splits and clips. */
  shiftMs: number;
  /** Null until a correction changes the runner's times or status. */
  recordedTaps: RecordedTaps | null;
  clips: VideoClip[];
}

export interface RaceSetup extends Course {
  eventName: string;
  voiceOn: boolean;
  coachMode: boolean;
  /** In lane order. */
  runners: RunnerEntry[];
}

export interface Race extends RaceSetup {
  id: string;
  state: RaceState;
  startEpochMs: number | null;
  endEpochMs: number | null;
  archived: boolean;
  createdAt: string;
  runners: Runner[];
}

export interface Template extends RaceSetup {
  id: string;
  name: string;
  archived: boolean;
  updatedAt: string;
}

/** What a list shows of an ended race. */
export interface RaceSummary {
  id: string;
  eventName: string;
  mode: RaceMode;
  state: RaceState;
  startEpochMs: number;
  runnerCount: number;
  bestFinishMs: number | null;
}
