import { BillingScreen } from '../screens/billing/BillingScreen.js';
import { LaterScreen } from './LaterCode.js';
import { Tabs } from './navigators';
import { TAB_ICONS } from './routes.js';
import { screenLayout } from './screenLayout.js';
import { TabBar } from './TabBar.js';

const OPTIONS = { headerShown: false };
const tabBar = (props) => <TabBar {...props} />;

export function MainTabs() {
  return (
    <Tabs.Navigator screenOptions={OPTIONS} screenLayout={screenLayout} tabBar={tabBar}>
      {Object.keys(TAB_ICONS).map((name) => (
        <Tabs.Screen key={name} name={name} component={name === 'Billing' ? BillingScreen : LaterScreen} />
      ))}
    </Tabs.Navigator>
  );
}
