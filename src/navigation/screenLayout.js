import { Platform, StyleSheet, View } from 'react-native';
import { CrashBoundary } from '../screens/common/CrashBoundary.js';

// The one screen that lets the screen under it show.
export const SEE_THROUGH_ROUTE = 'Payment';

function isInView({ routes, index, type }, key) {
  if (routes[index].key === key) return true;
  return type === 'stack' && routes[index].name === SEE_THROUGH_ROUTE && routes[index - 1]?.key === key;
}

export function screenLayout({ navigation, route, children }) {
  const toBilling = () => navigation.navigate('Tabs', { screen: 'Billing' }, { pop: true });
  return (
    <View style={[styles.fill, !isInView(navigation.getState(), route.key) && styles.covered]}>
      <CrashBoundary onRecover={toBilling}>{children}</CrashBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // On the web a covered screen is out of the Tab key's reach, yet keeps its layout for a quick return.
  covered: Platform.select({ web: { contentVisibility: 'hidden' }, default: {} }),
});
