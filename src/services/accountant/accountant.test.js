import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import { read, utils } from 'xlsx';
import { createRandom } from '../../../test/simulation/random.js';
import { buy, correct } from '../../../test/support/stockShop.js';
import { openTwoShops } from '../../../test/support/twoShops.js';
import { cartLine } from '../../core/billing/cart.js';
import { periodOf } from '../../core/calendar/periods.js';
import { createI18n } from '../../locales/createI18n.js';
import { createBillCorrections } from '../bills/billCorrections.js';
import { createSuppliers } from '../purchases/suppliers.js';
import { createReports } from '../reports/reports.js';
import { createReturns } from '../returns/returns.js';
import { createShopProfile } from '../shop/shopProfile.js';
import { createAccountant } from './accountant.js';

const { t } = createI18n('en');
const JANUARY = periodOf('month', '2027-01-06');
const [GSTIN, BUYER] = ['27AAPFU0939F1ZV', '24AANFA2641L1ZF'];

async function open(profile) {
  const { shops, clock, sync } = await openTwoShops({ gstRegistered: true, gstin: GSTIN, ...profile });
  const [shop] = shops;
  const products = await shop.addProducts([
    { name: 'Oil', salePricePaise: 11800, gstRateBp: 1800, hsn: '3305' },
    { name: 'Sugar', unit: 'kg', salePricePaise: 4850, gstRateBp: 500, hsn: '1701' },
    { name: 'Milk', unit: 'l', salePricePaise: 6000, gstRateBp: 0, hsn: '0401' },
    { name: 'Cigarettes', salePricePaise: 9500, mrpPaise: 10000, gstRateBp: 4000, hsn: '2402' },
    { name: 'Fridge', salePricePaise: 10_000_000, priceIncludesGst: false, gstRateBp: 1800, hsn: '8418' },
  ]);
  const buyers = {
    firm: (await shop.addCustomer({ name: 'Anand Traders', gstin: BUYER, stateCode: '24' })).id,
    hotel: (await shop.addCustomer({ name: 'Hotel', gstin: '27AAACR5055K1Z7', stateCode: '27' })).id,
    visitor: (await shop.addCustomer({ name: 'Visitor', stateCode: '30' })).id,
  };
  await sync();
  const accountant = shop.use(createAccountant);
  const takeBack = (bill, at, qtyMilli, on = shop) =>
    on.use(createReturns).save({ billId: bill.id, items: [{ lineId: bill.lines[at].id, qtyMilli }] });

  async function exported(period = JANUARY) {
    const file = await accountant.file(t, period);
    const files = file.name.endsWith('.zip') ? unzipSync(file.bytes) : { [file.name]: file.bytes };
    const [registers, excel, json] = Object.values(files);
    const sheetsOf = (bytes, range) => {
      const { Sheets } = read(bytes);
      return (name) => utils.sheet_to_json(Sheets[name], { range });
    };
    return {
      names: Object.keys(files),
      register: sheetsOf(registers, 0),
      sheet: excel && sheetsOf(excel, 3),
      json: json && JSON.parse(strFromU8(json)),
    };
  }
  return { shop, shops, clock, sync, products, buyers, accountant, takeBack, exported };
}

test('each sale and return lands in its section of GSTR-1', async () => {
  const { shop, products, buyers, accountant, takeBack, exported } = await open();
  const [oil, , milk, , fridge] = products;
  const toFirm = await shop.sell([{ product: oil, qtyMilli: 2000 }, { product: milk }], {
    customerId: buyers.firm,
  });
  const large = await shop.sell([{ product: fridge }, { product: oil }], { customerId: buyers.visitor });
  const small = await shop.sell([{ product: oil, qtyMilli: 3000 }]);
  await shop.use(createBillCorrections).cancel((await shop.sell([{ product: oil }])).id);
  await shop.sell([{ product: fridge }], { customerId: buyers.visitor, discountPaise: 1_525_424 });
  await takeBack(toFirm, 0, 1000);
  await takeBack(large, 1, 1000);
  await takeBack(small, 0, 1000);
  await accountant.setSupplyKind(milk.id, 'nil');

  const { names, json, sheet, register } = await exported();
  assert.deepEqual(names, [
    'registers-2027-01.xlsx',
    `GSTR1-${GSTIN}-2027-01.xlsx`,
    `GSTR1-${GSTIN}-2027-01.json`,
  ]);
  const itms = (txval, iamt) => [{ num: 1, itm_det: { rt: 18, txval, iamt, csamt: 0 } }];
  const regular = { pos: '24', rchrg: 'N', inv_typ: 'R' };
  const note = { ntty: 'C', nt_dt: '06-01-2027', val: 118, itms: itms(100, 18) };
  const { hsn, ...sections } = json;
  assert.deepEqual(sections, {
    gstin: GSTIN,
    fp: '012027',
    b2b: [
      {
        ctin: BUYER,
        inv: [{ inum: 'A1-000001', idt: '06-01-2027', val: 296, ...regular, itms: itms(200, 36) }],
      },
    ],
    b2cl: [
      { pos: '30', inv: [{ inum: 'A1-000002', idt: '06-01-2027', val: 118118, itms: itms(100100, 18018) }] },
    ],
    b2cs: [
      { sply_ty: 'INTRA', pos: '27', typ: 'OE', rt: 18, txval: 200, camt: 18, samt: 18, csamt: 0 },
      // Exactly ₹1,00,000, which is not above the limit.
      { sply_ty: 'INTER', pos: '30', typ: 'OE', rt: 18, txval: 84745.76, iamt: 15254.24, csamt: 0 },
    ],
    cdnr: [{ ctin: BUYER, nt: [{ ...note, ...regular, nt_num: 'R/A1-000001' }] }],
    cdnur: [{ ...note, typ: 'B2CL', pos: '30', nt_num: 'R/A1-000002' }],
    nil: { inv: [{ sply_ty: 'INTRB2B', nil_amt: 60, expt_amt: 0, ngsup_amt: 0 }] },
    doc_issue: {
      doc_det: [
        {
          doc_num: 1,
          docs: [{ num: 1, from: 'A1-000001', to: 'A1-000005', totnum: 5, cancel: 1, net_issue: 4 }],
        },
        {
          doc_num: 5,
          docs: [{ num: 1, from: 'R/A1-000001', to: 'R/A1-000003', totnum: 3, cancel: 0, net_issue: 3 }],
        },
      ],
    },
  });
  const untaxed = { camt: 0, samt: 0, csamt: 0 };
  assert.deepEqual(hsn.hsn_b2b, [
    { num: 1, hsn_sc: '0401', desc: 'Milk', uqc: 'LTR', qty: 1, rt: 0, txval: 60, iamt: 0, ...untaxed },
    { num: 2, hsn_sc: '3305', desc: 'Oil', uqc: 'PCS', qty: 1, rt: 18, txval: 100, iamt: 18, ...untaxed },
  ]);
  assert.deepEqual(sheet('cdnr'), [
    {
      'GSTIN/UIN of Recipient': BUYER,
      'Receiver Name': 'Anand Traders',
      'Note Number': 'R/A1-000001',
      'Note Date': '06-Jan-27',
      'Note Type': 'C',
      'Place Of Supply': '24-Gujarat',
      'Reverse Charge': 'N',
      'Note Supply Type': 'Regular B2B',
      'Note Value': 118,
      Rate: 18,
      'Taxable Value': 100,
      'Cess Amount': 0,
    },
  ]);
  const cancelled = register('Sales register').filter((row) => row.Status === 'Cancelled');
  assert.deepEqual(
    cancelled.map((row) => [row['Bill no'], row.Total]),
    [['A1-000004', undefined]],
  );
});

test('what is missing is listed, and an HSN given later reaches the export but not the bill', async () => {
  const { shop, buyers, accountant, exported } = await open();
  const soap = await shop.addProduct({ name: 'Soap', salePricePaise: 4000, gstRateBp: 500 });
  const bill = await shop.sell([{ product: soap }], { customerId: buyers.hotel });
  const unsynced = await shop.sell([{ product: soap }]);
  await shop.sell([
    { product: { name: 'Bag', salePricePaise: 500, gstRateBp: 1800 } },
    { product: { ...soap, hsn: '3307' } },
  ]);
  await shop.store.write((tx) => tx.run('DELETE FROM bills WHERE id = ?', [unsynced.id]));
  const missing = async () =>
    (await accountant.review(JANUARY)).missing.map(({ kind, name, count }) => [kind, name ?? count]);
  assert.deepEqual(await missing(), [
    ['numbers', 1],
    ['hsnB2b', 'Soap'],
    ['hsn', 'Bag'],
  ]);
  const before = await exported();
  assert.equal(before.json.hsn.hsn_b2b, undefined);
  assert.equal(before.sheet('hsn(b2b)')[0].Description, 'Soap');
  assert.equal(before.register('Missing').length, 3);

  await shop.store.write((tx) => tx.save('products', [{ id: soap.id, hsn: '3401' }]));
  assert.deepEqual(await missing(), [
    ['numbers', 1],
    ['hsn', 'Bag'],
  ]);
  const { hsn } = (await exported()).json;
  assert.deepEqual(
    Object.values(hsn)
      .flat()
      .map((row) => row.hsn_sc),
    ['3401', '3307'],
  );
  assert.equal((await shop.store.row('billLines', bill.lines[0].id)).hsn, null);
});

test('a composition shop gets its quarter’s CMP-08 figures, and no GSTR-1', async () => {
  const { shop, clock, products, accountant, takeBack, exported } = await open({ composition: true });
  const [oil, sugar, milk] = products;
  const bill = await shop.sell([{ product: oil, qtyMilli: 11_000 }, { product: milk }]);
  clock.set('2027-03-31T23:59+05:30');
  await takeBack(bill, 0, 1000);
  await shop.sell([{ product: sugar }]);
  await accountant.setSupplyKind(sugar.id, 'exempt');
  clock.advance(60_000);
  await shop.sell([{ product: oil }]);
  const { names, register } = await exported(periodOf('quarter', '2027-02-01'));
  assert.deepEqual(names, ['registers-2027-01-to-2027-03.xlsx']);
  assert.deepEqual(
    register('CMP-08').map((row) => row.Amount),
    [1180, 108.5, 1288.5, 5.9, 5.9],
  );
});

test('the purchase register has a row for each rate of a bill, and a bill that cannot be claimed is listed', async () => {
  const { shop, products, accountant, exported } = await open();
  const [oil, sugar, , , fridge] = products;
  const { id: supplierId } = await shop.use(createSuppliers).add({ name: 'Anand', gstin: BUYER });
  await buy(
    shop,
    [
      [oil, 10, 80],
      [sugar, 50, 40],
      [fridge, 1, 200],
    ],
    { supplierId, billNo: 'S/12' },
  );
  shop.clock.advance(1000);
  const { firstId } = await buy(shop, [[oil, 1, 100]], { paidMode: 'cash', paidPaise: 11800 });
  const columns = ['GSTIN', 'Bill no', 'GST rate', 'Taxable', 'CGST', 'IGST', 'Bill total'];
  assert.deepEqual(
    (await exported()).register('Purchase register').map((row) => columns.map((name) => row[name] ?? '')),
    [
      [BUYER, 'S/12', 5, 2000, 0, 100, 3280],
      [BUYER, 'S/12', 18, 1000, 0, 180, ''],
      ['', '', 18, 100, 9, 0, 118],
    ],
  );
  assert.deepEqual(
    (await accountant.review(JANUARY)).missing.map(({ kind, purchaseId }) => [kind, purchaseId]),
    [
      ['supplierGstin', firstId],
      ['supplierBillNo', firstId],
    ],
  );
});

test('a supplier with no GSTIN is listed once, and their purchases if it turns out to be another state’s', async () => {
  const { shop, products, accountant } = await open();
  const suppliers = shop.use(createSuppliers);
  const { id: supplierId } = await suppliers.add({ name: 'Anand' });
  const first = await buy(shop, [[products[0], 1, 80]], { supplierId, billNo: '1' });
  await buy(shop, [[products[0], 1, 80]], { supplierId, billNo: '2' });
  const missing = async () => (await accountant.review(JANUARY)).missing.map(({ kind }) => kind);
  assert.deepEqual(await missing(), ['supplierGstin']);
  await suppliers.update(supplierId, { gstin: BUYER });
  assert.deepEqual(await missing(), ['supplierState', 'supplierState']);
  await correct(shop, first, {});
  assert.deepEqual(await missing(), ['supplierState']);
});

test('a bill is saved while the export runs, and an export that is stopped gives no file', async () => {
  const { shop, products, accountant } = await open();
  const saved = [];
  const sending = accountant.send(t, JANUARY, { save: (file) => saved.push(file) });
  await shop.sell([{ product: products[0] }]);
  assert.ok(accountant.percent.get() !== null && accountant.percent.get() < 10);
  accountant.cancel();
  assert.deepEqual([await sending, saved, accountant.percent.get()], [false, [], null]);
});

const paiseOf = (rows, key) => rows.reduce((sum, row) => sum + Math.round((row[key] ?? 0) * 100), 0);

async function tradeAtRandom({ shops, clock, sync, products, buyers, takeBack }, random) {
  const returnable = [];
  async function sell(shop) {
    const items = Array.from({ length: 1 + random.below(3) }, () => {
      const product = random.pick(products);
      return {
        product,
        qtyMilli: product.unit === 'pcs' ? 1000 * (1 + random.below(3)) : 1000 + random.below(2000),
      };
    });
    const customerId = random.pick([null, null, ...Object.values(buyers)]);
    return shop.sell(items, { customerId, discountBp: random.pick([null, 333, 1000]) });
  }
  const actions = {
    sell: async (shop) => returnable.push([await sell(shop), shop]),
    cancel: async (shop) => shop.use(createBillCorrections).cancel((await sell(shop)).id),
    async takeBack() {
      const [[bill, shop] = []] = returnable.splice(random.below(returnable.length), 1);
      if (bill) await takeBack(bill, random.below(bill.lines.length), 1000, shop);
    },
    takeBackWithNoBill: (shop) =>
      shop.use(createReturns).save({ items: [cartLine('line', { product: products[1] })] }),
  };
  // Too old to take tax back.
  clock.set('2026-02-01');
  for (const shop of shops) await actions.sell(shop);
  clock.set('2026-12-28');
  for (let step = 0; step < 76; step++) {
    if ([20, 24].includes(step)) await shops[0].use(createShopProfile).save({ composition: step === 20 });
    await actions[random.weighted({ sell: 10, cancel: 1, takeBack: 6, takeBackWithNoBill: 1 })](
      random.pick(shops),
    );
    clock.advance(12 * 3_600_000);
  }
  await sync();
}

test('over random months, the sections and what stays out of them add up to the report, to the paisa', async () => {
  const seen = new Set();
  for (let seed = 0; seed < 6; seed++) {
    const trade = await open();
    await tradeAtRandom(trade, createRandom(seed, 'accountant'));
    const { sales, gst } = await trade.shop.use(createReports).report(JANUARY);
    const { json, sheet, register } = await trade.exported();
    const { b2b = [], b2cl = [], b2cs = [], cdnr = [], cdnur = [], nil = { inv: [] } } = json;
    const ratesOf = (documents) => documents.flatMap(({ itms }) => itms.map((item) => item.itm_det));
    const sold = [...ratesOf([...b2b, ...b2cl].flatMap(({ inv }) => inv)), ...b2cs];
    const returned = ratesOf([...cdnr.flatMap(({ nt }) => nt), ...cdnur]);
    const keys = ['txval', 'camt', 'samt', 'iamt'];
    const [taxedPaise, ...taxes] = keys.map((key) => paiseOf(sold, key) - paiseOf(returned, key));
    const valuePaise = taxedPaise + paiseOf(nil.inv, 'expt_amt');
    const summary = register('Summary');
    assert.match(summary.pop().Name, /Rule 31D/);
    const beside = summary.filter(({ Name }) => /outside|Round-off/.test(Name));

    assert.deepEqual(taxes, [gst.cgstPaise, gst.sgstPaise, gst.igstPaise]);
    assert.equal(valuePaise + gst.taxPaise + paiseOf(beside, 'Total'), sales.netPaise);
    assert.deepEqual(
      keys.map((key) => paiseOf(Object.values(json.hsn).flat(), key)),
      [valuePaise, ...taxes],
    );
    const inExcel = (...names) => paiseOf(names.flatMap(sheet), 'Taxable Value');
    assert.equal(inExcel('b2b,sez,de', 'b2cl', 'b2cs') - inExcel('cdnr', 'cdnur'), taxedPaise);
    for (const rows of [summary.slice(0, -1), summary.slice(-1), register('Sales register')]) {
      assert.equal(paiseOf(rows, 'Total'), sales.netPaise);
    }
    assert.doesNotMatch(JSON.stringify(json), /\.\d{3}|null/);
    const { missing, taxPaise } = await trade.accountant.review(JANUARY);
    assert.deepEqual([missing, taxPaise], [[], gst.taxPaise]);
    const issued = await trade.shop.store.all(
      `SELECT min(billNo) AS first, max(billNo) AS last, count(*) AS count FROM bills
       WHERE day LIKE '2027-01%' AND taxMode <> 'none' GROUP BY deviceId`,
    );
    const { docs } = json.doc_issue.doc_det.find((kind) => kind.doc_num === 1);
    assert.deepEqual(docs.map((run) => [run.from, run.to, run.totnum]).sort(), issued.map(Object.values));
    for (const { Name, Total } of summary) if (Total !== 0) seen.add(Name);
  }
  assert.equal(seen.size, 10, 'some row of the summary was never tried');
});
