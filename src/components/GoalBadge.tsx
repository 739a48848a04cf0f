import type { ReactNode } from 'react';

import type { Course } from '@/domain/course/course';
import {
  describeGoalDifference,
  getGoalDifferenceMs,
  getGoalStatus,
} from '@/domain/pace/projection';
import type { Runner } from '@/domain/race/types';
import { formatShortTime } from '@/domain/time/formatTime';

import { GOAL_TONES } from './raceAppearance';
import { Badge } from './ui/Badge';

/** Shows "3.3 s ahead of 10:25", or the goal alone when there is no time to compare. */
export function GoalBadge({ course, runner }: { course: Course; runner: Runner }): ReactNode {
  if (runner.goalMs === null) return null;
  const goalText = formatShortTime(runner.goalMs);
  const differenceMs = getGoalDifferenceMs(course, runner);
  if (differenceMs === null) return <Badge text={`Goal ${goalText}`} />;
  return (
    <Badge
      text={describeGoalDifference(differenceMs, goalText)}
      tone={GOAL_TONES[getGoalStatus(differenceMs)]}
    />
  );
}
