import { sql } from 'kysely';
import { lockAccount } from '../database/locks.js';
import { newWrappedKey } from '../encryption/accountKeys.js';
import { ApiError } from '../errors.js';
import { openRowPacking } from '../sync/rowPacking.js';
import { identityAfterDeletion, LINK_IDENTITY } from './identity.js';

const BY_ACCOUNT_ID = ['commits', 'images'];
export const SHOP_DATA_TABLES = ['syncedRows', ...BY_ACCOUNT_ID];

export const findAccount = (db, column, value) =>
  db.selectFrom('accounts').selectAll().where(column, '=', value).executeTakeFirst();

export const updateAccount = (tx, id, changes) =>
  tx.updateTable('accounts').set(changes).where('id', '=', id).execute();

// Only under the server's lock, so that no two get one number.
export const createAccount = (tx, masterKey, { id, identity, createdAt, devicesIssued = 0 }) =>
  tx
    .insertInto('accounts')
    .values({
      id,
      accountNo: sql`(select coalesce(max(account_no), 0) + 1 from accounts)`,
      identity,
      createdAt,
      devicesIssued,
      wrappedKey: newWrappedKey(masterKey, id),
      lastCommitNo: 0,
    })
    .returningAll()
    .executeTakeFirst();

export async function countShops(db) {
  const live = db.selectFrom('accounts').where('deletedAt', 'is', null);
  const { count } = await live.select((eb) => eb.fn.countAll().as('count')).executeTakeFirst();
  return count;
}

async function readShop(db, masterKey, account) {
  const row = await db
    .selectFrom('syncedRows')
    .select('sealed')
    .where((eb) => eb.and({ accountNo: account.accountNo, tableName: 'shops', rowId: account.id }))
    .executeTakeFirst();
  return row && openRowPacking(masterKey, account).open('shops', account.id, row.sealed);
}

export async function describeAccount(db, masterKey, account) {
  const shop = await readShop(db, masterKey, account);
  return {
    id: account.id,
    hasShop: shop !== undefined,
    signIn: account.identity === LINK_IDENTITY ? 'link' : 'google',
    shopName: shop?.name ?? null,
    // A claim holds only until a shop arrives, which may be another.
    originId: (shop ?? account).originId ?? null,
  };
}

// Gives an empty account to a shop that was begun with none. Under the lock, so that two such shops never mix.
export const claimAccount = ({ db, masterKey }, id, originId) =>
  db.transaction().execute(async (tx) => {
    const account = await describeAccount(tx, masterKey, await lockAccount(tx, id));
    const isEmpty = !account.hasShop && account.originId === null;
    if (!isEmpty && account.originId !== originId)
      throw new ApiError('other_shop', 'This account has another shop.');
    await updateAccount(tx, id, { originId });
    return { ...account, originId };
  });

// The account's token hashes stay, so that its other devices are told 410 and wipe their copies.
export async function eraseAccount(tx, { id, identity, deletedAt }) {
  const { accountNo } = await findAccount(tx, 'id', id);
  await tx.deleteFrom('syncedRows').where('accountNo', '=', accountNo).execute();
  for (const table of BY_ACCOUNT_ID) await tx.deleteFrom(table).where('accountId', '=', id).execute();
  await updateAccount(tx, id, {
    identity,
    wrappedKey: null,
    rowLayouts: null,
    originId: null,
    storedBytes: 0,
    deletedAt,
  });
}

export async function deleteAccount({ db, clock, forgetDeleted, listDeletions }, id) {
  await db.transaction().execute(async (tx) => {
    const account = await lockAccount(tx, id);
    await eraseAccount(tx, { id, identity: identityAfterDeletion(account), deletedAt: clock() });
  });
  await listDeletions();
  await forgetDeleted();
}
