import { useQueryClient } from '@tanstack/react-query';

import { showToast } from '@/components/ui/Toast';
import { updateRace } from '@/database/raceRepository';
import type { SqlConnection } from '@/database/sql';
import type { Race } from '@/domain/race/types';

import { useRuntime } from './useRuntime';

export const WRITE_ERROR_MESSAGE =
  'Couldn’t save. Check that your phone has free storage, then try again.';

export function showWriteError(): void {
  showToast({ tone: 'danger', message: WRITE_ERROR_MESSAGE });
}

type RunTransaction = (task: (connection: SqlConnection) => Promise<unknown>) => Promise<void>;

/** Returns a function that runs a transaction outside Live Race and then refreshes every query. */
export function useTransaction(): RunTransaction {
  const { database, raceBuffer } = useRuntime();
  const queryClient = useQueryClient();
  return async (task) => {
    // Staged taps go first, or their retry would overwrite this change.
    await raceBuffer.writeStagedChanges();
    await database.runTransaction(task);
    void queryClient.invalidateQueries();
  };
}

export type UpdateRace = (transform: (race: Race) => Race) => Promise<void>;

export function useUpdateRace(raceId: string): UpdateRace {
  const runTransaction = useTransaction();
  const queryClient = useQueryClient();
  return async (transform) => {
    await runTransaction((connection) => updateRace(connection, raceId, transform));
    // The user's next action must start from the updated race.
    await queryClient.refetchQueries({ queryKey: ['race', raceId] }, { cancelRefetch: false });
  };
}
