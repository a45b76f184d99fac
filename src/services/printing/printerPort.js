import { joinBytes } from '../../core/joinBytes.js';
import {
  ASK_PAPER_STATUS,
  GAP_AFTER_BROKEN_JOB,
  finishBrokenJob,
  isStatus,
  saysPaperIsOut,
} from '../../core/receipt/escpos/commands.js';
import { PACES, createPacer } from '../../core/receipt/escpos/pacer.js';
import { PrintError } from '../../core/receipt/printers.js';

// Long enough to type a PIN into Android's pairing dialog.
const CONNECT_TIMEOUT_MS = 30_000;
const WRITE_TIMEOUT_MS = 8000;
// How long we listen to a printer that may never answer, and to one that has.
const FIRST_ANSWER_MS = 400;
const ANSWER_MS = 1500;
const LISTEN_EVERY_MS = 20;
const RETRY_PAUSE_MS = 600;
// A full buffer of short lines takes about this long to print.
const LONGEST_BACKLOG_MS = 15_000;
// A printer serves one device at a time, so a quiet link is given up for the shop's other phone.
const IDLE_CLOSE_MS = 60_000;

const TIMED_OUT = Symbol('timed out');

// In two halves: when a frozen app wakes, overdue timers fire before the news that a write has ended.
function within(ms, promise) {
  let timer;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(() => (timer = setTimeout(resolve, ms / 2, TIMED_OUT)), ms / 2);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}

// printBytes() over any link. `links.connect(id, onBytes)` gives { maxWriteBytes, write, close }, and `poll` if
// answers have to be fetched. `links.sleep(ms)` and `links.afterQuiet(ms, work)` work with the app in the background too.
// The caller waits for one job to be sent before it starts the next.
export function createPrinterPort({ links, now = () => Date.now() }) {
  const printers = new Map();
  let open = null;
  let closed = null;
  let stopIdling = () => {};
  let lastJob = Promise.resolve();

  // `clean` is true only when the printer itself has confirmed its last job. Otherwise it may be in mid-image.
  // `backlogMs` is printing that it holds, and will do once it has paper.
  function printerOf(deviceId, busyUntilMs) {
    if (!printers.has(deviceId)) {
      const pacer = createPacer(Math.min(busyUntilMs, now() + LONGEST_BACKLOG_MS));
      printers.set(deviceId, {
        deviceId,
        pacer,
        clean: false,
        answers: false,
        brokeOff: false,
        backlogMs: 0,
      });
    }
    return printers.get(deviceId);
  }

  async function sleepUntil(timeMs) {
    // The device's clock may be set back meanwhile.
    if (timeMs > now()) await links.sleep(Math.min(Math.ceil(timeMs - now()), LONGEST_BACKLOG_MS));
  }

  function close() {
    stopIdling();
    // Closing fails on a link that has already gone, which is the state that we want.
    if (open) closed = within(WRITE_TIMEOUT_MS, open.link.close()).catch(() => {});
    open = null;
    return closed;
  }

  async function connect(deviceId, answers) {
    const session = { deviceId, asked: false, answers, status: null };
    const connecting = links.connect(deviceId, (bytes) => {
      for (const status of bytes.filter(isStatus)) Object.assign(session, { status, answers: true });
    });
    session.link = await within(CONNECT_TIMEOUT_MS, connecting);
    if (session.link !== TIMED_OUT) return session;
    connecting.then((late) => open?.deviceId !== deviceId && late.close()).catch(() => {});
    throw new PrintError('unreachable');
  }

  async function write(bytes) {
    if ((await within(WRITE_TIMEOUT_MS, open.link.write(bytes))) === TIMED_OUT)
      throw new Error('A write hung');
  }

  async function send(bytes, paced, pace) {
    const size = Math.min(open.link.maxWriteBytes, pace.writeBytes);
    for (let at = 0; at < bytes.length; at += size) {
      const chunk = bytes.slice(at, at + size);
      await sleepUntil(paced.readyAtMs(chunk.length));
      // A write that fails may have arrived.
      await write(chunk).finally(() => paced.recordSent(chunk.length, now()));
    }
  }

  // Gives ready, paperOut, gone (it answered before, and does no more) or unknown (it never has).
  // Some printers answer only when they have printed all that came before the question.
  async function askStatus(printer) {
    const session = open;
    await session.link.poll?.();
    session.status = null;
    await write(Uint8Array.from(ASK_PAPER_STATUS));
    const untilMs = session.answers
      ? Math.max(now(), printer.pacer.drainedAtMs()) + ANSWER_MS
      : now() + (session.asked ? 0 : FIRST_ANSWER_MS);
    session.asked = true;
    await session.link.poll?.();
    // One look always follows the deadline, which may have passed while the app was frozen.
    for (let overdue = false; session.status === null && !overdue;) {
      overdue = now() >= untilMs;
      await links.sleep(LISTEN_EVERY_MS);
      await session.link.poll?.();
    }
    printer.answers = session.answers;
    if (session.status === null) return session.answers ? 'gone' : 'unknown';
    return saysPaperIsOut(session.status) ? 'paperOut' : 'ready';
  }

  async function getReady(printer, pace, mustAnswer) {
    if (open?.deviceId !== printer.deviceId) await close();
    if (!open) {
      // Another phone may have left a job unfinished.
      printer.clean = false;
      open = await connect(printer.deviceId, mustAnswer);
    }
    if (!printer.clean) {
      const zeros = finishBrokenJob();
      await send(zeros, printer.pacer.begin(zeros, pace), pace);
    }
    printer.clean = false;
    const status = await askStatus(printer);
    if (status === 'paperOut') throw new PrintError('paperOut');
    if (status === 'gone') throw new Error('The printer has stopped answering');
    if (printer.backlogMs > 0) printer.pacer = createPacer(now() + printer.backlogMs);
    printer.backlogMs = 0;
  }

  // Nothing of the job has gone yet, so a stale link or a missed connection is safe to try again.
  async function getReadyTwice(printer, pace) {
    for (const isLast of [false, true]) {
      try {
        // One that takes a second link has power, so its silence only means that it is another printer.
        return await getReady(printer, pace, printer.answers && !isLast);
      } catch (error) {
        await close();
        if (error instanceof PrintError) throw error;
        if (isLast) throw new PrintError('unreachable', error);
        await links.sleep(RETRY_PAUSE_MS);
      }
    }
  }

  /**
   * Resolves once the last byte has gone, to `{ printed }`: a promise that ends when the paper should have stopped,
   * and fails if the printer turns out not to have finished. `onBegin(busyUntilMs)` is awaited before the first
   * byte. Give that time back after a restart, when the printer may still be working.
   */
  async function printBytes(deviceId, job, { slow = false, busyUntilMs = -Infinity, onBegin } = {}) {
    await lastJob;
    const pace = slow ? PACES.slow : PACES.normal;
    const printer = printerOf(deviceId, busyUntilMs);
    stopIdling();
    await getReadyTwice(printer, pace);
    const bytes = printer.brokeOff ? joinBytes([GAP_AFTER_BROKEN_JOB, job]) : job;
    const paced = printer.pacer.begin(bytes, pace);
    try {
      await onBegin?.(Math.ceil(Math.max(now(), printer.pacer.drainedAtMs()) + paced.printingMs));
    } catch (error) {
      await close();
      throw error;
    }

    // Whatever breaks a job from here on, the owner has to hear that part of it printed.
    async function checkAfter(work) {
      const status = await work.then(() => askStatus(printer)).catch(() => 'gone');
      printer.brokeOff = status === 'gone' || status === 'paperOut';
      if (!printer.brokeOff) return status;
      await close();
      if (status === 'gone') throw new PrintError('linkLost');
      printer.backlogMs = Math.min(paced.printingMs, LONGEST_BACKLOG_MS);
      throw new PrintError('paperRanOut');
    }

    // Most of a short bill prints after its last byte. Even a printer that never answers takes its link with it.
    async function seeOut() {
      printer.clean = (await checkAfter(sleepUntil(printer.pacer.drainedAtMs()))) === 'ready';
      stopIdling = links.afterQuiet(IDLE_CLOSE_MS, close);
    }

    await checkAfter(send(bytes, paced, pace));
    const printed = seeOut();
    lastJob = printed.catch(() => {});
    return { printed };
  }

  return { printBytes, close };
}
