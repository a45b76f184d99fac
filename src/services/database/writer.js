import chunk from 'lodash/chunk.js';
import { editRow, mergeRows, newRowStamp } from '../../core/sync/merge.js';
import { shapeProblem } from '../../core/sync/rowShape.js';
import { isKnownTable } from '../../core/sync/tables.js';
import { meanwhile } from './meanwhile.js';
import { MERGE_SOURCES, refreshMergedRecords } from './mergedRecordsCache.js';
import { createReader, IN_LIST } from './reader.js';
import { newRow, upsertStatement } from './rowCodec.js';

const ROWS_PER_STATEMENT = 1000;

// A delete is a flag on the row, so every outbox row is an upsert.
const FILL_OUTBOX = `
  INSERT INTO outbox (groupId, tableName, rowId, op, payload)
  SELECT ?, value ->> 0, value ->> '$[1].id', 'upsert', value -> 1 FROM jsonb_each(?)`;

const KEEP_UNKNOWN = `
  INSERT OR REPLACE INTO unknownRows
  SELECT ?, value ->> 'id', value ->> 'updatedAt', value ->> 'updatedBy', value FROM json_each(?)`;

const SET_LOCAL = 'INSERT INTO localValues VALUES (?, ?) ON CONFLICT DO UPDATE SET value = excluded.value';

const byId = (rows) => new Map(rows.map((row) => [row.id, row]));

// What one transaction may do. `changes` gathers its rows by table, for the store's listeners.
export function createWriter({ database, clock, newId, deviceCode }) {
  const reader = createReader(database.all);
  const changes = {};
  const outgoing = new Map();
  const run = (sql, params = []) => database.run(sql, params);

  // Each statement is made while the database runs the one before.
  async function runInParts(items, statementOf) {
    let running = null;
    for (const part of chunk(items, ROWS_PER_STATEMENT)) {
      const statement = running ? await meanwhile(running, () => statementOf(part)) : statementOf(part);
      running = run(...statement);
    }
    await running;
  }

  function touch(topic, rows = []) {
    changes[topic] = (changes[topic] ?? []).concat(rows);
  }

  const queue = (table, row) => outgoing.set(`${table}/${row.id}`, [table, row]);

  async function announce(table, rows) {
    if (rows.length === 0) return;
    touch(table, rows);
    if (MERGE_SOURCES.includes(table)) await refreshMergedRecords(tx);
  }

  // A patch of a row that exists needs only its id and what changed. One that changes nothing is not written.
  async function save(table, patches) {
    if (patches.length === 0) return [];
    const ids = [...new Set(patches.map((patch) => patch.id))];
    const current = byId(await reader.rowsById(table, ids));
    const written = new Map();
    const nowMs = clock.now();
    await runInParts(patches, (part) => {
      const rows = part.flatMap((patch) => {
        const held = current.get(patch.id);
        const row = held
          ? editRow(table, held, patch, nowMs, deviceCode)
          : newRow(table, patch, newRowStamp(nowMs, deviceCode));
        if (row === held) return [];
        const problem = shapeProblem(table, row);
        if (problem) throw new TypeError(problem);
        current.set(row.id, row);
        written.set(row.id, row);
        queue(table, row);
        return [row];
      });
      return upsertStatement(table, rows);
    });
    await announce(table, [...written.values()]);
    return ids.map((id) => current.get(id));
  }

  async function readUnknown(table, ids) {
    const records = await reader.all(
      `SELECT payload FROM unknownRows WHERE tableName = ? AND id ${IN_LIST}`,
      [table, JSON.stringify(ids)],
    );
    return records.map(({ payload }) => JSON.parse(payload));
  }

  async function merge(table, rows) {
    const known = isKnownTable(table);
    const ids = rows.map((row) => row.id);
    const current = byId(await (known ? reader.rowsById : readUnknown)(table, ids));
    const written = new Map();
    for (const row of rows) {
      const merged = mergeRows(table, current.get(row.id), row);
      if (merged === current.get(row.id)) continue;
      current.set(row.id, merged);
      written.set(row.id, merged);
    }
    const winners = [...written.values()];
    if (!known) return runInParts(winners, (part) => [KEEP_UNKNOWN, [table, JSON.stringify(part)]]);
    await runInParts(winners, (part) => upsertStatement(table, part));
    await announce(table, winners);
  }

  function setLocal(key, value) {
    touch(key);
    if (value == null) return run('DELETE FROM localValues WHERE key = ?', [key]);
    return run(SET_LOCAL, [key, JSON.stringify(value)]);
  }

  async function fillOutbox() {
    if (outgoing.size === 0) return;
    const groupId = newId();
    await runInParts([...outgoing.values()], (part) => [FILL_OUTBOX, [groupId, JSON.stringify(part)]]);
    touch('outbox', [{ id: groupId }]);
  }

  const tx = { ...reader, run, save, merge, queue, setLocal, touch };
  return { tx, fillOutbox, changes };
}
