import { CLASSIFICATION_TONES } from '@/components/raceAppearance';
import type { IconName } from '@/components/ui/Icon';
import type { Course } from '@/domain/course/course';
import { CLASSIFICATION_NAMES } from '@/domain/pace/classification';
import {
  describeGoalDifference,
  getGoalDifferenceMs,
  getTrend,
  isOnBellLap,
  projectFinishMs,
} from '@/domain/pace/projection';
import type { PaceChange } from '@/domain/pace/segments';
import type { Runner } from '@/domain/race/types';
import { formatTime } from '@/domain/time/formatTime';
import type { Tone } from '@/themes/colors';

import type { RunnerActions } from '../useRunnerActions';

export interface CardStatus {
  text: string;
  icon: IconName;
  tone: Tone;
}

/** The texts that every card variant shows. */
export interface CardContent {
  lapCount: string;
  lastSplit: string;
  /** Null unless the runner is still racing towards a known lap count. */
  projection: string | null;
  goalDifferenceMs: number | null;
  status: CardStatus | null;
}

export interface CardProps {
  course: Course;
  runner: Runner;
  content: CardContent;
  actions: RunnerActions;
  width: number;
  height: number;
}

export interface FiguresProps {
  card: CardProps;
  /** The runner's name, shortened to fit. */
  name: string;
  scale: number;
}

export const NO_VALUE = '--';

const TRENDS: Record<PaceChange, CardStatus> = {
  faster: { text: 'Faster', icon: 'trending-up', tone: 'success' },
  steady: { text: 'Steady', icon: 'remove', tone: 'neutral' },
  slower: { text: 'Slower', icon: 'trending-down', tone: 'warning' },
};

export function hasRunnerEnded(runner: Runner): boolean {
  return runner.status === 'finished' || runner.status === 'dnf';
}

function getStatus(course: Course, runner: Runner): CardStatus | null {
  const { classification } = runner;
  if (classification) {
    return {
      text: CLASSIFICATION_NAMES[classification],
      icon: 'flag',
      tone: CLASSIFICATION_TONES[classification],
    };
  }
  if (hasRunnerEnded(runner)) return null;
  if (isOnBellLap(course, runner)) {
    return { text: 'Bell lap', icon: 'notifications', tone: 'accent' };
  }
  const trend = getTrend(course, runner);
  return trend && TRENDS[trend];
}

function formatOptionalTime(timeMs: number | null): string {
  return timeMs === null ? NO_VALUE : formatTime(timeMs);
}

export function getCardContent(course: Course, runner: Runner): CardContent {
  const { totalLaps } = course;
  const { splits } = runner;
  const hasProjection = totalLaps !== null && !hasRunnerEnded(runner);
  return {
    lapCount: totalLaps === null ? String(splits.length) : `${splits.length}/${totalLaps}`,
    lastSplit: formatOptionalTime(splits.at(-1)?.splitMs ?? null),
    projection: hasProjection ? formatOptionalTime(projectFinishMs(course, runner)) : null,
    goalDifferenceMs: getGoalDifferenceMs(course, runner),
    status: getStatus(course, runner),
  };
}

/** Returns the card as one sentence for a screen reader. */
export function describeCard(runner: Runner, content: CardContent): string {
  const hasSplits = runner.splits.length > 0;
  return [
    `lap ${content.lapCount.replace('/', ' of ')}`,
    runner.status === 'dnf' && 'did not finish',
    runner.finishMs !== null && `finished in ${formatTime(runner.finishMs)}`,
    hasSplits && `last split ${content.lastSplit}`,
    hasSplits && content.projection && `projected ${content.projection}`,
    content.goalDifferenceMs !== null && describeGoalDifference(content.goalDifferenceMs),
    content.status?.text,
  ]
    .filter(Boolean)
    .join(', ');
}
