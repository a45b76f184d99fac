import { InputError } from '../InputError.js';
import { createSplitFinder } from './splitAmounts.js';

// Excel's accounting format writes nothing as "₹ -".
const DASH = /^(?:₹ ?)?[-–—]+$/;
const DASH_OR_NOT_KNOWN = /^(?:(?:₹ ?)?[-–—]+|n\/?a|null)$/i;
const DECIMAL_COMMA = /^\D*\d[\d.]*,\d{1,2}\D*$/;
const THOUSANDS_OR_DECIMALS = /^\D*[1-9]\d{0,2}[.,]\d{3}\D*$/;

// Tally writes a minus as (-).
const plainNumber = (text) => (/^nil$/i.test(text) ? '0' : text.replace(/\u2212|\(-\) ?/, '-'));

export const rowError = ({ row, name }, key, values = {}) => ({ row, name, key, values });

const lineError = ({ row, cells }, columns, key, values) =>
  rowError({ row, name: cells[columns.name] ?? '' }, key, values);

// A dash is a blank. So is "n/a", except in `exactFields`, where a blank would be taken for 0.
function describeColumns(columns, { numberFields, exactFields = [] }) {
  const describe = (field, at) => {
    const blank = exactFields.includes(field) ? DASH : DASH_OR_NOT_KNOWN;
    function textOf({ cells }) {
      const text = cells[at] ?? '';
      return field !== 'name' && blank.test(text) ? '' : text;
    }
    return { at, isNumber: numberFields.includes(field), textOf };
  };
  return new Map(Object.entries(columns).map(([field, at]) => [field, describe(field, at)]));
}

// Gives `readLine(line)`, which is { record } or { error }. The first InputError of a line becomes its one
// error, which names the column and the value.
function createLineReader(table, columns, { readRecord, ...kinds }) {
  const described = describeColumns(columns, kinds);
  const numberColumns = [...described.values()].filter(({ isNumber }) => isNumber);
  // Beside a 48,50 nobody can tell what 1,250 means.
  const hasDecimalCommas = numberColumns.some(({ at }) =>
    table.lines.some(({ cells }) => cells[at]?.includes(',') && DECIMAL_COMMA.test(cells[at])),
  );

  function parseNumber(text, parse) {
    if (hasDecimalCommas && (DECIMAL_COMMA.test(text) || THOUSANDS_OR_DECIMALS.test(text))) {
      throw new InputError('imports.row.decimalComma');
    }
    return parse(plainNumber(text));
  }

  return function readLine(line) {
    let reading = null;
    function cell(field, parse = String) {
      const column = described.get(field);
      const text = column?.textOf(line);
      if (!text) return null;
      reading = field;
      const value = column.isNumber ? parseNumber(text, parse) : parse(text);
      reading = null;
      return value;
    }
    try {
      if (line.overflows) throw new InputError('imports.row.overflows');
      return { record: readRecord(cell, line.row) };
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      const badCell = reading && { field: reading, value: described.get(reading).textOf(line) };
      return { error: { ...lineError(line, columns, error.key, error.values), ...badCell } };
    }
  };
}

// Reads each line with `kinds.readRecord(cell, row)`, where `cell(field, parse)` gives the parsed cell, or null
// for a blank one.
export function readRecords(table, columns, kinds) {
  const readLine = createLineReader(table, columns, kinds);
  const findSplits = table.mayHideSplits ? createSplitFinder(table, columns, kinds) : () => [];
  const rows = [];
  const errors = [];
  const doubts = [];
  for (const line of table.lines) {
    // A split counts only if the row would make sense with the number whole.
    const splits = findSplits(line).filter(({ cells }) => readLine({ ...line, cells }).record);
    const likely = splits.find(({ isLikely }) => isLikely);
    const { record, error } = likely
      ? { error: lineError(line, columns, 'imports.row.splitAmount', likely.values) }
      : readLine(line);
    if (error) errors.push(error);
    else rows.push(record);
    if (record && splits.length > 0) doubts.push(splits[0].values.whole);
  }
  const notice = { key: 'imports.notice.twoCells', values: { numbers: doubts.join(' · ') } };
  return { rows, errors, notices: doubts.length > 0 ? [notice] : [] };
}

export const byRow = (errors) => [...errors].sort((a, b) => a.row - b.row);

// The first row keeps its place and each later twin is an error, so no row overwrites another.
export function refuseRepeats({ rows, errors }, identity) {
  const firstRows = new Map();
  const repeats = [];
  const kept = rows.filter((row) => {
    const key = identity.keyOf(row);
    if (!firstRows.has(key)) return firstRows.set(key, row.row);
    const cause = identity.codeOf(row) ? identity.repeatedCodeKey : identity.repeatedNameKey;
    repeats.push(rowError(row, cause, { first: firstRows.get(key) }));
    return false;
  });
  return { rows: kept, errors: byRow([...errors, ...repeats]) };
}

export const withoutNameColumn = (table) => ({
  rows: [],
  errors: [rowError({ row: table.headingRow, name: '' }, 'imports.row.noNameColumn')],
  notices: [],
});

export const totalNotices = ({ totalRows }) =>
  totalRows.length > 0 ? [{ key: 'imports.notice.totalRows', values: { rows: totalRows.join(', ') } }] : [];
