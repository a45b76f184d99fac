import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createThermalPrinter } from '../../../test/fakes/printer/thermalPrinter.js';
import { createFakePrinterLinks } from '../../../test/fakes/printerLinks.js';
import { fastForwarder } from '../../../test/support/fastForward.js';
import { readTypeface } from '../../../test/support/receiptFont.js';
import { createMemoryStorage } from '../../../test/support/testShop.js';
import { SYSTEM_PRINTER } from '../../core/receipt/printers.js';
import { slip, text } from '../../core/receipt/slip.js';
import { openDeviceSettings } from '../settings/deviceSettings.js';
import { createPrintQueue } from './printQueue.js';
import { readPrinterSettings } from './printerSettings.js';

const DEVICE = { id: 'classic:00:11', name: 'MPT-II' };
const job = (key, more) => ({
  key,
  title: key,
  slip: slip(text(key)),
  language: 'en',
  ...more,
});

async function setUp(t, chosen = { device: DEVICE }, loadTypeface = async () => readTypeface()) {
  const storage = createMemoryStorage();
  const settings = await openDeviceSettings(storage);
  await settings.set({ printer: chosen, paperWidth: 58 });
  const printer = createThermalPrinter();
  const links = createFakePrinterLinks([{ ...DEVICE, printer }]);
  const dialogs = [];
  const documents = { printRoll: async (request) => dialogs.push(request) };
  const queue = createPrintQueue({ settings, links, documents, loadTypeface });
  const run = fastForwarder(t);
  const printed = () => run(queue.idle()).then(printer.paper.textLines);
  const states = () => queue.jobs.get().map(({ state, reason }) => reason ?? state);
  return { queue, printer, links, dialogs, storage, printed, states };
}

test('a double tap prints once, and other jobs follow in order', async (t) => {
  const { queue, printed, states } = await setUp(t);
  ['one', 'one', 'two'].forEach((key) => queue.print(job(key)));
  assert.deepEqual(await printed(), ['one', 'two']);
  assert.deepEqual(states(), ['sent', 'sent']);
});

test('with no printer, the picker opens, and the choice prints the job and is remembered', async (t) => {
  const { queue, printed, storage } = await setUp(t, {});
  queue.print(job('one'));
  assert.equal(queue.pickerOpen.get(), true);
  await queue.choose(DEVICE);
  assert.equal(queue.pickerOpen.get(), false);
  assert.deepEqual(await printed(), ['one']);
  assert.deepEqual(readPrinterSettings(await openDeviceSettings(storage)).device, DEVICE);
});

test('a job left in a closed picker does not print later', async (t) => {
  const { queue, printed } = await setUp(t, {});
  queue.print(job('one'));
  queue.closePicker();
  await queue.choose(DEVICE);
  assert.deepEqual(await printed(), []);
});

test('a failed job is not sent again until asked for', async (t) => {
  const { queue, links, printed, states } = await setUp(t);
  links.radio.on = false;
  queue.print(job('one'));
  await printed();
  links.radio.on = true;
  queue.print(job('two'));
  assert.deepEqual(await printed(), ['two']);
  assert.deepEqual(states(), ['bluetoothOff', 'sent']);
  queue.print(queue.jobs.get()[0]);
  assert.deepEqual(await printed(), ['two', 'one']);
});

test('automatic printing needs its setting, and happens once for a bill', async (t) => {
  const { queue, printed } = await setUp(t);
  queue.printAutomatically(job('off'));
  await queue.changeSettings({ autoPrint: true });
  queue.printAutomatically(job('on'));
  await printed();
  queue.printAutomatically(job('on'));
  assert.deepEqual(await printed(), ['on']);
});

test('only a new bill gets copies, and only cash opens the drawer', async (t) => {
  const { queue, printer, printed } = await setUp(t, { device: DEVICE, copies: 2, cashDrawer: true });
  queue.print(job('cash', { original: true, takesCash: true }));
  queue.print(job('upi', { original: true, takesCash: false }));
  queue.print(job('again', { original: false, takesCash: true }));
  assert.deepEqual(await printed(), ['cash', 'cash', 'upi', 'upi', 'again']);
  assert.equal(printer.paper.drawerPulses, 1);
});

test('printing a broken job again leaves the drawer shut', async (t) => {
  const { queue, printer, printed, states } = await setUp(t, { device: DEVICE, cashDrawer: true });
  queue.print(job('first'));
  await printed();
  const long = job('cash', { original: true, takesCash: true, slip: Array(100).fill(text('Sugar 1kg')) });
  printer.breakLinkAfterBytes = 500;
  queue.print(long);
  await printed();
  assert.deepEqual([states(), printer.paper.drawerPulses], [['sent', 'linkLost'], 1]);
  queue.print(long);
  await printed();
  assert.deepEqual([states(), printer.paper.drawerPulses], [['sent', 'sent'], 1]);
});

test('a font that fails to load stops only Hindi, and is tried again', async (t) => {
  const loadTypeface = t.mock.fn(async () => readTypeface());
  loadTypeface.mock.mockImplementationOnce(() => Promise.reject(new Error('offline')));
  const { queue, printed, states } = await setUp(t, { device: DEVICE }, loadTypeface);
  ['घी', 'Tea', 'दाल'].forEach((key) => queue.print(job(key)));
  await printed();
  assert.deepEqual(states(), ['noFont', 'sent', 'sent']);
});

test('the system dialog gets the slip as a page of roll width, which counts as printed', async (t) => {
  const { queue, dialogs, printed } = await setUp(t, { device: SYSTEM_PRINTER });
  queue.print(job('चाय'));
  assert.deepEqual(await printed(), []);
  assert.match(dialogs[0].page, /size: 58mm[^]*>चाय<\/p>/);
  assert.equal(queue.jobs.get()[0].printed, true);
});
