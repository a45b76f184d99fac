import chunk from 'lodash/chunk.js';
import { FIRST_TABLES } from '../../core/sync/protocol.js';
import { reverseLateMoves } from './lateMoves.js';
import { FILLING, readPosition, savePosition } from './position.js';

const PAGE_ROWS = 4_000;
const SLICE_ROWS = 500;
// Long enough for a slow phone to draw Bill Done.
const GIVE_WAY_MS = 1_500;
const GAVE_WAY = new Error('A write of the owner’s was waiting.');

// A page is saved whole or not at all, yet one commit can hold a whole import. So between slices it
// looks for a waiting write, such as a Confirm, and if there is one it rolls back and starts again later.
async function savePage({ store, pause }, tables, finish) {
  const slices = Object.entries(tables).flatMap(([table, rows]) =>
    chunk(rows, SLICE_ROWS).map((slice) => [table, slice]),
  );
  for (;;) {
    try {
      return await store.write(async (tx) => {
        for (const [table, rows] of slices) {
          if (store.isWriteWaiting()) throw GAVE_WAY;
          await tx.merge(table, rows);
        }
        await finish(tx);
      });
    } catch (error) {
      if (error !== GAVE_WAY) throw error;
      await pause(GIVE_WAY_MS);
    }
  }
}

// The next page downloads while this one is saved. The pause lets that request out, and any key press in.
async function eachPage({ api, pause }, start, save) {
  let page = await api.pull({ ...start, limit: PAGE_ROWS });
  while (page.more) {
    const next = api.pull({ ...start, mark: page.mark, cursor: page.cursor, limit: PAGE_ROWS });
    const [fetched, saved] = await Promise.allSettled([next, pause(0).then(() => save(page))]);
    if (saved.status === 'rejected') throw saved.reason;
    if (fetched.status === 'rejected') throw fetched.reason;
    page = fetched.value;
  }
  await save(page);
}

// The shop's row is saved last, because the app opens Billing as soon as it is there.
export async function pullProductsFirst(parts) {
  let shops = [];
  const { mark } = await readPosition(parts.store);
  await eachPage(parts, { mark, tables: FIRST_TABLES }, async (page) => {
    const { shops: pulledShops = shops, ...tables } = page.tables;
    shops = pulledShops;
    const filling = page.more ? { stage: 'products', share: page.progress } : { stage: 'history', share: 0 };
    await savePage(parts, page.more ? tables : { ...tables, shops }, async (tx) => {
      await savePosition(tx, { mark: page.mark });
      await tx.setLocal(FILLING, page.more || shops.length > 0 ? filling : null);
    });
  });
}

export async function pullChanges(parts) {
  const { store, clock, device } = parts;
  const isFilling = (await store.getLocal(FILLING)) !== null;
  await eachPage(parts, await readPosition(store), ({ tables, mark, cursor, more, progress }) =>
    savePage(parts, tables, async (tx) => {
      await reverseLateMoves(tx, tables.stockMoves ?? [], device.deviceCode);
      await savePosition(tx, { mark, cursor, ...(!more && { syncedAt: clock.now() }) });
      if (isFilling) await tx.setLocal(FILLING, more ? { stage: 'history', share: progress } : null);
    }),
  );
}
