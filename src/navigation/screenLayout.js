import { CrashBoundary } from '../screens/common/CrashBoundary.js';

export function screenLayout({ navigation, children }) {
  const toBilling = () => navigation.navigate('Tabs', { screen: 'Billing' }, { pop: true });
  return <CrashBoundary onRecover={toBilling}>{children}</CrashBoundary>;
}
