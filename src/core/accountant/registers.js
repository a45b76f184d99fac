import chunk from 'lodash/chunk.js';
import memoize from 'lodash/memoize.js';
import {
  amount,
  day,
  gstRate,
  headingsOf,
  rowsOf,
  status,
  SUPPLIER_BILL,
  TAXES,
  text,
} from '../exports/columns.js';
import { sumOf } from '../money/integers.js';
import { row, section, total } from '../reports/sections.js';
import { PAGE_RECORDS, place } from './gstr1Sheets.js';
import { isUnderGst, sumTaxes, withTaxPaise } from './items.js';
import { missingText } from './missing.js';

const SUMMARY = { name: text('label'), ...TAXES, total: amount('totalPaise') };

const SALES = {
  date: day('day'),
  billNo: text('billNo'),
  returnNo: ({ kind, number }) => (kind === 'return' ? number : null),
  status,
  customerName: text('buyerName'),
  customerGstin: text('buyerGstin'),
  placeOfSupply: place,
  gstRate,
  ...TAXES,
  roundOff: amount('roundOffPaise'),
  total: amount('totalPaise'),
};

const PURCHASES = {
  ...SUPPLIER_BILL,
  gstRate,
  ...TAXES,
  otherCharges: amount('otherPaise'),
  billTotal: amount('totalPaise'),
};

// A row for each rate. So that every column can be summed, a document's own figures are on its first row alone,
// and one that was cancelled has none.
const registerRows = (documents) =>
  documents.flatMap(({ rates, roundOffPaise, otherPaise, totalPaise, ...facts }) =>
    ['cancelled', 'void'].includes(facts.status)
      ? facts
      : rates.map((rate, at) => ({
          ...facts,
          ...rate,
          ...(at === 0 && { roundOffPaise, otherPaise, totalPaise }),
        })),
  );

const ratesOf = (records) => records.flatMap((record) => record.rates ?? record);

// GSTR-1's sections and all that stays out of them, which together are the report's net sales.
function summaryRows(t, documents, returns) {
  const standing = documents.filter((document) => document.status === 'active');
  const outside = (kind) => standing.filter((document) => document.kind === kind && !isUnderGst(document));
  const sections = returns.length > 0 ? ['b2b', 'b2cl', 'b2cs', 'cdnr', 'cdnur', 'nil'] : [];
  const parts = [
    ...sections.map((name) => [name, returns.flatMap((gstr1) => gstr1[name])]),
    ['untaxedBills', outside('bill')],
    ['untaxedReturns', outside('return')],
  ].map(([name, records]) => {
    const taxes = sumTaxes(ratesOf(records));
    return { label: t(`accountant.parts.${name}`), ...taxes, totalPaise: withTaxPaise(taxes) };
  });
  const roundOff = { label: t('sheets.headings.roundOff'), totalPaise: sumOf(standing, 'roundOffPaise') };
  const totalPaise = sumOf([...parts, roundOff], 'totalPaise');
  return [...parts, roundOff, { label: t('reports.netSales'), ...sumTaxes(parts), totalPaise }];
}

export function cmp08Section(t, figures) {
  const line = (toRow, name) => toRow(name, t(`accountant.cmp08.${name}`), figures[`${name}Paise`]);
  const rows = [
    line(row, 'taxable'),
    line(row, 'exempt'),
    line(total, 'turnover'),
    line(row, 'cgst'),
    line(row, 'sgst'),
  ];
  return section('cmp08', t('accountant.sheets.cmp08'), rows, t('accountant.cmp08.note'));
}

// As workbookFile takes them. `returns` are the period's GSTR-1s.
export function registerSheets(t, { documents, purchases, missing, cmp08 }, returns) {
  const notes = documents.some(({ taxedOnMrp }) => taxedOnMrp) ? [{ label: t('accountant.taxedOnMrp') }] : [];
  const sheets = [
    missing.length > 0 && [
      'missing',
      { name: text('name'), note: text('note') },
      missing.map((each) => missingText(t, each)),
    ],
    ['summary', SUMMARY, [...summaryRows(t, documents, returns), ...notes]],
    cmp08 && ['cmp08', { name: text('label'), amount: amount('paise') }, cmp08Section(t, cmp08).rows],
    ['sales', SALES, documents, registerRows],
    ['purchases', PURCHASES, purchases, registerRows],
  ];
  const word = memoize(t);
  return Object.fromEntries(
    sheets.filter(Boolean).map(([name, sheet, records, toRows = (page) => page]) => [
      t(`accountant.sheets.${name}`),
      {
        headings: headingsOf(t, sheet),
        pages: chunk(records, PAGE_RECORDS).map((page) => () => rowsOf(word, sheet, toRows(page))),
      },
    ]),
  );
}
