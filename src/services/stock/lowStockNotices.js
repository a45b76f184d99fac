import { businessDay } from '../../core/calendar/businessDay.js';
import { createCatalogue } from '../products/catalogue.js';
import { FILLING } from '../sync/position.js';
import { createLowStock } from './lowStock.js';

// More than today is kept, because a clock that is put right goes back to a day that has had its notices.
const DAYS_KEPT = 7;

export function createLowStockNotices({ store, clock, use }) {
  const catalogue = use(createCatalogue);
  const lowStock = use(createLowStock);
  let noticed = { day: null, ids: new Set() };

  const record = (day, products) =>
    store.write(async (tx) => {
      await tx.run(
        `DELETE FROM stockNotices
         WHERE day < (SELECT DISTINCT day FROM stockNotices WHERE day < ? ORDER BY day DESC LIMIT 1 OFFSET ?)`,
        [day, DAYS_KEPT - 1],
      );
      const added = await tx.all(
        'INSERT OR IGNORE INTO stockNotices SELECT ?, value FROM json_each(?) RETURNING productId',
        [day, JSON.stringify(products.map(({ id }) => id))],
      );
      return new Set(added.map(({ productId }) => productId));
    });

  // The low products that have had no notice today. They are recorded before any notice is shown,
  // so a crash can lose one but never repeat it.
  async function claimDue() {
    // A new device gets products before their moves, and meanwhile everything looks sold out.
    if (await store.getLocal(FILLING)) return [];
    await catalogue.settled();
    const day = businessDay(clock.now());
    if (noticed.day !== day) noticed = { day, ids: new Set() };
    const { ids } = noticed;
    const unseen = lowStock.products().filter(({ id }) => !ids.has(id));
    if (unseen.length === 0) return [];
    const added = await record(day, unseen);
    for (const { id } of unseen) ids.add(id);
    return unseen.filter(({ id }) => added.has(id));
  }

  return { claimDue };
}
