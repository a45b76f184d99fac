import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe } from 'node:test';
import pg from 'pg';

const { TEST_DATABASE_URL } = process.env;

export const SKIP_WITHOUT_POSTGRES =
  !TEST_DATABASE_URL && 'ran on SQLite only: set TEST_DATABASE_URL to test PostgreSQL too';

const cleanUps = new WeakMap();

// Like t.after, but last in, first out: a server must stop before its database is removed.
export function cleanUp(t, step) {
  if (!cleanUps.has(t)) {
    cleanUps.set(t, []);
    t.after(async () => {
      for (const pending of cleanUps.get(t)) await pending();
    });
  }
  cleanUps.get(t).unshift(step);
}

export function tempFolder(t) {
  const folder = mkdtempSync(join(tmpdir(), 'server-test-'));
  cleanUp(t, () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export async function administerPostgres(statement, values) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  return client.query(statement, values).finally(() => client.end());
}

// Each gives the server options for a new, empty database that lasts as long as the test.
export const sqlite = async (t) => ({ dataDir: join(tempFolder(t), 'data') });

export async function postgres(t) {
  const url = new URL(TEST_DATABASE_URL);
  const name = `server_test_${randomBytes(8).toString('hex')}`;
  url.pathname = name;
  await administerPostgres(`CREATE DATABASE ${name}`);
  cleanUp(t, () => administerPostgres(`DROP DATABASE ${name} WITH (FORCE)`));
  return { ...(await sqlite(t)), databaseUrl: url.href };
}

export function describeOnEachEngine(title, defineTests) {
  describe(`${title}, on SQLite`, () => defineTests(sqlite));
  describe(`${title}, on PostgreSQL`, { skip: SKIP_WITHOUT_POSTGRES }, () => defineTests(postgres));
}
