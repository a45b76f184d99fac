import chunk from 'lodash/chunk.js';
import mapValues from 'lodash/mapValues.js';
import { amountCell } from '../exports/cells.js';
import { amount, code, gstRate, rowsOf, text } from '../exports/columns.js';
import { stateByCode } from '../gst/states.js';
import { asFiled, filedQuantity } from './gstr1.js';
import { withTaxPaise } from './items.js';

// As many as are written without the counter feeling it.
export const PAGE_RECORDS = 200;

// The return's own sheet names, headings and words, which are English in every language.

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const NATURES = { bill: 'Invoices for outward supply', return: 'Credit Note' };

export const place = ({ placeCode }) => `${placeCode}-${stateByCode(placeCode)?.en ?? ''}`;

const always = (value) => () => value;
const filed = (field) => (row) => amountCell(asFiled(row, row[field]));

function date({ day }) {
  const [year, month, dayOfMonth] = day.split('-');
  return `${dayOfMonth}-${MONTHS[month - 1]}-${year.slice(2)}`;
}

const BUYER = { 'GSTIN/UIN of Recipient': text('buyerGstin'), 'Receiver Name': text('buyerName') };
const INVOICE = {
  'Invoice Number': text('number'),
  'Invoice date': date,
  'Invoice Value': filed('totalPaise'),
  'Place Of Supply': place,
};
const NOTE = {
  'Note Number': text('number'),
  'Note Date': date,
  'Note Type': always('C'),
  'Place Of Supply': place,
};
const FULL_RATE = { 'Applicable % of Tax Rate': always(null) };
const NO_MARKETPLACE = { 'E-Commerce GSTIN': always(null) };
const TAXED = { Rate: gstRate, 'Taxable Value': filed('taxablePaise'), 'Cess Amount': always(0) };
const NOTE_VALUES = { 'Note Value': filed('totalPaise'), ...FULL_RATE, ...TAXED };
const HSN = {
  HSN: code('hsn'),
  Description: text('name'),
  UQC: text('uqc'),
  'Total Quantity': filedQuantity,
  'Total Value': (row) => amountCell(withTaxPaise(row)),
  Rate: gstRate,
  'Taxable Value': amount('taxablePaise'),
  'Integrated Tax Amount': amount('igstPaise'),
  'Central Tax Amount': amount('cgstPaise'),
  'State/UT Tax Amount': amount('sgstPaise'),
  'Cess Amount': always(0),
};

// Each is [section, columns].
const SHEETS = {
  'b2b,sez,de': [
    'b2b',
    {
      ...BUYER,
      ...INVOICE,
      'Reverse Charge': always('N'),
      ...FULL_RATE,
      'Invoice Type': always('Regular B2B'),
      ...NO_MARKETPLACE,
      ...TAXED,
    },
  ],
  b2cl: ['b2cl', { ...INVOICE, ...FULL_RATE, ...TAXED, ...NO_MARKETPLACE }],
  b2cs: ['b2cs', { Type: always('OE'), 'Place Of Supply': place, ...FULL_RATE, ...TAXED, ...NO_MARKETPLACE }],
  cdnr: [
    'cdnr',
    {
      ...BUYER,
      ...NOTE,
      'Reverse Charge': always('N'),
      'Note Supply Type': always('Regular B2B'),
      ...NOTE_VALUES,
    },
  ],
  cdnur: ['cdnur', { 'UR Type': always('B2CL'), ...NOTE, ...NOTE_VALUES }],
  exemp: [
    'nil',
    {
      Description: ({ isInter, isB2b }) =>
        `${isInter ? 'Inter' : 'Intra'}-State supplies to ${isB2b ? 'registered' : 'unregistered'} persons`,
      'Nil Rated Supplies': amount('nilPaise'),
      'Exempted(other than nil rated/non GST supply)': amount('exemptPaise'),
      'Non-GST Supplies': amount('nonGstPaise'),
    },
  ],
  'hsn(b2b)': ['hsnB2b', HSN],
  'hsn(b2c)': ['hsnB2c', HSN],
  docs: [
    'series',
    {
      'Nature of Document': ({ kind }) => NATURES[kind],
      'Sr. No. From': text('firstNo'),
      'Sr. No. To': text('lastNo'),
      'Total Number': text('count'),
      Cancelled: text('cancelled'),
    },
  ],
};

const byRate = (records) =>
  records.flatMap((record) => record.rates?.map((rate) => ({ ...record, ...rate })) ?? record);

// As workbookFile takes them. The return's template has its headings in the fourth row.
export const gstr1Sheets = (gstr1) =>
  mapValues(SHEETS, ([section, columns], name) => {
    const headings = Object.keys(columns);
    return {
      headings: headings.map((_, at) => (at === 0 ? `GSTR-1: ${name}` : null)),
      pages: [
        () => [[], [], headings],
        ...chunk(gstr1[section], PAGE_RECORDS).map((page) => () => rowsOf(null, columns, byRate(page))),
      ],
    };
  });
