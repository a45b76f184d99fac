import { addDays, dayStartMs } from '../../core/calendar/businessDay.js';
import { keptIdOf } from '../sync/merges.js';
import { exactCostSql, stockBeforeSql } from './stockSql.js';

// A count's difference is worked out again, since earlier sales may have arrived after it was saved.
const COUNT_CHANGE = `${stockBeforeSql('move.productId', 'move.createdAt', "move.id || '+'")}
  - ${stockBeforeSql('move.productId', 'move.createdAt', 'move.id')}`;

// A move that froze no value takes today's cost. A damaged return has a refId, and its cost is in the profit already.
// A product's counts are netted, so that a miscount which was put right is no loss.
const LOSSES = `
  WITH lost AS MATERIALIZED (
    SELECT ${keptIdOf('move.productId')} AS keptId, reason,
      -iif(reason = 'damage', deltaMilli, ${COUNT_CHANGE}) AS qtyMilli,
      coalesce(valuePaise * 1000.0 / nullif(deltaMilli, 0), ${exactCostSql('p')}) AS unitPaise
    FROM stockMoves AS move INDEXED BY lossesByTime LEFT JOIN products AS p ON p.id = move.productId
    WHERE reason IN ('damage', 'correction') AND move.createdAt >= ? AND move.createdAt < ?
      AND iif(reason = 'damage', refId IS NULL, countedMilli IS NOT NULL))
  SELECT coalesce(sum(paise) FILTER (WHERE reason = 'damage'), 0) AS damagePaise,
    coalesce(sum(paise) FILTER (WHERE reason = 'correction' AND paise > 0), 0) AS shortagePaise,
    count(*) FILTER (WHERE paise IS NULL) AS unknownCount
  FROM (
    SELECT reason, sum(CAST(round(qtyMilli * unitPaise / 1000.0) AS INTEGER)) AS paise FROM lost
    GROUP BY keptId, reason HAVING sum(qtyMilli) > 0)`;

// { damagePaise, shortagePaise } for some days, and the `unknownCount` of products lost at an unknown cost.
export const readStockLosses = async (reader, { from, to }) => ({
  ...(await reader.first(LOSSES, [dayStartMs(from), dayStartMs(addDays(to, 1))])),
});
