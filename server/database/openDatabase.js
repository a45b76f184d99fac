import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { Migrator } from 'kysely';
import { SetupError } from '../errors.js';
import { openPostgres, openSqlite } from './engines.js';
import { migrationsFor } from './migrations.js';

export const sqliteFileIn = (dataDir) => join(dataDir, 'server.db');

async function openMigrated(name, open) {
  let database;
  try {
    database = open();
    const provider = { getMigrations: async () => migrationsFor(database.bytesType) };
    const { error } = await new Migrator({ db: database.db, provider }).migrateToLatest();
    if (error) throw error;
    return database;
  } catch (error) {
    await database?.close();
    const isNewer = /previously executed migration .* is missing/.test(error.message);
    const reason = isNewer ? 'a newer version of this program wrote it' : error.message || error.code;
    throw new SetupError(`Could not open ${name}: ${reason}.`, { cause: error });
  }
}

export const openSqliteFile = (file, name = file) => openMigrated(name, () => openSqlite(file));

// Opens the database that the settings name, at the latest schema.
export function openDatabase({ inMemory, databaseUrl, dataDir }) {
  if (inMemory) return openSqliteFile(':memory:');
  if (databaseUrl) return openMigrated('the database at DATABASE_URL', () => openPostgres(databaseUrl));
  return openMigrated(sqliteFileIn(dataDir), () => {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    return openSqlite(sqliteFileIn(dataDir));
  });
}
