import { sortByName } from '@/domain/names';
import type { Athlete } from '@/domain/roster/athlete';

import { insertRows, type Row, type SqlConnection } from './sql';

function decodeAthlete(row: Row<Athlete>): Athlete {
  return { ...row, archived: Boolean(row.archived) };
}

export async function getAthlete(
  connection: SqlConnection,
  athleteId: string,
): Promise<Athlete | null> {
  const [row] = await connection.getAllAsync<Row<Athlete>>('SELECT * FROM athletes WHERE id = ?', [
    athleteId,
  ]);
  return row ? decodeAthlete(row) : null;
}

/** Returns every athlete, archived ones included, ordered by name. */
export async function listAthletes(connection: SqlConnection): Promise<Athlete[]> {
  const rows = await connection.getAllAsync<Row<Athlete>>('SELECT * FROM athletes ORDER BY id', []);
  return sortByName(rows.map(decodeAthlete));
}

export async function saveAthletes(connection: SqlConnection, athletes: Athlete[]): Promise<void> {
  const rows = athletes.map((athlete) => ({ ...athlete, archived: Number(athlete.archived) }));
  await insertRows(connection, 'athletes', rows, 'update');
}
