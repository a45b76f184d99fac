import chunk from 'lodash/chunk.js';
import { isNewer, nextUpdatedAt } from '../../core/sync/merge.js';
import { shapeProblem } from '../../core/sync/rowShape.js';
import { fieldsOf, isKnownTable } from '../../core/sync/tables.js';
import { meanwhile } from './meanwhile.js';
import { createReader, IN_LIST } from './reader.js';
import { blankRow, upsertStatement } from './rowCodec.js';

const ROWS_PER_STATEMENT = 1000;

// A delete is a flag on the row, so every outbox row is an upsert.
const FILL_OUTBOX = `
  INSERT INTO outbox (groupId, tableName, rowId, op, payload)
  SELECT ?, value ->> 0, value ->> '$[1].id', 'upsert', value -> 1 FROM jsonb_each(?)`;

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

  function stamp(table, patch, held) {
    const row = { ...(held ?? blankRow(table)) };
    for (const { name } of fieldsOf(table)) {
      const value = patch[name];
      if (value !== undefined) row[name] = value;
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
    const saved = new Map();
    await runInParts(patches, (part) => {
      const stamped = part.map((patch) => {
        const row = stamp(table, patch, saved.get(patch.id) ?? held.get(patch.id));
        saved.set(row.id, row);
        queue(table, row);
        return row;
      });
      return upsertStatement(table, stamped);
    });
    const rows = [...saved.values()];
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
      await runInParts(winners, (part) => upsertStatement(table, part));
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

  async function fillOutbox() {
    if (outgoing.size === 0) return;
    const groupId = newId();
    await runInParts([...outgoing.values()], (part) => [FILL_OUTBOX, [groupId, JSON.stringify(part)]]);
    touch('outbox', [{ id: groupId }]);
  }

  return { tx: { ...reader, run, save, merge, queue, setLocal, touch }, fillOutbox, changes };
}
