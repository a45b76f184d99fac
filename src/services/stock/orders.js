import { InputError } from '../../core/InputError.js';
import { lineOf, withLine, withLineOnTop, withoutLine } from '../../core/stock/lines.js';
import { MAX_ORDER_LINES } from '../../core/stock/reorder.js';

export const OPEN_ORDERS = 'openOrders';

const readOrders = async (reader) => (await reader.getLocal(OPEN_ORDERS)) ?? [];

export async function closeOrder(tx, orderId) {
  const others = (await readOrders(tx)).filter(({ id }) => id !== orderId);
  await tx.setLocal(OPEN_ORDERS, others);
}

// Orders to suppliers that have not been received yet: { id, createdAt, supplier, phone, lines }.
// A line is { productId, qtyMilli }, with a null quantity until the owner gives one. They stay on this device.
// One is a `draft` until it is sent, printed or given a supplier, and `untouched` until any change.
export function createOrders({ store, clock, newId }) {
  // Kept between changes, because the low-stock list waits for it, and on the web each read is several trips.
  let known = null;
  const dispose = store.subscribe((changes) => OPEN_ORDERS in changes && (known = null));
  const list = async () => (known ??= await readOrders(store));

  // It replaces an order that was only looked at.
  const start = (lines) =>
    store.write(async (tx) => {
      const order = {
        id: newId(),
        createdAt: clock.now(),
        supplier: null,
        phone: null,
        lines,
        draft: true,
        untouched: true,
      };
      const kept = (await readOrders(tx)).filter(({ untouched }) => !untouched);
      await tx.setLocal(OPEN_ORDERS, [order, ...kept]);
      return order;
    });

  const change = (orderId, changesFor) =>
    store.write(async (tx) => {
      const orders = await readOrders(tx);
      const changed = orders.map((order) =>
        order.id === orderId ? { ...order, untouched: false, ...changesFor(order) } : order,
      );
      await tx.setLocal(OPEN_ORDERS, changed);
    });

  // A product that is in the order already comes to the top, with its quantity.
  const addLine = (orderId, productId) =>
    change(orderId, (order) => {
      const lines = withLineOnTop(
        order.lines,
        lineOf(order.lines, productId) ?? { productId, qtyMilli: null },
      );
      if (lines.length > MAX_ORDER_LINES) throw new InputError('stock.order.full', { most: MAX_ORDER_LINES });
      return { lines };
    });

  return {
    dispose,
    list,
    start,
    addLine,
    setQuantity: (orderId, productId, qtyMilli) =>
      change(orderId, ({ lines }) => ({ lines: withLine(lines, { productId, qtyMilli }) })),
    removeLine: (orderId, productId) =>
      change(orderId, ({ lines }) => ({ lines: withoutLine(lines, productId) })),
    setSupplier: (orderId, { supplier, phone }) =>
      change(orderId, ({ draft }) => ({ supplier, phone, draft: draft && !supplier && !phone })),
    place: (orderId) => change(orderId, () => ({ draft: false })),
    remove: (orderId) => store.write((tx) => closeOrder(tx, orderId)),
  };
}
