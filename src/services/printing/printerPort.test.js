import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createThermalPrinter, printOnPaper } from '../../../test/fakes/printer/thermalPrinter.js';
import { createFakePrinterLinks } from '../../../test/fakes/printerLinks.js';
import { fastForwarder } from '../../../test/support/fastForward.js';
import { readTypeface } from '../../../test/support/receiptFont.js';
import {
  ENGLISH_NAMES,
  GST_SHOP,
  HINDI_NAMES,
  billFrom,
  linesNamed,
  slipFor,
} from '../../../test/support/receipts.js';
import { encodeSlip } from '../../core/receipt/escpos/encodeSlip.js';
import { heading, pair, slip, text } from '../../core/receipt/slip.js';
import { createPrinterPort } from './printerPort.js';

const ID = 'ble:printer';
const MTU_23 = { maxWriteBytes: 20, bufferBytes: 4096 };

const encode = (rows, options) =>
  encodeSlip(rows, { typeface: readTypeface(), paperWidth: 58, ...options }).bytes;
const billBytes = (names, count, options) =>
  encode(slipFor(billFrom({ shop: GST_SHOP, lines: linesNamed(names, count) }), options), options);
const SHORT = encode(slip(heading('Next'), pair('कुल', '₹48')));
const LONG = billBytes(HINDI_NAMES, 12, { language: 'hi' });

function setUp(t, printerOptions) {
  const printer = createThermalPrinter(printerOptions);
  const links = createFakePrinterLinks([{ id: ID, printer }]);
  const port = createPrinterPort({ links });
  const run = fastForwarder(t);
  return {
    printer,
    links,
    run,
    port,
    print: (bytes, options) => run(port.printBytes(ID, bytes, options).then(({ printed }) => printed)),
  };
}

function assertEndsWith({ paper }, bytes, options) {
  const expected = printOnPaper(bytes, options).looks();
  assert.deepEqual(paper.looks(paper.marks.length - expected.length), expected);
}

for (const [what, names, options] of [
  ['Hindi', HINDI_NAMES, { language: 'hi' }],
  ['English', ENGLISH_NAMES, {}],
  ['80 mm, older-image', HINDI_NAMES, { language: 'hi', paperWidth: 80, olderImages: true, cut: true }],
]) {
  test(`a 100-line ${what} bill arrives whole at an MTU of 23 with a 4 KB buffer`, async (t) => {
    const { printer, print } = setUp(t, { ...MTU_23, ...options });
    const bytes = billBytes(names, 100, options);
    await print(bytes);
    assert.deepEqual([printer.droppedBytes, printer.paper.faults], [0, []]);
    assert.deepEqual(printer.paper.looks(), printOnPaper(bytes, options).looks());
  });
}

test('a printer too slow for the usual pace loses bytes, and keeps up with the slow setting', async (t) => {
  const { printer, print } = setUp(t, { dotsPerSecond: 210, answersStatus: false });
  const bytes = billBytes(ENGLISH_NAMES, 200);
  await print(bytes, { slow: true });
  assert.equal(printer.droppedBytes, 0);
  await print(bytes);
  assert.ok(printer.droppedBytes > 0);
});

for (const options of [{}, { olderImages: true }]) {
  test(`after a job broken at any byte, the next prints clean, with ${JSON.stringify(options)}`, async (t) => {
    t.mock.timers.enable({ apis: ['setTimeout', 'Date'] });
    const job = encode(slip(heading('Hi'), text('घी', { style: 'strong' }), pair('घी', '5')), {
      ...options,
      cut: true,
      openDrawer: true,
    });
    for (let at = 0; at < job.length; at++) {
      const printer = createThermalPrinter();
      printer.receive(job.subarray(0, at));
      let done = false;
      const port = createPrinterPort({ links: createFakePrinterLinks([{ id: ID, printer }]) });
      const printing = port.printBytes(ID, SHORT).finally(() => (done = true));
      while (!done) {
        await new Promise(setImmediate);
        t.mock.timers.tick(50);
      }
      await printing;
      assertEndsWith(printer, SHORT);
    }
  });
}

test('a link lost at the start of the largest image is reported, never resent, and recovered from', async (t) => {
  const { printer, print } = setUp(t);
  await print(SHORT);
  const job = encode(slip(text('Before'), heading('र्कीं ट्टू हूँ '.repeat(6))));
  printer.breakLinkAfterBytes = job.indexOf(0x1d) + 12;
  await assert.rejects(print(job), { reason: 'linkLost' });
  assert.ok(printer.unreadBytes() > 0);
  await print(SHORT);
  assertEndsWith(printer, SHORT);
  assert.equal(printer.paper.textLines().filter((line) => line === 'Before').length, 1);
});

test('the link is kept between bills, remade when it has gone, and given up when idle', async (t) => {
  const { printer, print, run } = setUp(t);
  await print(SHORT);
  await print(SHORT);
  assert.equal(printer.connections, 1);
  printer.dropLink();
  await print(SHORT);
  assert.equal(printer.connections, 2);
  assert.equal(printer.paper.textLines().filter((line) => line.includes('Next')).length, 3);
  t.mock.timers.tick(60_000);
  await run(Promise.resolve());
  assert.equal(printer.isConnected(), false);
});

test('each failure before the first byte has its own reason, and prints nothing', async (t) => {
  const { printer, links, print } = setUp(t);
  for (const [reason, thing, fault] of [
    ['bluetoothOff', links.radio, { on: false }],
    ['permissionDenied', links.radio, { permitted: false }],
    ['unreachable', printer, { inRange: false }],
    ['unreachable', links, { connect: () => new Promise(() => {}) }],
    ['paperOut', printer, { paperLeftDots: 0 }],
  ]) {
    const [name] = Object.keys(fault);
    const before = thing[name];
    Object.assign(thing, fault);
    await assert.rejects(print(SHORT), { reason });
    thing[name] = before;
  }
  await print(SHORT);
  assert.deepEqual(printer.paper.looks(), printOnPaper(SHORT).looks());
});

test('paper that ends in mid-bill is reported, and a new roll prints clean', async (t) => {
  const { printer, print } = setUp(t);
  printer.paperLeftDots = 200;
  await assert.rejects(print(billBytes(HINDI_NAMES, 20)), { reason: 'paperRanOut' });
  printer.loadPaper();
  await print(LONG);
  assertEndsWith(printer, LONG);
});

test('a printer that never tells its status still prints', async (t) => {
  const { printer, print } = setUp(t, { answersStatus: false });
  await print(SHORT);
  assertEndsWith(printer, SHORT);
});

test('a printer that never answers and runs out of paper in mid-image prints the next bill whole', async (t) => {
  const { printer, print } = setUp(t, { answersStatus: false });
  await print(SHORT);
  for (const paperLeftDots of [10, 150, 400]) {
    printer.paperLeftDots = paperLeftDots;
    await print(LONG);
    printer.loadPaper();
    assert.ok(printer.unreadBytes() > 0);
    t.mock.timers.tick(5000);
    await print(SHORT);
    assertEndsWith(printer, SHORT);
  }
});

test('printing again at once after a dropped link waits for what the printer still holds', async (t) => {
  const { printer, print } = setUp(t);
  const bytes = billBytes(ENGLISH_NAMES, 100);
  await print(SHORT);
  printer.breakLinkAfterBytes = 6000;
  await assert.rejects(print(bytes), { reason: 'linkLost' });
  await print(bytes);
  assert.equal(printer.droppedBytes, 0);
  assertEndsWith(printer, bytes);
});

test('bills sent back to back to a printer that never answers lose nothing', async (t) => {
  const { printer, print } = setUp(t, { answersStatus: false });
  for (let count = 0; count < 4; count++) await print(billBytes(ENGLISH_NAMES, 20));
  assert.deepEqual([printer.droppedBytes, printer.paper.faults], [0, []]);
});

for (const [fault, reason] of [
  [{ powerLeftBytes: 0 }, 'linkLost'],
  [{ paperLeftDots: 0 }, 'paperRanOut'],
]) {
  test(`${reason} is reported after the last byte too, while the paper is still moving`, async (t) => {
    const { printer, port, run } = setUp(t);
    const { printed } = await run(port.printBytes(ID, billBytes(ENGLISH_NAMES, 5)));
    Object.assign(printer, fault);
    await assert.rejects(run(printed), { reason });
  });
}

test('a printer that never answers, and takes its link with it after the last byte, is reported', async (t) => {
  const { printer, port, run } = setUp(t, { answersStatus: false });
  const { printed } = await run(port.printBytes(ID, billBytes(ENGLISH_NAMES, 5)));
  printer.dropLink();
  await assert.rejects(run(printed), { reason: 'linkLost' });
});

test('a printer that never answers prints in the place of one that did', async (t) => {
  const { printer, links, print } = setUp(t);
  await print(SHORT);
  printer.dropLink();
  const other = createThermalPrinter({ answersStatus: false });
  links.connect = createFakePrinterLinks([{ id: ID, printer: other }]).connect;
  await print(SHORT);
  assertEndsWith(other, SHORT);
});

test('only the slip after a broken one starts with room to tear', async (t) => {
  const { printer, print } = setUp(t);
  const job = encode(slip(text('One'), text('Two')));
  const onBegin = () => (printer.breakLinkAfterBytes = job.indexOf(0x0a) + 2);
  await assert.rejects(print(job, { onBegin }), { reason: 'linkLost' });
  await print(job);
  await print(job);
  assert.deepEqual(
    printer.paper.marks.map((mark) => `${mark.text} ${mark.y}`),
    ['One 0', 'One 126', 'Two 156', 'One 298', 'Two 328'],
  );
});
