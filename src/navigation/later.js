import { useIdleSteps } from '../hooks/common/useIdleSteps.js';
import { PinPrompt } from '../screens/lock/PinPrompt.js';
import { PrintingHost } from '../screens/printing/PrintingHost.js';
import { SyncWork } from '../screens/session/SyncWork.js';
import { LowStockWatcher } from '../screens/stock/LowStockWatcher.js';
import { ClockNotice } from '../screens/sync/ClockNotice.js';
import { STACK_ROUTES, TAB_ICONS } from './routes.js';

export { LATER_PARTS } from '../screens/laterParts.js';

const screenFile = require.context('../screens', true, /\wScreen\.js$/);

// Each is a function, so that a screen's modules run only when it is first opened.
export const screens = Object.fromEntries(
  screenFile.keys().map((path) => {
    const [, name] = /(\w+)Screen\.js$/.exec(path);
    return [name, () => screenFile(path)[`${name}Screen`]];
  }),
);

const SCREEN_LOADERS = [...STACK_ROUTES, ...Object.keys(TAB_ICONS)].map((name) => screens[name]);

// Runs each screen's modules ahead of its first opening.
function WarmUp() {
  useIdleSteps(SCREEN_LOADERS);
  return null;
}

// Components that stay mounted while a shop is open.
export const background = [WarmUp, PrintingHost, LowStockWatcher, SyncWork, ClockNotice, PinPrompt];
