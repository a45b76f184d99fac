import { createHeadings, withoutBrackets } from './headings.js';
import { wordKey } from './text.js';

export const customerHeadings = createHeadings(
  {
    name: `customer name, party name, name, full name, ledger name, account name, contact name, customer,
      customers, party, particulars, first name, given name, ग्राहक का नाम, ग्राहक नाम, पार्टी का नाम, नाम, ग्राहक,
      पार्टी`,
    middleName: 'middle name, additional name',
    lastName: 'last name, family name, surname, उपनाम',
    phone: `mobile, mobile no, mobile number, mobile phone, phone, phone no, phone number, phone 1 value,
      contact no, contact number, contact, customer phone, mob, mob no, ph no, whatsapp, whatsapp number,
      telephone, मोबाइल, मोबाइल नंबर, मोबाइल नं, फ़ोन, फ़ोन नंबर, फ़ोन नं`,
    balance: `receivable balance, receivable, closing balance, current balance, net balance, balance,
      balance due, due, dues, due amount, amount due, outstanding, outstanding amount, outstanding balance,
      pending, pending amount, udhar, udhaar, baki, baaki, you will get, बकाया, बकाया राशि, उधार, बाकी, बैलेंस,
      शेष, opening balance, debit, dr, amount, राशि, रकम`,
    advance: `payable balance, payable, advance, you will give, एडवांस, closing balance cr, balance cr, amount cr,
      credit, cr, जमा`,
    side: 'balance type, opening balance type, dr cr, cr dr',
    creditLimit: 'credit limit, limit, उधार सीमा, उधार की सीमा',
    gstin: 'gstin, gstin uin, gstin no, gst no, gst number, gst',
    state: 'state, state name, state code, billing state, राज्य',
    address: 'address, billing address, customer address, address 1 formatted, पता',
  },
  { balance: /\b(paid|paise|days|date)\b/i },
);

const isOneOf = (keys, heading = '') => keys.includes(wordKey(withoutBrackets(heading)));

export function guessCustomerColumns({ headings }) {
  const columns = customerHeadings.matchColumns(headings);
  const [name, balance, advance] = [columns.name, columns.balance, columns.advance].map((at) => headings[at]);

  // A whole name already holds its parts.
  if (
    isOneOf(['name', 'fullname'], name) &&
    headings.some((one) => isOneOf(['firstname', 'givenname'], one))
  ) {
    delete columns.middleName;
    delete columns.lastName;
  }
  // "Credit" lowers the dues beside "Debit". Alone, it is the udhar itself, and a balance already counts it.
  if (
    isOneOf(['credit', 'cr', 'जमा'], advance) &&
    !isOneOf(['debit', 'dr', 'उधार', 'udhar', 'udhaar'], balance)
  ) {
    if (balance == null && isOneOf(['credit'], advance)) columns.balance = columns.advance;
    delete columns.advance;
  }
  return columns;
}

export function customerColumnNotices({ headings }, columns) {
  const hasDues = columns.balance != null || columns.advance != null;
  return hasDues
    ? customerHeadings.rivalNotices(headings, columns, 'balance')
    : [{ key: 'imports.notice.noDuesColumn', values: {} }];
}
