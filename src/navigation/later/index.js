import { billingBackground, billingScreens } from './billing.js';
import { importsBackground, importsScreens } from './imports.js';
import { khataBackground, khataScreens } from './khata.js';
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

// Components that stay mounted while a shop is open.
export const background = [
  ...billingBackground,
  ...importsBackground,
  ...khataBackground,
  ...printingBackground,
  ...stockBackground,
  ...syncBackground,
];
