import { lockAccount } from '../database/locks.js';
import { newWrappedKey } from '../encryption/accountKeys.js';
import { identityAfterDeletion, LINK_IDENTITY } from './identity.js';

// The tables that hold a shop's data, each with an accountId.
export const SHOP_DATA_TABLES = ['syncedRows', 'commits', 'images'];

export const findAccount = (db, column, value) =>
  db.selectFrom('accounts').selectAll().where(column, '=', value).executeTakeFirst();

export const updateAccount = (tx, id, changes) =>
  tx.updateTable('accounts').set(changes).where('id', '=', id).execute();

export const createAccount = (tx, masterKey, { id, identity, devicesIssued = 0 }) =>
  tx
    .insertInto('accounts')
    .values({ id, identity, devicesIssued, wrappedKey: newWrappedKey(masterKey, id), lastCommitNo: 0 })
    .returningAll()
    .executeTakeFirst();

export async function describeAccount(db, { id, identity }) {
  const shop = await db
    .selectFrom('syncedRows')
    .select('rowId')
    .where((eb) => eb.and({ accountId: id, tableName: 'shops', rowId: id }))
    .executeTakeFirst();
  return { id, hasShop: shop !== undefined, signIn: identity === LINK_IDENTITY ? 'link' : 'google' };
}

// The account's token hashes stay, so that its other devices are told 410 and wipe their copies.
export async function eraseAccount(tx, { id, identity, deletedAt }) {
  for (const table of SHOP_DATA_TABLES) await tx.deleteFrom(table).where('accountId', '=', id).execute();
  await updateAccount(tx, id, { identity, wrappedKey: null, deletedAt });
}

export async function deleteAccount({ db, clock, forgetDeleted }, id) {
  await db.transaction().execute(async (tx) => {
    const account = await lockAccount(tx, id);
    await eraseAccount(tx, { id, identity: identityAfterDeletion(account), deletedAt: clock() });
  });
  await forgetDeleted();
}
