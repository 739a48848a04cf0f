import { getHistoryEpochMs, getRunnerNames } from '@/domain/race/race';
import type { Race, Runner, Split, VideoClip } from '@/domain/race/types';
import { getRecordDistanceM } from '@/domain/results/records';
import { getSearchKey } from '@/domain/text';

import { decodeSetup, encodeSetup } from './setupRow';
import { decodeJson, encodeJson, type Row } from './sql';

/** `searchKey` exists because SQLite folds the letter case of ASCII only, and never accents. */
export type RaceRow = Row<Omit<Race, 'runners'> & { searchKey: string }>;
/** The last three columns let one index give an athlete's results without reading races or splits. */
export type RunnerRow = Row<
  Omit<Runner, 'splits' | 'clips'> & {
    raceId: string;
    mode: Race['mode'];
    recordDistanceM: number | null;
    historyEpochMs: number | null;
  }
>;
export type SplitRow = Row<Split & { raceRunnerId: string }>;
export type ClipRow = Row<VideoClip & { raceRunnerId: string }>;

export function encodeRace(race: Race): RaceRow {
  return {
    ...encodeSetup(race),
    id: race.id,
    state: race.state,
    startEpochMs: race.startEpochMs,
    endEpochMs: race.endEpochMs,
    archived: Number(race.archived),
    createdAt: race.createdAt,
    searchKey: [race.eventName, ...getRunnerNames(race)].map(getSearchKey).join('\n'),
  };
}

export function decodeRace(row: RaceRow, runners: Runner[]): Race {
  return {
    ...decodeSetup(row),
    id: row.id,
    state: row.state,
    startEpochMs: row.startEpochMs,
    endEpochMs: row.endEpochMs,
    archived: Boolean(row.archived),
    createdAt: row.createdAt,
    runners,
  };
}

export function encodeRunner(race: Race, runner: Runner): RunnerRow {
  const { splits, clips, ...fields } = runner;
  return {
    ...fields,
    raceId: race.id,
    hasOfficialTime: Number(runner.hasOfficialTime),
    recordedTaps: encodeJson(runner.recordedTaps),
    mode: race.mode,
    recordDistanceM: getRecordDistanceM(race, runner),
    historyEpochMs: getHistoryEpochMs(race),
  };
}

export function decodeRunner(row: RunnerRow, splits: Split[], clips: VideoClip[]): Runner {
  const { raceId, mode, recordDistanceM, historyEpochMs, ...fields } = row;
  return {
    ...fields,
    hasOfficialTime: Boolean(row.hasOfficialTime),
    recordedTaps: decodeJson(row.recordedTaps),
    splits,
    clips,
  };
}

export function encodeSplits(runner: Runner): SplitRow[] {
  return runner.splits.map((split) => ({
    ...split,
    raceRunnerId: runner.id,
    isFinal: Number(split.isFinal),
    isEdited: Number(split.isEdited),
  }));
}

export function decodeSplit({ index, elapsedMs, splitMs, isFinal, isEdited }: SplitRow): Split {
  return { index, elapsedMs, splitMs, isFinal: Boolean(isFinal), isEdited: Boolean(isEdited) };
}

export function encodeClips(runner: Runner): ClipRow[] {
  return runner.clips.map((clip) => ({ ...clip, raceRunnerId: runner.id }));
}

export function decodeClip({ raceRunnerId, ...clip }: ClipRow): VideoClip {
  return clip;
}
