import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';
import { InputError } from '../../core/InputError.js';
import { checkAgainstMrp } from '../../core/products/productRules.js';
import { taxMrpOf } from '../../core/purchases/pricePurchase.js';
import { readReturnsOf } from './purchaseRecords.js';

// The product may have changed since the line was typed, so this is done again at saving.
export function checkPrices({ product, prices }, gstCharged) {
  if (Object.keys(prices).length === 0) return;
  try {
    checkAgainstMrp({ ...product, ...prices }, gstCharged);
  } catch (error) {
    throw new InputError('stock.delivery.aboveMrp', { ...error.values, name: product.name }, error.field);
  }
}

// As { product, prices }. A file may give a product several lines, and it has one price.
export function checkedPrices({ lines, gstCharged }) {
  const noMrp = lines.find(
    (line) => !line.product.deleted && line.cgstPaise + line.igstPaise > 0 && taxMrpOf(line) === 0,
  );
  if (noMrp) throw new InputError('billing.refused.noMrp', { name: noMrp.product.name });
  const repriced = lines.filter(({ product, prices }) => !product.deleted && Object.keys(prices).length > 0);
  const changes = Object.values(groupBy(repriced, 'product.id')).map((same) => ({
    product: same[0].product,
    prices: Object.assign({}, ...same.map(({ prices }) => prices)),
  }));
  changes.forEach((change) => checkPrices(change, gstCharged));
  return changes;
}

// A correction can't take away goods that have gone back, or hand them to another supplier.
export async function checkAgainstReturns(tx, { corrected, supplierId }, lines) {
  const returns = corrected ? await readReturnsOf(tx, corrected.firstId) : [];
  const returned = returns.flatMap((one) => one.lines);
  const totalOf = (some, id) =>
    sumBy(
      some.filter(({ productId }) => productId === id),
      'receivedMilli',
    );
  const isShort = ({ productId }) => totalOf(lines, productId) < totalOf(returned, productId);
  if (returned.some(isShort) || returns.some((one) => one.supplierId !== supplierId)) {
    throw new InputError('purchases.hasReturns');
  }
}
