import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { HapticPattern, Haptics } from '../feedback';
import { ignoreFailure } from '../ignoreFailure';

const PATTERNS: Record<HapticPattern, () => Promise<void>> = {
  start: () => impactAsync(ImpactFeedbackStyle.Heavy),
  split: () => impactAsync(ImpactFeedbackStyle.Medium),
  finish: () => notificationAsync(NotificationFeedbackType.Success),
  undo: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const deviceHaptics: Haptics = {
  playPattern: (pattern) => ignoreFailure(PATTERNS[pattern]()),
};
