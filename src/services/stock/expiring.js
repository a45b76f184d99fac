import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { addDays, businessDay, dayStartMs } from '../../core/calendar/businessDay.js';
import { EXPIRING_DAYS, lotsLeft } from '../../core/purchases/expiry.js';
import { isOnShelf, valueAtCost } from '../../core/stock/valuation.js';
import { createCatalogue } from '../products/catalogue.js';
import { createProductMemo, keepUntilChanged } from './memos.js';
import { shelfIdsSql, stockBeforeSql } from './stockSql.js';

// Few enough that a bill never waits long behind one reading.
const PRODUCTS_PER_READ = 50;

const FIRST_EXPIRIES = `
  SELECT json_group_object(productId, day) AS days FROM (
    SELECT productId, min(expiryDay) AS day FROM purchaseItems INDEXED BY itemsByExpiry
    WHERE expiryDay IS NOT NULL GROUP BY productId)`;

// A lot is surely gone if the stock is no more than what came after it and sells after it. That leaves few to replay.
const MAYBE_LEFT = `
  SELECT asked.key AS id, min(item.day) AS day FROM json_each(?) AS asked
  CROSS JOIN purchaseItems AS item INDEXED BY itemsByProduct ON item.productId IN ${shelfIdsSql('asked.key')}
  WHERE item.expiryDay <= ? AND asked.value > (
    SELECT total(qtyMilli) FROM (
      SELECT qtyMilli FROM purchaseItems AS later
      WHERE later.productId = item.productId AND later.day > item.day AND coalesce(later.expiryDay >= item.expiryDay, 1)
      ORDER BY later.day DESC LIMIT 20))
  GROUP BY asked.key`;

const EVENTS = `
  SELECT asked.key AS id, deltaMilli, countedMilli,
    ${stockBeforeSql('asked.key', 'move.createdAt', 'move.id')} AS beforeMilli, (
      SELECT json_group_array(json_object(
        'purchaseId', purchaseId, 'position', position, 'supplierId', supplierId, 'expiryDay', expiryDay, 'qtyMilli', qtyMilli))
      FROM purchaseItems WHERE purchaseId = move.refId AND +productId = move.productId AND +expiryDay IS NOT NULL) AS lots
  FROM json_each(?) AS asked CROSS JOIN stockMoves AS move ON move.productId IN ${shelfIdsSql('asked.key')}
  WHERE reason IN ('purchase', 'damage') AND move.createdAt >= asked.value AND (reason = 'purchase' OR refId IS NULL)
  ORDER BY move.createdAt, move.id`;

const asEvent = ({ deltaMilli, countedMilli, beforeMilli, lots }) => ({
  deltaMilli,
  beforeMilli: countedMilli === null ? beforeMilli : 0,
  lots: JSON.parse(lots),
});

const asObject = (pairs) => JSON.stringify(Object.fromEntries(pairs));

export function createExpiring({ store, clock, use }) {
  const catalogue = use(createCatalogue);
  const firstExpiries = keepUntilChanged(store, ['purchases'], async () => ({
    days: JSON.parse((await store.first(FIRST_EXPIRIES)).days),
    lotsOf: createProductMemo(readLots),
  }));

  async function readLots(products, lastDay) {
    const lots = new Map();
    for (const some of chunk(products, PRODUCTS_PER_READ)) {
      const stock = new Map(some.map(({ id, stockMilli }) => [id, stockMilli]));
      const doubtful = await store.all(MAYBE_LEFT, [asObject(stock), lastDay]);
      const since = doubtful.map(({ id, day }) => [id, dayStartMs(day) - 1]);
      const events = since.length > 0 ? await store.all(EVENTS, [asObject(since)]) : [];
      for (const [id, own] of Object.entries(groupBy(events, 'id'))) {
        lots.set(
          id,
          lotsLeft(own.map(asEvent), stock.get(id)).filter(({ expiryDay }) => expiryDay <= lastDay),
        );
      }
    }
    return lots;
  }

  // The lots on the shelves that have expired or soon will, the earliest first, each with its product and value.
  async function list() {
    const lastDay = addDays(businessDay(clock.now()), EXPIRING_DAYS);
    const { days, lotsOf } = await firstExpiries.get();
    await catalogue.settled();
    const dated = Object.keys(days)
      .filter((id) => days[id] <= lastDay)
      .map((id) => catalogue.get(id));
    const products = [...new Set(dated)].filter((product) => product && isOnShelf(product));
    const lots = await lotsOf(products, lastDay);
    const valued = products.flatMap((product) =>
      (lots.get(product) ?? []).map((lot) => ({
        ...lot,
        id: `${lot.purchaseId}/${lot.position}`,
        product,
        valuePaise: valueAtCost(product, lot.qtyMilli),
      })),
    );
    return sortBy(valued, ['expiryDay', 'product.name']);
  }

  return { list, dispose: firstExpiries.dispose };
}
