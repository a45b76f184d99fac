import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createThermalPrinter } from '../../../test/fakes/printer/thermalPrinter.js';
import { paperPicture } from '../../../test/fakes/printer/paperPicture.js';
import { createFakePrinterLinks } from '../../../test/fakes/printerLinks.js';
import { NODE_FONTS, openPrintingShop } from '../../../test/support/printingShop.js';
import { readQrCodes } from '../../../test/support/readQr.js';
import { readTypeface } from '../../../test/support/receiptFont.js';
import { SYSTEM_PRINTER } from '../../core/receipt/printers.js';
import { createBillCorrections } from '../bills/billCorrections.js';
import { createReturns } from '../returns/returns.js';
import { createUnprinted, readPrintState } from './printStates.js';

const ID = 'classic:00:11';

async function setUp(t, options) {
  t.mock.timers.enable({ apis: ['Date'] });
  const printer = createThermalPrinter();
  const links = {
    ...createFakePrinterLinks([{ id: ID, printer }]),
    sleep: async (ms) => t.mock.timers.tick(ms),
  };
  const shop = await openPrintingShop({ links, id: ID, ...options });
  t.after(() => shop.close());
  const product = await shop.addProduct({ name: 'Sugar 1kg', salePricePaise: 4800, gstRateBp: 500 });
  const unprinted = () => shop.use(createUnprinted).get();
  return {
    shop,
    printer,
    links,
    unprinted,
    sell: (more) => shop.sell([{ product }], more).finally(() => shop.queue.idle()),
    waiting: () =>
      unprinted()
        .list.map(({ number }) => number.at(-1))
        .join(),
    stateOf: (bill) => readPrintState(shop.store, bill),
    // Each bill on the paper by its last digit, after a D if it is marked.
    printed: () =>
      [
        ...printer.paper
          .textLines()
          .join('\n')
          .matchAll(/(DUPLICATE\n)?Bill no\. .*(\d)/g),
      ]
        .map(([, mark, digit]) => (mark ? 'D' : '') + digit)
        .join(),
  };
}

test('a double tap prints once, and a later one a duplicate, even after a restart', async (t) => {
  const { shop, sell, printed, stateOf } = await setUp(t);
  const bill = await sell();
  assert.deepEqual([printed(), await stateOf(bill)], ['', 'never']);
  await Promise.all([shop.print(bill), shop.print(bill)]);
  await shop.startQueue();
  await shop.print(bill);
  assert.deepEqual([printed(), await stateOf(bill)], ['1,D1', 'sent']);
});

test('a credit bill first printed days later is the original, with its QR', async (t) => {
  const { shop, printer, sell, printed } = await setUp(t);
  const customer = await shop.addCustomer({ name: 'Sunita' });
  const bill = await sell({ customerId: customer.id, payment: { mode: 'credit' } });
  shop.clock.advance(3 * 86_400_000);
  await shop.startQueue();
  await shop.print(bill);
  assert.equal(printed(), '1');
  assert.match((await readQrCodes(paperPicture(printer.paper, readTypeface())))[0], /&am=48\.00&/);
});

test('a roll that ends near the foot leaves the bill begun and waiting, and it prints again marked', async (t) => {
  const { shop, printer, sell, printed, stateOf, unprinted } = await setUp(t, {
    chosen: { cashDrawer: true },
  });
  const bill = await sell();
  printer.paperLeftDots = 560;
  await shop.print(bill);
  assert.deepEqual([await stateOf(bill), unprinted().reason], ['begun', 'paperRanOut']);
  printer.loadPaper();
  await shop.print(bill);
  assert.deepEqual([printed(), printer.paper.drawerPulses, unprinted().list], ['1,D1', 1, []]);
});

test('a printer that dies after the last byte takes back "sent"', async (t) => {
  const { shop, printer, sell, waiting, stateOf } = await setUp(t);
  const bill = await sell();
  shop.queue.jobs.subscribe(([job]) => job.state === 'sent' && (printer.powerLeftBytes = 0));
  shop.links.sleep = (ms) =>
    new Promise((resolve) => setTimeout(resolve, ms > 1000 ? 50 : 0)).then(() => t.mock.timers.tick(ms));
  await shop.print(bill);
  assert.deepEqual(
    [await stateOf(bill), waiting(), shop.queue.jobs.get()[0].reason],
    ['begun', '1', 'linkLost'],
  );
});

test('three sales with the printer off wait through a restart and a closed picker, and print with one call', async (t) => {
  const { shop, printer, sell, printed, waiting, unprinted } = await setUp(t, {
    chosen: { autoPrint: true },
  });
  printer.inRange = false;
  for (let count = 0; count < 3; count++) await sell();
  assert.deepEqual([waiting(), unprinted().reason], ['1,2,3', 'unreachable']);
  shop.queue.pickForUnprinted();
  shop.queue.closeDialog();
  printer.inRange = true;
  await shop.startQueue();
  await sell();
  assert.deepEqual([waiting(), printed()], ['1,2,3', '4']);
  unprinted().printAll();
  unprinted().printAll();
  await shop.queue.idle();
  assert.deepEqual([waiting(), printed()], ['', '4,1,2,3']);
});

test('a bill waits no longer once it is cancelled, skipped, or printed by another device', async (t) => {
  const { shop, printer, sell, printed, waiting } = await setUp(t, { chosen: { autoPrint: true } });
  printer.inRange = false;
  const [cancelled, skipped, elsewhere] = [await sell(), await sell(), await sell(), await sell()];
  await shop.use(createBillCorrections).cancel(cancelled.id);
  await shop.queue.forget([skipped.id]);
  const pulled = { id: elsewhere.id, state: 'sent', updatedAt: shop.clock.now(), updatedBy: 'B1' };
  await shop.store.write((tx) => tx.merge('printStates', [pulled]));
  await shop.queue.idle();
  assert.equal(waiting(), '4');
  printer.inRange = true;
  await Promise.all([shop.print(skipped), shop.print(elsewhere)]);
  assert.equal(printed(), '2,D3');
});

test('an app killed in mid-bill finds it begun, and waits for the printer before printing it again', async (t) => {
  const { shop, printer, links, printed, unprinted } = await setUp(t);
  const products = await shop.addProducts(
    Array.from({ length: 100 }, (_, at) => ({ name: `Item ${at}`, salePricePaise: 100, gstRateBp: 0 })),
  );
  const bill = await shop.sell(products.map((product) => ({ product })));
  const { sleep } = links;
  await new Promise((killed) => {
    links.sleep = (ms) => (printer.receivedBytes > 8000 ? new Promise(() => killed()) : sleep(ms));
    shop.print(bill);
  });
  links.sleep = sleep;
  printer.dropLink();
  await shop.startQueue();
  assert.equal(unprinted().list[0].state, 'begun');
  await shop.print(bill);
  assert.deepEqual([printed(), printer.droppedBytes], ['1,D1', 0]);
});

test('with no printer the picker opens: closing it leaves nothing waiting, and a choice prints', async (t) => {
  const { shop, sell, printed, waiting } = await setUp(t, { id: null });
  await shop.print(await sell());
  assert.equal(shop.queue.dialog.get(), 'picker');
  shop.queue.closeDialog();
  await shop.print(await sell());
  await shop.queue.choose({ id: ID, name: 'MPT-II' });
  await shop.queue.idle();
  assert.deepEqual([printed(), waiting(), shop.queue.dialog.get()], ['2', '', null]);
  assert.equal(shop.settings.get('printer').device.id, ID);
});

test('copies follow only the original and are marked, and only fresh cash opens the drawer', async (t) => {
  const { shop, printer, sell, printed } = await setUp(t, { chosen: { copies: 2, cashDrawer: true } });
  const [cash, upi, late] = [await sell(), await sell({ payment: { mode: 'upi' } }), await sell()];
  for (const bill of [cash, upi, cash]) await shop.print(bill);
  shop.clock.advance(600_000);
  await shop.print(late);
  assert.deepEqual([printed(), printer.paper.drawerPulses], ['1,D1,2,D2,D1,3,D3', 1]);
});

test('a font is fetched only for a script that the shop uses, and again if it failed', async (t) => {
  const fonts = { ...NODE_FONTS, keep: t.mock.fn(NODE_FONTS.keep), read: t.mock.fn(NODE_FONTS.read) };
  const scriptsOf = (call) => call.mock.calls.map((each) => each.arguments[0]);
  const { shop, sell, unprinted } = await setUp(t, { fonts });
  await shop.queue.warmUp(false);
  assert.deepEqual(scriptsOf(fonts.keep), []);
  const customer = await shop.addCustomer({ name: 'முருகன்' });
  await shop.startQueue();
  await shop.queue.warmUp(false);
  assert.deepEqual(scriptsOf(fonts.keep), ['tamil', 'tamil']);

  const bill = await sell({ customerId: customer.id });
  for (const call of [0, 1, 2])
    fonts.read.mock.mockImplementationOnce(() => Promise.reject(new Error('offline')), call);
  const missingAfterPrint = () => shop.print(bill).then(() => shop.queue.jobs.get()[0].missing.join(''));
  assert.deepEqual([await missingAfterPrint(), unprinted().reason], ['', 'noFont']);
  assert.deepEqual([await missingAfterPrint(), await missingAfterPrint()], ['முரகன்', '']);
  assert.deepEqual(new Set(scriptsOf(fonts.read)), new Set(['tamil', 'devanagari']));
});

test('the system dialog gets the slip as a page of roll width, which counts as printed', async (t) => {
  const pages = [];
  const documents = { printRoll: async ({ page }) => pages.push(page) };
  const { shop, sell, stateOf, waiting } = await setUp(t, { id: SYSTEM_PRINTER.id, documents });
  const bill = await sell();
  await shop.print(bill);
  assert.match(pages[0], /size: 58mm[^]*>Sugar 1kg<\/p>/);
  assert.deepEqual([await stateOf(bill), waiting()], ['sent', '']);
});

test('a return waits and prints as a bill does', async (t) => {
  const { shop, printer, sell, unprinted } = await setUp(t);
  const bill = await sell();
  await shop.queue.changeSettings({ autoPrint: true });
  printer.inRange = false;
  const items = [{ lineId: bill.lines[0].id, qtyMilli: 1000 }];
  const note = await shop.use(createReturns).save({ billId: bill.id, items });
  await shop.queue.idle();
  printer.inRange = true;
  unprinted().printAll();
  await shop.queue.idle();
  await shop.print(note, 'return');
  assert.deepEqual(
    printer.paper
      .textLines()
      .join()
      .match(/Credit Note|DUPLICATE|REFUND +Rs.48.00/g),
    ['Credit Note', 'REFUND  Rs.48.00', 'Credit Note', 'DUPLICATE', 'REFUND  Rs.48.00'],
  );
});
