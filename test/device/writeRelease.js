// Writes this release's device database as a fixture: node test/device/writeRelease.js
import assert from 'node:assert/strict';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { SYNCED_TABLES } from '../../src/core/sync/tables.js';
import { createAccountant } from '../../src/services/accountant/accountant.js';
import { createBillCorrections } from '../../src/services/bills/billCorrections.js';
import { createCounter } from '../../src/services/billing/counter.js';
import { createDrawer } from '../../src/services/drawer/drawer.js';
import { createExpenses } from '../../src/services/expenses/expenses.js';
import { createCustomers } from '../../src/services/khata/customers.js';
import { createKhata } from '../../src/services/khata/khata.js';
import { createLetterhead } from '../../src/services/printing/letterhead.js';
import { savePrintState } from '../../src/services/printing/printStates.js';
import { createProducts } from '../../src/services/products/products.js';
import { createScaleLabels } from '../../src/services/products/scaleLabels.js';
import { createDelivery } from '../../src/services/purchases/delivery.js';
import { createPurchases } from '../../src/services/purchases/purchases.js';
import { createSuppliers } from '../../src/services/purchases/suppliers.js';
import { createReturns } from '../../src/services/returns/returns.js';
import { createShelfCount } from '../../src/services/stock/shelfCount.js';
import { createLearnedWords } from '../../src/services/voice/learnedWords.js';
import { openNodeDatabase } from '../support/nodeDatabase.js';
import { buy, correct, sendOrder } from '../support/stockShop.js';
import { openTestShop } from '../support/testShop.js';

const { version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url)));
const folder = join(import.meta.dirname, 'releases', version);
if (existsSync(folder)) throw new Error(`The fixture of ${version} exists, and must never be rewritten.`);
mkdirSync(folder, { recursive: true });

const database = openNodeDatabase(join(folder, 'shop.db'));
await database.exec('PRAGMA page_size = 1024');
const profile = { name: 'गणेश किराना', gstRegistered: true, gstin: '27AAPFU0939F1ZV', billPrefix: 'GK' };
const shop = await openTestShop({ database, shop: profile });
const { store, clock, use } = shop;

const products = use(createProducts);
const sugar = await products.add({
  name: 'Sugar 1kg',
  category: 'Staples',
  barcode: '0036000291452',
  salePricePaise: 4800,
  gstRateBp: 500,
  stockMilli: 10_000,
  imageId: 'photo',
});
const dal = await products.add({
  name: 'अरहर दाल',
  unit: 'kg',
  salePricePaise: 13300,
  gstRateBp: 0,
  stockMilli: 5000,
});
const { id: customerId } = await shop.addCustomer({ name: 'Customer One' });

await shop.sell([{ product: sugar }, { product: dal, qtyMilli: 750 }], {
  customerId,
  payment: { mode: 'credit' },
});
await use(createBillCorrections).cancel((await shop.sell([{ product: sugar }])).id);
clock.advance(60_000);
await products.update(dal.id, { stockMilli: 4000 });
await use(createKhata).receivePayment(customerId, { amountPaise: 10000, mode: 'upi' });
await use(createExpenses).save({ day: '2027-01-06', category: 'rent', amountPaise: 50000, mode: 'cash' });
await store.write(async (tx) => {
  await tx.merge('newerTable', [{ id: 'from-a-newer-app', updatedAt: 1, updatedBy: 'B1' }]);
  await tx.run("INSERT INTO images VALUES ('photo', 'image/jpeg', '/9j/')");
  await tx.run("INSERT INTO imageUploads (imageId) VALUES ('photo')");
});

// The next day has a document of each kind that came after release 1.0.0.
const day = '2027-01-07';
clock.set(`${day}T10:00:00+05:30`);
const soap = await products.add({
  name: 'Soap',
  salePricePaise: 3000,
  gstRateBp: 1800,
  stockMilli: 0,
  packs: [{ name: 'Box', factorMilli: 6000, barcodes: ['SOAP-BOX'] }],
});
const { id: supplierId } = await use(createSuppliers).add({ name: 'Supplier One' });
await sendOrder(shop, [[soap, 30]], supplierId);
clock.advance(60_000);
const purchase = await buy(shop, [[soap, 20, 20, { expiryDay: '2028-01-31' }]], {
  supplierId,
  untaxed: true,
});
await correct(shop, purchase, { 0: { qtyMilli: 24_000 } });
const sentBack = [{ productId: soap.id, qtyMilli: 2000 }];
await use(createPurchases).sendBack({ supplierId, lines: sentBack, creditPaise: 4000 });
await use(createSuppliers).pay(supplierId, { amountPaise: 10000, mode: 'cash' });

const kept = await shop.addCustomer({ name: 'Customer Two' });
const twin = await shop.addCustomer({ name: 'Customer 2' });
const bill = await shop.sell([{ product: soap, pack: soap.packs[0] }]);
await use(createBillCorrections).changePayment(bill.id, { mode: 'credit', customerId: kept.id });
const [{ id: lineId }] = await store.rows('billLines', 'WHERE billId = ?', [bill.id]);
await use(createReturns).save({ billId: bill.id, items: [{ lineId, qtyMilli: 1000 }], mode: 'khata' });
const udhar = await use(createKhata).giveUdhar(twin.id, { amountPaise: 7500 });
await use(createKhata).correct(udhar.id, { amountPaise: 5700 });
await use(createCustomers).merge({ goneId: twin.id, keptId: kept.id });

await use(createDrawer).setFloat(day, 50000);
await use(createDrawer).move(day, { amountPaise: -5000, note: 'Home' });
await use(createDrawer).close(day, { countedPaise: 34000, keptPaise: 20000 });
await use(createAccountant).setSupplyKind(dal.id, 'exempt');
await use(createLearnedWords).learn([{ text: 'sabun', productId: soap.id }]);
await use(createLetterhead).save({ fssai: '11521999000123' });
const layout = { id: 'scale', pattern: '21iiiiivvvvvc', measure: 'grams' };
await use(createScaleLabels).assign({ layout, item: '7' }, dal);
await store.write(async (tx) => {
  await savePrintState(tx, { kind: 'bill', id: bill.id }, 'begun');
  await tx.save('supplierMatches', [{ id: 'match', supplierId, name: 'SOAP 100G', productId: soap.id }]);
});
await use(createDelivery).addScanned(soap.id);
await use(createShelfCount).record(soap.id, 16_000);

const counter = use(createCounter);
await counter.ready();
counter.add([{ product: dal, amountPaise: 2000 }]);
counter.hold();
counter.add([{ product: sugar, qtyMilli: 2000 }]);

const contents = {};
for (const { name } of await store.all("SELECT name FROM sqlite_schema WHERE type = 'table'")) {
  contents[name] = await store.all(`SELECT * FROM ${name}`);
}
for (const table of Object.keys(SYNCED_TABLES))
  assert.ok(contents[table].length > 0, `Add a row of ${table}.`);
writeFileSync(join(folder, 'contents.json'), JSON.stringify(contents));
await shop.close();
