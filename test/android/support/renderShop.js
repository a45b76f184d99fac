import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DeviceContext } from '../../../src/context/DeviceProvider.js';
import { ShopProvider } from '../../../src/context/ShopProvider.js';
import { createI18n } from '../../../src/locales/createI18n.js';
import { TranslationProvider } from '../../../src/locales/useTranslation.js';
import { LaterCodeProvider } from '../../../src/navigation/LaterCode.js';
import { LookProvider } from '../../../src/screens/common/LookProvider.js';
import { createObservable } from '../../../src/utils/observable.js';

const Stack = createStackNavigator();

/** Renders `element` inside the app's providers, on a shop from `openTestShop`. */
export function renderInShop(shop, element, { language = 'en' } = {}) {
  const i18n = createI18n(language);
  return render(
    <SafeAreaProvider>
      <DeviceContext value={{ settings: shop.settings, i18n, question: createObservable(null) }}>
        <TranslationProvider i18n={i18n}>
          <LaterCodeProvider>
            <LookProvider>
              <ShopProvider services={shop}>{element}</ShopProvider>
            </LookProvider>
          </LaterCodeProvider>
        </TranslationProvider>
      </DeviceContext>
    </SafeAreaProvider>,
  );
}

/** Opens the first of `screens`, a map from route name to component, with `params`. */
export const renderScreens = (shop, screens, { params, ...options } = {}) =>
  renderInShop(
    shop,
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        {Object.entries(screens).map(([name, component], at) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            initialParams={at === 0 ? params : undefined}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>,
    options,
  );

export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

export const fill = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
