// A group is one action's rows. They are written together, so their outbox ids are one unbroken range.

const ROW_JSON = `'{"table":' || json_quote(tableName) || ',"rowId":' || json_quote(rowId) ||
  ',"op":' || json_quote(op) || ',"payload":' || payload || '}'`;

// By outbox id and never by row id, so that an edit made during a push stays queued.
const IN_GROUPS = `id IN (
  SELECT queued.id FROM json_each(?) AS range
  CROSS JOIN outbox AS queued ON queued.id BETWEEN range.value ->> 0 AND range.value ->> 1)`;

const rangesOf = (groups) => JSON.stringify(groups.map(({ firstId, lastId }) => [firstId, lastId]));

// The oldest whole groups that hold about `rowCount` rows, as { firstId, lastId, json }.
export async function nextGroups(reader, rowCount) {
  const last = await reader.first(
    `SELECT max(id) AS id FROM outbox WHERE groupId = (
       SELECT groupId FROM outbox WHERE NOT failed ORDER BY id LIMIT 1 OFFSET ?)`,
    [rowCount - 1],
  );
  return reader.all(
    `SELECT min(id) AS firstId, max(id) AS lastId,
       '{"id":' || json_quote(groupId) || ',"rows":[' || group_concat(${ROW_JSON}) || ']}' AS json
     FROM outbox NOT INDEXED WHERE id <= ? AND NOT failed GROUP BY groupId ORDER BY firstId`,
    [last.id ?? Number.MAX_SAFE_INTEGER],
  );
}

export function clearGroups(tx, groups) {
  tx.touch('outbox');
  return tx.run(`DELETE FROM outbox WHERE ${IN_GROUPS}`, [rangesOf(groups)]);
}

// A failed group is left out of pushes until the owner retries it.
export function noteAttempt(tx, groups, { lastError, failed = false }) {
  if (failed) tx.touch('outbox');
  return tx.run(`UPDATE outbox SET attempts = attempts + 1, lastError = ?, failed = ? WHERE ${IN_GROUPS}`, [
    lastError,
    failed,
    rangesOf(groups),
  ]);
}

export function retryFailedGroups(tx) {
  tx.touch('outbox');
  return tx.run('UPDATE outbox SET failed = 0 WHERE failed');
}

// Each as { id, table, name, rowCount, lastError }, named after its first row: a bill's number, say.
export const readFailedGroups = (reader) =>
  reader.all(
    `SELECT groupId AS id, tableName AS "table", coalesce(payload ->> 'billNo', payload ->> 'name') AS name,
       rowCount, lastError
     FROM (SELECT min(id) AS firstId, count(*) AS rowCount FROM outbox NOT INDEXED WHERE failed GROUP BY groupId)
     JOIN outbox ON outbox.id = firstId ORDER BY firstId`,
  );
