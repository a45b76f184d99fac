const SOLD_LINES = `
  bills JOIN billLines AS line ON line.billId = bills.id WHERE day BETWEEN ? AND ? AND status = 'active'`;

export const readRateSums = (reader, { from, to }) =>
  reader.all(
    `SELECT gstRateBp, sum(line.taxablePaise) AS taxablePaise, sum(line.cgstPaise) AS cgstPaise,
       sum(line.sgstPaise) AS sgstPaise, sum(line.igstPaise) AS igstPaise,
       sum(iif(unitCostPaise IS NULL, 0, line.taxablePaise)) AS costedPaise,
       sum(coalesce((unitCostPaise * qtyMilli + 500) / 1000, 0)) AS costPaise
     FROM ${SOLD_LINES} GROUP BY gstRateBp ORDER BY gstRateBp`,
    [from, to],
  );

// Beside max(), SQLite takes `name` from that same row, so a renamed product shows its latest name.
export async function readTopSellers(reader, { from, to }, limit) {
  const ranked = (ranking, order) => `
    SELECT * FROM (SELECT '${ranking}' AS ranking, * FROM items ORDER BY ${order}, item, unit LIMIT ${limit})`;
  const rows = await reader.all(
    `WITH items AS MATERIALIZED (
       SELECT coalesce(productId, name) AS item, unit, name, max(bills.createdAt) AS lastSoldAt,
         sum(qtyMilli) AS qtyMilli, sum(payablePaise) AS revenuePaise
       FROM ${SOLD_LINES} GROUP BY item, unit)
     ${ranked('quantity', `qtyMilli * iif(unit IN ('g', 'ml'), 1, 1000) DESC, revenuePaise DESC`)}
     UNION ALL ${ranked('revenue', 'revenuePaise DESC')}`,
    [from, to],
  );
  const by = (wanted) => rows.filter(({ ranking }) => ranking === wanted).map(({ ranking, ...row }) => row);
  return { quantity: by('quantity'), revenue: by('revenue') };
}
