import { chargeStorage, RECORD_BYTES } from '../accounts/storage.js';
import { lockAccount } from '../database/locks.js';
import { accountCipher } from '../encryption/accountKeys.js';
import { ApiError } from '../errors.js';
import { addCommit, findCommit } from '../sync/commits.js';

// How each kind of file begins, in hex.
const SIGNATURES = {
  'image/jpeg': /^ffd8ff/,
  'image/png': /^89504e470d0a1a0a/,
  'image/webp': /^52494646.{8}57454250/,
};
const SIGNATURE_BYTES = 12;

// The type comes from the bytes, so that nothing but an image is ever served back.
function imageTypeOf(bytes) {
  const start = bytes.toString('hex', 0, SIGNATURE_BYTES);
  const type = Object.keys(SIGNATURES).find((candidate) => SIGNATURES[candidate].test(start));
  if (!type) throw new ApiError('unsupported_type', 'The body is not a JPEG, PNG or WebP image.');
  return type;
}

export async function saveImage(context, account, id, bytes) {
  const { db, masterKey } = context;
  const contentType = imageTypeOf(bytes);
  const sealed = accountCipher(masterKey, account).sealImage(id, bytes);
  await db.transaction().execute(async (tx) => {
    const locked = await lockAccount(tx, account.id);
    const { numInsertedOrUpdatedRows } = await tx
      .insertInto('images')
      .values({ accountId: account.id, id, contentType, sealed })
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirst();
    if (!numInsertedOrUpdatedRows) return;
    await chargeStorage(tx, context, locked, sealed.length + RECORD_BYTES);
    // A commit with no rows, so that a device's next mark covers the image and a restore that loses it is noticed.
    await addCommit(tx, account.id, await findCommit(tx, account.id, locked.lastCommitNo), 0);
  });
}

export async function loadImage({ db, masterKey }, account, id) {
  const image = await db
    .selectFrom('images')
    .select(['contentType', 'sealed'])
    .where((eb) => eb.and({ accountId: account.id, id }))
    .executeTakeFirst();
  if (!image) throw new ApiError('not_found', 'This account has no such image.');
  return {
    contentType: image.contentType,
    bytes: accountCipher(masterKey, account).openImage(id, image.sealed),
  };
}
