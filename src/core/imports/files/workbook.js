import { InputError } from '../../InputError.js';
import { MAX_CELL_LENGTH, MAX_COLUMNS, MAX_FILLED_ROWS, tooManyRows } from '../limits.js';
import { tidy } from '../text.js';
import { isUnit } from '../units.js';
import { markupSheets, xlsSheets } from './olderSheets.js';
import { xlsxSheets } from './xlsxSheets.js';

const ZIP = [0x50, 0x4b, 0x03, 0x04];
const OLD_EXCEL = [0xd0, 0xcf, 0x11, 0xe0];
const OPTIONS = { dense: true, raw: true, cellNF: true, cellText: false, cellHTML: false };

const startsWith = (bytes, mark) => mark.every((byte, at) => bytes[at] === byte);

export const isWorkbook = (bytes) => startsWith(bytes, ZIP) || startsWith(bytes, OLD_EXCEL);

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
  if (cell.t !== 'n') return tidy(String(cell.v).slice(0, MAX_CELL_LENGTH));
  // A typed 1.255 may mean 1,255 and is refused as a price. A formula's is plainly a fraction, to be rounded.
  return cell.f ? numberText(cell, SSF).replace(/\.\d{3}$/, '$&0') : numberText(cell, SSF);
}

function filledLines(sheet, SSF) {
  const lines = [];
  for (const [at, cellsOfRow] of Object.entries(sheet['!data'] ?? [])) {
    const cells = Array.from(cellsOfRow?.slice(0, MAX_COLUMNS) ?? [], (cell) => cellText(cell, SSF));
    if (cells.some(Boolean) && lines.push({ row: Number(at) + 1, cells }) > MAX_FILLED_ROWS)
      throw tooManyRows();
  }
  return lines;
}

function refusalFor(error) {
  if (error instanceof InputError) return error;
  return new InputError(/password/i.test(error.message) ? 'imports.file.locked' : 'imports.file.damaged');
}

async function listSheets(content, library) {
  if (typeof content === 'string') return markupSheets(content, library, OPTIONS);
  if (startsWith(content, OLD_EXCEL)) return xlsSheets(content, library, OPTIONS);
  return xlsxSheets(content, (bytes) => library.read(bytes, { ...OPTIONS, type: 'array', sheetStubs: true }));
}

// The sheets that aren't hidden, as { name, read() }. `content` is the file's bytes, or its text for the web pages
// that some apps save as .xls.
export async function workbookSheets(content) {
  const library = await import('xlsx');
  const sheets = await listSheets(content, library).catch((error) => Promise.reject(refusalFor(error)));
  return sheets
    .filter(({ isHidden }) => !isHidden)
    .map((sheet) => ({
      name: sheet.name,
      read() {
        try {
          return { lines: filledLines(sheet.read(), library.SSF) };
        } catch (error) {
          throw refusalFor(error);
        }
      },
    }));
}
