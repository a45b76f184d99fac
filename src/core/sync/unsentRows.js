import { businessDay } from '../calendar/businessDay.js';
import { amountCell, codeCell, percentCell, qtyCell } from '../exports/cells.js';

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

const BOOKKEEPING = ['id', 'updatedAt', 'updatedBy', 'stamps', 'createdAt', 'day'];
const UNITS = { Paise: amountCell, Milli: qtyCell, Bp: percentCell, At: businessDay };

// Every field that says something, in rupees and whole units, and with names for ids.
function detailsOf(value, names) {
  if (Array.isArray(value)) return value.map((item) => `(${detailsOf(item, names)})`).join(' ');
  if (value === null || typeof value !== 'object') return names.get(value) ?? value;
  const said = Object.entries(value).filter(
    ([name, field]) => field != null && field !== false && !BOOKKEEPING.includes(name),
  );
  const textOf = ([name, field]) => {
    const [, label, unit] = /^(.+?)(Paise|Milli|Bp|At|Id)?$/.exec(name);
    return `${label}: ${unit in UNITS && Number.isSafeInteger(field) ? UNITS[unit](field) : detailsOf(field, names)}`;
  };
  return said.map(textOf).join('; ');
}

const OTHER_HEADINGS = [
  'unsentBills.what',
  'common.date',
  'unsentBills.name',
  'unsentBills.amount',
  'unsentBills.details',
];

function otherRow(what, record, names) {
  const time = record.createdAt ?? record.updatedAt;
  return [
    what,
    record.day ?? (time ? businessDay(time) : null),
    record.name ??
      record.category ??
      names.get(record.customerId ?? record.productId ?? record.supplierId) ??
      null,
    amountCell(record.amountPaise ?? record.totalPaise),
    detailsOf(record, names),
  ];
}

// The bills, and under them a row for every other record and draft, whatever its table.
export function unsentRows({ bills, others, drafts, names }, t) {
  const rest = [
    ...others.map(([table, row]) =>
      otherRow(t(`syncedThings.${table}`, { defaultValue: t('syncedThings.other') }), row, names),
    ),
    ...Object.entries(drafts).flatMap(([name, draft]) =>
      [draft].flat().map((record) => otherRow(t(`drafts.${name}`), record, names)),
    ),
  ];
  const sections = [
    bills.length > 0 && unsentBillRows(bills, t),
    rest.length > 0 && [OTHER_HEADINGS.map((key) => t(key)), ...rest],
  ];
  return sections.filter(Boolean).flatMap((rows, at) => (at > 0 ? [[], ...rows] : rows));
}
