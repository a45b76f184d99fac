import { copyFileSync, chmodSync, existsSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { countShops, SHOP_DATA_TABLES } from '../accounts/accounts.js';
import { lockServer } from '../database/locks.js';
import { openDatabase, openSqliteFile } from '../database/openDatabase.js';
import { keyFileHolds, readMatchingKey, writeKeyFile } from '../encryption/masterKey.js';
import { SetupError } from '../errors.js';
import { storageSettings } from '../settings.js';
import { checkIntegrity } from './backup.js';
import { copyTables } from './copyTables.js';
import { readDeletions } from './deletions.js';
import { reconcile } from './reconcile.js';

// Works on a copy, because opening an older release's backup migrates it.
async function withBackup(file, read) {
  if (!existsSync(file)) throw new SetupError(`There is no backup at ${file}.`);
  const folder = mkdtempSync(join(tmpdir(), 'restore-'));
  try {
    const copy = join(folder, 'backup.db');
    copyFileSync(file, copy);
    chmodSync(copy, 0o600);
    const backup = await openSqliteFile(copy, `the backup ${file}`);
    return await read(backup.db).finally(backup.close);
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}

async function keyCheckOfSoundBackup(backup, file) {
  const { keyCheck } = await backup.selectFrom('server').select('keyCheck').executeTakeFirst();
  if (!keyCheck) throw new SetupError(`${file} is not a backup of this server.`);
  await checkIntegrity(backup, file);
  return keyCheck;
}

// A different key is set aside and not overwritten, since other backups may need it.
function installKey(file, key) {
  if (keyFileHolds(file, key)) return;
  if (existsSync(file)) renameSync(file, `${file}.replaced-${Date.now()}`);
  writeKeyFile(file, key);
}

async function replaceData(tx, backup, masterKey, { mayReplace, deletions, random }) {
  await lockServer(tx);
  if (!mayReplace && (await countShops(tx)) > 0) {
    throw new SetupError(
      "This server already has a shop's data. To replace it with the backup, add --replace.",
    );
  }
  const replaced = await tx.deleteFrom('accounts').returningAll().execute();
  for (const table of SHOP_DATA_TABLES) await tx.deleteFrom(table).execute();
  await copyTables(backup, tx);
  await reconcile(tx, masterKey, { replaced, deletions, random });
  // The last daily backup was of other data, so the next is due at once.
  await tx.updateTable('server').set({ backupTriedAt: null, backedUpAt: null, backupFile: null }).execute();
  return countShops(tx);
}

// Replaces the server's data with a backup's, in one transaction. `keyFile` is the backup's master key,
// where that is not the one that the server has.
export function restore(options, file, { keyFile, mayReplace = true } = {}) {
  const settings = storageSettings(options);
  return withBackup(file, async (backup) => {
    const keyCheck = await keyCheckOfSoundBackup(backup, file);
    const advice = "Give the backup's key with --key FILE.";
    const masterKey = readMatchingKey(keyFile ?? settings.masterKeyFile, keyCheck, advice);
    const deletions = [dirname(file), settings.backupDir].flatMap(readDeletions);

    const target = await openDatabase(settings);
    try {
      const shops = await target.db
        .transaction()
        .execute((tx) =>
          replaceData(tx, backup, masterKey, { mayReplace, deletions, random: options.random }),
        );
      installKey(settings.masterKeyFile, masterKey);
      await target.forgetDeleted();
      return { shops };
    } finally {
      await target.close();
    }
  });
}
