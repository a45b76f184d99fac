import { CrashBoundary } from '../screens/common/CrashBoundary.js';

export const screenLayout = ({ navigation, children }) => (
  <CrashBoundary onRecover={() => navigation.navigate('Tabs', { screen: 'Billing' }, { pop: true })}>
    {children}
  </CrashBoundary>
);
