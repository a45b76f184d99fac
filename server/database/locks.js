// Each transaction that writes begins with one of these locks. They are updates that change nothing,
// because that locks on both engines, and SQLite has no SELECT FOR UPDATE.
import { ApiError } from '../errors.js';

export const accountDeleted = () => new ApiError('account_deleted', 'This account has been deleted.');

// For changes to who owns which account. Take it before any account's lock.
export const lockServer = (tx) => tx.updateTable('server').set({ id: 1 }).returningAll().executeTakeFirst();

// Waits for the account's other writers, and so never writes to an account that was deleted meanwhile.
export async function lockAccount(tx, accountId) {
  const account = await tx
    .updateTable('accounts')
    .set((eb) => ({ lastCommitNo: eb.ref('lastCommitNo') }))
    .where('id', '=', accountId)
    .where('deletedAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
  if (!account) throw accountDeleted();
  return account;
}
