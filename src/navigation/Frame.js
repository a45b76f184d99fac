import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScrollView, View } from '../components/common/primitives';
import { useIsWide } from '../hooks/common/useIsWide.js';
import { useNewest } from '../hooks/common/useNewest.js';
import { colors, radius, size, space, tones } from '../styles/theme.js';
import { RAIL_ICONS, TAB_ICONS } from './routes.js';
import { Tab } from './Tab.js';
import { useRailKeys } from './useRailKeys.js';

function Rail({ state, navigation }) {
  const { top, bottom } = useSafeAreaInsets();
  const [tabs, ...opened] = state.routes;
  const current =
    opened.findLast(({ name }) => name in RAIL_ICONS)?.name ??
    getFocusedRouteNameFromRoute(tabs) ??
    'Billing';
  const go = useNewest((name) =>
    name in TAB_ICONS
      ? navigation.navigate('Tabs', { screen: name }, { pop: true })
      : navigation.reset({
          index: 1,
          routes: [tabs, opened.find((route) => route.name === name) ?? { name }],
        }),
  );
  useRailKeys({ state, navigation }, go);
  const tab = (name, role) => (
    <Tab
      key={name}
      name={name}
      role={role}
      icon={RAIL_ICONS[name]}
      selected={name === current}
      onPress={go}
      style={name === current ? styles.current : styles.place}
    />
  );
  const { Settings, ...places } = RAIL_ICONS;
  return (
    <View style={[styles.rail, { paddingTop: top, paddingBottom: bottom }]}>
      <ScrollView contentContainerStyle={styles.places}>
        <View role="tablist" aria-orientation="vertical">
          {Object.keys(places).map((name) => tab(name))}
        </View>
        {tab('Settings', 'button')}
      </ScrollView>
    </View>
  );
}

// Around every screen: the rail on a wide window, and room for a notch at either side.
export function Frame({ children, ...navigator }) {
  const { left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { paddingLeft: left, paddingRight: right }]}>
      {useIsWide() && <Rail {...navigator} />}
      <View style={styles.screens}>{children}</View>
    </View>
  );
}

const place = { height: 58, borderRadius: radius.card };
const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row', backgroundColor: colors.surface },
  screens: { flex: 1 },
  rail: { width: size.rail, borderRightWidth: 1, borderColor: colors.hairline },
  places: { flexGrow: 1, justifyContent: 'space-between', padding: space.xs },
  place,
  current: { ...place, backgroundColor: tones.primary.tint },
});
