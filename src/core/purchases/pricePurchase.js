import pick from 'lodash/pick.js';
import { priceBill } from '../billing/priceBill.js';
import { chargesGst } from '../gst/rates.js';
import { taxBasisOf } from '../gst/taxBasis.js';
import { InputError } from '../InputError.js';
import { formatQty, formatRupees } from '../money/format.js';
import { sumOf } from '../money/integers.js';
import { MAX_PAISE, MAX_QTY_MILLI } from '../money/parse.js';
import { boughtMilli, factorOf, receivedMilli } from './packs.js';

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

// The MRP of one base unit, where the supplier's GST is worked out from it: 0 if it is not known, and null for other
// goods. A saved line keeps its own, unless a new MRP comes with it.
export function taxMrpOf({ product = {}, prices, pack, gstRateBp, taxMrpPaise }) {
  const taxBasis = taxMrpPaise ? 'mrp' : product.taxBasis;
  if (taxBasisOf({ hsn: product.hsn, taxBasis, gstRateBp }) !== 'mrp') return null;
  const sold = product.packs?.find(({ factorMilli }) => factorMilli === pack?.factorMilli);
  const heldPaise = sold?.ownMrpPaise ? (sold.ownMrpPaise * 1000) / sold.factorMilli : product.mrpPaise;
  return prices?.mrpPaise || taxMrpPaise || heldPaise || 0;
}

// Goods that came free, or for less than that tax, were not billed this way.
function taxedOnMrp(line, priced, taxMode) {
  const taxMrpPaise = taxMode === 'none' ? null : taxMrpOf(line);
  const netPaise = priced.amountPaise - priced.discountPaise;
  if (!taxMrpPaise || netPaise === 0) return { taxMrpPaise: null };
  const mrpPaise = Math.min(Math.round((taxMrpPaise * boughtMilli(line)) / 1000), MAX_PAISE);
  const atMrp = {
    qtyMilli: 1000,
    unitPricePaise: mrpPaise,
    mrpPaise,
    gstRateBp: line.gstRateBp,
    taxedOnMrp: true,
  };
  const taxes = pick(priceBill({ lines: [atMrp], taxMode }), TAXES);
  const taxPaise = mrpPaise - taxes.taxablePaise;
  const taxablePaise = line.costIncludesGst ? netPaise - taxPaise : netPaise;
  if (taxablePaise < 0) return { taxMrpPaise: null };
  return { ...taxes, taxablePaise, payablePaise: taxablePaise + taxPaise, taxMrpPaise };
}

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
    const onPrice = pick(bill.lines[at], ['amountPaise', 'discountPaise', ...TAXES, 'payablePaise']);
    const priced = { ...onPrice, ...taxedOnMrp(line, onPrice, taxMode) };
    const valuePaise = chargesGst(shop) ? priced.taxablePaise : priced.payablePaise;
    return { ...line, ...priced, valuePaise: line.exactRatePaise == null ? null : valuePaise };
  });
  const taxes = Object.fromEntries(TAXES.map((name) => [name, sumOf(lines, name)]));
  const totalPaise = purchase.billTotalPaise ?? sumOf(lines, 'payablePaise');
  return {
    lines,
    taxMode,
    ...taxes,
    billDiscountPaise: bill.discountPaise - sumOf(bill.lines, 'lineDiscountPaise'),
    otherPaise: TAXES.reduce((rest, name) => rest - taxes[name], totalPaise),
    totalPaise,
  };
}

// What one unit cost, free goods and discounts counted, or null.
export const unitCostOf = (line) =>
  line.valuePaise === null ? null : (line.valuePaise * 1000) / receivedMilli(line);
