import assert from 'node:assert/strict';
import pick from 'lodash/pick.js';
import { createReturns } from '../../../src/services/returns/returns.js';
import { anyRow } from '../rows.js';

const facts = (made) => pick(made, 'returnNo', 'billId', 'customerId', 'totalPaise', 'khataPaise', 'status');

async function takeBack(world, shop) {
  const { random, tally } = world;
  const bill = await anyRow(world, shop, 'bills', "status = 'active'", 'billNo DESC');
  const [line] = bill
    ? await shop.store.rows('billLines', 'WHERE billId = ? ORDER BY position', [bill.id])
    : [];
  if (!line) return;
  const item = { lineId: line.id, qtyMilli: 1000, damaged: random.chance(0.2) };
  const mode = random.pick(['cash', 'upi', 'khata']);
  const made = await shop.use(createReturns).save({ billId: bill.id, items: [item], mode });
  const backMilli = item.damaged ? 0 : item.qtyMilli;
  tally.of('returns').set(made.id, { ...facts(made), productId: line.productId, backMilli });
  tally.changeStock(line.productId, backMilli);
  if (tally.bills.get(bill.id).cancelled) world.saw('returnOfCancelledBill');
}

async function voidReturn(world, shop) {
  const held = await anyRow(world, shop, 'returns', "status = 'active'", 'returnNo DESC');
  if (!held) return;
  await shop.use(createReturns).makeVoid(held.id);
  const counted = world.tally.of('returns').get(held.id);
  if (counted.status === 'active') world.tally.changeStock(counted.productId, -counted.backMilli);
  counted.status = 'void';
}

export const work = { takeBack: { weight: 7, run: takeBack }, voidReturn: { weight: 2, run: voidReturn } };

export async function check({ tally }, { store }) {
  const returns = await store.rows('returns');
  assert.deepEqual(
    new Map(returns.map((made) => [made.id, facts(made)])),
    new Map([...tally.of('returns')].map(([id, made]) => [id, facts(made)])),
    'the returns are not the saved ones',
  );
  assert.equal(
    new Set(returns.map((made) => made.returnNo)).size,
    returns.length,
    'a return number is repeated',
  );
  const { salesPaise } = await store.first('SELECT total(totalPaise) AS salesPaise FROM daySales');
  const billed = [...tally.bills.values()].reduce(
    (sum, bill) => sum + (bill.cancelled ? 0 : bill.totalPaise),
    0,
  );
  assert.equal(salesPaise, billed, 'the daily sales differ from the tally');
}
