import { fieldsOf, SYNCED_TABLES } from '../../core/sync/tables.js';

// Turns a record from `SELECT *` into a row, in place. Joined columns pass through.
export function decodeRow(table, record) {
  for (const { name, type } of fieldsOf(table)) {
    if (type === 'boolean') record[name] = record[name] === 1;
    else if (type === 'json') record[name] = JSON.parse(record[name]);
  }
  const { extra, ...row } = record;
  return extra ? { ...JSON.parse(extra), ...row } : row;
}

// The known fields alone, with null for those left out.
export function knownFields(table, row) {
  const known = {};
  for (const { name } of fieldsOf(table)) known[name] = row[name] ?? null;
  return known;
}

function encodeRow(table, row) {
  const unknown = Object.keys(row).filter((name) => !Object.hasOwn(SYNCED_TABLES[table], name));
  const extra = unknown.length ? Object.fromEntries(unknown.map((name) => [name, row[name]])) : null;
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
