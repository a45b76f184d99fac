import { hasSoundStamps } from './merge.js';
import { fieldsOf } from './tables.js';

const IS = {
  text: (value) => typeof value === 'string',
  integer: Number.isSafeInteger,
  boolean: (value) => typeof value === 'boolean',
  json: (value) => typeof value === 'object',
};

// Says what is wrong with a row's shape, or null. Fields that this version doesn't know are allowed.
export function shapeProblem(table, row) {
  if (row === null || typeof row !== 'object') return `${table}: the row must be an object`;
  for (const { name, type, optional } of fieldsOf(table)) {
    const value = row[name];
    if (value == null ? !optional : !IS[type](value)) return `${table}.${name} must be ${type}`;
  }
  return hasSoundStamps(row) ? null : `${table}.stamps must hold [era, time, device] for each field`;
}
