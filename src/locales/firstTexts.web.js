import * as enAppUpdate from './en/appUpdate.js';
import * as enBilling from './en/billing.js';
import * as enCommon from './en/common.js';
import * as enSearch from './en/search.js';
import * as hiAppUpdate from './hi/appUpdate.js';
import * as hiBilling from './hi/billing.js';
import * as hiCommon from './hi/common.js';
import * as hiSearch from './hi/search.js';

// What Billing shows. The rest come with the later chunk.
export const FIRST_TEXTS = {
  en: { ...enAppUpdate, ...enBilling, ...enCommon, ...enSearch },
  hi: { ...hiAppUpdate, ...hiBilling, ...hiCommon, ...hiSearch },
};
