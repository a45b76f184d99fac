import { useNavigationState } from '@react-navigation/native';
import { Platform, StyleSheet } from 'react-native';
import { View } from '../components/common/primitives';
import { CrashBoundary } from '../screens/common/CrashBoundary.js';

// The one screen that lets the screen under it show.
export const SEE_THROUGH_ROUTE = 'Payment';

function isInView({ routes, index, type }, key) {
  if (routes[index].key === key) return true;
  return type === 'stack' && routes[index].name === SEE_THROUGH_ROUTE && routes[index - 1]?.key === key;
}

function ScreenFrame({ navigation, route, children }) {
  const inView = useNavigationState((state) => isInView(state, route.key));
  const toBilling = () => navigation.navigate('Tabs', { screen: 'Billing' }, { pop: true });
  return (
    <View style={[styles.fill, !inView && styles.covered]}>
      <CrashBoundary onRecover={toBilling}>{children}</CrashBoundary>
    </View>
  );
}

export const screenLayout = (props) => <ScreenFrame {...props} />;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // On the web a covered screen is out of the Tab key's reach, yet keeps its layout for a quick return.
  covered: Platform.select({ web: { contentVisibility: 'hidden' }, default: {} }),
});
