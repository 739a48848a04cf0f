import { migrateDatabase } from './migrations';
import type { SqlConnection } from './sql';

type Task<Result> = (connection: SqlConnection) => Promise<Result>;

/**
 * One connection behind one serial queue. Overlapping expo-sqlite transactions roll each other
 * back, and a read beside a transaction would see its uncommitted rows.
 */
export interface Database {
  runQuery<Result>(task: Task<Result>): Promise<Result>;
  /** Runs `task` in one transaction, which rolls back when `task` rejects. */
  runTransaction(task: Task<unknown>): Promise<void>;
}

/** With the default of 2 MB, a large backup import writes and rereads index pages many times. */
const MAX_CACHE_KIB = 16_384;

/** Migrates the database behind `connection`. Rejects without changing a corrupt or newer one. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  await migrateDatabase(connection);
  await connection.execAsync(`
    PRAGMA journal_mode = WAL;
    PRAGMA foreign_keys = ON;
    PRAGMA cache_size = -${MAX_CACHE_KIB};`);

  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: Task<Result>): Promise<Result> {
    const result = queueTail.then(() => task(connection));
    // The caller receives the rejection through `result`; later tasks must still run.
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    runQuery: enqueueTask,
    runTransaction: (task) =>
      enqueueTask(() =>
        connection.withTransactionAsync(async () => {
          await task(connection);
        }),
      ),
  };
}
