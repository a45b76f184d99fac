import { redateMovesAhead } from './movesAhead.js';

export const settleStockAfterPull = (store, nowMs) => store.write((tx) => redateMovesAhead(tx, nowMs));
