import memoize from 'lodash/memoize.js';
import { fieldsOf } from '../../core/sync/tables.js';

const namesOf = memoize((table) => fieldsOf(table).map(({ name }) => name));

// Copies of these are far quicker to fill and to encode than rows built a field at a time.
const allNull = (names) => Object.fromEntries(names.map((name) => [name, null]));
const blankRow = memoize((table) => allNull(namesOf(table)));
const blankStampedRow = memoize((table) => allNull([...namesOf(table), 'stamps']));

// Every field of the table, null where the patch has none, and then the fields of `stamp`.
export function newRow(table, patch, stamp) {
  const row = { ...blankStampedRow(table) };
  for (const name in patch) if (row[name] === null) row[name] = patch[name] ?? null;
  return Object.assign(row, stamp);
}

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

function encoderOf(table) {
  const names = namesOf(table);
  const places = new Map(names.map((name, at) => [name, at]));
  const blank = [...names, 'extra'].map(() => null);
  return (row) => {
    const values = blank.slice();
    for (const name in row) {
      const at = places.get(name);
      if (at !== undefined) values[at] = row[name];
      else values[names.length] = { ...values[names.length], [name]: row[name] };
    }
    return values;
  };
}

// One statement for any number of rows: on the web each statement is a trip to a worker.
export function upsertStatement(table, rows) {
  const columns = [...namesOf(table), 'extra'];
  const edits = columns.filter((name) => name !== 'id').map((name) => `${name} = excluded.${name}`);
  return [
    `INSERT INTO ${table} (${columns}) SELECT ${columns.map((_, at) => `value ->> ${at}`)}
     FROM jsonb_each(?) WHERE true ON CONFLICT (id) DO UPDATE SET ${edits}`,
    [JSON.stringify(rows.map(encoderOf(table)))],
  ];
}
