import { InputError } from '../InputError.js';

const DASH = /^[-–—]+$/;
const NOT_KNOWN = /^(n\/?a|null)$/i;
const DECIMAL_COMMA = /^\D*\d[\d.]*,\d{1,2}\D*$/;
const THOUSANDS_OR_DECIMALS = /^\D*[1-9]\d{0,2}[.,]\d{3}\D*$/;

const plainNumber = (text) => (/^nil$/i.test(text) ? '0' : text.replace('\u2212', '-'));

export const rowError = ({ row, name }, key, values = {}) => ({ row, name, key, values });

// Reads each line with `readRecord(cell)`, where `cell(field, parse)` gives the parsed cell, or null for a
// blank one. The first InputError of a line becomes its one error, which names the column and the value.
// A dash is a blank. So is "n/a", except in `exactFields`, where a blank would be taken for 0.
export function readRecords(table, columns, { numberFields, exactFields = [], readRecord }) {
  const textOf = (line, field) => {
    const text = line.cells[columns[field]] ?? '';
    if (text === '' || field === 'name') return text;
    return DASH.test(text) || (NOT_KNOWN.test(text) && !exactFields.includes(field)) ? '' : text;
  };
  // Beside a 48,50 nobody can tell what 1,250 means.
  const hasDecimalCommas = table.lines.some((line) =>
    numberFields.some((field) => DECIMAL_COMMA.test(textOf(line, field))),
  );
  const isAmbiguous = (text) => DECIMAL_COMMA.test(text) || THOUSANDS_OR_DECIMALS.test(text);

  const rows = [];
  const errors = [];
  for (const line of table.lines) {
    let reading = null;
    const cell = (field, parse = String) => {
      const text = textOf(line, field);
      if (text === '') return null;
      reading = { field, value: text };
      if (hasDecimalCommas && numberFields.includes(field) && isAmbiguous(text)) {
        throw new InputError('imports.row.decimalComma');
      }
      const value = parse(numberFields.includes(field) ? plainNumber(text) : text);
      reading = null;
      return value;
    };
    try {
      if (line.overflows) throw new InputError('imports.row.overflows');
      rows.push({ row: line.row, ...readRecord(cell) });
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      const name = textOf(line, 'name');
      errors.push({ ...rowError({ row: line.row, name }, error.key, error.values), ...reading });
    }
  }
  return { rows, errors };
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
