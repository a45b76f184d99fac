import { tables } from './001-tables.js';
import { stockCache } from './002-stock-cache.js';
import { balanceCache } from './003-balance-cache.js';
import { sync } from './004-sync.js';
import { reversalIndex } from './005-reversal-index.js';
import { customerAddress } from './006-customer-address.js';
import { merges } from './007-merges.js';
import { packsAndCodes } from './008-packs-and-codes.js';
import { billDetails } from './009-bill-details.js';
import { returns } from './010-returns.js';
import { purchases } from './011-purchases.js';
import { learnedWords } from './012-learned-words.js';
import { printState } from './013-print-state.js';
import { drawerAndPin } from './014-drawer-and-pin.js';
import { localValues } from './015-local-values.js';

// A database's version is how many of these it has run. A released one never changes: add another.
export const MIGRATIONS = [
  tables,
  stockCache,
  balanceCache,
  sync,
  reversalIndex,
  customerAddress,
  merges,
  packsAndCodes,
  billDetails,
  returns,
  purchases,
  learnedWords,
  printState,
  drawerAndPin,
  localValues,
];
