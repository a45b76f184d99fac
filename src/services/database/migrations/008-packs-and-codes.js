import { STAMP } from './001-tables.js';

export const packsAndCodes = `
ALTER TABLE products ADD COLUMN taxBasis TEXT;
ALTER TABLE products ADD COLUMN oldMrpPaise INTEGER;
ALTER TABLE products ADD COLUMN oldSalePricePaise INTEGER;
ALTER TABLE products ADD COLUMN oldStockMilli INTEGER;
ALTER TABLE products ADD COLUMN oldPriceAt INTEGER;

CREATE TABLE productCodes (${STAMP},
  productId TEXT, code TEXT, isScaleItem INTEGER, packId TEXT, createdAt INTEGER, deleted INTEGER);
CREATE INDEX codesByProduct ON productCodes (productId);
CREATE INDEX codesByCode ON productCodes (code);

CREATE TABLE packs (${STAMP},
  productId TEXT, name TEXT, factorMilli INTEGER, salePricePaise INTEGER, mrpPaise INTEGER,
  createdAt INTEGER, deleted INTEGER);
CREATE INDEX packsByProduct ON packs (productId);

CREATE TABLE scaleLayouts (${STAMP}, pattern TEXT, measure TEXT, deleted INTEGER);
`;
