import {
  ASK_PAPER_STATUS,
  finishBrokenJob,
  isStatus,
  saysPaperIsOut,
} from '../../core/receipt/escpos/commands.js';
import { PACES, createPacer } from '../../core/receipt/escpos/pacer.js';
import { PrintError } from '../../core/receipt/printers.js';

// Long enough to type a PIN into Android's pairing dialog.
const CONNECT_TIMEOUT_MS = 30_000;
const WRITE_TIMEOUT_MS = 8000;
const STATUS_TIMEOUT_MS = 500;
const RETRY_PAUSE_MS = 600;
// A printer serves one device at a time, so a quiet link is given up for the shop's other phone.
const IDLE_CLOSE_MS = 60_000;

const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

const TIMED_OUT = Symbol('timed out');

function within(ms, promise) {
  let timer;
  const timeout = new Promise((resolve) => (timer = setTimeout(resolve, ms, TIMED_OUT)));
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}

const asPrintError = (error, reason) => (error instanceof PrintError ? error : new PrintError(reason, error));

// printBytes() over any link. `links.connect(id, onBytes)` gives { maxWriteBytes, write, close }.
// The caller waits for one job before it starts the next.
export function createPrinterPort({ links, now = () => Date.now() }) {
  let open = null;
  let idleTimer;
  // Printers whose last job is known to have ended. Any other may be in mid-image, even from an earlier run.
  const clean = new Set();

  async function close() {
    clearTimeout(idleTimer);
    const closing = open;
    open = null;
    // Closing fails on a link that has already gone, which is the state that we want.
    await closing?.link.close().catch(() => {});
  }

  async function connect(deviceId) {
    const session = { deviceId, silent: false, onStatus: null };
    const connecting = links.connect(deviceId, (bytes) => {
      for (const byte of bytes.filter(isStatus)) session.onStatus?.(byte);
    });
    session.link = await within(CONNECT_TIMEOUT_MS, connecting);
    if (session.link !== TIMED_OUT) return session;
    connecting.then((late) => open?.deviceId !== deviceId && late.close()).catch(() => {});
    throw new PrintError('unreachable');
  }

  async function send({ link }, bytes, pace) {
    const pacer = createPacer(bytes, pace);
    const size = Math.min(link.maxWriteBytes, pace.writeBytes);
    for (let at = 0; at < bytes.length; at += size) {
      const chunk = bytes.slice(at, at + size);
      const waitMs = pacer.readyAtMs(chunk.length) - now();
      if (waitMs > 0) await sleep(Math.ceil(waitMs));
      if ((await within(WRITE_TIMEOUT_MS, link.write(chunk))) === TIMED_OUT) throw new Error('A write hung');
      pacer.recordSent(chunk.length, now());
    }
    await sleep(Math.max(0, Math.ceil(pacer.drainedAtMs() - now())));
  }

  // Many printers never answer. Their silence means unknown, and we wait for it only once.
  async function paperIsOut(session, pace) {
    const answer = new Promise((resolve) => (session.onStatus = resolve));
    await send(session, Uint8Array.from(ASK_PAPER_STATUS), pace);
    const status = await within(session.silent ? 0 : STATUS_TIMEOUT_MS, answer);
    session.silent = status === TIMED_OUT;
    return !session.silent && saysPaperIsOut(status);
  }

  async function getReady(deviceId, pace) {
    if (open?.deviceId !== deviceId) await close();
    open ??= await connect(deviceId);
    if (!clean.delete(deviceId)) await send(open, finishBrokenJob(), pace);
    if (await paperIsOut(open, pace)) throw new PrintError('paperOut');
  }

  // Nothing of the job has gone yet, so a stale link or a missed connection is safe to try again.
  async function getReadyTwice(deviceId, pace) {
    try {
      await getReady(deviceId, pace);
    } catch (error) {
      if (error instanceof PrintError) throw error;
      await close();
      await sleep(RETRY_PAUSE_MS);
      await getReady(deviceId, pace);
    }
  }

  async function printBytes(deviceId, bytes, { slow = false } = {}) {
    const pace = slow ? PACES.slow : PACES.normal;
    let failure = 'unreachable';
    clearTimeout(idleTimer);
    try {
      await getReadyTwice(deviceId, pace);
      failure = 'linkLost';
      await send(open, bytes, pace);
      if (await paperIsOut(open, pace)) throw new PrintError('paperRanOut');
    } catch (error) {
      await close();
      // Whatever broke a job in mid-bill, the owner has to hear that part of it printed.
      throw failure === 'linkLost' && error.reason !== 'paperRanOut'
        ? new PrintError(failure, error)
        : asPrintError(error, failure);
    }
    clean.add(deviceId);
    idleTimer = setTimeout(close, IDLE_CLOSE_MS);
  }

  return { printBytes, close };
}
