import { randomUUID } from 'node:crypto';
import { accountDeleted, lockAccount } from '../database/locks.js';
import { ApiError } from '../errors.js';
import { hashOf, newSecret } from './secrets.js';

const HOUR_MS = 60 * 60 * 1000;
const LIFETIME_MS = { access: HOUR_MS, refresh: 365 * 24 * HOUR_MS };

const tokensOf = (tx, accountId) => tx.deleteFrom('tokens').where('accountId', '=', accountId);

async function issueTokens(tx, nowMs, { accountId, sessionId, parentHash = null }) {
  const token = newSecret();
  const refreshToken = newSecret();
  const row = (kind, secret) => ({
    hash: hashOf(secret),
    kind,
    accountId,
    sessionId,
    parentHash,
    expiresAt: nowMs + LIFETIME_MS[kind],
  });
  await tokensOf(tx, accountId).where('expiresAt', '<=', nowMs).execute();
  await tx
    .insertInto('tokens')
    .values([row('access', token), row('refresh', refreshToken)])
    .execute();
  return { token, refreshToken };
}

async function findSession(db, nowMs, kind, secret) {
  const found = await db
    .selectFrom('tokens')
    .innerJoin('accounts', 'accounts.id', 'tokens.accountId')
    .selectAll('accounts')
    .select(['sessionId', 'expiresAt'])
    .where((eb) => eb.and({ hash: hashOf(secret), kind }))
    .executeTakeFirst();
  // However old the token, a device must learn that its account is gone.
  if (found && found.deletedAt !== null) throw accountDeleted();
  if (!found || found.expiresAt <= nowMs) {
    throw new ApiError('unauthorized', 'The token is missing, expired or revoked.');
  }
  return { id: found.sessionId, account: found };
}

export const startSession = (tx, nowMs, accountId) =>
  issueTokens(tx, nowMs, { accountId, sessionId: randomUUID() });

export const authenticate = ({ db, clock }, token) => findSession(db, clock(), 'access', token);

// Using a refresh token ends the ones before it. It stays good itself, as do all its successors,
// because the device may get any of their replies, or none.
export async function refreshSession({ db, clock }, refreshToken) {
  const { id: sessionId, account } = await findSession(db, clock(), 'refresh', refreshToken);
  const hash = hashOf(refreshToken);
  return db.transaction().execute(async (tx) => {
    await lockAccount(tx, account.id);
    // Again under the lock, so that a refresh can't outlive a sign-out that it raced.
    await findSession(tx, clock(), 'refresh', refreshToken);
    await tokensOf(tx, account.id)
      .where((eb) => eb.and({ sessionId, kind: 'refresh' }))
      .where('hash', '!=', hash)
      .where((eb) => eb.or([eb('parentHash', 'is', null), eb('parentHash', '!=', hash)]))
      .execute();
    return issueTokens(tx, clock(), { accountId: account.id, sessionId, parentHash: hash });
  });
}

const endSessions = (db, session, comparison) =>
  db.transaction().execute(async (tx) => {
    await lockAccount(tx, session.account.id);
    await tokensOf(tx, session.account.id).where('sessionId', comparison, session.id).execute();
  });

export const endSession = ({ db }, session) => endSessions(db, session, '=');

export const endOtherSessions = ({ db }, session) => endSessions(db, session, '!=');
