import { businessDay } from '../calendar/businessDay.js';
import { amountCell, codeCell, dayCell, percentCell, qtyCell, timeCell } from './cells.js';

// A sheet is { column: cellOf(record, t) }, where the column's name is that of its heading in the locales.

export const headingsOf = (t, sheet) => Object.keys(sheet).map((column) => t(`sheets.headings.${column}`));

export function rowsOf(t, sheet, records) {
  const cells = Object.values(sheet);
  return records.map((record) => cells.map((cellOf) => cellOf(record, t) ?? null));
}

export const text = (field) => (record) => record[field];
export const amount = (field) => (record) => amountCell(record[field]);
export const quantity = (field) => (record) => qtyCell(record[field]);
export const code = (field) => (record) => codeCell(record[field]);
export const day = (field) => (record) => dayCell(record[field]);
export const dayAt = (field) => (record) =>
  record[field] == null ? null : dayCell(businessDay(record[field]));
export const time = (field) => (record) => timeCell(record[field]);
export const yesNo = (field) => (record, t) => t(record[field] ? 'sheets.yes' : 'sheets.no');
export const gstRate = (record) => percentCell(record.gstRateBp);

// A stored word, in the owner's words. One that only a newer app knows shows as stored.
export const worded = (keyOf, field) => (record, t) =>
  record[field] && t(keyOf(record[field]), { defaultValue: record[field] });

export const status = worded((word) => `sheets.statuses.${word}`, 'status');
export const mode = (field) => worded((word) => `modes.${word}`, field);

export const TAXES = {
  taxable: amount('taxablePaise'),
  cgst: amount('cgstPaise'),
  sgst: amount('sgstPaise'),
  igst: amount('igstPaise'),
};

export const SUPPLIER_BILL = {
  date: day('day'),
  type: worded((kind) => `purchases.kinds.${kind}`, 'kind'),
  supplier: text('supplierName'),
  gstin: text('supplierGstin'),
  billNo: text('billNo'),
  billDate: day('billDay'),
};
