import { spellTime } from './spellTime';
import { getItem } from '../collections';
import { abbreviateUniquely, getFirstName } from '../names';
import { getGoalDifferenceMs, getGoalStatus } from '../pace/projection';
import { getRunnerNames } from '../race/race';
import type { Race, Runner } from '../race/types';

/** With more runners, the calls would queue up behind the race. */
const MAX_RUNNERS_FOR_GOAL_CALL = 2;

function spellGoalDifference(differenceMs: number): string {
  const status = getGoalStatus(differenceMs);
  return status === 'level' ? 'on goal' : `${spellTime(Math.abs(differenceMs))} ${status}`;
}

/** Returns the call for the runner's last split, such as "Maya, seventy-two point four". */
export function createAnnouncement(race: Race, runner: Runner): string {
  const split = getItem(runner.splits, runner.splits.length - 1);
  const name = abbreviateUniquely(runner.displayName, getRunnerNames(race), getFirstName);
  const parts = [name, spellTime(split.splitMs)];

  if (split.isFinal) parts.push(`final time ${spellTime(split.elapsedMs)}`);

  const differenceMs = getGoalDifferenceMs(race, runner);
  if (differenceMs !== null && race.runners.length <= MAX_RUNNERS_FOR_GOAL_CALL) {
    parts.push(spellGoalDifference(differenceMs));
  }
  return parts.join(', ');
}
