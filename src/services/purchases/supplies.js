import groupBy from 'lodash/groupBy.js';
import { DAY_MS } from '../../core/calendar/businessDay.js';
import { boughtMilli } from '../../core/purchases/packs.js';
import { supplierTiming } from '../../core/stock/demand.js';
import { createProductMemo, idsOf, keepUntilChanged, SHELVES } from '../stock/memos.js';
import { refreshFills } from './orderFills.js';

const TIMED_ORDERS = 12;
const TIMED_DAYS = 180;

// An order that took longer was forgotten, and filled by other goods.
const LONGEST_WAIT_DAYS = 45;

const WAITS = `
  SELECT supplierId, max(min(cameAt - orderedAt), 0) / ${DAY_MS}.0 AS days
  FROM orderLines AS line INDEXED BY orderLinesByTime
  CROSS JOIN orderFills ON lineId = line.id CROSS JOIN orders ON orders.id = orderId
  WHERE orderedAt > ? GROUP BY orderId HAVING days <= ${LONGEST_WAIT_DAYS} ORDER BY min(orderedAt) DESC`;

const BROUGHT =
  'SELECT json_group_array(DISTINCT productId) AS ids FROM purchaseItems WHERE supplierId IS NOT NULL';

// Each product's latest item that meets a condition. Of merged products the latest comes last.
const latestItems = (columns, condition) => `
  WITH ${SHELVES}
  SELECT json_group_array(json_array(keptId, ${columns}) ORDER BY day, createdAt) AS list
  FROM shelf CROSS JOIN purchaseItems AS item ON item.rowid = (
    SELECT rowid FROM purchaseItems INDEXED BY itemsByProduct WHERE productId = shelf.productId AND ${condition}
    ORDER BY day DESC, createdAt DESC, purchaseId DESC, position LIMIT 1)`;

const SUPPLIED = latestItems(
  "supplierId, line -> 'pack', line -> 'qtyMilli'",
  'supplierId IN (SELECT id FROM suppliers WHERE NOT deleted)',
);

const PAID = latestItems(
  `json_set(line, '$.day', day, '$.supplierId', supplierId, '$.purchaseId', purchaseId, '$.isRetyped', EXISTS (
    SELECT 1 FROM stockMoves AS move WHERE move.productId = keptId AND reason = 'cost' AND move.createdAt > (
      SELECT max(createdAt) FROM stockMoves WHERE reason = 'purchase' AND refId = purchaseId AND +productId = item.productId)))`,
  "line ->> 'exactRatePaise' > 0 AND coalesce(supplierId, '') = coalesce(?, supplierId, '')",
);

// By product id, the line of the last purchase with a price: this supplier's if they have one, or else anyone's.
// It `isRetyped` if the owner has typed a cost since.
export async function readLastPaid(reader, productIds, supplierId = null) {
  const from = async (id) => JSON.parse((await reader.first(PAID, [JSON.stringify(productIds), id])).list);
  return new Map((await Promise.all([from(null), supplierId ? from(supplierId) : []])).flat());
}

// Who last supplied each product, in what pack, and how long they take.
export function createSupplies({ store, clock }) {
  // Each supplier by id, with their timing.
  const timed = keepUntilChanged(store, ['suppliers', 'orders', 'purchases'], async () => {
    await refreshFills(store);
    const [suppliers, waits] = await Promise.all([
      store.rows('suppliers'),
      store.all(WAITS, [clock.now() - TIMED_DAYS * DAY_MS]),
    ]);
    const waitsOf = groupBy(waits, 'supplierId');
    const tookDays = ({ id }) => (waitsOf[id] ?? []).slice(0, TIMED_ORDERS).map(({ days }) => days);
    return new Map(suppliers.map((one) => [one.id, { ...one, timing: supplierTiming(one, tookDays(one)) }]));
  });

  const memo = createProductMemo(async (products, suppliers) => {
    const items = suppliers.size > 0 ? JSON.parse((await store.first(SUPPLIED, [idsOf(products)])).list) : [];
    return new Map(
      items
        .filter(([, supplierId]) => suppliers.has(supplierId))
        .map(([id, supplierId, pack, qtyMilli]) => [
          id,
          { supplier: suppliers.get(supplierId), pack, boughtMilli: boughtMilli({ qtyMilli, pack }) },
        ]),
    );
  });

  const brought = keepUntilChanged(store, ['purchases'], async () =>
    JSON.parse((await store.first(BROUGHT)).ids),
  );

  const longestLeadDays = async () =>
    Math.max(0, ...[...(await timed.get()).values()].map(({ timing }) => Math.round(timing.leadDays)));

  async function productIdsOf(supplierId) {
    return JSON.parse((await store.first(`${BROUGHT} AND supplierId = ?`, [supplierId])).ids);
  }

  // One product's { supplier, paid }, either of which may be null.
  async function lastOf(product) {
    const supplier = (await memo([product], await timed.get())).get(product)?.supplier ?? null;
    const paid = (await readLastPaid(store, [product.id], supplier?.id)).get(product.id);
    return { supplier, paid: paid && (!supplier || paid.supplierId === supplier.id) ? paid : null };
  }

  return {
    dispose: () => [timed, brought].forEach((kept) => kept.dispose()),
    // A map from each of the catalogue's objects to its { supplier, pack, boughtMilli }, if it has a supplier.
    of: async (products) => memo(products, await timed.get()),
    timingOf: async (supplierId) => (await timed.get()).get(supplierId)?.timing ?? null,
    lastPaid: (productIds, supplierId) => readLastPaid(store, productIds, supplierId),
    lastOf,
    productIdsOf,
    allProductIds: brought.get,
    longestLeadDays,
  };
}
