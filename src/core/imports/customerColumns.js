import { createHeadings, isAmong } from './headings.js';
import { rivalNotices } from './rivals.js';
import { keywords } from './text.js';

// All that was ever owed, from which payments are yet to be taken.
const DEBITS = 'udhar, udhaar, उधार, debit, dr';
const GROSS_DUES = `${DEBITS}, amount, राशि, रकम`;

export const sideOf = keywords({
  due: 'dr, debit, to receive, to collect, receivable, you will get, due, pending, unpaid, partial, लेना, बकाया, बाकी',
  advance: 'cr, credit, to pay, payable, you will give, advance, देना, एडवांस',
  settled: 'paid, cleared, settled, चुकता',
});

export const customerHeadings = createHeadings(
  {
    name: `customer name, party name, party's name, name, full name, ledger name, account name, contact name, customer,
      customers, party, particulars, first name, given name, ग्राहक का नाम, ग्राहक नाम, पार्टी का नाम, नाम, ग्राहक,
      पार्टी`,
    middleName: 'middle name, additional name',
    lastName: 'last name, family name, surname, उपनाम',
    phone: `mobile, mobile no, mobile number, mobile phone, phone, phone no, phone number, phone 1 value,
      contact no, contact number, contact, customer phone, mob, mob no, ph no, whatsapp, whatsapp number,
      telephone, मोबाइल, मोबाइल नंबर, मोबाइल नं, फ़ोन, फ़ोन नंबर, फ़ोन नं`,
    balance: `receivable balance, receivable, closing balance, current balance, net balance, balance, bal,
      balance due, due, dues, due amount, amount due, total due, outstanding, outstanding amount,
      outstanding balance, pending, pending amount, remaining, baki, baaki, you will get, you'll get, बकाया,
      बकाया राशि, बाकी, लेना, बैलेंस, शेष, opening balance, ${GROSS_DUES}`,
    paid: 'paid, paid amount, amount paid, received, jama, जमा, credit, cr',
    advance: `payable balance, payable, advance, you will give, you'll give, देना, एडवांस, closing balance cr,
      balance cr, amount cr`,
    side: 'balance type, opening balance type, dr cr, cr dr',
    creditLimit: 'credit limit, limit, उधार सीमा, उधार की सीमा',
    gstin: 'gstin, gstin uin, gstin no, gst no, gst number, gst',
    state: 'state, state name, state code, billing state, राज्य',
    address: 'address, billing address, customer address, address 1 formatted, पता',
  },
  { balance: /\b(paid|paise|days|date|points|lakhs?)\b/i },
);

// Its heading may be anything, or blank. A column that only ever says "Credit" is the way of paying.
const findSideColumn = ({ headings, lines }, taken) =>
  headings.findIndex((_, at) => {
    const cells = taken.includes(at) ? [] : lines.map((line) => line.cells[at]).filter(Boolean);
    return cells.every(sideOf) && cells.some((cell) => !isAmong('credit', cell));
  });

export function guessCustomerColumns(table) {
  const { headings } = table;
  const columns = customerHeadings.matchColumns(headings);
  const is = (field, names) => isAmong(names, headings[columns[field]]);

  // A whole name already holds its parts.
  if (is('name', 'name, full name') && headings.some((one) => isAmong('first name, given name', one))) {
    delete columns.middleName;
    delete columns.lastName;
  }

  // "Credit" lowers the dues beside "Debit", and with no other amount is the udhar itself.
  // A balance already counts what was paid.
  const creditAt = headings.findIndex((heading) => isAmong('credit', heading));
  if (columns.balance == null && creditAt >= 0) columns.balance = creditAt;
  if (!is('balance', is('paid', 'credit, cr') ? DEBITS : `${GROSS_DUES}, credit`)) delete columns.paid;

  const sideAt = columns.balance == null ? -1 : findSideColumn(table, Object.values(columns));
  return sideAt < 0 ? columns : { side: sideAt, ...columns };
}

export function customerColumnNotices(table, columns) {
  const advance = table.headings[columns.advance];
  if (columns.balance == null) {
    return [
      { key: `imports.notice.${advance == null ? 'noDuesColumn' : 'onlyAdvances'}`, values: { advance } },
    ];
  }
  return rivalNotices(table, columns, {
    field: 'balance',
    kin: ['balance', 'paid', 'advance'],
    fieldOf: customerHeadings.fieldOf,
    isVague: (heading) => isAmong(`${GROSS_DUES}, credit, opening balance`, heading),
  });
}
