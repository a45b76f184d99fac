import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../components/common/Icon.js';
import { Pill } from '../components/common/Pill.js';
import { View } from '../components/common/primitives';
import { Text } from '../components/common/Text.js';
import { Touchable } from '../components/common/Touchable.js';
import { formatCount } from '../core/money/format.js';
import { useLowStockCount } from '../hooks/stock/useLowStockCount.js';
import { useTranslation } from '../locales/useTranslation.js';
import { space } from '../styles/theme.js';

function LowStockBadge() {
  const count = useLowStockCount();
  return count > 0 && <Pill solid tone="danger" label={formatCount(count)} style={styles.badge} />;
}

// One place to go, in the bottom bar or the rail.
export const Tab = memo(function Tab({ name, icon, role = 'tab', selected, onPress, style }) {
  const { t } = useTranslation();
  const tone = selected ? 'primary' : 'muted';
  return (
    <Touchable
      role={role}
      aria-selected={role === 'tab' ? selected : undefined}
      onPress={() => onPress(name)}
      style={[styles.tab, style]}
    >
      <View style={styles.icon}>
        <Icon name={`${icon}${selected ? '' : '-outline'}`} size={24} tone={tone} />
        {name === 'Products' && <LowStockBadge />}
      </View>
      <Text variant="tab" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {t(`tabs.${name}`)}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tab: { alignItems: 'center', justifyContent: 'center', gap: 2 },
  // As wide as the longest badge, since Android cuts an absolute text to its parent's width.
  icon: { position: 'relative', width: 60, alignItems: 'center' },
  badge: { position: 'absolute', top: -space.xs, right: 0, paddingHorizontal: 6, paddingVertical: 0 },
});
