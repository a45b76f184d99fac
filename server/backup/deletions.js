// The backup folder lists every deleted account, so that a restore revives none even when the database is lost.
// Each has a file of its own, which lets several processes write at once.
import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { SetupError } from '../errors.js';

const listIn = (backupDir) => join(backupDir, 'deleted');
const namesIn = (list) =>
  existsSync(list) ? readdirSync(list).filter((name) => /^[\w-]+\.json$/.test(name)) : [];

export async function listDeletions(db, { inMemory, backupDir }) {
  if (inMemory) return;
  const list = listIn(backupDir);
  const listed = new Set(namesIn(list));
  const deleted = await db
    .selectFrom('accounts')
    .select(['id', 'identity', 'deletedAt'])
    .where('deletedAt', 'is not', null)
    .execute();
  for (const account of deleted.filter(({ id }) => !listed.has(`${id}.json`))) {
    mkdirSync(list, { recursive: true, mode: 0o700 });
    const draft = join(list, `${randomUUID()}.unfinished`);
    try {
      writeFileSync(draft, JSON.stringify(account), { mode: 0o600, flush: true });
      renameSync(draft, join(list, `${account.id}.json`));
    } finally {
      rmSync(draft, { force: true });
    }
  }
}

function readDeletion(file) {
  const text = readFileSync(file, 'utf8');
  try {
    const { id, identity = null, deletedAt } = JSON.parse(text);
    if (typeof id === 'string' && Number.isSafeInteger(deletedAt)) return { id, identity, deletedAt };
  } catch {
    // Told below, like any other damage.
  }
  throw new SetupError(
    `${file} should record a deleted shop, and is damaged. Without it that shop would return.`,
  );
}

export const readDeletions = (backupDir) =>
  namesIn(listIn(backupDir)).map((name) => readDeletion(join(listIn(backupDir), name)));
