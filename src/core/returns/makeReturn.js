import { baseQtyMilli } from '../billing/baseQty.js';
import { priceBill } from '../billing/priceBill.js';
import { assertWithinLimits } from '../billing/priceCart.js';
import { priceReturn } from '../billing/priceReturn.js';
import { InputError } from '../InputError.js';
import { formatQty } from '../money/format.js';
import { amountFor, scale, sumOf } from '../money/integers.js';
import { leftByLine, returnedByLine, standingReturns } from './returned.js';

// A credit note lowers tax only until 30 November after the sale's financial year, which ends in March.
function lastDayForTax(billDay) {
  const [year, month] = billDay.split('-').map(Number);
  return `${month > 3 ? year + 1 : year}-11-30`;
}

// Without its tax, the whole of what a line refunds is its value.
function withNoTaxBack({ lines, totalPaise }) {
  const noTax = { cgstPaise: 0, sgstPaise: 0, igstPaise: 0, discountPaise: 0 };
  const payablePaise = sumOf(lines, 'payablePaise');
  return {
    lines: lines.map((line) => ({
      ...line,
      ...noTax,
      gstRateBp: 0,
      mrpValuePaise: null,
      priceIncludesGst: true,
      unitPricePaise: scale(line.payablePaise, 1000, line.qtyMilli),
      amountPaise: line.payablePaise,
      taxablePaise: line.payablePaise,
    })),
    ...noTax,
    subtotalPaise: payablePaise,
    taxablePaise: payablePaise,
    roundOffPaise: totalPaise - payablePaise,
    totalPaise,
  };
}

// A line's price, MRP and cost are by the unit sold, and a return counts in base units.
const worthOf = (line, figure, qtyMilli) => scale(line[figure], qtyMilli, line.packFactorMilli ?? 1000);

const mrpValueOf = (line) =>
  worthOf(line, 'mrpPaise', line.qtyMilli) - line.cgstPaise - line.sgstPaise - line.igstPaise;

const OUTSIDE_GST = { title: 'returnSlip', taxMode: 'none', outsideGst: true };

// `items` are { lineId, qtyMilli, damaged }, in base units.
function priceFromBill(bill, items, today) {
  if (bill.status !== 'active') throw new InputError('bills.wasCancelled');
  const asked = bill.lines.map(({ id }) => items.find(({ lineId }) => lineId === id) ?? { qtyMilli: 0 });
  for (const [at, left] of leftByLine(bill).entries()) {
    const most = Math.max(0, left);
    if (asked[at].qtyMilli > most) {
      throw new InputError('returns.tooMany', { name: bill.lines[at].name, most: formatQty(most) });
    }
  }
  const earlier = returnedByLine(bill);
  const priced = priceReturn({
    bill,
    returnedMilli: earlier.map(({ qtyMilli }) => qtyMilli),
    returningMilli: asked.map(({ qtyMilli }) => qtyMilli),
    given: { lines: earlier, totalPaise: sumOf(standingReturns(bill), 'totalPaise') },
  });
  const lines = priced.lines.flatMap((line, at) => {
    if (line.qtyMilli === 0) return [];
    const costOf = (qtyMilli) => worthOf(line, 'unitCostPaise', qtyMilli);
    const { qtyMilli: earlierMilli } = earlier[at];
    return {
      ...line,
      billLineId: line.id,
      unitPricePaise: worthOf(line, 'unitPricePaise', 1000),
      mrpValuePaise: line.taxedOnMrp ? mrpValueOf(line) : null,
      costPaise:
        line.unitCostPaise === null ? null : costOf(earlierMilli + line.qtyMilli) - costOf(earlierMilli),
      damaged: Boolean(asked[at].damaged),
    };
  });
  const { taxMode } = bill;
  if (taxMode !== 'none' && today > lastDayForTax(bill.day)) {
    return { ...withNoTaxBack({ ...priced, lines }), ...OUTSIDE_GST };
  }
  return {
    ...priced,
    lines,
    title: taxMode === 'none' ? 'returnSlip' : 'creditNote',
    taxMode,
    outsideGst: false,
  };
}

// `items` are cart lines, at the price that the owner confirmed, with `damaged`.
function priceWithNoBill(items) {
  assertWithinLimits({ lines: items });
  const priced = priceBill({ lines: items, taxMode: 'none' });
  const lines = priced.lines.map((line) => ({
    ...line,
    qtyMilli: baseQtyMilli(line),
    unitPricePaise: worthOf(line, 'unitPricePaise', 1000),
    costPaise: line.unitCostPaise === null ? null : amountFor(line.unitCostPaise, line.qtyMilli),
    damaged: Boolean(line.damaged),
  }));
  return { ...priced, lines, ...OUTSIDE_GST };
}

// The lines and totals of what comes back, for the screen and the saved return alike.
export const priceGoods = ({ bill, items, today }) =>
  bill ? priceFromBill(bill, items, today) : priceWithNoBill(items);

// Sets a refund against the new bill of an exchange, so that only the difference changes hands, by `mode`:
// cash, upi or khata. A refund first clears `duesPaise`. `payment` is the new bill's.
export function settle({ refundPaise, takenPaise = 0, duesPaise = 0, mode }) {
  const exchangePaise = Math.min(refundPaise, takenPaise);
  const backPaise = refundPaise - exchangePaise;
  const extraPaise = takenPaise - exchangePaise;
  const khataPaise = mode === 'khata' ? backPaise : Math.min(backPaise, Math.max(0, duesPaise));
  const refundUpiPaise = mode === 'upi' ? backPaise - khataPaise : 0;
  return {
    refund: {
      exchangePaise,
      khataPaise,
      refundUpiPaise,
      refundCashPaise: refundPaise - khataPaise - refundUpiPaise,
    },
    payment: {
      mode: 'split',
      cashPaise: exchangePaise + (mode === 'cash' ? extraPaise : 0),
      upiPaise: mode === 'upi' ? extraPaise : 0,
    },
  };
}
