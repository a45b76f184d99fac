import { isOwnCode } from '../../src/core/session/ownDeviceCode.js';
import { createAccount, describeAccount, findAccount, updateAccount } from '../accounts/accounts.js';
import { deviceCodeOf, deviceNoOf, forgottenCodes } from '../accounts/deviceCodes.js';
import { LINK_IDENTITY, newAccountId, wasDeletedBy, wasMadeFor } from '../accounts/identity.js';
import { lockAccount, lockServer } from '../database/locks.js';
import { ApiError } from '../errors.js';
import { isOwnerLinkOn, setOwnerSecret } from './ownerLink.js';
import { hashOf } from './secrets.js';
import { spendDeviceSecret, startSession } from './sessions.js';

// An update that changes nothing, as in lockAccount: it waits for a deletion in hand, and then finds no row.
const lockAccountOf = (tx, identity) =>
  tx
    .updateTable('accounts')
    .set({ identity })
    .where('identity', '=', identity)
    .returningAll()
    .executeTakeFirst();

async function deviceCodeFor(tx, account, held, random) {
  if (!held) {
    await updateAccount(tx, account.id, { devicesIssued: account.devicesIssued + 1 });
    return deviceCodeOf(account.devicesIssued + 1);
  }
  if (isOwnCode(held.deviceCode)) return held.deviceCode;
  // A code that the server has forgotten giving out means that it may have forgotten later ones too.
  const heldNo = deviceNoOf(held.deviceCode);
  if (heldNo > account.devicesIssued) {
    await updateAccount(tx, account.id, { devicesIssued: heldNo + forgottenCodes(random) });
  }
  return held.deviceCode;
}

// Of the databases that the device already has, each an { accountId, deviceCode }: the id of this owner's that
// the server has lost, and of the one that this owner deleted. Another person on the device can neither claim
// such an account nor learn what became of it.
async function fateOf(tx, identity, copies) {
  const ids = copies.map(({ accountId }) => accountId);
  const found = ids.length
    ? await tx.selectFrom('accounts').selectAll().where('id', 'in', ids).execute()
    : [];
  const known = new Map(found.map((account) => [account.id, account]));
  return {
    lostId: ids.find((id) => !known.has(id) && wasMadeFor(id, identity)),
    deletedId: ids.find((id) => known.has(id) && wasDeletedBy(known.get(id), identity)),
  };
}

async function signIn(tx, { masterKey, clock, random }, identity, { held, heldEarlier = [] }) {
  const copies = held ? [held, ...heldEarlier] : heldEarlier;
  let account = await lockAccountOf(tx, identity);
  const { lostId, deletedId = null } = await fateOf(tx, identity, copies);
  account ??= await createAccount(tx, masterKey, {
    id: lostId ?? newAccountId(identity),
    identity,
    createdAt: clock(),
  });
  const ownCopy = copies.find(({ accountId }) => accountId === account.id);
  return {
    ...(await startSession(tx, clock(), account.id)),
    deviceCode: await deviceCodeFor(tx, account, ownCopy, random),
    account: await describeAccount(tx, masterKey, account),
    heldAccountDeleted: Boolean(held) && held.accountId === deletedId,
    deletedAccountId: deletedId,
  };
}

export const signInByLink = (context, { secret, ...copies }) =>
  context.db.transaction().execute(async (tx) => {
    const { ownerSecretHash } = await lockServer(tx);
    const isOwners = ownerSecretHash === hashOf(secret) && (await isOwnerLinkOn(tx, context.google));
    const identity = isOwners ? LINK_IDENTITY : await spendDeviceSecret(tx, context.clock(), secret);
    if (!identity) throw new ApiError('sign_in_failed', 'This link is unknown, used or out of date.');
    return signIn(tx, context, identity, copies);
  });

export async function signInWithGoogle(context, { idToken, ...copies }) {
  const { identity, email } = await context.google.userOf(idToken);
  return context.db.transaction().execute(async (tx) => {
    await lockServer(tx);
    return { ...(await signIn(tx, context, identity, copies)), email };
  });
}

export async function attachGoogle({ db, google, masterKey }, accountId, idToken) {
  const { identity } = await google.userOf(idToken);
  return db.transaction().execute(async (tx) => {
    await lockServer(tx);
    const account = await lockAccount(tx, accountId);
    // The same identity again is a retry after a lost reply.
    if (account.identity !== identity) {
      if (account.identity !== LINK_IDENTITY || (await findAccount(tx, 'identity', identity))) {
        throw new ApiError(
          'google_in_use',
          'That Google account has a shop, or this shop has a Google account.',
        );
      }
      await updateAccount(tx, accountId, { identity });
      await setOwnerSecret(tx, null);
    }
    return describeAccount(tx, masterKey, { ...account, identity });
  });
}
