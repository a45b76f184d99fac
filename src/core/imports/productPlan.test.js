import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';

import { readProductFile } from './productFile.js';
import { planProductImport } from './productPlan.js';

const held = (name, fields) => ({
  id: name,
  name,
  unit: 'pcs',
  salePricePaise: 1000,
  priceIncludesGst: true,
  tracked: true,
  stockMilli: 5000,
  ...fields,
});

async function plan(products, lines, { gstCharged = false, ...choices } = {}) {
  const reading = await readProductFile(Buffer.from(lines.join('\n')), 'items.csv');
  return planProductImport(reading, { products, gstCharged }, choices);
}

const outline = ({ items }) =>
  items.map(({ status, held, patch }) => (held && patch ? [held.id, patch] : status));
const answering = ({ questions }, ...given) => ({
  answers: Object.fromEntries(questions.map(({ id }, at) => [id, given[at]])),
});

test('an item code becomes a second code of the product with that name', async () => {
  const done = await plan(
    [held('Tata Namak 1kg', { barcode: '8904043901015' })],
    ['Item Code,Item Name,Sale Price,Stock', 'T01,Tata Namak 1kg,10,10'],
  );
  assert.deepEqual(outline(done), [['Tata Namak 1kg', { barcodes: ['8904043901015', 'T01'] }]]);
});

test('spaces and marks in a name do not matter, but its numbers do', async () => {
  const products = ['Atta 5kg', 'Parle-G 100g', "Lay's", 'Oil 1.5l', 'Cell A+'].map((name) => held(name));
  const names = ['Atta 5 KG', 'Parle G (100 gm)', 'Lays', 'Oil 15l', 'Cell A'];
  const { items } = await plan(products, ['Item,Price', ...names.map((name) => `${name},10`)]);
  assert.deepEqual(
    items.map(({ status }) => status),
    ['unchanged', 'unchanged', 'unchanged', 'added', 'added'],
  );
});

test('serial codes that have shifted rename nothing', async () => {
  const products = ['Besan', 'Maida', 'Suji'].map((name, at) => held(name, { barcode: String(at + 1) }));
  const done = await plan(products, [
    'Code,Item,Price',
    '1,Besan,10',
    '2,Dalia,60',
    '3,Maida,48',
    '4,Suji,52',
  ]);
  assert.deepEqual(outline(done), [
    ['Besan', {}],
    'added',
    ['Maida', { salePricePaise: 4800 }],
    ['Suji', { salePricePaise: 5200 }],
  ]);
  assert.deepEqual([done.items[1].result.barcodes, done.codesLeftOut], [[], [3, 4, 5]]);
});

test('whatever the order and numbering of a list, a row only ever changes its own product', async () => {
  const names = ['Besan', 'Dalia', 'Maida', 'Maida Fine', 'Poha', 'Suji', 'Tea 100g', 'Tea 250g'];
  const list = fc.shuffledSubarray(names, { minLength: 1 });
  const staysItsOwn = fc.asyncProperty(list, list, async (first, second) => {
    const products = first.map((name, at) => held(name, { barcode: String(at + 1) }));
    const { items } = await plan(products, [
      'Code,Item,Price',
      ...second.map((name, at) => `${at + 1},${name},12`),
    ]);
    const after = new Map(products.map(({ id, barcode }) => [id, [barcode]]));
    items.forEach(({ id, status, result }, at) => {
      if (first.includes(second[at]))
        assert.deepEqual([id, status, result.name], [second[at], 'changed', second[at]]);
      else assert.match(status, /added|unsure/);
      if (status !== 'unsure') after.set(id, result.barcodes);
    });
    const codes = [...after.values()].flat();
    assert.equal(new Set(codes).size, codes.length);
  });
  await fc.assert(staysItsOwn, { seed: 22, numRuns: 300 });
});

test('what only may be the same product is asked, and the answer is followed', async () => {
  const salt = held('Tata Salt', { barcode: '8904043901015', brand: 'Tata' });
  const cases = [
    [held('Maida', { barcode: '2' }), 'Dalia,2,'],
    [salt, 'Tata Salt,8901000000019,'],
    [salt, 'Tata Salt,,Catch'],
    [salt, 'Salt Tata,,'],
  ];
  for (const [product, cells] of cases) {
    const lines = ['Item,Code,Brand,Price', `${cells},60`];
    const asked = await plan([product], lines);
    const statusAfter = async (answer) =>
      (await plan([product], lines, answering(asked, answer))).items[0].status;
    const statuses = await Promise.all([undefined, product.id, 'new', 'skip'].map(statusAfter));
    assert.deepEqual(statuses, ['unsure', 'changed', 'added', 'skipped'], cells);
  }
});

test('barcodes that were sorted apart from their names swap nothing', async () => {
  const products = [held('Jam', { barcode: '8901000000019' }), held('Tea', { barcode: '8901000000033' })];
  const done = await plan(products, ['Item,Barcode,Price', 'Jam,8901000000033,10', 'Tea,8901000000019,10']);
  assert.deepEqual(outline(done), ['unsure', 'unsure']);
});

test('a product that was merged away is not made again', async () => {
  const products = [held('Sugar'), held('Cheeni', { keptId: 'Sugar' })];
  assert.deepEqual(outline(await plan(products, ['Item,Price', 'Cheeni,12'])), [
    ['Sugar', { salePricePaise: 1200 }],
  ]);
  assert.deepEqual((await plan(products, ['Item,Price', 'Cheeni,12', 'Sugar,10'])).counts, {
    added: 0,
    changed: 0,
    unchanged: 2,
  });
});

test("a pack's barcode never gives the piece its price", async () => {
  const packs = [{ name: 'Box', factorMilli: 12_000, barcodes: ['18901000000016'] }];
  const { errors } = await plan(
    [held('Tea', { barcodes: [], packs })],
    ['Item,Barcode,Price', 'Tea,18901000000016,120'],
  );
  assert.equal(errors[0].key, 'imports.row.packBarcode');
});

test('a figure by the dozen is converted, and by the box too once its size is known', async () => {
  const figures = ({ items: [{ status, result }] }) => [status, result.costPaise, result.stockMilli];
  for (const headings of [
    'Purchase Price (per dozen),Stock (boxes)',
    'Cost per dozen,Stock in boxes',
    'Cost (per 12 pcs),Qty (Box)',
  ]) {
    const lines = [`Item,Sale Price,${headings}`, 'Match box,2,18,5'];
    const asked = await plan([], lines);
    assert.deepEqual(figures(asked), ['unsure', 150, undefined], headings);
    assert.deepEqual(figures(await plan([], lines, answering(asked, 10_000))), ['added', 150, 50_000]);
    assert.deepEqual(figures(await plan([], lines, answering(asked, 'skip'))), ['added', 150, undefined]);
    const boxed = held('Match box', {
      barcodes: [],
      packs: [{ name: 'डिब्बा', factorMilli: 24_000, barcodes: [] }],
    });
    assert.deepEqual(figures(await plan([boxed], lines, { recount: true })), ['changed', 150, 120_000]);
  }
});

test('a cost is kept without GST only where the shop gets it back', async () => {
  const costUnder = async (heading, cost, choices) =>
    (await plan([], [`Item,Sale Price,${heading},GST`, `Surf,150,${cost},18`], choices)).items[0].result
      .costPaise;
  assert.equal(await costUnder('Purchase Price (incl. GST)', 118, { gstCharged: true }), 10000);
  assert.equal(await costUnder('Cost with tax', 118, { gstCharged: true }), 10000);
  assert.equal(await costUnder('Cost (excl. GST)', 100, { gstCharged: true, costIncludesGst: true }), 10000);
  assert.equal(await costUnder('Cost (incl. GST)', 118), 11800);
  assert.equal(await costUnder('Cost (excl. GST)', 100), 11800);
});

test('costs that were taken with GST before are taken so again, even with nothing remembered', async () => {
  const products = [held('Surf', { costPaise: 10000, gstRateBp: 1800 })];
  const done = await plan(products, ['Item,Price,Cost', 'Surf,160,118'], { gstCharged: true });
  assert.deepEqual([done.costIncludesGst, outline(done)], [true, [['Surf', { salePricePaise: 16000 }]]]);
});

test('what sold at its MRP follows it, and nothing stays above it', async () => {
  const products = [
    held('Up', { salePricePaise: 4000, mrpPaise: 4000 }),
    held('Down', { salePricePaise: 3000, mrpPaise: 3000 }),
    held('Cheaper', { salePricePaise: 3800, mrpPaise: 4000 }),
    held('Capped', { salePricePaise: 2900, mrpPaise: 3000 }),
    held('Taxed', { salePricePaise: 10000, mrpPaise: 11800, priceIncludesGst: false }),
  ];
  const lines = ['Item,MRP,GST', 'Up,45,5', 'Down,28,5', 'Cheaper,45,5', 'Capped,28,5', 'Taxed,125,18'];
  const { items } = await plan(products, lines, { gstCharged: true, keepsOldPrices: true });
  assert.deepEqual(
    items.map(({ result }) => result.salePricePaise),
    [4500, 2800, 3800, 2800, 10593],
  );
  assert.deepEqual(items[2].patch.oldPrice, { mrpPaise: 4000, salePricePaise: 3800, leftMilli: 5000 });
});

test('another unit is a question, and kg never becomes g', async () => {
  const products = [held('Toor Dal', { unit: 'kg', stockMilli: 25_500 })];
  const inUnit = (unit) => ['Item Name,Unit,Sale Price', `Toor Dal,${unit},85`];
  const asked = await plan(products, inUnit('Pkt'));
  assert.deepEqual([asked.items[0].status, asked.items[0].result.unit], ['unsure', 'kg']);
  assert.deepEqual(outline(await plan(products, inUnit('Pkt'), answering(asked, 'new'))), ['added']);
  assert.equal((await plan(products, inUnit('Pkt'), answering(asked, 'rename'))).items[0].patch.unit, 'pack');
  assert.deepEqual(outline(await plan(products, inUnit('gm'), answering(asked, 'rename'))), ['unsure']);
});

test('a blank or zero price keeps the price that the shop has', async () => {
  const lines = ['Item,Sale Price,Purchase Price', 'Toor Dal,,150', 'Maggi,0,12', 'Jam,,5'];
  const done = await plan([held('Toor Dal'), held('Maggi')], lines);
  assert.deepEqual(outline(done), [
    ['Toor Dal', { costPaise: 15000 }],
    ['Maggi', { costPaise: 1200 }],
  ]);
  assert.deepEqual(
    done.errors.map(({ row, key }) => [row, key]),
    [[4, 'imports.row.missingPrice']],
  );
  assert.equal((await plan([], lines, { addsUnpriced: true })).free, 3);
});

test('a long serial number or a label of the shop is no reason to rename', async () => {
  for (const barcode of ['10000007', '1234565', '100000000014', '2000000000022', '5012345678901']) {
    const done = await plan([held('Dal', { barcode })], ['Code,Item,Price', `${barcode},Besan,90`]);
    assert.deepEqual(outline(done), ['unsure'], barcode);
  }
  const shifted = await plan(
    [held('Dal', { barcode: '8901000000019' })],
    ['Code,Item,Price', '8901000000019,Besan,90', '8901000000026,Dal,10'],
  );
  assert.deepEqual(outline(shifted), ['unsure', 'unsure']);
});

test('a size or a sign written another way is the same name, and another size is not', async () => {
  for (const [own, written, status = 'unchanged'] of [
    ['Head & Shoulders', 'Head and Shoulders'],
    ['Milk 0.5L', 'Milk 500 ml'],
    ['Milk .5L', 'Milk 500 ml'],
    ['Rice 1kg', 'Rice 1.0 Kgs'],
    ['ज़ीरा 100 ग्राम', 'जीरा 100g'],
    ['Parle-G Rs.5', 'Parle G ₹5'],
    ['Soap 100gx4', 'Soap 100 gm * 4'],
    ['Dal 1/2 kg', 'Dal 1/2 g', 'added'],
    ['Ghee 1 kg', 'Ghee 1 ltr', 'added'],
    ['Atta 1.5kg', 'Atta 15kg', 'added'],
  ]) {
    assert.equal((await plan([held(own)], ['Item,Price', `${written},10`])).items[0].status, status, written);
  }
});

test('a unit spelt another way is no question, and a figure by the piece for weighed goods is one', async () => {
  const products = [
    held('Coke', { unit: 'bottle' }),
    held('Pen', { unit: 'Box (10)' }),
    held('Dal', { unit: 'kg' }),
  ];
  const spelt = await plan(products, ['Item,Unit,Price', 'Coke,BOTTLES (Btl),10', 'Pen,Box (20),10']);
  assert.deepEqual(outline(spelt), [['Coke', {}], 'unsure']);
  const pieces = await plan(products, ['Item,Price (per piece)', 'Coke,10', 'Dal,3']);
  assert.deepEqual(outline(pieces), [['Coke', {}], 'unsure']);
});

test('a row with no price does not add GST to the price that is kept', async () => {
  const lines = ['Item,Sale price,Inclusive of tax', 'Pen,0,N'];
  assert.deepEqual(outline(await plan([held('Pen', { gstRateBp: 1800 })], lines, { gstCharged: true })), [
    ['Pen', {}],
  ]);
});

test('a cost is converted however its heading words the measure or the tax', async () => {
  for (const [heading, cells] of [
    ['Cost (10 pcs)', '1000'],
    ['Purchase Price [per dozen]', '1200'],
    ['Purchase Price (after tax)', '118'],
    ['Cost incl. 18% GST', '118'],
    ['Cost Inclusive of GST', '118'],
    ['Cost (GST के साथ)', '118'],
    ['Cost (GST शामिल नहीं)', '100'],
    ['Purchase Price;Purchase Tax inclusive', '118;Inclusive'],
  ]) {
    const { items } = await plan([], [`Item;Price;GST;${heading}`, `Pen;200;18;${cells}`], {
      gstCharged: true,
    });
    assert.equal(items[0].result.costPaise, 10000, heading);
  }
  for (const heading of ['Stock [boxes]', 'Stock (no. of boxes)', 'Stock (ctns)', 'Purchase Rate / Ctn']) {
    assert.deepEqual(outline(await plan([], [`Item,Price,${heading}`, 'Pen,12,5'])), ['unsure'], heading);
  }
});

test('words that stand for no barcode are blanks, and any mark may part two barcodes', async () => {
  const cells = {
    TBD: [],
    'Own make': [],
    'own make': [],
    SUGAR: ['SUGAR'],
    '8901000000057, N.A.': ['8901000000057'],
    '8901000000019 & 8901000000026': ['8901000000019', '8901000000026'],
    '8901000000033 / S9': ['8901000000033', 'S9'],
  };
  const lines = Object.keys(cells).map((cell, at) => `Item ${at},10,"${cell}"`);
  const { items } = await plan([], ['Item,Price,Barcode', ...lines]);
  assert.deepEqual(
    items.map(({ result }) => result.barcodes),
    Object.values(cells),
  );
});

test('the rate at which Tally values stock never replaces a sale price, but a rate list does', async () => {
  const summary = ['Particulars,Quantity,Rate,Value', 'Marie,20 nos,7,140', 'Tea,1 nos,90,90'];
  assert.deepEqual(outline(await plan([held('Marie')], summary)), [['Marie', {}], 'added']);
  const list = await plan([held('Marie')], ['Particulars,Rate', 'Marie,12']);
  assert.deepEqual(outline(list), [['Marie', { salePricePaise: 1200 }]]);
});

test('a price by the kg is read however it is written', async () => {
  for (const price of ['48/- kg', '48 Rs/kg', '48/1kg', '48 रु/किलो']) {
    const [{ result }] = (await plan([], ['Item,Price', `Sugar,${price}`])).items;
    assert.deepEqual([result.salePricePaise, result.unit], [4800, 'kg'], price);
  }
});

test('a name that is only spelt another way, or says what its brand is known for, is asked about', async () => {
  const products = ['Toor Dal', 'Maggi 70g', 'Aashirvaad Atta 5kg', 'Amul Butter'].map((name) => held(name));
  const names = ['Tur Dal', 'Maggi Noodles 70 gm', 'Ashirvad Atta 10kg', 'Amul Garlic Butter'];
  const done = await plan(products, ['Item,Old Rate,New Rate', ...names.map((name) => `${name},10,12`)]);
  assert.deepEqual(outline(done), ['unsure', 'unsure', 'added', 'added']);
  assert.equal(done.items[2].result.salePricePaise, 1200);
});

test('the GST in a tobacco cost is worked out from the MRP', async () => {
  const lines = ['Item,MRP,Cost (incl. GST),GST,HSN', 'Gold Flake,100,90,40,2402'];
  assert.equal((await plan([], lines, { gstCharged: true })).items[0].result.costPaise, 6143);
});
