import { amountCell, codeCell, qtyCell } from '../exports/cells.js';

const COLUMNS = {
  'unsentBills.billNo': (bill) => codeCell(bill.billNo),
  'common.date': (bill) => bill.day,
  'unsentBills.status': (bill, t) => t(`unsentBills.${bill.status}`),
  'unsentBills.customer': (bill) => bill.buyer?.name ?? null,
  'common.phone': (bill) => codeCell(bill.buyer?.phone),
  'unsentBills.total': (bill) => amountCell(bill.totalPaise),
  'modes.cash': (bill) => amountCell(bill.paidCashPaise),
  'modes.upi': (bill) => amountCell(bill.paidUpiPaise),
  'modes.credit': (bill) => amountCell(bill.creditPaise),
};
const LINE_HEADINGS = ['unsentBills.item', 'common.quantity', 'unsentBills.itemAmount'];

// A row for each line. A bill's own figures are on its first line alone, so that the columns add up.
export function unsentBillRows(bills, t) {
  const cells = Object.values(COLUMNS);
  const rows = bills.flatMap((bill) =>
    bill.lines.map((line, at) => [
      ...cells.map((cell, column) => (at === 0 || column === 0 ? cell(bill, t) : null)),
      line.name,
      qtyCell(line.qtyMilli),
      amountCell(line.payablePaise),
    ]),
  );
  return [[...Object.keys(COLUMNS), ...LINE_HEADINGS].map((key) => t(key)), ...rows];
}
