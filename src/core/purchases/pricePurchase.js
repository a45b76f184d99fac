import pick from 'lodash/pick.js';
import { priceBill } from '../billing/priceBill.js';
import { chargesGst } from '../gst/rates.js';
import { InputError } from '../InputError.js';
import { formatQty, formatRupees } from '../money/format.js';
import { sumOf } from '../money/integers.js';
import { MAX_PAISE, MAX_QTY_MILLI } from '../money/parse.js';
import { factorOf, receivedMilli } from './packs.js';

export const MAX_PURCHASE_LINES = 300;

const TAXES = ['taxablePaise', 'cgstPaise', 'sgstPaise', 'igstPaise'];

// A rate keeps its fraction of a paisa, so that 25,000 g for ₹1,110 comes to just that.
export const amountOf = ({ exactRatePaise, qtyMilli }) =>
  Math.round(((exactRatePaise ?? 0) * qtyMilli) / 1000);

export function checkLimits(lines) {
  if (lines.length > MAX_PURCHASE_LINES) throw new InputError('purchases.full', { most: MAX_PURCHASE_LINES });
  if (
    lines.some((line) => (line.qtyMilli * factorOf(line.pack)) / 1000 + (line.freeMilli ?? 0) > MAX_QTY_MILLI)
  ) {
    throw new InputError('errors.tooLarge', { most: formatQty(MAX_QTY_MILLI) }, 'qtyMilli');
  }
  if (lines.some((line) => receivedMilli(line) <= 0)) throw new InputError('errors.zero', {}, 'qtyMilli');
  if (lines.reduce((sum, line) => sum + amountOf(line), 0) > MAX_PAISE) {
    throw new InputError('errors.tooLarge', { most: formatRupees(MAX_PAISE) }, 'amountPaise');
  }
}

function taxModeOf({ untaxed }, shop, supplier) {
  if (untaxed) return 'none';
  return supplier?.gstin && !supplier.gstin.startsWith(shop.stateCode) ? 'inter' : 'intra';
}

const asBillLine = (line) => ({
  qtyMilli: 1000,
  unitPricePaise: amountOf(line),
  gstRateBp: line.gstRateBp ?? 0,
  priceIncludesGst: Boolean(line.costIncludesGst),
  lineDiscountPaise: line.lineDiscountPaise,
  lineDiscountBp: line.lineDiscountBp,
});

// A supplier's bill is priced as ours are, but not rounded: what its typed total has beyond the goods is `otherPaise`.
// A line's `valuePaise` goes into stock. It is without GST in a shop that gets that back, and null with no rate.
export function pricePurchase(purchase, shop, supplier) {
  const taxMode = taxModeOf(purchase, shop, supplier);
  const bill = priceBill({
    lines: purchase.lines.map(asBillLine),
    discountPaise: purchase.billDiscountPaise ?? 0,
    taxMode,
  });
  const lines = purchase.lines.map((line, at) => {
    const priced = pick(bill.lines[at], ['amountPaise', 'discountPaise', ...TAXES, 'payablePaise']);
    const valuePaise = chargesGst(shop) ? priced.taxablePaise : priced.payablePaise;
    return { ...line, ...priced, valuePaise: line.exactRatePaise == null ? null : valuePaise };
  });
  const totalPaise = purchase.billTotalPaise ?? sumOf(lines, 'payablePaise');
  return {
    lines,
    taxMode,
    ...pick(bill, TAXES),
    billDiscountPaise: bill.discountPaise - sumOf(bill.lines, 'lineDiscountPaise'),
    otherPaise: TAXES.reduce((rest, name) => rest - bill[name], totalPaise),
    totalPaise,
  };
}

// What one unit cost, free goods and discounts counted, or null.
export const unitCostOf = (line) =>
  line.valuePaise === null ? null : (line.valuePaise * 1000) / receivedMilli(line);
