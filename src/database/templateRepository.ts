import { groupByKey } from '@/domain/collections';
import { sortByName } from '@/domain/names';
import type { RunnerEntry, Template } from '@/domain/race/types';

import { decodeSetup, encodeSetup } from './setupRow';
import { insertRows, type Row, type SqlConnection } from './sql';

type TemplateRow = Row<Omit<Template, 'runners'>>;

/** Returns every template, archived ones included, ordered by name, with athletes' current names. */
export async function listTemplates(connection: SqlConnection): Promise<Template[]> {
  const rows = await connection.getAllAsync<TemplateRow>('SELECT * FROM templates ORDER BY id', []);
  const runnerRows = await connection.getAllAsync<RunnerEntry & { templateId: string }>(
    `SELECT templateId, athleteId, coalesce(athletes.name, displayName) AS displayName, goalMs
     FROM template_runners LEFT JOIN athletes ON athletes.id = athleteId ORDER BY lane`,
    [],
  );
  const runnersByTemplateId = groupByKey(runnerRows, (row) => row.templateId);

  return sortByName(rows).map((row) => ({
    ...row,
    ...decodeSetup(row),
    archived: Boolean(row.archived),
    runners: (runnersByTemplateId.get(row.id) ?? []).map(({ templateId, ...entry }) => entry),
  }));
}

export async function saveTemplate(connection: SqlConnection, template: Template): Promise<void> {
  const { id, name, archived, updatedAt } = template;
  const row: TemplateRow = {
    ...encodeSetup(template),
    id,
    name,
    archived: Number(archived),
    updatedAt,
  };
  const runnerRows = template.runners.map(({ athleteId, displayName, goalMs }, index) => ({
    templateId: id,
    lane: index + 1,
    athleteId,
    displayName,
    goalMs,
  }));
  await insertRows(connection, 'templates', [row], 'update');
  await connection.runAsync('DELETE FROM template_runners WHERE templateId = ?', [id]);
  await insertRows(connection, 'template_runners', runnerRows);
}
