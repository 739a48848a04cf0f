import { splitIntoChunks } from '@/domain/collections';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

/** `Entity` as SQLite stores it: booleans as 0 or 1, and objects as JSON text. */
export type Row<Entity> = {
  [Key in keyof Entity]: Entity[Key] extends SqlValue
    ? Entity[Key]
    : Entity[Key] extends boolean
      ? number
      : string | null;
};

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 200;

export function createPlaceholders(values: unknown[]): string {
  return values.map(() => '?').join(', ');
}

export function encodeJson(value: object | null): string | null {
  return value === null ? null : JSON.stringify(value);
}

export function decodeJson<Value>(text: string | null): Value | null {
  return text === null ? null : (JSON.parse(text) as Value);
}

/**
 * Inserts `rows`, whose keys are the column names. With `onConflict: 'update'`, a row with an
 * existing key is updated in place, which keeps the rows that refer to it.
 */
export async function insertRows(
  connection: SqlConnection,
  table: string,
  rows: Record<string, SqlValue>[],
  onConflict: 'fail' | 'update' = 'fail',
): Promise<void> {
  const keys = Object.keys(rows[0] ?? {});
  const columns = keys.map((key) => `"${key}"`);
  const assignments = columns.map((column) => `${column} = excluded.${column}`);
  const conflictClause =
    onConflict === 'update' ? `ON CONFLICT DO UPDATE SET ${assignments.join(', ')}` : '';

  for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
    const tuples = chunk.map(() => `(${createPlaceholders(keys)})`);
    await connection.runAsync(
      `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${tuples.join(', ')} ${conflictClause}`,
      chunk.flatMap((row) => keys.map((key) => row[key] ?? null)),
    );
  }
}

/** Returns those of `ids` that are primary keys in `table`. */
export async function findExistingIds(
  connection: SqlConnection,
  table: string,
  ids: string[],
): Promise<Set<string>> {
  const rows = await connection.getAllAsync<{ id: string }>(
    `SELECT id FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
  return new Set(rows.map((row) => row.id));
}
