import { createListeners } from '../../utils/listeners.js';
import { settleStock } from '../stock/settleStock.js';
import { migrate } from './migrate.js';
import { MIGRATIONS } from './migrations/index.js';
import { readColumns, takeInNewerRows } from './newerRows.js';
import { createQueue } from './queue.js';
import { createReader } from './reader.js';
import { inTransaction } from './transaction.js';
import { createWriter } from './writer.js';

// All database work waits in one queue, because expo-sqlite mixes up transactions that overlap. Only reads
// overlap, to share their trips to the database's thread.
// Inside `write` and `read`, use the argument: a call on the store itself would wait for ever.
export async function openStore({ database, clock, newId, deviceCode }) {
  await migrate(database, MIGRATIONS, async (changeTables) => {
    const { tx, changes } = createWriter({ database, clock, newId, deviceCode });
    const columnsBefore = await readColumns(tx);
    await changeTables();
    await takeInNewerRows(tx, columnsBefore);
    await settleStock(tx, changes);
  });
  const listeners = createListeners();
  const queue = createQueue();
  let waitingWrites = 0;

  return {
    ...createReader((sql, params) => queue.shared(() => database.all(sql, params))),

    // Several queries that see one state of the data.
    read: (work) => queue.shared(() => work(createReader(database.all))),

    // One transaction and one outbox group. Resolves after the commit.
    async write(work) {
      const { tx, fillOutbox, changes } = createWriter({ database, clock, newId, deviceCode });
      waitingWrites += 1;
      const result = await queue.alone(() => {
        waitingWrites -= 1;
        return inTransaction(database, async () => {
          const outcome = await work(tx);
          await settleStock(tx, changes);
          await fillOutbox();
          return outcome;
        });
      });
      listeners.emit(changes);
      return result;
    },

    // Long background work asks this, and gives way.
    isWriteWaiting: () => waitingWrites > 0,

    // After each commit: { products: [rows], outbox: [], aLocalKey: [] }, with a key for each thing changed.
    subscribe: listeners.subscribe,

    close: () => queue.alone(() => database.close()),
  };
}
