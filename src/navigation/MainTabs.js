import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '../components/common/primitives';
import { BillingScreen } from '../screens/billing/BillingScreen.js';
import { LaterScreen } from './LaterCode.js';
import { TAB_ICONS } from './routes.js';
import { onWeb, Scenes } from './Scenes.js';
import { screenLayout } from './screenLayout.js';
import { TabBar } from './TabBar.js';

const Tabs = createBottomTabNavigator();
const OPTIONS = { headerShown: false };

// The bar is first in the page, so that Shift+Tab reaches it without passing every product card.
function WebTabs({ state, descriptors, navigation }) {
  const { name } = state.routes[state.index];
  const [opened, setOpened] = useState([name]);
  if (!opened.includes(name)) setOpened([...opened, name]);
  return (
    <View style={styles.barBelow}>
      <TabBar state={state} navigation={navigation} />
      <Scenes state={state} descriptors={descriptors} isOpened={(route) => opened.includes(route.name)} />
    </View>
  );
}

const layout = onWeb(WebTabs);
const tabBar = (props) => <TabBar {...props} />;

export function MainTabs() {
  return (
    <Tabs.Navigator screenOptions={OPTIONS} screenLayout={screenLayout} layout={layout} tabBar={tabBar}>
      {Object.keys(TAB_ICONS).map((name) => (
        <Tabs.Screen key={name} name={name} component={name === 'Billing' ? BillingScreen : LaterScreen} />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  barBelow: { flex: 1, flexDirection: 'column-reverse' },
});
