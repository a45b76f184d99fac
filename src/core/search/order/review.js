import { InputError } from '../../InputError.js';
import { plainAmount, plainQty } from '../../money/format.js';
import { amountFor } from '../../money/integers.js';
import { parsePaise, parseQtyMilli } from '../../money/parse.js';
import { quantityFor } from './quantity.js';

function readTyped(text, product, isByValue) {
  const value = isByValue ? parsePaise(text) : parseQtyMilli(text);
  if (value === 0) throw new InputError('errors.zero');
  return isByValue ? quantityFor(product, { money: { value: value / 100 } }) : { qtyMilli: value };
}

/**
 * An understood item with the owner's corrections: another `product`, or a `typed` quantity (an amount of money
 * on a line sold by value). The line has an `item` for the cart, unless it has no product or has an `error`.
 * A doubtful product stays among the `choices` until the owner picks it.
 */
export function reviewLine(heard, { product = heard.isDoubtful ? null : heard.product, typed } = {}) {
  const line = { name: heard.name, choices: heard.choices, product };
  if (!product) return line;
  const understood = quantityFor(product, heard.asked);
  const isByValue = understood.amountPaise !== undefined;
  line.isByValue = isByValue;
  line.isGuess = typed === undefined && Boolean(understood.isGuess);
  line.text = typed ?? (isByValue ? plainAmount(understood.amountPaise) : plainQty(understood.qtyMilli));
  try {
    const { qtyMilli, amountPaise } = typed === undefined ? understood : readTyped(typed, product, isByValue);
    const item = amountPaise ? { product, qtyMilli, amountPaise } : { product, qtyMilli };
    return { ...line, item, totalPaise: amountPaise ?? amountFor(product.salePricePaise, qtyMilli) };
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    return { ...line, error };
  }
}
