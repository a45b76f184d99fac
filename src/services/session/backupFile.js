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

export async function saveBackupFile({ store, clock, device }, { files, cipher, password, onProgress }) {
  const last = { madeAt: clock.now() };

  async function fill(reader, write) {
    const add = await beginSealedFile(cipher, password, write);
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
    Object.assign(last, await reader.first('SELECT coalesce(max(id), 0) AS outboxId FROM outbox'));
  }

  await files.saveInPieces(
    { name: `shop-${businessDay(last.madeAt)}${BACKUP_EXTENSION}`, mimeType: 'application/octet-stream' },
    (write) => store.read((reader) => fill(reader, write)),
  );
  await store.write((tx) => tx.setLocal(LAST_BACKUP_FILE, last));
}

// Fills a new database, and opens it only when it is whole. So no shop is ever overwritten.
export const restoreBackupFile = (session, { file, cipher, password, onProgress }) =>
  session.change(async (steps) => {
    const parts = readSealedFile(cipher, password, file);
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
      await store.write(followCorrections);
      // None of it is in the outbox, and signing in must upload it all.
      await beginResend(store);
      await store.write((tx) => tx.setLocal(LAST_BACKUP_FILE, { madeAt: about.madeAt }));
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
