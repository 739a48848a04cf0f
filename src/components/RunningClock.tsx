import { useSyncExternalStore, type ReactNode } from 'react';

import { formatTime } from '@/domain/time/formatTime';
import { useRuntime } from '@/hooks/useRuntime';
import { fitFontSize } from '@/themes/typography';

import { Text, type TextProps } from './ui/Text';

export interface ClockProps extends Omit<TextProps, 'children'> {
  size: number;
  /** The text shrinks to this width when the time gains digits. */
  maxWidth?: number;
}

export function FixedClock({
  timeMs,
  size,
  maxWidth = Infinity,
  ...props
}: ClockProps & { timeMs: number }): ReactNode {
  const text = formatTime(timeMs);
  return (
    <Text variant="metric" size={fitFontSize(text, maxWidth, size)} {...props}>
      {text}
    </Text>
  );
}

/** The race clock. It alone subscribes to the ticker, so a tick re-renders none of its parents. */
export function RunningClock(props: ClockProps): ReactNode {
  const { raceTicker } = useRuntime();
  const elapsedMs = useSyncExternalStore(raceTicker.addListener, raceTicker.getValue);
  return <FixedClock timeMs={Math.max(0, elapsedMs)} {...props} />;
}
