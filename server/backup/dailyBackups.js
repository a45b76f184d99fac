import { execFile } from 'node:child_process';
import { existsSync, readdirSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { DAY_MS } from '../../src/core/calendar/businessDay.js';
import { countShops } from '../accounts/accounts.js';
import { lockServer } from '../database/locks.js';

const MINUTE_MS = 60_000;
// A shop's PC is off at night, so a backup is made when it is due and not at a set hour.
const LOOK_EVERY_MS = MINUTE_MS;
// How long the process that began a backup has it to itself, and so the wait after a failure.
const TURN_MS = 60 * MINUTE_MS;

const MAIN = fileURLToPath(new URL('../main.js', import.meta.url));

// Windows allows no colon in a name.
const nameOf = (databaseId, time) =>
  `daily-${databaseId}-${new Date(time).toISOString().slice(0, 19).replaceAll(':', '.')}Z.backup`;
const NAME = /^daily-(\w+)-([\d-]{10}T[\d.]{8}Z)\.backup(\.unfinished-\w+)?$/;

// Removes those of this database's daily backups for which `isUnwanted({ time, isUnfinished })`.
function removeOwn(backupDir, databaseId, isUnwanted) {
  for (const name of existsSync(backupDir) ? readdirSync(backupDir) : []) {
    const [, owner, moment, unfinished] = NAME.exec(name) ?? [];
    if (owner !== databaseId) continue;
    if (isUnwanted({ time: Date.parse(moment.replaceAll('.', ':')), isUnfinished: Boolean(unfinished) })) {
      rmSync(join(backupDir, name), { recursive: true, force: true });
    }
  }
}

const updateServer = (db, changes) => db.updateTable('server').set(changes).execute();

// Gives the database's id to the one process that is to make a backup now.
const takeTurn = (db, nowMs) =>
  db.transaction().execute(async (tx) => {
    const { databaseId, backedUpAt, backupTriedAt } = await lockServer(tx);
    // Either way round, so that a clock that was once ahead doesn't stop the backups.
    const isWithin = (ms, time) => time !== null && Math.abs(nowMs - time) < ms;
    if (isWithin(DAY_MS, backedUpAt) || isWithin(TURN_MS, backupTriedAt)) return null;
    if (backedUpAt === null && (await countShops(tx)) === 0) return null;
    await updateServer(tx, { backupTriedAt: nowMs });
    return databaseId;
  });

// In a process of its own, because copying and checking a large database would stall every request.
function runBackupCommand({ dataDir, databaseUrl = '', masterKeyFile }, file, { signal }) {
  const env = {
    ...process.env,
    DATA_DIR: dataDir,
    DATABASE_URL: databaseUrl,
    MASTER_KEY_FILE: masterKeyFile,
  };
  return promisify(execFile)(process.execPath, [MAIN, 'backup', file], { env, signal, windowsHide: true });
}

export async function backUpIfDue({ db, clock, forgetDeleted, listDeletions }, settings, signal) {
  const { backupsOn, backupDir, backupDays, writeBackup = runBackupCommand } = settings;
  await listDeletions();
  const nowMs = clock();
  const databaseId = backupsOn && (await takeTurn(db, nowMs));
  if (!databaseId) return;

  const backupFile = join(backupDir, nameOf(databaseId, nowMs));
  const keepTurn = setInterval(
    () => updateServer(db, { backupTriedAt: clock() }).catch(() => {}),
    TURN_MS / 4,
  );
  try {
    removeOwn(backupDir, databaseId, ({ isUnfinished }) => isUnfinished);
    await writeBackup(settings, backupFile, { signal });
  } catch (error) {
    if (signal?.aborted) return await updateServer(db, { backupTriedAt: null });
    await updateServer(db, { backupFailedAt: nowMs });
    throw error;
  } finally {
    clearInterval(keepTurn);
  }
  await updateServer(db, { backedUpAt: nowMs, backupFile, backupFailedAt: null });
  removeOwn(backupDir, databaseId, ({ time }) => time < nowMs - backupDays * DAY_MS);
  // A deletion can't empty SQLite's log while a backup reads it.
  await forgetDeleted();
}

// Gives a function that stops them.
export function startDailyBackups(context, settings, log) {
  const stopping = new AbortController();
  const { signal } = stopping;

  async function keepLooking() {
    while (!signal.aborted) {
      await backUpIfDue(context, settings, signal).catch((err) =>
        log.error({ err }, 'the daily backup failed'),
      );
      await sleep(LOOK_EVERY_MS, null, { signal, ref: false }).catch(() => {});
    }
  }

  const looking = keepLooking();
  return () => {
    stopping.abort();
    return looking;
  };
}

// What Settings may claim for this account. The folder is told only to the owner of a server's one shop.
export async function describeBackups({ db, backupsOn }, account) {
  const { backedUpAt, backupFile, backupFailedAt } = await db
    .selectFrom('server')
    .selectAll()
    .executeTakeFirst();
  const isInBackup = backedUpAt !== null && (account.createdAt ?? 0) <= backedUpAt;
  return {
    isOn: backupsOn,
    hasFailed: backupsOn && backupFailedAt !== null,
    madeAt: isInBackup ? backedUpAt : null,
    folder: isInBackup && (await countShops(db)) === 1 ? dirname(backupFile) : null,
  };
}
