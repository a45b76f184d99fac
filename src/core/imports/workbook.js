import { InputError } from '../InputError.js';
import { MAX_FILLED_ROWS, tooManyRows } from './limits.js';
import { tidy } from './text.js';
import { isUnit } from './units.js';

// As many as an XLS has. One stray cell in Excel's last column would otherwise fill 16,384 in its row.
const MAX_COLUMNS = 256;

const OPTIONS = {
  dense: true,
  raw: true,
  cellNF: true,
  cellText: false,
  cellHTML: false,
  sheetStubs: true,
};

// A spreadsheet keeps 15 digits. Past them lies float noise, or the lost end of a long code.
const digitsOf = (number) =>
  Math.abs(number) >= 1e15 ? number.toExponential() : String(Number(number.toPrecision(15)));

// The value itself, since its display may be rounded. The format counts only where it changes the meaning.
function numberText({ v: value, z: format = 'General' }, SSF) {
  if (format === 'General') return digitsOf(value);
  if (SSF.is_date(format)) return SSF.format('dd/mm/yyyy', value);
  if (format.replace(/"[^"]*"|\\./g, '').includes('%')) return `${digitsOf(value * 100)}%`;
  if (/^0+$/.test(format) && Number.isInteger(value) && value >= 0) {
    return digitsOf(value).padStart(format.length, '0');
  }
  // Tally keeps a quantity's unit, and a balance's side, in the format alone.
  const unit = /" ?([a-z]+)\.?"$/i.exec(format)?.[1];
  if (unit && isUnit(unit)) return `${digitsOf(value)} ${unit}`;
  const side = /[DC]\\?r/.test(format) && /[DC]r/.exec(SSF.format(format, value));
  return side ? `${digitsOf(Math.abs(value))} ${side[0]}` : digitsOf(value);
}

function cellText(cell, SSF) {
  if (!cell) return '';
  if (cell.t === 'e') return '#ERROR';
  // A formula that was never worked out must not pass for a blank or a zero.
  if (cell.t === 'z' || cell.v == null) return cell.f ? `=${cell.f}` : '';
  if (cell.t !== 'n') return tidy(String(cell.v));
  // A typed 1.255 may mean 1,255 and is refused as a price. A formula's is plainly a fraction, to be rounded.
  return cell.f ? numberText(cell, SSF).replace(/\.\d{3}$/, '$&0') : numberText(cell, SSF);
}

function filledLines(sheet, SSF) {
  const lines = [];
  sheet['!data']?.forEach((cellsOfRow, at) => {
    const cells = Array.from(cellsOfRow?.slice(0, MAX_COLUMNS) ?? [], (cell) => cellText(cell, SSF));
    if (cells.some(Boolean)) lines.push({ row: at + 1, cells });
  });
  if (lines.length > MAX_FILLED_ROWS) throw tooManyRows();
  return lines;
}

// `content` is the file's bytes, or its text for the web pages that some apps save as .xls.
export async function readWorkbookLines(content) {
  const { read, SSF } = await import('xlsx');
  const readSheet = (at, sheetRows) => {
    try {
      const type = typeof content === 'string' ? 'string' : 'array';
      const { Sheets, SheetNames, Workbook } = read(content, { ...OPTIONS, type, sheets: at, sheetRows });
      const shownAt = Workbook?.Sheets?.findIndex(({ Hidden }) => !Hidden);
      return shownAt > at ? readSheet(shownAt, sheetRows) : { ...Sheets[SheetNames[at]] };
    } catch (error) {
      throw new InputError(/password/i.test(error.message) ? 'imports.file.locked' : 'imports.file.damaged');
    }
  };
  // The owner's first sheet is the first that isn't hidden.
  const firstSheet = (sheetRows) => readSheet(0, sheetRows);
  // The top of the sheet is enough to refuse a long list. The rest is read only if that top has gaps.
  const top = firstSheet(2 * MAX_FILLED_ROWS);
  const lines = filledLines(top, SSF);
  return top['!fullref'] ? filledLines(firstSheet(0), SSF) : lines;
}
