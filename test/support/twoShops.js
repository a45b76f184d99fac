import { createTestClock, openTestShop } from './testShop.js';

// Two devices of one shop, on one clock, offline until `sync` swaps their outboxes. `reorder` may shuffle the rows.
export async function openTwoShops(profile = {}) {
  const clock = createTestClock();
  const shops = [
    await openTestShop({ shop: profile, clock }),
    await openTestShop({ shop: null, deviceCode: 'B2', clock }),
  ];

  async function sync(reorder = (rows) => rows) {
    for (const [from, to] of [shops, shops.toReversed()]) {
      const sent = await from.store.all('SELECT tableName, payload FROM outbox ORDER BY id');
      await from.store.write((tx) => tx.run('DELETE FROM outbox'));
      await to.store.write(async (tx) => {
        for (const { tableName, payload } of reorder(sent)) await tx.merge(tableName, [JSON.parse(payload)]);
      });
    }
  }

  await sync();
  return { shops, clock, sync };
}
