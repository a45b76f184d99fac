import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppUpdateProvider } from './src/context/AppUpdateProvider.js';
import { SessionProvider } from './src/context/SessionProvider.js';
import { LaterCodeProvider } from './src/navigation/LaterCode.js';
import { ReadyBilling } from './src/navigation/ReadyBilling.js';
import { RootNavigator } from './src/navigation/RootNavigator.js';
import { LookProvider } from './src/screens/common/LookProvider.js';
import { IS_DARK } from './src/styles/theme.js';

export function App({ starting }) {
  return (
    <SessionProvider starting={starting}>
      <SafeAreaProvider>
        <StatusBar style={IS_DARK ? 'light' : 'dark'} />
        <LaterCodeProvider>
          <LookProvider>
            <AppUpdateProvider>
              <RootNavigator />
            </AppUpdateProvider>
          </LookProvider>
        </LaterCodeProvider>
      </SafeAreaProvider>
      <ReadyBilling />
    </SessionProvider>
  );
}
