import partition from 'lodash/partition.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import { taxByRate } from '../billing/taxByRate.js';
import { scale, sumOf } from '../money/integers.js';
import { byProduct, groupsOf, isUnderGst, paiseOfKind, sumTaxes, TAX_FIELDS } from './items.js';

// An inter-state bill above this is listed by itself, even with no GSTIN.
const LARGE_BILL_PAISE = 1_00_000_00;

// Spelt as the return spells them.
const UQC = {
  pcs: 'PCS-PIECES',
  kg: 'KGS-KILOGRAMS',
  g: 'GMS-GRAMMES',
  l: 'LTR-LITRES',
  ml: 'MLT-MILILITRE',
  pack: 'PAC-PACKS',
  box: 'BOX-BOX',
  dozen: 'DOZ-DOZENS',
  m: 'MTR-METERS',
  bottle: 'BTL-BOTTLES',
  bag: 'BAG-BAGS',
};
const uqcOf = (unit) => (Object.hasOwn(UQC, unit) ? UQC[unit] : 'OTH-OTHERS');

function sectionOf({ kind, buyerGstin, taxMode, billTotalPaise }) {
  if (buyerGstin) return kind === 'bill' ? 'b2b' : 'cdnr';
  if (taxMode === 'inter' && billTotalPaise > LARGE_BILL_PAISE) return kind === 'bill' ? 'b2cl' : 'cdnur';
  return 'b2cs';
}

const isTaxed = ({ gstRateBp }) => gstRateBp > 0;

const hasFigures = (row) => TAX_FIELDS.some((field) => row[field] !== 0);

const summarise = (documents) =>
  sortBy(
    groupsOf(documents, 'placeCode', 'taxMode').flatMap((group) =>
      taxByRate(group.flatMap(({ rates }) => rates)).map((rate) => ({
        ...rate,
        ...pick(group[0], 'placeCode', 'taxMode'),
      })),
    ),
    'placeCode',
    'gstRateBp',
  ).filter((row) => isTaxed(row) && hasFigures(row));

const nilRows = (items) =>
  groupsOf(
    items.filter(({ gstRateBp }) => gstRateBp === 0),
    'taxMode',
    'isB2b',
  ).map((group) => ({
    isInter: group[0].taxMode === 'inter',
    isB2b: Boolean(group[0].isB2b),
    ...sumTaxes(group),
    nilPaise: paiseOfKind(group, 'nil'),
    exemptPaise: paiseOfKind(group, 'exempt'),
    nonGstPaise: paiseOfKind(group, 'nonGst'),
  }));

function hsnRows(items) {
  const coded = items.map((item) => ({
    ...item,
    uqc: uqcOf(item.unit.toLowerCase()),
    apart: item.hsn ? null : item.key,
  }));
  // With no HSN, each item has its own row, for the accountant to fill in.
  return groupsOf(sortBy(coded, 'hsn', 'gstRateBp', 'apart'), 'hsn', 'apart', 'uqc', 'gstRateBp')
    .map((group) => ({ ...byProduct(group)[0], ...sumTaxes(group), qtyMilli: sumOf(group, 'qtyMilli') }))
    .filter((row) => hasFigures(row) || row.qtyMilli !== 0);
}

// The sections of one GSTIN's return, in paise. Credit notes are still below zero here.
export function gstr1Of(gstin, books) {
  const isOwn = (row) => row.sellerGstin === gstin;
  const documents = books.documents.filter(
    (document) => isOwn(document) && isUnderGst(document) && document.status === 'active',
  );
  const inSection = (section) => documents.filter((document) => sectionOf(document) === section);
  const listed = (section) =>
    inSection(section)
      .map((document) => ({ ...document, rates: document.rates.filter(isTaxed) }))
      .filter(({ rates }) => rates.length > 0);
  const items = books.items.filter((item) => isOwn(item) && isUnderGst(item));
  const [hsnB2b, hsnB2c] = partition(items, 'isB2b').map(hsnRows);
  return {
    gstin,
    period: books.period,
    b2b: listed('b2b'),
    b2cl: listed('b2cl'),
    b2cs: summarise(inSection('b2cs')),
    cdnr: listed('cdnr'),
    cdnur: listed('cdnur'),
    nil: nilRows(items),
    hsnB2b,
    hsnB2c,
    series: books.series.filter((run) => isOwn(run) && run.isTaxed),
  };
}

// The return wants a credit note's amounts above zero.
export const asFiled = ({ kind }, paise) => (kind === 'return' ? 0 - paise : paise);

// It takes two decimals, where a quantity here has three.
export const filedQuantity = ({ qtyMilli }) => scale(qtyMilli, 1, 10) / 100;
