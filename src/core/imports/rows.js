import { InputError } from '../InputError.js';
import { createSplitFinder } from './splitAmounts.js';

// Excel's accounting format writes nothing as "₹ -".
const DASH = /^(?:₹ ?)?[-–—]+$/;
const DASH_OR_NOT_KNOWN =
  /^(?:(?:₹ ?)?[-–—]+|n[./ ]{0,2}a\.?|null|not (?:available|applicable|known)|unknown|लागू नहीं)$/i;
const DASH_OR_NOTHING = new RegExp(
  `${DASH_OR_NOT_KNOWN.source}|^(?:nill?\\.?|none|no (?:barcode|code|hsn)|\\?|कोई नहीं)$`,
  'i',
);
const CODE_FIELDS = ['barcode', 'hsn', 'phone', 'gstin'];
const LABEL_FIELDS = ['category', 'brand', 'otherNames', 'packSize', 'packs', 'unit', 'address', 'state'];
export const NO_CODE = new RegExp(
  `${DASH_OR_NOTHING.source}|^(?:no|x+|0+|[.*_]+|tb[ad]|nan|undefined|[(]?blank[)]?|loose|खुला|नहीं|#n/a)$`,
  'i',
);
const DECIMAL_COMMA = /^\D*\d[\d.]*,\d{1,2}\D*$/;
const THOUSANDS_OR_DECIMALS = /^\D*[1-9]\d{0,2}[.,]\d{3}\D*$/;

// Tally writes a minus as (-).
const plainNumber = (text) => (/^nil$/i.test(text) ? '0' : text.replace(/\u2212|\(-\) ?/, '-'));

export const rowError = ({ row, name }, key, values = {}) => ({ row, name, key, values });

const lineError = ({ row, cells }, columns, key, values) =>
  rowError({ row, name: cells[columns.name] ?? '' }, key, values);

// A dash is a blank. So is "N.A.", except in `exactFields`, where a blank would be taken for 0.
// So is "Nil", except in a number, a rate or an answer.
function blankFor(field, exactFields) {
  if (exactFields.includes(field)) return DASH;
  if (CODE_FIELDS.includes(field)) return NO_CODE;
  return LABEL_FIELDS.includes(field) ? DASH_OR_NOTHING : DASH_OR_NOT_KNOWN;
}

function describeColumns(columns, { numberFields, exactFields = [] }) {
  const describe = (field, at) => {
    const blank = blankFor(field, exactFields);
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
  const isWhole = ({ record }) => record && !kinds.isPartial?.(record);
  const rows = [];
  const errors = [];
  const doubts = [];
  for (const line of table.lines) {
    // A split counts only if the row would make sense with the number whole.
    const splits = findSplits(line).filter(({ cells }) => isWhole(readLine({ ...line, cells })));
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
    const claims = identity.claimsOf(row);
    const taken = claims.find((claim) => firstRows.has(claim));
    if (!taken) return claims.every((claim) => firstRows.set(claim, row.row));
    const cause = taken.startsWith('code') ? identity.repeatedCodeKey : identity.repeatedNameKey;
    repeats.push(rowError(row, cause, { first: firstRows.get(taken) }));
    return false;
  });
  return { rows: kept, errors: byRow([...errors, ...repeats]) };
}

export const withoutNameColumn = (table) => ({
  rows: [],
  errors: [rowError({ row: table.headingRow, name: '' }, 'imports.row.noNameColumn')],
  notices: [],
});

const MOST_ROWS_NAMED = 12;

// A list of one notice about these row numbers, or of none.
export function rowsNotice(key, rows) {
  const named = rows.slice(0, MOST_ROWS_NAMED).join(', ') + (rows.length > MOST_ROWS_NAMED ? ' …' : '');
  return rows.length > 0 ? [{ key: `imports.notice.${key}`, values: { rows: named } }] : [];
}

export const totalNotices = ({ totalRows }) => rowsNotice('totalRows', totalRows);
