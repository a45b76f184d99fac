// What an older app pulled from a newer one waits in `unknownRows`, and in each row's `extra`. Its cursor is past
// those rows, so they never come again: the upgrade that makes their tables and columns must move them in.
import difference from 'lodash/difference.js';
import { shapeProblem } from '../../core/sync/rowShape.js';
import { isKnownTable } from '../../core/sync/tables.js';

const COLUMNS = `
  SELECT own.name || '.' || info.name AS path
  FROM sqlite_schema AS own, pragma_table_info(own.name) AS info WHERE own.type = 'table'`;

export const readColumns = async (reader) => (await reader.all(COLUMNS)).map(({ path }) => path);

export async function takeInNewerRows(tx, columnsBefore) {
  const added = difference(await readColumns(tx), columnsBefore).map((path) => path.split('.'));
  for (const [table, name] of added) {
    if (!columnsBefore.includes(`${table}.extra`)) continue;
    await tx.run(
      `UPDATE ${table} SET ${name} = extra ->> '${name}', extra = json_remove(extra, '$.${name}')
       WHERE instr(extra, '"${name}":')`,
    );
  }
  for (const { tableName } of await tx.all('SELECT DISTINCT tableName FROM unknownRows')) {
    if (!isKnownTable(tableName)) continue;
    const waiting = await tx.all('SELECT payload FROM unknownRows WHERE tableName = ?', [tableName]);
    const rows = waiting.map(({ payload }) => JSON.parse(payload));
    await tx.merge(
      tableName,
      rows.filter((row) => !shapeProblem(tableName, row)),
    );
    await tx.run('DELETE FROM unknownRows WHERE tableName = ?', [tableName]);
  }
}
