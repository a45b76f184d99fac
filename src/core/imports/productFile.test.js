import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { utils, write } from 'xlsx';

import { assignColumn } from './headings.js';
import { readProductFile, readProductRows } from './productFile.js';

const readCsv = (...lines) => readProductFile(Buffer.from(lines.join('\r\n')), 'items.csv');
const pick = ({ rows }, ...fields) => rows.map((row) => fields.map((field) => row[field]));
const causes = ({ errors }) => errors.map(({ row, key }) => `${row} ${key.split('.').pop()}`);
const notices = (reading) => reading.notices.map(({ key }) => key.split('.').pop());

function workbook(rows, bookType = 'xlsx') {
  const book = utils.book_new(utils.aoa_to_sheet(rows), 'Items');
  return write(book, { type: 'buffer', bookType, compression: true });
}

test('each bad row is one error, under its number in the file', async () => {
  const reading = await readCsv(
    'Name,Barcode,Price',
    'Sugar,012345678905,48',
    '',
    ',2,10',
    '"Tea\nleaf",3,12abc',
    'Salt,0012345678905,20',
    'Oil,8.90123E+12,150',
    'Ghee,8901230000000,600',
    'Rice,,1,250',
    '???? ???,,30',
    'Dal,,',
    'Jam,,-5',
    'Soap,,1.255',
  );
  assert.deepEqual(pick(reading, 'name', 'barcode', 'salePricePaise'), [['Sugar', '012345678905', 4800]]);
  assert.deepEqual(causes(reading), [
    '4 missingName',
    '5 badAmount',
    '6 repeatedBarcode',
    '7 shortenedCode',
    '8 shortenedCode',
    '9 overflows',
    '10 lostLetters',
    '11 missingPrice',
    '12 negative',
    '13 tooManyDecimals',
  ]);
  assert.equal(reading.errors[1].value, '12abc');
});

for (const delimiter of [',', ';', '\t']) {
  test(`titles, gaps, totals and rupee marks, separated by ${JSON.stringify(delimiter)}`, async () => {
    const lines = [
      ['\ufeffGanesh Kirana, Pune'],
      [],
      ['सामान का नाम', '" SALE\nPRICE (₹) *"', 'स्टॉक', 'GST %'],
      ['चीनी', 'Rs. 48/-', '२.५', '5%'],
      ['', '', '', ''],
      ['Fridge', '"₹1,05,450.50"', 'nil', '0.18'],
      ['Grand Total', '"1,05,498.50"', '2.5', ''],
      ['Printed on Monday'],
    ];
    const reading = await readCsv(...lines.map((cells) => cells.join(delimiter)));
    assert.deepEqual(pick(reading, 'row', 'name', 'salePricePaise', 'stockMilli', 'gstRateBp'), [
      [4, 'चीनी', 4800, 2500, 500],
      [6, 'Fridge', 10545050, 0, 1800],
    ]);
    assert.deepEqual(reading.errors, []);
    assert.deepEqual(reading.notices[0].values, { rows: '7, 8' });
  });
}

test('no other price becomes the sale price', async () => {
  for (const heading of [
    'Purchase price',
    'Price (purchase)',
    'Wholesale price',
    'Rate (%)',
    'Price (paise)',
    'Rate (Pur.)',
    'मूल्य (क्रय)',
    'कीमत (लागत)',
    'कीमत (\u0959रीद)',
  ]) {
    const reading = await readCsv(`Name,${heading}`, 'Sugar,40');
    assert.deepEqual(pick(reading, 'salePricePaise'), [[null]], heading);
    assert.deepEqual(notices(reading), ['noPriceColumn']);
  }
});

test('the headings of Vyapar, myBillBook and Loyverse', async () => {
  const files = [
    [
      'Item name*,Item code,Default Mrp,Purchase price,Sale price,Current stock quantity,Tax Rate',
      'Sugar,77,0,41.333,48,-3,GST@18%',
    ],
    [
      'Item Name*,Item Code,Purchase Price,Sales Price,Current stock,GST Tax Rate(%)',
      'Sugar,77,41.33,48,-3,18',
    ],
    ['SKU,Name,Cost,Barcode,Price [Main],In stock [Main],Tax', '10001,Sugar,41.33,77,48.00,-3.000,18'],
  ];
  for (const lines of files) {
    const fields = ['name', 'barcode', 'mrpPaise', 'costPaise', 'salePricePaise', 'stockMilli', 'gstRateBp'];
    assert.deepEqual(pick(await readCsv(...lines), ...fields), [
      ['Sugar', '77', null, 4133, 4800, -3000, 1800],
    ]);
  }
});

test("Loyverse's variants take their item's name and category, and nothing else", async () => {
  const reading = await readCsv(
    'Handle,Name,Category,Option 1 value,Price [Main],In stock [Main]',
    'tea,Tea,Drinks,250 g,120,3',
    'tea,,,1 kg,450,',
    'salt,,,1 kg,20,1',
  );
  assert.deepEqual(pick(reading, 'name', 'category', 'salePricePaise', 'stockMilli'), [
    ['Tea 250 g', 'Drinks', 12000, 3000],
    ['Tea 1 kg', 'Drinks', 45000, null],
  ]);
  assert.deepEqual(causes(reading), ['4 missingName']);
});

test("Tally's headings span rows, and its rate is flagged", async () => {
  const reading = await readCsv(
    'Particulars,Ganesh Kirana',
    ',Closing Balance',
    ',Quantity,Rate',
    'Sugar,50 Kgs,40',
  );
  assert.deepEqual(pick(reading, 'name', 'stockMilli', 'unit'), [['Sugar', 50000, 'kg']]);
  assert.deepEqual(notices(reading), ['tallyRate']);
});

test('a heading that recurs is told apart by its brackets, or by the group above it', async () => {
  for (const lines of [
    ['नाम,मूल्य (क्रय),मूल्य (विक्रय)', 'Sugar,40,48'],
    ['Item,Purchase,Selling', 'Name,Price,Price', 'Sugar,40,48'],
    ['Item,Purchase,,Sale,', ',Qty,Rate,Qty,Rate', 'Sugar,10,40,3,48'],
  ]) {
    assert.deepEqual(pick(await readCsv(...lines), 'costPaise', 'salePricePaise'), [[4000, 4800]], lines[0]);
  }
});

test("Tally's closing stock is read, in the unit that its format shows", async () => {
  const kg = (v) => ({ t: 'n', v, z: '""0.000" Kgs"' });
  const bytes = workbook([
    ['Particulars', 'Opening Balance', '', 'Closing Balance'],
    ['', 'Quantity', 'Rate', 'Quantity', 'Rate'],
    ['Sugar', kg(5), 40, kg(7.5), 41],
  ]);
  const reading = await readProductFile(bytes, 'stock.xlsx');
  assert.deepEqual(pick(reading, 'stockMilli', 'unit', 'salePricePaise'), [[7500, 'kg', 4100]]);
  assert.ok(notices(reading).includes('tallyRate'));
});

test('a quantity that may be the pack size is pointed out', async () => {
  assert.deepEqual(notices(await readCsv('Name,Price,Qty', 'Rice,300,5 kg')), ['quantityIsStock']);
});

test('Hindi that went through a Windows code page is refused with that cause', async () => {
  const garbled = Buffer.from('चीनी').toString('latin1');
  assert.deepEqual(causes(await readCsv('Name,Price', `${garbled},48`)), ['2 lostLetters']);
  await assert.rejects(readCsv('???,????', '????,48'), { key: 'imports.row.lostLetters' });
});

test('a workbook that understates its unpacked size is refused all the same', async () => {
  const bytes = workbook(Array(1100).fill(['a'.repeat(30000)]));
  for (const [mark, sizeAt] of [
    ['PK\x01\x02', 24],
    ['PK\x03\x04', 22],
  ]) {
    for (let at = bytes.indexOf(mark); at >= 0; at = bytes.indexOf(mark, at + 1))
      bytes.writeUInt32LE(0, at + sizeAt);
  }
  await assert.rejects(readProductFile(bytes, 'items.xlsx'), { key: 'imports.file.unpacksTooLarge' });
});

test('a price that excludes GST says so in its heading or a column', async () => {
  for (const lines of [
    ['Name,Price (excl. GST)', 'Pen,10'],
    ['Name,Price,Inclusive Of Tax', 'Pen,10,N'],
  ]) {
    assert.deepEqual(pick(await readCsv(...lines), 'salePricePaise', 'priceIncludesGst'), [[1000, false]]);
  }
});

test('pack sizes join the name, and the owner can read the columns another way', async () => {
  const reading = await readCsv(
    'Name,Price,DiscountedPrice,Quantity',
    'Badam,451,329,500 gm',
    'Badam,109,85,100 gm',
  );
  assert.deepEqual(pick(reading, 'name', 'mrpPaise', 'salePricePaise', 'stockMilli'), [
    ['Badam 500 gm', 45100, 32900, null],
    ['Badam 100 gm', 10900, 8500, null],
  ]);
  assert.deepEqual(notices(reading), ['priceIsMrp', 'packSize']);

  const again = readProductRows(
    reading.table,
    assignColumn(assignColumn(reading.columns, 3, null), 1, 'price'),
  );
  assert.deepEqual(pick(again, 'name', 'mrpPaise', 'salePricePaise'), [['Badam', null, 45100]]);
  assert.deepEqual(causes(again), ['3 repeatedProduct']);
});

test('stock in another unit, and numbers beside a decimal comma, are not guessed', async () => {
  assert.deepEqual(causes(await readCsv('Name,Price,Stock,Unit', 'Jeera,400,500 g,kg', 'Elaichi,90,50 g,')), [
    '2 otherUnit',
    '3 otherUnit',
  ]);
  assert.deepEqual(
    causes(await readCsv('Name;Price;Stock', 'Sugar;48,50;1', 'Rice;60;1,250', 'Tea;9;1.250')),
    ['2 decimalComma', '3 decimalComma', '4 decimalComma'],
  );
});

test('a list with no headings waits for the owner to name its columns', async () => {
  const reading = await readCsv('Sugar,48', 'Salt,20');
  assert.deepEqual(causes(reading), ['1 noNameColumn']);
  assert.deepEqual(pick(readProductRows(reading.table, { name: 0, price: 1 }), 'name', 'salePricePaise'), [
    ['Sugar', 4800],
    ['Salt', 2000],
  ]);
});

for (const bookType of ['xlsx', 'biff8']) {
  test(`${bookType} cells are read by value, with the formats that change their meaning`, async () => {
    const cell = (v, z) => ({ t: 'n', v, z });
    const bytes = workbook(
      [
        ['Name', 'Barcode', 'Price', 'GST'],
        ['चीनी', 8901234567890, cell(48.5, '0'), cell(0.05, '0%')],
        ['Salt', cell(12345678905, '0000000000000'), 0.1 + 0.2, cell(0.28, '0.00%')],
        ['Oil', null, 40.01 * 1.18, 18],
        ['Tea', null, cell(45323, 'd-mmm'), 5],
        ['Jam', 12345678901234560, 5, 5],
      ],
      bookType,
    );
    const reading = await readProductFile(bytes, 'items');
    assert.deepEqual(pick(reading, 'name', 'barcode', 'salePricePaise', 'gstRateBp'), [
      ['चीनी', '8901234567890', 4850, 500],
      ['Salt', '0012345678905', 30, 2800],
      ['Oil', null, 4721, 1800],
    ]);
    assert.deepEqual(causes(reading), ['5 badAmount', '6 shortenedCode']);
  });
}

test('a web page saved as .xls keeps its leading zeros', async () => {
  const page =
    '<table><tr><td>Name</td><td>Barcode</td><td>Price</td></tr><tr><td>चीनी</td><td>007</td><td>48</td></tr></table>';
  const reading = await readProductFile(Buffer.from(page), 'items.xls');
  assert.deepEqual(pick(reading, 'name', 'barcode', 'salePricePaise'), [['चीनी', '007', 4800]]);
});

test('a row far below the others is still read', async () => {
  const rows = Object.assign([['Name', 'Price']], { 1: ['Sugar', 48], 20000: ['Salt', 20] });
  assert.deepEqual(pick(await readProductFile(workbook(rows), 'items.xlsx'), 'row'), [[2], [20001]]);
});

test('a file that cannot be read is refused with its cause', async () => {
  const list = (count) => [['Name', 'Price'], ...Array.from({ length: count }, (_, at) => [`Item ${at}`, 1])];
  const refusals = [
    ['tooManyRows', Buffer.from(list(5001).join('\n'))],
    ['tooManyRows', workbook(list(12000))],
    ['tooLarge', Buffer.alloc(11 * 1024 * 1024, 'a')],
    ['unpacksTooLarge', workbook(Array(1100).fill(['a'.repeat(30000)]))],
    ['notUtf8', Buffer.from('\ufeffName,Price\nSugar,48', 'utf16le')],
    ['notUtf8', Buffer.from('Name,Price\nCafé,48', 'latin1')],
    ['strayQuote', Buffer.from('Name,Price\n"Sugar,48\nSalt,20')],
    ['damaged', workbook(list(5)).subarray(0, 900)],
    ['empty', Buffer.from('Name,Price\n')],
  ];
  for (const [cause, bytes] of refusals) {
    await assert.rejects(readProductFile(bytes, 'items.csv'), { key: `imports.file.${cause}` });
  }
  assert.equal((await readCsv('Title', ...list(5000), 'Total,5000')).rows.length, 5000);
});

test("a Loyverse store's name has no bearing on its price and stock, and options join the name", async () => {
  const reading = await readCsv(
    'Handle,Name,Option 1 value,Option 2 value,Default price,Price [Old Sales Mart],In stock [Old Sales Mart]',
    'shirt,Shirt,S,Red,190,200,1',
    'shirt,,S,Blue,190,220,2',
  );
  assert.deepEqual(pick(reading, 'name', 'salePricePaise', 'stockMilli'), [
    ['Shirt S Red', 20000, 1000],
    ['Shirt S Blue', 22000, 2000],
  ]);
});

test('beside a bare Price or an opening stock, amounts that are left out are named', async () => {
  const rivals = async (...lines) =>
    (await readCsv(...lines)).notices.map(({ field, values }) => `${field} ${values.rivals}`);
  assert.deepEqual(await rivals('Sr,Item,Price,Shelf,Final', '1,Sugar,50,A,48'), ['price “Final”']);
  assert.deepEqual(await rivals('Item,Sale price,Opening stock,Left', 'Sugar,48,10,5'), ['stock “Left”']);
  assert.deepEqual(await rivals('Item,Sale price,Stock,Value', 'Sugar,48,10,480'), []);
});

test('a second list in the sheet is refused, while repeated headings are skipped', async () => {
  const secondList = { key: 'imports.file.secondList', values: { row: 3 } };
  await assert.rejects(readCsv('Item,Price,Stock', 'Toor,120,5', 'Item,Stock,Price', 'Oil,3,18'), secondList);
  await assert.rejects(readCsv('Item,Price', 'Toor,120', 'Item,Cost,Price', 'Oil,15,18'), secondList);
  await assert.rejects(readCsv('Item,Price,,Item,Price', 'Toor,120,,Oil,18'), {
    key: 'imports.file.sideBySide',
  });
  const repeated = await readCsv('Item,Price', 'Toor,120', 'ITEM,RATE', 'Oil,18');
  assert.deepEqual([pick(repeated, 'name'), repeated.errors], [[['Toor'], ['Oil']], []]);
});

test('neither a title nor a product passes for the headings', async () => {
  assert.deepEqual(pick(await readCsv('Name,Ganesh,GST,27AA', 'Item,Price', 'Tea,9'), 'name'), [['Tea']]);
  assert.equal((await readCsv('Sugar,48,kg', 'Tea,10,unit', 'Salt,20,kg')).table.lines.length, 3);
});

test('a measure in a heading counts', async () => {
  for (const headings of ['Item,Rate (per kg),Stock', 'Item,Rate (Rs/Kg),Stock', 'Item,Rate,Stock (in kg)']) {
    assert.deepEqual(pick(await readCsv(headings, 'Sugar,48,2.5'), 'unit', 'stockMilli'), [['kg', 2500]]);
  }
  assert.deepEqual(causes(await readCsv('Item,Rate,Unit,Stock (gm)', 'Jeera,400,kg,500')), ['2 otherUnit']);
  assert.deepEqual(causes(await readCsv('Item,Rate (per kg),Unit', 'Jeera,400,gm')), ['2 otherUnit']);
  assert.deepEqual(notices(await readCsv('Item,Rate (per 100g)', 'Jeera,48')), ['noPriceColumn']);
});

test('a pack size in two columns does not make its price one per gram', async () => {
  assert.deepEqual(pick(await readCsv('Item,Weight,Unit,Price', 'Tea,250,gm,95'), 'name', 'unit'), [
    ['Tea 250 gm', null],
  ]);
  assert.deepEqual(notices(await readCsv('Item,Qty,Unit,Price', 'Tea,250,gm,95')), ['quantityIsStock']);
});

test("Tally's quantities are stock, in any trade unit and below zero", async () => {
  const reading = await readCsv('Particulars,Quantity,Rate', 'Oil,(-)2 BTL,90', 'Kesar,10 gm,300');
  assert.deepEqual(pick(reading, 'name', 'stockMilli', 'unit'), [['Oil', -2000, 'btl']]);
  assert.deepEqual(causes(reading), ['3 otherUnit']);
});

test('a heading can say that the price includes GST', async () => {
  assert.deepEqual(pick(await readCsv('Name,Price (incl. GST)', 'Pen,10'), 'priceIncludesGst'), [[true]]);
});

test("a workbook's hidden sheet is passed over, a formula is rounded, and an HSN gets its zero back", async () => {
  const book = utils.book_new(
    utils.aoa_to_sheet([
      ['Name', 'Price'],
      ['Milk', 40],
    ]),
    'Old',
  );
  const formula = { t: 'n', v: 47.775, f: '45.5*1.05' };
  utils.book_append_sheet(
    book,
    utils.aoa_to_sheet([
      ['Name', 'Price', 'HSN'],
      ['Milk', formula, 401],
    ]),
    'New',
  );
  book.Workbook = { Sheets: [{ Hidden: 1 }, { Hidden: 0 }] };
  const reading = await readProductFile(write(book, { type: 'buffer' }), 'items.xlsx');
  assert.deepEqual(pick(reading, 'salePricePaise', 'hsn'), [[4778, '0401']]);
});

test('words for nothing are blanks, and an HSN that is none is left out', async () => {
  const reading = await readCsv(
    'Item,Barcode,HSN,Brand,Price',
    'Wick,N.A.,Nil,NA,2',
    'Wax,N.A.,n/a,None,3',
    'Dhoop,Nil,misc,-,4',
  );
  assert.deepEqual(pick(reading, 'barcode', 'hsn', 'brand').flat(), Array(9).fill(null));
  assert.deepEqual(reading.notices, [{ key: 'imports.notice.badHsn', values: { rows: '4' } }]);
});

test('a cell may hold several barcodes, or one with marks in it', async () => {
  const barcodesIn = async (cell) =>
    (await readCsv('Item,Price,Barcode', `Tea,9,"${cell}"`)).rows[0].barcodes;
  for (const mark of [', ', ',', ';', ' / ', '|', ' ', '\n']) {
    assert.deepEqual(await barcodesIn(`8901000000019${mark}8901000000033`), [
      '8901000000019',
      '8901000000033',
    ]);
  }
  for (const cell of ['8,901,000,000,019', '8 901000 000019'])
    assert.deepEqual(await barcodesIn(cell), ['8901000000019']);
  assert.deepEqual(await barcodesIn('A/12'), ['A/12']);
  assert.deepEqual(await barcodesIn('T01,8901000000019'), ['T01', '8901000000019']);
});

test("Zoho's stock on hand beats its opening stock, and its empty EAN doesn't hide the SKU", async () => {
  const reading = await readCsv(
    'Item Name,SKU,EAN,Selling Price,Intra State Tax Rate,Opening Stock,Stock On Hand',
    'Tea,T1,,INR 120.00,5,100,37',
  );
  assert.deepEqual(pick(reading, 'barcode', 'salePricePaise', 'gstRateBp', 'stockMilli'), [
    ['T1', 12000, 500, 37000],
  ]);
});

test('a weight in a heading makes a product of each size', async () => {
  const reading = await readCsv(
    'name,mrp,availableQuantity,discountedSellingPrice,weightInGms,quantity',
    'Onion,25,3,21,1000,1',
    'Onion,75,2,57,3000,3',
    'Curd 400g,35,1,33,400,400',
    'Broom,99,1,90,0,1',
  );
  assert.deepEqual(pick(reading, 'name', 'salePricePaise', 'stockMilli'), [
    ['Onion 1000 g', 2100, 3000],
    ['Onion 3000 g', 5700, 2000],
    ['Curd 400g', 3300, 1000],
    ['Broom', 9000, 1000],
  ]);
});

test('a price may name its unit', async () => {
  const reading = await readCsv(
    'Item,Price',
    'Sugar,48/kg',
    'Oil,Rs. 150/- per ltr',
    'Egg,7 / pc',
    'Tea,9/xyz',
  );
  assert.deepEqual(pick(reading, 'salePricePaise', 'unit'), [
    [4800, 'kg'],
    [15000, 'l'],
    [700, 'pcs'],
  ]);
  assert.deepEqual(causes(reading), ['5 badAmount']);
});

const TALLY_TOP = ['Ganesh Kirana', 'Stock Summary', 'Particulars,1-Apr-26 to 6-Jan-27', ',Closing Balance'];

test("Tally's group subtotals are categories, not items, unless the owner says so", async () => {
  const reading = await readCsv(
    ...TALLY_TOP,
    ',Quantity',
    ...['Staples,60 kg', 'Rice,30 kg', 'Salt,10 kg', 'Sugar,20 kg', 'Soaps,4 Nos', 'Lux,4 Nos'],
    ...['Others,', 'Oil,2 ltr', 'Pen,2 Nos', 'Grand Total,'],
  );
  assert.deepEqual(pick(reading, 'name', 'stockMilli', 'category').map(String), [
    'Rice,30000,Staples',
    'Salt,10000,Staples',
    'Sugar,20000,Staples',
    'Lux,4000,Soaps',
    'Oil,2000,Others',
    'Pen,2000,Others',
  ]);
  assert.equal(readProductRows(reading.table, reading.columns, { keepsGroups: true }).rows.length, 9);
});

test("Tally's groups may hold groups, and items that add up by chance stay", async () => {
  const nested = [
    'Food,,,1000',
    'Dals,8 kg,,700',
    'Moong,3 kg,100,300',
    'Toor,5 kg,80,400',
    'Tea,2 Nos,150,300',
    'Pen,5 Nos,10,50',
  ];
  assert.deepEqual(
    (await readCsv(...TALLY_TOP, ',Quantity,Rate,Value', ...nested, 'Grand Total,,,1050')).groups,
    ['Food', 'Dals'],
  );
  const flat = ['Jam,30 Nos', 'Pen,10 Nos', 'Tea,20 Nos', 'Grand Total,60 Nos'];
  assert.deepEqual((await readCsv(...TALLY_TOP, ',Quantity', ...flat)).groups, []);
});

test('any sheet can be chosen, and the first that holds a list is the usual one', async () => {
  const book = utils.book_new(utils.aoa_to_sheet([['Price lists, January']]), 'Cover');
  for (const name of ['Oils', 'दालें & rice']) {
    utils.book_append_sheet(
      book,
      utils.aoa_to_sheet([
        ['Name', 'Price'],
        [name, 40],
      ]),
      name,
    );
  }
  for (const bookType of ['xlsx', 'biff8']) {
    const bytes = write(book, { type: 'buffer', bookType });
    const usual = await readProductFile(bytes, 'lists');
    assert.deepEqual(
      [usual.table.sheets, pick(usual, 'name')],
      [['Cover', 'Oils', 'दालें & rice'], [['Oils']]],
    );
    assert.deepEqual(pick(await readProductFile(bytes, 'lists', { sheet: 'दालें & rice' }), 'name'), [
      ['दालें & rice'],
    ]);
    await assert.rejects(readProductFile(bytes, 'lists', { sheet: 'Cover' }), {
      key: 'imports.file.empty',
      sheets: usual.table.sheets,
    });
  }
});

test('links, merges and empty cells by the million are passed over or refused', async () => {
  function withSheet(change) {
    const parts = unzipSync(
      workbook([
        ['Name', 'Price'],
        ['Tea', 9],
      ]),
    );
    const path = 'xl/worksheets/sheet1.xml';
    return zipSync(
      { ...parts, [path]: strToU8(strFromU8(parts[path]).replace('</sheetData>', change)) },
      { level: 1 },
    );
  }
  const everywhere = 'ref="A1:XFD1048576"';
  for (const bytes of [
    withSheet(
      `</sheetData><mergeCells><mergeCell ${everywhere}/></mergeCells><hyperlinks><hyperlink ${everywhere} location="A1"/></hyperlinks>`,
    ),
    withSheet(`<row r="3">${'<c r="C3" s="0"/>'.repeat(400_000)}</row></sheetData>`),
    Buffer.from(`Name,Price\nTea,9\n${',,,,,,,,\n'.repeat(1_000_000)}`),
  ]) {
    assert.deepEqual(pick(await readProductFile(bytes, 'items'), 'name', 'salePricePaise'), [['Tea', 900]]);
  }
  for (const bytes of [
    withSheet(`<row r="3">${'<c/>'.repeat(400_000)}</row></sheetData>`),
    Buffer.from(`Name,Price\nTea,9${','.repeat(9_000_000)}x`),
  ]) {
    await assert.rejects(readProductFile(bytes, 'items'), { key: 'imports.file.tooManyCells' });
  }
});

test('titles between the rows become categories, but a lone name is a product with no price', async () => {
  const grouped = [
    ['Sugar', 'Grocery'],
    ['Pen', 'Stationery'],
  ];
  const numbered = await readCsv(
    'S.No,Item,Rate',
    'Grocery,,',
    '1,Sugar,48',
    '2,Salt,',
    ',Stationery:,',
    '3,Pen,10',
  );
  assert.deepEqual([pick(numbered, 'name', 'category'), causes(numbered)], [grouped, ['4 missingPrice']]);
  const plain = await readCsv('Item,Rate', 'GROCERY,', 'Salt,', 'Sugar,48');
  assert.deepEqual([plain.groups, causes(plain)], [['GROCERY'], ['3 missingPrice']]);
  assert.deepEqual(causes(await readCsv('Item,Rate', 'SALT,', 'SUGAR,48')), ['2 missingPrice']);
});

test('the sheet with prices is found behind one of customers', async () => {
  const book = utils.book_new(
    utils.aoa_to_sheet([
      ['Name', 'Balance'],
      ['Imran', 300],
    ]),
    'Sheet1',
  );
  utils.book_append_sheet(
    book,
    utils.aoa_to_sheet([
      ['Name', 'Rate'],
      ['Sugar', 48],
    ]),
    'Sheet2',
  );
  assert.deepEqual(pick(await readProductFile(write(book, { type: 'buffer' }), 'shop.xlsx'), 'name'), [
    ['Sugar'],
  ]);
});
