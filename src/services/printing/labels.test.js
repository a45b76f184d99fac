import assert from 'node:assert/strict';
import { test } from 'node:test';
import { printOnPaper } from '../../../test/fakes/printer/thermalPrinter.js';
import { readProductCodes } from '../../../test/support/readQr.js';
import { readTypeface } from '../../../test/support/receiptFont.js';
import { GST_SHOP, wordsIn } from '../../../test/support/receipts.js';
import { openTestShop } from '../../../test/support/testShop.js';
import { readForm, showForm } from '../../core/forms/rules.js';
import { encodeSlip } from '../../core/receipt/escpos/encodeSlip.js';
import { assignedCode, labelRules, labelSlip } from '../../core/receipt/labels.js';
import { wordsOf } from '../../core/receipt/slip.js';
import { createCatalogue } from '../products/catalogue.js';
import { createProducts } from '../products/products.js';
import { createLabels } from './labels.js';

const CONTEXT = {
  t: wordsIn('en'),
  shop: { ...GST_SHOP, name: 'Lala', gstRegistered: true },
  fssai: '11521998000123',
};
const packed = (netMilli, netUnit) => ({ netMilli, netUnit, packedDay: '2027-01-06', shelfDays: 90 });

async function setUp(t) {
  const shop = await openTestShop();
  t.after(() => shop.close());
  const labels = shop.use(createLabels);
  async function labelFor({ id }) {
    await labels.choose([{ productId: id }]);
    return (await labels.read())[0];
  }
  return { shop, labels, labelFor };
}

for (const options of [{ paperWidth: 58 }, { paperWidth: 80 }, { paperWidth: 58, olderImages: true }]) {
  test(`the scanner reads each kind of label back from the paper, with ${JSON.stringify(options)}`, async (t) => {
    const { shop, labels, labelFor } = await setUp(t);
    for (const [fields, packing, qtyMilli] of [
      [{ name: 'झाड़ू' }],
      [{ name: 'Own EAN', barcode: '8901030865275' }],
      [{ name: 'Own code', barcode: 'PEN-0042' }],
      [{ name: 'Short code', barcode: '12' }],
      [{ name: 'Long code', barcode: 'A-VERY-LONG-CODE-OF-A-SUPPLIER' }],
      [{ name: 'Kaju 250g' }, packed(250_000, 'g')],
      [{ name: 'Sugar', unit: 'kg' }, packed(500_000, 'g'), 500],
      [{ name: 'Jeera', unit: 'g' }, packed(1500, 'kg'), 1_500_000],
      [{ name: 'Oil', unit: 'l' }, packed(200_000, 'ml'), 200],
    ]) {
      const label = {
        ...(await labelFor(await shop.addProduct({ salePricePaise: 4800, ...fields }))),
        packing,
      };
      await labels.register([label]);
      const { bytes } = encodeSlip(labelSlip(label, CONTEXT), { ...options, typeface: readTypeface() });
      const [scan] = await readProductCodes(printOnPaper(bytes, options).toPng(readTypeface()));
      const [match] = await shop.use(createCatalogue).readCode(scan);
      assert.deepEqual([match.product.name, match.qtyMilli], [fields.name, qtyMilli]);
    }
  });
}

test('a repacked label declares all that it must, with GST inside the MRP, and is remembered', async (t) => {
  const { shop, labels, labelFor } = await setUp(t);
  const product = await shop.addProduct({
    name: 'Toor Dal',
    unit: 'kg',
    salePricePaise: 16000,
    gstRateBp: 500,
    priceIncludesGst: false,
  });
  await labels.register([{ ...(await labelFor(product)), packing: packed(500, 'kg') }]);
  shop.clock.advance(86_400_000);
  const lines = labelSlip(await labelFor(product), CONTEXT).map((row) => wordsOf(row).join(': '));
  assert.deepEqual(lines.filter(Boolean), [
    'Toor Dal',
    'Net quantity: 500 g',
    'MRP: ₹84.00',
    '(inclusive of all taxes)',
    'Unit price: ₹0.17/g',
    'Packed on: 07/01/2027',
    'Best before: 07/04/2027',
    'Packed by Lala',
    '4 Bazaar Peth, Nashik',
    'Ph. 90000 00002',
    'FSSAI Lic. No. 11521998000123',
    `(01)0${assignedCode(product.id, 0)}(3103)000500`,
  ]);
});

test('a pack has a label of its own, which scans as that pack at its price', async (t) => {
  const { shop, labels } = await setUp(t);
  const packs = [{ name: 'Bag', factorMilli: 5000, ownPricePaise: 22500 }];
  const { id } = await shop.addProduct({
    name: 'Sugar',
    unit: 'kg',
    salePricePaise: 4800,
    gstRateBp: 0,
    barcode: '8901030865275',
  });
  await shop.use(createProducts).update(id, { packs });
  await labels.choose([{ productId: id }]);
  const [loose, bag] = await labels.read();
  assert.deepEqual([loose.count, bag.count], [1, 0]);
  assert.deepEqual(labelSlip(bag, CONTEXT).slice(0, 2).flatMap(wordsOf), [
    'Bag (5 kg): Sugar',
    'Our price',
    '₹225.00',
  ]);

  for (const packing of [null, { ...packed(), ...bag.product.contents }]) {
    await labels.register([{ ...bag, packing }]);
    const paper = printOnPaper(
      encodeSlip(labelSlip((await labels.read())[1], CONTEXT), { paperWidth: 58 }).bytes,
    );
    const [scan] = await readProductCodes(paper.toPng(readTypeface()));
    const [{ pack, qtyMilli }] = await shop.use(createCatalogue).readCode(scan);
    assert.deepEqual([pack.name, pack.barcodes, qtyMilli], ['Bag', [bag.spareCode], undefined]);
    assert.equal(/Unit price +Rs.45.00\/kg/.test(paper.textLines()), Boolean(packing));
  }
});

test('a code that another product has is never assigned, and too many labels are refused', async (t) => {
  const { shop, labels, labelFor } = await setUp(t);
  const broom = await shop.addProduct({ name: 'Broom', salePricePaise: 9000 });
  await shop.addProduct({ name: 'Other', salePricePaise: 100, barcode: assignedCode(broom.id, 0) });
  const label = await labelFor(broom);
  assert.equal(label.spareCode, assignedCode(broom.id, 1));
  await assert.rejects(labels.register([label, { ...label, count: 240 }]), {
    key: 'printing.labels.tooMany',
  });
});

test('the form refuses part of a gram, part of a label and a short FSSAI number', () => {
  const typed = {
    ...showForm(labelRules),
    count: '1.5',
    packed: true,
    netMilli: '0.5',
    netUnit: 'g',
    fssai: '123',
  };
  assert.deepEqual(Object.keys(readForm(labelRules, typed).errors), ['count', 'netMilli', 'fssai']);
  assert.deepEqual(readForm(labelRules, { ...typed, count: '२', packed: false }).errors, {});
});
