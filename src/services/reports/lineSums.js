import { addDays } from '../../core/calendar/businessDay.js';
import { numbered } from '../../utils/numbered.js';

const sums = (fields) => fields.map((field) => `sum(sold.${field}) AS ${field}`);

const MARGIN = ['taxablePaise', 'costedPaise', 'costPaise'];

// A return counts against the day that it was made. Damaged goods keep their cost.
const RETURNED_MARGIN = `
  -line.taxablePaise, iif(costPaise IS NULL, 0, -line.taxablePaise), iif(damaged, 0, -coalesce(costPaise, 0))`;
const RETURNED_LINES = `
  returns JOIN returnLines AS line ON returnId = returns.id WHERE day BETWEEN ?1 AND ?2 AND status = 'active'`;

// Net of returns. Those that took no tax back are in a row whose rate is null.
export function readRateSums(reader, { from, to }) {
  const fields = [...MARGIN, 'cgstPaise', 'sgstPaise', 'igstPaise', 'lineDiscountPaise'];
  return reader.all(
    ...numbered(
      `SELECT gstRateBp, ${sums(fields)} FROM (
       SELECT gstRateBp, ${fields} FROM dayRateSales WHERE day BETWEEN ?1 AND ?2 AND lineCount > 0
       UNION ALL
       SELECT iif(outsideGst, NULL, gstRateBp), ${RETURNED_MARGIN}, -line.cgstPaise, -line.sgstPaise, -line.igstPaise, 0
       FROM ${RETURNED_LINES}) AS sold
     GROUP BY gstRateBp ORDER BY gstRateBp`,
      [from, to],
    ),
  );
}

const soldOn = (days) => `
  SELECT coalesce(productId, name), unit, (qtyMilli * coalesce(packFactorMilli, 1000) + 500) / 1000, payablePaise,
    line.taxablePaise, iif(unitCostPaise IS NULL, 0, line.taxablePaise),
    coalesce((unitCostPaise * qtyMilli + 500) / 1000, 0)
  FROM bills JOIN billLines AS line ON billId = bills.id WHERE ${days} AND status = 'active'`;

const ITEM_FIELDS = ['qtyMilli', 'revenuePaise', ...MARGIN];

// The whole months from ?3 up to ?4 come from their cache, and only the days at either end from bills.
// An item goes by its present name and category, and merged products count as one.
const ITEMS = `
  SELECT coalesce(keptId, item) AS item, sold.unit, coalesce(products.name, item) AS name,
    categories.name AS category, ${sums(ITEM_FIELDS)}
  FROM (
    SELECT item, unit, ${sums(ITEM_FIELDS)} FROM (
      SELECT item, unit, ${ITEM_FIELDS} FROM monthItemSales
      WHERE month >= substr(?3, 1, 7) AND month < substr(?4, 1, 7) AND lineCount > 0
      UNION ALL ${soldOn('day >= ?1 AND day < ?3')}
      UNION ALL ${soldOn('day >= ?4 AND day <= ?2')}
      UNION ALL SELECT coalesce(productId, name), unit, -qtyMilli, -payablePaise, ${RETURNED_MARGIN}
      FROM ${RETURNED_LINES}) AS sold
    GROUP BY item, unit) AS sold
  LEFT JOIN mergedRecords ON mergedRecords.id = item
  LEFT JOIN products ON products.id = coalesce(keptId, item)
  LEFT JOIN categories ON categories.id = categoryId AND NOT categories.deleted
  GROUP BY 1, 2`;

function itemParams({ from, to }) {
  const monthStart = (day) => `${day.slice(0, 7)}-01`;
  const wholeFrom = from === monthStart(from) ? from : monthStart(addDays(monthStart(from), 31));
  const wholeUntil = monthStart(addDays(to, 1));
  return wholeFrom < wholeUntil ? [from, to, wholeFrom, wholeUntil] : [from, to, from, from];
}

export const readItemSums = (reader, period) => reader.all(...numbered(ITEMS, itemParams(period)));

export async function readTopSellers(reader, period, limit) {
  const ranked = (ranking, order) => `
    SELECT * FROM (
      SELECT '${ranking}' AS ranking, * FROM items WHERE qtyMilli > 0 ORDER BY ${order}, item, unit LIMIT ${limit})`;
  const [items, params] = numbered(ITEMS, itemParams(period));
  const rows = await reader.all(
    `WITH items AS MATERIALIZED (${items})
     ${ranked('quantity', `qtyMilli * iif(unit IN ('g', 'ml'), 1, 1000) DESC, revenuePaise DESC`)}
     UNION ALL ${ranked('revenue', 'revenuePaise DESC')}`,
    params,
  );
  const by = (wanted) => rows.filter(({ ranking }) => ranking === wanted).map(({ ranking, ...row }) => row);
  return { quantity: by('quantity'), revenue: by('revenue') };
}
