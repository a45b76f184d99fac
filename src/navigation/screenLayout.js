import { ScreenShownContext } from '../components/common/Dialog.js';
import { useIsShown } from '../hooks/common/useIsShown.js';
import { useIsLocked } from '../hooks/lock/useLock.js';
import { CrashBoundary } from '../screens/common/CrashBoundary.js';
import { OPEN_ROUTES } from '../screens/lock/routes.js';
import { LaterScreen } from './LaterCode.js';

const ShownOrNot = ({ children }) => <ScreenShownContext value={useIsShown()}>{children}</ScreenShownContext>;

const LOCKED = { name: 'Locked' };
const OwnersOnly = ({ children }) => (useIsLocked() ? <LaterScreen route={LOCKED} /> : children);

// Around every route, however it is reached.
export const screenLayout = ({ route, navigation, children }) => (
  <CrashBoundary onRecover={() => navigation.navigate('Tabs', { screen: 'Billing' }, { pop: true })}>
    <ShownOrNot>
      {OPEN_ROUTES.includes(route.name) ? children : <OwnersOnly>{children}</OwnersOnly>}
    </ShownOrNot>
  </CrashBoundary>
);
