import { join } from 'node:path';
import { openDevice } from './device.js';
import { startServerProcess } from './serverProcess.js';

/** A server and one device for a script, which has no fixtures. Fails as a test would on a page's error. */
export async function withDevice({ folder, command, port }, work) {
  const server = await startServerProcess({ folder, command, port });
  let device;
  try {
    device = await openDevice({ profileDir: join(folder, 'profile'), server });
    const result = await work({ device, server, folder });
    if (device.problems.length > 0) throw new Error(device.problems.join('\n'));
    return result;
  } finally {
    await device?.close();
    await server.stop('SIGTERM');
  }
}
