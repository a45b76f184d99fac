import { buildApp } from './buildApp.js';
import { openDatabase } from '../../../server/database/openDatabase.js';
import { startGoogleIssuer } from '../../fakes/googleIssuer.js';
import { createApiClient } from './apiClient.js';
import { cleanUp } from './engines.js';

// The real server with no socket. `owner()` signs in by its link.
export async function openServer(t, options = { inMemory: true }) {
  const { app, ownerSecret, backUpIfDue } = await buildApp({
    rateLimits: false,
    random: () => 0,
    ...options,
  });
  const close = () => app.close();
  cleanUp(t, close);
  const client = createApiClient(async (request) => {
    const { statusCode, headers, rawPayload } = await app.inject(request);
    return { status: statusCode, headers, bytes: rawPayload };
  });
  return {
    ...client,
    app,
    ownerSecret,
    backUpIfDue,
    close,
    owner: (held) => client.signInByLink(ownerSecret, held),
  };
}

export async function openIssuer(t, options) {
  const issuer = await startGoogleIssuer(options);
  cleanUp(t, issuer.close);
  return issuer;
}

// The same with Google sign-in on. `user(name)` signs in as that Google user.
export async function openGoogleServer(t, options = { inMemory: true }) {
  const issuer = await openIssuer(t, { clock: options.clock });
  const server = await openServer(t, { ...options, google: issuer.settings });
  return { ...server, issuer, user: (sub, held) => server.signInWithGoogle(issuer, sub, held) };
}

// The database itself, as its operator or a thief would see it.
export async function openStorage(t, storage) {
  const database = await openDatabase(storage);
  cleanUp(t, database.close);
  return database.db;
}

export function movableClock() {
  let nowMs = Date.UTC(2026, 0, 1);
  return Object.assign(() => nowMs, { advanceMinutes: (minutes) => (nowMs += minutes * 60_000) });
}
