import { MB } from '../database/diskSpace.js';
import { ApiError } from '../errors.js';
import { updateAccount } from './accounts.js';

// What a row, an image or a commit takes beyond its content: its keys and their indexes.
export const RECORD_BYTES = 200;

// Counts a commit against the account's limit. `account` must have been read under its lock.
export async function chargeStorage(tx, { accountLimitMb }, account, addedBytes) {
  const storedBytes = account.storedBytes + addedBytes + RECORD_BYTES;
  if (storedBytes > accountLimitMb * MB) {
    throw new ApiError(
      'account_full',
      `An account may store ${accountLimitMb} MB here. See ACCOUNT_LIMIT_MB.`,
    );
  }
  await updateAccount(tx, account.id, { storedBytes });
}
