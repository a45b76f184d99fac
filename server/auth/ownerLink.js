import { findAccount } from '../accounts/accounts.js';
import { LINK_IDENTITY } from '../accounts/identity.js';
import { lockServer } from '../database/locks.js';
import { hashOf, newLinkSecret } from './secrets.js';

// The link leads to the account that it made, or makes one on a server that is nobody else's.
export async function isOwnerLinkOn(db, google) {
  if (await findAccount(db, 'identity', LINK_IDENTITY)) return true;
  if (google) return false;
  const anyAccount = db.selectFrom('accounts').select('id').where('deletedAt', 'is', null).limit(1);
  return (await anyAccount.executeTakeFirst()) === undefined;
}

export const setOwnerSecret = (tx, secret) =>
  tx
    .updateTable('server')
    .set({ ownerSecretHash: secret && hashOf(secret) })
    .execute();

// Ends any earlier link, and gives the new one's secret, or null where the link is off.
export const renewOwnerSecret = ({ db, google }) =>
  db.transaction().execute(async (tx) => {
    await lockServer(tx);
    const secret = (await isOwnerLinkOn(tx, google)) ? newLinkSecret() : null;
    await setOwnerSecret(tx, secret);
    return secret;
  });
