// An account's pushes are numbered commits. A mark or a cursor is a commit's number and its random tag:
// a restored server reuses numbers, and only the tag shows that a commit is not the one a device saw.
import { randomBytes } from 'node:crypto';
import { updateAccount } from '../accounts/accounts.js';
import { ApiError } from '../errors.js';

const TAG_BYTES = 9;
const BEFORE_ANY_COMMIT = { commitNo: 0, tag: 'start', rowsSoFar: 0 };

export const markOf = ({ commitNo, tag }) => `${commitNo}.${tag}`;

export async function findCommit(db, accountId, commitNo) {
  if (commitNo === 0) return BEFORE_ANY_COMMIT;
  return db
    .selectFrom('commits')
    .select(['commitNo', 'tag', 'rowsSoFar'])
    .where((eb) => eb.and({ accountId, commitNo }))
    .executeTakeFirst();
}

export async function commitAt(db, accountId, mark) {
  if (!mark) return BEFORE_ANY_COMMIT;
  const number = /^(\d{1,15})\./.exec(mark)?.[1];
  const commit = number && (await findCommit(db, accountId, Number(number)));
  if (commit && markOf(commit) === mark) return commit;
  throw new ApiError(
    'server_restored',
    'The server does not know this mark. Push every row, and pull again.',
  );
}

// Only under the account's lock, so that commits become visible in the order of their numbers.
export async function addCommit(tx, accountId, previous, rowCount) {
  const commit = {
    commitNo: previous.commitNo + 1,
    tag: randomBytes(TAG_BYTES).toString('base64url'),
    rowsSoFar: previous.rowsSoFar + rowCount,
  };
  await tx
    .insertInto('commits')
    .values({ accountId, ...commit })
    .execute();
  await updateAccount(tx, accountId, { lastCommitNo: commit.commitNo });
  return commit;
}
