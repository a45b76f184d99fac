import { memo, useEffect, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/common/Icon.js';
import { Pill } from '../components/common/Pill.js';
import { View } from '../components/common/primitives';
import { Text } from '../components/common/Text.js';
import { Touchable } from '../components/common/Touchable.js';
import { formatCount } from '../core/money/format.js';
import { useIsWide } from '../hooks/common/useIsWide.js';
import { useLowStockCount } from '../hooks/stock/useLowStockCount.js';
import { useTranslation } from '../locales/useTranslation.js';
import { colors, painting, space } from '../styles/theme.js';
import { TAB_ICONS } from './routes.js';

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

const Badge = ({ count, style }) => (
  <Pill solid tone="danger" label={formatCount(count)} style={[styles.badge, style]} />
);

const Tab = memo(function Tab({ name, selected, count, wide, navigation }) {
  const { t } = useTranslation();
  const tone = selected ? 'primary' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      onPress={() => navigation.navigate(name)}
      style={[styles.tab, wide && styles.wideTab]}
    >
      <View style={!wide && styles.icon}>
        <Icon name={`${TAB_ICONS[name]}${selected ? '' : '-outline'}`} size={24} tone={tone} />
        {count > 0 && !wide && <Badge count={count} style={styles.overIcon} />}
      </View>
      <Text variant={wide ? 'label' : 'small'} tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {t(`tabs.${name}`)}
      </Text>
      {count > 0 && wide && <Badge count={count} />}
    </Touchable>
  );
});

export function TabBar({ state, navigation }) {
  const { bottom } = useSafeAreaInsets();
  const wide = useIsWide();
  const lowCount = useLowStockCount();
  if (useIsKeyboardUp()) return null;
  return (
    <View role="tablist" style={[styles.bar, { height: BAR_HEIGHT + bottom, paddingBottom: bottom }]}>
      {state.routes.map(({ name }, at) => (
        <Tab
          key={name}
          name={name}
          selected={at === state.index}
          count={name === 'Products' ? lowCount : 0}
          wide={wide}
          navigation={navigation}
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
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  wideTab: { flexDirection: 'row', gap: space.sm },
  // As wide as the longest badge, since Android cuts an absolute text to its parent's width.
  icon: { position: 'relative', width: 60, alignItems: 'center' },
  badge: { paddingHorizontal: 6, paddingVertical: 0 },
  overIcon: { position: 'absolute', top: -space.xs, right: 0 },
});
