import { withGst, withoutGst } from '../gst/rates.js';
import { amountFor, assertInteger, scale, scaleWithRemainder, sumOf } from '../money/integers.js';

const TAX_MODES = ['intra', 'inter', 'none'];

function assertNotNegative(value, name) {
  if (assertInteger(value, name) < 0) throw new RangeError(`${name} must not be negative`);
  return value;
}

function measureLine(line, taxMode) {
  const gstRateBp = taxMode === 'none' ? 0 : assertNotNegative(line.gstRateBp, 'gstRateBp');
  const priceIncludesGst = line.priceIncludesGst ?? true;
  const unitPricePaise = assertNotNegative(line.unitPricePaise, 'unitPricePaise');
  if (line.amountPaise == null) {
    const amountPaise = amountFor(unitPricePaise, assertNotNegative(line.qtyMilli, 'qtyMilli'));
    return { ...line, gstRateBp, priceIncludesGst, amountPaise };
  }
  // Sold by value: the typed amount holds the GST, so the line carries its price with GST too.
  const amountPaise = assertNotNegative(line.amountPaise, 'amountPaise');
  const pricePaise = priceIncludesGst ? unitPricePaise : withGst(unitPricePaise, gstRateBp);
  const qtyMilli = pricePaise === 0 ? 1 : Math.max(1, scale(amountPaise, 1000, pricePaise));
  return { ...line, gstRateBp, priceIncludesGst: true, unitPricePaise: pricePaise, qtyMilli };
}

// Spare paise go to the largest remainders, the earlier line first.
function shareDiscount(discountPaise, lines, subtotalPaise) {
  if (discountPaise === 0) return lines.map(() => 0);
  const parts = lines.map((line) => scaleWithRemainder(discountPaise, line.amountPaise, subtotalPaise));
  const shares = parts.map((part) => part.whole);
  const byRemainder = parts
    .map((_, at) => at)
    .sort((a, b) => parts[b].remainder - parts[a].remainder || a - b);
  for (const at of byRemainder.slice(0, discountPaise - sumOf(parts, 'whole'))) shares[at] += 1;
  return shares;
}

function taxLine(line, discountPaise, taxMode) {
  const netPaise = line.amountPaise - discountPaise;
  const taxablePaise = line.priceIncludesGst ? withoutGst(netPaise, line.gstRateBp) : netPaise;
  const halfPaise = taxMode === 'intra' ? scale(taxablePaise, line.gstRateBp, 20000) : 0;
  const igstPaise = taxMode === 'inter' ? scale(taxablePaise, line.gstRateBp, 10000) : 0;
  const payablePaise = line.priceIncludesGst ? netPaise : taxablePaise + 2 * halfPaise + igstPaise;
  return {
    ...line,
    discountPaise,
    taxablePaise,
    cgstPaise: halfPaise,
    sgstPaise: halfPaise,
    igstPaise,
    payablePaise,
  };
}

// The discount is `discountPaise`, or `discountBp` of the subtotal, and never more than the subtotal.
export function priceBill({ lines, discountPaise = 0, discountBp, taxMode }) {
  if (!TAX_MODES.includes(taxMode)) throw new TypeError(`taxMode must be one of ${TAX_MODES.join(', ')}`);
  const measured = lines.map((line) => measureLine(line, taxMode));
  const subtotalPaise = sumOf(measured, 'amountPaise');
  const askedPaise = discountBp == null ? discountPaise : scale(subtotalPaise, discountBp, 10000);
  const givenPaise = Math.min(assertNotNegative(askedPaise, 'discountPaise'), subtotalPaise);
  const shares = shareDiscount(givenPaise, measured, subtotalPaise);
  const priced = measured.map((line, at) => taxLine(line, shares[at], taxMode));

  const taxablePaise = sumOf(priced, 'taxablePaise');
  const cgstPaise = sumOf(priced, 'cgstPaise');
  const sgstPaise = sumOf(priced, 'sgstPaise');
  const igstPaise = sumOf(priced, 'igstPaise');
  const totalPaise = scale(sumOf(priced, 'payablePaise'), 1, 100) * 100;
  return {
    lines: priced,
    subtotalPaise,
    discountPaise: givenPaise,
    taxablePaise,
    cgstPaise,
    sgstPaise,
    igstPaise,
    roundOffPaise: totalPaise - taxablePaise - cgstPaise - sgstPaise - igstPaise,
    totalPaise,
  };
}
