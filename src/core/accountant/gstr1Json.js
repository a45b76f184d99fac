import pickBy from 'lodash/pickBy.js';
import { amountCell as rupees, percentCell as percent } from '../exports/cells.js';
import { asFiled, filedQuantity } from './gstr1.js';
import { groupsOf } from './items.js';

const DOCUMENT_NUMBERS = { bill: 1, return: 5 };

const date = (day) => day.split('-').reverse().join('-');

function taxes(rate, document) {
  const filed = (field) => rupees(asFiled(document, rate[field]));
  return {
    rt: percent(rate.gstRateBp),
    txval: filed('taxablePaise'),
    ...(document.taxMode === 'inter'
      ? { iamt: filed('igstPaise') }
      : { camt: filed('cgstPaise'), samt: filed('sgstPaise') }),
    csamt: 0,
  };
}

const valued = (document) => ({
  val: rupees(asFiled(document, document.totalPaise)),
  itms: document.rates.map((rate, at) => ({ num: at + 1, itm_det: taxes(rate, document) })),
});

const invoice = (bill) => ({ inum: bill.number, idt: date(bill.day), ...valued(bill) });

const note = (made) => ({
  ntty: 'C',
  nt_num: made.number,
  nt_dt: date(made.day),
  pos: made.placeCode,
  ...valued(made),
});

const byBuyer = (documents, key, write) =>
  groupsOf(documents, 'buyerGstin').map((group) => ({
    ctin: group[0].buyerGstin,
    [key]: group.map((each) => ({ ...write(each), pos: each.placeCode, rchrg: 'N', inv_typ: 'R' })),
  }));

// A blank HSN would fail the whole upload.
const hsnList = (rows) =>
  rows
    .filter(({ hsn }) => hsn)
    .map((row, at) => ({
      num: at + 1,
      hsn_sc: row.hsn,
      desc: row.name
        .replace(/[^a-z\d]+/gi, ' ')
        .slice(0, 30)
        .trim(),
      uqc: row.uqc.slice(0, 3),
      qty: filedQuantity(row),
      rt: percent(row.gstRateBp),
      txval: rupees(row.taxablePaise),
      iamt: rupees(row.igstPaise),
      camt: rupees(row.cgstPaise),
      samt: rupees(row.sgstPaise),
      csamt: 0,
    }));

const withoutEmpty = (parts) => pickBy(parts, (part) => Object.keys(part).length > 0);

export function gstr1Json({ gstin, period, b2b, b2cl, b2cs, cdnr, cdnur, nil, hsnB2b, hsnB2c, series }) {
  const [year, month] = period.to.split('-');
  const sections = {
    b2b: byBuyer(b2b, 'inv', invoice),
    b2cl: groupsOf(b2cl, 'placeCode').map((bills) => ({ pos: bills[0].placeCode, inv: bills.map(invoice) })),
    b2cs: b2cs.map((row) => ({
      sply_ty: row.taxMode.toUpperCase(),
      pos: row.placeCode,
      typ: 'OE',
      ...taxes(row, row),
    })),
    cdnr: byBuyer(cdnr, 'nt', note),
    cdnur: cdnur.map((made) => ({ typ: 'B2CL', ...note(made) })),
    nil: withoutEmpty({
      inv: nil.map((row) => ({
        sply_ty: `${row.isInter ? 'INTR' : 'INTRA'}${row.isB2b ? 'B2B' : 'B2C'}`,
        nil_amt: rupees(row.nilPaise),
        expt_amt: rupees(row.exemptPaise),
        ngsup_amt: rupees(row.nonGstPaise),
      })),
    }),
    hsn: withoutEmpty({ hsn_b2b: hsnList(hsnB2b), hsn_b2c: hsnList(hsnB2c) }),
    doc_issue: withoutEmpty({
      doc_det: groupsOf(series, 'kind').map((runs) => ({
        doc_num: DOCUMENT_NUMBERS[runs[0].kind],
        docs: runs.map(({ firstNo, lastNo, count, cancelled }, at) => ({
          num: at + 1,
          from: firstNo,
          to: lastNo,
          totnum: count,
          cancel: cancelled,
          net_issue: count - cancelled,
        })),
      })),
    }),
  };
  return { gstin: gstin ?? '', fp: month + year, ...withoutEmpty(sections) };
}
