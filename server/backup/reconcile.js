// A backup is older than the database that it replaces. Some later events must not be undone with it.
import { createAccount, eraseAccount, findAccount, updateAccount } from '../accounts/accounts.js';
import { forgottenCodes } from '../accounts/deviceCodes.js';
import { LINK_IDENTITY } from '../accounts/identity.js';

async function deleteAgain(tx, account) {
  await tx
    .insertInto('accounts')
    .values({ id: account.id, devicesIssued: 0, lastCommitNo: 0 })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
  await eraseAccount(tx, account);
}

async function keepOwner(tx, masterKey, { id, identity, devicesIssued }) {
  const restored = await findAccount(tx, 'id', id);
  const isIdentityFree = !(await findAccount(tx, 'identity', identity));
  if (!restored) {
    // An owner who joined after the backup keeps an empty account, which the shop's devices fill again.
    if (isIdentityFree) await createAccount(tx, masterKey, { id, identity, devicesIssued });
    return;
  }
  // A Google account attached since the backup stays attached, so the owner link stays off.
  const wasAttached = restored.identity === LINK_IDENTITY && isIdentityFree;
  await updateAccount(tx, id, {
    identity: wasAttached ? identity : restored.identity,
    devicesIssued: Math.max(devicesIssued, restored.devicesIssued),
  });
}

// `replaced` is the accounts of the database as it was before the backup was copied in, and `deletions`
// those that the backup folder lists as deleted.
export async function reconcile(tx, masterKey, { replaced, deletions, random }) {
  const known = [...new Map([...replaced, ...deletions].map((account) => [account.id, account])).values()];
  const isDeleted = (account) => account.deletedAt !== null;
  const isGoogle = (account) => !isDeleted(account) && account.identity !== LINK_IDENTITY;
  // In this order, since each step can free an identity that a later one needs.
  for (const account of known.filter(isDeleted)) await deleteAgain(tx, account);
  for (const account of known.filter(isGoogle)) await keepOwner(tx, masterKey, account);
  const linkAccount = known.find((account) => account.identity === LINK_IDENTITY);
  if (linkAccount) await keepOwner(tx, masterKey, linkAccount);

  await tx
    .updateTable('accounts')
    .set((eb) => ({ devicesIssued: eb('devicesIssued', '+', forgottenCodes(random)) }))
    .execute();

  // Every session ends, or a phone that was cut off after the backup would be let in again.
  const deletedIds = tx.selectFrom('accounts').select('id').where('deletedAt', 'is not', null);
  await tx.deleteFrom('tokens').where('accountId', 'not in', deletedIds).execute();
}
