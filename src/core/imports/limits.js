import { InputError } from '../InputError.js';
import { formatCount } from '../money/format.js';

export const LIST_EXTENSIONS = ['.csv', '.xlsx', '.xls', '.tsv', '.txt'];
export const MAX_ROWS = 5000;
export const MAX_FILE_MB = 10;
const MAX_UNPACKED_MB = 30;

// Sixty columns of the longest list.
export const MAX_CELLS = 310_000;

// As many as an XLS has. One stray cell in Excel's last column would otherwise fill 16,384 in its row.
export const MAX_COLUMNS = 256;

// Far more than any field takes. The rest of a longer cell is never looked at.
export const MAX_CELL_LENGTH = 2000;

// Titles and the headings are looked for in this many filled rows.
export const HEADING_ROWS = 30;

// Reading stops here: room for the titles and totals around the largest list.
export const MAX_FILLED_ROWS = MAX_ROWS + 2 * HEADING_ROWS;

const MB = 1024 * 1024;

export const tooManyRows = () => new InputError('imports.file.tooManyRows', { most: formatCount(MAX_ROWS) });

export const tooManyCells = () => new InputError('imports.file.tooManyCells');

// Counts the matches of a global pattern, but stops one past `most`, and keeps none of them.
export function countUpTo(text, pattern, most) {
  let count = 0;
  while (count <= most && pattern.test(text)) count += 1;
  return count;
}

export function checkFileSize(byteCount) {
  if (byteCount > MAX_FILE_MB * MB) throw new InputError('imports.file.tooLarge', { most: MAX_FILE_MB });
}

export function checkUnpackedSize(byteCount) {
  if (byteCount > MAX_UNPACKED_MB * MB) {
    throw new InputError('imports.file.unpacksTooLarge', { most: MAX_UNPACKED_MB });
  }
}
