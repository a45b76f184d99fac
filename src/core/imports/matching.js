import memoize from 'lodash/memoize.js';

import { derivedId } from '../sync/derivedId.js';
import { nameKey } from './text.js';

function indexBy(records, keyOf) {
  const index = new Map();
  for (const record of records) {
    const key = keyOf(record);
    if (index.has(key)) index.get(key).push(record);
    else if (key) index.set(key, [record]);
  }
  return (key) => index.get(key) ?? [];
}

// Pairs each row with at most one of the shop's records, deleted ones included in `records`, and each
// record with at most one row. Gives { row, held }, { row, id } for a new one, or { row, ambiguous }.
export function matchRows(rows, records, identity) {
  const { purpose, labelOf, keyOf } = identity;
  const codeOf = memoize(identity.codeOf);
  const live = records.filter((record) => !record.deleted);
  const nameOf = (record) => nameKey(record.name);
  const heldByRow = new Map();
  const taken = new Set();

  // Two different codes are two different things, whatever their names.
  const clash = (row, record) => codeOf(row) && codeOf(record) && codeOf(row) !== codeOf(record);
  const openTo = (row, candidates) =>
    candidates.filter((record) => !taken.has(record) && !clash(row, record));
  const untaken = () => live.filter((record) => !taken.has(record));
  const pair = (row, record) => heldByRow.set(row, record) && taken.add(record);

  const byId = new Map(records.map((record) => [record.id, record]));
  const idOf = (row, generation) => derivedId(purpose, `${generation}:${keyOf(row)}`);
  for (const row of rows.filter(({ namesakeId }) => namesakeId)) {
    const record = byId.get(row.namesakeId) ?? byId.get(idOf(row, 0));
    if (record && !record.deleted && !taken.has(record)) pair(row, record);
  }

  // From the surest likeness to the loosest, and only where one row meets one record.
  const codeAndLabelOf = (record) => codeOf(record) && `${codeOf(record)}|${labelOf(record)}`;
  for (const likeness of [codeAndLabelOf, keyOf, labelOf, nameOf].map((keyFor) => memoize(keyFor))) {
    const left = rows.filter((row) => !heldByRow.has(row));
    if (left.length === 0 || taken.size === live.length) break;
    const recordsLike = indexBy(untaken(), likeness);
    const rowsLike = indexBy(left, likeness);
    for (const row of left) {
      const [record, another] = openTo(row, recordsLike(likeness(row)));
      if (!record || another) continue;
      if (rowsLike(likeness(row)).every((other) => other === row || clash(other, record))) pair(row, record);
    }
  }

  const open = untaken();
  const byCode = indexBy(open, codeOf);
  const byName = indexBy(open, nameOf);

  // An id follows from its row, so two devices that import one file offline make the same records. It also
  // finds a record that was renamed since. A deleted one keeps its id, and its moves or entries with it.
  return rows.map((row) => {
    if (heldByRow.has(row)) return { row, held: heldByRow.get(row) };
    if (open.length > 0 && openTo(row, [...byCode(codeOf(row)), ...byName(nameOf(row))]).length > 0) {
      return { row, ambiguous: true };
    }
    for (let generation = 0; ; generation += 1) {
      const id = idOf(row, generation);
      const record = byId.get(id);
      if (!record) return { row, id };
      if (!record.deleted && !taken.has(record))
        return pair(row, record) && { row, held: record, renamed: true };
    }
  });
}

// What the row says of a record. A missing column or a blank cell says nothing.
export function statedFields(row, names) {
  const fields = {};
  for (const name of names) if (row[name] != null) fields[name] = row[name];
  return fields;
}

// The fields that differ. Spelling a name or a code another way is no change, nor is undoing a rename.
export function changedFields(fields, { held, renamed }, { codeOf }, codeField) {
  function isChange(name) {
    if (fields[name] === held[name]) return false;
    if (name === 'name') return !renamed && nameKey(fields.name) !== nameKey(held.name);
    return name !== codeField || (!renamed && codeOf(fields) !== codeOf(held));
  }
  return statedFields(fields, Object.keys(fields).filter(isChange));
}
