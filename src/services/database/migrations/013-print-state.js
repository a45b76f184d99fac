import { STAMP } from './001-tables.js';

// Nothing says which earlier bills were printed, and taking it that all were can't make a second original.
// They are known by their place in the table, since a wrong clock may have dated them.
export const printState = `
CREATE TABLE printStates (${STAMP}, state TEXT);

CREATE TABLE letterheads (${STAMP}, logo TEXT, fssai TEXT);

CREATE TABLE wantedPrints (id TEXT PRIMARY KEY, kind TEXT NOT NULL);

INSERT INTO localValues (key, value)
SELECT 'lastUntrackedBill', rowid FROM bills ORDER BY rowid DESC LIMIT 1;
`;
