import countBy from 'lodash/countBy.js';
import maxBy from 'lodash/maxBy.js';

import { InputError } from '../InputError.js';
import { hasLostLetters } from './cells.js';
import { readCsvLines } from './files/csv.js';
import { isWorkbook, workbookSheets } from './files/workbook.js';
import { countHeadings, findHeadings } from './headingRow.js';
import { checkFileSize, HEADING_ROWS, MAX_ROWS, tooManyRows } from './limits.js';
import { linesOfOneList } from './oneList.js';
import { findTotals } from './totals.js';

const MANY = 10;
const MOST_SHEETS_TRIED = 4;
const LIST_FILE = /\.(csv|tsv|txt|xlsx?)$|^[^.]*$/i;

function decode(bytes, fileName) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new InputError(LIST_FILE.test(fileName) ? 'imports.file.notUtf8' : 'imports.file.notAList');
  }
}

// A comma typed inside a value pushes the cells after it into the wrong columns. The row then overflows,
// unless it was short. A program writes no short rows, so a long or wide file with none is safe.
function checkWidths(lines, headingCount, delimiter) {
  const counts = countBy(lines, ({ cells }) => cells.length);
  const usualWidth = Number(maxBy(Object.keys(counts), (width) => counts[width]));
  const overflows = (cells) =>
    cells.length > Math.max(headingCount, usualWidth) || cells.slice(headingCount).some(Boolean);
  const odd = lines.filter(({ cells }) => cells.length > 1 && cells.length !== usualWidth);
  const isRagged = odd.length * MANY >= lines.length;
  return {
    lines: lines.map((line) => (overflows(line.cells) ? { ...line, overflows: true } : line)),
    isRagged,
    mayHideSplits: delimiter === ',' && (isRagged || (lines.length < MANY && usualWidth < MANY)),
  };
}

// The content decides how a file is read, since apps save CSV as .xls and pickers drop extensions.
async function sheetsOf(bytes, fileName, fieldOfHeading) {
  if (isWorkbook(bytes)) return workbookSheets(bytes);
  const text = decode(bytes, fileName);
  if (/^\s*<(\?xml|!doctype|html|table)/i.test(text)) return workbookSheets(text.trim());
  return [{ name: '', read: () => readCsvLines(text, (cells) => countHeadings(cells, fieldOfHeading)) }];
}

function tableOf({ lines, delimiter }, fieldOfHeading) {
  if (lines.length === 0) throw new InputError('imports.file.empty');

  const top = lines.slice(0, HEADING_ROWS);
  const found = findHeadings(top, fieldOfHeading);
  const { headingAt, written, headings } = found;
  if (!headings.some(fieldOfHeading) && headings.some(hasLostLetters)) {
    throw new InputError('imports.row.lostLetters');
  }

  const nameAt = headings.findIndex((heading) => fieldOfHeading(heading) === 'name');
  const body = linesOfOneList(lines, found, fieldOfHeading);
  const totals = findTotals(body, nameAt);
  const records = body.filter((line) => !totals.has(line));
  const totalLines = body.filter((line) => totals.has(line));
  if (records.length === 0) throw new InputError('imports.file.empty');
  if (records.length > MAX_ROWS) throw tooManyRows();

  return {
    headings,
    headingRow: top[headingAt]?.row ?? 1,
    titleLines: top.slice(0, Math.max(headingAt, 0)),
    lines: records,
    totalLines: totalLines.filter(({ cells }) => cells.filter(Boolean).length > 1),
    totalRows: totalLines.map(({ row }) => row),
    ...(delimiter && checkWidths(records, written.length || headings.length, delimiter)),
  };
}

/**
 * A file as { headings, headingRow, lines, totalRows, sheet, sheets }, with every cell as text. Of a workbook's
 * `sheets` it reads the one named `sheet`, or else one that `isUsualSheet`, or else the first that holds a list,
 * if possible one that `fits`.
 * An InputError about one sheet also has `sheet` and `sheets`, so that another can be chosen.
 */
export async function readTable(
  file,
  fileName,
  fieldOfHeading,
  { sheet, isUsualSheet = () => false, fits = () => true } = {},
) {
  const bytes = new Uint8Array(file);
  checkFileSize(bytes.length);
  const all = await sheetsOf(bytes, fileName ?? '', fieldOfHeading);
  const sheets = all.map(({ name }) => name);
  const likely = new Set([...all.filter(({ name }) => isUsualSheet(name)), ...all]);
  const wanted = sheets.includes(sheet)
    ? [all[sheets.indexOf(sheet)]]
    : [...likely].slice(0, MOST_SHEETS_TRIED);

  const hasNames = ({ headings }) => headings.some((heading) => fieldOfHeading(heading) === 'name');
  const others = [];
  for (const { name, read } of wanted) {
    try {
      const table = { ...tableOf(read(), fieldOfHeading), sheet: name, sheets };
      if (hasNames(table) && fits(table)) return table;
      others.push(table);
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      if (others.length > 0) break;
      if (error.key !== 'imports.file.empty') throw Object.assign(error, { sheet: name, sheets });
    }
  }
  if (others.length > 0) return others.find(hasNames) ?? others[0];
  throw Object.assign(new InputError('imports.file.empty'), { sheet: wanted[0]?.name, sheets });
}
