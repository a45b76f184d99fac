import findLast from 'lodash/findLast.js';
import sumBy from 'lodash/sumBy.js';
import { readAmount } from '../imports/cells.js';
import { InputError } from '../InputError.js';
import { parseExpiry } from './expiry.js';

// What a supplier's file says above and below its goods.

export const CHARGE =
  /^((add|less)\W+)?(freight|cartage|transport(ation)?|delivery|packing|(un)?loading|labour|hamali|bhada|other|भाड़ा|मज़दूरी)( (& forwarding|charges?|exp\w*))*\W*$/i;
export const DISCOUNT = /^(less\W+)?((cash|trade|special|scheme|bill) )?(disc(ount)?|छूट)[\W\d]*$/i;
export const ROUND_OFF = /^((add|less)\W+)?round(ed|ing)?[ -]?off\b/i;
const TOTAL = /total|payable|net amount|bill amount|कुल/i;
const NUMBER_LABEL = /^(tax )?(invoice|inv|bill)\.? ?(no|number|#)\b[ .:#-]*|^बिल (नंबर|नं)[ .:-]*/i;
const DATE_LABEL = /^((invoice|inv|bill)\.? )?(dated?\b|दिनांक|तारीख)[ .:-]*/i;

// Null where `read` refuses the text.
export function readIfAble(read, text) {
  try {
    return read(text);
  } catch (error) {
    if (error instanceof InputError) return null;
    throw error;
  }
}

// A value follows its label in the same cell, in the next one, or under it.
function labelled(lines, label, shape) {
  const values = lines.flatMap(({ cells }, place) => {
    const at = cells.findIndex((cell) => label.test(cell));
    if (at < 0) return [];
    return [cells[at].replace(label, ''), cells.slice(at + 1).find(Boolean), lines[place + 1]?.cells[at]];
  });
  return values.find((value) => value && shape.test(value)) ?? null;
}

function amountIn({ cells }) {
  const text = findLast(cells, Boolean).replace(/\(-\) ?/, '-');
  const paise = readIfAble((amount) => readAmount(amount, { signed: true, roundFrom: 3 }), text) ?? 0;
  return cells.some((cell) => /^less\b/i.test(cell)) ? -Math.abs(paise) : paise;
}

export function readBillDetails(titleLines, footLines) {
  const amountsOf = (label) =>
    footLines.filter(({ cells }) => cells.some((cell) => label.test(cell))).map(amountIn);
  const date = labelled(titleLines, DATE_LABEL, /^\d+\W+\w+\W+\d+$/);
  return {
    billNo: labelled(titleLines, NUMBER_LABEL, /^(?=.*\d)[^\s:]{1,40}$/),
    billDay: date && readIfAble(parseExpiry, date),
    discountPaise: sumBy(amountsOf(DISCOUNT), Math.abs),
    otherPaise: sumBy([CHARGE, ROUND_OFF].flatMap(amountsOf)),
    // A bill may have several: of the goods, of the tax, and of the whole.
    totalsPaise: amountsOf(TOTAL).filter((paise) => paise > 0),
  };
}
