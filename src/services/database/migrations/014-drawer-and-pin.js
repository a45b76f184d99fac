import { STAMP } from './001-tables.js';

export const drawerAndPin = `
CREATE TABLE drawerMoves (${STAMP}, day TEXT, amountPaise INTEGER, note TEXT, reversesId TEXT, createdAt INTEGER);
CREATE INDEX drawerMovesByDay ON drawerMoves (day);

CREATE TABLE drawerFloats (${STAMP}, day TEXT, floatPaise INTEGER);

CREATE TABLE drawerCloses (${STAMP}, day TEXT, expectedPaise INTEGER, countedPaise INTEGER, keptPaise INTEGER,
  noteCounts TEXT, closedAt INTEGER);

ALTER TABLE shops ADD COLUMN pinHash TEXT;
ALTER TABLE shops ADD COLUMN recoveryHash TEXT;
`;
