// Writes this release's device database as a fixture: node test/device/writeRelease.js
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createBillCorrections } from '../../src/services/bills/billCorrections.js';
import { createCounter } from '../../src/services/billing/counter.js';
import { createExpenses } from '../../src/services/expenses/expenses.js';
import { createKhata } from '../../src/services/khata/khata.js';
import { createProducts } from '../../src/services/products/products.js';
import { openNodeDatabase } from '../support/nodeDatabase.js';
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
  await tx.merge('suppliers', [{ id: 'from-a-newer-app', updatedAt: 1, updatedBy: 'B1' }]);
  await tx.run("INSERT INTO images VALUES ('photo', 'image/jpeg', '/9j/')");
  await tx.run("INSERT INTO imageUploads (imageId) VALUES ('photo')");
});

const counter = use(createCounter);
await counter.add([{ product: dal, amountPaise: 2000 }]);
counter.hold();
await counter.add([{ product: sugar, qtyMilli: 2000 }]);

const contents = {};
for (const { name } of await store.all("SELECT name FROM sqlite_schema WHERE type = 'table'")) {
  contents[name] = await store.all(`SELECT * FROM ${name}`);
}
writeFileSync(join(folder, 'contents.json'), JSON.stringify(contents));
await shop.close();
