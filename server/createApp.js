import { readFileSync } from 'node:fs';
import Fastify from 'fastify';
import { createGoogleSignIn } from './auth/google.js';
import { listDeletions } from './backup/deletions.js';
import { openDatabase } from './database/openDatabase.js';
import { loadMasterKey } from './encryption/masterKey.js';
import { SetupError } from './errors.js';
import { api } from './http/api.js';
import { replyWithError } from './http/errorReplies.js';
import { createHealth } from './http/health.js';
import { refusePlainHttp } from './http/httpsOnly.js';
import { loggerOptions } from './http/logging.js';
import { registerRateLimits } from './http/rateLimits.js';
import { registerSecurityHeaders } from './http/securityHeaders.js';
import { stampReplies } from './http/versions.js';
import { registerWebApp } from './http/webApp.js';

// Pushes and images set their own, larger limits.
const BODY_LIMIT_BYTES = 16 * 1024;
// Long enough for an import to arrive over a slow mobile connection.
const REQUEST_TIMEOUT_MS = 15 * 60 * 1000;

function createFastify(settings) {
  const { tlsCertFile, tlsKeyFile, trustProxy } = settings;
  try {
    return Fastify({
      https: tlsCertFile && { cert: readFileSync(tlsCertFile), key: readFileSync(tlsKeyFile) },
      trustProxy,
      logger: loggerOptions(settings),
      bodyLimit: BODY_LIMIT_BYTES,
      requestTimeout: REQUEST_TIMEOUT_MS,
      ajv: { customOptions: { coerceTypes: false, allowUnionTypes: true } },
      frameworkErrors: replyWithError,
    });
  } catch (error) {
    throw new SetupError(`Check TLS_CERT_FILE, TLS_KEY_FILE and TRUST_PROXY: ${error.message}`, {
      cause: error,
    });
  }
}

// Puts the server together from complete settings. `context` is what its routes work with.
export async function createApp(settings) {
  const app = createFastify(settings);
  const { db, forgetDeleted, close } = await openDatabase(settings);
  app.addHook('onClose', close);
  try {
    const { masterKey, isNewKey } = await loadMasterKey(db, settings);
    const { clock, random, accountLimitMb, backupsOn } = settings;
    const context = {
      db,
      forgetDeleted,
      masterKey,
      clock,
      random,
      accountLimitMb,
      backupsOn,
      health: createHealth(db, settings),
      // The deletion stands even if it can't be listed now, and the daily backups try again.
      listDeletions: () =>
        listDeletions(db, settings).catch((err) =>
          app.log.error({ err }, 'could not list deletions in BACKUP_DIR'),
        ),
      google: createGoogleSignIn({ db, clock }, settings.google),
    };

    app.setErrorHandler(replyWithError);
    stampReplies(app, clock);
    app.addHook('onRequest', refusePlainHttp);
    await registerSecurityHeaders(app, settings);
    await registerRateLimits(app, settings);
    await registerWebApp(app, settings);
    await app.register(api, { context });
    return { app, context, isNewKey };
  } catch (error) {
    await app.close();
    throw error;
  }
}
