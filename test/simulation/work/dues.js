import assert from 'node:assert/strict';
import { createCustomers } from '../../../src/services/khata/customers.js';
import { createKhata } from '../../../src/services/khata/khata.js';
import { anyRow, nonZero, pairs, sumByKeptId } from '../rows.js';

const addCustomer = ({ random }, shop) =>
  shop.use(createCustomers).save({ name: `Customer ${random.below(1e6)}` });

async function removeCustomer(world, shop) {
  const customer = await anyRow(world, shop, 'customers');
  if (!customer) return;
  await shop.use(createCustomers).remove(customer.id);
  world.removedCustomers.add(customer.id);
}

async function receivePayment(world, shop) {
  const customer = await anyRow(world, shop, 'customers');
  if (!customer) return;
  const amountPaise = (1 + world.random.below(300)) * 100;
  await shop.use(createKhata).receivePayment(customer.id, { amountPaise, mode: 'cash' });
  world.tally.changeBalance(customer.id, -amountPaise);
}

export const work = {
  addCustomer: { weight: 4, run: addCustomer },
  removeCustomer: { weight: 3, run: removeCustomer },
  receivePayment: { weight: 5, run: receivePayment },
};

export async function check({ tally }, { store }) {
  const held = await pairs(store, 'SELECT customerId, balancePaise FROM customerBalances');
  assert.deepEqual(
    nonZero(held),
    await sumByKeptId(store, tally.totals().balances),
    'balances differ from the tally',
  );
}
