import type { ReactNode } from 'react';

import { FixedClock, RunningClock, type ClockProps } from '@/components/RunningClock';
import type { Runner } from '@/domain/race/types';

/** The running time, until the runner's result replaces it. */
export function RunnerClock({ runner, ...props }: ClockProps & { runner: Runner }): ReactNode {
  if (runner.status === 'waiting') return <FixedClock timeMs={0} {...props} />;
  return runner.status === 'running' && <RunningClock {...props} />;
}
