import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { read, utils } from 'xlsx';

import { createFakeFiles } from '../../../test/fakes/files.js';
import { exportedShop } from '../../../test/support/exportedShop.js';
import { openNodeDatabase } from '../../../test/support/nodeDatabase.js';
import { buy, sendOrder } from '../../../test/support/stockShop.js';
import { openTestShop } from '../../../test/support/testShop.js';
import { GST_RATES_BP } from '../../core/gst/rates.js';
import { readCustomerFile } from '../../core/imports/customerFile.js';
import { readProductFile } from '../../core/imports/productFile.js';
import { khataEntry, openingEntry } from '../../core/khata/entries.js';
import { COMMON_UNITS } from '../../core/stock/units.js';
import { createI18n } from '../../locales/createI18n.js';
import { createExports } from './exports.js';
import { createProductImport } from './productImport.js';
import { createProducts } from '../products/products.js';
import { createSuppliers } from '../purchases/suppliers.js';
import { createReturns } from '../returns/returns.js';
import { createCustomerImport } from './customerImport.js';
import { correctEntry } from '../khata/corrections.js';
import { readProducts } from './records.js';
import { createShopExport } from './shopExport.js';

const { t } = createI18n('en');

const EXPORTS = { products: (shop, t) => shop.use(createExports).products(t), shop: exportedShop };

const PIECES = [
  'चीनी',
  'Dal',
  'Total',
  '5',
  ',',
  ';',
  '"',
  "'",
  '=',
  '+',
  '@',
  '<b>',
  '&',
  'é',
  '₹',
  '_x0041_',
];
const words = fc
  .array(fc.tuple(fc.constantFrom('', ' '), fc.constantFrom(...PIECES)), { minLength: 1, maxLength: 5 })
  .map((parts) => parts.flat().join('').trim());

const product = fc.record({
  name: words,
  brand: fc.option(words),
  otherNames: fc.option(words),
  barcode: fc.option(fc.stringMatching(/^(0{0,3}\d{3,17}[1-9]|[1-9]E[1-9]|[A-Z]{2}-\d{3})$/)),
  hsn: fc.option(fc.stringMatching(/^0\d{3}$/)),
  unit: fc.constantFrom(...COMMON_UNITS, 'bori'),
  salePricePaise: fc.nat(99_99_999),
  mrpPaise: fc.option(fc.integer({ min: 1_00_00_000, max: 99_99_99_999_99 })),
  costPaise: fc.option(fc.nat(99_99_999)),
  gstRateBp: fc.option(fc.constantFrom(...GST_RATES_BP)),
  priceIncludesGst: fc.boolean(),
  stockMilli: fc.option(fc.integer({ min: -9_999_999, max: 9_999_999 })),
  lowStockMilli: fc.option(fc.nat(99_999)),
});

async function contents({ store }) {
  const products = await readProducts(store);
  return products.map(({ id, createdAt, updatedAt, ...fields }) => JSON.stringify(fields)).sort();
}

for (const format of ['products', 'shop']) {
  test(`any catalogue comes back the same from the ${format} export`, async () => {
    const catalogues = fc.array(product, { minLength: 1 });
    const comesBack = fc.asyncProperty(catalogues, async (products) => {
      const [shop, fresh] = [await openTestShop(), await openTestShop()];
      await shop.addProducts(products);
      const { bytes, name } = await EXPORTS[format](shop, t);
      const reading = await readProductFile(bytes, name);

      assert.deepEqual((await fresh.use(createProductImport).run(reading)).errors, []);
      assert.deepEqual(await contents(fresh), await contents(shop));
      for (const { use } of [shop, fresh]) {
        assert.equal((await use(createProductImport).preview(reading)).counts.unchanged, products.length);
      }
    });
    const namesakes = [
      { name: 'Rice', salePricePaise: 6000, costPaise: 0 },
      { name: 'rice', salePricePaise: 9000 },
      { name: 'Tea', salePricePaise: 100, barcode: '77' },
      { name: 'Jam', salePricePaise: 200, barcode: '77' },
    ];
    await fc.assert(comesBack, { seed: 9, numRuns: 40, examples: [[namesakes]] });
  });
}

test('a CSV opens in Excel with Hindi and barcodes intact, and runs no formula', async () => {
  const shop = await openTestShop();
  await shop.addProduct({
    name: '=1+1 चीनी',
    barcode: '0012345678905',
    salePricePaise: 4850,
    stockMilli: -2000,
  });
  const text = Buffer.from((await shop.use(createExports).products(t)).bytes).toString();
  assert.ok(text.startsWith('\ufeffName,'));
  assert.equal(text.split('\r\n')[1], `'=1+1 चीनी,48.5,,,-2,pcs,"=""0012345678905""",,,,Yes,,,`);
});

for (const language of ['en', 'hi']) {
  const { t } = createI18n(language);

  test(`every column of a template is known to its reader (${language})`, async () => {
    const shop = await openTestShop();
    for (const [kind, readFile] of Object.entries({
      products: readProductFile,
      customers: readCustomerFile,
    })) {
      const { bytes, name } = shop.use(createExports).template(t, kind);
      const { table, columns } = await readFile(Buffer.concat([bytes, Buffer.from('Sugar')]), name);
      assert.equal(Object.keys(columns).length, table.headings.length);
    }
  });

  test(`packs, barcodes and customers survive an export and import (${language})`, async () => {
    const shop = await openTestShop();
    await shop.use(createProducts).add({
      name: 'Dolo 650',
      salePricePaise: 200,
      priceIncludesGst: false,
      barcode: '8901000000019',
      moreBarcodes: ['D-650', '8901000000033'],
      packs: [
        { name: 'पत्ता', factorMilli: 15_000, ownPricePaise: 2850, ownMrpPaise: 3000, barcodes: ['S1', 'S2'] },
        { name: 'Box, large', factorMilli: 1500_000 },
      ],
    });
    await shop.addCustomer({ name: 'Imran', phone: '+919876543210' });
    const held = async ({ store }) =>
      (await readProducts(store)).map(({ barcodes, packs, priceIncludesGst }) => [
        barcodes,
        priceIncludesGst,
        packs.map(({ id, ...pack }) => pack),
      ]);

    for (const format of ['products', 'shop']) {
      const fresh = await openTestShop();
      const { bytes, name } = await EXPORTS[format](shop, t);
      const reading = await readProductFile(bytes, name);
      await fresh.use(createProductImport).run(reading);
      assert.deepEqual(await held(fresh), await held(shop));
      assert.equal((await shop.use(createProductImport).preview(reading)).counts.unchanged, 1);
    }
    const { bytes, name } = await exportedShop(shop, t);
    const { reading } = await shop.use(createCustomerImport).open(bytes, name);
    assert.deepEqual(
      reading.rows.map((row) => [row.name, row.phone]),
      [['Imran', '+919876543210']],
    );
    await assert.rejects(readCustomerFile(bytes, name, { sheet: reading.table.sheets[0] }), {
      key: 'imports.file.notCustomers',
    });
  });
}

test('the workbook holds the whole shop', async () => {
  const shop = await openTestShop();
  const sugar = await shop.addProduct({ name: '=Sugar', salePricePaise: 4800, stockMilli: 10000 });
  const customer = await shop.addCustomer({
    name: 'सुनीता',
    phone: '+919876543210',
    address: '4, Tilak Road',
  });
  await shop.sell([{ product: sugar, qtyMilli: 2000 }], {
    customerId: customer.id,
    payment: { mode: 'credit' },
  });
  await shop.store.write((tx) =>
    tx.save('ledgerEntries', [openingEntry(customer.id, 400, shop.clock.now() - 1)]),
  );
  const rent = { id: 'rent', day: '2027-01-06', category: 'salary', amountPaise: 500050, mode: 'upi' };
  await shop.store.write((tx) => tx.save('expenses', [{ ...rent, createdAt: 0, deleted: false }]));

  const { Sheets } = read((await exportedShop(shop, t)).bytes);
  const column = (sheet, heading) => utils.sheet_to_json(Sheets[sheet]).map((row) => row[heading]);
  assert.deepEqual([Sheets.Products.A2.v, Sheets.Products.A2.f], ['=Sugar', undefined]);
  assert.deepEqual(column('Products', 'Stock'), [8]);
  assert.deepEqual(column('Customers', 'Balance'), [100]);
  assert.deepEqual(column('Customers', 'Address'), ['4, Tilak Road']);
  assert.deepEqual(column('Bills', 'Customer address'), ['4, Tilak Road']);
  assert.deepEqual(column('Bills', 'Credit'), [96]);
  assert.deepEqual(column('Bill lines', 'Quantity'), [2]);
  assert.deepEqual(column('Khata', 'Type'), ['Opening balance', 'Bill on credit']);
  assert.deepEqual(column('Khata', 'Bill no').slice(1), column('Bills', 'Bill no'));
  assert.deepEqual(column('Stock moves', 'Change').sort(), [-2, 10]);
  assert.deepEqual(column('Expenses', 'Category'), ['Wages']);
  assert.deepEqual(
    [Sheets.Bills.B2, Sheets.Bills.C2].map((cell) => [cell.t, cell.w]),
    [
      ['n', '06/01/2027'],
      ['n', '10:00 AM'],
    ],
  );
  assert.deepEqual(column('Expenses', 'Amount'), [5000.5]);
});

test('returns, purchases, orders and suppliers have their sheets once there are any', async () => {
  const shop = await openTestShop();
  const exported = async () => read((await exportedShop(shop, t)).bytes);
  assert.deepEqual((await exported()).SheetNames, ['Products', 'Customers']);

  const oil = await shop.use(createProducts).add({ name: 'Oil', salePricePaise: 10000, stockMilli: 5000 });
  const bill = await shop.sell([{ product: oil, qtyMilli: 3000 }]);
  await shop
    .use(createReturns)
    .save({ billId: bill.id, items: [{ lineId: bill.lines[0].id, qtyMilli: 1000 }] });
  const { id: supplierId } = await shop.use(createSuppliers).add({ name: 'Gupta' });
  await sendOrder(shop, [[oil, 24]], supplierId);
  await buy(shop, [[oil, 10, 80]], { supplierId, paidMode: 'cash', paidPaise: 30000 });

  const { Sheets } = await exported();
  const expected = {
    Returns: [{ 'Bill no': bill.billNo, Total: 100, Cash: 100 }],
    'Return lines': [{ Product: 'Oil', Quantity: 1, Damaged: 'No' }],
    Suppliers: [{ Name: 'Gupta', 'To pay': 500 }],
    Purchases: [{ Supplier: 'Gupta', Type: 'Purchase', Quantity: 10, 'Bill total': 800, Paid: 300 }],
    Orders: [{ Supplier: 'Gupta', Status: 'On order', Quantity: 24, 'Still to come': 14 }],
    'Supplier khata': [{ Type: 'Payment', Amount: -300, Mode: 'Cash' }],
  };
  for (const [name, rows] of Object.entries(expected))
    assert.partialDeepStrictEqual(utils.sheet_to_json(Sheets[name]), rows);
});

async function shopWithLongKhata(count, options) {
  const shop = await openTestShop(options);
  const { id: customerId } = await shop.addCustomer({ name: 'Imran' });
  const rupees = Array.from({ length: count }, (_, at) => at + 1);
  const entries = rupees.map((at) =>
    khataEntry({ id: `${at}`, customerId, type: 'adjust', amountPaise: at * 100 }, at * 1_000_000),
  );
  await shop.store.write((tx) => tx.save('ledgerEntries', entries.reverse()));
  return { shop, customerId, rupees, exporter: shop.use(createShopExport) };
}

const reaching = ({ percent }, wanted) =>
  new Promise((resolve) => percent.subscribe((reached) => reached >= wanted && resolve()));

test('a bill is saved in the middle of an export, which comes out whole, in order and without it', async () => {
  const { shop, customerId, rupees, exporter } = await shopWithLongKhata(3000);
  const product = await shop.addProduct({ name: 'Sugar', salePricePaise: 4800 });
  const exporting = exportedShop(shop, t);
  await reaching(exporter, 10);
  await shop.sell([{ product }], { customerId, payment: { mode: 'credit' } });
  await shop.store.write((tx) => correctEntry(tx, '2999', { note: 'Checked' }, shop.clock.now()));
  assert.ok(exporter.percent.get() >= 10 && exporter.percent.get() < 20);

  const { Sheets } = read((await exporting).bytes);
  assert.deepEqual(
    utils.sheet_to_json(Sheets.Khata).map((row) => row.Amount),
    rupees,
  );
  assert.deepEqual([Sheets.Customers.C2.v, Sheets.Bills], [(3000 * 3001) / 2, undefined]);
  assert.equal(exporter.percent.get(), null);
});

test('a stopped export leaves no file, a second tap starts nothing, and the next export works', async () => {
  const { exporter } = await shopWithLongKhata(600);
  const files = createFakeFiles();
  const first = exporter.run(t, files);
  assert.equal(await exporter.run(t, files), false);
  await reaching(exporter, 10);
  exporter.cancel();
  assert.deepEqual([await first, files.saved], [false, []]);
  assert.deepEqual([await exporter.run(t, files), files.saved.length], [true, 1]);
});

test('the file is written while it is made, and a full disk ends the export', async () => {
  const { exporter } = await shopWithLongKhata(12_000);
  let writtenAt;
  function write() {
    writtenAt ??= exporter.percent.get();
    throw new Error('No space left');
  }
  await assert.rejects(exporter.run(t, { saveInPieces: (about, fill) => fill(write) }), /No space left/);
  assert.ok(writtenAt < 50);
  assert.equal(exporter.percent.get(), null);
});

test('no page of an export reads through a table that grows with every bill', async () => {
  const database = openNodeDatabase();
  const { all } = database;
  const { shop, customerId } = await shopWithLongKhata(1, { database });
  const product = await shop.addProduct({ name: 'Sugar', salePricePaise: 4800, stockMilli: 5000 });
  await shop.sell([{ product }], { customerId, payment: { mode: 'credit' } });

  const scans = [];
  database.all = async (sql, params) => {
    const plan = (await all(`EXPLAIN QUERY PLAN ${sql}`, params)).map(({ detail }) => detail).join();
    const stopsEarly = sql.includes('LIMIT') && !plan.includes('B-TREE FOR ORDER BY');
    if (/SCAN (bill|line|document|move|stockMoves|khataLines)/.test(plan) && !stopsEarly) scans.push(sql);
    return all(sql, params);
  };
  await exportedShop(shop, t);
  assert.deepEqual(scans, []);
});
