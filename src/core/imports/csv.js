import maxBy from 'lodash/maxBy.js';
import Papa from 'papaparse';

import { unescapeCell } from '../exports/cells.js';
import { InputError } from '../InputError.js';
import { HEADING_ROWS, MAX_FILLED_ROWS, tooManyRows } from './limits.js';
import { tidy } from './text.js';

const DELIMITERS = [',', ';', '\t', '|'];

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

// `lines` are the filled rows, each with the number that a spreadsheet shows beside it.
export function readCsvLines(fileText, countHeadings) {
  const text = fileText.replace(/\r\n?/g, '\n');
  const delimiter = chooseDelimiter(text, countHeadings);
  const lines = [];
  let row = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      row += 1;
      // A stray quote swallows the rows after it, so none of the file can be trusted.
      if (errors.length > 0) throw new InputError('imports.file.strayQuote', { row });
      const cells = data.map((cell) => unescapeCell(tidy(cell)));
      if (cells.some(Boolean)) lines.push({ row, cells });
      if (lines.length > MAX_FILLED_ROWS) throw tooManyRows();
    },
  });
  return { lines, delimiter };
}
