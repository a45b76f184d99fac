import { tables } from './001-tables.js';
import { stockCache } from './002-stock-cache.js';
import { balanceCache } from './003-balance-cache.js';
import { sync } from './004-sync.js';
import { reversalIndex } from './005-reversal-index.js';
import { customerAddress } from './006-customer-address.js';

// A database's version is how many of these it has run. A released one never changes: add another.
export const MIGRATIONS = [tables, stockCache, balanceCache, sync, reversalIndex, customerAddress];
