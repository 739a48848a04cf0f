import { getItem } from '@/domain/collections';
import type { RaceMode } from '@/domain/course/course';
import type { GoalStatus } from '@/domain/pace/projection';
import type { Classification } from '@/domain/race/types';
import type { Theme, Tone } from '@/themes/colors';

import type { IconName } from './ui/Icon';

export const MODE_ICONS: Record<RaceMode, IconName> = {
  xc: 'leaf',
  indoor: 'business',
  outdoor: 'sunny',
};

export const CLASSIFICATION_TONES: Record<Classification, Tone> = {
  negative: 'success',
  even: 'neutral',
  positive: 'warning',
};

export const GOAL_TONES: Record<GoalStatus, Tone> = {
  ahead: 'success',
  level: 'neutral',
  behind: 'warning',
};

export function getLineColor(theme: Theme, lane: number): string {
  return getItem(theme.lineColors, lane - 1);
}
