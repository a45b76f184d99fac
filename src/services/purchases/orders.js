import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import { InputError } from '../../core/InputError.js';
import { lineOf, withoutLine } from '../../core/stock/lines.js';
import { MAX_ORDER_LINES } from '../../core/stock/reorder.js';
import { derivedId } from '../../core/sync/derivedId.js';
import { keepUntilChanged } from '../stock/memos.js';
import { prepareToDate } from '../stock/stockMoves.js';
import { keptIdOf } from '../sync/merges.js';
import { refreshFills } from './orderFills.js';
import { supplierNamed } from './suppliers.js';

const DRAFT_ORDERS = 'openOrders';

export const ORDER_TOPICS = [
  DRAFT_ORDERS,
  'orders',
  'orderLines',
  'suppliers',
  'purchases',
  'stockMoves',
  'mergedRecords',
];

const LINES_OF_OPEN_ORDERS = `
  SELECT orderId, productId, ${keptIdOf('productId')} AS keptId, qtyMilli, pack, orderedAt, leftMilli
  FROM orderLines CROSS JOIN orderFills ON lineId = id
  WHERE NOT deleted AND orderId IN (
    SELECT orderId FROM orderFills CROSS JOIN orderLines ON id = lineId WHERE isOpen = 1 UNION SELECT ?)
  ORDER BY position, id`;

const readDrafts = async (reader) => (await reader.getLocal(DRAFT_ORDERS)) ?? [];

// The released app kept every order on its device, with a supplier's name and phone in each.
const isReleased = (order) => 'phone' in order;

// Saves a sent order's lines. One that is new counts only goods that come after every move known now.
async function saveLines(tx, orderId, lines, timeOf) {
  const held = await tx.rows('orderLines', 'WHERE orderId = ? AND NOT deleted', [orderId]);
  const dropped = held.filter(({ productId }) => !lineOf(lines, productId));
  await tx.save('orderLines', [
    ...dropped.map(({ id }) => ({ id, deleted: true })),
    ...lines.map(({ productId, qtyMilli, pack = null }, at) => ({
      id: derivedId('order-line', `${orderId}/${productId}`),
      orderId,
      productId,
      // Counted from the end, so that a line put on top moves no other.
      position: at - lines.length,
      qtyMilli,
      pack,
      orderedAt: lineOf(held, productId)?.orderedAt ?? timeOf(productId),
      deleted: false,
    })),
  ]);
}

// An order is { id, supplier, sentAt, lines }, and a line { productId, qtyMilli, pack, leftMilli }, with a null
// quantity until the owner gives one. Until it is sent it is a draft on this device, and `untouched` before any change.
export function createOrders({ store, clock, newId }) {
  async function adoptReleased(tx) {
    const drafts = [];
    for (const { supplier: name, phone, draft = true, ...order } of await readDrafts(tx)) {
      const named =
        (name || phone) && (await supplierNamed(tx, { name: name || phone, phone }, { clock, newId }));
      const supplierId = named?.id ?? order.supplierId ?? null;
      if (draft) drafts.push({ ...order, supplierId });
      else {
        await tx.save('orders', [{ id: order.id, supplierId }]);
        await saveLines(
          tx,
          order.id,
          order.lines.filter(({ qtyMilli }) => qtyMilli > 0),
          () => order.createdAt,
        );
      }
    }
    await tx.setLocal(DRAFT_ORDERS, drafts);
  }

  async function adopted() {
    if ((await readDrafts(store)).some(isReleased)) await store.write(adoptReleased);
  }

  // The drafts, then the orders that still await goods, the newest first. `alsoId` is read even if all of it has come.
  async function read(alsoId = null) {
    await adopted();
    await refreshFills(store);
    return store.read(async (reader) => {
      const [drafts, records, suppliers] = await Promise.all([
        readDrafts(reader),
        reader.all(LINES_OF_OPEN_ORDERS, [alsoId]),
        reader.rows('suppliers'),
      ]);
      const lines = groupBy(
        records.map((line) => ({ ...line, pack: JSON.parse(line.pack) })),
        'orderId',
      );
      const sent = (await reader.rowsById('orders', Object.keys(lines)))
        .filter(({ closedAt }) => closedAt === null)
        .map(({ id, supplierId }) => ({
          id,
          supplierId,
          lines: lines[id],
          sentAt: Math.min(...lines[id].map(({ orderedAt }) => orderedAt)),
        }))
        .sort((a, b) => b.sentAt - a.sentAt);
      const supplierById = keyBy(suppliers, 'id');
      return [...drafts, ...sent].map((order) => ({
        ...order,
        supplier: supplierById[order.supplierId] ?? null,
      }));
    });
  }

  const open = keepUntilChanged(store, ORDER_TOPICS, read);

  // What is still to come of each product, by its id.
  async function onOrder() {
    const totals = new Map();
    for (const { keptId, leftMilli } of (await open.get()).flatMap(({ lines }) => lines)) {
      if (leftMilli > 0) totals.set(keptId, (totals.get(keptId) ?? 0) + leftMilli);
    }
    return totals;
  }

  // It replaces a draft that was only looked at, and adds to one that the owner has begun for the same supplier.
  const start = ({ supplierId = null, lines }) =>
    store.write(async (tx) => {
      const kept = (await readDrafts(tx)).filter(({ untouched }) => !untouched);
      const begun = supplierId && kept.find((draft) => draft.supplierId === supplierId);
      const added = lines.filter(({ productId }) => !begun || !lineOf(begun.lines, productId));
      const order = begun
        ? { ...begun, lines: [...begun.lines, ...added].slice(0, MAX_ORDER_LINES) }
        : { id: newId(), createdAt: clock.now(), supplierId, lines, untouched: true };
      await tx.setLocal(DRAFT_ORDERS, [order, ...kept.filter((draft) => draft !== begun)]);
      return order;
    });

  async function saveSent(tx, { id, supplierId, lines }) {
    const nowMs = clock.now();
    const known = await prepareToDate(
      tx,
      lines.map(({ productId }) => productId),
      nowMs,
    );
    await tx.save('orders', [{ id, supplierId }]);
    await saveLines(tx, id, lines, (productId) =>
      Math.max(nowMs, (known.get(productId)?.lastMoveAt ?? 0) + 1),
    );
  }

  const change = (orderId, changesFor) =>
    store.write(async (tx) => {
      const sent = await tx.row('orders', orderId);
      if (sent) {
        const lines = await tx.rows('orderLines', 'WHERE orderId = ? AND NOT deleted ORDER BY position, id', [
          orderId,
        ]);
        return saveSent(tx, { ...sent, lines, ...changesFor({ lines }) });
      }
      const changed = (await readDrafts(tx)).map((draft) =>
        draft.id === orderId ? { ...draft, untouched: false, ...changesFor(draft) } : draft,
      );
      return tx.setLocal(DRAFT_ORDERS, changed);
    });

  // A product that is in the order already comes to the top, where the owner is looking, with its quantity.
  const addLine = (orderId, productId) =>
    change(orderId, (order) => {
      const line = lineOf(order.lines, productId) ?? { productId, qtyMilli: null };
      const lines = [line, ...withoutLine(order.lines, productId)];
      if (lines.length > MAX_ORDER_LINES) throw new InputError('stock.order.full', { most: MAX_ORDER_LINES });
      return { lines };
    });

  // From now on its goods are on order, on every device. Lines with no quantity are left out.
  async function markSentIn(tx, orderId) {
    const drafts = await readDrafts(tx);
    const draft = drafts.find(({ id }) => id === orderId);
    if (!draft) return;
    await saveSent(tx, { ...draft, lines: draft.lines.filter(({ qtyMilli }) => qtyMilli > 0) });
    await tx.setLocal(
      DRAFT_ORDERS,
      drafts.filter((other) => other !== draft),
    );
  }

  // A draft is deleted. A sent order awaits nothing more, and keeps what has come.
  const close = (orderId) =>
    store.write(async (tx) => {
      await tx.setLocal(
        DRAFT_ORDERS,
        (await readDrafts(tx)).filter(({ id }) => id !== orderId),
      );
      const lines = await tx.rows('orderLines', 'WHERE orderId = ?', [orderId]);
      if (lines.length === 0) return;
      const known = await prepareToDate(
        tx,
        lines.map(({ productId }) => productId),
        clock.now(),
      );
      const closedAt = Math.max(clock.now() - 1, ...[...known.values()].map(({ lastMoveAt }) => lastMoveAt));
      await tx.save('orders', [{ id: orderId, closedAt }]);
    });

  return {
    dispose: open.dispose,
    list: open.get,
    get: async (orderId) => (await read(orderId)).find(({ id }) => id === orderId) ?? null,
    onOrder,
    start,
    addLine,
    setQuantity: (orderId, productId, qtyMilli) =>
      change(orderId, ({ lines }) => ({
        lines: lines.map((line) =>
          line.productId === productId ? { ...line, qtyMilli: qtyMilli || null } : line,
        ),
      })),
    removeLine: (orderId, productId) =>
      change(orderId, ({ lines }) => ({ lines: withoutLine(lines, productId) })),
    setSupplier: (orderId, supplierId) => change(orderId, () => ({ supplierId })),
    markSentIn,
    markSent: (orderId) => store.write((tx) => markSentIn(tx, orderId)),
    close,
  };
}
