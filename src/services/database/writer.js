import { isNewer, nextUpdatedAt } from '../../core/sync/merge.js';
import { shapeProblem } from '../../core/sync/rowShape.js';
import { isKnownTable, SYNCED_TABLES } from '../../core/sync/tables.js';
import { createReader, IN_LIST } from './reader.js';
import { knownFields, upsertStatement } from './rowCodec.js';

const byId = (rows) => new Map(rows.map((row) => [row.id, row]));

// What one transaction may do. `changes` gathers its rows by table, for the store's listeners.
export function createWriter({ database, clock, newId, deviceCode }) {
  const reader = createReader(database.all);
  const changes = {};
  const outgoing = new Map();
  const run = (sql, params = []) => database.run(sql, params);

  function touch(topic, rows = []) {
    changes[topic] = (changes[topic] ?? []).concat(rows);
  }

  const queue = (table, row) => outgoing.set(`${table}/${row.id}`, [table, row]);

  function stamp(table, patch, held) {
    const row = held ? { ...held } : knownFields(table, {});
    for (const name of Object.keys(SYNCED_TABLES[table])) {
      if (patch[name] !== undefined) row[name] = patch[name];
    }
    row.updatedAt = nextUpdatedAt(clock.now(), held);
    row.updatedBy = deviceCode;
    const problem = shapeProblem(table, row);
    if (problem) throw new TypeError(problem);
    return row;
  }

  async function save(table, patches) {
    if (patches.length === 0) return [];
    const ids = patches.map((patch) => patch.id);
    const held = byId(await reader.rowsById(table, ids));
    for (const patch of patches) held.set(patch.id, stamp(table, patch, held.get(patch.id)));
    const rows = [...new Set(ids)].map((id) => held.get(id));
    await run(...upsertStatement(table, rows));
    for (const row of rows) queue(table, row);
    touch(table, rows);
    return rows;
  }

  async function merge(table, rows) {
    const known = isKnownTable(table);
    const source = known ? `${table} WHERE` : 'unknownRows WHERE tableName = ? AND';
    const ids = JSON.stringify(rows.map((row) => row.id));
    const stamps = `SELECT id, updatedAt, updatedBy FROM ${source} id ${IN_LIST}`;
    const held = byId(await reader.all(stamps, known ? [ids] : [table, ids]));
    const winners = rows.filter((row) => isNewer(row, held.get(row.id)) && held.set(row.id, row));
    if (winners.length === 0) return;
    if (known) {
      await run(...upsertStatement(table, winners));
      return touch(table, winners);
    }
    await run(
      `INSERT OR REPLACE INTO unknownRows
       SELECT ?, value ->> 'id', value ->> 'updatedAt', value ->> 'updatedBy', value FROM json_each(?)`,
      [table, JSON.stringify(winners)],
    );
  }

  function setLocal(key, value) {
    touch(key);
    if (value == null) return run('DELETE FROM localValues WHERE key = ?', [key]);
    return run('INSERT OR REPLACE INTO localValues VALUES (?, ?)', [key, JSON.stringify(value)]);
  }

  // A delete is a flag on the row, so every outbox row is an upsert.
  async function fillOutbox() {
    if (outgoing.size === 0) return;
    const groupId = newId();
    await run(
      `INSERT INTO outbox (groupId, tableName, rowId, op, payload)
       SELECT ?, value ->> 0, value ->> '$[1].id', 'upsert', value -> 1 FROM jsonb_each(?)`,
      [groupId, JSON.stringify([...outgoing.values()])],
    );
    touch('outbox', [{ id: groupId }]);
  }

  return { tx: { ...reader, run, save, merge, queue, setLocal, touch }, fillOutbox, changes };
}
