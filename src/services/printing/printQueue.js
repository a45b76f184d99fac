import differenceBy from 'lodash/differenceBy.js';
import isEqual from 'lodash/isEqual.js';
import { createObservable } from '../../utils/observable.js';
import { createTurns } from '../../utils/turns.js';
import { createJobPrinter } from './jobPrinter.js';
import { changePrinterSettings, readPrinterSettings } from './printerSettings.js';
import { PRINT_TOPICS, createUnprinted, forgetPrint, readUnprinted, wantPrint } from './printStates.js';
import { createTypefaces } from './typefaces.js';

const MAX_FINISHED_JOBS = 20;

export const isUnderWay = (job) => job?.state === 'needsPrinter' || job?.state === 'printing';

// A job is { id, words: { t, language } } with either the `kind` of a saved bill or return, or a `title` and
// `slips: [{ slip, copies }]`. Its state, which lasts only while the app runs, says how this attempt is going:
// needsPrinter, printing, sent, failed (with a reason) or closed (nothing left to say).
export function createPrintQueue(services) {
  const { store, settings, links, use } = services;
  const typefaces = createTypefaces(services);
  const printer = createJobPrinter({ ...services, typefaces });
  const jobs = createObservable([]);
  // picker, unprinted or null.
  const dialog = createObservable(null);
  const unprinted = use(createUnprinted);
  const inTurn = createTurns();
  let wanted = [];
  let reading = null;
  let words = null;
  let lastFailure = null;
  let disposed = false;

  const jobFor = (id) => jobs.get().find((job) => job.id === id);
  const inPicker = () => jobs.get().filter(({ state }) => state === 'needsPrinter');

  function showUnprinted() {
    const list = wanted.filter(({ id }) => !['printing', 'sent'].includes(jobFor(id)?.state));
    const reason = list.length > 0 ? lastFailure : null;
    const shown = { list, reason, printAll, explain };
    if (!isEqual(shown, unprinted.get())) unprinted.set(shown);
    if (list.length === 0 && dialog.get() === 'unprinted') dialog.set(null);
  }

  function takeWanted(rows) {
    // A bill that waits no longer has no failure to tell of.
    const settled = differenceBy(wanted, rows, 'id').map(({ id }) => jobFor(id));
    wanted = rows;
    for (const job of settled) if (job?.state === 'failed') record(job, { state: 'closed' });
    showUnprinted();
  }

  // The read fails only if the shop has closed meanwhile.
  function readWanted() {
    reading = readUnprinted(store).then(takeWanted, () => {});
  }

  function record(job, outcome) {
    const others = jobs.get().filter(({ id }) => id !== job.id);
    const stale = others.filter((other) => !isUnderWay(other)).slice(0, -MAX_FINISHED_JOBS);
    jobs.set([
      ...others.filter((other) => !stale.includes(other)),
      { ...job, reason: null, missing: [], ...outcome },
    ]);
    showUnprinted();
  }

  function askForPrinter(batch, reason) {
    for (const job of batch) record(job, { state: 'needsPrinter', reason: reason ?? jobFor(job.id)?.reason });
    dialog.set('picker');
  }

  // Gives the reason if it fails.
  async function attempt(job) {
    let sent = false;
    try {
      await printer.print(job, readPrinterSettings(settings), (missing) => {
        sent = true;
        record(job, { state: 'sent', missing });
      });
      await reading;
      if (!sent) record(job, { state: 'closed' });
      return null;
    } catch (error) {
      await reading;
      return error.reason ?? 'other';
    }
  }

  // The first failure ends a batch, so that a printer which is off is waited for only once.
  async function run(batch) {
    for (const [at, job] of batch.entries()) {
      const reason = disposed ? null : await attempt(job);
      lastFailure = reason;
      if (!reason) continue;
      // A browser forgets its Bluetooth printer when the page is closed.
      if (reason === 'forgotten') return askForPrinter(batch.slice(at), reason);
      for (const untried of batch.slice(at + 1)) record(untried, { state: 'closed' });
      return record(job, { state: 'failed', reason });
    }
    showUnprinted();
  }

  function start(batch) {
    if (!readPrinterSettings(settings).device) return askForPrinter(batch);
    for (const job of batch) {
      record(job, { state: 'printing' });
      // If nothing can be stored, the job fails at its own first write, and says so.
      if (job.isOwed) store.write((tx) => wantPrint(tx, job)).catch(() => {});
    }
    inTurn(() => run(batch));
  }

  // A second tap while the job is under way does nothing. A bill that `isOwed` waits until it has been printed.
  function print(job) {
    if (!isUnderWay(jobFor(job.id))) start([job]);
  }

  const unprintedJobs = () => unprinted.get().list.map(({ kind, id }) => ({ kind, id, words }));
  const explain = () => unprinted.get().list.length > 0 && dialog.set('unprinted');

  const printAll = () => start(unprintedJobs());

  const changeSettings = (changes) => changePrinterSettings(settings, changes);

  const stopWatching = store.subscribe((changes) => {
    for (const { kind, id, automatic } of changes.wantedPrints ?? []) {
      if (automatic && words) print({ kind, id, words });
    }
    if (changes.wantedPrints || (wanted.length > 0 && PRINT_TOPICS.some((topic) => changes[topic])))
      readWanted();
    typefaces.keepFontsOf(changes);
  });
  readWanted();

  return {
    jobs,
    dialog,
    // The job whose own screen is showing its status.
    idOnScreen: createObservable(null),
    links,
    print,
    printAll,
    changeSettings,
    // The language of what prints with no screen to ask for it.
    speak: (next) => void (words = next),
    // Resolves once all that is queued has been tried.
    idle: () => inTurn(() => reading),

    close: (job) => jobFor(job.id) === job && record(job, { state: 'closed' }),

    forget: (ids) =>
      store.write(async (tx) => {
        for (const id of ids) await forgetPrint(tx, id);
      }),

    // Jobs that are given go to the printer which is chosen next.
    openPicker: (batch = []) => askForPrinter(batch),
    pickForUnprinted: () => askForPrinter(unprintedJobs()),

    // With no printer chosen, a job that had failed is as it was.
    closeDialog() {
      for (const job of inPicker())
        record(job, { state: job.reason ? 'failed' : 'closed', reason: job.reason });
      dialog.set(null);
    },

    choose({ id, name }) {
      const saving = changeSettings({ device: { id, name } });
      if (inPicker().length > 0) {
        dialog.set(null);
        start(inPicker());
      }
      return saving;
    },

    // Reading the font takes a cheap phone a moment. If it fails here, the first bill tries again and says so.
    warmUp: (isThermal) =>
      Promise.allSettled([
        typefaces.keepShopFonts(),
        isThermal && typefaces.typefaceFor('').then((typeface) => typeface.shape('कुल ₹0')),
      ]),

    dispose() {
      disposed = true;
      stopWatching();
      inTurn(printer.close);
    },
  };
}
