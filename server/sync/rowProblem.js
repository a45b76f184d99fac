import { MAX_ROW_BYTES, MAX_ROW_FIELDS, MAX_TEXT_LENGTH } from '../../src/core/sync/protocol.js';
import { shapeProblem } from '../../src/core/sync/rowShape.js';

export const TABLE_NAME = '[A-Za-z]\\w{0,63}';
const IS_TABLE_NAME = new RegExp(`^${TABLE_NAME}$`);
// Ids are stored as plain text, which the two engines must hold and compare alike.
const IS_ID = /^[\x21-\x7e]{1,128}$/;
const OPS = ['upsert', 'delete'];

// No more than its bytes as JSON, without making that copy of what may be a huge value.
function leastBytesOf(value) {
  if (value === null || typeof value !== 'object') return value?.length ?? 1;
  const parts = Array.isArray(value) ? value : [...Object.keys(value), ...Object.values(value)];
  return parts.reduce((sum, part) => sum + leastBytesOf(part) + 1, 1);
}

function sizeProblem(table, payload) {
  const names = Object.keys(payload);
  if (names.length > MAX_ROW_FIELDS) return `${table}: a row must have at most ${MAX_ROW_FIELDS} fields`;
  for (const name of names) {
    if (typeof payload[name] === 'string' && payload[name].length > MAX_TEXT_LENGTH) {
      return `${table}.${name.slice(0, 64)} must be at most ${MAX_TEXT_LENGTH} characters`;
    }
  }
  const isTooLarge = leastBytesOf(payload) > MAX_ROW_BYTES;
  return isTooLarge ? `${table}: a row must be at most ${MAX_ROW_BYTES} bytes` : null;
}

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
  return sizeProblem(table, payload);
}
