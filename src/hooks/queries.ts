import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listAthletes } from '@/database/athleteRepository';
import { getLatestRaceSummary } from '@/database/historyRepository';
import { listTemplates } from '@/database/templateRepository';
import type { Race, RaceSummary, Template } from '@/domain/race/types';
import type { Athlete } from '@/domain/roster/athlete';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useRuntime } from './useRuntime';

/** Includes archived athletes. */
export function useAthletes(): UseQueryResult<Athlete[]> {
  return useDatabaseQuery(['athletes'], listAthletes);
}

/** Includes archived templates. */
export function useTemplates(): UseQueryResult<Template[]> {
  return useDatabaseQuery(['templates'], listTemplates);
}

export function useLatestRace(): UseQueryResult<RaceSummary | null> {
  return useDatabaseQuery(['latestRace'], getLatestRaceSummary);
}

/** Reads through the race buffer, so that a race whose last write failed is still complete. */
export function useRace(raceId: string): UseQueryResult<Race | null> {
  const { raceBuffer } = useRuntime();
  return useQuery({ queryKey: ['race', raceId], queryFn: () => raceBuffer.readRace(raceId) });
}
