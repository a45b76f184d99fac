import { STAMP } from './001-tables.js';

// A trigger's statement that keeps a counter of runningNumbers.js at or past the digits that end `number`.
export const raiseCounter = (series, deviceId, number) => `
  INSERT INTO localValues
  VALUES (${series} || 'Counter:' || ${deviceId},
    CAST(substr(${number}, length(rtrim(${number}, '0123456789')) + 1) AS INTEGER))
  ON CONFLICT (key) DO UPDATE SET value = excluded.value WHERE excluded.value + 0 > value + 0;`;

export const merges = `
CREATE TABLE merges (${STAMP}, tableName TEXT, goneId TEXT, keptId TEXT, mergedAt INTEGER, undone INTEGER);

-- Each customer or product that was merged away, with the one that remains in the end.
CREATE TABLE mergedRecords (
  id TEXT PRIMARY KEY, keptId TEXT NOT NULL, mergedAt INTEGER NOT NULL, mergeId TEXT NOT NULL) WITHOUT ROWID;
CREATE INDEX mergedByKept ON mergedRecords (keptId);

ALTER TABLE shops ADD COLUMN originId TEXT;
ALTER TABLE shops ADD COLUMN language TEXT;
ALTER TABLE shops ADD COLUMN paperWidth INTEGER;

CREATE TRIGGER counterAfterBill AFTER INSERT ON bills WHEN NEW.billNo || NEW.deviceId IS NOT NULL
BEGIN ${raiseCounter("'bill'", 'NEW.deviceId', 'NEW.billNo')} END;
`;
