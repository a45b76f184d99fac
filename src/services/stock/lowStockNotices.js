import groupBy from 'lodash/groupBy.js';
import { businessDay } from '../../core/calendar/businessDay.js';
import { FILLING } from '../sync/position.js';
import { createExpiring } from './expiring.js';
import { createLowStock } from './lowStock.js';

// More than today is kept, because a clock that is put right goes back to a day that has had its notices.
const DAYS_KEPT = 7;

// What the last notice told of: each key, with the quantity that it gave.
const SHOWN = 'shownNotice';

export function createLowStockNotices({ store, clock, use }) {
  const lowStock = use(createLowStock);
  let noticed = { day: null, keys: new Set() };

  const record = (day, keys) =>
    store.write(async (tx) => {
      await tx.run(
        `DELETE FROM stockNotices
         WHERE day < (SELECT DISTINCT day FROM stockNotices WHERE day < ? ORDER BY day DESC LIMIT 1 OFFSET ?)`,
        [day, DAYS_KEPT - 1],
      );
      const added = await tx.all(
        'INSERT OR IGNORE INTO stockNotices SELECT ?, value FROM json_each(?) RETURNING productId',
        [day, JSON.stringify(keys)],
      );
      return new Set(added.map(({ productId }) => productId));
    });

  // All that a notice could tell of now, as { key, kind, product, qtyMilli }.
  async function concerns() {
    const lots = Object.values(groupBy(await use(createExpiring).list(), 'product.id'));
    return [
      ...lowStock
        .products()
        .map((product) => ({ key: product.id, kind: 'low', product, qtyMilli: product.stockMilli })),
      ...lots.map(([lot]) => ({ ...lot, key: `expiring/${lot.product.id}`, kind: 'expiring' })),
    ];
  }

  // The concerns that have had no notice today. They are recorded before any notice is shown,
  // so a crash can lose one but never repeat it.
  async function claimDue() {
    // A new device gets products before their moves, and meanwhile everything looks sold out.
    if (await store.getLocal(FILLING)) return [];
    const all = await concerns();
    const day = businessDay(clock.now());
    if (noticed.day !== day) noticed = { day, keys: new Set() };
    const { keys } = noticed;
    const unseen = all.filter(({ key }) => !keys.has(key));
    if (unseen.length === 0) return [];
    const added = await record(
      day,
      unseen.map(({ key }) => key),
    );
    for (const { key } of unseen) keys.add(key);
    return unseen.filter(({ key }) => added.has(key));
  }

  // What is still true of the last notice, or null if all of it is. Selling more doesn't make it untrue.
  async function revised() {
    const shown = await store.getLocal(SHOWN);
    if (!shown) return null;
    const left = (await concerns()).filter(({ key }) => key in shown);
    const isTrue =
      left.length === Object.keys(shown).length && left.every(({ key, qtyMilli }) => qtyMilli <= shown[key]);
    return isTrue ? null : left;
  }

  // Shows what is due, or else corrects or removes the last notice. `wordsFor(concerns)` gives a notice's text.
  async function update(notifier, wordsFor) {
    const due = await claimDue();
    const told = due.length > 0 ? due : await revised();
    if (!told) return;
    if (told.length === 0) await notifier.dismiss();
    else if (due.length > 0 || (await notifier.isShown())) await notifier.show(wordsFor(told));
    const shown = Object.fromEntries(told.map(({ key, qtyMilli }) => [key, qtyMilli]));
    await store.write((tx) => tx.setLocal(SHOWN, told.length > 0 ? shown : null));
  }

  return { claimDue, update };
}
