import { useIdleSteps } from '../../hooks/common/useIdleSteps.js';
import { billingScreens } from './billing.js';
import { importsScreens } from './imports.js';
import { khataScreens } from './khata.js';
import { printingBackground, printingScreens } from './printing.js';
import { stockBackground, stockScreens } from './stock.js';
import { syncBackground, syncScreens } from './sync.js';

// Each is a function, so that a screen's modules run only when it is first opened.
export const screens = {
  ...billingScreens,
  ...importsScreens,
  ...khataScreens,
  ...printingScreens,
  ...stockScreens,
  ...syncScreens,
};

const SCREEN_LOADERS = Object.values(screens);

// Runs each screen's modules ahead of its first opening, Payment's first.
function WarmUp() {
  useIdleSteps(SCREEN_LOADERS);
  return null;
}

// Components that stay mounted while a shop is open.
export const background = [WarmUp, ...printingBackground, ...stockBackground, ...syncBackground];
