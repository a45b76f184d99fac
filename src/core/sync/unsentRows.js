import { businessDay } from '../calendar/businessDay.js';
import { categoryName } from '../expenses/expenseRules.js';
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

// Bookkeeping, secrets, and what only repeats another field.
const UNSAID = new Set(
  `id updatedAt updatedBy stamps createdAt day pinHash recoveryHash originId language paperWidth logo imageId
  tableName deviceId position firstId billLineId reversesId orderId againstId exchangeBillId correctsId moveId
  seller moves taxMode untaxed awaited untouched isPaying ownPrice packName packFactorMilli unitCostPaise
  oldPriceAt mergedAt correctedAt voidedAt changedAt learnedAt heldAt countedAt trackedAt`.split(/\s+/),
);
const UNITS = { Paise: amountCell, Milli: qtyCell, Bp: percentCell, At: businessDay };

// The fields that hold one of our own words, and the keys under which the locales may have it.
const WORD_KEYS = {
  type: (word) => [`unsent.values.${word}`, `sheets.khataKinds.${word}`],
  kind: (word) => [`unsent.values.${word}`, `sheets.khataKinds.supplier_${word}`],
  reason: (word) => `stock.reasons.${word}`,
  title: (word) => `receipt.titles.${word}`,
  unit: (word) => `units.${word}`,
  mode: (word) => `modes.${word}`,
  paidMode: (word) => `modes.${word}`,
  status: (word) => `unsent.values.${word}`,
  taxBasis: (word) => `unsent.values.${word}`,
  measure: (word) => `unsent.values.${word}`,
};

// Every field that says something, in the owner's language, in rupees and whole units, and with names for ids.
function detailsOf(value, names, t) {
  if (Array.isArray(value)) return value.map((item) => `(${detailsOf(item, names, t)})`).join(' ');
  if (value === null || typeof value !== 'object') return names.get(value) ?? value;

  function textOf([name, field]) {
    const [, stem, unit] = /^(.+?)(Paise|Milli|Bp|At|Id)?$/.exec(name);
    const label = t([`unsent.fields.${name}`, `unsent.fields.${stem}`], { defaultValue: stem });
    if (field === true) return label;
    if (unit in UNITS && Number.isFinite(field)) return `${label}: ${UNITS[unit](Math.round(field))}`;
    if (name === 'category') return `${label}: ${categoryName(field, t)}`;
    if (!(name in WORD_KEYS)) return `${label}: ${detailsOf(field, names, t)}`;
    return `${label}: ${t(WORD_KEYS[name](field), { defaultValue: field })}`;
  }
  const saysSomething = ([name, field]) => ![undefined, null, false, ''].includes(field) && !UNSAID.has(name);
  return Object.entries(value).filter(saysSomething).map(textOf).join('; ');
}

const OTHER_HEADINGS = [
  'unsentBills.what',
  'common.date',
  'unsentBills.name',
  'unsentBills.amount',
  'unsentBills.details',
];

function otherRow(what, record, names, t) {
  const time = record.createdAt ?? record.updatedAt;
  return [
    what,
    record.day ?? (time ? businessDay(time) : null),
    record.name ??
      categoryName(record.category, t) ??
      names.get(record.customerId ?? record.productId ?? record.supplierId ?? record.id) ??
      null,
    amountCell(record.amountPaise ?? record.totalPaise),
    detailsOf(record, names, t),
  ];
}

// The bills, and under them a row for every other record and draft, whatever its table.
export function unsentRows({ bills, others, drafts, names }, t) {
  const rest = [
    ...others.map(([table, row]) =>
      otherRow(t(`syncedThings.${table}`, { defaultValue: t('syncedThings.other') }), row, names, t),
    ),
    ...Object.entries(drafts).flatMap(([name, draft]) =>
      [draft].flat().map((record) => otherRow(t(`drafts.${name}`), record, names, t)),
    ),
  ];
  const sections = [
    bills.length > 0 && unsentBillRows(bills, t),
    rest.length > 0 && [OTHER_HEADINGS.map((key) => t(key)), ...rest],
  ];
  return sections.filter(Boolean).flatMap((rows, at) => (at > 0 ? [[], ...rows] : rows));
}
