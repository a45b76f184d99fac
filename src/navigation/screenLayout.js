import { Platform, StyleSheet, View } from 'react-native';
import { CrashBoundary } from '../screens/common/CrashBoundary.js';

export function screenLayout({ navigation, children }) {
  const toBilling = () => navigation.navigate('Tabs', { screen: 'Billing' }, { pop: true });
  return <CrashBoundary onRecover={toBilling}>{children}</CrashBoundary>;
}

// On the web the other tabs lie under the open one, where the Tab key would still reach them.
export function tabLayout(props) {
  const { routes, index } = props.navigation.getState();
  const isOpen = routes[index].key === props.route.key;
  return <View style={[styles.fill, !isOpen && styles.hidden]}>{screenLayout(props)}</View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: Platform.select({ web: { visibility: 'hidden' }, default: {} }),
});
