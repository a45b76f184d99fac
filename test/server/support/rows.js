import { fieldsOf } from '../../../src/core/sync/tables.js';

const BLANK = { text: 'text', integer: 1, boolean: false, json: {} };

// A row as a device pushes it, with every required field filled in.
export function outboxRow(table, id, fields = {}) {
  const required = fieldsOf(table).filter(({ optional }) => !optional);
  const blanks = Object.fromEntries(required.map(({ name, type }) => [name, BLANK[type]]));
  return { table, rowId: id, op: 'upsert', payload: { ...blanks, id, updatedBy: 'A1', ...fields } };
}

export const customer = (id, fields) => outboxRow('customers', id, fields);

export const manyRows = (table, count, prefix = table) =>
  Array.from({ length: count }, (_, index) => outboxRow(table, `${prefix}-${index}`));

export const idsOf = (rows = []) => rows.map(({ id }) => id).sort();

// Begins as a JPEG does, which is all that the server looks at.
export const jpeg = (content) => Buffer.concat([Buffer.from('ffd8ffe0', 'hex'), Buffer.from(content)]);
