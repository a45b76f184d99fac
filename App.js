import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppUpdateProvider } from './src/context/AppUpdateProvider.js';
import { DeviceProvider } from './src/context/DeviceProvider.js';
import { SessionProvider } from './src/context/SessionProvider.js';
import { LaterCodeProvider } from './src/navigation/LaterCode.js';
import { RootNavigator } from './src/navigation/RootNavigator.js';
import { LookProvider } from './src/screens/common/LookProvider.js';
import { IS_DARK } from './src/styles/theme.js';

export function App() {
  return (
    <SafeAreaProvider>
      <StatusBar style={IS_DARK ? 'light' : 'dark'} />
      <DeviceProvider>
        <LaterCodeProvider>
          <LookProvider>
            <AppUpdateProvider>
              <SessionProvider>
                <RootNavigator />
              </SessionProvider>
            </AppUpdateProvider>
          </LookProvider>
        </LaterCodeProvider>
      </DeviceProvider>
    </SafeAreaProvider>
  );
}
