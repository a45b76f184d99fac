import { InputError } from '../../InputError.js';
import { plainAmount, plainQty } from '../../money/format.js';
import { amountFor } from '../../money/integers.js';
import { parsePaise, parseQtyMilli } from '../../money/parse.js';
import { MEASURED_UNITS } from '../../stock/units.js';
import { packSizeOf } from '../text/sizes.js';
import { isWeighedOut, quantityFor } from './quantity.js';

function readTyped(text, product, { amountPaise, pack, offeredPricePaise }) {
  const isByValue = amountPaise !== undefined;
  const value = isByValue ? parsePaise(text) : parseQtyMilli(text);
  if (value === 0) throw new InputError('errors.zero');
  return isByValue
    ? quantityFor(product, { money: { value: value / 100 } })
    : { qtyMilli: value, pack, offeredPricePaise };
}

/**
 * An understood item with the owner's `edits`: another `product`, a `typed` quantity (an amount of money on a line
 * sold by value), and whether it `takesOffer` of the rate that was said. The line has an `item` for the cart, unless it
 * has no product or has an `error`. A doubtful product stays among the `choices` until the owner picks it.
 */
export function reviewLine(heard, edits = {}) {
  const { product = heard.isDoubtful ? null : heard.product, asked = heard.asked, typed, takesOffer } = edits;
  const line = { name: heard.name, choices: heard.choices, product, asked, typed };
  if (!product) return line;
  const understood = product === heard.product && asked === heard.asked ? heard : quantityFor(product, asked);
  const { pack, offeredPricePaise } = understood;
  const unitPricePaise = takesOffer ? offeredPricePaise : undefined;
  const isByValue = understood.amountPaise !== undefined;
  const isSettled = typed !== undefined || (unitPricePaise && understood.check === 'price');
  Object.assign(line, {
    pack,
    isByValue,
    offeredPricePaise,
    takesOffer: Boolean(unitPricePaise),
    pricePaise: unitPricePaise ?? (pack ?? product).salePricePaise,
    check: isSettled ? undefined : understood.check,
    checkAlone: heard.checkAlone,
    unread: heard.unread,
    learnedWord: product === heard.product ? heard.learnedWord : undefined,
    text: typed ?? (isByValue ? plainAmount(understood.amountPaise) : plainQty(understood.qtyMilli)),
  });
  try {
    const { qtyMilli, amountPaise } =
      typed === undefined ? understood : readTyped(typed, product, understood);
    const item = {
      product,
      qtyMilli,
      ...(amountPaise && { amountPaise }),
      ...(pack && { pack }),
      ...(unitPricePaise && { unitPricePaise }),
    };
    return { ...line, item, totalPaise: amountPaise ?? amountFor(line.pricePaise, qtyMilli) };
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    return { ...line, error };
  }
}

/** A line is no repeat once the owner has left the other out, or given it another product. */
export const withRepeatsSettled = (lines) =>
  lines.map((line) =>
    line.check === 'repeated' && !lines.some((other) => other !== line && other.product === line.product)
      ? { ...line, check: line.checkAlone }
      : line,
  );

/**
 * The edits that keep a line's quantity when it gets another product. A weight stays that weight, so half a kilo
 * becomes five 100 g packs. Where the new product has no weight to go by, the number stays.
 */
export function keptQuantity({ product: old, item, asked, typed }, product) {
  if (!item) return { asked, typed };
  let kept = asked;
  if (typed !== undefined) {
    if (!isWeighedOut(old))
      return { asked: { count: { value: item.qtyMilli / 1000, ofPacks: true } }, typed: undefined };
    const { base, size } = MEASURED_UNITS[old.unit];
    kept = item.amountPaise
      ? { money: { value: item.amountPaise / 100 } }
      : { measure: { amount: (item.qtyMilli * size) / 1000, base } };
    if (asked.rate) kept.rate = asked.rate;
  }
  const hasNoWeight = kept.measure && !isWeighedOut(product) && !packSizeOf(product.name);
  if (hasNoWeight) kept = { count: { value: item.qtyMilli / 1000, ofPacks: true, isUnsure: true } };
  return { asked: kept, typed: undefined };
}
