import { SYSTEM_PRINTER, isPartPrinted } from '../../core/receipt/printers.js';
import { createObservable } from '../../utils/observable.js';
import { createTurns } from '../../utils/turns.js';
import { changePrinterSettings, readPrinterSettings } from './printerSettings.js';
import { createSlipPrinter } from './slipPrinter.js';

const MAX_FINISHED_JOBS = 20;

export const isUnderWay = (job) => job?.state === 'needsPrinter' || job?.state === 'printing';

// A job is { key, title, slip, language }. A bill adds { isBill, billStatus, original, takesCash }.
// Its state is needsPrinter, printing, sent, failed (with a reason) or closed (nothing left to say).
export function createPrintQueue({ settings, links, documents, loadTypeface }) {
  const printer = createSlipPrinter({ links, documents, loadTypeface });
  const jobs = createObservable([]);
  const pickerOpen = createObservable(false);
  const inTurn = createTurns();
  let disposed = false;

  const jobFor = (key) => jobs.get().find((job) => job.key === key);
  const waiting = () => jobs.get().filter(({ state }) => state === 'needsPrinter');

  function record(job, outcome) {
    const last = jobFor(job.key);
    const printed = Boolean(last?.printed) || outcome.state === 'sent';
    const begun = Boolean(last?.begun) || printed || isPartPrinted(outcome.reason);
    const others = jobs.get().filter(({ key }) => key !== job.key);
    const stale = others.filter((other) => !isUnderWay(other)).slice(0, -MAX_FINISHED_JOBS);
    const recorded = { ...job, reason: null, missing: [], printed, begun, ...outcome };
    jobs.set([...others.filter((other) => !stale.includes(other)), recorded]);
  }

  function askForPrinter(job, reason = null) {
    record(job, { state: 'needsPrinter', reason });
    pickerOpen.set(true);
  }

  async function run(job) {
    if (disposed) return;
    const chosen = readPrinterSettings(settings);
    try {
      if (chosen.device.id === SYSTEM_PRINTER.id) {
        await printer.showDialog(job, chosen);
        // The dialog doesn't say whether it printed. Taking it that it did can't make two originals.
        record(job, { state: 'closed', printed: true });
      } else {
        // The drawer opens at the start of a job, so a job that broke later has opened it already.
        const takesCash = job.takesCash && !jobFor(job.key).begun;
        record(job, { state: 'sent', missing: await printer.send({ ...job, takesCash }, chosen) });
      }
    } catch (error) {
      // A browser forgets its Bluetooth printer when the page is closed.
      if (error.reason === 'forgotten') askForPrinter(job, error.reason);
      else record(job, { state: 'failed', reason: error.reason ?? 'other' });
    }
  }

  function start(job) {
    if (!readPrinterSettings(settings).device) return askForPrinter(job);
    record(job, { state: 'printing' });
    inTurn(() => run(job));
  }

  // A second tap while the job is under way does nothing.
  function print(job) {
    if (!isUnderWay(jobFor(job.key))) start(job);
  }

  const changeSettings = (changes) => changePrinterSettings(settings, changes);

  return {
    jobs,
    pickerOpen,
    // The job whose own screen is showing its status.
    keyOnScreen: createObservable(null),
    links,
    print,
    changeSettings,
    // Resolves once all that is queued has been tried.
    idle: () => inTurn(() => {}),

    // Once for a bill, however often its screen is drawn.
    printAutomatically(job) {
      const { autoPrint, device } = readPrinterSettings(settings);
      if (autoPrint && device && !jobFor(job.key)) start(job);
    },

    close: (job) => jobFor(job.key) === job && record(job, { state: 'closed' }),

    // A failed job that is given goes to the printer which is chosen next.
    openPicker: (job) => (job ? askForPrinter(job) : pickerOpen.set(true)),

    closePicker() {
      for (const job of waiting()) record(job, { state: 'closed' });
      pickerOpen.set(false);
    },

    choose({ id, name }) {
      const saving = changeSettings({ device: { id, name } });
      if (waiting().length > 0) pickerOpen.set(false);
      waiting().forEach(start);
      return saving;
    },

    warmUp: printer.warmUp,

    dispose() {
      disposed = true;
      inTurn(printer.close);
    },
  };
}
