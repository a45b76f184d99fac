import { useEffect } from 'react';

const STEPS = [
  () => require('../screens/billing/ProductShelf.js'),
  () => require('../screens/billing/BillingScreen.js'),
  () => [
    require('./Frame.js'),
    require('./MainTabs.js'),
    require('./ShopNavigator.js'),
    require('./linking.js'),
  ],
  () => [require('./navigators'), require('./Scenes.js'), require('./Tab.js'), require('./TabBar.js')],
  () => require('../context/ShopProvider.js'),
];

// Runs the first screen's modules while the database opens on its own thread. Its answers get through between steps.
export function ReadyBilling() {
  useEffect(() => {
    const timers = STEPS.map((step) => setTimeout(step));
    return () => timers.forEach(clearTimeout);
  }, []);
  return null;
}
