import type { Race, Runner, VideoClip } from '@/domain/race/types';

/** A clip, with the runner and race that it belongs to. */
export interface ClipSelection {
  race: Race;
  runner: Runner;
  clip: VideoClip;
}
