import { isIPv6 } from 'node:net';
import { ownerLink } from '../src/core/sync/protocol.js';
import { renewOwnerSecret } from './auth/ownerLink.js';
import { startDailyBackups } from './backup/dailyBackups.js';
import { createApp } from './createApp.js';
import { SetupError } from './errors.js';
import { serverSettings } from './settings.js';

const SHUTDOWN_GRACE_MS = 5_000;
const IDLE_CHECK_MS = 50;

function listenFailure(error, { host, port }) {
  if (error.code !== 'EADDRINUSE') {
    return new SetupError(`Could not listen on ${host}, port ${port}: ${error.message}`, { cause: error });
  }
  // Never another port: a browser keeps a shop's data under the address that it was opened at.
  return new SetupError(
    `Port ${port} is already in use, perhaps by another copy of this server. Stop that program, or set PORT. ` +
      'A browser treats another port as another device.',
  );
}

function urlOf({ host, tlsCertFile }, port) {
  const reachable = ['0.0.0.0', '::'].includes(host) ? '127.0.0.1' : host;
  return `${tlsCertFile ? 'https' : 'http'}://${isIPv6(reachable) ? `[${reachable}]` : reachable}:${port}`;
}

// Requests in hand finish. Their connections are then closed, and a stalled one is cut off.
async function shutDown(app) {
  const closeIdle = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS);
  const cutOff = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  try {
    await app.close();
  } finally {
    clearInterval(closeIdle);
    clearTimeout(cutOff);
  }
}

// The options are those of optionsFromEnv in settings.js, with `inMemory`, `clock`, `random`, `freeBytes`,
// `writeBackup` and `logStream` for tests.
export async function startServer(options = {}) {
  const settings = serverSettings(options);
  const { app, context, isNewKey } = await createApp(settings);
  try {
    await app.listen({ host: settings.host, port: settings.port });
  } catch (error) {
    await app.close();
    throw listenFailure(error, settings);
  }
  // Only now, or a second copy that found its port busy would end the first one's link.
  const ownerSecret = await renewOwnerSecret(context);
  const url = urlOf(settings, app.server.address().port);
  const stopBackups = startDailyBackups(context, settings, app.log);
  return {
    url,
    ownerSecret,
    ownerLink: ownerSecret && ownerLink(settings.publicUrl ?? url, ownerSecret),
    settings,
    isNewKey,
    close: () => stopBackups().then(() => shutDown(app)),
  };
}
