import { parsePhone } from '../contacts/phone.js';
import { parseGstin } from '../gst/gstin.js';
import { STATES } from '../gst/states.js';
import { InputError } from '../InputError.js';
import { customerRules } from '../khata/customerRules.js';
import { readAmount, readCode, readWords } from './cells.js';
import { customerColumnNotices, customerHeadings, guessCustomerColumns, sideOf } from './customerColumns.js';
import { customerIdentity } from './identity.js';
import { productHeadings } from './productColumns.js';
import { readRecords, refuseRepeats, totalNotices, withoutNameColumn } from './rows.js';
import { readTable } from './table.js';
import { keywords } from './text.js';

const BALANCE_FIELDS = ['balance', 'paid', 'advance'];
const MONEY_FIELDS = [...BALANCE_FIELDS, 'creditLimit'];

// A ruled line, or a ditto mark, in place of a name.
const ONLY_MARKS = /^[-–—_=*.,`'" ]+$/;

// Former names, and the short forms that can mean only one state.
const OTHER_STATE_NAMES = {
  '01': 'JK, J&K',
  '02': 'HP',
  '03': 'PB',
  '05': 'UK, Uttaranchal',
  '06': 'HR',
  '07': 'DL, New Delhi',
  '08': 'RJ',
  '09': 'UP',
  10: 'BR',
  19: 'WB',
  20: 'JH',
  21: 'OD, Orissa',
  22: 'CG',
  23: 'MP',
  24: 'GJ',
  27: 'MH',
  29: 'KA',
  32: 'KL',
  33: 'TN',
  34: 'Pondicherry',
  36: 'TS, TG',
};

const stateOf = keywords(
  Object.fromEntries(
    STATES.map(({ code, en, hi }) => [
      code,
      [code, Number(code), en, hi, code + en, en.replace(' and ', ''), OTHER_STATE_NAMES[code] ?? en].join(),
    ]),
  ),
);

function oneOf(meaningOf, text, key) {
  const meaning = meaningOf(text);
  if (!meaning) throw new InputError(key);
  return meaning;
}

// A cell may hold several numbers, and the first is taken.
const readPhone = (text) => parsePhone(readCode(text.split(/:::|[/;]|,(?= |\d{10})/)[0].trim()));

// 500 and 500 Dr are dues; -500, (500) and 500 Cr are an advance.
function readBalance(text, columnSide) {
  const [, amount = text, mark] = /^(.*?) ?\(?([dc]r)\.?\)?$/i.exec(text) ?? [];
  const side = mark ? sideOf(mark) : columnSide;
  const paise = readAmount(amount.replace(/^\((.*)\)$/, '-$1'), { signed: side !== 'due' || !mark });
  return side === 'advance' ? 0 - Math.abs(paise) : paise;
}

function readOpeningBalance(cell) {
  const side = cell('side', (text) => oneOf(sideOf, text, 'imports.row.badSide'));
  const duePaise = cell('balance', (text) => readBalance(text, side)) ?? 0;
  const [paidPaise, advancePaise] = ['paid', 'advance'].map(
    (field) => cell(field, (text) => readBalance(text, 'advance')) ?? 0,
  );
  // Nothing tells whether such an advance is already taken off the dues.
  if (duePaise > 0 && advancePaise !== 0) throw new InputError('imports.row.dueAndAdvance');
  const openingPaise = duePaise + paidPaise + advancePaise;
  if (side === 'settled' && openingPaise > 0) throw new InputError('imports.row.markedPaid');
  return openingPaise;
}

function readCustomer(cell, row) {
  const parts = ['name', 'middleName', 'lastName'].map((field) => cell(field)).filter(Boolean);
  if (parts.every((part) => ONLY_MARKS.test(part))) throw new InputError('imports.row.missingName');
  const openingBalancePaise = readOpeningBalance(cell);
  const stateCode = cell('state', (text) => oneOf(stateOf, text, 'imports.row.badState'));
  const gstin = cell('gstin', (text) => parseGstin(text, stateCode));
  return {
    row,
    name: customerRules.name.read(readWords(parts.join(' '))),
    phone: cell('phone', readPhone),
    openingBalancePaise,
    creditLimitPaise: cell('creditLimit', readAmount) || null,
    stateCode: stateCode ?? gstin?.slice(0, 2) ?? null,
    gstin,
    address: cell('address', (text) => customerRules.address.read(readWords(text))),
  };
}

// Reads a table again whenever the owner changes which column is which field.
export function readCustomerRows(table, columns) {
  if (columns.name == null) return { table, columns, ...withoutNameColumn(table) };
  const read = readRecords(table, columns, {
    numberFields: MONEY_FIELDS,
    moneyFields: MONEY_FIELDS,
    exactFields: BALANCE_FIELDS,
    readRecord: readCustomer,
  });
  const notices = [...customerColumnNotices(table, columns), ...read.notices, ...totalNotices(table)];
  return { table, columns, notices, ...refuseRepeats(read, customerIdentity) };
}

const isUsualSheet = keywords({
  yes: 'customers, customer, parties, party, khata, udhar, udhaar, ग्राहक, खाता, उधार',
});

function isProductList({ headings }) {
  const count = ({ fieldOf }, fields) =>
    fields.filter((field) => headings.some((one) => fieldOf(one) === field)).length;
  return (
    count(productHeadings, ['price', 'mrp', 'cost', 'stock', 'hsn']) > 1 &&
    count(customerHeadings, ['phone', 'balance']) === 0
  );
}

// Rejects with an InputError if the file as a whole can't be read.
export async function readCustomerFile(bytes, fileName, { sheet } = {}) {
  const table = await readTable(bytes, fileName, customerHeadings.fieldOf, {
    sheet,
    isUsualSheet,
    fits: (one) => !isProductList(one),
  });
  if (isProductList(table)) {
    throw Object.assign(new InputError('imports.file.notCustomers'), {
      sheet: table.sheet,
      sheets: table.sheets,
    });
  }
  return readCustomerRows(table, guessCustomerColumns(table));
}
