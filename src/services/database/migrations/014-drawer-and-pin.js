import { STAMP } from './001-tables.js';

// A PIN that a newer device sent before this update has waited in `extra`.
export const drawerAndPin = `
CREATE TABLE drawerMoves (${STAMP}, day TEXT, amountPaise INTEGER, note TEXT, reversesId TEXT, createdAt INTEGER);
CREATE INDEX drawerMovesByDay ON drawerMoves (day);
CREATE VIEW standingDrawerMoves AS SELECT id, day, amountPaise, note, createdAt FROM drawerMoves AS move
WHERE reversesId IS NULL AND NOT EXISTS (SELECT 1 FROM drawerMoves WHERE day = move.day AND reversesId = move.id);

CREATE TABLE drawerFloats (${STAMP}, day TEXT, floatPaise INTEGER);

CREATE TABLE drawerCloses (${STAMP}, day TEXT, expectedPaise INTEGER, countedPaise INTEGER, keptPaise INTEGER,
  noteCounts TEXT, closedAt INTEGER);

CREATE TABLE supplyKinds (${STAMP}, kind TEXT);

ALTER TABLE shops ADD COLUMN pinHash TEXT;
ALTER TABLE shops ADD COLUMN recoveryHash TEXT;
UPDATE shops SET pinHash = extra ->> 'pinHash', recoveryHash = extra ->> 'recoveryHash',
  extra = nullif(json_remove(extra, '$.pinHash', '$.recoveryHash'), '{}')
  WHERE extra -> 'pinHash' IS NOT NULL;
`;
