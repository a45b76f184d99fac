import Papa from 'papaparse';

import { escapeCell } from './cells.js';

const CSV_TYPE = 'text/csv';
const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

// Without the byte-order mark, Excel shows Hindi as rubbish.
export function csvFile(baseName, rows) {
  const text = Papa.unparse(rows.map((cells) => cells.map(escapeCell)));
  return {
    name: `${baseName}.csv`,
    mimeType: CSV_TYPE,
    bytes: new TextEncoder().encode(`\ufeff${text}\r\n`),
  };
}

// Excel's last row, less the headings.
const SHEET_ROWS = 1_048_575;

// Excel reads _x0041_ as the letter A, and the library leaves that unescaped.
function workbookValue(cell) {
  const value = cell?.code ?? cell;
  return typeof value === 'string' ? value.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_') : value;
}

// `sheets` is { title: rows }. A workbook's cells have types, so text is never run as a formula.
export async function workbookFile(baseName, sheets) {
  const { utils, write } = await import('xlsx');
  const book = utils.book_new();
  for (const [title, [headings, ...rows]] of Object.entries(sheets)) {
    for (let part = 0; part === 0 || part * SHEET_ROWS < rows.length; part += 1) {
      const values = rows
        .slice(part * SHEET_ROWS, (part + 1) * SHEET_ROWS)
        .map((cells) => cells.map(workbookValue));
      const sheet = utils.aoa_to_sheet([headings].concat(values), { dense: true });
      sheet['!cols'] = headings.map((heading) => ({
        wch: /name|product|customer|note/i.test(heading) ? 32 : 18,
      }));
      utils.book_append_sheet(book, sheet, part === 0 ? title : `${title} ${part + 1}`);
    }
  }
  const bytes = new Uint8Array(
    write(book, { type: 'array', bookType: 'xlsx', bookSST: true, compression: true }),
  );
  return { name: `${baseName}.xlsx`, mimeType: XLSX_TYPE, bytes };
}
