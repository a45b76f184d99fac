import { dateMove } from '../../core/stock/moves.js';
import { valueAtCost } from '../../core/stock/valuation.js';
import { isFarAhead } from '../../core/sync/clockRules.js';
import { IN_LIST } from '../database/reader.js';
import { isClockBehind, redateMovesAhead } from './movesAhead.js';
import { exactCostSql, shelfIdsSql, stockSql } from './stockSql.js';

const byProduct = (records) => new Map(records.map((record) => [record.productId, record]));

// Each product's { stockMilli, exactCostPaise }.
export const readStock = async (reader, productIds) =>
  byProduct(
    await reader.all(
      `SELECT id AS productId, ${stockSql('p')} AS stockMilli, ${exactCostSql('p')} AS exactCostPaise
       FROM products AS p WHERE id ${IN_LIST}`,
      [JSON.stringify(productIds)],
    ),
  );

// Whether any quantity has been recorded in the product's unit.
export const hasMoves = async (reader, productId) =>
  Boolean(
    await reader.first(
      `SELECT 1 FROM (SELECT ? AS id) AS asked CROSS JOIN stockMoves
       WHERE productId IN ${shelfIdsSql('asked.id')} AND reason != 'cost' LIMIT 1`,
      [productId],
    ),
  );

// A count that is not applied yet is known too: a sale dated before it would be swallowed when it is applied.
const KNOWN_TIMES = `
  SELECT value AS productId,
    max(max(coalesce(countAt, -1), coalesce(countedAt, -1), coalesce(stepAt, -1))) AS markAt,
    max(max(coalesce(lastMoveAt, -1), coalesce(countedAt, -1), coalesce(stepAt, -1))) AS lastMoveAt
  FROM json_each(?) AS asked
  CROSS JOIN products ON products.id IN ${shelfIdsSql('asked.value')}
  LEFT JOIN productStock ON productStock.productId = products.id
  LEFT JOIN productCosts ON productCosts.productId = products.id
  LEFT JOIN shelfCount ON shelfCount.productId = products.id
  GROUP BY value`;

// What dateMove needs to know of each product, once anything that a wrong clock dated ahead is put right.
export async function prepareToDate(tx, productIds, nowMs) {
  const read = () => tx.all(KNOWN_TIMES, [JSON.stringify(productIds)]);
  const known = await read();
  const needsRedating = known.some(({ lastMoveAt }) => isFarAhead(lastMoveAt, nowMs));
  if (!needsRedating || (await isClockBehind(tx, nowMs))) return byProduct(known);
  await redateMovesAhead(tx, nowMs);
  return byProduct(await read());
}

// Damage, shortage and goods sent back keep what they were worth then. A sale's worth is on its bill line.
const takesAverage = ({ reason, deltaMilli, valuePaise }) =>
  valuePaise === undefined &&
  (['damage', 'correction'].includes(reason) || (reason === 'purchase' && deltaMilli < 0));

const productIdsOf = (moves) => moves.map((move) => move.productId);

// The one way to write moves. A move with no `createdAt` is dated here, against its product's others.
export async function saveMoves(tx, moves, nowMs) {
  if (moves.length === 0) return [];
  const undated = moves.filter(({ createdAt }) => createdAt === undefined);
  const known = await prepareToDate(tx, productIdsOf(undated), nowMs);
  const unvalued = moves.filter(takesAverage);
  const stock = unvalued.length > 0 && (await readStock(tx, productIdsOf(unvalued)));
  return tx.save(
    'stockMoves',
    moves.map((move) => ({
      createdAt: dateMove(move, known.get(move.productId), nowMs),
      ...move,
      ...(takesAverage(move) && {
        valuePaise: valueAtCost(stock.get(move.productId) ?? {}, move.deltaMilli),
      }),
    })),
  );
}
