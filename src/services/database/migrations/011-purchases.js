import { FIRST_MONDAY_MS, WEEK_MS } from '../../../core/stock/weeks.js';
import { STAMP } from './001-tables.js';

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

const afterWrite = (name, table, when, statements) =>
  ['Insert', 'Update']
    .map(
      (event) =>
        `CREATE TRIGGER ${name}${event} AFTER ${event} ON ${table} WHEN ${when} BEGIN ${statements} END;`,
    )
    .join('\n');

const markUnfilled = (productIds) => `INSERT INTO staleFills ${productIds} ON CONFLICT DO NOTHING;`;

const ORDERS = `
CREATE TABLE suppliers (${STAMP},
  name TEXT, phone TEXT, gstin TEXT, leadDays INTEGER, everyDays INTEGER, createdAt INTEGER, deleted INTEGER);

CREATE TABLE supplierMatches (${STAMP}, supplierId TEXT, name TEXT, productId TEXT, pack TEXT);

CREATE TABLE orders (${STAMP}, supplierId TEXT, closedAt INTEGER);

CREATE TABLE orderLines (${STAMP},
  orderId TEXT, productId TEXT, position INTEGER, qtyMilli INTEGER, pack TEXT, orderedAt INTEGER, deleted INTEGER);
CREATE INDEX orderLinesByOrder ON orderLines (orderId);
CREATE INDEX orderLinesByProduct ON orderLines (productId);
CREATE INDEX orderLinesByTime ON orderLines (orderedAt);
CREATE INDEX arrivalsByProduct ON stockMoves (productId, createdAt) WHERE reason IN ('purchase', 'damage');

-- How much of each order line has yet to come, and the products for which that must be worked out again.
CREATE TABLE orderFills (
  lineId TEXT PRIMARY KEY, leftMilli INTEGER, cameAt INTEGER, isOpen INTEGER NOT NULL) WITHOUT ROWID;
CREATE INDEX openFills ON orderFills (lineId) WHERE isOpen = 1;
CREATE TABLE staleFills (productId TEXT PRIMARY KEY) WITHOUT ROWID;

${afterWrite('fillsAfterLine', 'orderLines', 'true', markUnfilled('VALUES (NEW.productId)'))}
${afterWrite('fillsAfterMove', 'stockMoves', "NEW.reason = 'purchase'", markUnfilled('VALUES (NEW.productId)'))}
${afterWrite('fillsAfterOrder', 'orders', 'true', markUnfilled('SELECT productId FROM orderLines WHERE orderId = NEW.id'))}

CREATE TRIGGER fillsAfterMerge AFTER INSERT ON mergedRecords BEGIN ${markUnfilled('VALUES (NEW.id)')} END;
CREATE TRIGGER fillsAfterParting AFTER DELETE ON mergedRecords
BEGIN ${markUnfilled('VALUES (OLD.id), (OLD.keptId)')} END;
`;

const LIST_ITEMS = `
  DELETE FROM purchaseItems WHERE purchaseId = NEW.firstId;
  INSERT INTO purchaseItems
  SELECT firstId, line.key, value ->> 'productId', supplierId, day, createdAt, value ->> 'receivedMilli',
    value ->> 'expiryDay', value
  FROM standingPurchases, json_each(lines) AS line WHERE firstId = NEW.firstId AND kind = 'purchase' AND NOT voided;
  ${markUnfilled('SELECT productId FROM purchaseItems WHERE purchaseId = NEW.firstId')}`;

const markCorrected = (firstId) => `
  INSERT INTO correctedPurchases SELECT firstId FROM purchases WHERE firstId = ${firstId} AND version > 1
  ON CONFLICT DO NOTHING;`;

const PURCHASES = `
CREATE TABLE purchases (${STAMP},
  firstId TEXT, version INTEGER, kind TEXT, voided INTEGER, supplierId TEXT, supplierGstin TEXT, orderId TEXT,
  againstId TEXT, billNo TEXT, billDay TEXT, day TEXT, taxMode TEXT, billDiscountPaise INTEGER, taxablePaise INTEGER,
  cgstPaise INTEGER, sgstPaise INTEGER, igstPaise INTEGER, otherPaise INTEGER, totalPaise INTEGER,
  paidPaise INTEGER, paidMode TEXT, note TEXT, createdAt INTEGER, lines TEXT, moves TEXT);
CREATE INDEX purchaseVersions ON purchases (firstId, version);
CREATE INDEX purchasesByDay ON purchases (day);
CREATE INDEX purchasesBySupplier ON purchases (supplierId, day) WHERE supplierId IS NOT NULL;
CREATE INDEX returnsByPurchase ON purchases (againstId) WHERE againstId IS NOT NULL;
CREATE INDEX movesByPurchase ON stockMoves (refId) WHERE reason = 'purchase';

CREATE VIEW standingPurchases AS SELECT * FROM purchases WHERE NOT EXISTS (
  SELECT 1 FROM purchases AS later WHERE later.firstId = purchases.firstId AND later.version > purchases.version);

-- The lines of the purchases that stand, to be found by product.
CREATE TABLE purchaseItems (
  purchaseId TEXT NOT NULL, position INTEGER NOT NULL, productId TEXT, supplierId TEXT, day TEXT NOT NULL,
  createdAt INTEGER NOT NULL, qtyMilli INTEGER, expiryDay TEXT, line TEXT, PRIMARY KEY (purchaseId, position));
CREATE INDEX itemsByProduct ON purchaseItems (productId, day, createdAt);
CREATE INDEX itemsBySupplier ON purchaseItems (supplierId, productId) WHERE supplierId IS NOT NULL;
CREATE INDEX itemsByExpiry ON purchaseItems (expiryDay, productId) WHERE expiryDay IS NOT NULL;

-- Those whose moves and entries may be left over from a correction that lost to another device's.
CREATE TABLE correctedPurchases (firstId TEXT PRIMARY KEY) WITHOUT ROWID;

${afterWrite('itemsAfterPurchase', 'purchases', 'true', LIST_ITEMS + markCorrected('NEW.firstId'))}
${afterWrite('correctedAfterMove', 'stockMoves', "NEW.reason = 'purchase'", markCorrected('NEW.refId'))}
${afterWrite('correctedAfterEntry', 'ledgerEntries', "NEW.type LIKE 'supplier%'", markCorrected('NEW.refId'))}
`;

export const purchases = COSTS + ORDERS + PURCHASES;
