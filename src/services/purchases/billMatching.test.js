import assert from 'node:assert/strict';
import { test } from 'node:test';
import { utils, write } from 'xlsx';
import { shownProduct } from '../../../test/support/stockShop.js';
import { createTestClock, openTestShop } from '../../../test/support/testShop.js';
import { isMatched, readBillFile } from '../../core/purchases/billFile.js';
import { createBillMatching } from './billMatching.js';
import { createDelivery } from './delivery.js';
import { createSuppliers } from './suppliers.js';

const BILL = `Gupta Traders,,,,,,,,,
Sr,Description of Goods,Qty,Unit,Rate,Disc,GST,GST %,Amount,Exp
1,TATA SALT 1 KG,10+1,Nos,22,,11.00,5,220,Mar-27
2,PG GLUCO 80G,2,Ctn,400,10,129.60,18,720,15/06/2027
3,Jeera,2.5,Kg,300,,37.50,5,750,
,CGST,,,,,,,89.05,
,Total,,,,,,,1690,`;

const readText = (text) => readBillFile(new TextEncoder().encode(text), 'bill.csv');

test('a bill reads the same from CSV and Excel, with its free goods, percentage discount and rates', async () => {
  const reading = await readText(BILL);
  assert.deepEqual(reading.errors, []);
  assert.deepEqual(
    reading.rows.map((row) => [
      row.qtyMilli,
      row.freeMilli,
      row.exactRatePaise,
      row.lineDiscountBp,
      row.gstRateBp,
      row.expiryDay,
    ]),
    [
      [10_000, 1000, 2200, undefined, 500, '2027-03-31'],
      [2000, 0, 40_000, 1000, 1800, '2027-06-15'],
      [2500, 0, 30_000, undefined, 500, null],
    ],
  );
  const sheet = utils.aoa_to_sheet(
    BILL.split('\n').map((line) => line.split(',').map((cell) => Number(cell) || cell)),
  );
  const workbook = write(utils.book_new(sheet), { type: 'array', bookType: 'xlsx' });
  assert.deepEqual((await readBillFile(workbook, 'bill.xlsx')).rows, reading.rows);
});

test('a row that can’t be read is an error, and one that does not add up is pointed out', async () => {
  const { rows, errors, notices } = await readText(
    'Item,Qty,Rate,Discount,Amount\nOil,two,100,,200\nRice,,50,,\nDal,4,90,10,350\nTea,2,100,,2400\nToffee,1000,0.83,,833',
  );
  assert.deepEqual(
    errors.map(({ row, key }) => [row, key]),
    [
      [2, 'errors.badQuantity'],
      [3, 'purchases.file.noQuantity'],
    ],
  );
  assert.deepEqual([rows[0].lineDiscountPaise, rows[2].exactRatePaise], [1000, 83.3]);
  assert.deepEqual(notices.at(-1), { key: 'purchases.file.amountsDiffer', values: { rows: '5' } });
});

test('a bill fills the delivery, and the owner’s match is remembered for that supplier alone', async () => {
  const shop = await openTestShop({ shop: { gstRegistered: true, gstin: '27AAPFU0939F1ZV' } });
  const products = await shop.addProducts([
    { name: 'Tata Salt 1kg', salePricePaise: 2800 },
    { name: 'Parle-G 80g', salePricePaise: 1000 },
    { name: 'Jeera', unit: 'g', salePricePaise: 40 },
  ]);
  const { id: supplierId } = await shop.use(createSuppliers).add({ name: 'Gupta' });
  const [delivery, matching] = [shop.use(createDelivery), shop.use(createBillMatching)];
  const { rows, details } = await readText(BILL);
  const matches = await matching.match(rows, supplierId);
  assert.deepEqual(matches.map(isMatched), [true, false, true]);

  Object.assign(matches[1], {
    product: products[1],
    pack: { name: 'ctn', factorMilli: 60_000 },
    isChosen: true,
  });
  await delivery.setSupplier(supplierId);
  assert.equal(await matching.fill(matches, false, details), null);
  assert.equal((await delivery.receive()).totalPaise, 186_810);
  const shown = await Promise.all(products.map(({ id }) => shownProduct(shop, id)));
  assert.deepEqual(
    shown.map(({ stockMilli, costPaise }) => [stockMilli / 1000, costPaise]),
    [
      [11, 2000],
      [120, 600],
      [2500, 30],
    ],
  );
  assert.deepEqual((await matching.match(rows, supplierId))[1].pack, matches[1].pack);
  assert.equal(isMatched((await matching.match(rows, 'another'))[1]), false);
});

test('a discount that the amounts don’t explain is guessed aloud, and a rate is found after its rupees', async () => {
  const readText = (text) => readBillFile(new TextEncoder().encode(text), 'bill.csv');
  const guessed = await readText('Product,Qty,Rate,Dis,Amount\nDolo,10,24,5,240\n');
  assert.deepEqual(
    [guessed.rows[0].lineDiscountBp, guessed.notices],
    [500, [{ key: 'purchases.file.discountInPercent' }]],
  );
  const { rows, notices } = await readText(
    'Item,Qty,Rate,Discount,GST,Amount\nSoap,10,40,₹ 40.00 (10%),₹ 18.00 (5%),378\n',
  );
  assert.deepEqual([rows[0].lineDiscountBp, rows[0].gstRateBp, notices], [1000, 500, []]);
  assert.equal((await readText('Item,Qty,GST %,Total\nSoap,10,5,420\n')).includesGst, true);
});

test('a bill’s number, date, discount and freight come with it, and a total that does not fit is told', async () => {
  const shop = await openTestShop({ clock: createTestClock('2027-01-07T06:00:00Z') });
  await shop.addProducts(
    [{ name: 'Parle-G 100g' }, { name: 'Salt 1kg' }].map((one) => ({ ...one, salePricePaise: 3000 })),
  );
  const [delivery, matching] = [shop.use(createDelivery), shop.use(createBillMatching)];
  const { rows, errors, details } = await readText(`Sharma Traders,,Invoice No.,Dated,
,,ST/1042,5-Jan-27,
Item,Qty,Rate,GST %,Amount
PARLE G 100 GM,100,8,5,800
SALT 1 KGS,10,20,5,200
Sub Total,,,,1000
Less: Discount,,,,10
CGST,,,,24.75
SGST,,,,24.75
Freight,,,,40
Round Off,,,,(-)0.50
Grand Total,110,,,1079`);
  const matches = await matching.match(rows, null);
  assert.deepEqual([errors, matches.map(isMatched)], [[], [true, true]]);

  assert.equal(await matching.fill(matches.slice(0, 1), false, details), 107_900);
  assert.equal((await delivery.draft()).totalPaise, 84_000);
  assert.equal(await matching.fill(matches, false, details), null);
  const { billNo, billDay, taxablePaise, totalPaise } = await delivery.draft();
  assert.deepEqual([billNo, billDay, taxablePaise, totalPaise], ['ST/1042', '2027-01-05', 99_000, 107_900]);
});

test('expiry dates are all read month first once one of them must be', async () => {
  const { rows } = await readText('Item,Qty,Exp\nJam,1,6/5/2028\nGhee,1,3/31/2028');
  assert.deepEqual(
    rows.map((row) => row.expiryDay),
    ['2028-06-05', '2028-03-31'],
  );
});
