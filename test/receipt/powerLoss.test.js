import assert from 'node:assert/strict';
import { test } from 'node:test';
import { encodeSlip, paperDotsFor } from '../../src/core/receipt/escpos/encodeSlip.js';
import { slip, text } from '../../src/core/receipt/slip.js';
import { createPrinterPort } from '../../src/services/printing/printerPort.js';
import { LINKS } from '../fakes/printer/everyLink.js';
import { createThermalPrinter, printOnPaper } from '../fakes/printer/thermalPrinter.js';
import { readTypeface } from '../support/receiptFont.js';

// Each byte costs two prints, so these are the fewest dots that use every command.
const ROWS = slip(text('र'), text('5', { style: 'strong' }));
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

for (const [name, linkTo] of Object.entries(LINKS)) {
  test(`${name}: power lost at any byte is reported, and the next print is whole, with each width and setting`, async (t) => {
    t.mock.timers.enable({ apis: ['setTimeout', 'Date'] });
    for (const options of [58, 80].flatMap((paperWidth) =>
      SETTINGS.map((each) => ({ ...each, paperWidth })),
    )) {
      const head = { widthDots: paperDotsFor(options) };
      const { bytes } = encodeSlip(ROWS, { ...options, typeface: readTypeface() });
      const whole = printOnPaper(bytes, head).looks();
      const printer = createThermalPrinter(head);
      const { links, id } = await linkTo(printer);
      const sleep = (ms) => new Promise(setImmediate).then(() => t.mock.timers.tick(ms));
      const port = createPrinterPort({ links: { ...links, sleep } });
      const print = async (onBegin) => (await port.printBytes(id, bytes, { ...options, onBegin })).printed;

      for (let at = 0; at <= bytes.length; at++) {
        const where = `byte ${at} with ${JSON.stringify(options)}`;
        await assert.rejects(
          print(() => (printer.powerLeftBytes = at)),
          { reason: 'linkLost' },
          where,
        );
        printer.switchOn();
        const from = printer.paper.marks.length;
        await print();
        assert.deepEqual(printer.paper.looks(from), whole, where);
      }
      assert.deepEqual([printer.droppedBytes, printer.paper.faults], [0, []]);
      await port.close();
    }
  });
}
