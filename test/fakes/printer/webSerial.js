import { ReadableStream, WritableStream } from 'node:stream/web';

// navigator.serial with one port, on real streams, after the Web Serial specification.
export function createFakeSerial(printer) {
  let allowed = false;
  let link = null;
  const port = {
    async open() {
      if (link) throw new DOMException('The port is already open.', 'InvalidStateError');
      let incoming;
      port.readable = new ReadableStream({ start: (controller) => (incoming = controller) });
      link = printer.connect((bytes) => incoming.enqueue(bytes));
      port.writable = new WritableStream({ write: (bytes) => link.write(bytes) });
    },
    async close() {
      if (port.readable.locked || port.writable.locked) throw new TypeError('Cannot cancel a locked stream');
      link.close();
      link = null;
    },
  };
  return {
    async requestPort() {
      allowed = true;
      return port;
    },
    getPorts: async () => (allowed ? [port] : []),
  };
}
