// The backup of a shop that has no account. Its first part describes it, and the rest are shopParts.
import { businessDay } from '../../core/calendar/businessDay.js';
import { InputError } from '../../core/InputError.js';
import { MIGRATIONS } from '../database/migrations/index.js';
import { followCorrections } from '../purchases/purchaseRecords.js';
import { beginResend } from '../sync/resend.js';
import { LAST_BACKUP_FILE } from './backupReminder.js';
import { enterLocalCopy, newLocalCopy } from './localShops.js';
import { beginSealedFile, damaged, readSealedFile } from './sealedFile.js';
import { loadPart, shopParts, surveyShop } from './shopParts.js';

export const BACKUP_EXTENSION = '.shopbackup';

const readLastWork = (reader) => reader.first('SELECT coalesce(max(id), 0) AS outboxId FROM outbox');

// `sealing` is { cipher, password, onKeyProgress }. Neither the share sheet nor a download says whether the owner
// backed out, so `askIfKept` does. Resolves to its answer.
export async function saveBackupFile({ store, clock, device }, options) {
  const { files, onProgress, askIfKept = () => true, ...sealing } = options;
  const last = { madeAt: clock.now() };

  async function fill(reader, add) {
    const { partCount, deviceCodes } = await surveyShop(reader);
    const takenCodes = [device.deviceCode, ...deviceCodes];
    await add({
      version: MIGRATIONS.length,
      originId: device.accountId,
      madeAt: last.madeAt,
      takenCodes,
      partCount,
    });
    let done = 0;
    for await (const part of shopParts(reader)) {
      await add(part, { isPacked: 'images' in part });
      onProgress?.(++done / partCount);
    }
    Object.assign(last, await readLastWork(reader));
  }

  await files.saveInPieces(
    { name: `shop-${businessDay(last.madeAt)}${BACKUP_EXTENSION}`, mimeType: 'application/octet-stream' },
    async (write) => {
      const add = await beginSealedFile(sealing, write);
      await store.read((reader) => fill(reader, add));
    },
  );
  const isKept = await askIfKept();
  if (isKept) await store.write((tx) => tx.setLocal(LAST_BACKUP_FILE, last));
  return isKept;
}

// Fills a new database, and opens it only when it is whole. So no shop is ever overwritten.
export const restoreBackupFile = (session, { file, onProgress, ...sealing }) =>
  session.change(async (steps) => {
    const parts = readSealedFile(sealing, file);
    const { value: about } = await parts.next();
    if (!about) throw damaged();
    if (about.version > MIGRATIONS.length) throw new InputError('backupFile.newer');

    async function fill({ store }) {
      let done = 0;
      for await (const part of parts) {
        await store.write((tx) => loadPart(tx, part));
        done += 1;
        onProgress?.(done / about.partCount);
      }
      if (done !== about.partCount) throw damaged();
      // Signing in must upload it all. The profile goes first, since the server tells two shops apart by it.
      await store.write(async (tx) => tx.queue('shops', await tx.row('shops', about.originId)));
      await beginResend(store);
      await store.write(followCorrections);
      const last = { madeAt: about.madeAt, ...(await readLastWork(store)) };
      await store.write((tx) => tx.setLocal(LAST_BACKUP_FILE, last));
    }

    const copy = newLocalCopy(steps, about);
    await steps.saved.update(steps.saved.without(copy, { discard: true }));
    try {
      await steps.withCopy(copy, fill);
    } catch (error) {
      await steps.removeDiscarded();
      throw error;
    }
    await enterLocalCopy(steps, copy);
  });
