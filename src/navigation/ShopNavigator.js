import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useShop } from '../hooks/common/useShop.js';
import { ScannerInput } from '../screens/scanner/ScannerInput.js';
import { navigationTheme } from '../styles/libraryThemes.js';
import { BackgroundWork, LaterCodeProvider, LaterScreen } from './LaterCode.js';
import { linking } from './linking.js';
import { MainTabs } from './MainTabs.js';
import { SEE_THROUGH_ROUTE, STACK_ROUTES } from './routes.js';
import { onWeb, Scenes } from './Scenes.js';
import { screenLayout } from './screenLayout.js';

const Stack = createStackNavigator();

const OPTIONS = { headerShown: false };
const OVER_BILLING = { presentation: 'transparentModal', animation: 'none' };
const layout = onWeb(Scenes);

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
          <Stack.Navigator screenOptions={OPTIONS} screenLayout={screenLayout} layout={layout}>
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
