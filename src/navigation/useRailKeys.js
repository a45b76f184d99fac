import { runShortcut, useKeys } from '../hooks/scanner/useKeys.js';
import { RAIL_ICONS } from './routes.js';

// Alt with a digit goes to that place in the rail, and Escape leaves a screen that was opened over the tabs.
export function useRailKeys({ state, navigation }, go) {
  useKeys((press) =>
    runShortcut(
      {
        ...Object.fromEntries(Object.keys(RAIL_ICONS).map((name, at) => [`Alt+${at + 1}`, () => go(name)])),
        Escape: state.routes.length > 1 && !press.repeat && navigation.goBack,
      },
      press,
    ),
  );
}
