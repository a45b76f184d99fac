import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { sql } from 'kysely';
import { describeAccount } from '../accounts/accounts.js';
import { freeBytesIn, MB } from '../database/diskSpace.js';
import { openDatabase, openSqliteFile, sqliteFileIn } from '../database/openDatabase.js';
import { readServerKey, writeKeyFile } from '../encryption/masterKey.js';
import { SetupError } from '../errors.js';
import { storageSettings } from '../settings.js';
import { copyTables } from './copyTables.js';
import { listDeletions } from './deletions.js';

// A backup leaves this much of its disk free, since the database may be on the same one.
const SPARE_BYTES = 256 * MB;

const nothingToBackUp = (where) =>
  new SetupError(`There is nothing to back up: no server has used ${where}.`);

export async function checkIntegrity(backup, file) {
  const { rows } = await sql`pragma integrity_check(1)`.execute(backup);
  if (rows[0].integrityCheck !== 'ok') throw new SetupError(`The backup ${file} is damaged.`);
}

// Reads the file afresh, and opens each shop in it with the key. Gives the number of shops.
async function checkBackup(file, masterKey) {
  const { db, close } = await openSqliteFile(file);
  try {
    await checkIntegrity(db, file);
    const accounts = await db.selectFrom('accounts').selectAll().where('deletedAt', 'is', null).execute();
    for (const account of accounts) await describeAccount(db, masterKey, account);
    return accounts.length;
  } finally {
    await close();
  }
}

// The file gets its name only when it is whole and checked, so that a failed backup can't pass for a good one.
async function writeBackup(source, file, masterKey, freeBytes) {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  function checkRoom(bytes = 0) {
    const missingMb = Math.ceil((bytes + SPARE_BYTES - freeBytes(dirname(file))) / MB);
    if (missingMb > 0)
      throw new SetupError(`A backup needs at least ${missingMb} MB more room in ${dirname(file)}.`);
  }
  const stored = source.db.selectFrom('accounts').select((eb) => eb.fn.sum('storedBytes').as('bytes'));
  checkRoom(Number((await stored.executeTakeFirst()).bytes));

  const folder = mkdtempSync(`${file}.unfinished-`);
  try {
    const draft = join(folder, 'backup.db');
    writeFileSync(draft, '', { mode: 0o600 });
    const copy = await openSqliteFile(draft);
    try {
      // A write-ahead log would hold a second copy of everything until the end.
      await sql`pragma journal_mode = DELETE`.execute(copy.db);
      await copy.db
        .transaction()
        .execute((tx) => source.readSnapshot((snapshot) => copyTables(snapshot, tx, checkRoom)));
    } finally {
      await copy.close();
    }
    const shops = await checkBackup(draft, masterKey);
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
    const shops = await writeBackup(source, file, masterKey, options.freeBytes ?? freeBytesIn);
    await listDeletions(source.db, { backupDir: dirname(file) });
    return { shops, masterKeyFile: settings.masterKeyFile };
  } finally {
    await source.close();
  }
}
