import assert from 'node:assert/strict';
import isMatch from 'lodash/isMatch.js';
import { openingEntry } from '../../../src/core/khata/entries.js';
import { createBillCorrections } from '../../../src/services/bills/billCorrections.js';
import { createCustomers } from '../../../src/services/khata/customers.js';
import { createKhata } from '../../../src/services/khata/khata.js';
import { anyRow, nonZero, pairs, sumByKeptId } from '../rows.js';

const anAmount = ({ random }) => (1 + random.below(300)) * 100;

// Clocks differ, so the tally can't say which of two offline corrections is the later. It holds that one won whole.
function noteAttempt({ tally, saw }, table, id, attempt) {
  const earlier = tally.of(table).get(id) ?? [];
  if (earlier.length > 0) saw('correctedTwice');
  tally.of(table).set(id, [...earlier, attempt]);
}

async function winners(tally, store, table) {
  const rows = await store.rows(table);
  assert.equal(rows.length, tally.of(table).size, 'a correction is lost');
  const winnerOf = (row) =>
    tally
      .of(table)
      .get(row.id)
      .find((attempt) => isMatch(row, attempt));
  return new Map(rows.map((row) => [row.id, winnerOf(row) ?? assert.fail('two corrections are mixed')]));
}

async function addCustomer(world, shop) {
  const amountPaise = world.random.chance(0.5) ? anAmount(world) : null;
  const name = `Customer ${world.random.below(1e6)}`;
  const { id } = await shop.use(createCustomers).save({ name, openingBalancePaise: amountPaise });
  if (amountPaise) world.tally.of('entries').set(openingEntry(id, 0, 0).id, { customerId: id, amountPaise });
}

async function removeCustomer(world, shop) {
  const customer = await anyRow(world, shop, 'customers');
  if (!customer) return;
  await shop.use(createCustomers).remove(customer.id);
  world.removedCustomers.add(customer.id);
}

async function mergeCustomers(world, shop) {
  const customers = shop.use(createCustomers);
  const listed = (await customers.list()).slice(0, 3);
  const [gone, kept] = [world.random.pick(listed), world.random.pick(listed)];
  const [joined] = kept ? await customers.mergedInto(kept.id) : [];
  if (joined && world.random.chance(0.5)) return customers.undoMerge(joined.id);
  if (gone === kept) return;
  await customers.merge({ goneId: gone.id, keptId: kept.id });
  world.saw('customersMerged');
}

async function addEntry(world, shop) {
  const customer = await anyRow(world, shop, 'customers');
  if (!customer) return;
  const amountPaise = anAmount(world);
  const [kind, sign] = world.random.pick(
    Object.entries({ receivePayment: -1, giveUdhar: 1, payOut: 1, writeOff: -1 }),
  );
  const { id } = await shop.use(createKhata)[kind](customer.id, { amountPaise, mode: 'cash' });
  world.tally.of('entries').set(id, { customerId: customer.id, amountPaise: sign * amountPaise });
}

async function correctEntry(world, shop) {
  const entry = await anyRow(world, shop, 'ledgerEntries', "type IN ('adjust', 'payment', 'paid_out')");
  if (!entry) return;
  const amountPaise = world.random.chance(0.2) ? 0 : Math.sign(entry.amountPaise) * anAmount(world);
  const attempt = { amountPaise, note: `Note ${world.random.below(1e6)}` };
  await shop.use(createKhata).correct(entry.id, attempt);
  noteAttempt(world, 'entryCorrections', entry.id, attempt);
}

async function changePayment(world, shop) {
  const bill = await anyRow(world, shop, 'bills', "status = 'active'", 'billNo DESC');
  const customer = await anyRow(world, shop, 'customers');
  if (!bill || !customer) return;
  const mode = world.random.pick(['cash', 'upi', 'credit']);
  await shop.use(createBillCorrections).changePayment(bill.id, { mode, customerId: customer.id });
  const paid = (wanted) => (mode === wanted ? world.tally.bills.get(bill.id).totalPaise : 0);
  // Any of the customers who are merged with the chosen one may be named.
  const { customerId } = await shop.store.row('paymentChanges', bill.id);
  const { get } = shop.use(createCustomers);
  assert.equal((await get(customerId)).id, (await get(customer.id)).id, 'a bill went to the wrong khata');
  noteAttempt(world, 'paymentChanges', bill.id, {
    customerId,
    paidCashPaise: paid('cash'),
    paidUpiPaise: paid('upi'),
    creditPaise: paid('credit'),
  });
}

export const work = {
  addCustomer: { weight: 4, run: addCustomer },
  removeCustomer: { weight: 3, run: removeCustomer },
  mergeCustomers: { weight: 4, run: mergeCustomers },
  addEntry: { weight: 5, run: addEntry },
  correctEntry: { weight: 4, run: correctEntry },
  changePayment: { weight: 4, run: changePayment, readsBack: true },
};

export async function check({ tally }, { store }) {
  const corrections = await winners(tally, store, 'entryCorrections');
  const changes = await winners(tally, store, 'paymentChanges');
  const { balances } = tally.totals();
  const add = (id, paise) => id && balances.set(id, (balances.get(id) ?? 0) + paise);
  for (const [id, entry] of tally.of('entries'))
    add(entry.customerId, (corrections.get(id) ?? entry).amountPaise);
  for (const [id, change] of changes) {
    const bill = tally.bills.get(id);
    if (bill.cancelled) continue;
    add(bill.customerId, -bill.creditPaise);
    add(change.customerId, change.creditPaise);
  }
  for (const made of tally.of('returns').values()) {
    if (made.status === 'active') add((changes.get(made.billId) ?? made).customerId, -made.khataPaise);
  }
  const held = await pairs(
    store,
    'SELECT customerId, balancePaise FROM customerBalances JOIN customers ON id = customerId',
  );
  assert.deepEqual(nonZero(held), await sumByKeptId(store, balances), 'balances differ from the tally');
}
