import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { openDatabase, openSqliteFile, sqliteFileIn } from '../database/openDatabase.js';
import { readServerKey, writeKeyFile } from '../encryption/masterKey.js';
import { SetupError } from '../errors.js';
import { storageSettings } from '../settings.js';
import { copyTables, countShops } from './copyTables.js';

const nothingToBackUp = (where) =>
  new SetupError(`There is nothing to back up: no server has used ${where}.`);

// The file gets its name only when it is whole, so that a failed backup can't pass for a good one.
async function writeBackup(source, file) {
  mkdirSync(dirname(file), { recursive: true });
  const folder = mkdtempSync(`${file}.unfinished-`);
  try {
    const draft = join(folder, 'backup.db');
    writeFileSync(draft, '', { mode: 0o600 });
    const copy = await openSqliteFile(draft);
    const shops = await copy.db
      .transaction()
      .execute(async (tx) => {
        await source.readSnapshot((snapshot) => copyTables(snapshot, tx));
        return countShops(tx);
      })
      .finally(copy.close);
    renameSync(draft, file);
    return shops;
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}

// Writes one moment of the server's data to `file`, as a SQLite database whichever engine it came from.
// The server may be running. With `keyFile`, the master key is copied there.
export async function backUp(options, file, { keyFile } = {}) {
  const settings = storageSettings(options);
  const taken = [file, keyFile].find((path) => path && existsSync(path));
  if (taken) throw new SetupError(`${taken} already exists. Choose another name.`);
  if (!settings.databaseUrl && !existsSync(sqliteFileIn(settings.dataDir)))
    throw nothingToBackUp(settings.dataDir);

  const source = await openDatabase(settings);
  try {
    const { keyCheck } = await source.db.selectFrom('server').select('keyCheck').executeTakeFirst();
    if (!keyCheck) throw nothingToBackUp('this database');
    // Read even when it isn't copied: a backup whose key is already lost should fail today.
    const masterKey = readServerKey(settings.masterKeyFile, keyCheck);
    if (keyFile) writeKeyFile(keyFile, masterKey);
    return { shops: await writeBackup(source, file), masterKeyFile: settings.masterKeyFile };
  } finally {
    await source.close();
  }
}
