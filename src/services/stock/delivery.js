import { checkAgainstMrp } from '../../core/products/productRules.js';
import { chargesGst } from '../../core/gst/rates.js';
import { InputError } from '../../core/InputError.js';
import { MAX_QTY_MILLI } from '../../core/money/parse.js';
import { lineOf, withLine, withLineOnTop, withoutLine } from '../../core/stock/lines.js';
import { IN_LIST } from '../database/reader.js';
import { createShopProfile } from '../shop/shopProfile.js';
import { closeOrder } from './orders.js';
import { readStock, saveMoves } from './stockMoves.js';

export const OPEN_DELIVERY = 'openDelivery';

const EMPTY = { orderId: null, note: null, lines: [] };

// Without the lines of deleted products, which no screen shows and so nobody could remove.
async function readDraft(reader) {
  const draft = await reader.getLocal(OPEN_DELIVERY);
  if (!draft) return EMPTY;
  const deleted = await reader.all(`SELECT id FROM products WHERE deleted AND id ${IN_LIST}`, [
    JSON.stringify(draft.lines.map(({ productId }) => productId)),
  ]);
  return { ...draft, lines: deleted.reduce((lines, { id }) => withoutLine(lines, id), draft.lines) };
}

// The delivery being received. A line is { productId, qtyMilli, prices }, where `prices` holds those of
// costPaise, mrpPaise and salePricePaise that are to change. One that came from an order is `ordered`.
export function createDelivery({ store, clock, newId, use }) {
  const shopProfile = use(createShopProfile);

  const change = (changesFor) =>
    store.write(async (tx) => {
      const draft = await readDraft(tx);
      const changed = { ...draft, ...(await changesFor(draft, tx)) };
      await tx.setLocal(OPEN_DELIVERY, changed.lines.length > 0 ? changed : null);
    });

  async function checkPrices(tx, product, prices) {
    if (!('mrpPaise' in prices || 'salePricePaise' in prices)) return;
    checkAgainstMrp({ ...product, ...prices }, chargesGst(await shopProfile.read(tx)));
  }

  const setLine = ({ productId, qtyMilli, prices = {} }) =>
    change(async ({ lines }, tx) => {
      await checkPrices(tx, await tx.row('products', productId), prices);
      return { lines: withLine(lines, { ...lineOf(lines, productId), productId, qtyMilli, prices }) };
    });

  // One more scan of a product is one more unit of it.
  const addOne = (productId) =>
    change(({ lines }) => {
      const held = lineOf(lines, productId) ?? {
        productId,
        qtyMilli: 0,
        prices: {},
      };
      const qtyMilli = Math.min(held.qtyMilli + 1000, MAX_QTY_MILLI);
      return { lines: withLineOnTop(lines, { ...held, qtyMilli }) };
    });

  const startFromOrder = (order) =>
    change((draft) => {
      if (draft.orderId === order.id) return draft;
      if (draft.lines.length > 0) throw new InputError('stock.delivery.anotherOpen');
      const lines = order.lines
        .filter(({ qtyMilli }) => qtyMilli > 0)
        .map(({ productId, qtyMilli }) => ({ productId, qtyMilli, prices: {}, ordered: true }));
      return { orderId: order.id, note: order.supplier, lines };
    });

  // A product that was untracked starts from what arrived: its old figure has missed every sale since.
  function purchaseMove({ productId, qtyMilli }, product, stock, note) {
    const isStale = !product.tracked && Boolean(stock?.stockMilli);
    const countedMilli = isStale ? qtyMilli : null;
    return { id: newId(), productId, deltaMilli: qtyMilli, countedMilli, reason: 'purchase', note };
  }

  // The draft goes in the same transaction, so a double tap receives once. Resolves to the number of lines.
  const receive = () =>
    store.write(async (tx) => {
      const { orderId, note, lines } = await readDraft(tx);
      const ids = lines.map(({ productId }) => productId);
      const products = new Map((await tx.rowsById('products', ids)).map((product) => [product.id, product]));
      const stock = await readStock(tx, ids);
      const patches = lines
        .filter(({ productId, prices }) => !products.get(productId).tracked || Object.keys(prices).length > 0)
        .map(({ productId, prices }) => ({ id: productId, tracked: true, ...prices }));
      const moves = lines.map((line) =>
        purchaseMove(line, products.get(line.productId), stock.get(line.productId), note),
      );
      await tx.save('products', patches);
      await saveMoves(tx, moves, clock.now());
      if (orderId) await closeOrder(tx, orderId);
      await tx.setLocal(OPEN_DELIVERY, null);
      return lines.length;
    });

  return {
    draft: () => readDraft(store),
    addOne,
    setLine,
    startFromOrder,
    receive,
    removeLine: (productId) => change(({ lines }) => ({ lines: withoutLine(lines, productId) })),
    setNote: (note) => change(() => ({ note })),
    discard: () => change(() => EMPTY),
  };
}
