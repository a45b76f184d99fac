import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { createProducts } from '../../../src/services/products/products.js';
import { createDelivery } from '../../../src/services/purchases/delivery.js';
import { createOrders } from '../../../src/services/purchases/orders.js';
import { createPurchases } from '../../../src/services/purchases/purchases.js';
import { createSuppliers } from '../../../src/services/purchases/suppliers.js';
import { readStock } from '../../../src/services/stock/stockMoves.js';
import { buy, sendOrder } from '../../support/stockShop.js';
import { anyRow, LISTED, nonZero, pairs, sumByKeptId } from '../rows.js';
import { expectStockChange } from './shelves.js';

const ON_SALE = `tracked AND ${LISTED}`;
const STANDING = "kind = 'purchase' AND id IN (SELECT id FROM standingPurchases WHERE NOT voided)";

// For each purchase, what its highest version would do, by each device that saved one. One of those must win whole.
function note({ tally }, { firstId, version, supplierId }, { goods = [], owed = 0 }) {
  const held = tally.of('purchases').get(firstId);
  if (held?.version > version) return;
  const rivals = held?.version === version ? held.effects : [];
  tally.of('purchases').set(firstId, { version, supplierId, effects: [...rivals, { goods, owed }] });
}

// Gives `run` a product, a supplier, and a quantity and rate to use.
const withGoods = (run) => async (world, shop) => {
  const product = await anyRow(world, shop, 'products', ON_SALE);
  if (!product) return;
  const supplier =
    (await anyRow(world, shop, 'suppliers')) ??
    (await shop.use(createSuppliers).add({ name: `Supplier ${world.random.below(2)}` }));
  await run(world, shop, {
    product,
    supplierId: supplier.id,
    quantity: 1 + world.random.below(20),
    rupees: 1 + world.random.below(90),
  });
};

async function receive(world, shop, { product, supplierId, quantity, rupees }) {
  const paidPaise = world.random.below(3) * 5000;
  await expectStockChange(
    shop,
    product.id,
    (before) => before + quantity * 1000,
    async () => {
      const purchase = await buy(shop, [[product, quantity, rupees]], {
        supplierId,
        untaxed: true,
        paidMode: 'cash',
        paidPaise,
      });
      note(world, purchase, {
        goods: [[product.id, quantity * 1000]],
        owed: quantity * rupees * 100 - paidPaise,
      });
    },
  );
}

async function correctPurchase(world, shop, { product, quantity, rupees }) {
  const purchase = await anyRow(world, shop, 'purchases', STANDING);
  if (!purchase) return;
  const delivery = shop.use(createDelivery);
  await delivery.startCorrection(purchase.firstId);
  await delivery.setLine({ productId: product.id, qtyMilli: quantity * 1000, exactRatePaise: rupees * 100 });
  await delivery.removeLine((await delivery.draft()).lines[1].id);
  note(world, await delivery.receive(), {
    goods: [[product.id, quantity * 1000]],
    owed: quantity * rupees * 100 - purchase.paidPaise,
  });
}

async function cancelPurchase(world, shop) {
  const purchase = await anyRow(world, shop, 'purchases', STANDING);
  if (!purchase) return;
  note(world, await shop.use(createPurchases).cancel(purchase.firstId), {});
}

async function sendBack(world, shop, { product, supplierId, quantity, rupees }) {
  const lines = [{ productId: product.id, qtyMilli: quantity * 1000 }];
  const sent = await shop.use(createPurchases).sendBack({ supplierId, lines, creditPaise: rupees * 100 });
  note(world, sent, { goods: [[product.id, -quantity * 1000]], owed: -rupees * 100 });
}

async function paySupplier({ tally }, shop, { supplierId, rupees }) {
  const { id } = await shop.use(createSuppliers).pay(supplierId, { amountPaise: rupees * 100, mode: 'cash' });
  tally.of('supplierPayments').set(id, [supplierId, -rupees * 100]);
}

async function order({ tally }, shop, { product, supplierId, quantity }) {
  const { id } = await sendOrder(shop, [[product, quantity]], supplierId);
  tally.of('orders').set(id, quantity * 1000);
  assert.ok(
    (await shop.use(createOrders).onOrder()).get(product.id) >= quantity * 1000,
    'earlier goods filled a new order',
  );
}

const typeCost = (world, shop, { product, rupees }) =>
  shop.use(createProducts).update(product.id, { costPaise: rupees * 100 });

export const work = {
  receive: { weight: 4, run: withGoods(receive), readsBack: true },
  correctPurchase: { weight: 4, run: withGoods(correctPurchase), readsBack: true },
  cancelPurchase: { weight: 1, run: cancelPurchase },
  sendBack: { weight: 1, run: withGoods(sendBack) },
  paySupplier: { weight: 1, run: withGoods(paySupplier) },
  sendOrder: { weight: 2, run: withGoods(order), readsBack: true },
  typeCost: { weight: 1, run: withGoods(typeCost), readsBack: true },
};

export async function check({ tally }, { store, use }) {
  const owed = [...tally.of('supplierPayments').values()];
  for (const [id, { supplierId, effects }] of tally.of('purchases')) {
    const held = {
      goods: await pairs(
        store,
        `SELECT productId, deltaMilli FROM stockMoves WHERE refId = '${id}' AND deltaMilli != 0`,
      ),
      ...(await store.first('SELECT total(amountPaise) AS owed FROM khataLines WHERE refId = ?', [id])),
    };
    assert.ok(
      effects.some((effect) => isDeepStrictEqual(effect, held)),
      'a purchase is lost, or two corrections are mixed',
    );
    owed.push([supplierId, held.owed]);
  }
  const balances = await pairs(
    store,
    'SELECT id, balancePaise FROM suppliers JOIN customerBalances ON customerId = id',
  );
  assert.deepEqual(
    nonZero(balances),
    await sumByKeptId(store, owed),
    'suppliers’ balances differ from the tally',
  );
  assert.deepEqual(
    new Map(await pairs(store, 'SELECT orderId, qtyMilli FROM orderLines')),
    tally.of('orders'),
    'an order is lost',
  );

  // These depend on the order of moves, so the devices are held to the first of them.
  const productIds = (await pairs(store, 'SELECT id FROM products')).flat();
  const worked = { stock: await readStock(store, productIds), onOrder: await use(createOrders).onOrder() };
  const first = tally.of('firstDevice');
  if (!first.has('stock')) first.set('stock', worked);
  assert.deepEqual(worked, first.get('stock'), 'devices disagree on stock, cost or what is on order');
}
