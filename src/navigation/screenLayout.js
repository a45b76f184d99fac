import { ScreenShownContext } from '../components/common/Dialog.js';
import { useIsShown } from '../hooks/common/useIsShown.js';
import { CrashBoundary } from '../screens/common/CrashBoundary.js';

const ShownOrNot = ({ children }) => <ScreenShownContext value={useIsShown()}>{children}</ScreenShownContext>;

export const screenLayout = ({ navigation, children }) => (
  <CrashBoundary onRecover={() => navigation.navigate('Tabs', { screen: 'Billing' }, { pop: true })}>
    <ShownOrNot>{children}</ShownOrNot>
  </CrashBoundary>
);
