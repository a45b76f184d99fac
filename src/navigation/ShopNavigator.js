import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { Platform } from 'react-native';
import { useShop } from '../hooks/common/useShop.js';
import { ScannerInput } from '../screens/scanner/ScannerInput.js';
import { navigationTheme } from '../styles/libraryThemes.js';
import { BackgroundWork, LaterCodeProvider, LaterScreen } from './LaterCode.js';
import { linking } from './linking.js';
import { MainTabs } from './MainTabs.js';
import { STACK_ROUTES } from './routes.js';
import { screenLayout, SEE_THROUGH_ROUTE } from './screenLayout.js';

const Stack = createStackNavigator();

// Without the flex, a card on the web grows past the window and takes its footer with it.
// There screenLayout hides a covered screen, more cheaply than the stack would.
const OPTIONS = {
  headerShown: false,
  cardStyle: { flex: 1 },
  ...Platform.select({ web: { detachPreviousScreen: false, keyboardHandlingEnabled: false } }),
};

const OVER_BILLING = { presentation: 'transparentModal', animation: 'none' };

export function ShopNavigator() {
  const shop = useShop();
  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linking}
      documentTitle={{ formatter: () => shop.name }}
    >
      <LaterCodeProvider>
        <ScannerInput>
          <Stack.Navigator screenOptions={OPTIONS} screenLayout={screenLayout}>
            <Stack.Screen name="Tabs" component={MainTabs} />
            {STACK_ROUTES.map((name) => (
              <Stack.Screen
                key={name}
                name={name}
                component={LaterScreen}
                options={name === SEE_THROUGH_ROUTE ? OVER_BILLING : undefined}
              />
            ))}
          </Stack.Navigator>
        </ScannerInput>
        <BackgroundWork />
      </LaterCodeProvider>
    </NavigationContainer>
  );
}
