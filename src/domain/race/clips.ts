import { getRunner, replaceRunner } from './race';
import type { Race, Runner, VideoClip } from './types';

/** Returns the directory of every clip and exported video of a race. */
export function getRaceVideoDirectory(raceId: string): string {
  return `videos/${raceId}`;
}

export function getClipDirectory(raceId: string, clipId: string): string {
  return `${getRaceVideoDirectory(raceId)}/${clipId}`;
}

export function shiftClip(clip: VideoClip, shiftMs: number): VideoClip {
  return { ...clip, clipStartOffsetMs: clip.clipStartOffsetMs + shiftMs };
}

/** Keeps the runner's clips in sync when `shiftMs` is added to the race clock. */
export function shiftClips(runner: Runner, shiftMs: number): Runner {
  return { ...runner, clips: runner.clips.map((clip) => shiftClip(clip, shiftMs)) };
}

export function addClip(race: Race, runnerId: string, clip: VideoClip): Race {
  const runner = getRunner(race, runnerId);
  return replaceRunner(race, { ...runner, clips: [...runner.clips, clip] });
}

export function removeClip(race: Race, runnerId: string, clipId: string): Race {
  const runner = getRunner(race, runnerId);
  return replaceRunner(race, { ...runner, clips: runner.clips.filter(({ id }) => id !== clipId) });
}

export function updateClip(
  race: Race,
  runnerId: string,
  clipId: string,
  transform: (clip: VideoClip) => VideoClip,
): Race {
  const runner = getRunner(race, runnerId);
  const clips = runner.clips.map((clip) => (clip.id === clipId ? transform(clip) : clip));
  return replaceRunner(race, { ...runner, clips });
}

export function listClips(race: Race): VideoClip[] {
  return race.runners.flatMap((runner) => runner.clips);
}
