import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import { mergeBackup } from '@/database/backupRepository';
import { openDatabase } from '@/database/database';
import type { SqlConnection, SqlValue } from '@/database/sql';
import type { Backup } from '@/domain/backup/backup';
import { injectFaults } from '@dev/fakes/faultyConnection';
import { buildData } from '@dev/sampleData/builders';

/** Opens real SQLite in memory, empty or from the bytes of a database file. */
export async function openSqlite(bytes?: Uint8Array) {
  const { Database } = await initSqlJs();
  return new Database(bytes);
}

/** Adapts sql.js to the interface of expo-sqlite. */
export function createConnection(sqlite: SqlJsDatabase): SqlConnection {
  return {
    async execAsync(sql) {
      sqlite.exec(sql);
    },

    runAsync: async (sql, parameters) => sqlite.run(sql, parameters),

    async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
      const rows: Row[] = [];
      sqlite.each(
        sql,
        parameters,
        (row) => rows.push(row as Row),
        () => {},
      );
      return rows;
    },

    async withTransactionAsync(task) {
      sqlite.exec('BEGIN');
      try {
        await task();
        sqlite.exec('COMMIT');
      } catch (error) {
        sqlite.exec('ROLLBACK');
        throw error;
      }
    },
  };
}

export async function createTestDatabase(data: Partial<Backup> = {}) {
  const sqlite = await openSqlite();
  const faults = { areWritesFailing: false, areReadsFailing: false };
  const connection = injectFaults(createConnection(sqlite), faults);
  const database = await openDatabase(connection);
  await database.runTransaction((transaction) => mergeBackup(transaction, buildData(data)));
  return { sqlite, connection, database, faults };
}
