import { joinBytes } from '../../core/joinBytes.js';
import { billSlip, nameOf } from '../../core/receipt/billSlip.js';
import { encodeSlip } from '../../core/receipt/escpos/encodeSlip.js';
import { needsTypeface } from '../../core/receipt/paper/layOutPaper.js';
import { SYSTEM_PRINTER } from '../../core/receipt/printers.js';
import { printPage } from '../../core/receipt/printPage.js';
import { wordsOf } from '../../core/receipt/slip.js';
import { slipHtml } from '../../core/receipt/slipHtml.js';
import { readBill } from '../bills/readBill.js';
import { readReturn } from '../returns/readReturns.js';
import { createLetterhead } from './letterhead.js';
import { createPrinterPort } from './printerPort.js';
import { readPrintState, savePrintState } from './printStates.js';

const READERS = { bill: readBill, return: readReturn };
// A bill printed later than this has long been paid, and an open drawer would only be a risk.
const DRAWER_WITHIN_MS = 120_000;
const BUSY_UNTIL = 'printerBusyUntil';

const cashMoved = (bill) =>
  bill.returnNo
    ? bill.refundCashPaise > bill.exchangePaise
    : bill.paidCashPaise > (bill.exchange?.paise ?? 0);

// Puts one job on paper, and keeps its print state true on the way. `chosen` is the printer settings.
export function createJobPrinter({ store, clock, device, use, links, documents, typefaces }) {
  const port = createPrinterPort({ links });
  const letterhead = use(createLetterhead);

  // A bill is read when its turn comes, so that it prints as it then stands.
  async function paperOf(job, chosen, forRoll) {
    if (!job.kind) return { title: job.title, slips: job.slips, saveState: async () => {} };
    const bill = await store.read((reader) => READERS[job.kind](reader, job.id));
    const [printState, { logo }] = await Promise.all([readPrintState(store, bill), letterhead.read()]);
    const slipAs = (state) => billSlip(bill, { ...job.words, logo, forRoll, printState: state });
    const isOwed = printState !== 'sent' && bill.status === 'active';
    const isAtCounter =
      bill.deviceId === device.deviceCode && clock.now() - bill.createdAt < DRAWER_WITHIN_MS;
    // The drawer opens at the start of a job, so one that broke later has opened it already.
    const openDrawer =
      chosen.cashDrawer && isOwed && printState === 'never' && isAtCounter && cashMoved(bill);
    return {
      title: nameOf(bill, job.words.t),
      slips: [
        { slip: slipAs(printState), openDrawer },
        ...(isOwed && forRoll && chosen.copies > 1
          ? [{ slip: slipAs('sent'), copies: chosen.copies - 1 }]
          : []),
      ],
      // A duplicate that fails takes nothing from an original that is whole.
      saveState: async (tx, state) => printState === 'sent' || savePrintState(tx, job, state),
    };
  }

  // The dialog doesn't say whether it printed. Taking it that it did can't make two originals.
  async function showDialog(job, chosen) {
    const { title, slips, saveState } = await paperOf(job, chosen, false);
    const rollMm = chosen.paperWidth;
    const body = slips.flatMap(({ slip, copies = 1 }) => Array(copies).fill(slipHtml(slip)));
    const page = printPage({ title, body, language: job.words.language, rollMm });
    await store.write((tx) => saveState(tx, 'begun'));
    await documents.printRoll({ title, page, rollMm });
    await store.write((tx) => saveState(tx, 'sent'));
  }

  async function encode(slips, chosen) {
    const rows = slips.flatMap(({ slip }) => slip);
    const typeface = needsTypeface(rows, chosen)
      ? await typefaces.typefaceFor(rows.flatMap(wordsOf).join(''))
      : null;
    const parts = slips.map(({ slip, copies, openDrawer }) =>
      encodeSlip(slip, { ...chosen, typeface, copies, openDrawer }),
    );
    return {
      bytes: joinBytes(parts.map(({ bytes }) => bytes)),
      missing: [...new Set(parts.flatMap(({ missing }) => missing))],
    };
  }

  // `onSent` gets the letters that could not be printed. The job may still fail until the paper has stopped.
  async function send(job, chosen, onSent) {
    const { slips, saveState } = await paperOf(job, chosen, true);
    const { bytes, missing } = await encode(slips, chosen);
    const { printed } = await port.printBytes(chosen.device.id, bytes, {
      slow: chosen.slow,
      busyUntilMs: (await store.getLocal(BUSY_UNTIL)) ?? undefined,
      onBegin: (busyUntilMs) =>
        store.write(async (tx) => {
          await tx.setLocal(BUSY_UNTIL, busyUntilMs);
          await saveState(tx, 'begun');
        }),
    });
    await store.write((tx) => saveState(tx, 'sent'));
    onSent(missing);
    try {
      await printed;
    } catch (error) {
      await store.write((tx) => saveState(tx, 'begun'));
      throw error;
    }
  }

  return {
    print: (job, chosen, onSent) =>
      chosen.device.id === SYSTEM_PRINTER.id ? showDialog(job, chosen) : send(job, chosen, onSent),
    close: port.close,
  };
}
