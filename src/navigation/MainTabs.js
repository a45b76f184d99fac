import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/common/Icon.js';
import { formatCount } from '../core/money/format.js';
import { useIsWide } from '../hooks/common/useIsWide.js';
import { useLowStockCount } from '../hooks/stock/useLowStockCount.js';
import { useTranslation } from '../locales/useTranslation.js';
import { BillingScreen } from '../screens/billing/BillingScreen.js';
import { colors, space, type } from '../styles/theme.js';
import { LaterScreen } from './LaterCode.js';
import { TAB_ICONS } from './routes.js';
import { screenLayout } from './screenLayout.js';

const Tabs = createBottomTabNavigator();
const BAR_HEIGHT = 58;

export function MainTabs() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const wide = useIsWide();
  const lowCount = useLowStockCount();
  const optionsFor = ({ route: { name } }) => ({
    title: t(`tabs.${name}`),
    headerShown: false,
    tabBarBadge: name === 'Products' && lowCount > 0 ? formatCount(lowCount) : undefined,
    tabBarBadgeStyle: styles.badge,
    tabBarHideOnKeyboard: true,
    tabBarInactiveTintColor: colors.muted,
    tabBarStyle: { height: BAR_HEIGHT + bottom },
    tabBarLabelPosition: wide ? 'beside-icon' : 'below-icon',
    tabBarLabelStyle: [styles.label, !wide && styles.labelBelow],
    tabBarIcon: ({ focused, color }) => (
      <Icon name={`${TAB_ICONS[name]}${focused ? '' : '-outline'}`} color={color} />
    ),
  });
  return (
    <Tabs.Navigator screenOptions={optionsFor} screenLayout={screenLayout}>
      {Object.keys(TAB_ICONS).map((name) => (
        <Tabs.Screen key={name} name={name} component={name === 'Billing' ? BillingScreen : LaterScreen} />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { ...type.small, fontFamily: 'System' },
  // The negative margin takes back the tab's padding, which would cut "Dashboard" short on a small phone.
  labelBelow: { maxWidth: 80, marginHorizontal: -space.xs },
  badge: { fontSize: type.small.fontSize },
});
