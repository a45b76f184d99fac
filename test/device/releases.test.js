// Holds every later migration to the databases that earlier releases wrote. Never rewrite those files.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { createCounter } from '../../src/services/billing/counter.js';
import { createCatalogue } from '../../src/services/products/catalogue.js';
import { migrate } from '../../src/services/database/migrate.js';
import { createDrawer } from '../../src/services/drawer/drawer.js';
import { createCustomers } from '../../src/services/khata/customers.js';
import { createOrders } from '../../src/services/purchases/orders.js';
import { createSuppliers } from '../../src/services/purchases/suppliers.js';
import { createReports } from '../../src/services/reports/reports.js';
import { openNodeDatabase } from '../support/nodeDatabase.js';
import { schemaOf } from '../support/schemaOf.js';
import { createTestClock, openTestShop } from '../support/testShop.js';

const RELEASES = join(import.meta.dirname, 'releases');

const tablesOf = (sqlite) =>
  sqlite
    .prepare("SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'")
    .pluck()
    .all();

const rowsOf = (sqlite, table) => sqlite.prepare(`SELECT * FROM ${table}`).all();

// A real shop leaves many columns empty, and the loss of an empty column would not show.
function addFullRow(sqlite, table) {
  // The text is JSON, because some columns hold that.
  const values = sqlite
    .pragma(`table_info(${table})`)
    .map(({ cid, name, type }) => (type === 'INTEGER' ? 1000 + cid : `'{"${table}":"${name}"}'`));
  sqlite.exec(`INSERT INTO ${table} VALUES (${values})`);
}

// A migration may add columns and local values, but may neither lose nor repeat a row.
function assertKept(sqlite, contents) {
  for (const [table, rows] of contents) {
    const kept = rowsOf(sqlite, table);
    if (table !== 'localValues') assert.equal(kept.length, rows.length, table);
    assert.partialDeepStrictEqual(kept, rows, table);
  }
}

for (const version of readdirSync(RELEASES)) {
  const isFirstRelease = version.startsWith('1.');
  const read = (name) => readFileSync(join(RELEASES, version, name));
  // Given bytes, SQLite works on a copy in memory.
  const openCopy = () => openNodeDatabase(read('shop.db'));

  test(`the device database of release ${version} keeps every row`, async () => {
    const database = openCopy();
    await migrate(database);
    assertKept(database.sqlite, Object.entries(JSON.parse(read('contents.json'))));
  });

  test(`the device database of release ${version} keeps every column`, async () => {
    const database = openCopy();
    const { sqlite } = database;
    for (const table of tablesOf(sqlite)) addFullRow(sqlite, table);
    // That cache is made again from the entries.
    const contents = tablesOf(sqlite)
      .filter((table) => table !== 'customerBalances')
      .map((table) => [table, rowsOf(sqlite, table)]);
    await migrate(database);
    assertKept(sqlite, contents);
  });

  // It fails if a released migration is edited, or a constant that one of them reads.
  test(`the device database of release ${version} ends with the schema of a new one`, async () => {
    const [released, fresh] = [openCopy(), openNodeDatabase()];
    await Promise.all([migrate(released), migrate(fresh)]);
    assert.deepEqual(schemaOf(released.sqlite), schemaOf(fresh.sqlite));
  });

  test(`the shop of release ${version} has its stock, dues and carts, and bills on`, async () => {
    const { use } = await openTestShop({ database: openCopy(), shop: null });
    const catalogue = use(createCatalogue);
    await catalogue.settled();
    assert.deepEqual(
      catalogue
        .all()
        .filter(({ name }) => name !== 'Soap')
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
      billNo: isFirstRelease ? 'GK-A1-000003' : 'GK-A1-000004',
      totalPaise: 9600,
    });
  });

  if (isFirstRelease) continue;

  test(`the shop of release ${version} has its purchases, returns, corrections and drawer`, async () => {
    const day = '2027-01-07';
    const clock = createTestClock(`${day}T20:00:00+05:30`);
    const { use } = await openTestShop({ database: openCopy(), shop: null, clock });
    const [{ product, pack }] = await use(createCatalogue).readCode('SOAP-BOX');
    assert.deepEqual([pack.factorMilli, product.stockMilli, product.costPaise], [6000, 17_000, 2000]);
    assert.equal((await use(createOrders).onOrder()).get(product.id), 6000);
    assert.partialDeepStrictEqual(await use(createSuppliers).list(), [{ balancePaise: 34000 }]);
    assert.partialDeepStrictEqual(await use(createCustomers).list(), [
      { name: 'Customer Two', balancePaise: 20700 },
    ]);
    assert.partialDeepStrictEqual(await use(createDrawer).read(day), {
      expectedPaise: 35000,
      close: { countedPaise: 34000 },
    });
  });
}
