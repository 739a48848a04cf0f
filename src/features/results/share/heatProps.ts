import type { Race } from '@/domain/race/types';

export interface HeatProps {
  race: Race;
  recordRunnerIds: string[];
}
