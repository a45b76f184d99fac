import assert from 'node:assert/strict';
import { createCustomers } from '../../../src/services/khata/customers.js';
import { createProducts } from '../../../src/services/products/products.js';
import { createShopProfile } from '../../../src/services/shop/shopProfile.js';
import { anyRow, LISTED } from '../rows.js';

// Each field makes a value from a number that is never used twice.
const EDITABLE = {
  products: {
    save: (shop, id, fields) => shop.use(createProducts).update(id, fields),
    fields: {
      name: (n) => `Renamed ${n}`,
      salePricePaise: (n) => (300 + n) * 100,
      lowStockMilli: (n) => n * 1000,
    },
  },
  customers: {
    save: (shop, id, fields) => shop.use(createCustomers).save({ id, ...fields }),
    fields: { address: (n) => `House ${n}`, creditLimitPaise: (n) => n * 100_000 },
  },
  shops: {
    save: (shop, _, fields) => shop.use(createShopProfile).save(fields),
    fields: { upiId: (n) => `shop${n}@upi`, footer: (n) => `Thanks ${n}` },
  },
};

async function editField(world, shop) {
  const { random, tally } = world;
  const table = random.weighted({ products: 4, customers: 1, shops: 1 });
  const row = await anyRow(world, shop, table, table === 'shops' ? 'true' : LISTED);
  if (!row) return;
  const [name, valueOf] = random.pick(Object.entries(EDITABLE[table].fields));
  const edits = tally.of('edits');
  const value = valueOf(edits.size + 1);
  await EDITABLE[table].save(shop, row.id, { [name]: value });
  // The shop's row takes another id at a late sign-in.
  edits.set(edits.size, {
    table,
    id: table === 'shops' ? null : row.id,
    name,
    value,
    replaced: row[name],
    at: world.nowMs,
  });
}

export const work = { editField: { weight: 16, run: editField, readsBack: true } };

// A field ends with an edit that nobody saw and replaced. With right clocks it is the latest of those.
export async function check({ tally, hasWrongClocks, removedCustomers }, { store, device }) {
  for (const edits of Map.groupBy(tally.of('edits').values(), ({ id, name }) => id + name).values()) {
    const standing = edits.filter(({ value }) => !edits.some(({ replaced }) => replaced === value));
    const allowed = standing.filter(({ at }) => hasWrongClocks || at > standing.at(-1).at - 1000);
    const [{ table, id, name }] = edits;
    const held = (await store.row(table, id ?? device.accountId))[name];
    assert.ok(
      allowed.some(({ value }) => value === held),
      `an edit of ${table}.${name} is lost`,
    );
  }
  const revived = (await store.rowsById('customers', [...removedCustomers])).filter(
    ({ deleted }) => !deleted,
  );
  assert.deepEqual(revived, [], 'an edit revived a deleted customer');
}
