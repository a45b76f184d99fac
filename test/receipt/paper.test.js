import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { encodeSlip } from '../../src/core/receipt/escpos/encodeSlip.js';
import { rasterParts } from '../../src/core/receipt/escpos/encodeImage.js';
import { makeLogo } from '../../src/core/receipt/logo.js';
import { imagePen, insetFor } from '../../src/core/receipt/paper/pens.js';
import { wrap } from '../../src/core/receipt/paper/wrap.js';
import { heading, pair, picture, slip, table, text } from '../../src/core/receipt/slip.js';
import { testSlip } from '../../src/core/receipt/testSlip.js';
import { printOnPaper } from '../fakes/printer/thermalPrinter.js';
import { pngOf } from '../support/pngOf.js';
import { readQrCodes } from '../support/readQr.js';
import { readTypeface } from '../support/receiptFont.js';
import { GST_SHOP, HINDI_NAMES, billFrom, linesNamed, slipFor, wordsIn } from '../support/receipts.js';
import { INDIAN_WORDS } from './indianWords.js';

const typeface = readTypeface();
const encode = (rows, options) => encodeSlip(rows, { typeface, paperWidth: 58, ...options });
const print = (rows, options) => printOnPaper(encode(rows, options).bytes, options);
const billOf = (lines, more) => billFrom({ shop: GST_SHOP, lines, ...more });

function inkOf(paper) {
  const dots = [];
  for (const { width, height, isInked, left = 0, y: top } of paper.marks) {
    for (let y = 0; y < height; y++)
      for (let x = 0; x < width; x++) if (isInked(x, y)) dots.push(`${left + x},${top + y}`);
  }
  return dots;
}

for (const paperWidth of [58, 80]) {
  for (const mode of [{}, { asImage: true }, { olderImages: true }]) {
    test(`the QR on ${paperWidth} mm paper asks for the credit, with ${JSON.stringify(mode)}`, async () => {
      const shop = { ...GST_SHOP, name: 'श्री सिद्धिविनायक '.repeat(5) };
      const bill = billOf([{ name: 'घी', unitPricePaise: 10545000 }], {
        shop,
        paidBy: 'credit',
        customerName: 'Sunita',
      });
      const paper = print(slipFor(bill, { language: 'hi' }), { paperWidth, ...mode });
      const [link] = await readQrCodes(paper.toPng(typeface));
      assert.match(link, /^upi:\/\/pay\?pa=ambe@example&pn=[^&]+&am=105450\.00&cu=INR&tn=A1-000123$/);
    });
  }
}

test('an English bill needs no font, and spells the rupee as Rs.', () => {
  const bill = billOf([{ name: 'Sugar 1kg', unitPricePaise: 4800 }], {
    shop: { name: 'Lala', stateCode: '27' },
  });
  const paper = print(slipFor(bill), { typeface: null });
  assert.ok(paper.marks.every((mark) => 'text' in mark));
  assert.ok(paper.textLines().includes('  1 pcs x 48.00            48.00'));
  assert.ok(paper.textLines().includes('TOTAL   Rs.48.00'));
});

test('curly quotes, dashes and other signs print as their plain twins, with no font', () => {
  const paper = print(slip(pair('Lala’s “Mix” – 2×50g · UPI', '₹5')), { typeface: null });
  assert.deepEqual(paper.textLines(), [`Lala's "Mix" - 2x50g - UPI  Rs.5`]);
});

test('long names wrap at words, and amounts in crores stay whole', () => {
  const name = 'Front Load Detergent Powder with Fabric Conditioner 2 kg';
  const lines = [
    { name, unitPricePaise: 999999900, qtyMilli: 99000, gstRateBp: 1800 },
    { name: 'Salt', unitPricePaise: 100, gstRateBp: 500 },
  ];
  const printed = print(slipFor(billOf(lines))).textLines();
  assert.ok(printed.includes('Front Load Detergent Powder with'));
  assert.ok(printed.includes('Fabric Conditioner 2 kg'));
  assert.ok(printed.includes('98,99,99,901.00'.padStart(32)));
  assert.ok(printed.includes('TOTAL         Rs.98,99,99,902.00'));
  assert.equal(printed[printed.indexOf('GST 18%') + 1], '  Taxable        83,89,82,966.95');
});

test('a word wider than the paper breaks between syllables', () => {
  assert.deepEqual(
    wrap('राष्ट्रीयकृत', (line) => line.length <= 6),
    ['रा', 'ष्ट्री', 'यकृत'],
  );
});

test('a name that holds printer commands prints as text', () => {
  const name = 'Tea\x1bp\x00\x19\x1dV\x01\x10\x14\nBag\x1b@';
  const paper = print(slipFor(billOf([{ name, unitPricePaise: 100 }])));
  assert.ok(paper.textLines().includes('Tea p V Bag @'));
  assert.deepEqual([paper.cuts, paper.drawerPulses], [0, 0]);
});

test('dots that spell a real-time command are changed', () => {
  const [, dots] = rasterParts({
    rowBytes: 3,
    height: 2,
    bits: Uint8Array.of(0x10, 0x14, 0x10, 0x04, 0x10, 0xff),
  });
  assert.deepEqual([...dots], [0x18, 0x14, 0x18, 0x04, 0x10, 0xff]);
});

test('any text at all makes paper that a strict printer accepts', () => {
  const letters = fc.constantFrom(...'कखगरषटड़ािीुूेैोंँ् \u200d₹Wm1.কর্ৌરિ્கொ்క్రైയ്രോ');
  const words = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 60 }),
    fc.string({ unit: letters, size: 'max', maxLength: 80 }),
  );
  const options = fc.record({
    paperWidth: fc.constantFrom(58, 80),
    asImage: fc.boolean(),
    olderImages: fc.boolean(),
    insetWords: fc.boolean(),
  });
  fc.assert(
    fc.property(words, words, options, (a, b, chosen) => {
      const paper = print(slip(heading(a), text(b), pair(a, b), table([a, b], [[b, a]])), chosen);
      assert.deepEqual([paper.cuts, paper.drawerPulses], [0, 0]);
    }),
    { seed: 5, numRuns: 100 },
  );
});

test('letters that the font lacks are reported, and print as an ellipsis', () => {
  assert.deepEqual(encode(slip(text('Tea 茶 ચા'))).missing, ['茶']);
  assert.deepEqual(inkOf(print(slip(text('Tea 茶')))), inkOf(print(slip(text('Tea …')))));
  assert.deepEqual(encode(slip(text('Café ‘चाय’ – ₹5 × 2'))).missing, []);
});

test('both encodings of a dotted letter print alike', () => {
  assert.deepEqual(encode(slip(text('क\u095dी'))).bytes, encode(slip(text('क\u0922\u093cी'))).bytes);
});

test('marks above and below a line are never clipped', () => {
  const words = 'र्कीं ट्टू द्धृ हूँ ड्ड्रू';
  const { bitmap } = imagePen({ style: 'plain', typeface, paperDots: 384 }).write([{ text: words, x: 10 }]);
  const rows = typeface.draw(words, 25).flatMap(({ runs, y }) => runs.map((run) => y + run.y));
  assert.equal(bitmap.height, Math.max(...rows) - Math.min(...rows) + 1);
});

test('the older image command draws the same dots', () => {
  const rows = slip(HINDI_NAMES.map((name) => text(name, { style: 'strong' })));
  assert.deepEqual(inkOf(print(rows, { olderImages: true })), inkOf(print(rows)));
});

test('each copy is cut, and the drawer opens once', () => {
  const paper = print(slipFor(billOf(linesNamed(['Tea']))), { copies: 2, cut: true, openDrawer: true });
  assert.equal(paper.textLines().filter((line) => line === 'Tea').length, 2);
  assert.deepEqual([paper.cuts, paper.drawerPulses], [2, 1]);
});

for (const [columns, options] of [
  [32, { paperWidth: 58 }],
  [48, { paperWidth: 80 }],
  [42, { paperWidth: 80, narrowHead: true, widthDots: 512 }],
]) {
  test(`the test page's ruler has ${columns} columns, and its QR scans`, async () => {
    const paper = print(testSlip({ t: wordsIn('en'), ...options }), options);
    assert.equal(paper.textLines().find((line) => line.startsWith('|')).length, columns);
    assert.deepEqual(await readQrCodes(paper.toPng(typeface)), ['Printer test OK']);
  });
}

test('by default no image needs ESC *, which some common printers garble', () => {
  const bill = billOf(linesNamed(HINDI_NAMES), { paidBy: 'credit', customerName: 'सुनीता' });
  const rows = slipFor(bill, { language: 'hi' });
  assert.deepEqual(print(rows, { knowsStripes: false }).looks(), print(rows).looks());
  assert.throws(() => print(rows, { knowsStripes: false, insetWords: true }), /no ESC \*/);
});

test('inset Hindi labels stand in the line of their amounts, which keep their column', () => {
  const paper = print(slip(pair('टैक्स योग्य रकम', '45.71'), pair('CGST', '1.14')), { insetWords: true });
  assert.deepEqual(paper.textLines(), ['45.71'.padStart(32), `CGST${'1.14'.padStart(28)}`]);
  const [label, amount] = paper.marks;
  assert.deepEqual([label.left, label.height, label.y], [0, 24, amount.y]);
});

test('words of every script print with nothing missing, and with no dot cut off inside a line of text', () => {
  for (const word of [...Object.values(INDIAN_WORDS), ...HINDI_NAMES].join(' ').match(/[^ -~]+/g)) {
    assert.deepEqual(encode(slip(text(word))).missing, [], word);
    const inkedRows = (options) =>
      new Set(inkOf(print(slip(text(word)), options)).map((dot) => dot.split(',')[1])).size;
    const rowsAt = (size) =>
      new Set(typeface.draw(word, size).flatMap(({ runs, y }) => runs.map((run) => y + run.y))).size;
    assert.equal(inkedRows(), rowsAt(25), word);
    assert.equal(
      inkedRows({ insetWords: true }),
      rowsAt(insetFor([word], { style: 'plain', typeface })?.size ?? 25),
      word,
    );
  }
});

test('a logo loses its see-through margin, is centred, and shows grey as a share of dots', () => {
  const png = pngOf(400, 400, (x, y) =>
    y < 150 || y >= 250 ? [0, 0, 0, 0] : x < 200 ? [0, 0, 0, 255] : [152, 152, 152, 255],
  );
  const logo = makeLogo(png.toString('base64'));
  const columns = inkOf(print(slip(picture(logo)))).map((dot) => parseInt(dot));
  const [black, grey] = [columns.filter((x) => x < 192), columns.filter((x) => x >= 192)];
  assert.deepEqual([Math.min(...columns), Math.max(...columns), black.length], [64, 319, 128 * 64]);
  assert.equal(Math.round((10 * grey.length) / black.length), 5);
  const blank = pngOf(8, 8, () => [255, 255, 255, 255]).toString('base64');
  assert.throws(() => makeLogo(blank), { key: 'printing.logo.blank' });
});
