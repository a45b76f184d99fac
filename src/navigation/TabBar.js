import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View } from '../components/common/primitives';
import { useIsWide } from '../hooks/common/useIsWide.js';
import { colors, painting } from '../styles/theme.js';
import { TAB_ICONS } from './routes.js';
import { Tab } from './Tab.js';

const BAR_HEIGHT = 58;

// Always false on the web.
function useIsKeyboardUp() {
  const [isUp, setUp] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setUp(true)),
      Keyboard.addListener('keyboardDidHide', () => setUp(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return isUp;
}

// A wide window has the rail instead.
export function TabBar({ state, navigation }) {
  const { bottom } = useSafeAreaInsets();
  const wide = useIsWide();
  if (useIsKeyboardUp() || wide) return null;
  return (
    <View role="tablist" style={[styles.bar, { height: BAR_HEIGHT + bottom, paddingBottom: bottom }]}>
      {state.routes.map(({ name }, at) => (
        <Tab
          key={name}
          name={name}
          selected={at === state.index}
          icon={TAB_ICONS[name]}
          onPress={navigation.navigate}
          style={styles.tab}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...painting.island,
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1 },
});
