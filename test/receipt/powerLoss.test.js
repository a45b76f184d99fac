import assert from 'node:assert/strict';
import { test } from 'node:test';
import { encodeSlip, paperDotsFor } from '../../src/core/receipt/escpos/encodeSlip.js';
import { rule, slip, text } from '../../src/core/receipt/slip.js';
import { createPrinterPort } from '../../src/services/printing/printerPort.js';
import { LINKS } from '../fakes/printer/everyLink.js';
import { createThermalPrinter, printOnPaper } from '../fakes/printer/thermalPrinter.js';
import { readTypeface } from '../support/receiptFont.js';

// Each byte costs two prints, so these are the fewest dots that use every command and the paper's whole width.
const ROWS = slip(text('र'), text('5', { style: 'strong' }), rule());
// Oversleeping saves turns while a dead printer is listened to. The pace has tests of its own.
const LEAST_SLEEP_MS = 250;
const SETTINGS = [
  {},
  { slow: true },
  { asImage: true },
  { insetWords: true },
  { olderImages: true },
  { narrowHead: true },
  { cut: true, copies: 2 },
  { openDrawer: true },
];
const CHOICES = [58, 80].flatMap((paperWidth) => SETTINGS.map((each) => ({ ...each, paperWidth })));

// A dead printer's link takes writes for a while. If the printer never answers, only the link's end can tell.
const DEATHS = {
  'that answers': { answersStatus: true, faultAt: (at) => ({ powerLeftBytes: at }) },
  'that never answers': {
    answersStatus: false,
    faultAt: (at) => ({ powerLeftBytes: at, breakLinkAfterBytes: at }),
  },
};

async function setUp(t, linkTo, options) {
  const head = { widthDots: paperDotsFor(options) };
  const { bytes } = encodeSlip(ROWS, { ...options, typeface: readTypeface() });
  const whole = printOnPaper(bytes, head).looks();
  const printer = createThermalPrinter({ ...head, answersStatus: options.answersStatus });
  const { links, id } = await linkTo(printer);
  const sleep = (ms) =>
    new Promise(setImmediate).then(() => t.mock.timers.tick(Math.max(ms, LEAST_SLEEP_MS)));
  const port = createPrinterPort({ links: { ...links, sleep } });
  const print = async (onBegin) => (await port.printBytes(id, bytes, { ...options, onBegin })).printed;

  async function assertPrintsWhole(where) {
    const from = printer.paper.marks.length;
    await print();
    assert.deepEqual(
      [printer.paper.looks(from), printer.droppedBytes, printer.paper.faults],
      [whole, 0, []],
      where,
    );
  }
  return { bytes, printer, print, assertPrintsWhole, close: port.close };
}

for (const [name, linkTo] of Object.entries(LINKS)) {
  for (const [kind, { answersStatus, faultAt }] of Object.entries(DEATHS)) {
    test(`${name}: a printer ${kind} loses power at any byte, with each width and setting`, async (t) => {
      t.mock.timers.enable({ apis: ['setTimeout', 'Date'] });
      for (const options of CHOICES) {
        const { bytes, printer, print, assertPrintsWhole, close } = await setUp(t, linkTo, {
          ...options,
          answersStatus,
        });
        for (let at = 0; at <= bytes.length; at++) {
          const where = `byte ${at} with ${JSON.stringify(options)}`;
          await assert.rejects(
            print(() => Object.assign(printer, faultAt(at))),
            { reason: 'linkLost' },
            where,
          );
          printer.switchOn();
          await assertPrintsWhole(where);
        }
        await close();
      }
    });
  }

  test(`${name}: power lost at any byte between connecting and the job leaves it unprinted`, async (t) => {
    t.mock.timers.enable({ apis: ['setTimeout', 'Date'] });
    const { printer, print, assertPrintsWhole, close } = await setUp(t, linkTo, CHOICES[0]);
    let leadBytes;
    await print(() => (leadBytes = printer.receivedBytes));
    await close();
    for (let at = 0; at < leadBytes; at++) {
      printer.powerLeftBytes = at;
      await assert.rejects(print(), { reason: 'unreachable' }, `byte ${at}`);
      printer.switchOn();
    }
    await assertPrintsWhole();
    await close();
  });
}
