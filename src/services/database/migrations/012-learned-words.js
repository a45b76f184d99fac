import { STAMP } from './001-tables.js';

export const learnedWords = `
CREATE TABLE learnedWords (${STAMP}, word TEXT, productId TEXT, learnedAt INTEGER, deleted INTEGER);
`;
