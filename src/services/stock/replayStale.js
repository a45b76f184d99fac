import groupBy from 'lodash/groupBy.js';
import { byTimeAndId } from '../../core/stock/moves.js';
import { replay } from '../../core/stock/replay.js';
import { IN_LIST } from '../database/reader.js';
import { isAfter, isBefore, ownStockBeforeSql } from './stockSql.js';

const END_OF_TIME = Number.MAX_SAFE_INTEGER;
const START = { createdAt: -1, id: '' };

// Each stale product, and all that share its shelf. The one that was kept comes first.
const STALE = `
  WITH kept AS (
    SELECT coalesce(keptId, productId) AS id, min(fromAt) AS fromAt
    FROM staleStock LEFT JOIN mergedRecords ON mergedRecords.id = productId GROUP BY 1),
  member AS (
    SELECT id, id AS keptId, fromAt, NULL AS mergeId FROM kept
    UNION ALL SELECT gone.id, keptId, fromAt, mergeId FROM kept CROSS JOIN mergedRecords AS gone ON keptId = kept.id)
  SELECT member.id, member.keptId, fromAt, costPaise, exactCostPaise, stepAt, stepId, stepStockMilli,
    coalesce(opening.deltaMilli, 0) AS openingMilli, opening.rowid AS openingRowId,
    merges.goneId, merges.keptId AS intoId, merges.mergedAt
  FROM member
  LEFT JOIN products ON products.id = member.id
  LEFT JOIN productCosts ON productCosts.productId = member.id
  LEFT JOIN stockMoves AS opening ON opening.productId = member.id AND opening.reason = 'opening'
  LEFT JOIN merges ON merges.id = mergeId
  ORDER BY mergeId IS NOT NULL, member.id`;

const stepsWhere = (condition) => `
  SELECT move.id, productId, createdAt, reason, deltaMilli, countedMilli, valuePaise
  FROM json_each(?) AS since CROSS JOIN stockMoves AS move
  WHERE productId = value ->> 0 AND ${isAfter('move', '(value ->> 1)', '(value ->> 2)')} AND ${condition}`;

const STEPS = `${stepsWhere("(valuePaise IS NOT NULL OR reason = 'cost')")}
  UNION ${stepsWhere('countedMilli IS NOT NULL')}`;

const MOVED_BETWEEN = `
  SELECT json_group_array((
    SELECT coalesce(sum(deltaMilli), 0) FROM stockMoves AS move
    WHERE productId = value ->> 0 AND move.rowid IS NOT value ->> 1
      AND ${isAfter('move', '(value ->> 2)', '(value ->> 3)')}
      AND ${isBefore('move', '(value ->> 4)', '(value ->> 5)')}) ORDER BY key) AS sums
  FROM json_each(?)`;

const latest = (condition) => `(
  SELECT createdAt FROM stockMoves AS move WHERE move.productId = productStock.productId AND ${condition}
  ORDER BY createdAt DESC LIMIT 1)`;

// The triggers know nothing of merges, and only ever widen a product's first and last times.
const RECOUNT = `
  UPDATE productStock SET
    stockMilli = ${ownStockBeforeSql('productStock.productId', END_OF_TIME, "''")},
    (countAt, countId) = (
      SELECT createdAt, id FROM stockMoves AS move
      WHERE move.productId = productStock.productId AND countedMilli IS NOT NULL
      UNION ALL SELECT createdAt, id FROM sharedCounts WHERE sharedCounts.productId = productStock.productId
      UNION ALL SELECT -1, '' ORDER BY 1 DESC, 2 DESC LIMIT 1),
    firstMoveAt = coalesce((
      SELECT createdAt FROM stockMoves AS move WHERE move.productId = productStock.productId AND reason != 'cost'
      ORDER BY createdAt LIMIT 1), ${END_OF_TIME}),
    lastMoveAt = ${latest('true')},
    lastSaleAt = iif(lastSaleAt = 0, 0, min(lastSaleAt, coalesce(${latest("reason = 'sale'")}, 0)))
  WHERE productId ${IN_LIST}`;

// A product on its own goes on from its last step, unless something before that has changed.
function startOf(members) {
  const [{ fromAt, stepAt, stepId, exactCostPaise, stepStockMilli }] = members;
  if (members.length > 1 || stepAt === null || fromAt <= stepAt) return { members, from: START };
  return {
    members: [{ ...members[0], costPaise: exactCostPaise, openingMilli: stepStockMilli }],
    from: { createdAt: stepAt, id: stepId },
  };
}

async function withSteps(tx, shelves) {
  const since = JSON.stringify(
    shelves.flatMap(({ members, from }) => members.map(({ id }) => [id, from.createdAt, from.id])),
  );
  const moves = groupBy(await tx.all(STEPS, [since, since]), 'productId');
  const stepsOf = ({ id, goneId, intoId, mergedAt }) => [
    ...(moves[id] ?? []),
    ...(intoId ? [{ id: '', createdAt: mergedAt, productId: goneId, intoId }] : []),
  ];
  return shelves.map((shelf) => ({ ...shelf, steps: shelf.members.flatMap(stepsOf).sort(byTimeAndId) }));
}

// Sales are many and steps are few, so the database sums the moves between steps.
async function withMovesBetween(tx, shelves) {
  const spans = shelves.flatMap(({ members, from, steps }) =>
    steps.flatMap((step, at) => {
      const last = steps[at - 1] ?? from;
      return members.map((one) => [
        one.id,
        one.openingRowId,
        last.createdAt,
        last.id,
        step.createdAt,
        step.id,
      ]);
    }),
  );
  const sums = JSON.parse((await tx.first(MOVED_BETWEEN, [JSON.stringify(spans)])).sums).values();
  return shelves.map((shelf) => ({
    ...shelf,
    steps: shelf.steps.map((step) => ({ ...step, movedMilli: shelf.members.map(() => sums.next().value) })),
  }));
}

const insert = (tx, table, rows) =>
  rows.length > 0 &&
  tx.run(`REPLACE INTO ${table} SELECT ${rows[0].map((_, at) => `value ->> ${at}`)} FROM json_each(?)`, [
    JSON.stringify(rows),
  ]);

// Works out again the cost of each product in staleStock, and the stock of those that were merged or parted.
export async function replayStale(tx) {
  const stale = await tx.all(STALE);
  if (stale.length === 0) return;
  const starts = Object.values(groupBy(stale, 'keptId')).map(startOf);
  const shelves = await withMovesBetween(tx, await withSteps(tx, starts));
  const costs = [];
  const shared = [];
  for (const { members, from, steps } of shelves) {
    const { exactCostPaise, stock, sharedCounts } = replay(members, steps);
    const last = steps.at(-1) ?? from;
    for (const { id } of members) costs.push([id, exactCostPaise, last.createdAt, last.id, stock.get(id)]);
    for (const { productId, createdAt, id } of sharedCounts) shared.push([productId, createdAt, id]);
  }
  const replayedWhole = JSON.stringify(
    shelves.flatMap(({ members, from }) => (from === START ? members.map(({ id }) => id) : [])),
  );
  await insert(tx, 'productCosts', costs);
  await tx.run(`DELETE FROM sharedCounts WHERE productId ${IN_LIST}`, [replayedWhole]);
  await insert(tx, 'sharedCounts', shared);
  await tx.run(RECOUNT, [replayedWhole]);
  await tx.run('DELETE FROM staleStock');
  tx.touch(
    'productStock',
    stale.map(({ id }) => ({ productId: id })),
  );
}

// Customers are merged too. A product's own row may not have arrived yet, so they are the ones told apart.
export async function replayProducts(tx, ids) {
  await tx.run(
    'REPLACE INTO staleStock SELECT value, -1 FROM json_each(?) WHERE value NOT IN (SELECT id FROM customers)',
    [JSON.stringify(ids)],
  );
  await replayStale(tx);
}
