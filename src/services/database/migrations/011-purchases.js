import { FIRST_MONDAY_MS, WEEK_MS } from '../../../core/stock/weeks.js';

const markStale = (productId, fromAt) => `
  INSERT INTO staleStock VALUES (${productId}, ${fromAt})
  ON CONFLICT (productId) DO UPDATE SET fromAt = min(fromAt, excluded.fromAt);`;

const tallyReturn = (move, sign) => `
  INSERT INTO weeklySales
  SELECT (${move}.createdAt - (${FIRST_MONDAY_MS})) / ${WEEK_MS}, ${move}.productId,
    ${-sign} * ${move}.deltaMilli, 0
  WHERE ${move}.reason = 'return'
  ON CONFLICT (week, productId) DO UPDATE SET soldMilli = soldMilli + excluded.soldMilli;`;

const IS_REPLAYED = 'EXISTS (SELECT 1 FROM productCosts WHERE productId = NEW.id)';

const COSTS = `
ALTER TABLE stockMoves ADD COLUMN valuePaise INTEGER;
CREATE INDEX costsByProduct ON stockMoves (productId, createdAt) WHERE valuePaise IS NOT NULL OR reason = 'cost';
CREATE INDEX lossesByTime ON stockMoves (createdAt) WHERE reason IN ('damage', 'correction');

-- The moving average, with the last step of its replay and the stock just after that, from which the next goes on.
-- A product with no row here still has the cost that it was made with.
CREATE TABLE productCosts (
  productId TEXT PRIMARY KEY, exactCostPaise REAL, stepAt INTEGER NOT NULL, stepId TEXT NOT NULL,
  stepStockMilli INTEGER NOT NULL) WITHOUT ROWID;

-- A count made after a merge stands for all the merged products. For each of the others it is a count of zero.
CREATE TABLE sharedCounts (productId TEXT NOT NULL, createdAt INTEGER NOT NULL, id TEXT NOT NULL);
CREATE INDEX sharedCountsByProduct ON sharedCounts (productId, createdAt);

-- What settleStock must replay before the transaction ends.
CREATE TABLE staleStock (productId TEXT PRIMARY KEY, fromAt INTEGER NOT NULL) WITHOUT ROWID;

CREATE TRIGGER staleAfterMove AFTER INSERT ON stockMoves
WHEN NEW.reason = 'cost' OR (NEW.valuePaise IS NOT NULL AND NEW.reason IN ('purchase', 'return')) OR EXISTS (
  SELECT 1 FROM productCosts WHERE productId = NEW.productId
    AND (NEW.createdAt <= stepAt OR NEW.countedMilli IS NOT NULL OR NEW.reason = 'opening'))
BEGIN ${markStale('NEW.productId', "iif(NEW.reason = 'opening', -1, NEW.createdAt)")} END;

CREATE TRIGGER staleAfterReplace AFTER UPDATE ON stockMoves
BEGIN ${markStale('NEW.productId', -1)} ${tallyReturn('OLD', -1)} ${tallyReturn('NEW', 1)} END;

CREATE TRIGGER staleAfterProduct AFTER INSERT ON products WHEN ${IS_REPLAYED}
BEGIN ${markStale('NEW.id', -1)} END;

CREATE TRIGGER staleAfterFirstCost AFTER UPDATE ON products WHEN NEW.costPaise IS NOT OLD.costPaise AND ${IS_REPLAYED}
BEGIN ${markStale('NEW.id', -1)} END;

CREATE TRIGGER salesAfterReturn AFTER INSERT ON stockMoves WHEN NEW.reason = 'return'
BEGIN ${tallyReturn('NEW', 1)} END;
`;

export const purchases = COSTS;
