import { DAY_MS } from '../../../core/calendar/businessDay.js';
import { FIRST_MONDAY_MS, WEEK_MS } from '../../../core/stock/weeks.js';

// Opening stock comes before any count, whatever its date: a second device may import the same file later.
const followsCount = (move) =>
  `(${move}.createdAt, ${move}.id) > (countAt, countId) AND (countAt < 0 OR ${move}.reason != 'opening')`;

// Stock is the latest count plus the moves after it. Triggers keep it so for local and pulled rows alike.
const RECOUNT = `
  UPDATE productStock SET (countAt, countId, stockMilli) = (
    SELECT createdAt, id, countedMilli FROM (
      SELECT createdAt, id, countedMilli FROM stockMoves
      WHERE productId = NEW.productId AND countedMilli IS NOT NULL
      UNION ALL SELECT -1, '', 0)
    ORDER BY createdAt DESC, id DESC LIMIT 1)
  WHERE productId = NEW.productId;
  UPDATE productStock SET stockMilli = stockMilli + (
    SELECT coalesce(sum(deltaMilli), 0) FROM stockMoves AS move
    WHERE move.productId = NEW.productId AND ${followsCount('move')})
  WHERE productId = NEW.productId;`;

const ADD_MOVE = `
  INSERT INTO productStock (productId, stockMilli, firstMoveAt, lastMoveAt, lastSaleAt)
  VALUES (NEW.productId, NEW.deltaMilli, NEW.createdAt, NEW.createdAt,
    iif(NEW.reason = 'sale', NEW.createdAt, 0))
  ON CONFLICT (productId) DO UPDATE SET
    stockMilli = stockMilli + iif(${followsCount('NEW')}, NEW.deltaMilli, 0),
    firstMoveAt = min(firstMoveAt, NEW.createdAt),
    lastMoveAt = max(lastMoveAt, NEW.createdAt),
    lastSaleAt = max(lastSaleAt, excluded.lastSaleAt);`;

const tallyWeek = (move, sign) => `
  INSERT INTO weeklySales
  SELECT (${move}.createdAt - (${FIRST_MONDAY_MS})) / ${WEEK_MS}, ${move}.productId,
    ${-sign} * ${move}.deltaMilli, iif(${move}.reason = 'sale', ${sign}, ${-sign})
  WHERE ${move}.reason IN ('sale', 'cancel')
  ON CONFLICT (week, productId) DO UPDATE SET
    soldMilli = soldMilli + excluded.soldMilli, saleCount = saleCount + excluded.saleCount;`;

export const stockCache = `
CREATE INDEX countsByProduct ON stockMoves (productId, createdAt) WHERE countedMilli IS NOT NULL;
CREATE INDEX openingByProduct ON stockMoves (productId) WHERE reason = 'opening';

CREATE TABLE productStock (
  productId TEXT PRIMARY KEY, stockMilli INTEGER NOT NULL, firstMoveAt INTEGER NOT NULL,
  lastMoveAt INTEGER NOT NULL, lastSaleAt INTEGER NOT NULL,
  countAt INTEGER NOT NULL DEFAULT -1, countId TEXT NOT NULL DEFAULT '') WITHOUT ROWID;

-- Net of cancels. The week comes first, so that recent sales lie together however long the history.
CREATE TABLE weeklySales (
  week INTEGER NOT NULL, productId TEXT NOT NULL, soldMilli INTEGER NOT NULL, saleCount INTEGER NOT NULL,
  PRIMARY KEY (week, productId)) WITHOUT ROWID;

CREATE TRIGGER stockAfterMove AFTER INSERT ON stockMoves WHEN NEW.countedMilli IS NULL
BEGIN ${ADD_MOVE} ${tallyWeek('NEW', 1)} END;

CREATE TRIGGER stockAfterCount AFTER INSERT ON stockMoves WHEN NEW.countedMilli IS NOT NULL
BEGIN ${ADD_MOVE} ${RECOUNT} END;

-- Two devices can write one derived id, each with its own time.
CREATE TRIGGER stockAfterReplace AFTER UPDATE ON stockMoves
BEGIN ${ADD_MOVE} ${RECOUNT} ${tallyWeek('OLD', -1)} ${tallyWeek('NEW', 1)} END;

CREATE TRIGGER lastSaleAfterCancel AFTER INSERT ON stockMoves WHEN NEW.reason = 'cancel'
BEGIN
  UPDATE productStock SET lastSaleAt = coalesce((
    SELECT createdAt FROM stockMoves AS sale
    WHERE sale.productId = NEW.productId AND reason = 'sale' AND NOT EXISTS (
      SELECT 1 FROM stockMoves AS undo
      WHERE undo.productId = NEW.productId AND undo.createdAt > sale.createdAt - ${DAY_MS}
        AND undo.reason = 'cancel' AND undo.refId = sale.refId)
    ORDER BY createdAt DESC LIMIT 1), 0)
  WHERE productId = NEW.productId;
END;

CREATE TABLE productSales (productId TEXT PRIMARY KEY, salesCount INTEGER NOT NULL) WITHOUT ROWID;

CREATE TRIGGER salesAfterLine AFTER INSERT ON billLines WHEN NEW.productId IS NOT NULL
BEGIN
  INSERT INTO productSales VALUES (NEW.productId, 1)
  ON CONFLICT (productId) DO UPDATE SET salesCount = salesCount + 1;
END;

-- This device's unfinished count of the shelves. moveId is that of the move which a line will become.
-- trackedAt is set if the product was not tracked until this count.
CREATE TABLE shelfCount (
  productId TEXT PRIMARY KEY, moveId TEXT NOT NULL, countedMilli INTEGER NOT NULL,
  countedAt INTEGER NOT NULL, trackedAt INTEGER) WITHOUT ROWID;

-- The products that this device has given a low-stock notice for, by business day.
CREATE TABLE stockNotices (
  day TEXT NOT NULL, productId TEXT NOT NULL, PRIMARY KEY (day, productId)) WITHOUT ROWID;
`;
