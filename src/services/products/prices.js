import { mayKeepOldPrice, oldPriceFields, priceAsOld } from '../../core/products/product.js';
import { checkAgainstMrp } from '../../core/products/productRules.js';
import { readProductsById } from './productRows.js';

// Each change is { id, salePricePaise?, mrpPaise?, keepsOldPrice? }. The stock that is there now is the old stock.
export async function savePrices(tx, changes, { gstCharged, nowMs }) {
  const products = await readProductsById(
    tx,
    changes.map(({ id }) => id),
  );
  const patches = changes.map(({ id, keepsOldPrice, ...prices }) => {
    const held = products.get(id);
    const { salePricePaise = held.salePricePaise, mrpPaise = held.mrpPaise } = prices;
    checkAgainstMrp({ ...held, salePricePaise, mrpPaise }, gstCharged);
    const keeps = keepsOldPrice && mayKeepOldPrice(held, mrpPaise);
    return { id, salePricePaise, mrpPaise, ...(keeps && oldPriceFields(priceAsOld(held), nowMs)) };
  });
  return tx.save('products', patches);
}
