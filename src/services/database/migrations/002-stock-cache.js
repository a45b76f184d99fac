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
    WHERE move.productId = NEW.productId AND (move.createdAt, move.id) > (countAt, countId))
  WHERE productId = NEW.productId;`;

const ADD_MOVE = `
  INSERT INTO productStock (productId, stockMilli, lastMoveAt)
  VALUES (NEW.productId, NEW.deltaMilli, NEW.createdAt)
  ON CONFLICT (productId) DO UPDATE SET
    stockMilli = stockMilli + iif((NEW.createdAt, NEW.id) > (countAt, countId), NEW.deltaMilli, 0),
    lastMoveAt = max(lastMoveAt, NEW.createdAt);`;

export const stockCache = `
CREATE TABLE productStock (
  productId TEXT PRIMARY KEY, stockMilli INTEGER NOT NULL, lastMoveAt INTEGER NOT NULL,
  countAt INTEGER NOT NULL DEFAULT -1, countId TEXT NOT NULL DEFAULT '') WITHOUT ROWID;

CREATE TRIGGER stockAfterMove AFTER INSERT ON stockMoves WHEN NEW.countedMilli IS NULL
BEGIN ${ADD_MOVE} END;

CREATE TRIGGER stockAfterCount AFTER INSERT ON stockMoves WHEN NEW.countedMilli IS NOT NULL
BEGIN ${ADD_MOVE} ${RECOUNT} END;

-- Two devices can write one derived id, each with its own time.
CREATE TRIGGER stockAfterReplace AFTER UPDATE ON stockMoves
BEGIN ${ADD_MOVE} ${RECOUNT} END;

CREATE TABLE productSales (productId TEXT PRIMARY KEY, salesCount INTEGER NOT NULL) WITHOUT ROWID;

CREATE TRIGGER salesAfterLine AFTER INSERT ON billLines WHEN NEW.productId IS NOT NULL
BEGIN
  INSERT INTO productSales VALUES (NEW.productId, 1)
  ON CONFLICT (productId) DO UPDATE SET salesCount = salesCount + 1;
END;
`;
