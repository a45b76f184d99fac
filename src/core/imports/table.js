import countBy from 'lodash/countBy.js';
import maxBy from 'lodash/maxBy.js';

import { InputError } from '../InputError.js';
import { hasLostLetters } from './cells.js';
import { readCsvLines } from './csv.js';
import { countHeadings, findHeadings } from './headingRow.js';
import { checkFileSize, HEADING_ROWS, MAX_ROWS, tooManyRows } from './limits.js';
import { linesOfOneList } from './oneList.js';
import { findTotals } from './totals.js';
import { readWorkbookLines } from './workbook.js';
import { checkZipSize } from './zipSize.js';

const ZIP = [0x50, 0x4b, 0x03, 0x04];
const OLD_EXCEL = [0xd0, 0xcf, 0x11, 0xe0];
const MANY = 10;
const LIST_FILE = /\.(csv|tsv|txt|xlsx?)$|^[^.]*$/i;

const startsWith = (bytes, mark) => mark.every((byte, at) => bytes[at] === byte);

function decode(bytes, fileName) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new InputError(LIST_FILE.test(fileName) ? 'imports.file.notUtf8' : 'imports.file.notAList');
  }
}

async function checkZip(bytes) {
  try {
    await checkZipSize(bytes);
  } catch (error) {
    throw error instanceof RangeError ? new InputError('imports.file.damaged') : error;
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
async function readLines(bytes, fileName, fieldOfHeading) {
  if (startsWith(bytes, ZIP)) await checkZip(bytes);
  if (startsWith(bytes, ZIP) || startsWith(bytes, OLD_EXCEL))
    return { lines: await readWorkbookLines(bytes) };
  const text = decode(bytes, fileName);
  if (/^\s*<(\?xml|!doctype|html|table)/i.test(text)) return { lines: await readWorkbookLines(text.trim()) };
  return readCsvLines(text, (cells) => countHeadings(cells, fieldOfHeading));
}

// A file as { headings, headingRow, lines, totalRows }, with every cell as text.
export async function readTable(file, fileName, fieldOfHeading) {
  const bytes = new Uint8Array(file);
  checkFileSize(bytes.length);
  const { lines, delimiter } = await readLines(bytes, fileName ?? '', fieldOfHeading);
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
  if (records.length === 0) throw new InputError('imports.file.empty');
  if (records.length > MAX_ROWS) throw tooManyRows();

  return {
    headings,
    headingRow: top[headingAt]?.row ?? 1,
    lines: records,
    totalRows: body.filter((line) => totals.has(line)).map(({ row }) => row),
    ...(delimiter && checkWidths(records, written.length || headings.length, delimiter)),
  };
}
