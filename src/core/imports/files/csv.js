import maxBy from 'lodash/maxBy.js';
import Papa from 'papaparse';

import { unescapeCell } from '../../exports/cells.js';
import { InputError } from '../../InputError.js';
import {
  countUpTo,
  HEADING_ROWS,
  MAX_CELL_LENGTH,
  MAX_COLUMNS,
  MAX_FILLED_ROWS,
  tooManyCells,
  tooManyRows,
} from '../limits.js';
import { tidy } from '../text.js';

const DELIMITERS = [',', ';', '\t', '|'];

// Empty ones included.
const MOST_LINES = 100_000;

// Papa's own guess counts cells, so title rows and amounts such as 1,05,450 mislead it.
function chooseDelimiter(text, countHeadings) {
  const top = text.slice(0, 20_000);
  const candidates = DELIMITERS.filter((delimiter) => delimiter === ',' || top.includes(delimiter));
  if (candidates.length === 1) return ',';
  return maxBy(candidates, (delimiter) => {
    const { data } = Papa.parse(top, { delimiter, skipEmptyLines: 'greedy' });
    const scores = data.slice(0, HEADING_ROWS).map((cells) => countHeadings(cells) * 1000 + cells.length);
    return Math.max(0, ...scores);
  });
}

// Excel writes out every empty row and column that ever had a format: millions of cells under a short list.
function withoutEmptyReaches(text, delimiter) {
  let lastFilled = text.length;
  while (lastFilled > 0 && `${delimiter}\r\n `.includes(text[lastFilled - 1])) lastFilled -= 1;
  const lastLine = /^[^\r\n]*/.exec(text.slice(lastFilled, lastFilled + MAX_COLUMNS))[0];
  const kept = text.slice(0, lastFilled) + lastLine;
  const mostMarks = MAX_FILLED_ROWS * MAX_COLUMNS;
  if (countUpTo(kept, /\r\n?|\n/g, MOST_LINES) > MOST_LINES) throw tooManyRows();
  if (countUpTo(kept, new RegExp(`["${delimiter}]`, 'g'), mostMarks) > mostMarks) throw tooManyCells();
  return kept;
}

// `lines` are the filled rows, each with the number that a spreadsheet shows beside it.
export function readCsvLines(fileText, countHeadings) {
  const delimiter = chooseDelimiter(fileText, countHeadings);
  const text = withoutEmptyReaches(fileText, delimiter).replace(/\r\n?/g, '\n');
  const lines = [];
  let row = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      row += 1;
      // A stray quote swallows the rows after it, so none of the file can be trusted.
      if (errors.length > 0) throw new InputError('imports.file.strayQuote', { row });
      const cells = data
        .slice(0, MAX_COLUMNS)
        .map((cell) => unescapeCell(tidy(cell.slice(0, MAX_CELL_LENGTH))));
      if (cells.some(Boolean)) lines.push({ row, cells });
      if (lines.length > MAX_FILLED_ROWS) throw tooManyRows();
    },
  });
  return { lines, delimiter };
}
