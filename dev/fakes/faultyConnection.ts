import type { SqlConnection } from '@/database/sql';

export interface ConnectionFaults {
  /** Each transaction runs its statements, then fails and rolls back, as on a full disk. */
  areWritesFailing: boolean;
  areReadsFailing: boolean;
  /** Reads wait while this is true, which holds a loading state on screen. */
  areReadsBlocked?: boolean;
}

const POLL_INTERVAL_MS = 50;

/** Wraps `connection` so that it fails while a field of `faults` is true. */
export function injectFaults(connection: SqlConnection, faults: ConnectionFaults): SqlConnection {
  return {
    execAsync: (sql) => connection.execAsync(sql),
    runAsync: (sql, parameters) => connection.runAsync(sql, parameters),

    async getAllAsync(sql, parameters) {
      while (faults.areReadsBlocked) {
        await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
      }
      if (faults.areReadsFailing) throw new Error('disk I/O error');
      return connection.getAllAsync(sql, parameters);
    },

    withTransactionAsync: (task) =>
      connection.withTransactionAsync(async () => {
        await task();
        if (faults.areWritesFailing) throw new Error('database or disk is full');
      }),
  };
}
