// Holds every later migration to the databases that earlier releases wrote. Never rewrite those files.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { createCounter } from '../../src/services/billing/counter.js';
import { createCatalogue } from '../../src/services/catalogue/catalogue.js';
import { createCustomers } from '../../src/services/ledger/customers.js';
import { createReports } from '../../src/services/reports/reports.js';
import { openNodeDatabase } from '../support/nodeDatabase.js';
import { openTestShop } from '../support/testShop.js';

const RELEASES = join(import.meta.dirname, 'releases');

for (const version of readdirSync(RELEASES)) {
  const read = (name) => readFileSync(join(RELEASES, version, name));
  // Given bytes, SQLite works on a copy in memory.
  const open = () => openTestShop({ database: openNodeDatabase(read('shop.db')), shop: null });

  test(`the device database of release ${version} keeps every row`, async () => {
    const { store } = await open();
    for (const [table, rows] of Object.entries(JSON.parse(read('contents.json')))) {
      assert.partialDeepStrictEqual(await store.all(`SELECT * FROM ${table}`), rows, table);
    }
  });

  test(`the shop of release ${version} has its stock, dues and carts, and bills on`, async () => {
    const { use } = await open();
    const catalogue = use(createCatalogue);
    await catalogue.settled();
    assert.deepEqual(
      catalogue
        .all()
        .map(({ name, stockMilli }) => [name, stockMilli])
        .sort(),
      [
        ['Sugar 1kg', 9000],
        ['अरहर दाल', 4000],
      ],
    );
    assert.partialDeepStrictEqual(await use(createCustomers).list(), [{ balancePaise: 4800 }]);
    const { sales } = await use(createReports).summary({ from: '2027-01-06', to: '2027-01-06' });
    assert.equal(sales.totalPaise, 14800);

    const counter = use(createCounter);
    await counter.ready();
    const { cart, held } = counter.state.get();
    assert.equal(held[0].lines[0].amountPaise, 2000);
    assert.partialDeepStrictEqual(await counter.confirm(cart, { mode: 'cash' }), {
      billNo: 'GK-A1-000003',
      totalPaise: 9600,
    });
  });
}
