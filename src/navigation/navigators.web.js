import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '../components/common/primitives';
import { Scenes } from './Scenes.js';

// The routers of Android's navigators, without the views for gestures and transitions that the web never shows.

function StackNavigator(props) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
  return (
    <NavigationContent>
      <Scenes state={state} descriptors={descriptors} />
    </NavigationContent>
  );
}

// The bar is first in the page, so that Shift+Tab reaches it without passing every product card.
function TabNavigator({ tabBar, ...props }) {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(TabRouter, props);
  const { name } = state.routes[state.index];
  const [opened, setOpened] = useState([name]);
  if (!opened.includes(name)) setOpened([...opened, name]);
  return (
    <NavigationContent>
      <View style={styles.barBelow}>
        {tabBar({ state, navigation })}
        <Scenes state={state} descriptors={descriptors} isOpened={(route) => opened.includes(route.name)} />
      </View>
    </NavigationContent>
  );
}

export const Stack = createNavigatorFactory(StackNavigator)();
export const Tabs = createNavigatorFactory(TabNavigator)();

const styles = StyleSheet.create({
  barBelow: { flex: 1, flexDirection: 'column-reverse' },
});
