import { paperPicture } from './paperPicture.js';
import { createPaperRoll } from './paperRoll.js';
import { readCommand } from './readCommand.js';

const WIDTH_DOTS = { 58: 384, 80: 576 };
const STATUS = { ready: 0x12, paperOut: 0x72 };

// A cheap printer at its worst: a small buffer that drops what doesn't fit, 50 mm of paper a second,
// a roll that ends, a link that breaks and a battery that dies. Time is Date.now(), so tests can mock it.
export function createThermalPrinter({
  paperWidth = 58,
  widthDots = WIDTH_DOTS[paperWidth],
  bufferBytes = 4096,
  dotsPerSecond = 400,
  maxWriteBytes = Infinity,
  answersStatus = true,
  knowsStripes = true,
} = {}) {
  const paper = createPaperRoll({ widthDots, knowsStripes });
  const printer = {
    paper,
    maxWriteBytes,
    inRange: true,
    paperLeftDots: Infinity,
    breakLinkAfterBytes: Infinity,
    // The link still takes writes afterwards, as a real one does until it times out.
    powerLeftBytes: Infinity,
    connections: 0,
    receivedBytes: 0,
    droppedBytes: 0,
    paperStopsAtMs: 0,
  };
  let unread = Buffer.alloc(0);
  let printing = [];
  let busyUntilMs = 0;
  let lastTwo = [0, 0];
  let link = null;

  function work() {
    for (let command; printer.paperLeftDots > 0 && (command = readCommand(unread));) {
      const before = paper.lengthDots;
      paper.carryOut(command);
      const dots = paper.lengthDots - before;
      printer.paperLeftDots -= dots;
      busyUntilMs = Math.max(busyUntilMs, Date.now()) + (dots * 1000) / dotsPerSecond;
      if (dots > 0) printer.paperStopsAtMs = busyUntilMs;
      if (printing.at(-1)?.doneAtMs === busyUntilMs) printing.at(-1).length += command.length;
      else printing.push({ length: command.length, doneAtMs: busyUntilMs });
      unread = unread.subarray(command.length);
    }
  }

  // Real-time commands act as they arrive, even inside an image or with the buffer full.
  function hearRealTime(bytes) {
    for (const byte of bytes) {
      if (lastTwo[1] === 0x10 && byte === 0x14) paper.drawerPulses += 1;
      if (lastTwo[0] === 0x10 && lastTwo[1] === 0x04 && byte === 4 && answersStatus) {
        link?.onBytes(Uint8Array.of(printer.paperLeftDots > 0 ? STATUS.ready : STATUS.paperOut));
      }
      lastTwo[0] = lastTwo[1];
      lastTwo[1] = byte;
    }
  }

  printer.receive = (written) => {
    const bytes = written.subarray(0, printer.powerLeftBytes);
    printer.powerLeftBytes -= bytes.length;
    work();
    printing = printing.filter(({ doneAtMs }) => doneAtMs > Date.now());
    const room = bufferBytes - unread.length - printing.reduce((sum, { length }) => sum + length, 0);
    printer.receivedBytes += bytes.length;
    printer.droppedBytes += Math.max(0, bytes.length - room);
    unread = Buffer.concat([unread, bytes.subarray(0, room)]);
    work();
    hearRealTime(bytes);
  };

  printer.loadPaper = () => {
    printer.paperLeftDots = Infinity;
    work();
  };

  printer.switchOn = () => {
    printer.powerLeftBytes = Infinity;
    [unread, printing, busyUntilMs, lastTwo, link] = [Buffer.alloc(0), [], 0, [0, 0], null];
    paper.carryOut({ name: 'reset' });
  };

  printer.isConnected = () => link !== null;
  printer.dropLink = () => (link = null);

  printer.connect = (onBytes) => {
    if (!printer.inRange || printer.powerLeftBytes === 0 || link) throw new Error('Page timeout');
    printer.connections += 1;
    const mine = (link = { onBytes });
    return {
      isOpen: () => link === mine,
      close: () => link === mine && printer.dropLink(),
      write(bytes) {
        if (link !== mine) throw new Error('Broken pipe');
        if (bytes.length > maxWriteBytes) throw new Error(`A write of ${bytes.length} bytes is over the MTU`);
        printer.receive(bytes.subarray(0, printer.breakLinkAfterBytes));
        printer.breakLinkAfterBytes -= bytes.length;
        if (printer.breakLinkAfterBytes >= 0) return;
        printer.breakLinkAfterBytes = Infinity;
        printer.dropLink();
        throw new Error('Broken pipe');
      },
    };
  };

  printer.unreadBytes = () => unread.length;
  return printer;
}

// The paper that a patient printer makes of these bytes. Throws on anything that a printer would garble.
export function printOnPaper(bytes, options) {
  const printer = createThermalPrinter({ ...options, bufferBytes: Infinity });
  printer.receive(bytes);
  const { paper } = printer;
  if (printer.unreadBytes() > 0) paper.faults.push('the job ends in mid-command');
  if (paper.faults.length > 0) throw new Error(`The printer refused: ${paper.faults.join('; ')}`);
  return { ...paper, toPng: (typeface) => paperPicture(paper, typeface) };
}
