import memoize from 'lodash/memoize.js';
import { fieldsOf, SYNCED_TABLES } from '../../core/sync/tables.js';

// Every field as null. Copies of it are far quicker to fill and to encode than rows built a field at a time.
export const blankRow = memoize((table) =>
  Object.fromEntries(fieldsOf(table).map(({ name }) => [name, null])),
);

// Turns a record from `SELECT *` into a row. Joined columns pass through.
export function decodeRow(table, record) {
  const row = { ...blankRow(table) };
  for (const name in record) if (name !== 'extra') row[name] = record[name];
  for (const { name, type } of fieldsOf(table)) {
    if (type === 'boolean') row[name] = row[name] === 1;
    else if (type === 'json') row[name] = JSON.parse(row[name]);
  }
  return record.extra ? { ...JSON.parse(record.extra), ...row } : row;
}

function encodeRow(table, row) {
  let extra = null;
  for (const name in row) {
    if (!Object.hasOwn(SYNCED_TABLES[table], name)) extra = { ...extra, [name]: row[name] };
  }
  const values = fieldsOf(table).map(({ name }) => row[name]);
  values.push(extra);
  return values;
}

// One statement for any number of rows: on the web each statement is a trip to a worker.
export function upsertStatement(table, rows) {
  const columns = [...fieldsOf(table).map(({ name }) => name), 'extra'];
  const edits = columns.filter((name) => name !== 'id').map((name) => `${name} = excluded.${name}`);
  return [
    `INSERT INTO ${table} (${columns}) SELECT ${columns.map((_, at) => `value ->> ${at}`)}
     FROM jsonb_each(?) WHERE true ON CONFLICT (id) DO UPDATE SET ${edits}`,
    [JSON.stringify(rows.map((row) => encodeRow(table, row)))],
  ];
}
