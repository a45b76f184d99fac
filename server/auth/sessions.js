import { randomUUID } from 'node:crypto';
import { DEVICE_LINK_MS } from '../../src/core/sync/protocol.js';
import { accountDeleted, lockAccount } from '../database/locks.js';
import { ApiError } from '../errors.js';
import { hashOf, newLinkSecret, newSecret } from './secrets.js';

const HOUR_MS = 60 * 60 * 1000;
const LIFETIME_MS = { access: HOUR_MS, refresh: 365 * 24 * HOUR_MS };

const unauthorized = () => new ApiError('unauthorized', 'The token is missing, expired or revoked.');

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
  if (!found || found.expiresAt <= nowMs) throw unauthorized();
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

const endSessions = (db, session, isEnding) =>
  db.transaction().execute(async (tx) => {
    await lockAccount(tx, session.account.id);
    await tokensOf(tx, session.account.id).where(isEnding).execute();
  });

export const endSession = ({ db }, session) =>
  endSessions(db, session, (eb) => eb('sessionId', '=', session.id));

export const endOtherSessions = ({ db }, session) =>
  endSessions(db, session, (eb) => eb('sessionId', '!=', session.id).or('kind', '=', 'device'));

// The secret of a link that signs in one more device. It is a token of its maker's session, and so ends with it.
export const issueDeviceSecret = ({ db, clock }, { id: sessionId, account: { id: accountId } }) =>
  db.transaction().execute(async (tx) => {
    await lockAccount(tx, accountId);
    // Under the lock, so that a link can't outlive a sign-out that it raced.
    const ofSession = tx
      .selectFrom('tokens')
      .select('hash')
      .where((eb) => eb.and({ accountId, sessionId }));
    if (!(await ofSession.executeTakeFirst())) throw unauthorized();
    await tokensOf(tx, accountId)
      .where((eb) => eb.and({ sessionId, kind: 'device' }))
      .execute();
    const secret = newLinkSecret();
    await tx
      .insertInto('tokens')
      .values({
        hash: hashOf(secret),
        kind: 'device',
        accountId,
        sessionId,
        expiresAt: clock() + DEVICE_LINK_MS,
      })
      .execute();
    return secret;
  });

// Uses up a device link, and gives the identity of its account, or undefined.
export async function spendDeviceSecret(tx, nowMs, secret) {
  const isLink = (eb) => eb.and({ hash: hashOf(secret), kind: 'device' }).and('expiresAt', '>', nowMs);
  const link = await tx
    .selectFrom('tokens')
    .innerJoin('accounts', 'accounts.id', 'tokens.accountId')
    .select('accountId')
    .where(isLink)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  if (!link) return undefined;
  const { identity } = await lockAccount(tx, link.accountId);
  const { numDeletedRows } = await tx.deleteFrom('tokens').where(isLink).executeTakeFirst();
  return numDeletedRows ? identity : undefined;
}
