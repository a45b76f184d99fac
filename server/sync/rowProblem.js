import { shapeProblem } from '../../src/core/sync/rowShape.js';

export const TABLE_NAME = '[A-Za-z]\\w{0,63}';
const IS_TABLE_NAME = new RegExp(`^${TABLE_NAME}$`);
// Ids are stored as plain text, which the two engines must hold and compare alike.
const IS_ID = /^[\x21-\x7e]{1,128}$/;
const OPS = ['upsert', 'delete'];

// Says what is wrong with a pushed row's shape, or null. Never a business rule: the sale has happened.
export function rowProblem(row, accountId) {
  const { table, rowId, op, payload } = row ?? {};
  if (typeof table !== 'string' || !IS_TABLE_NAME.test(table)) return 'table must be the name of a table';
  if (!OPS.includes(op)) return `${table}: op must be ${OPS.join(' or ')}`;
  const problem = shapeProblem(table, payload);
  if (problem) return problem;
  if (rowId !== payload.id) return `${table}: rowId must be the payload's id`;
  if (!IS_ID.test(rowId) || !IS_ID.test(payload.updatedBy)) {
    return `${table}: id and updatedBy must be 1 to 128 visible ASCII characters`;
  }
  if (table === 'shops' && rowId !== accountId) return "shops.id must be the account's id";
  return null;
}
