import { encodeSlip } from '../../core/receipt/escpos/encodeSlip.js';
import { needsTypeface } from '../../core/receipt/paper/layOutPaper.js';
import { printPage } from '../../core/receipt/printPage.js';
import { PrintError, SYSTEM_PRINTER } from '../../core/receipt/printers.js';
import { slipHtml } from '../../core/receipt/slipHtml.js';
import { createObservable } from '../../utils/observable.js';
import { createPrinterPort } from './printerPort.js';
import { changePrinterSettings, readPrinterSettings } from './printerSettings.js';

const MAX_FINISHED_JOBS = 20;

export const isUnderWay = (job) => job?.state === 'needsPrinter' || job?.state === 'printing';

// A job is { key, title, slip, language }, and for a new bill { original: true, takesCash }.
// Its state is needsPrinter, printing, sent, handedOver (to the system's dialog) or failed.
export function createPrintQueue({ settings, printing: { links, documents, loadTypeface } }) {
  const port = createPrinterPort({ links });
  const jobs = createObservable([]);
  const pickerOpen = createObservable(false);
  let tail = Promise.resolve();
  let typeface = null;
  let disposed = false;

  const jobFor = (key) => jobs.get().find((job) => job.key === key);
  const waiting = () => jobs.get().filter(({ state }) => state === 'needsPrinter');

  function record(job) {
    const all = [...jobs.get().filter(({ key }) => key !== job.key), job];
    const stale = all.filter((held) => !isUnderWay(held)).slice(0, -MAX_FINISHED_JOBS);
    jobs.set(all.filter((held) => !stale.includes(held)));
  }

  function getTypeface() {
    typeface ??= loadTypeface().catch((error) => {
      typeface = null;
      throw new PrintError('noFont', error);
    });
    return typeface;
  }

  async function deliver({ title, slip, language, original, takesCash }, chosen) {
    if (chosen.device.id === SYSTEM_PRINTER.id) {
      const rollMm = chosen.paperWidth;
      await documents.printRoll({
        title,
        rollMm,
        page: printPage({ title, body: slipHtml(slip), language, rollMm }),
      });
      return { state: 'handedOver' };
    }
    const { bytes, missing } = encodeSlip(slip, {
      ...chosen,
      typeface: needsTypeface(slip, chosen) ? await getTypeface() : null,
      copies: original ? chosen.copies : 1,
      openDrawer: Boolean(original && takesCash && chosen.cashDrawer),
    });
    await port.printBytes(chosen.device.id, bytes, chosen);
    return { state: 'sent', missing };
  }

  async function run(job) {
    if (disposed) return;
    try {
      record({ ...job, ...(await deliver(job, readPrinterSettings(settings))), printed: true });
    } catch (error) {
      // A browser forgets its Bluetooth printer when the page is closed.
      if (error.reason === 'forgotten') askForPrinter({ ...job, reason: error.reason });
      else record({ ...job, state: 'failed', reason: error.reason ?? 'other' });
    }
  }

  function askForPrinter(job) {
    record({ ...job, state: 'needsPrinter' });
    pickerOpen.set(true);
  }

  function start(request) {
    const job = { ...request, reason: null, missing: [], seen: false };
    if (!readPrinterSettings(settings).device) return askForPrinter(job);
    record({ ...job, state: 'printing' });
    tail = tail.then(() => run(job));
  }

  // A second tap while the job is under way does nothing.
  function print(job) {
    if (!isUnderWay(jobFor(job.key))) start(job);
  }

  return {
    jobs,
    pickerOpen,
    print,
    changeSettings: (changes) => changePrinterSettings(settings, changes),
    // Resolves once all that is queued has been tried.
    idle: () => tail,

    printAutomatically(job) {
      const { autoPrint, device } = readPrinterSettings(settings);
      if (autoPrint && device && !jobFor(job.key)) start(job);
    },

    markSeen: (key) => jobs.set(jobs.get().map((job) => (job.key === key ? { ...job, seen: true } : job))),

    // With a failed job, that job goes to the printer which is chosen next.
    openPicker: (job) => (job ? askForPrinter(job) : pickerOpen.set(true)),

    closePicker() {
      for (const job of waiting()) record({ ...job, state: 'failed', reason: 'noPrinter', seen: true });
      pickerOpen.set(false);
    },

    async choose({ id, name }) {
      const saved = changePrinterSettings(settings, { device: { id, name } });
      if (waiting().length > 0) pickerOpen.set(false);
      waiting().forEach(start);
      await saved;
    },

    // Reading the font takes a cheap phone a moment, which is better spent before the first bill.
    warmUp() {
      const { device } = readPrinterSettings(settings);
      if (device && device.id !== SYSTEM_PRINTER.id) {
        getTypeface().then(
          (loaded) => loaded.draw('कुल ₹0', 25),
          () => {},
        );
      }
    },

    dispose() {
      disposed = true;
      tail.then(port.close);
    },
  };
}
