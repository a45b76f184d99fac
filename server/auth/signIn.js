import { createAccount, describeAccount, findAccount, updateAccount } from '../accounts/accounts.js';
import { deviceCodeOf, deviceNoOf, FORGOTTEN_CODES } from '../accounts/deviceCodes.js';
import { LINK_IDENTITY, newAccountId, wasDeletedBy, wasMadeFor } from '../accounts/identity.js';
import { lockAccount, lockServer } from '../database/locks.js';
import { ApiError } from '../errors.js';
import { isOwnerLinkOn, setOwnerSecret } from './ownerLink.js';
import { hashOf } from './secrets.js';
import { startSession } from './sessions.js';

// An update that changes nothing, as in lockAccount: it waits for a deletion in hand, and then finds no row.
const lockAccountOf = (tx, identity) =>
  tx
    .updateTable('accounts')
    .set({ identity })
    .where('identity', '=', identity)
    .returningAll()
    .executeTakeFirst();

async function deviceCodeFor(tx, account, held) {
  if (held?.accountId !== account.id) {
    await updateAccount(tx, account.id, { devicesIssued: account.devicesIssued + 1 });
    return deviceCodeOf(account.devicesIssued + 1);
  }
  // A code that the server has forgotten giving out means that it may have forgotten later ones too.
  const heldNo = deviceNoOf(held.deviceCode);
  if (heldNo > account.devicesIssued) {
    await updateAccount(tx, account.id, { devicesIssued: heldNo + FORGOTTEN_CODES });
  }
  return held.deviceCode;
}

// `held` is the { accountId, deviceCode } of the database that the device already has, if any.
async function signIn(tx, { masterKey, clock }, identity, held) {
  let account = await lockAccountOf(tx, identity);
  // Another person on the owner's device can neither claim the held account nor learn what became of it.
  const heldAccount = held && (await findAccount(tx, 'id', held.accountId));
  if (!account) {
    const wasLost = held && !heldAccount && wasMadeFor(held.accountId, identity);
    account = await createAccount(tx, masterKey, {
      id: wasLost ? held.accountId : newAccountId(identity),
      identity,
    });
  }
  return {
    ...(await startSession(tx, clock(), account.id)),
    deviceCode: await deviceCodeFor(tx, account, held),
    account: await describeAccount(tx, account),
    heldAccountDeleted: Boolean(heldAccount) && wasDeletedBy(heldAccount, identity),
  };
}

export const signInByLink = (context, { secret, held }) =>
  context.db.transaction().execute(async (tx) => {
    const { ownerSecretHash } = await lockServer(tx);
    if (ownerSecretHash !== hashOf(secret) || !(await isOwnerLinkOn(tx, context.google))) {
      throw new ApiError(
        'sign_in_failed',
        'This is not the link that the server showed when it last started.',
      );
    }
    return signIn(tx, context, LINK_IDENTITY, held);
  });

export async function signInWithGoogle(context, { idToken, held }) {
  const identity = await context.google.identityOf(idToken);
  return context.db.transaction().execute(async (tx) => {
    await lockServer(tx);
    return signIn(tx, context, identity, held);
  });
}

export async function attachGoogle({ db, google }, accountId, idToken) {
  const identity = await google.identityOf(idToken);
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
    return describeAccount(tx, { id: accountId, identity });
  });
}
