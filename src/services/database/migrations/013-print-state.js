import { STAMP } from './001-tables.js';

export const printState = `
CREATE TABLE printStates (${STAMP}, state TEXT);

CREATE TABLE letterheads (${STAMP}, logo TEXT, fssai TEXT);

CREATE TABLE wantedPrints (id TEXT PRIMARY KEY, kind TEXT NOT NULL);
`;
