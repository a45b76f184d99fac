import Papa from 'papaparse';

import { escapeCell } from './cells.js';

const CSV_TYPE = 'text/csv';

// Without the byte-order mark, Excel shows Hindi as rubbish.
export function csvFile(baseName, rows) {
  const text = Papa.unparse(rows.map((cells) => cells.map(escapeCell)));
  return {
    name: `${baseName}.csv`,
    mimeType: CSV_TYPE,
    bytes: new TextEncoder().encode(`\ufeff${text}\r\n`),
  };
}
