import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useShop } from '../hooks/common/useShop.js';
import { useTranslation } from '../locales/useTranslation.js';
import { LaterCheckout } from '../screens/payment/LaterCheckout.js';
import { ScannerInput } from '../screens/scanner/ScannerInput.js';
import { colors, IS_DARK } from '../styles/theme.js';
import { Frame } from './Frame.js';
import { BackgroundWork, LaterScreen } from './LaterCode.js';
import { linking } from './linking.js';
import { MainTabs } from './MainTabs.js';
import { Stack } from './navigators';
import { STACK_ROUTES } from './routes.js';
import { screenLayout } from './screenLayout.js';

const THEME = { ...DefaultTheme, dark: IS_DARK, colors: { ...DefaultTheme.colors, background: colors.page } };
const OPTIONS = { headerShown: false };
const layout = (props) => <Frame {...props} />;

export function ShopNavigator() {
  const { t } = useTranslation();
  const shop = useShop();
  return (
    <NavigationContainer
      theme={THEME}
      linking={linking}
      documentTitle={{ formatter: () => `${shop.name} · ${t('common.appName')}` }}
    >
      <ScannerInput>
        <Stack.Navigator screenOptions={OPTIONS} screenLayout={screenLayout} layout={layout}>
          <Stack.Screen name="Tabs" component={MainTabs} />
          {STACK_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} component={LaterScreen} />
          ))}
        </Stack.Navigator>
        <LaterCheckout />
      </ScannerInput>
      <BackgroundWork />
    </NavigationContainer>
  );
}
