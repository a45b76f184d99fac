// An identity says who may sign in to an account: the holder of the owner link, or one Google user.
import { createHash, randomBytes } from 'node:crypto';
import { v4 } from 'uuid';

export const LINK_IDENTITY = 'link';

export const googleIdentity = (sub) => `google:${createHash('sha256').update(sub).digest('base64url')}`;

const SALT_BYTES = 6;

function accountIdFrom(salt, identity) {
  const proof = createHash('sha256').update(salt).update(identity).digest();
  return v4({ random: Buffer.concat([salt, proof]) });
}

// An account's id is a salt and a hash of its identity. A server that has lost the account can then
// still tell its owner from another person signing in on the same device.
export const newAccountId = (identity) => accountIdFrom(randomBytes(SALT_BYTES), identity);

export function wasMadeFor(accountId, identity) {
  const salt = Buffer.from(accountId.replaceAll('-', ''), 'hex').subarray(0, SALT_BYTES);
  return accountIdFrom(salt, identity) === accountId;
}

const traceOf = (accountId, identity) =>
  `former:${createHash('sha256').update(accountId).update(identity).digest('base64url')}`;

// What a deleted account keeps in place of its identity. The id of a shop begun by link says nothing of a
// Google account attached later, so such a shop keeps a hash that nobody can sign in with.
export const identityAfterDeletion = ({ id, identity }) =>
  identity === LINK_IDENTITY || wasMadeFor(id, identity) ? null : traceOf(id, identity);

export const wasDeletedBy = (account, identity) =>
  account.deletedAt !== null &&
  (wasMadeFor(account.id, identity) || account.identity === traceOf(account.id, identity));
