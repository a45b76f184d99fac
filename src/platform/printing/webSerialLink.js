import { PrintError, printerId } from '../../core/receipt/printers.js';

// Bluetooth ports ignore it. It is what wired receipt printers are set to at the factory.
const BAUD_RATE = 9600;

async function listen(reader, onBytes) {
  try {
    for (let read = await reader.read(); !read.done; read = await reader.read()) onBytes(read.value);
  } catch {
    // A lost port fails the next write too, and is reported there.
  } finally {
    reader.releaseLock();
  }
}

export function createWebSerialLink(serial) {
  // Ports have no names or ids, so the printer is the one port that the browser still allows us.
  async function choose() {
    const port = await serial.requestPort();
    for (const other of await serial.getPorts()) if (other !== port) await other.forget();
    return { id: printerId('serial', 'port'), name: null };
  }

  async function connect(_, onBytes) {
    const [port] = await serial.getPorts();
    if (!port) throw new PrintError('forgotten');
    await port.open({ baudRate: BAUD_RATE });
    const reader = port.readable.getReader();
    const writer = port.writable.getWriter();
    const listening = listen(reader, onBytes);
    return {
      maxWriteBytes: Infinity,
      write: (bytes) => writer.write(bytes),
      // A port closes only when both its streams are free, even if they have failed.
      async close() {
        await Promise.allSettled([reader.cancel(), writer.abort(), listening]);
        writer.releaseLock();
        await port.close();
      },
    };
  }

  return { choose, connect };
}
