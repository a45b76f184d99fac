import { withGst, withoutGst } from '../gst/rates.js';
import { InputError } from '../InputError.js';
import { amountFor, assertInteger, scale, scaleWithRemainder, sumOf } from '../money/integers.js';

const TAX_MODES = ['intra', 'inter', 'none'];

function assertNotNegative(value, name) {
  if (assertInteger(value, name) < 0) throw new RangeError(`${name} must not be negative`);
  return value;
}

// In paise or as a share, and never more than the amount.
function discountOn(amountPaise, discountPaise, discountBp) {
  const askedPaise = discountBp == null ? discountPaise : scale(amountPaise, discountBp, 10000);
  return Math.min(assertNotNegative(askedPaise, 'discountPaise'), amountPaise);
}

function measureLine(line, taxMode) {
  const gstRateBp = taxMode === 'none' ? 0 : assertNotNegative(line.gstRateBp, 'gstRateBp');
  const taxedOnMrp = Boolean(line.taxedOnMrp) && gstRateBp > 0;
  const byValue = line.amountPaise != null;
  const listedWithGst = line.priceIncludesGst ?? true;
  const listedPaise = assertNotNegative(line.unitPricePaise, 'unitPricePaise');
  // A typed amount holds its GST, as does a price that is taxed on its MRP. Such a line carries its price with GST.
  const priceIncludesGst = listedWithGst || byValue || taxedOnMrp;
  const unitPricePaise = priceIncludesGst === listedWithGst ? listedPaise : withGst(listedPaise, gstRateBp);
  const amountPaise = byValue
    ? assertNotNegative(line.amountPaise, 'amountPaise')
    : amountFor(unitPricePaise, assertNotNegative(line.qtyMilli, 'qtyMilli'));
  return {
    ...line,
    gstRateBp,
    taxedOnMrp,
    priceIncludesGst,
    unitPricePaise,
    amountPaise,
    qtyMilli: byValue
      ? Math.max(1, unitPricePaise && scale(amountPaise, 1000, unitPricePaise))
      : line.qtyMilli,
    lineDiscountPaise: discountOn(amountPaise, line.lineDiscountPaise ?? 0, line.lineDiscountBp),
  };
}

const leftOf = (line) => line.amountPaise - line.lineDiscountPaise;

// Spare paise go to the largest remainders, the earlier line first.
function shareDiscount(discountPaise, lines, leftPaise) {
  if (discountPaise === 0) return lines.map(() => 0);
  const parts = lines.map((line) => scaleWithRemainder(discountPaise, leftOf(line), leftPaise));
  const shares = parts.map((part) => part.whole);
  const byRemainder = parts
    .map((_, at) => at)
    .sort((a, b) => parts[b].remainder - parts[a].remainder || a - b);
  for (const at of byRemainder.slice(0, discountPaise - sumOf(parts, 'whole'))) shares[at] += 1;
  return shares;
}

// `taxPart(2)` is half of the tax, rounded, and `taxPart(1)` all of it.
function splitTax(taxPart, taxMode) {
  const halfPaise = taxMode === 'intra' ? taxPart(2) : 0;
  return { cgstPaise: halfPaise, sgstPaise: halfPaise, igstPaise: taxMode === 'inter' ? taxPart(1) : 0 };
}

function taxLine(line, sharePaise, taxMode) {
  const { gstRateBp, qtyMilli, priceIncludesGst, taxedOnMrp } = line;
  const netPaise = leftOf(line) - sharePaise;
  const valuePaise = priceIncludesGst ? withoutGst(netPaise, gstRateBp) : netPaise;
  const onValue = (parts) => scale(valuePaise, gstRateBp, parts * 10000);
  const onMrp = (parts) =>
    scale(
      assertNotNegative(line.mrpPaise, 'mrpPaise'),
      qtyMilli * gstRateBp,
      parts * 1000 * (10000 + gstRateBp),
    );
  const taxes = splitTax(taxedOnMrp ? onMrp : onValue, taxMode);
  const taxPaise = taxes.cgstPaise + taxes.sgstPaise + taxes.igstPaise;
  return {
    ...line,
    discountPaise: line.lineDiscountPaise + sharePaise,
    taxablePaise: taxedOnMrp ? netPaise - taxPaise : valuePaise,
    ...taxes,
    payablePaise: priceIncludesGst ? netPaise : valuePaise + taxPaise,
  };
}

// A line's own discount comes off first. The bill's is `discountPaise`, or `discountBp` of what is left.
// A line sold for less than the tax on its MRP is refused, unless this `isDraft` for the screen.
export function priceBill({ lines, discountPaise = 0, discountBp, taxMode, isDraft = false }) {
  if (!TAX_MODES.includes(taxMode)) throw new TypeError(`taxMode must be one of ${TAX_MODES.join(', ')}`);
  const measured = lines.map((line) => measureLine(line, taxMode));
  const subtotalPaise = sumOf(measured, 'amountPaise');
  const leftPaise = subtotalPaise - sumOf(measured, 'lineDiscountPaise');
  const shares = shareDiscount(discountOn(leftPaise, discountPaise, discountBp), measured, leftPaise);
  const priced = measured.map((line, at) => taxLine(line, shares[at], taxMode));
  const belowTax = !isDraft && priced.find((line) => line.taxablePaise < 0);
  if (belowTax) throw new InputError('billing.refused.belowTax', { name: belowTax.name });

  const taxablePaise = sumOf(priced, 'taxablePaise');
  const cgstPaise = sumOf(priced, 'cgstPaise');
  const sgstPaise = sumOf(priced, 'sgstPaise');
  const igstPaise = sumOf(priced, 'igstPaise');
  const totalPaise = scale(sumOf(priced, 'payablePaise'), 1, 100) * 100;
  return {
    lines: priced,
    subtotalPaise,
    discountPaise: sumOf(priced, 'discountPaise'),
    taxablePaise,
    cgstPaise,
    sgstPaise,
    igstPaise,
    roundOffPaise: totalPaise - taxablePaise - cgstPaise - sgstPaise - igstPaise,
    totalPaise,
  };
}
