import { InputError } from '../../core/InputError.js';
import { withLine, withoutLine } from '../../core/stock/lines.js';

export const OPEN_ORDERS = 'openOrders';
export const MAX_ORDER_LINES = 300;

export const readOrders = async (reader) => (await reader.getLocal(OPEN_ORDERS)) ?? [];

export async function closeOrder(tx, orderId) {
  const others = (await readOrders(tx)).filter(({ id }) => id !== orderId);
  await tx.setLocal(OPEN_ORDERS, others);
}

// Orders to suppliers that have not been received yet: { id, createdAt, supplier, phone, lines }.
// A line is { productId, qtyMilli }, with a null quantity until the owner gives one. They stay on this device.
export function createOrders({ store, clock, newId }) {
  const start = (lines) =>
    store.write(async (tx) => {
      const order = {
        id: newId(),
        createdAt: clock.now(),
        supplier: null,
        phone: null,
        lines: lines.slice(0, MAX_ORDER_LINES),
      };
      await tx.setLocal(OPEN_ORDERS, [order, ...(await readOrders(tx))]);
      return order;
    });

  const change = (orderId, changesFor) =>
    store.write(async (tx) => {
      const orders = await readOrders(tx);
      const changed = orders.map((order) =>
        order.id === orderId ? { ...order, ...changesFor(order) } : order,
      );
      await tx.setLocal(OPEN_ORDERS, changed);
    });

  const setLine = (orderId, line) =>
    change(orderId, (order) => {
      const lines = withLine(order.lines, line);
      if (lines.length > MAX_ORDER_LINES) throw new InputError('stock.order.full', { most: MAX_ORDER_LINES });
      return { lines };
    });

  return {
    list: () => readOrders(store),
    start,
    setLine,
    removeLine: (orderId, productId) =>
      change(orderId, ({ lines }) => ({ lines: withoutLine(lines, productId) })),
    setSupplier: (orderId, { supplier, phone }) => change(orderId, () => ({ supplier, phone })),
    remove: (orderId) => store.write((tx) => closeOrder(tx, orderId)),
  };
}
